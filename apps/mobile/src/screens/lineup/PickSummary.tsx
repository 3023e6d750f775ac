import { clashingSetIds } from "@festival/shared/rules/sets";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { usePicks } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { space } from "../../ui/metrics";
import { Span, Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import { countText } from "../catalog/festival-text";

/** Says how the grid works until the first pick, and then leads to the schedule. */
export function PickSummary({ festivalId, day }: { festivalId: string; day: string }) {
  const { colors } = useTheme();
  const sets = usePicks(festivalId).map(({ set }) => set);
  const clashCount = clashingSetIds(sets).size;
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <Text variant="caption" tone="quiet" aria-live="polite" style={styles.words}>
        {sets.length === 0
          ? "Tap a set to pick it. Hold it for alerts and details."
          : `${countText(sets.length, "set")} picked`}
        {clashCount > 0 && <Span tone="danger"> · {clashCount} clash</Span>}
      </Text>
      {sets.length > 0 && (
        <Button
          variant="text"
          label="My Schedule"
          onPress={() => router.dismissTo(`/schedule?festival=${festivalId}&day=${day}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
