import { createHash } from "node:crypto";
import type { Festival } from "@festival/shared/contract/catalog";
import type {
  Download,
  FriendPlans,
  LineupRecords,
  ScheduleItem,
} from "@festival/shared/contract/plans";
import { LIMITS } from "@festival/shared/limits";
import { effectiveStatus } from "@festival/shared/rules/attendance";
import { sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { hotQuery } from "../../db/hot-query";
import { notFound } from "../../errors";
import { perServer, type Services } from "../../services";
import { friendIdsOf, personJson } from "../friends/visibility";
import {
  ARTIST_JSON,
  BOOKING_JSON,
  FESTIVAL_JSON,
  ITEM_JSON,
  listOf,
  SET_JSON,
  STAGE_JSON,
} from "./record-json";

const readLineup = hotQuery({ festivalId: "bigint" }, ({ festivalId }) => {
  const here = sql`where festival_id = ${festivalId}`;
  // An artist whose only set is cancelled has no booking. Sets in artist order compress best.
  const artistIds = sql`array(select artist_id from bookings ${here}
                              union select unnest(artist_ids) from sets ${here})`;
  return sql`select
    ${listOf(STAGE_JSON, sql`stages ${here} order by position, id`)} as stages,
    ${listOf(SET_JSON, sql`sets ${here} order by artist_ids[1], id`)} as sets,
    ${listOf(ARTIST_JSON, sql`artists where id = any(${artistIds}) order by id`)} as artists,
    ${listOf(BOOKING_JSON, sql`bookings ${here} order by artist_id`)} as bookings`;
});

const readPicks = hotQuery({ festivalId: "bigint", userId: "uuid" }, ({ festivalId, userId }) => {
  // Friend by friend. Left to itself, the planner reads the rows of the festival's whole crowd.
  const eachFriend = sql`${friendIdsOf(userId)} friend`;
  const ofFriend = sql`festival_id = ${festivalId} and user_id = friend_id`;
  const mine = sql`schedule_items where festival_id = ${festivalId} and user_id = ${userId}
                   and not removed order by set_id`;
  const friends = sql`users where id = any(array(
    select user_id from their_items union select user_id from their_attendance)) order by id`;
  // A row for each friend costs far less than one for each pick, and is mostly only hashed.
  const picksJson = sql`json_build_array(user_id, set_ids)`;
  const statusJson = sql`json_build_object('userId', user_id, 'status', status)`;
  return sql`
    with their_items as (
      select picks.* from ${eachFriend}, lateral (
        select user_id, string_agg(set_id::text, ',' order by set_id) as set_ids
        from schedule_items where ${ofFriend} and not removed group by user_id offset 0) picks),
    their_attendance as (
      select theirs.* from ${eachFriend}, lateral (
        select user_id, status from attendance where ${ofFriend} and status is not null offset 0) theirs)
    select ${FESTIVAL_JSON} as festival,
      ${listOf(ITEM_JSON, mine)} as "myItems",
      ${listOf(picksJson, sql`their_items order by user_id`)} as "friendPicks",
      ${listOf(statusJson, sql`their_attendance order by user_id`)} as "friendAttendance",
      ${listOf(personJson("users", "a friend"), friends)} as friends
    from festivals where id = ${festivalId}`;
});

// Everyone going fetches a lineup as soon as it changes.
const lineupsOf = perServer(
  ({ database }) =>
    new LRUCache<string, LineupRecords, string>({
      maxSize: 5 * LIMITS.setsPerFestival,
      sizeCalculation: ({ sets, artists }) => 1 + sets.length + artists.length,
      ignoreFetchAbort: true,
      fetchMethod: async (_key, _stale, { context: festivalId }) =>
        (await readLineup<LineupRecords>(database, { festivalId }))[0],
    }),
);

interface Picks extends Omit<FriendPlans, "friendItems"> {
  myItems: ScheduleItem[];
  friendPicks: [userId: string, setIds: string][];
}

const spelledOut = ({ friendPicks, ...others }: Picks) => ({
  ...others,
  friendItems: friendPicks.flatMap(([userId, setIds]) =>
    setIds.split(",").map((setId) => ({ userId, setId })),
  ),
});

/**
 * Leaves out the lineup, and the picks, if the device says it has their current version. Everyone
 * gets the same `lineup` object for one version.
 */
export async function downloadOf(
  services: Services,
  subject: { festivalId: string; userId: string },
  known: { lineupVersion?: number; picksVersion?: string },
): Promise<{ lineup?: LineupRecords; rest: Download }> {
  const [row] = await readPicks<Picks & { festival: Festival }>(services.database, subject);
  if (!row) throw notFound("Festival");
  const { festival, ...picks } = row;
  for (const each of picks.friendAttendance) {
    each.status = effectiveStatus(each.status, festival, services.clock.now());
  }
  const digest = createHash("sha256").update(JSON.stringify(picks)).digest("base64url");
  const picksVersion = digest.slice(0, 16);
  const { id, lineupVersion } = festival;
  const rest = {
    festival,
    picksVersion,
    ...(known.picksVersion !== picksVersion && spelledOut(picks)),
  };
  if (known.lineupVersion === lineupVersion) return { rest };
  const lineup = await lineupsOf(services).forceFetch(`${id}@${lineupVersion}`, { context: id });
  return { lineup, rest };
}
