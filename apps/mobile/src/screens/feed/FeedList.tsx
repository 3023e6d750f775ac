import type { FeedFilter } from "@festival/shared/contract/feed";
import { useScrollToTop } from "expo-router";
import { use, useEffect, useMemo, useRef, useState } from "react";
import { AccessibilityInfo, FlatList, StyleSheet, View } from "react-native";
import { messageOf } from "../../api/errors";
import { useIsReachable } from "../../api/use-api";
import { useNow } from "../../api/use-now";
import { photoUrlsOf } from "../../offline/feed/cards";
import { useUnsent } from "../../offline/outbox/use-outbox";
import { SeenPhotosContext } from "../../offline/photos/use-photo";
import { useAccount } from "../../session/use-account";
import { ErrorState } from "../../ui/ErrorState";
import { space } from "../../ui/metrics";
import { PullToRefresh } from "../../ui/PullToRefresh";
import { showToast } from "../../ui/toast";
import { DidYouGo } from "../archive/DidYouGo";
import { UnsentPostCard } from "../posts/UnsentPostCard";
import { ArrivalsPill } from "./ArrivalsPill";
import { COMPOSE_BUTTON_CLEARANCE } from "./ComposeButton";
import { ActivityCard } from "./cards/ActivityCard";
import { type FeedChoice, KINDS_BY_TOPIC } from "./FeedFilters";
import { EmptyFeed, FeedEnd, LoadingCards, ReadLine } from "./FeedStates";
import { type FeedRow, feedRows } from "./feed-rows";
import { NowAndNext } from "./now/NowAndNext";
import { useFeed } from "./use-feed";
import { useReadMarker } from "./use-read-marker";

const NEAR_TOP = 40;

/** Give it a new `key` for each choice. */
export function FeedList({
  choice,
  onClearFilters,
}: {
  choice: FeedChoice;
  onClearFilters(): void;
}) {
  const [filter] = useState<FeedFilter>({
    kinds: KINDS_BY_TOPIC[choice.topic],
    festivalId: choice.festival?.id,
  });
  const isFiltered = Boolean(filter.kinds || filter.festivalId);
  const list = useRef<FlatList<FeedRow>>(null);
  const offset = useRef(0);
  const feed = useFeed(filter, () => offset.current < NEAR_TOP);
  const { cards, earlierReadPosition } = feed;
  useReadMarker(isFiltered ? undefined : feed.seenPosition);
  useScrollToTop(list);

  const photos = use(SeenPhotosContext);
  const isReachable = useIsReachable();
  useEffect(() => {
    if (cards && isReachable) photos?.prefetch(cards.flatMap(photoUrlsOf));
  }, [photos, cards, isReachable]);

  const myId = useAccount().id;
  const nowMs = useNow();
  const unsent = useUnsent(({ posts, deletedIds }) => ({ posts, deletedIds }));
  const rows = useMemo(
    () => feedRows({ cards: cards ?? [], unsent, filter, earlierReadPosition, myId, nowMs }),
    [cards, unsent, filter, earlierReadPosition, myId, nowMs],
  );

  // Someone who has just written a post wants to see it.
  const waitingCount = useRef(unsent.posts.length);
  useEffect(() => {
    const hasGrown = unsent.posts.length > waitingCount.current;
    waitingCount.current = unsent.posts.length;
    if (hasGrown) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [unsent.posts.length]);

  const [isRefreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await feed.refresh().catch((error) => showToast(messageOf(error)));
    setRefreshing(false);
  }

  async function showArrivals() {
    feed.showArrivals();
    const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
    list.current?.scrollToOffset({ offset: 0, animated });
  }

  function placeholder() {
    if (cards) return <EmptyFeed onClearFilters={isFiltered ? onClearFilters : undefined} />;
    return feed.error ? <ErrorState error={feed.error} onRetry={refresh} /> : <LoadingCards />;
  }

  const showsPlans = choice.topic === "All" || choice.topic === "Plans";
  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        testID="feed"
        data={rows}
        renderItem={renderRow}
        initialNumToRender={6}
        windowSize={9}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {showsPlans && <NowAndNext festivalId={filter.festivalId} />}
            {!isFiltered && <DidYouGo style={styles.pinned} />}
          </>
        }
        ListEmptyComponent={placeholder()}
        ListFooterComponent={
          cards && rows.length > 0 ? <FeedEnd more={feed.more} onRetry={feed.loadMore} /> : null
        }
        refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
        onEndReached={feed.loadMore}
        onEndReachedThreshold={2}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
      />
      <ArrivalsPill cards={feed.arrivals} onPress={showArrivals} />
    </View>
  );
}

function renderRow({ item: row }: { item: FeedRow }) {
  return (
    <View style={styles.row}>
      {row.type === "card" && <ActivityCard card={row.card} />}
      {row.type === "unsent" && <UnsentPostCard post={row.post} />}
      {row.type === "read-line" && <ReadLine />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: COMPOSE_BUTTON_CLEARANCE,
  },
  pinned: { marginBottom: space.md },
  row: { paddingBottom: space.md },
});
