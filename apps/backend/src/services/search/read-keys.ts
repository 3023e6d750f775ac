import { SECTION_SIZE, type SearchKind } from "@festival/shared/contract/search";
import { STEM_LENGTHS } from "../../db/schema/search";
import { writersSince } from "./guide";
import type { Branch } from "./key-trie";
import type { Lookup } from "./lookups";
import { opaque } from "./opaque";
import type { Searcher } from "./searcher";
import { CLOSENESS_OF_FOUND, TIES } from "./ties";

export interface KeyRow {
  id: string;
  standing: number;
  entry: string;
  closeness: number;
}

/** A prefix with up to this many keys is read whole. */
const FEW_KEYS = 24;
const ROWS_PER_REACH = 4;

// Every statement takes the viewer, then the guide's snapshot, then these.
const SPARSE = opaque(3, "text[]");
const DENSE = opaque(4, "text[]");
const EVERY_PREFIX = opaque(5, "text[]");
const WORDS = opaque(3, "text::tsquery");

/** A row with no id, if the guide is out of date. Naming $1 lets any statement take the viewer. */
const STALE_MARK = `
  select null::text collate "C" as id, null::int as standing, $1::uuid::text as entry, 0 as closeness
  where exists (${writersSince(2)})`;

// chr(1114111) sorts after every character.
const UNDER_PREFIX = "key >= prefix and key < prefix || chr(1114111)";

const eachPrefix = (prefixes: string, kind: SearchKind, rest: string): string => `
  select keys.* from unnest(${prefixes}) prefix, lateral (
    select id, standing, entry from search_keys where kind = '${kind}' and ${rest}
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

/** The viewer's own among a crowd, which is found from their side. */
const mineWhere = (kind: SearchKind, reach: number, matches: string, when = "true"): string => `(
  select id, standing, entry, closeness from (${TIES[kind]}) ties, lateral (
    select id, depth, standing, entry from search_keys
    where id = owner::text and (kind = '${kind}' and ${matches}) is true
    order by depth limit 1
  ) keys
  where ${when}
  order by closeness < 0 desc, depth, closeness desc, standing, id limit ${ROWS_PER_REACH * reach})`;

const weighed = (keys: string, closeness: string): string =>
  `select found.*, ${closeness} as closeness from (${keys}) found`;

const SHAPES = {
  one: (kind) => weighed(allUnder(kind), "0"),
  few: (kind) => weighed(allUnder(kind), CLOSENESS_OF_FOUND[kind]),
  crowd: (kind, reach, stem) => `
    ${mineWhere(kind, reach, `key ^@ any(${EVERY_PREFIX}::text[])`)}
    union all ${weighed(`${allUnder(kind)} union all ${bestUnder(kind, reach, stem)}`, "0")}`,
  words: (kind, reach) => `(
    with matched as materialized (
      select id, standing, entry from search_keys where depth = 0 and words @@ ${WORDS}
      order by standing limit ${ROWS_PER_REACH * reach}
    )
    ${mineWhere(kind, reach, `words @@ ${WORDS}`, `(select count(*) from matched) = ${ROWS_PER_REACH * reach}`)}
    union all ${weighed("table matched", CLOSENESS_OF_FOUND[kind])})`,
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
  if (sparse.length === branches.length) {
    const isOne = sparse.length === 1 && read[0]!.size === 1 && read[0]!.typos === 0;
    return [statementFor(isOne ? "one" : "few", kind, 0), sparse];
  }
  const shortest = Math.min(...dense.map((prefix) => [...prefix].length));
  const stem = STEM_LENGTHS.findLast((length) => length <= shortest);
  return [statementFor("crowd", kind, reach, stem), sparse, dense, prefixesOf(branches)];
}

export interface KeysRead {
  rows: KeyRow[];
  /** Keys have been committed that the guide does not know. */
  isStale: boolean;
}

/** One statement. `reach` is written into its text, so use few values. */
export async function readKeys(
  { database, viewerId }: Searcher,
  snapshot: string,
  { kind, lookup, reach }: { kind: SearchKind; lookup: Lookup; reach: number },
): Promise<KeysRead> {
  const [statement, ...params] =
    "words" in lookup
      ? [statementFor("words", kind, reach), lookup.words]
      : planUnder(lookup.branches, kind, reach);
  const rows = await database.query<KeyRow>(statement, [viewerId, snapshot, ...params]);
  const found = rows.filter(({ id }) => id !== null);
  return { rows: found, isStale: found.length < rows.length };
}

/** For a search that had nowhere to read. */
export const isGuideStale = async ({ database, viewerId }: Searcher, snapshot: string) =>
  (await database.query(STALE_MARK, [viewerId, snapshot])).length > 0;
