import { CARD_KINDS, type FeedFilter } from "@festival/shared/contract/feed";
import { toIso } from "@festival/shared/time/zone";
import { type SQL, sql } from "drizzle-orm";
import { hotQuery } from "../../db/hot-query";
import type { Services } from "../../services";
import { feedSourcesOf } from "../friends/visibility";
import { byKind } from "./cards/all";
import type { Reading } from "./cards/card-type";
import { FRIENDS_PLANS } from "./cards/going";
import { concerns, festivalsConcerning, newsCard } from "./cards/news";
import { myPicks } from "./cards/schedule";

export interface CardRange extends FeedFilter {
  viewer: string;
  limit: number;
  /** Positions strictly between these; open-ended when absent. */
  after?: number;
  before?: number;
  /** From an earlier page. */
  head?: number;
  withoutOwnPosts?: boolean;
}

const PARAMS = {
  viewer: "uuid",
  now: "timestamptz",
  kinds: "text[]",
  festivalId: "bigint",
  limit: "int",
  after: "bigint",
  before: "bigint",
  head: "bigint",
  ownKinds: "text[]",
};
type Params = Record<keyof typeof PARAMS, SQL>;

/** Looking up one friend's rows costs about as much as scanning this many of anyone's. */
const ROWS_SCANNED_A_FRIEND = sql.raw("80");

const MOST_NEWS_SCANNED = sql.raw("40");

const COLUMNS = sql`position, kind, actor_id, festival_id, post_id, at, status`;

const bound = (name: "head" | "top" | "recent"): SQL => sql.raw(`(select ${name} from bounds)`);

/**
 * Rows of the reader and their friends, newest first, produced only as far as they are needed.
 * Someone with many friends fills a page from the latest rows of everyone; the older rows are read
 * friend by friend, which suits someone with few. So neither costs much more than the better way.
 */
function activityRows({ viewer, kinds, ownKinds, festivalId, after, limit }: Params): SQL {
  const isWanted = sql`kind = any(${kinds}::text[])
    and (actor_id <> ${viewer} or kind = any(${ownKinds}::text[]))
    and (${festivalId} is null or festival_id = ${festivalId})`;
  // With `+ 0` the planner cannot take this for a narrow range, and scan it again for each friend.
  const isOlder = sql`actor_id = source.id and position + 0 > ${after} and position <= ${bound("recent")}`;
  return sql`
    (select latest.* from (
       select position as place from activity
       where position > ${bound("recent")} and position <= ${bound("top")}
         and (actor_id in (select id from sources union all select ${viewer})) is true
       order by position desc offset 0) theirs,
       lateral (select ${COLUMNS} from activity where position = place and ${isWanted} offset 0) latest)
    union all
    (select older.* from (select id from sources union all select ${viewer}) source, lateral (
       (select ${COLUMNS} from activity
        where 'post' = any(${kinds}::text[]) and ${isOlder} and kind = 'post' and ${isWanted}
        order by position desc limit ${limit})
       union all
       select ${COLUMNS} from activity where ${isOlder} and kind <> 'post' and ${isWanted}) older
     where ${bound("recent")} > ${after}
     order by position desc)`;
}

/**
 * News is needed only as far down as the friends' cards reach, when they fill the page. A short
 * stretch is read whole, and a long one only for the reader's festivals.
 */
function newsRows({ viewer, kinds, festivalId, after, limit }: Params): SQL {
  const isInRange = (position: SQL): SQL => sql`${position} <= ${bound("top")} and ${position} > (
    select case when count(*) = ${limit} then min(position) else ${after} end from people)`;
  return sql`
    with latest as materialized (
      select * from festival_news where ${isInRange(sql`position`)} limit ${MOST_NEWS_SCANNED})
    select position, 'news' as kind, null::uuid as actor_id, festival_id, null::uuid as post_id, at,
      null as status
    from (select * from latest where (select count(*) < ${MOST_NEWS_SCANNED} from latest)
          union all
          select * from festival_news where (select count(*) = ${MOST_NEWS_SCANNED} from latest)
            and festival_id = any(${festivalsConcerning(viewer)}) and ${isInRange(sql`position + 0`)}
          order by position desc offset 0) news
    where 'news' = any(${kinds}::text[]) and (${festivalId} is null or festival_id = ${festivalId})
      and ${concerns(viewer)}`;
}

/** The first of `rows` that make a true card. `offset 0` has them tested one by one, in order. */
const trueCards = (rows: SQL, isTrue: SQL, limit: SQL): SQL =>
  sql`select * from (${rows} offset 0) card where ${isTrue} limit ${limit}`;

/**
 * One statement that finds a range of a feed. `select` sees the row `card`. `isWithinPage` is false
 * for the last row allowed, which a page reads only to learn that there is more.
 */
export function cardQuery<Row>(
  select: (reading: Reading, isWithinPage: SQL) => SQL,
): (services: Services, range: CardRange, nowMs?: number) => Promise<Row[]> {
  const run = hotQuery(PARAMS, (given) => {
    // With the values out of the planner's sight, one plan serves every reader and is kept.
    const params = Object.fromEntries(
      Object.entries(given).map(([name, param]) => [name, sql`(select ${param})`]),
    ) as Params;
    const { viewer, now, limit } = params;
    const reading = { viewer, now, head: bound("head") };
    const isTrue = byKind((type) => (type === newsCard ? sql`false` : type.isTrue(reading)));
    const wantsPeople = sql`${params.kinds} <> '{news}'`;
    return sql`
      with sources (id) as materialized ${feedSourcesOf(viewer)},
      bounds as materialized (
        select head, top, friend_count,
          greatest(${given.after}, top - friend_count * ${ROWS_SCANNED_A_FRIEND}) as recent
        from (select count(*) as friend_count from sources) circle,
          (select coalesce(${params.head}, last_value) as head from feed_positions) newest,
          least(head, ${params.before} - 1) top),
      people as materialized (${trueCards(activityRows(params), sql`${wantsPeople} and ${isTrue}`, limit)}),
      friends_plans as materialized (${FRIENDS_PLANS}),
      my_picks as materialized (${myPicks(viewer)}),
      news as (${trueCards(newsRows(params), newsCard.isTrue(reading), limit)})
      select ${select(reading, sql`row_number() over (order by card.position desc) < ${limit}`)}
      from (select * from people union all select * from news
            order by position desc limit ${limit}) card
      order by card.position desc`;
  });

  return (
    { database, clock },
    { kinds, after = 0, withoutOwnPosts, ...range },
    nowMs = clock.now(),
  ) =>
    run<Row>(database, {
      festivalId: null,
      before: null,
      head: null,
      ...range,
      after,
      now: toIso(nowMs),
      kinds: kinds?.length ? kinds : CARD_KINDS,
      ownKinds: withoutOwnPosts ? ["recap"] : ["recap", "post"],
    });
}
