import { getArtist } from "@festival/shared/contract/discover";
import { useQuery } from "@tanstack/react-query";
import { isUnreachable } from "../../api/errors";
import { keepOptions } from "../../api/read-cache";
import { useApi, useIsReachable } from "../../api/use-api";
import { useRead } from "../../api/use-read";
import { useOfflineStore } from "../../offline/react/use-offline-store";
import { readStoredArtist } from "./stored-artist";

/** From the server or the read cache; failing both, from the downloads and my plans. */
export function useArtist(id: string) {
  const api = useApi();
  const store = useOfflineStore();
  const isReachable = useIsReachable();
  // What I saw and follow changes on other screens, so each visit asks again.
  const read = useRead(getArtist, { params: { id } }, { staleTime: 0 });
  const needsStored = !read.data && (!isReachable || isUnreachable(read.error));
  const stored = useQuery({
    queryKey: ["stored artist", id],
    queryFn: () => readStoredArtist(store, id, api.now()),
    enabled: needsStored,
    staleTime: 0,
    ...keepOptions("never"),
  });
  const fallback = needsStored ? stored.data : undefined;
  return {
    detail: read.data ?? fallback,
    isFromDownloads: Boolean(fallback),
    error: stored.isFetching ? null : read.error,
    retry: read.refetch,
  };
}
