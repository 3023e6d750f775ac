import { useRef } from "react";
import type { GestureResponderEvent, GestureResponderHandlers } from "react-native";

const LEAST_DISTANCE = 24;

interface Swipe {
  /** For the view that is swiped. */
  handlers: GestureResponderHandlers;
  /** A mouse drag ends in a click too, which a tap handler inside the view should ignore. */
  wasSwiped(): boolean;
}

/** A sideways swipe: 1 towards the next thing, -1 towards the one before. */
export function useSwipe(onSwipe: (step: 1 | -1) => void): Swipe {
  const touch = useRef({ x: 0, y: 0, isSwipe: false });
  return {
    wasSwiped: () => touch.current.isSwipe,
    handlers: {
      onStartShouldSetResponderCapture({ nativeEvent }: GestureResponderEvent) {
        touch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, isSwipe: false };
        return false;
      },
      onMoveShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
        const { x, y } = touch.current;
        touch.current.isSwipe = Math.abs(pageX - x) > Math.max(LEAST_DISTANCE, Math.abs(pageY - y));
        return touch.current.isSwipe;
      },
      onResponderTerminationRequest: () => false,
      onResponderRelease: ({ nativeEvent }) =>
        onSwipe(nativeEvent.pageX < touch.current.x ? 1 : -1),
    },
  };
}
