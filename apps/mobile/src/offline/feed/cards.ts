import type { FeedCard, FeedFilter } from "@festival/shared/contract/feed";
import type { FestivalBrief } from "@festival/shared/contract/festival-brief";
import type { Page } from "@festival/shared/contract/fields";
import type { Person } from "@festival/shared/contract/people";

/** A post is known by its own id, since mine is on show before the server has made its card. */
export const keyOf = (card: FeedCard): string =>
  card.kind === "post" ? card.post.id : `card-${card.id}`;

export function peopleOf(card: FeedCard): Person[] {
  if (card.kind === "post") return [card.post.author];
  if (card.kind === "going") return [...card.going, ...card.interested];
  return card.kind === "news" ? [] : [card.person];
}

export function festivalOf(card: FeedCard): FestivalBrief | null {
  if (card.kind === "post") return card.post.festival;
  return card.kind === "history" ? null : card.festival;
}

export const passes = (card: FeedCard, { kinds, festivalId }: FeedFilter): boolean =>
  (!kinds || kinds.includes(card.kind)) && (!festivalId || festivalId === festivalOf(card)?.id);

/** The card with one person taken out, or null if it was about nobody else. */
export function without(card: FeedCard, userId: string): FeedCard | null {
  if (!peopleOf(card).some(({ id }) => id === userId)) return card;
  if (card.kind !== "going") return null;
  const going = card.going.filter(({ id }) => id !== userId);
  const interested = card.interested.filter(({ id }) => id !== userId);
  if (going.length + interested.length === 0) return null;
  return {
    ...card,
    going,
    interested,
    goingCount: card.goingCount - (card.going.length - going.length),
    interestedCount: card.interestedCount - (card.interested.length - interested.length),
  };
}

/**
 * Brings a card that is on show up to date with the feed's newest page, where it stands. It is
 * null when that page should have had it and does not.
 */
export function revisedBy(newest: Page<FeedCard>): (card: FeedCard) => FeedCard | null {
  const byKey = new Map(newest.items.map((card) => [keyOf(card), card]));
  const lowest = newest.nextCursor === null ? -1 : (newest.items.at(-1)?.position ?? Infinity);
  return (card) => {
    const fresh = byKey.get(keyOf(card));
    if (fresh) return { ...fresh, position: card.position };
    return card.position > lowest ? null : card;
  };
}

/** The cards of the newest page that are not on show, or have risen above those that are. */
export function newAbove(shown: readonly FeedCard[], newest: Page<FeedCard>): FeedCard[] {
  const shownKeys = new Set(shown.map(keyOf));
  const lowest = shown.at(-1)?.position ?? -1;
  const highest = shown[0]?.position ?? -1;
  return newest.items.filter((card) =>
    shownKeys.has(keyOf(card))
      ? card.kind !== "post" && card.position > highest && keyOf(card) !== keyOf(shown[0]!)
      : card.position > lowest,
  );
}

export const photoUrlsOf = (card: FeedCard): string[] => [
  ...(card.kind === "post" ? card.post.photoUrls : []),
  ...peopleOf(card).flatMap(({ avatarUrl }) => avatarUrl ?? []),
];
