import type { Festival } from "@festival/shared/contract/catalog";
import type { FestivalDetail, Names } from "@festival/shared/contract/discover";
import { effectiveStatus } from "@festival/shared/rules/attendance";
import { toIso } from "@festival/shared/time/zone";
import { notFound } from "../../errors";
import type { Services } from "../../services";
import { FESTIVAL_COLUMNS, FRIEND_JSON, playingAmong } from "./festival-sql";
import { FRIENDS_ATTENDANCE } from "./viewer-sql";

const MOST_SIMILAR = 6;

const SERIES_SQL = `
  select ${FESTIVAL_COLUMNS} from festivals
  where series_id = (select series_id from festivals where id = $1)
  order by start_date desc, id desc`;

// `offset 0` finds the friends' rows first. Otherwise the planner reads the festival's whole crowd.
const FRIENDS_SQL = `
  select ${FRIEND_JSON} as person, status
  from (${FRIENDS_ATTENDANCE} offset 0) theirs join users on users.id = theirs.user_id
  where theirs.festival_id = $2
  order by users.display_name, users.id`;

const SIMILAR_SQL = `
  with lineup as (select artist_id from bookings where festival_id = $1),
  closest as (
    select festivals.id, shared, start_date
    from (
      select festival_id, count(*) as shared from bookings
      where artist_id in (table lineup) group by festival_id
    ) sharing join festivals on festivals.id = sharing.festival_id
    where series_id <> (select series_id from festivals where id = $1)
      and not cancelled and coalesce(ends_at > $2::timestamptz, true)
    order by shared desc, start_date, festivals.id limit ${MOST_SIMILAR}
  )
  select ${FESTIVAL_COLUMNS}, ${playingAmong("table lineup")} as "sharedArtists"
  from closest join festivals on festivals.id = closest.id
  order by shared desc, closest.start_date, closest.id`;

export async function readFestivalDetail(
  { database, clock, config }: Services,
  userId: string,
  festivalId: string,
): Promise<FestivalDetail> {
  const nowMs = clock.now();
  const [series, friends, similar] = await Promise.all([
    database.query<Festival>(SERIES_SQL, [festivalId]),
    database.query<FestivalDetail["friends"][number]>(FRIENDS_SQL, [userId, festivalId]),
    database.query<Festival & { sharedArtists: Names }>(SIMILAR_SQL, [festivalId, toIso(nowMs)]),
  ]);
  const festival = series.find(({ id }) => id === festivalId);
  if (!festival) throw notFound("Festival");
  return {
    festival,
    friends: friends.map(({ person, status }) => ({
      person,
      status: effectiveStatus(status, festival, nowMs),
    })),
    editions: series.filter((edition) => edition !== festival),
    similar: similar.map(({ sharedArtists, ...other }) => ({ festival: other, sharedArtists })),
    publicUrl: config.publicUrl ?? null,
  };
}
