import { type SearchKind, search } from "@festival/shared/contract/search";
import { LIMITS } from "@festival/shared/limits";
import { isSearchable } from "@festival/shared/names/query";
import { type InfiniteData, useInfiniteQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useMemo, useState } from "react";
import { isUnreachable } from "../../api/errors";
import { keepOptions } from "../../api/read-cache";
import { pagedReadKey } from "../../api/read-key";
import { useApi, useIsReachable } from "../../api/use-api";
import type { Answer } from "./search-answer";
import { useOfflineSearch } from "./use-offline-search";

const TYPING_PAUSE_MS = 70;
/** Offline, the server is tried only when typing stops. */
const OFFLINE_PAUSE_MS = 600;
/** After this long, what is on the device is shown while the server is still waited for. */
const PATIENCE_MS = 1500;
const TIMEOUT_MS = 8000;

type AnswerPage = Answer & { kind: SearchKind | undefined; nextCursor: string | null };

export interface Search {
  /** False under two characters, when nothing is looked for. */
  isActive: boolean;
  /** Null until there is something to show. */
  answer: Answer | null;
  /** Why the answer comes from the device, if it does. */
  fallback: "offline" | "slow" | "failed" | null;
  error: unknown;
  hasMore: boolean;
  /** The next page could not be had. */
  isMoreFailed: boolean;
  loadMore(): void;
  retry(): void;
}

/** The value, once it has stayed the same for a while. */
function useSettled<Value>(value: Value, delayMs: number): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}

function useServerSearch(text: string, kind: SearchKind | undefined) {
  const api = useApi();
  // Each text has its own cache entry, so a late answer can never replace a newer one.
  return useInfiniteQuery({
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
    // The last answer stays up while the same search is refined, so the list does not flicker.
    placeholderData(previous: InfiniteData<AnswerPage, string | undefined> | undefined) {
      const last = previous?.pages[0];
      const coversKind = last?.kind === kind || (kind && !last?.kind && last?.[kind].length);
      return coversKind && last?.text[0] === text[0] ? previous : undefined;
    },
  });
}

/** Searches as `typed` changes: on the server, or on the device when the server does not answer. */
export function useSearch(typed: string, kind?: SearchKind): Search {
  const isActive = isSearchable(typed);
  const text = isActive ? typed.trim().slice(0, LIMITS.searchLength) : "";
  const isReachable = useIsReachable();
  const settled = useSettled(text, isReachable ? TYPING_PAUSE_MS : OFFLINE_PAUSE_MS);
  const read = useServerSearch(isActive ? settled : "", kind);
  const { data, error, isPlaceholderData, refetch, fetchNextPage } = read;

  const isAnswered = data !== undefined && !isPlaceholderData;
  const isWaiting = isActive && !isAnswered && !error;
  const isSlow = useSettled(isWaiting, isWaiting ? PATIENCE_MS : 0) && isWaiting;
  const wasUnreachable = isUnreachable(error);
  useEffect(() => {
    if (isReachable && wasUnreachable) refetch();
  }, [isReachable, wasUnreachable, refetch]);

  let fallback: Search["fallback"] = null;
  if (!isReachable) fallback = "offline";
  else if (error && !isAnswered) fallback = "failed";
  else if (isSlow) fallback = "slow";
  const stored = useOfflineSearch(text, kind, fallback !== null);

  const served = useMemo(() => {
    const pages = data?.pages;
    if (!pages?.[0]) return null;
    return {
      text: pages[0].text,
      festivals: pages.flatMap((page) => page.festivals),
      artists: pages.flatMap((page) => page.artists),
      people: pages.flatMap((page) => page.people),
    };
  }, [data]);

  const hasMore = !fallback && isAnswered && read.hasNextPage;
  const answer = isActive ? (fallback ? stored : served) : null;
  const failure = fallback === "failed" ? error : null;
  const isMoreFailed = read.isFetchNextPageError;
  const retry = useCallback(() => void refetch(), [refetch]);
  // The same object until something in it changes, so that the rows are not redrawn.
  return useMemo(
    () => ({
      isActive,
      answer,
      fallback,
      error: failure,
      hasMore,
      isMoreFailed,
      loadMore: () => void (hasMore && fetchNextPage({ cancelRefetch: false })),
      retry,
    }),
    [isActive, answer, fallback, failure, hasMore, isMoreFailed, fetchNextPage, retry],
  );
}
