import type { CardOf } from "@festival/shared/contract/feed";
import { type SQL, sql } from "drizzle-orm";
import { personJson } from "../../friends/visibility";
import { type CardType, FESTIVAL_JSON, isSource, isStillOn } from "./card-type";

const MOST_NAMED = sql.raw("10");

/** Ends in a `where` clause. */
const FRIENDS_ROWS = sql`activity goer
  where goer.kind = 'going' and goer.festival_id = card.festival_id and ${isSource(sql`goer.actor_id`)}`;

const stoodAt = (head: SQL, row: SQL): SQL =>
  sql`(${row}.away_from <= ${head} and coalesce(${row}.away_until > ${head}, true)) is not true`;

/** Looking up one friend costs about as much as scanning this many of a festival's rows. */
const ROWS_SCANNED_A_FRIEND = sql.raw("4");

const IS_CROWDED = sql`exists (
  select from activity where kind = 'going' and festival_id = card.festival_id
  order by position offset (select friend_count * ${ROWS_SCANNED_A_FRIEND} from bounds))`;

/** Every friend's Going rows. Read once a page, and only if it has a crowded festival. */
export const FRIENDS_PLANS = sql`select plan.* from sources, lateral (
  select position, actor_id, festival_id, status from activity
  where kind = 'going' and actor_id = sources.id offset 0) plan`;

/** The rows of `FRIENDS_ROWS`, at a cost that does not grow with the festival's crowd. */
const ALL_FRIENDS_ROWS = sql`(select ${IS_CROWDED} as is_crowded offset 0) crowd, lateral (
  select * from (select position, actor_id, status from ${FRIENDS_ROWS} order by position offset 0) goer
  where not is_crowded
  union all
  select position, actor_id, status from friends_plans
  where is_crowded and festival_id = card.festival_id) goer`;

const idsWith = (status: string): SQL => sql`coalesce(
  array_agg(actor_id order by position desc) filter (where status = ${sql.raw(`'${status}'`)}), '{}')`;

const named = (ids: SQL): SQL => sql`array(
  select (select ${personJson("friend", "a friend")} from users friend where friend.id = named_id)
  from unnest(${ids}[1:${MOST_NAMED}]) named_id)`;

/** With few friends among a large crowd, a scan of the festival's rows is long in meeting one. */
const FEW_FRIENDS = sql.raw("200");

function latestFriendsPosition(head: SQL): SQL {
  const isStanding = sql`position between card.position and ${head} and ${stoodAt(head, sql`goer`)}`;
  return sql`case when (select friend_count from bounds) <= ${FEW_FRIENDS}
    then (select max(position) from sources, lateral (
      select * from (select position, away_from, away_until from activity
        where kind = 'going' and actor_id = sources.id and festival_id = card.festival_id offset 0) goer
      where ${isStanding}) friends)
    else (select position from ${FRIENDS_ROWS} and ${isStanding} order by position desc limit 1) end`;
}

type Facts = Omit<CardOf<"going">, "id" | "kind" | "position" | "at">;

/**
 * One card a festival, standing where the latest friend joined. That is judged as of the first
 * page, so the card cannot move past a reader who is paging.
 */
export const goingCard: CardType<"going", Facts> = {
  isTrue: ({ now, head }) => sql`${isStillOn(now)}
    and card.position = ${latestFriendsPosition(head)}
    and (card.status is not null or exists (select from ${FRIENDS_ROWS} and status is not null))`,
  facts: () => sql`(
    select json_build_object('festival', ${FESTIVAL_JSON},
      'going', ${named(sql`going`)}, 'goingCount', cardinality(going),
      'interested', ${named(sql`interested`)}, 'interestedCount', cardinality(interested))
    from (select ${idsWith("going")} as going, ${idsWith("interested")} as interested
          from ${ALL_FRIENDS_ROWS}) friends)`,
  present: (facts) => ({ id: `going:${facts.festival.id}`, ...facts }),
};
