import { type NameQuery, typosAllowedIn } from "./query";
import type { Spelled, Spelling } from "./spelling";
import { align, MOST_TYPOS } from "./typos";

/** How a query matches a name, best first. */
export const TIER = {
  /** Exact down to its accents and symbols, or to the underscores of a handle. */
  verbatim: 0,
  exact: 1,
  prefix: 2,
  laterWord: 3,
  anyOrder: 4,
  place: 5,
  typo: 6,
} as const;

export interface Span {
  spelling: Spelling;
  start: number;
  end: number;
}

export interface Match {
  tier: number;
  typos: number;
  /** The matched letters stop where a word does. */
  endsWord: boolean;
  spans: Span[];
}

const endsWord = ({ spelling, end }: Span): boolean =>
  end === spelling.letters.length || spelling.starts.includes(end);

const matchOf = (tier: number, typos: number, spans: Span[]): Match => ({
  tier,
  typos,
  endsWord: spans.every(endsWord),
  spans,
});

function better(a: Match | null, b: Match | null): Match | null {
  if (!a || !b) return a ?? b;
  return (a.tier - b.tier || a.typos - b.typos || +b.endsWord - +a.endsWord) <= 0 ? a : b;
}

/** The query as one run of letters from the start of a word, so spaces do not matter. */
function matchRun(letters: string, spelling: Spelling, allowed: number): Match | null {
  let best: Match | null = null;
  for (const start of spelling.starts) {
    const found = align(letters, spelling.letters, start, allowed);
    if (!found) continue;
    const leading = found.end === spelling.letters.length ? TIER.exact : TIER.prefix;
    const tier = found.typos > 0 ? TIER.typo : start > 0 ? TIER.laterWord : leading;
    best = better(best, matchOf(tier, found.typos, [{ spelling, start, end: found.end }]));
  }
  return best;
}

/** Each word of the query at the start of a word of its own, in any order. */
function matchWords(words: string[], spellings: Spelling[], allowed: number): Match | null {
  const spans: Span[] = [];
  let typos = 0;
  for (const word of words) {
    const allowedHere = Math.min(allowed - typos, typosAllowedIn(word));
    let best: Match | null = null;
    for (const spelling of spellings) {
      for (const start of spelling.starts) {
        const found = align(word, spelling.letters, start, allowedHere);
        if (!found || spans.some((span) => span.spelling === spelling && span.start === start)) {
          continue;
        }
        best = better(best, matchOf(0, found.typos, [{ spelling, start, end: found.end }]));
      }
    }
    if (!best) return null;
    typos += best.typos;
    spans.push(...best.spans);
  }
  const tier = spans.every((span) => span.spelling === spellings[0]) ? TIER.anyOrder : TIER.place;
  return matchOf(typos > 0 ? TIER.typo : tier, typos, spans);
}

function matchSpellings(query: NameQuery, { names, places }: Spelled, allowed: number) {
  let best: Match | null = null;
  for (const name of names) best = better(best, matchRun(query.letters, name, allowed));
  if (best && best.tier < TIER.anyOrder) return best;

  if (query.words.length > 1) {
    for (const name of names) {
      best = better(best, matchWords(query.words, [name, ...places], allowed));
    }
  }
  for (const place of places) {
    const match = matchRun(query.letters, place, allowed);
    best = better(best, match && { ...match, tier: Math.max(match.tier, TIER.place) });
  }
  return best;
}

function matchEdition({ edition }: NameQuery, spelled: Spelled, withTypos: boolean): Match | null {
  if (!edition || spelled.named.year === undefined) return null;
  const isThatYear = spelled.named.year === edition.year;
  if (!isThatYear && !withTypos) return null;
  const match = matchName(edition.rest, spelled, withTypos && isThatYear);
  // Another year's edition is a better answer than none.
  return match && !isThatYear ? { ...match, tier: TIER.typo, typos: MOST_TYPOS } : match;
}

export function matchName(query: NameQuery, spelled: Spelled, withTypos: boolean): Match | null {
  const { name, handle } = spelled.named;
  if (query.isHandle && !handle) return null;
  const match = better(
    matchSpellings(query, spelled, withTypos ? typosAllowedIn(query.letters) : 0),
    matchEdition(query, spelled, withTypos),
  );
  if (match?.tier !== TIER.exact) return match;

  const spellings = [name.toLowerCase(), handle, handle && `@${handle}`];
  if (query.isDeliberate && spellings.includes(query.typed)) {
    return { ...match, tier: TIER.verbatim };
  }
  // A first name is not an identity: a stranger called "Sam" must not outrank my friend Sam Keller.
  if (handle && query.words.length === 1) return { ...match, tier: TIER.prefix };
  return match;
}
