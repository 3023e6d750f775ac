import { formatAge } from "@festival/shared/time/format";
import { useIsReachable } from "../../api/use-api";
import { useNow } from "../../api/use-now";
import { useDownloadStatus, useFestivalFriends } from "../../offline/react/use-downloads";
import { Button } from "../../ui/Button";
import { GridFooter } from "./GridFooter";

interface FriendPicksAgeProps {
  festivalId: string;
  /** Adds a button, and shows the line even with signal. */
  onRefresh?(): void;
}

/** With no signal, how old the friends' picks on a timeline are. */
export function FriendPicksAge({ festivalId, onRefresh }: FriendPicksAgeProps) {
  const nowMs = useNow();
  const isReachable = useIsReachable();
  const { fetchedAtMs, isFetching } = useDownloadStatus(festivalId);
  const { bySetId } = useFestivalFriends(festivalId);
  const mayBeStale = !isReachable && bySetId.size > 0;
  if (fetchedAtMs === null || !(onRefresh || mayBeStale)) return null;
  const refresh = onRefresh && (
    <Button variant="text" label="Refresh" busy={isFetching} onPress={() => onRefresh()} />
  );
  return (
    <GridFooter action={refresh}>Friends' picks updated {formatAge(fetchedAtMs, nowMs)}</GridFooter>
  );
}
