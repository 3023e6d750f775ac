import { type Match, TIER } from "./match";
import type { NameQuery } from "./query";
import type { Named } from "./spelling";

/** What decides between names that match equally well. */
export interface Rankable extends Named {
  id?: string;
  /** How much it is mine; see `CLOSENESS`. */
  closeness?: number;
  isSample?: boolean;
  /** A festival edition that has ended. */
  isPast?: boolean;
  popularity?: number;
  seriesId?: string;
}

/** Each friend in common, or going, adds one, so no number of them outweighs my own tie. */
export const CLOSENESS = { mine: 1_000_000 } as const;

export interface Hit<Item extends Rankable = Rankable> {
  item: Item;
  match: Match;
}

const ENOUGH_WITHOUT_TYPOS = 3;
const EDITIONS_UP_FRONT = 2;

/** Whether the text is evidently spelled as meant, so that looking for typos would only add noise. */
export const isSpelledRight = (hits: readonly Hit[]): boolean =>
  hits.length >= ENOUGH_WITHOUT_TYPOS || hits.some(({ match }) => match.endsWord);

const flag = (value: boolean | undefined): number => (value ? 1 : 0);
const leads = ({ spans }: Match): boolean => spans.some((span) => span.start === 0);
const compareText = (a = "", b = ""): number => (a < b ? -1 : a > b ? 1 : 0);

function compareHits(query: NameQuery, { item: a, match: x }: Hit, { item: b, match: y }: Hit) {
  return (
    x.tier - y.tier ||
    (b.closeness ?? 0) - (a.closeness ?? 0) ||
    flag(a.isSample) - flag(b.isSample) ||
    flag(a.isPast) - flag(b.isPast) ||
    (b.popularity ?? 0) - (a.popularity ?? 0) ||
    x.typos - y.typos ||
    flag(leads(y)) - flag(leads(x)) ||
    (x.tier === TIER.prefix ? 0 : flag(y.endsWord) - flag(x.endsWord)) ||
    (x.tier === TIER.exact
      ? flag(b.name.toLowerCase() === query.typed) - flag(a.name.toLowerCase() === query.typed)
      : 0) ||
    a.name.length - b.name.length ||
    // The edition nearest to today.
    compareText(a.year ?? "9999", b.year ?? "9999") * (a.isPast ? -1 : 1) ||
    compareText(a.name, b.name) ||
    compareText(a.id, b.id)
  );
}

export const fewestTypos = (hits: readonly Hit[]): number =>
  hits.reduce((fewest, { match }) => Math.min(fewest, match.typos), Infinity);

export interface Ranking<H extends Hit> {
  best: H[];
  /** A series' further editions, set apart so that they do not crowd others out. */
  moreEditions: H[];
}

export function rankHits<H extends Hit>(query: NameQuery, hits: readonly H[]): Ranking<H> {
  const mostTypos = fewestTypos(hits) + 1;
  const sorted = hits
    .filter(({ match }) => match.typos <= mostTypos)
    .sort((a, b) => compareHits(query, a, b));

  const editionsSeen = new Map<string, number>();
  const best: H[] = [];
  const moreEditions: H[] = [];
  for (const hit of sorted) {
    const { seriesId } = hit.item;
    const seen = seriesId ? (editionsSeen.get(seriesId) ?? 0) : 0;
    if (seriesId) editionsSeen.set(seriesId, seen + 1);
    (seen < EDITIONS_UP_FRONT ? best : moreEditions).push(hit);
  }
  return { best, moreEditions };
}

/** The one that the query evidently means: named in full, or the only match. */
export const meantHit = <H extends Hit>([first, second]: readonly H[]): H | undefined =>
  first && (first.match.tier <= TIER.exact || !second) ? first : undefined;
