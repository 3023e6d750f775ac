import type { FeedCard, FeedFilter } from "@festival/shared/contract/feed";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { keyOf } from "../../offline/feed/cards";
import type { Unsent, UnsentPost } from "../../offline/outbox/unsent";

export type FeedRow = { key: string } & (
  | { type: "unsent"; post: UnsentPost }
  | { type: "card"; card: FeedCard }
  | { type: "read-line" }
);

interface Reading {
  cards: readonly FeedCard[];
  unsent: Pick<Unsent, "posts" | "deletedIds">;
  filter: FeedFilter;
  earlierReadPosition: number;
  myId: string;
  nowMs: number;
}

/** A stored feed can be weeks old, and plans and news stop being true when their festival ends. */
const isOver = (card: FeedCard, nowMs: number): boolean =>
  (card.kind === "going" || card.kind === "schedule" || card.kind === "news") &&
  hasEnded(card.festival, nowMs);

/** "Sam is going" says nothing beside "Sam planned 6 sets" at the same festival. */
function echoesAmong(cards: readonly FeedCard[]): (card: FeedCard) => boolean {
  const planned = new Set(
    cards.flatMap((card) =>
      card.kind === "schedule" ? `${card.person.id} ${card.festival.id}` : [],
    ),
  );
  return (card) =>
    card.kind === "going" &&
    card.goingCount + card.interestedCount === 1 &&
    planned.has(`${card.going[0]?.id} ${card.festival.id}`);
}

/** My unsent posts, then the cards, with a line where the reader had got to. */
export function feedRows(reading: Reading): FeedRow[] {
  const { unsent, filter, earlierReadPosition, myId, nowMs } = reading;
  const isEcho = echoesAmong(reading.cards);
  const cards = reading.cards.filter(
    (card) => !isOver(card, nowMs) && !isEcho(card) && !unsent.deletedIds.includes(keyOf(card)),
  );
  const rows = cards.map((card): FeedRow => ({ type: "card", key: keyOf(card), card }));

  const firstRead = cards.findIndex(({ position }) => position <= earlierReadPosition);
  const isNews = (card: FeedCard) => card.kind !== "post" || card.post.authorId !== myId;
  if (firstRead > 0 && cards.slice(0, firstRead).some(isNews)) {
    rows.splice(firstRead, 0, { type: "read-line", key: "read-line" });
  }

  // A post whose answer was lost is on the server and still in the outbox.
  const keys = new Set(cards.map(keyOf));
  const waiting = unsent.posts.filter(
    ({ id, festival }) =>
      !keys.has(id) &&
      (filter.kinds?.includes("post") ?? true) &&
      (!filter.festivalId || filter.festivalId === festival?.id),
  );
  return [...waiting.map((post): FeedRow => ({ type: "unsent", key: post.id, post })), ...rows];
}
