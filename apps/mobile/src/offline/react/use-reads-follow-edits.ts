import { listFestivals, listRecommendations } from "@festival/shared/contract/discover";
import { getProfile } from "@festival/shared/contract/users";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { readKey } from "../../api/read-key";
import type { OfflineStore } from "../store";

/** Lets a run of edits end, so that it costs one refetch. */
const SETTLE_MS = 300;

/** Discover and profiles are worked out from my plans, so they go stale with each edit. */
export function useReadsFollowEdits({ plans }: OfflineStore): void {
  const reads = useQueryClient();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const stop = plans.lastSent.subscribe(() => {
      const edit = plans.lastSent.get();
      if (edit?.kind === "item" && edit.write.attended === undefined) return;
      clearTimeout(timer);
      timer = setTimeout(() => {
        for (const endpoint of [listFestivals, listRecommendations, getProfile]) {
          reads.invalidateQueries({ queryKey: readKey(endpoint) });
        }
      }, SETTLE_MS);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [plans, reads]);
}
