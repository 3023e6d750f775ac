import { SECTION_SIZE, type SearchKind } from "@festival/shared/contract/search";
import { STEM_LENGTHS } from "../../db/schema/search";
import { writersSince } from "./guide";
import type { Branch } from "./key-trie";
import type { Lookup } from "./lookups";
import { opaque } from "./opaque";
import { shownSql } from "./rows";
import type { Searcher } from "./searcher";
import { CLOSENESS_OF_WANTED, TIES } from "./ties";

export interface KeyRow {
  id: string;
  standing: number;
  entry: string;
  closeness: number;
  shown: object | null;
}

/** A prefix with up to this many keys is read whole. */
const FEW_KEYS = 24;
const ROWS_PER_REACH = 4;
/** Reading this many keys in order costs about as much as looking one owner up. */
const KEYS_PER_LOOKUP = 12;

// Every statement takes the viewer, the time and the guide's snapshot, then these.
const SPARSE = opaque(4, "text[]");
const TYPED = opaque(5, "text");
const DENSE = opaque(6, "text[]");
const EVERY_PREFIX = opaque(7, "text[]");
const CROWD_SIZE = opaque(8, "int");
const WORDS = opaque(4, "text::tsquery");

/** A row with no id, if the guide is out of date. It names $1 and $2 so that they have a type. */
const STALE_MARK = `
  select null::text collate "C" as id, null::int as standing,
    $1::uuid::text || $2::timestamptz as entry, 0 as closeness, null::json as shown
  where exists (${writersSince(3)})`;

const COLUMNS = "id, standing, entry, depth, key";

// chr(1114111) sorts after every character.
const UNDER_PREFIX = "key >= prefix and key < prefix || chr(1114111)";

const eachPrefix = (prefixes: string, kind: SearchKind, rest: string): string => `
  select keys.* from unnest(${prefixes}) prefix, lateral (
    select ${COLUMNS} from search_keys where kind = '${kind}' and ${rest}
  ) keys`;

const allUnder = (kind: SearchKind): string =>
  eachPrefix(SPARSE, kind, `${UNDER_PREFIX} order by key, depth, standing limit ${2 * FEW_KEYS}`);

/** Of a crowd, the exact keys and those that rank first for someone with no ties. */
function bestUnder(kind: SearchKind, reach: number, stem: number): string {
  const best = `order by depth, standing limit ${reach}`;
  const inStem = `left(key, ${stem}) = left(prefix, ${stem}) and ${UNDER_PREFIX}`;
  return `${eachPrefix(DENSE, kind, `key = prefix and depth = 0 order by standing limit ${reach}`)}
    union all ${eachPrefix(DENSE, kind, `${inStem} ${best}`)}`;
}

/** The viewer's own among a crowd: each of their ties that `isWorthALook` is looked up. */
const mineWhere = (kind: SearchKind, reach: number, matches: string, isWorthALook: string) => `(
  select keys.*, closeness
  from (select *, count(*) over () as total from (${TIES[kind]}) ties) ties, lateral (
    select ${COLUMNS} from search_keys
    where id = owner::text and (kind = '${kind}' and ${matches}) is true
    order by depth limit 1
  ) keys
  where ${isWorthALook}
  order by closeness < 0 desc, depth, closeness desc, standing, id limit ${ROWS_PER_REACH * reach})`;

/**
 * Someone with many ties is better served by reading the crowd's ids first. They pass through an
 * array, or PostgreSQL would clear a hash table for the largest crowd on every call.
 */
const mayBeInCrowd = (kind: SearchKind): string => `
  total * ${KEYS_PER_LOOKUP} < ${CROWD_SIZE} or owner::text collate "C" in (
    select unnest(array(
      select id from unnest(${EVERY_PREFIX}) prefix, lateral (
        select id from search_keys where kind = '${kind}' and ${UNDER_PREFIX} order by key offset 0
      ) crowd
    ))
  )`;

// Without `offset 0`, the closeness is worked out again wherever it is named.
const weighed = (kind: SearchKind, keys: string): string =>
  `select wanted.*, ${CLOSENESS_OF_WANTED[kind]} as closeness from (${keys}) wanted offset 0`;

/**
 * Guesses which names the ranking will put in the section, and brings their rows along, which mostly
 * saves a second statement. A wrong guess changes no result.
 */
const withLikelyRows = (kind: SearchKind, keys: string, ...firstBy: string[]): string => `
  select id, standing, entry, closeness,
    case when row_number() over (order by ${[...firstBy, "closeness"]} desc, standing, key, id) <= ${SECTION_SIZE}
      then ${shownSql(kind)} end
  from (${keys}) wanted`;

const LIKELY_TIER = `case when ${TYPED} is null or (depth = 0 and key = ${TYPED}) then 0 else depth + 1 end`;

