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

/** Up to this many plans at a festival, reading them all is quicker than asking each friend. */
const FEW_PLANS = 300;

/** The viewer's closeness to one festival: their own tie, and one for each friend who is going. */
export const closenessToFestival = (id: string): string => `(
  select coalesce(
    case when count(*) < ${FEW_PLANS} then sum(
      case when user_id = ${ME} then ${CLOSENESS.mine} else (user_id in ${MY_FRIENDS})::int end
    ) filter (where status = 'going')
    else (select closeness from (${TIES.festivals}) ties where owner = ${id}) end, 0
  )::int
  from (select user_id, status from attendance where festival_id = ${id} limit ${FEW_PLANS}) plans
)`;

/** The same for one key's row, named `wanted`: quicker when there are few. */
export const CLOSENESS_OF_WANTED: Record<SearchKind, string> = {
  festivals: closenessToFestival("wanted.id::bigint"),
  artists: `coalesce((
    select closeness from (${TIES.artists}) ties where owner = wanted.id::bigint
  ), 0)`,
  people: `
    case
      when wanted.id::uuid = ${ME} then 0
      when wanted.id::uuid in ${MY_FRIENDS} then ${CLOSENESS.mine}
      when wanted.id::uuid in ${HIDDEN_FROM_ME} then -1
      else (
        select count(*)::int from friend_links
        where user_id = wanted.id::uuid and (friend_id in ${MY_FRIENDS}) is true
      )
    end`,
};
