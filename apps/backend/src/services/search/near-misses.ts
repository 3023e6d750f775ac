import type { SearchKind } from "@festival/shared/contract/search";
import { type NameQuery, typosAllowedIn } from "@festival/shared/names/query";
import type { Database } from "../../db/database";
import { GAP_LENGTH, GAP_POSITIONS, gappedKey, reachesGap } from "../../db/schema/search";
import { KEY_COLUMNS, type KeyRow, LAST_CHARACTER, opaque } from "./key-rows";
import { allWordsQuery, asKey } from "./keys";

const GAPS_END = GAP_POSITIONS.at(-1)! + GAP_LENGTH;
const MOST_WORDS = 6;
const BY_WORDS_LIMIT = 40;

/** An order in which an index holds the keys. */
interface Order {
  expression: string;
  condition: string;
  isByKind?: boolean;
}

// Written so that no index can serve it: the index of the order must be the one that is read.
const OF_WANTED_KIND = `array_position(${opaque(1, "text[]")}, kind) > 0`;

const BY_KEY: Order = { expression: "key", condition: "kind = wanted", isByKind: true };
const BY_ENDING: Order = {
  expression: "reverse(key)",
  condition: `depth = 0 and ${OF_WANTED_KIND}`,
};
const byGap = (position: number): Order => ({
  expression: gappedKey(position),
  condition: `${reachesGap(position)} and ${OF_WANTED_KIND}`,
});

/** Reads the keys that sort next to each probe, which are those that share most of its start. */
interface Walk {
  order: Order;
  probes(query: NameQuery): string[];
  /** Letters of the probe that a key must share. Without it, all. */
  shared?: number;
  after: number;
  before?: number;
}

function walkSql({ order, shared, after, before }: Walk, parameter: number): string[] {
  const { expression, condition, isByKind } = order;
  const floor = shared ? `left(probe, ${shared})` : "probe";
  const read = (range: string, sort: string, limit: number): string => `
    select found.* from unnest(${opaque(parameter, "text[]")}) probe,
      ${isByKind ? `unnest(${opaque(1, "text[]")}) wanted,` : ""}
      lateral (
        select ${KEY_COLUMNS} from search_keys where ${condition} and ${range}
        order by ${sort} limit ${limit}
      ) found`;
  const onward = `${expression} >= probe and ${expression} < ${floor} || ${LAST_CHARACTER}`;
  const back = `${expression} < probe and ${expression} >= ${floor}`;
  return [
    read(onward, expression, after),
    ...(before ? [read(back, `${expression} desc`, before)] : []),
  ];
}

/** The letters without those in the gap, where the typist left one out, got one wrong or added one. */
const acrossGap = (letters: string, position: number): string[] =>
  [GAP_LENGTH - 1, GAP_LENGTH, GAP_LENGTH + 1]
    .filter((skipped) => position + skipped <= letters.length)
    .map((skipped) => letters.slice(0, position) + letters.slice(position + skipped))
    .filter((probe) => probe.length >= 2);

/** A swap of two letters can straddle the edge of a gap. */
const unswapped = (letters: string): string[] =>
  GAP_POSITIONS.map((position) => position + GAP_LENGTH)
    .filter((edge) => edge < letters.length)
    .map(
      (edge) =>
        letters.slice(0, edge - 1) + letters[edge] + letters[edge - 1] + letters.slice(edge + 1),
    );

/** The query from each of its last few words on. */
const tails = ({ words }: NameQuery): string[] =>
  words
    .map((_, position) => words.slice(position).join(""))
    .slice(1)
    .filter((tail) => tail.length >= 4)
    .slice(-3);

const longWords = ({ words }: NameQuery): string[] =>
  words.length > 1 ? words.filter((word) => word.length >= 4).slice(0, MOST_WORDS) : [];

/** A letter or two starts so many words that, among several, they cost much and tell little. */
function tellingWords({ words }: NameQuery): string[] {
  const distinct = [...new Set(words)];
  const longer = distinct.filter((word) => word.length > 2);
  return (distinct.length === 2 && longer.length > 0 ? distinct : longer).slice(0, MOST_WORDS);
}

const reversed = (letters: string): string => [...letters].reverse().join("");

/** One statement's worth of places to look. */
export interface Sweep {
  walks: Walk[];
  statement: string;
  /** Sets of words, any one of which an owner may have in any order. */
  wordSets(words: string[]): string[][];
  isPartial(word: string, words: string[]): boolean;
}

function sweep(parts: Omit<Sweep, "statement">): Sweep {
  const byWords = `
    select found.* from unnest(${opaque(2, "text[]")}) wanted, lateral (
      select ${KEY_COLUMNS} from search_keys where depth = 0 and words @@ wanted::tsquery
      order by standing limit ${BY_WORDS_LIMIT}
    ) found`;
  const walks = parts.walks.flatMap((walk, position) => walkSql(walk, position + 3));
  return { ...parts, statement: [byWords, ...walks].join(" union all ") };
}

/** Words in any order, or one typo: few keys share all the rest, so this reads few rows. */
export const NARROW_SWEEP = sweep({
  wordSets: (words) => [words],
  isPartial: (word, words) => word.length === 1 || (word === words.at(-1) && word.length <= 4),
  walks: [
    {
      order: BY_KEY,
      probes: (query) => [...unswapped(query.letters), ...tails(query)],
      after: 4,
    },
    {
      order: BY_KEY,
      probes: ({ letters }) => (letters.length > GAPS_END ? [letters] : []),
      shared: GAPS_END,
      after: 4,
      before: 2,
    },
    ...GAP_POSITIONS.map((position) => ({
      order: byGap(position),
      probes: ({ letters }: NameQuery) => acrossGap(letters, position),
      after: 6,
    })),
  ],
});

/** Two typos: one is bridged as above, and the nearest keys on either side are tried for the other. */
export const WIDE_SWEEP = sweep({
  wordSets: (words) =>
    words.length > 2 ? words.map((_, position) => words.toSpliced(position, 1)) : [words],
  isPartial: (word, words) => words.length === 2 || word === words.at(-1),
  walks: [
    {
      order: BY_KEY,
      probes: (query) => [query.letters, ...unswapped(query.letters), ...longWords(query)],
      shared: 4,
      after: 2,
      before: 2,
    },
    {
      order: BY_ENDING,
      probes: ({ letters }) => [reversed(letters)],
      shared: 3,
      after: 4,
      before: 4,
    },
    ...GAP_POSITIONS.map((position) => ({
      order: byGap(position),
      probes: ({ letters }: NameQuery) => acrossGap(letters, position),
      shared: Math.max(3, position + 1),
      after: 2,
      before: 2,
    })),
  ],
});

export async function readNearMisses(
  database: Database,
  typed: NameQuery,
  kinds: readonly SearchKind[],
  { statement, walks, wordSets, isPartial }: Sweep,
): Promise<KeyRow[]> {
  const query = typed.edition?.rest ?? typed;
  const mayHaveTypos = typosAllowedIn(query.letters) > 0;
  const words = tellingWords(typed);
  if (!mayHaveTypos && words.length < 2) return [];

  const wordQueries = (words.length > 1 ? kinds : []).map((kind) =>
    wordSets(words)
      .map((set) => allWordsQuery(kind, set, (word) => isPartial(word, words)))
      .join(" | "),
  );
  const probes = walks.map((walk) =>
    mayHaveTypos ? [...new Set(walk.probes(query).map(asKey))] : [],
  );
  return database.query(statement, [kinds, wordQueries, ...probes]);
}
