import { formatAge } from "@festival/shared/time/format";
import { StyleSheet } from "react-native";
import { useIsReachable } from "../../api/use-api";
import { useNow } from "../../api/use-now";
import { useDownloadStatus, useFestivalFriends } from "../../offline/react/use-downloads";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";

/** With no signal, how old the friends' avatars on a timeline are. */
export function FriendPicksAge({ festivalId }: { festivalId: string }) {
  const nowMs = useNow();
  const isReachable = useIsReachable();
  const { fetchedAtMs } = useDownloadStatus(festivalId);
  const { bySetId } = useFestivalFriends(festivalId);
  if (isReachable || fetchedAtMs === null || bySetId.size === 0) return null;
  return (
    <Text variant="caption" tone="quiet" style={styles.age}>
      Friends' plans as of {formatAge(fetchedAtMs, nowMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  age: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
