import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { radius, space } from "./metrics";
import { Text } from "./Text";
import { useTheme } from "./use-theme";

interface CountBadgeProps {
  /** Nothing is drawn for 0. */
  count: number;
  /** Where it sits on its parent. */
  style: StyleProp<ViewStyle>;
}

/** Hidden from screen readers, so the control that it sits on must say the count. */
export function CountBadge({ count, style }: CountBadgeProps) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }, style]}>
      <Text variant="micro" tone="onAccent" centered maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    minWidth: 16,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
