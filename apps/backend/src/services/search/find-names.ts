import type { SearchKind } from "@festival/shared/contract/search";
import { type Match, TIER } from "@festival/shared/names/match";
import type { NameQuery } from "@festival/shared/names/query";
import { fewestTypos, isSpelledRight, type Ranking, rankHits } from "@festival/shared/names/rank";
import { MOST_TYPOS } from "@festival/shared/names/typos";
import { readAsTyped } from "./as-typed";
import { type CandidateHit, Candidates } from "./candidates";
import { allWordsQuery, asKey } from "./keys";
import { NARROW_SWEEP, readNearMisses, WIDE_SWEEP } from "./near-misses";
import type { Searcher } from "./searcher";
import { type Crowd, readTies } from "./ties";

/** A sweep reads only a few keys at each probe, so this many alike suggest that there are more. */
const CROWD_AFTER_SWEEP = 4;

export interface Wanted {
  kinds: readonly SearchKind[];
  /** Also read, but with no say in whether to look for typos unless one matches exactly. */
  alongside?: readonly SearchKind[];
  /** How many keys to read from each index. It is written into the statements, so use few values. */
  reach: number;
}

export type Rankings = Map<SearchKind, Ranking<CandidateHit>>;

function needsSweep(query: NameQuery, candidates: Candidates, { kinds, alongside = [] }: Wanted) {
  if (candidates.hits(alongside).some(({ match }) => match.tier <= TIER.exact)) return false;
  // Anyone can take the handle "metalica"; that must not hide Metallica.
  const isCatalogInDoubt = kinds.length > 1 && query.words.length === 1;
  const hits = candidates.hits(kinds);
  const catalogHits = hits.filter(({ item }) => item.kind !== "people");
  const isCommonName = hits.length - catalogHits.length >= CROWD_AFTER_SWEEP;
  return !isSpelledRight(isCatalogInDoubt && !isCommonName ? catalogHits : hits);
}

/** What the query was evidently meant to be, going by its best match. */
function crowdAround(kind: SearchKind, { spans }: Match, { edition }: NameQuery): Crowd {
  const [prefix, ...others] = spans
    .map(({ spelling, start, end }) => spelling.letters.slice(start, end))
    .sort((a, b) => b.length - a.length);
  const words = edition && kind === "festivals" ? [...others, edition.year] : others;
  return { prefix: asKey(prefix!), words: allWordsQuery(kind, words, () => true) };
}

/** Adds whatever outranks the keys read so far: what is mine, and the best known of a crowd. */
async function weigh(
  { database, viewerId }: Searcher,
  candidates: Candidates,
  { kind, crowd, reach }: { kind: SearchKind; crowd: Crowd | null; reach: number },
): Promise<CandidateHit[]> {
  const known = candidates.hits([kind]);
  if (known.length <= 1 && !crowd) return known;
  const ids = known.map(({ item }) => item.id);
  const ties = await readTies(database, viewerId, kind, { ids, crowd, reach });

  const closenessById = new Map<string, number>();
  const blocked = new Set<string>();
  for (const { id, closeness, standing, entry } of ties) {
    if (entry !== null && standing !== null) candidates.add([{ kind, id, standing, entry }]);
    if (closeness < 0) blocked.add(id);
    closenessById.set(id, Math.max(closeness, closenessById.get(id) ?? 0));
  }
  const hits = candidates.hits([kind]).filter(({ item }) => !blocked.has(item.id));
  for (const { item } of hits) item.closeness = item.isPast ? 0 : closenessById.get(item.id);
  return hits;
}

/** SQL picks the candidates, in as few statements as the query needs; shared code ranks them. */
export async function findNames(
  searcher: Searcher,
  query: NameQuery,
  wanted: Wanted,
): Promise<Rankings> {
  const { database, now } = searcher;
  const { reach } = wanted;
  const kinds = [...wanted.kinds, ...(wanted.alongside ?? [])];
  const candidates = new Candidates(query, now);
  const asTyped = await readAsTyped(database, query, kinds, reach);
  candidates.add(asTyped);

  const isSwept = needsSweep(query, candidates, wanted);
  if (isSwept) {
    candidates.allowTypos();
    candidates.add(await readNearMisses(database, query, kinds, NARROW_SWEEP));
    if (fewestTypos(candidates.hits(wanted.kinds)) >= MOST_TYPOS) {
      candidates.add(await readNearMisses(database, query, kinds, WIDE_SWEEP));
    }
  }

  function crowdOf(kind: SearchKind): Crowd | null {
    const rows = asTyped.filter((row) => row.kind === kind);
    const full = rows.find((row, position) => rows[position + reach - 1]?.prefix === row.prefix);
    if (full) return { prefix: full.prefix, words: "" };
    if (!isSwept) return null;
    const hits = candidates.hits([kind]).filter(({ match }) => match.tier >= TIER.anyOrder);
    const closest = hits.filter(({ match }) => match.typos === fewestTypos(hits));
    if (closest.length < CROWD_AFTER_SWEEP) return null;
    return crowdAround(kind, rankHits(query, closest).best[0]!.match, query);
  }

  const mostTypos = fewestTypos(candidates.hits(wanted.kinds)) + 1;
  const rankings = kinds.map(async (kind) => {
    const hits = await weigh(searcher, candidates, { kind, crowd: crowdOf(kind), reach });
    const plausible = hits.filter(({ match }) => match.typos <= mostTypos);
    return [kind, rankHits(query, plausible)] as const;
  });
  return new Map(await Promise.all(rankings));
}
