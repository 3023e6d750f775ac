import type {
  FoundArtist,
  FoundFestival,
  FoundPerson,
  SearchKind,
} from "@festival/shared/contract/search";
import { CLOSENESS } from "@festival/shared/names/rank";
import { sql } from "drizzle-orm";
import { isoText, textOf } from "../../db/hot-query";
import { opaque } from "./opaque";
import type { Searcher } from "./searcher";
import { closenessToFestival } from "./ties";
import { HIDDEN_FROM_ME, ME, MY_FRIENDS, NOW, showsPlansToMe } from "./viewer-sql";

/** Festivals can overlap, so the next set may not be at the one that starts first. */
const SHOWS_CONSIDERED = 3;

const isComing = (festival: string): string =>
  `(${festival}.ends_at > ${NOW}) is not false and not ${festival}.cancelled`;
const isoOf = (instant: string): string => textOf(isoText(sql.raw(instant)));

/** The row whose id is `wanted.id`, as `found`. `offset 0` keeps the lookup on its index. */
const theOne = (table: string, idType: string): string =>
  `(select * from ${table} where id = wanted.id::${idType} offset 0) found`;

const FESTIVALS = `
  select id::text, series_id::text as "seriesId", name, aliases, start_date as "startDate",
    end_date as "endDate", dates_confirmed as "datesConfirmed", usual_month as "usualMonth",
    ${isoOf("starts_at")} as "startsAt", ${isoOf("ends_at")} as "endsAt",
    timezone, day_start_hour as "dayStartHour",
    venue_name as "venueName", city, country, genres, state, cancelled, is_sample as "isSample",
    null as featuring,
    case when ${isComing("found")} then ${closenessToFestival("found.id")} % ${CLOSENESS.mine} else 0
    end as "friendsGoing"
  from ${theOne("festivals", "bigint")}`;

// A festival that is under way counts only while the artist still has a set to play there.
const NEXT_SHOW = `
  select json_build_object(
    'festival', json_build_object(
      'id', place::text, 'name', festival.name, 'timezone', timezone, 'dayStartHour', day_start_hour
    ),
    'day', (select day from bookings where festival_id = place and artist_id = found.id),
    'set', case when slot.id is not null then json_build_object(
      'id', slot.id::text,
      'startsAt', ${isoOf("slot.starts_at")},
      'stageName', (select name from stages where id = slot.stage_id)
    ) end
  )
  from unnest(coming[1:${SHOWS_CONSIDERED}]) place
  cross join lateral (select * from festivals where id = place offset 0) festival
  left join lateral (
    select id, stage_id, starts_at, ends_at from sets
    where state = 'timetable' and artist_ids @> array[found.id]
      and (festival_id = place and not sets.cancelled) is true
    order by sets.ends_at <= ${NOW}, sets.starts_at limit 1
  ) slot on true
  where (slot.ends_at > ${NOW}) is not false
  order by coalesce(slot.starts_at, festival.starts_at), place limit 1`;

const ARTISTS = `
  select id::text, name, mbid, genres, aliases, is_sample as "isSample",
    coalesce(
      (select following from artist_follows where user_id = ${ME} and artist_id = found.id), false
    ) as following,
    coming::text[] as "festivalIds", (${NEXT_SHOW}) as next
  from ${theOne("artists", "bigint")}, lateral (
    select array(
      select festival.id from bookings, lateral (
        select * from festivals where id = festival_id offset 0
      ) festival
      where artist_id = found.id and ${isComing("festival")}
      order by festival.starts_at, festival.id
    ) as coming offset 0
  ) booked`;

const PEOPLE = `
  select found.id, handle, display_name as "displayName", is_sample as "isSample",
    case when avatar_url is not null and ${showsPlansToMe("found.id")} then avatar_url end
      as "avatarUrl",
    case
      when found.id = ${ME} then 'self'
      when status = 'accepted' then 'friend'
      when requester_id = ${ME} then 'requested'
      when status = 'pending' then 'incoming'
      else 'none'
    end as relationship,
    friendship.id as "friendshipId",
    (
      select count(*)::int from friend_links
      where found.id <> ${ME} and user_id = found.id and (friend_id in ${MY_FRIENDS}) is true
    ) as "mutualCount",
    case when status = 'accepted' then (
      select name from attendance theirs
      join attendance mine using (festival_id)
      join festivals on festivals.id = festival_id
      where theirs.user_id = found.id and mine.user_id = ${ME} and ${isComing("festivals")}
        and theirs.status = 'going' and mine.status = 'going'
      order by starts_at limit 1
    ) end as "alsoAt"
  from ${theOne("users", "uuid")}
  left join lateral (
    select id, requester_id, status from friendships
    where least(requester_id, addressee_id) = least(found.id, ${ME})
      and greatest(requester_id, addressee_id) = greatest(found.id, ${ME}) and status <> 'declined'
    offset 0
  ) friendship on true
  where found.id not in ${HIDDEN_FROM_ME}`;

const SELECTS = { festivals: FESTIVALS, artists: ARTISTS, people: PEOPLE };

/** What the row of `wanted.id` shows, as JSON. Null for someone hidden from the viewer. */
export const shownSql = (kind: SearchKind): string =>
  `(select to_json(shown) from (${SELECTS[kind]}) shown)`;

interface Shown {
  id: string;
  shown: object | null;
}

function rowReader<Row>(kind: SearchKind) {
  const statement = `-- rows ${kind}
    select id, ${shownSql(kind)} as shown from unnest(${opaque(3, "text[]")}) wanted(id)`;
  return async (searcher: Searcher, ids: readonly string[]): Promise<Row[]> => {
    const { database, viewerId, now } = searcher;
    const rows = searcher.shown[kind];
    const unread = ids.filter((id) => !rows.has(id));
    if (unread.length > 0) {
      const read = await database.query<Shown>(statement, [viewerId, now, unread]);
      for (const { id, shown } of read) rows.set(id, shown);
    }
    return ids.flatMap((id) => (rows.get(id) as Row | null) ?? []);
  };
}

export const readFestivalRows = rowReader<FoundFestival>("festivals");

export const readPersonRows = rowReader<FoundPerson>("people");

/** `festivalIds` are the coming festivals that they play, soonest first. */
export type BookedArtist = Omit<FoundArtist, "festivalCount"> & { festivalIds: string[] };

export const readBookedArtists = rowReader<BookedArtist>("artists");

export const asArtistRow = ({ festivalIds, ...artist }: BookedArtist): FoundArtist => ({
  ...artist,
  festivalCount: festivalIds.length,
});
