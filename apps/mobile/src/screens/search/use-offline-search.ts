import type { Artist } from "@festival/shared/contract/catalog";
import { getArtist } from "@festival/shared/contract/discover";
import {
  listSearchIdeas,
  SECTION_SIZE,
  type SearchKind,
  type SearchResults,
  search,
} from "@festival/shared/contract/search";
import { type InfiniteData, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { readKey } from "../../api/read-key";
import { useApi } from "../../api/use-api";
import { useOfflineStore } from "../../offline/react/use-offline-store";
import { createOfflineSearch } from "./offline-search";
import { type Answer, NOTHING_FOUND } from "./search-answer";
import { useStoredCatalog } from "./use-stored-catalog";

const MOST_ARTISTS = 100;

function artistsInReads(reads: QueryClient): Artist[] {
  const dataOf = <Data>(endpoint: Parameters<typeof readKey>[0]): Data[] =>
    reads.getQueriesData<Data>({ queryKey: readKey(endpoint) }).flatMap(([, data]) => data ?? []);
  const lists = [
    ...dataOf<InfiniteData<SearchResults>>(search).flatMap(({ pages }) => pages),
    ...dataOf<Pick<SearchResults, "artists">>(listSearchIdeas),
  ];
  return [
    ...lists.flatMap(({ artists }) => artists),
    ...dataOf<{ artist: Artist }>(getArtist).map(({ artist }) => artist),
  ];
}

/** The answer from what is on the device. Null while that is being read, or until `enabled`. */
export function useOfflineSearch(
  text: string,
  kind: SearchKind | undefined,
  enabled: boolean,
): Answer | null {
  const { now } = useApi();
  const reads = useQueryClient();
  const { plans, downloads } = useOfflineStore();
  const catalog = useStoredCatalog(enabled);

  // Built from a snapshot, so that following an artist does not move the row under the finger.
  const find = useMemo(() => {
    if (!enabled || !catalog) return null;
    const { artists, follows, attendance } = plans.view.get();
    return createOfflineSearch({
      catalog,
      cachedArtists: [...artistsInReads(reads), ...Object.values(artists)],
      isFollowing: (id) => follows[id]?.following ?? false,
      isGoing: (id) => attendance[id]?.status === "going",
      friendsGoing: (id) =>
        downloads.copies.get()[id]?.friendPlans.friendAttendance.filter(isGoing).length ?? 0,
      now,
    });
  }, [enabled, catalog, plans, downloads, reads, now]);

  return useMemo(() => {
    if (!find || !text) return null;
    const { festivals, leadingFestivals, artists } = find(text, kind ? MOST_ARTISTS : SECTION_SIZE);
    const ofKind = { festivals, artists, people: [] };
    return kind
      ? { ...NOTHING_FOUND, text, [kind]: ofKind[kind] }
      : {
          ...NOTHING_FOUND,
          text,
          festivals: leadingFestivals.slice(0, SECTION_SIZE),
          artists,
        };
  }, [find, text, kind]);
}

const isGoing = ({ status }: { status: string }): boolean => status === "going";
