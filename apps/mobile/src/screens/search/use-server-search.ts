import { type SearchKind, search } from "@festival/shared/contract/search";
import { type InfiniteData, infiniteQueryOptions, useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useMemo, useState } from "react";
import type { ApiClient } from "../../api/client";
import { keepOptions } from "../../api/read-cache";
import { pagedReadKey } from "../../api/read-key";
import { useApi } from "../../api/use-api";
import type { Answer } from "./search-answer";

const TIMEOUT_MS = 8000;

type AnswerPage = Answer & { kind: SearchKind | undefined; nextCursor: string | null };
type Pages = InfiniteData<AnswerPage>;

export interface ServerSearch {
  /** The answer to this text or, until that comes, the latest to an earlier form of it. */
  answer: Answer | null;
  /** The answer is to this very text. */
  isAnswered: boolean;
  /** It lasts through further typing, until something is answered. */
  error: Error | null;
  hasMore: boolean;
  isMoreFailed: boolean;
  loadMore(): void;
  retry(): void;
}

/** Each text has its own cache entry, so a late answer can never replace a newer one. */
const searchOptions = (api: ApiClient, text: string, kind: SearchKind | undefined) =>
  infiniteQueryOptions({
    queryKey: pagedReadKey(search, { query: { q: text, type: kind } }),
    async queryFn({ pageParam: cursor, signal }): Promise<AnswerPage> {
      const query = { q: text, type: kind, cursor };
      const page = await api.call(search, { query }, { signal, timeoutMs: TIMEOUT_MS });
      return { ...page, text, kind };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: text !== "",
    ...keepOptions("never"),
    staleTime: 0,
    refetchOnWindowFocus: false,
    retry: false,
  });

const outcomeOf = ({ data, error }: { data?: Pages; error: Error | null }): Pages | Error | null =>
  data ?? error;

/** Whether the page may stay up while the same search is refined, so the list does not flicker. */
function standsIn(page: AnswerPage, text: string, kind: SearchKind | undefined): boolean {
  const coversKind = page.kind === kind || (kind && !page.kind && page[kind].length > 0);
  return Boolean(coversKind) && page.text[0]?.toLowerCase() === text[0]?.toLowerCase();
}

const joinPages = ({ pages }: Pages): Answer => ({
  text: pages[0]!.text,
  festivals: pages.flatMap((page) => page.festivals),
  artists: pages.flatMap((page) => page.artists),
  people: pages.flatMap((page) => page.people),
});

/** Empty text asks nothing, and forgets what was answered before. */
export function useServerSearch(text: string, kind: SearchKind | undefined): ServerSearch {
  const api = useApi();
  const options = useMemo(() => searchOptions(api, text, kind), [api, text, kind]);
  const read = useInfiniteQuery(options);
  const outcome = outcomeOf(read);

  // A call that nothing watches is cancelled. On a link slower than typing that would be every
  // call, so the oldest is watched until it ends or a newer one is answered.
  const [oldest, setOldest] = useState(options);
  const oldestRead = useInfiniteQuery({ ...oldest, enabled: false });
  const isBehind = oldest !== options;
  if (isBehind && (!text || outcome || !oldestRead.isFetching)) setOldest(options);

  const [kept, keep] = useState(outcome);
  const latest = text ? (outcome ?? (isBehind ? outcomeOf(oldestRead) : null) ?? kept) : null;
  if (latest !== kept) keep(latest);

  const pages = latest instanceof Error ? null : latest;
  const shown = pages && standsIn(pages.pages[0]!, text, kind) ? pages : null;
  const { refetch, fetchNextPage } = read;
  return {
    answer: useMemo(() => shown && joinPages(shown), [shown]),
    isAnswered: read.data !== undefined,
    error: latest instanceof Error ? latest : null,
    hasMore: read.hasNextPage,
    isMoreFailed: read.isFetchNextPageError,
    loadMore: useCallback(() => void fetchNextPage({ cancelRefetch: false }), [fetchNextPage]),
    retry: useCallback(() => {
      refetch();
      keep(null);
    }, [refetch]),
  };
}
