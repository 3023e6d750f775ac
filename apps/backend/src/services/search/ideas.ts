import { SECTION_SIZE, type SearchResults } from "@festival/shared/contract/search";
import { asArtistRow, readBookedArtists, readFestivalRows } from "./rows";
import type { Searcher } from "./searcher";

/** How far into the calendar to look for well-known festivals. */
const SOONEST_CONSIDERED = 200;

const FESTIVAL_IDS = `
  with circle as (
    select festival_id as id, count(*) as going from attendance
    where status = 'going' and user_id = any(
      array(select friend_id from friend_links where user_id = $1) || $1::uuid
    )
    group by festival_id
  ), soonest as (
    select id from festivals where ends_at > $2 order by ends_at limit ${SOONEST_CONSIDERED}
  )
  select id from (select id from circle union select id from soonest) considered
  join festivals using (id) left join circle using (id)
  where ends_at > $2 and not cancelled
  order by going desc nulls last, is_sample, popularity desc, starts_at, id
  limit ${SECTION_SIZE}`;

const ARTIST_IDS = `
  select artists.id from bookings join artists on artists.id = artist_id
  where festival_id = any($2::bigint[]) and not exists (
    select from artist_follows
    where user_id = $1 and artist_follows.artist_id = artists.id and following
  )
  group by artists.id
  order by genres && (select genres from users where id = $1) desc, popularity desc,
    count(*) desc, artists.id
  limit ${SECTION_SIZE}`;

/** Coming festivals, those of my circle first, and artists there whom I do not follow yet. */
export async function searchIdeas(
  searcher: Searcher,
): Promise<Pick<SearchResults, "festivals" | "artists">> {
  const { database, viewerId, now } = searcher;
  const idsFrom = async (statement: string, second: unknown): Promise<string[]> =>
    (await database.query<{ id: string }>(statement, [viewerId, second])).map(({ id }) => id);
  const festivalIds = await idsFrom(FESTIVAL_IDS, now);
  const booked = await readBookedArtists(searcher, await idsFrom(ARTIST_IDS, festivalIds));
  return {
    festivals: await readFestivalRows(searcher, festivalIds),
    artists: booked.map(asArtistRow),
  };
}
