import { type FeedCard, type FeedFilter, getFeed } from "@festival/shared/contract/feed";
import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { keepOptions } from "../../api/read-cache";
import { useApi, useIsReachable } from "../../api/use-api";
import { useRead } from "../../api/use-read";
import { newAbove, passes } from "../../offline/feed/cards";
import {
  appendPage,
  cardsOf,
  type FeedPage,
  reviseShown,
  type ShownFeed,
  showNewest,
  shownKey,
} from "../../offline/feed/stored-feed";

export const PAGE_SIZE = 30;

/** An answer this soon after opening the feed still counts as how the feed opened. */
const OPENING_MS = 2_500;

interface Feed {
  /** Undefined when nothing is stored and no answer has come. */
  cards: FeedCard[] | undefined;
  /** Why the newest page could not be fetched. */
  error: unknown;
  /** New cards, held back so that the list does not move. */
  arrivals: FeedCard[];
  /** The highest position that the reader has been shown. */
  seenPosition: number | undefined;
  /** Where the reader had got to before the cards above it came. */
  earlierReadPosition: number;
  more: "none" | "loading" | "failed";
  showArrivals(): void;
  /** Throws if the feed cannot be fetched. */
  refresh(): Promise<void>;
  loadMore(): void;
}

export function useShown(filter: FeedFilter): ShownFeed | undefined {
  const isWhole = !filter.kinds && !filter.festivalId;
  return useQuery<ShownFeed>({
    queryKey: shownKey(filter),
    queryFn: skipToken,
    ...keepOptions(isWhole ? "always" : "never"),
  }).data;
}

/** `filter` must keep its identity for as long as it is the same. */
export function useFeed(filter: FeedFilter, isAtTop: () => boolean): Feed {
  const api = useApi();
  const reads = useQueryClient();
  const isFocused = useIsFocused();
  const query = { ...filter, limit: PAGE_SIZE };
  const newest = useRead(getFeed, { query }, { keep: "never", enabled: isFocused });
  const shown = useShown(filter);
  const whole = useShown({});
  const [earlierReadPosition, setEarlierReadPosition] = useState(0);
  const openedAtMs = useRef(0);
  const lastAnswer = useRef<string>(null);

  // Until a filter's own answer comes, or with no signal, the stored feed stands in for it.
  const cards = useMemo(() => {
    if (shown) return cardsOf(shown);
    const stored = cardsOf(whole).filter((card) => passes(card, filter));
    return stored.length > 0 || (whole && newest.isError) ? stored : undefined;
  }, [shown, whole, filter, newest.isError]);

  function show(page: FeedPage): void {
    showNewest(reads, filter, page);
    const hasUnread = page.items.some(({ position }) => position > page.readPosition);
    if (hasUnread) setEarlierReadPosition(page.readPosition);
  }

  const takeAnswer = useEffectEvent(() => {
    if (!newest.data) return;
    const answer = JSON.stringify([filter, newest.dataUpdatedAt]);
    const isOpening = Date.now() - openedAtMs.current < OPENING_MS && isAtTop();
    if (isOpening || cardsOf(shown).length === 0) show(newest.data);
    else if (answer !== lastAnswer.current) reviseShown(reads, filter, newest.data);
    lastAnswer.current = answer;
    openedAtMs.current = 0;
  });

  useEffect(() => {
    if (isFocused) openedAtMs.current = Date.now();
  }, [isFocused, filter]);

  useEffect(() => {
    if (isFocused && !newest.isFetching && newest.isSuccess) takeAnswer();
  }, [isFocused, filter, newest.isFetching, newest.dataUpdatedAt]);

  const cursor = shown?.pages.at(-1)?.nextCursor;
  const nextPage = useMutation({
    mutationFn: async (from: string) =>
      appendPage(
        reads,
        filter,
        from,
        await api.call(getFeed, { query: { ...query, cursor: from } }),
      ),
  });
  const hasPageFailed = nextPage.isError && nextPage.variables === cursor;
  const loadMore = () => void (cursor && !nextPage.isPending && nextPage.mutate(cursor));

  const isReachable = useIsReachable();
  const resume = useEffectEvent(() => hasPageFailed && loadMore());
  useEffect(() => {
    if (isReachable) resume();
  }, [isReachable]);

  const arrivals = useMemo(
    () => (shown && newest.data ? newAbove(cardsOf(shown), newest.data) : []),
    [shown, newest.data],
  );

  return {
    cards,
    error: newest.error,
    arrivals,
    seenPosition:
      shown && newest.data && (arrivals.length > 0 ? cards : newest.data.items)?.[0]?.position,
    earlierReadPosition,
    more: !cursor ? "none" : hasPageFailed ? "failed" : "loading",
    showArrivals: () => newest.data && show(newest.data),
    refresh: async () => show((await newest.refetch({ throwOnError: true })).data!),
    loadMore,
  };
}
