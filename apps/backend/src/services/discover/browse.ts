import type {
  FestivalCard,
  FestivalListQuery,
  listFestivals,
} from "@festival/shared/contract/discover";
import type { OutputOf } from "@festival/shared/contract/endpoint";
import type { Services } from "../../services";
import { countOptions } from "./counts";
import { FESTIVAL_COLUMNS, FRIEND_JSON, festivalsListedIn, playingAmong } from "./festival-sql";
import { squaredChord, toVector } from "./index/rows";
import { matchesOf, passesOf } from "./matching";
import { firstInOrder, monthOf, type Order, readCursor, writeCursor } from "./ordering";
import { readScene, type Scene } from "./scene";
import { friendCounts, matchScores } from "./scores";
import { FOLLOWED_ARTISTS, FRIENDS_GOING } from "./viewer-sql";

const FRIENDS_SHOWN = 3;

const CARDS_SQL = `
  select ${FESTIVAL_COLUMNS}, ${playingAmong(FOLLOWED_ARTISTS)} as "followedArtists", (
    select json_build_object('count', count(*), 'people', coalesce(
      (array_agg(${FRIEND_JSON} order by users.display_name, users.id))[1:${FRIENDS_SHOWN}], '{}'))
    from (${FRIENDS_GOING}) going join users on users.id = going.user_id
    where going.festival_id = festivals.id
  ) as "friendsGoing"
  from ${festivalsListedIn("$2")}`;

function rankerOf(scene: Scene, query: FestivalListQuery): Order["rankOf"] {
  if (query.sort === "soonest") return undefined;
  if (query.sort === "nearest") {
    const from = toVector({ lat: query.homeLat ?? query.lat!, lng: query.homeLng ?? query.lng! });
    const { places } = scene.index;
    return (row) => squaredChord(places, row, from);
  }
  const points = query.sort === "friends" ? friendCounts(scene) : matchScores(scene);
  return (row) => -points[row]!;
}

export async function browseFestivals(
  services: Services,
  userId: string,
  query: FestivalListQuery,
): Promise<OutputOf<typeof listFestivals>> {
  const cursor = query.cursor ? readCursor(query.cursor) : undefined;
  const scene = await readScene(services, userId, {
    friends: query.counts || query.friendsGoing || query.sort === "friends",
    followed: query.counts || query.followedArtists || query.sort === "match",
    seen: query.sort === "match",
  });
  const passes = passesOf(scene, query);
  const rows = matchesOf(passes);
  const listed = rows.array();
  const order = {
    rankOf: rankerOf(scene, query),
    latestFirst: query.when === "past",
    firstMonth: cursor?.firstMonth ?? monthOf(scene.nowMs),
  };
  const found = firstInOrder(scene.index, listed, order, query.limit + 1, cursor?.after);
  const page = found.slice(0, query.limit);
  const ids = page.map(({ id }) => String(id));

  return {
    items:
      ids.length > 0 ? await services.database.query<FestivalCard>(CARDS_SQL, [userId, ids]) : [],
    nextCursor: found.length > page.length ? writeCursor(page.at(-1)!, order) : null,
    total: listed.length,
    ...(query.counts && { counts: countOptions(scene, passes, { rows, listed }) }),
  };
}
