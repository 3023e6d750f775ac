import type { Endpoint, OutputOf } from "@festival/shared/contract/endpoint";
import type { Page } from "@festival/shared/contract/fields";
import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from "@tanstack/react-query";
import { useMemo } from "react";
import type { ApiClient, InputThen } from "./client";
import type { RequestParts } from "./connection";
import { type Keep, keepOptions } from "./read-cache";
import { pagedReadKey, readKey } from "./read-key";
import { useApi } from "./use-api";

interface CommonOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchOnWindowFocus?: boolean;
  refetchOnReconnect?: boolean;
  keep?: Keep;
  /** Shows the last input's answer until the new one arrives. */
  keepPrevious?: boolean;
}

type ReadOptions<Data> = CommonOptions & Omit<UseQueryOptions<Data>, "queryKey" | "queryFn">;

const queryOptionsOf = <Options extends CommonOptions>(options: Options | undefined) => {
  const { keep, keepPrevious, ...rest } = options ?? ({} as Options);
  return {
    ...keepOptions(keep),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...rest,
  };
};

// The hooks' signatures have already checked the input against the endpoint.
const fetchRead = <Data>(api: ApiClient, endpoint: Endpoint, input: unknown, signal: AbortSignal) =>
  api.call(endpoint, input as never, { signal }) as Promise<Data>;

/** A cached GET. `data` stays when a refetch fails, so look at it before `error`. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputThen<E, ReadOptions<OutputOf<E>>>
): UseQueryResult<OutputOf<E>> {
  const api = useApi();
  return useQuery<OutputOf<E>>({
    queryKey: readKey(endpoint, input),
    queryFn: ({ signal }) => fetchRead(api, endpoint, input, signal),
    ...queryOptionsOf(options as ReadOptions<OutputOf<E>>),
  });
}

type ItemOf<E extends Endpoint> = OutputOf<E> extends Page<infer Item> ? Item : never;

export type PagedRead<E extends Endpoint> = UseInfiniteQueryResult<InfiniteData<OutputOf<E>>> & {
  /** Every page's items, in order. */
  items: ItemOf<E>[];
  /** For a list's `onEndReached`. */
  loadMore(): void;
};

/** A cached list that takes `cursor` and answers `{items, nextCursor}`. */
export function usePagedRead<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputThen<E, CommonOptions>
): PagedRead<E> {
  const api = useApi();
  const parts: RequestParts = input ?? {};
  const read = useInfiniteQuery({
    queryKey: pagedReadKey(endpoint, parts),
    queryFn: ({ pageParam, signal }) => {
      const query = { ...(parts.query as object), cursor: pageParam };
      return fetchRead<Page<ItemOf<E>>>(api, endpoint, { ...parts, query }, signal);
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptionsOf(options),
  });
  const items = useMemo(() => read.data?.pages.flatMap((page) => page.items) ?? [], [read.data]);
  function loadMore() {
    if (read.hasNextPage && !read.isFetching && !read.isPlaceholderData) read.fetchNextPage();
  }
  return { ...read, items, loadMore } as unknown as PagedRead<E>;
}
