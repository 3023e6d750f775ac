import { listFestivals, listRecommendations } from "@festival/shared/contract/discover";
import { useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { readKey } from "../../api/read-key";
import { useUnsentCount } from "../../offline/react/use-sync-status";
import { useAccount } from "../../session/use-account";

/** What Discover says follows from my plans and genres, so it is asked again once they have arrived. */
export function useRefreshAfterEdits(): void {
  const reads = useQueryClient();
  const isFocused = useIsFocused();
  const unsent = useUnsentCount();
  const genres = String(useAccount().genres);
  const last = useRef({ unsent, genres, isStale: false });

  useEffect(() => {
    const before = last.current;
    const isStale = before.isStale || unsent < before.unsent || genres !== before.genres;
    last.current = { unsent, genres, isStale: isStale && !isFocused };
    if (!isStale || !isFocused) return;
    for (const read of [listRecommendations, listFestivals]) {
      reads.invalidateQueries({ queryKey: readKey(read) });
    }
  }, [reads, isFocused, unsent, genres]);
}