function crowdKeys(kind: SearchKind, reach: number, stem: number): string {
  const mine = mineWhere(kind, reach, `key ^@ any(${EVERY_PREFIX}::text[])`, mayBeInCrowd(kind));
  const others = `${allUnder(kind)} union all ${bestUnder(kind, reach, stem)}`;
  return `select distinct on (id) * from (${mine} union all select *, 0 from (${others}) others) keys
    order by id, closeness = 0, depth, key`;
}

const keysByWords = (reach: number): string => `
  select ${COLUMNS} from search_keys where depth = 0 and words @@ ${WORDS}
  order by standing limit ${ROWS_PER_REACH * reach}`;

const SHAPES = {
  one: (kind) => `select id, standing, entry, 0, ${shownSql(kind)} from (${allUnder(kind)}) wanted`,
  few: (kind) => withLikelyRows(kind, weighed(kind, allUnder(kind)), LIKELY_TIER),
  crowd: (kind, reach, stem) => withLikelyRows(kind, crowdKeys(kind, reach, stem), LIKELY_TIER),
  words: (kind, reach) => withLikelyRows(kind, weighed(kind, keysByWords(reach))),
  myWords: (kind, reach) =>
    withLikelyRows(kind, mineWhere(kind, reach, `words @@ ${WORDS}`, "true")),
} satisfies Record<string, (kind: SearchKind, reach: number, stem: number) => string>;

const statements = new Map<string, string>();

function statementFor(shape: keyof typeof SHAPES, kind: SearchKind, reach: number, stem = 0) {
  const name = `${shape} ${kind} ${reach} ${stem}`;
  if (!statements.has(name)) {
    statements.set(name, `-- ${name}\n${STALE_MARK} union all ${SHAPES[shape](kind, reach, stem)}`);
  }
  return statements.get(name)!;
}

/** As many of the likeliest as give a search enough rows. */
function likeliest(branches: Branch[], reach: number): Branch[] {
  let rows = 0;
  return branches.filter(({ size }, place) => {
    rows += size > FEW_KEYS ? reach : size;
    return place < SECTION_SIZE || rows <= ROWS_PER_REACH * reach;
  });
}

const prefixesOf = (branches: Branch[]): string[] => branches.map(({ prefix }) => prefix);

function planUnder(branches: Branch[], kind: SearchKind, reach: number): [string, ...unknown[]] {
  const read = likeliest(branches, reach);
  // One letter, as in "-M-", has no index in order of standing, and means the exact name anyway.
  const isDense = ({ size, prefix }: Branch): boolean => size > FEW_KEYS && [...prefix].length > 1;
  const dense = prefixesOf(read.filter(isDense));
  const sparse = prefixesOf(read.filter((branch) => !isDense(branch)));
  const size = branches.reduce((sum, branch) => sum + branch.size, 0);
  const typed = branches[0]!.typos === 0 ? branches[0]!.prefix : null;
  if (size === 1 && typed) return [statementFor("one", kind, 0), sparse];
  if (sparse.length === branches.length) return [statementFor("few", kind, 0), sparse, typed];
  const shortest = Math.min(...dense.map((prefix) => [...prefix].length));
  const stem = STEM_LENGTHS.findLast((length) => length <= shortest);
  return [
    statementFor("crowd", kind, reach, stem),
    sparse,
    typed,
    dense,
    prefixesOf(branches),
    size,
  ];
}

export interface KeysRead {
  rows: KeyRow[];
  /** Keys have been committed that the guide does not know. */
  isStale: boolean;
}

/** One statement, or two for words that very many names have. `reach` is written into its text, so use few values. */
export async function readKeys(
  { database, viewerId, now, shown }: Searcher,
  snapshot: string,
  { kind, lookup, reach }: { kind: SearchKind; lookup: Lookup; reach: number },
): Promise<KeysRead> {
  const run = (statement: string, ...params: unknown[]): Promise<KeyRow[]> =>
    database.query(statement, [viewerId, now, snapshot, ...params]);
  async function byWords(words: string): Promise<KeyRow[]> {
    const best = await run(statementFor("words", kind, reach), words);
    if (best.length < ROWS_PER_REACH * reach) return best;
    return [...best, ...(await run(statementFor("myWords", kind, reach), words))];
  }
  const rows = await ("words" in lookup
    ? byWords(lookup.words)
    : run(...planUnder(lookup.branches, kind, reach)));
  const found = rows.filter(({ id }) => id !== null);
  for (const row of found) if (row.shown) shown[kind].set(row.id, row.shown);
  return { rows: found, isStale: found.length < rows.length };
}

/** For a search that had nowhere to read. */
export const isGuideStale = async ({ database, viewerId, now }: Searcher, snapshot: string) =>
  (await database.query(STALE_MARK, [viewerId, now, snapshot])).length > 0;
