import type { SearchKind } from "@festival/shared/contract/search";
import { CLOSENESS } from "@festival/shared/names/rank";
import type { Database } from "../../db/database";
import { STEM_LENGTHS } from "../../db/schema/search";
import { opaque, startsWith } from "./key-rows";
import { HIDDEN_FROM_ME, ME, MY_FRIENDS } from "./viewer-sql";

/** A match that too many names share for all of them to be read. */
export interface Crowd {
  prefix: string;
  /** A `tsquery` that they also match, or "". */
  words: string;
}

/** Names outside the given ids come with their key's row. A negative closeness is a block. */
interface Tie {
  id: string;
  closeness: number;
  standing: number | null;
  entry: string | null;
}

const TIES_PER_REACH = 4;

// Bounds on finding friends of friends in a crowd.
const MOST_LINKS = 25_000;
const MOST_KEYS = 25_000;
/** Up to this many, looking each one up is quicker than reading the crowd. */
const FEW_LINKS = 400;

const PREFIX = opaque(3, "text");
const WORDS = opaque(4, "text");

// `offset 0` and `is true` pin each plan to start from the viewer's own few rows.
const OWNERS: Record<SearchKind, string> = {
  festivals: `
    select festival_id as owner,
      sum(case when person = ${ME} then ${CLOSENESS.mine} else 1 end)::int as closeness
    from (${MY_FRIENDS} union all select ${ME}) circle(person), lateral (
      select festival_id from attendance where user_id = person and status = 'going' offset 0
    ) going
    group by festival_id`,
  artists: `
    select artist_id as owner, ${CLOSENESS.mine} as closeness
    from artist_follows where user_id = ${ME} and following`,
  people: `
    select friend_id as owner, ${CLOSENESS.mine} as closeness from ${MY_FRIENDS} friends
    union all
    select person, -1 from ${HIDDEN_FROM_ME} hidden(person)
    union all
    select candidate, (
      select count(*)::int from friend_links
      where user_id = candidate and (friend_id in ${MY_FRIENDS}) is true
    ) from unnest(${opaque(2, "text[]")}::uuid[]) candidate
    union all
    select friend_id, count(*)::int from (
      select friend_id, count(*) over () as total from (
        select theirs.friend_id from ${MY_FRIENDS} mine, lateral (
          select friend_id from friend_links where user_id = mine.friend_id offset 0
        ) theirs
        where ${PREFIX} is not null limit ${MOST_LINKS}
      ) reached
    ) links
    where friend_id <> ${ME} and (total <= ${FEW_LINKS} or friend_id in (
      select id::uuid from search_keys
      where kind = 'people' and ${startsWith("key", PREFIX)} limit ${MOST_KEYS}
    ))
    group by friend_id`,
};

const tiesSql = (kind: SearchKind, reach: number): string => `
  select id, closeness, standing, entry
  from (${OWNERS[kind]}) owners
  cross join lateral (select owner::text collate "C" as id) named
  left join lateral (
    select depth, standing, entry from search_keys
    where ${PREFIX} is not null and search_keys.id = named.id
      and (kind = '${kind}' and ${startsWith("key", PREFIX)}) is true
      and (${WORDS} = '' or words @@ ${WORDS}::tsquery)
    order by depth limit 1
  ) found on true
  where closeness <> 0 and (entry is not null or id = any(${opaque(2, "text[]")}::text[]))
  order by closeness < 0 desc, depth nulls first, closeness desc, standing, id
  limit ${TIES_PER_REACH * reach}`;

/** Of the many keys that start with the prefix, those that rank first for someone with no ties. */
const bestKnownSql = (kind: SearchKind, reach: number, stem: number): string => `
  select id, 0, standing, entry from search_keys
  where kind = '${kind}' and left(key, ${stem}) = left(${PREFIX}, ${stem})
    and ${startsWith("key", PREFIX)}
  order by depth, standing limit ${reach}`;

function statementFor(kind: SearchKind, reach: number, stem: number | undefined): string {
  const ties = tiesSql(kind, reach);
  return stem ? `(${ties}) union all (${bestKnownSql(kind, reach, stem)})` : ties;
}

/** How close the viewer is to each of `ids`; and of a crowd, what is theirs and the best known. */
export function readTies(
  database: Database,
  viewerId: string,
  kind: SearchKind,
  { ids, crowd, reach }: { ids: string[]; crowd: Crowd | null; reach: number },
): Promise<Tie[]> {
  const prefixLength = crowd && !crowd.words ? [...crowd.prefix].length : 0;
  const stem = STEM_LENGTHS.findLast((length) => length <= prefixLength);
  const params = [viewerId, ids, crowd?.prefix ?? null, crowd?.words ?? ""];
  return database.query(statementFor(kind, reach, stem), params);
}
