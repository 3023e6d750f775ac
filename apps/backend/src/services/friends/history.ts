import { type SQL, sql } from "drizzle-orm";

/** For rows named `attendance` and `festival`: Going turns into Went at the end, unless cancelled. */
export const wentBy = (now: string | SQL, festival = sql`festival`): SQL => sql`(
  ${festival}.ends_at <= ${now} and (attendance.status = 'went'
    or (attendance.status = 'going' and not ${festival}.cancelled)))`;

/** For the row named `festival`. An undated edition is still to come. */
export const isToCome = (now: string | SQL): SQL => sql`coalesce(festival.ends_at > ${now}, true)`;

/** Ends in a `where` clause: someone's picks, named `item` and `sets`, that are still on. */
export const standingPicks = (user: string | SQL, festivalId: SQL): SQL => sql`
  schedule_items item join sets on sets.id = item.set_id
  where item.user_id = ${user} and item.festival_id = ${festivalId}
    and not item.removed and not sets.cancelled`;

/** For the row named `festival`: whether they went, and saw at least one set. */
export const hasRecap = (user: string | SQL, now: string | SQL): SQL => sql`(
  exists (select from attendance
          where user_id = ${user} and festival_id = festival.id and ${wentBy(now)})
  and exists (select from ${standingPicks(user, sql`festival.id`)} and item.attended is not false))`;

/** A subquery of the festivals that someone went to, with the years that the catalog lacks. */
export const historyOf = (user: string | SQL, now: string | SQL): SQL => sql`(
  select festival.id::text as id, festival.id as festival_id, festival.name,
    extract(year from festival.start_date)::int as year, festival.start_date, added_manually
  from attendance join festivals festival on festival.id = attendance.festival_id
  where attendance.user_id = ${user} and ${wentBy(now)}
  union all
  select series_id || '-' || year, null, series.name, year, null, true
  from past_editions join series on series.id = series_id where user_id = ${user} and went)`;

export const LATEST_FIRST = sql`year desc, entry.start_date desc nulls last, entry.name`;
