import type { Festival } from "@festival/shared/contract/catalog";
import { listFestivals, listRecommendations } from "@festival/shared/contract/discover";
import type { OutputOf } from "@festival/shared/contract/endpoint";
import type { Page } from "@festival/shared/contract/fields";
import { type InfiniteData, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { readKey } from "../../api/read-key";

type ListRead = Page<Festival> | InfiniteData<Page<Festival>>;

/** The festival as Discover last had it, so that its screen opens at once, and with no signal. */
export function useListedFestival(id: string): Festival | undefined {
  const reads = useQueryClient();
  return useMemo(() => {
    const recommended = reads.getQueryData<OutputOf<typeof listRecommendations>>(
      readKey(listRecommendations),
    );
    return reads
      .getQueriesData<ListRead>({ queryKey: readKey(listFestivals) })
      .flatMap(([, read]) => (read && "pages" in read ? read.pages : (read ?? [])))
      .flatMap((page) => page.items)
      .concat(recommended?.items.map(({ festival }) => festival) ?? [])
      .find((festival) => festival.id === id);
  }, [reads, id]);
}
