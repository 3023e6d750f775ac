import type { SearchKind } from "@festival/shared/contract/search";
import { CLOSENESS } from "@festival/shared/names/rank";
import { HIDDEN_FROM_ME, ME, MY_FRIENDS } from "./viewer-sql";

// How close the viewer is to names, as SQL. A negative closeness is a block.
// `offset 0` and `is true` pin each plan to start from the viewer's own few rows.

/** Bounds the work of finding friends of friends. */
const MOST_LINKS = 25_000;

/** Everything that the viewer has a tie to, as `owner` and `closeness`. */
export const TIES: Record<SearchKind, string> = {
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
    select owner, case when min(tie) < 0 then -1 else least(sum(tie), ${CLOSENESS.mine})::int end
      as closeness
    from (
      select friend_id, ${CLOSENESS.mine} from ${MY_FRIENDS} friends
      union all
      select person, -1 from ${HIDDEN_FROM_ME} hidden(person)
      union all (
        select theirs.friend_id, 1 from ${MY_FRIENDS} mine, lateral (
          select friend_id from friend_links where user_id = mine.friend_id offset 0
        ) theirs
        where theirs.friend_id <> ${ME} limit ${MOST_LINKS}
      )
    ) links(owner, tie)
    group by owner`,
};

/** The same for one key's row, named `found`: quicker when there are few. */
export const CLOSENESS_OF_FOUND: Record<SearchKind, string> = {
  festivals: `coalesce((select jsonb_object_agg(owner, closeness) from (${TIES.festivals}) ties)
    ->> found.id, '0')::int`,
  artists: `(found.id::bigint in (select owner from (${TIES.artists}) ties))::int * ${CLOSENESS.mine}`,
  people: `
    case
      when found.id::uuid = ${ME} then 0
      when found.id::uuid in ${MY_FRIENDS} then ${CLOSENESS.mine}
      when found.id::uuid in ${HIDDEN_FROM_ME} then -1
      else (
        select count(*)::int from friend_links
        where user_id = found.id::uuid and (friend_id in ${MY_FRIENDS}) is true
      )
    end`,
};
