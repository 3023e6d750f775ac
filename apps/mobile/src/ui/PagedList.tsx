import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { ErrorState } from "./ErrorState";
import { space } from "./metrics";
import { SkeletonRows } from "./Skeleton";

interface PagedListProps<Item> {
  /** From `usePagedRead`. */
  read: {
    data: unknown;
    error: unknown;
    items: Item[];
    isFetchingNextPage: boolean;
    loadMore(): void;
    refetch(): unknown;
  };
  row(item: Item, position: number): ReactElement;
  empty: ReactElement;
  header?: ReactElement | false;
}

/** A plain endless list, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { read, row, empty, header } = props;
  const missing = read.error ? (
    <ErrorState error={read.error} onRetry={() => read.refetch()} />
  ) : (
    <SkeletonRows />
  );
  return (
    <FlatList
      data={read.items}
      renderItem={({ item, index }) => row(item, index)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header || null}
      ListEmptyComponent={read.data ? empty : missing}
      ListFooterComponent={read.isFetchingNextPage ? <SkeletonRows count={1} /> : null}
      onEndReached={read.loadMore}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.xl } });
