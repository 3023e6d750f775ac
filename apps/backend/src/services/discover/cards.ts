import type { FestivalCard } from "@festival/shared/contract/discover";
import type { Services } from "../../services";
import { FESTIVAL_COLUMNS, FRIEND_JSON, festivalsListedIn, playingAmong } from "./festival-sql";
import { FOLLOWED_ARTISTS, FRIENDS_GOING } from "./viewer-sql";

const FRIENDS_SHOWN = 3;

// Behind a subquery the page's length is out of the planner's sight, so one plan is kept.
const IS_ON_PAGE = "festival_id = any((select $2::bigint[])::bigint[])";

const CARDS_SQL = `
  with going as materialized (
    select festival_id, user_id from (${FRIENDS_GOING}) theirs where (${IS_ON_PAGE}) is true
  ), booking_mine as materialized (
    select festival_id from bookings
    where ${IS_ON_PAGE} and (artist_id in (${FOLLOWED_ARTISTS})) is true
  )
  select ${FESTIVAL_COLUMNS},
    case when festivals.id in (table booking_mine) then ${playingAmong(FOLLOWED_ARTISTS)}
      else '{"count": 0, "names": []}' end as "followedArtists",
    case when festivals.id in (select festival_id from going) then (
      select json_build_object('count', count(*), 'people',
        (array_agg(${FRIEND_JSON} order by users.display_name, users.id))[1:${FRIENDS_SHOWN}])
      from going join users on users.id = going.user_id where going.festival_id = festivals.id
    ) else '{"count": 0, "people": []}' end as "friendsGoing"
  from ${festivalsListedIn("(select $2::bigint[])")}`;

/** In the order of `ids`. */
export const readCards = async (
  { database }: Services,
  userId: string,
  ids: readonly number[],
): Promise<FestivalCard[]> =>
  ids.length === 0 ? [] : database.query(CARDS_SQL, [userId, ids.map(String)]);
