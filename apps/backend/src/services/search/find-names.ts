import type { SearchKind } from "@festival/shared/contract/search";
import { TIER } from "@festival/shared/names/match";
import type { NameQuery } from "@festival/shared/names/query";
import { fewestTypos, isSpelledRight, type Ranking, rankHits } from "@festival/shared/names/rank";
import { MOST_TYPOS } from "@festival/shared/names/typos";
import { type CandidateHit, Candidates } from "./candidates";
import type { KnownKeys } from "./guide";
import { asTyped, farMisses, nearMisses, type Step } from "./lookups";
import { isGuideStale, readKeys } from "./read-keys";
import type { Searcher } from "./searcher";

/** When this many people match, the text is a name and not a slip. */
const COMMON_NAME = 4;

export interface Wanted {
  kinds: readonly SearchKind[];
  /** Also read, but with no say in whether to look for typos unless one matches exactly. */
  alongside?: readonly SearchKind[];
  /** How many keys to read from a crowd. It is written into the statements, so use few values. */
  reach: number;
}

export type Rankings = Map<SearchKind, Ranking<CandidateHit>>;

const kindsRead = ({ kinds, alongside = [] }: Wanted): SearchKind[] => [...kinds, ...alongside];

function isInDoubt(query: NameQuery, candidates: Candidates, { kinds, alongside = [] }: Wanted) {
  if (candidates.hits(alongside).some(({ match }) => match.tier <= TIER.exact)) return false;
  // Anyone can take the handle "metalica"; that must not hide Metallica.
  const isCatalogInDoubt = kinds.length > 1 && query.words.length === 1;
  const hits = candidates.hits(kinds);
  const catalogHits = hits.filter(({ item }) => item.kind !== "people");
  const isCommonName = hits.length - catalogHits.length >= COMMON_NAME;
  return !isSpelledRight(isCatalogInDoubt && !isCommonName ? catalogHits : hits);
}

/** Takes as few steps as the query needs. Each statement also says whether `known` still holds. */
async function gather(searcher: Searcher, query: NameQuery, wanted: Wanted, known: KnownKeys) {
  const candidates = new Candidates(query, searcher.now);
  const staleness: boolean[] = [];

  async function take(step: Step): Promise<void> {
    const reads = kindsRead(wanted).flatMap((kind) =>
      step(query, kind, known.tries[kind]).map(async (lookup) => {
        const read = await readKeys(searcher, known.snapshot, {
          kind,
          lookup,
          reach: wanted.reach,
        });
        candidates.add(kind, read.rows);
        staleness.push(read.isStale);
      }),
    );
    await Promise.all(reads);
  }

  await take(asTyped);
  if (isInDoubt(query, candidates, wanted)) {
    candidates.allowTypos();
    await take(nearMisses);
    if (fewestTypos(candidates.hits(wanted.kinds)) >= MOST_TYPOS) await take(farMisses);
  }
  return { candidates, isStale: staleness[0] ?? (await isGuideStale(searcher, known.snapshot)) };
}

/** The guide says where to read, SQL picks the candidates there, and shared code ranks them. */
export async function findNames(
  searcher: Searcher,
  query: NameQuery,
  wanted: Wanted,
): Promise<Rankings> {
  const { guide } = searcher;
  let found = await gather(searcher, query, wanted, await guide.known());
  if (found.isStale) found = await gather(searcher, query, wanted, await guide.catchUp());

  const { candidates } = found;
  const mostTypos = fewestTypos(candidates.hits(wanted.kinds)) + 1;
  const rankings = kindsRead(wanted).map((kind) => {
    const plausible = candidates.hits([kind]).filter(({ match }) => match.typos <= mostTypos);
    return [kind, rankHits(query, plausible)] as const;
  });
  return new Map(rankings);
}
