import { markFeedRead } from "@festival/shared/contract/feed";
import { getBadges } from "@festival/shared/contract/notices";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useIsReachable } from "../../api/use-api";
import { useWrite } from "../../api/use-write";

/** Tells the server how far the feed has been seen, which clears the tab's badge. */
export function useReadMarker(position: number | undefined): void {
  const isFocused = useIsFocused();
  const isReachable = useIsReachable();
  const { mutate } = useWrite(markFeedRead, { refreshes: [getBadges], onError() {} });
  useEffect(() => {
    if (position && isFocused && isReachable) mutate({ body: { position } });
  }, [position, isFocused, isReachable, mutate]);
}
