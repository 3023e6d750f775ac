import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space } from "./metrics";
import { Touchable } from "./Touchable";
import { useTheme } from "./use-theme";

const STRIPE_WIDTH = 6;

interface CardProps extends Pick<ViewProps, "style" | "role" | "aria-label" | "testID"> {
  children: ReactNode;
  /** A hue for the left edge. */
  stripe?: string;
  /** Leaves the padding to the children, as for a group of rows. */
  flush?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?(): void;
  onLongPress?(): void;
}

export function Card({ children, stripe, flush, style, ...rest }: CardProps) {
  const { colors } = useTheme();
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame
      {...rest}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        !flush && styles.padded,
        !flush && stripe ? styles.besideStripe : undefined,
        style,
      ]}
    >
      {children}
      {stripe ? <View style={[styles.stripe, { backgroundColor: stripe }]} /> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: "hidden" },
  padded: { padding: space.md },
  besideStripe: { paddingLeft: space.md + STRIPE_WIDTH },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: STRIPE_WIDTH },
});
