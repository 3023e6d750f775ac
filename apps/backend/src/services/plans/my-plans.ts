import type { Plans } from "@festival/shared/contract/plans";
import { effectiveStatus } from "@festival/shared/rules/attendance";
import { sql } from "drizzle-orm";
import { hotQuery, isoText } from "../../db/hot-query";
import type { Services } from "../../services";
import { friendIdsOf, personJson } from "../friends/visibility";
import {
  ARTIST_JSON,
  ATTENDANCE_JSON,
  FESTIVAL_JSON,
  FOLLOW_JSON,
  ITEM_JSON,
  listOf,
  SET_JSON,
  STAGE_JSON,
} from "./record-json";

const PAST_EDITION_JSON = sql`json_build_object('seriesId', series.id::text, 'year', year,
  'name', series.name, 'went', went, 'updatedAt', ${isoText(sql`updated_at`)})`;

const readPlans = hotQuery({ userId: "uuid" }, ({ userId }) => {
  const picked = sql`schedule_items where user_id = ${userId} and not removed`;
  const pickedSets = sql`sets where id = any(array(select set_id from ${picked}))`;
  const attended = sql`attendance where user_id = ${userId}`;
  const followed = sql`artist_follows where user_id = ${userId} and following`;
  const festivalIds = sql`array(select festival_id from ${attended} and status is not null
                                union select festival_id from ${picked})`;
  const editions = sql`past_editions join series on series.id = series_id
                       where user_id = ${userId} and went`;
  const friends = sql`users where id = any(array${friendIdsOf(userId)}) order by display_name, id`;
  return sql`select
    ${listOf(ITEM_JSON, picked)} as items,
    ${listOf(ATTENDANCE_JSON, attended)} as attendance,
    ${listOf(FOLLOW_JSON, followed)} as follows,
    ${listOf(PAST_EDITION_JSON, editions)} as "pastEditions",
    ${listOf(FESTIVAL_JSON, sql`festivals where id = any(${festivalIds})`)} as festivals,
    ${listOf(STAGE_JSON, sql`stages where id = any(array(select stage_id from ${pickedSets}))`)} as stages,
    ${listOf(SET_JSON, pickedSets)} as sets,
    ${listOf(ARTIST_JSON, sql`artists where id = any(array(select artist_id from ${followed}))`)} as artists,
    ${listOf(personJson("users", "a friend"), friends)} as friends`;
});

export async function myPlans({ database, clock }: Services, userId: string): Promise<Plans> {
  const plans = (await readPlans<Plans>(database, { userId }))[0]!;
  const festivalById = new Map(plans.festivals.map((festival) => [festival.id, festival]));
  for (const each of plans.attendance) {
    const festival = festivalById.get(each.festivalId);
    if (festival) each.status = effectiveStatus(each.status, festival, clock.now());
  }
  return plans;
}
