import type { Artist, Festival } from "@festival/shared/contract/catalog";
import type { Appearance, getArtist } from "@festival/shared/contract/discover";
import type { OutputOf } from "@festival/shared/contract/endpoint";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { progressOf } from "@festival/shared/rules/sets";
import { toIso } from "@festival/shared/time/zone";
import { notFound } from "../../errors";
import type { Services } from "../../services";
import { FESTIVAL_COLUMNS } from "./festival-sql";
import { SEEN_SETS } from "./viewer-sql";

const ARTIST_SQL = `
  select id, name, mbid, genres, aliases, is_sample as "isSample" from artists where id = $1`;

/** The artist's sets that I saw, and all those at festivals that have not ended. */
const SETS_SQL = `
  select * from (
    select sets.id, sets.festival_id as "festivalId", stage_id as "stageId", billing,
      artist_ids[1] as "artistId", artist_ids::text[] as "artistIds", sets.starts_at as "startsAt",
      sets.ends_at as "endsAt", sets.cancelled, stages.name as "stageName",
      sets.id in (select id from (${SEEN_SETS}) seen) as seen,
      coalesce(festivals.ends_at > $2::timestamptz, true) as "isComing"
    from sets join stages on stages.id = stage_id join festivals on festivals.id = sets.festival_id
    where artist_ids @> array[$3::bigint]
  ) played where seen or "isComing" order by "startsAt", id`;

const FESTIVALS_SQL = `
  with booked as (
    select festival_id, day from bookings join festivals on festivals.id = festival_id
    where artist_id = $1 and coalesce(ends_at > $2::timestamptz, true)
  )
  select ${FESTIVAL_COLUMNS}, (select day from booked where festival_id = festivals.id) as day
  from festivals where id = any(array(select festival_id from booked) || $3::bigint[])
  order by start_date, id`;

type SetRow = Appearance["sets"][number] & { seen: boolean; isComing: boolean };

export async function readArtistDetail(
  { database, clock }: Services,
  userId: string,
  artistId: string,
): Promise<OutputOf<typeof getArtist>> {
  const nowMs = clock.now();
  const now = toIso(nowMs);
  const [[artist], sets] = await Promise.all([
    database.query<Artist>(ARTIST_SQL, [artistId]),
    database.query<SetRow>(SETS_SQL, [userId, now, artistId]),
  ]);
  if (!artist) throw notFound("Artist");
  const festivals = await database.query<Festival & { day: string | null }>(FESTIVALS_SQL, [
    artistId,
    now,
    sets.map(({ festivalId }) => festivalId),
  ]);

  const coming: Appearance[] = [];
  const seen: Appearance[] = [];
  for (const { day, ...festival } of festivals) {
    const there = sets.filter(({ festivalId }) => festivalId === festival.id);
    const appearance = (rows: SetRow[]): Appearance => ({
      festival,
      day,
      sets: rows.map(({ seen: _seen, isComing: _isComing, ...set }) => set),
    });
    const toCome = there.filter((set) => progressOf(set, nowMs) !== "past");
    const isOnlyBooked = there.length === 0 && !hasEnded(festival, nowMs);
    if (isOnlyBooked || toCome.length > 0) coming.push(appearance(toCome));
    const watched = there.filter((set) => set.seen);
    if (watched.length > 0) seen.unshift(appearance(watched));
  }
  return { artist, coming, seen };
}
