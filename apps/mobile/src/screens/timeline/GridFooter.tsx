import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";

interface GridFooterProps {
  children: ReactNode;
  action?: ReactNode;
  /** Screen readers say each change of the words. */
  live?: boolean;
}

/** A line of small words under a time grid. */
export function GridFooter({ children, action, live }: GridFooterProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <Text variant="caption" tone="quiet" aria-live={live ? "polite" : "off"} style={styles.words}>
        {children}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
  },
  words: { flex: 1, paddingVertical: space.sm },
});
