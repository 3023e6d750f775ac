import { createContext, useLayoutEffect, useMemo, useRef, useState } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
} from "react-native";
import { type GridFocus, type Point, scrollFor } from "./grid-focus";
import type { Box, GridLayout } from "./grid-layout";
import { useGridRoom } from "./use-grid-scale";

/** How far the grid has scrolled, for labels that stay in view. It moves without a render. */
export const ScrolledContext = createContext<Animated.ValueXY | null>(null);

/** What is drawn changes each time the grid has moved this far, and reaches a step past each edge. */
const STEP = { x: 124, y: 240 };

const stepAt = (offset: number, axis: keyof Point): number =>
  Math.round(offset / STEP[axis]) * STEP[axis];

const stepsAt = ({ x, y }: Point): Point => ({ x: stepAt(x, "x"), y: stepAt(y, "y") });

/** Two scroll views as one surface: Android has none that moves both ways. */
export function useGridScroll(layout: GridLayout, focus: GridFocus) {
  const { roomWidth, roomHeight } = useGridRoom();
  const views = { x: useRef<ScrollView>(null), y: useRef<ScrollView>(null) };
  const [opening] = useState(() => scrollFor(layout, focus, roomWidth));
  const [scrolled] = useState(() => new Animated.ValueXY(opening));
  const [steps, setSteps] = useState(() => stepsAt(opening));

  function goToFocus(): void {
    const { x, y } = scrollFor(layout, focus, roomWidth);
    views.x.current?.scrollTo({ x, animated: false });
    views.y.current?.scrollTo({ y, animated: false });
  }
  // Only a new focus moves the view; a changed layout must not.
  useLayoutEffect(goToFocus, [focus]);

  // A grid that was mounted behind another screen could not scroll then.
  const hasAppeared = useRef(false);
  function onContentSizeChange(_width: number, height: number): void {
    if (hasAppeared.current || height === 0) return;
    hasAppeared.current = true;
    goToFocus();
  }

  const handlers = useMemo(() => {
    const follow = (axis: keyof Point) =>
      Animated.event([{ nativeEvent: { contentOffset: { [axis]: scrolled[axis] } } }], {
        useNativeDriver: Platform.OS !== "web",
        listener({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
          const step = stepAt(nativeEvent.contentOffset[axis], axis);
          setSteps((last) => (last[axis] === step ? last : { ...last, [axis]: step }));
        },
      });
    return { x: follow("x"), y: follow("y") };
  }, [scrolled]);

  // A view asked to open past its end stops there, and on a phone does not report it.
  const top = Math.min(steps.y, layout.height - roomHeight);
  const drawn: Box = {
    left: steps.x - STEP.x,
    width: roomWidth + 2 * STEP.x,
    top: top - STEP.y,
    height: steps.y - top + roomHeight + 2 * STEP.y,
  };
  const propsFor = (axis: keyof Point) => ({
    ref: views[axis],
    contentOffset: { x: 0, y: 0, [axis]: opening[axis] },
    onScroll: handlers[axis],
    scrollEventThrottle: 16,
  });
  return {
    scrolled,
    drawn,
    across: propsFor("x"),
    down: { ...propsFor("y"), onContentSizeChange },
  };
}
