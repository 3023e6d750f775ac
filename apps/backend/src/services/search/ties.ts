import type { SearchKind } from "@festival/shared/contract/search";
import { CLOSENESS } from "@festival/shared/names/rank";
import type { Database } from "../../db/database";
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

// Bounds on finding friends of friends in a crowd.
const MOST_LINKS = 25_000;
const MOST_KEYS = 25_000;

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
      select theirs.friend_id from ${MY_FRIENDS} mine, lateral (
        select friend_id from friend_links where user_id = mine.friend_id offset 0
      ) theirs
      where ${PREFIX} is not null limit ${MOST_LINKS}
    ) links
    where friend_id <> ${ME} and (friend_id in (
      select id::uuid from search_keys
      where kind = 'people' and ${startsWith("key", PREFIX)} limit ${MOST_KEYS}
    )) is true
    group by friend_id`,
};

const statementFor = (kind: SearchKind, most: number): string => `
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
  limit ${most}`;

/** How close the viewer is to each of `ids`, and to everything of theirs in the crowd. */
export const readTies = (
  database: Database,
  viewerId: string,
  kind: SearchKind,
  { ids, crowd, most }: { ids: string[]; crowd: Crowd | null; most: number },
): Promise<Tie[]> =>
  database.query(statementFor(kind, most), [
    viewerId,
    ids,
    crowd?.prefix ?? null,
    crowd?.words ?? "",
  ]);
