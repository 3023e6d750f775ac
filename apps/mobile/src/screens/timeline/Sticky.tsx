import { type ReactNode, use, useMemo } from "react";
import { Animated, type StyleProp, type ViewStyle } from "react-native";
import { ScrolledContext } from "./use-grid-scroll";

interface StickyProps {
  axis: "x" | "y";
  /** Where it rests, in the grid. */
  from: number;
  /** How far it can follow the scroll. */
  travel: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the label of a long block or a wide column in view while any of it is. */
export function Sticky({ axis, from, travel, style, children }: StickyProps) {
  const scrolled = use(ScrolledContext)![axis];
  const shift = useMemo(
    () =>
      scrolled.interpolate({
        inputRange: [from, from + travel],
        outputRange: [0, travel],
        extrapolate: "clamp",
      }),
    [scrolled, from, travel],
  );
  const transform = [axis === "x" ? { translateX: shift } : { translateY: shift }];
  return <Animated.View style={[style, { transform }]}>{children}</Animated.View>;
}
