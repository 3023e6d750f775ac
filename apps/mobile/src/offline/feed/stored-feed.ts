import type { OutputOf } from "@festival/shared/contract/endpoint";
import { type FeedCard, type FeedFilter, getFeed } from "@festival/shared/contract/feed";
import { getPost, type Post, type PostDetail } from "@festival/shared/contract/posts";
import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";
import { pagedReadKey, readKey } from "../../api/read-key";
import { keyOf, passes, revisedBy } from "./cards";

// For each filter the read cache holds two things: the feed's newest page, which is fetched again
// like any read, and the pages on show, which gain cards at the top only when the reader asks.

export type FeedPage = OutputOf<typeof getFeed>;
export type ShownFeed = InfiniteData<FeedPage, string | null>;

export const shownKey = (filter: FeedFilter): QueryKey => pagedReadKey(getFeed, { query: filter });

export const cardsOf = (feed: ShownFeed | FeedPage | undefined): FeedCard[] =>
  !feed ? [] : "pages" in feed ? feed.pages.flatMap((page) => page.items) : feed.items;

type CardChange = (card: FeedCard) => FeedCard | null;

const changePage = (page: FeedPage, change: CardChange): FeedPage => ({
  ...page,
  items: page.items.flatMap((card) => change(card) ?? []),
});

function changeCardsAt(reads: QueryClient, queryKey: QueryKey, change: CardChange): void {
  for (const { queryKey: key, state } of reads.getQueryCache().findAll({ queryKey })) {
    const feed = state.data as ShownFeed | FeedPage | undefined;
    if (!feed) continue;
    const changed =
      "pages" in feed
        ? { ...feed, pages: feed.pages.map((page) => changePage(page, change)) }
        : changePage(feed, change);
    reads.setQueryData(key, changed, { updatedAt: state.dataUpdatedAt });
  }
}

/** Changes, or with null removes, cards under every filter. */
export const changeCards = (reads: QueryClient, change: CardChange): void =>
  changeCardsAt(reads, readKey(getFeed), change);

export const storedCards = (reads: QueryClient): FeedCard[] =>
  reads
    .getQueriesData<ShownFeed | FeedPage>({ queryKey: readKey(getFeed) })
    .flatMap(([, feed]) => cardsOf(feed));

/** Starts the list afresh from the newest page. */
export function showNewest(reads: QueryClient, filter: FeedFilter, newest: FeedPage): void {
  reads.setQueryData<ShownFeed>(shownKey(filter), { pages: [newest], pageParams: [null] });
}

/** Updates and removes cards on show, but adds none and reorders none. */
export function reviseShown(reads: QueryClient, filter: FeedFilter, newest: FeedPage): void {
  const change = revisedBy(newest);
  reads.setQueryData<ShownFeed>(
    shownKey(filter),
    (feed) => feed && { ...feed, pages: feed.pages.map((page) => changePage(page, change)) },
  );
}

/** Does nothing if the list has started afresh since `cursor` was its end. */
export function appendPage(
  reads: QueryClient,
  filter: FeedFilter,
  cursor: string,
  page: FeedPage,
): void {
  const feed = reads.getQueryData<ShownFeed>(shownKey(filter));
  if (feed?.pages.at(-1)?.nextCursor !== cursor) return;
  const shown = new Set(cardsOf(feed).map(keyOf));
  const unseen = changePage(page, (card) => (shown.has(keyOf(card)) ? null : card));
  reads.setQueryData<ShownFeed>(shownKey(filter), {
    pages: [...feed.pages, unseen],
    pageParams: [...feed.pageParams, cursor],
  });
}

/** Puts a post of mine on top of each list that it belongs in. */
export function showMyPost(reads: QueryClient, post: Post): void {
  const lists = reads.getQueriesData<ShownFeed | FeedPage>({ queryKey: readKey(getFeed) });
  for (const [key, feed] of lists) {
    if (!feed || !("pages" in feed)) continue;
    const cards = cardsOf(feed);
    const position = cards[0]?.position ?? 0;
    const card: FeedCard = { kind: "post", id: post.id, position, at: post.arrivedAt, post };
    const { query } = key[1] as { query: FeedFilter };
    if (!passes(card, query) || cards.some((each) => keyOf(each) === post.id)) continue;
    const pages = feed.pages.map((page, at) =>
      at === 0 ? { ...page, items: [card, ...page.items] } : page,
    );
    reads.setQueryData(key, { ...feed, pages });
  }
}

export const postKey = (id: string): QueryKey => readKey(getPost, { params: { id } });

/** Changes a post on its card and on its own screen. */
export function changePost(
  reads: QueryClient,
  id: string,
  change: (post: Post) => Partial<Post>,
): void {
  changeCards(reads, (card) =>
    card.kind === "post" && card.post.id === id
      ? { ...card, post: { ...card.post, ...change(card.post) } }
      : card,
  );
  reads.setQueryData<PostDetail>(postKey(id), (post) => post && { ...post, ...change(post) });
}

export const storedPost = (reads: QueryClient, id: string): Post | undefined =>
  storedCards(reads).flatMap((card) =>
    card.kind === "post" && card.post.id === id ? card.post : [],
  )[0];

export const dropPostCard = (reads: QueryClient, id: string): void =>
  changeCards(reads, (card) => (keyOf(card) === id ? null : card));

export function removePost(reads: QueryClient, id: string): void {
  dropPostCard(reads, id);
  reads.resetQueries({ queryKey: postKey(id) });
}
