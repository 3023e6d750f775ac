import { listFestivals, listRecommendations } from "@festival/shared/contract/discover";
import { MINUTE_MS } from "@festival/shared/time/zone";
import { type InfiniteData, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { pagedReadKey, readKey } from "../../../api/read-key";
import { useApi } from "../../../api/use-api";
import { usePagedRead } from "../../../api/use-read";
import type { DiscoverView } from "../filters/route-params";
import { filterOf, hasFilters } from "../filters/view-edits";
import type { HomeCity } from "../use-home-city";

const PAGE_SIZE = 40;
/** A refetch reads every loaded page again, so it is not done at each return to the app. */
const FRESH_FOR_MS = 10 * MINUTE_MS;

export function useFestivalList(
  view: DiscoverView,
  home: HomeCity | null | undefined,
  enabled: boolean,
) {
  const api = useApi();
  const reads = useQueryClient();
  const [isRefreshing, setRefreshing] = useState(false);
  const query = {
    ...filterOf(view),
    sort: view.sort,
    ...(view.sort === "nearest" && home && { homeLat: home.lat, homeLng: home.lng }),
    limit: PAGE_SIZE,
    counts: true,
  };
  const keep = hasFilters(view) || view.sort ? "recent" : "always";
  const list = usePagedRead(listFestivals, { query }, { enabled, keep, staleTime: FRESH_FOR_MS });

  async function refresh(): Promise<void> {
    setRefreshing(true);
    // Pulling happens at the top, so later pages can go. Offline, they are all there is.
    if (api.reachable.get()) {
      reads.setQueryData<InfiniteData<unknown>>(
        pagedReadKey(listFestivals, { query }),
        (read) =>
          read && { pages: read.pages.slice(0, 1), pageParams: read.pageParams.slice(0, 1) },
        { updatedAt: list.dataUpdatedAt },
      );
    }
    await Promise.all(
      [listFestivals, listRecommendations].map((read) =>
        reads.invalidateQueries({ queryKey: readKey(read) }),
      ),
    );
    setRefreshing(false);
  }

  return { list, isRefreshing, refresh };
}
