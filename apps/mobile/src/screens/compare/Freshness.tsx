import { formatAge } from "@festival/shared/time/format";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../api/use-now";
import { useDownloadStatus } from "../../offline/react/use-downloads";
import { Button } from "../../ui/Button";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";

/** How old the friends' picks on this phone are. */
export function Freshness({ festivalId, onRefresh }: { festivalId: string; onRefresh(): void }) {
  const { colors } = useTheme();
  const nowMs = useNow();
  const { fetchedAtMs, isFetching } = useDownloadStatus(festivalId);
  if (fetchedAtMs === null) return null;
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <Text variant="caption" tone="quiet" style={styles.words}>
        Friends' picks updated {formatAge(fetchedAtMs, nowMs)}
      </Text>
      <Button variant="text" label="Refresh" busy={isFetching} onPress={() => onRefresh()} />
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
  words: { flex: 1 },
});
