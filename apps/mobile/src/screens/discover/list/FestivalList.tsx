import type { listFestivals } from "@festival/shared/contract/discover";
import type { LatLng } from "@festival/shared/geo";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { messageOf } from "../../../api/errors";
import type { PagedRead } from "../../../api/use-read";
import { Banner } from "../../../ui/Banner";
import { ErrorState } from "../../../ui/ErrorState";
import { space, TARGET_SIZE } from "../../../ui/metrics";
import { PullToRefresh } from "../../../ui/PullToRefresh";
import { SkeletonRows } from "../../../ui/Skeleton";
import { Text } from "../../../ui/Text";
import type { DiscoverView } from "../filters/route-params";
import { FestivalListCard } from "./FestivalListCard";
import { type ListItem, listItems } from "./list-rows";
import { NoMatches } from "./NoMatches";
import { SortButton } from "./SortButton";
import { UndatedRow } from "./UndatedRow";

interface FestivalListProps {
  list: PagedRead<typeof listFestivals>;
  view: DiscoverView;
  nowMs: number;
  origin?: LatLng;
  header: ReactElement;
  isRefreshing: boolean;
  onRefresh(): void;
  onChange(view: DiscoverView): void;
  onSort(): void;
}

export function FestivalList(props: FestivalListProps) {
  const { list, view, nowMs, origin, onChange } = props;
  const scroller = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(scroller as never);
  const { total = 0, counts } = list.data?.pages[0] ?? {};
  const { items: cards, hasNextPage } = list;
  const items = useMemo(
    () =>
      listItems({
        cards,
        view,
        nowMs,
        undatedByMonth: counts?.usualMonths ?? {},
        isComplete: !hasNextPage,
      }),
    [cards, view, nowMs, counts, hasNextPage],
  );

  function renderItem({ item, index }: { item: ListItem; index: number }) {
    if (item.kind === "card")
      return <FestivalListCard festival={item.festival} nowMs={nowMs} origin={origin} />;
    if (item.kind === "undated")
      return <UndatedRow offer={item} alone={item.alone} view={view} onChange={onChange} />;
    return (
      <View style={styles.heading}>
        <Text variant="heading">{item.title}</Text>
        {index === 0 && <SortButton view={view} total={total} onPress={props.onSort} />}
      </View>
    );
  }

  function whenEmpty() {
    if (counts) return <NoMatches view={view} counts={counts} nowMs={nowMs} onChange={onChange} />;
    return list.error ? (
      <ErrorState error={list.error} onRetry={list.refetch} />
    ) : (
      <SkeletonRows cards />
    );
  }

  const retry = { label: "Try again", onPress: list.loadMore };
  const whileMore =
    list.error && !list.isFetching ? (
      <Banner message={messageOf(list.error)} action={retry} style={styles.notice} />
    ) : (
      <SkeletonRows cards count={2} />
    );

  return (
    <FlashList
      ref={scroller}
      testID="festival-list"
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderItem}
      // The shelves arrive after the list, and belong in view when they do.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={props.header}
      ListEmptyComponent={whenEmpty()}
      ListFooterComponent={hasNextPage ? whileMore : null}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh refreshing={props.isRefreshing} onRefresh={props.onRefresh} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  heading: {
    minHeight: TARGET_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    marginHorizontal: space.lg,
    marginTop: space.xs,
  },
  notice: { marginHorizontal: space.lg },
});
