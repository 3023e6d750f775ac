// What ties a viewer to the catalog. In every statement here, $1 is the viewer and $2 the time.
import { sql } from "drizzle-orm";
import { textOf } from "../../db/hot-query";
import { friendIdsOf } from "../friends/visibility";

export const FOLLOWED_ARTISTS = `
  select artist_id from artist_follows where user_id = $1 and following`;

/** The shared `wasSeen` rule, for the database. */
export const SEEN_SETS = `
  select sets.* from schedule_items item join sets on sets.id = item.set_id
  where item.user_id = $1 and not item.removed and item.attended is not false
    and not sets.cancelled and sets.ends_at <= $2::timestamptz`;

export const SEEN_ARTISTS = `select distinct unnest(artist_ids) from (${SEEN_SETS}) seen`;

export const FRIENDS_ATTENDANCE = `
  select attendance.* from attendance
  where user_id in ${textOf(friendIdsOf(sql.raw("$1")))} and status is not null`;

export const FRIENDS_GOING = `${FRIENDS_ATTENDANCE} and status <> 'interested'`;
