import type {
  FestivalCard,
  FestivalListQuery,
  listFestivals,
} from "@festival/shared/contract/discover";
import type { OutputOf } from "@festival/shared/contract/endpoint";
import type { Services } from "../../services";
import { countOptions } from "./counts";
import { FESTIVAL_COLUMNS, FRIEND_JSON, festivalsListedIn, playingAmong } from "./festival-sql";
import { listOf, squaredChord, toVector } from "./index/rows";
import { matchesOf, passesOf } from "./matching";
import { firstInOrder, monthOf, type Order, readCursor, writeCursor } from "./ordering";
import { readScene, type Scene } from "./scene";
import { friendCounts, matchScores } from "./scores";
import { FOLLOWED_ARTISTS, FRIENDS_GOING } from "./viewer-sql";

const FRIENDS_SHOWN = 3;

// $2 is the page. Of it, only $3 can have friends going and only $4 artists that I follow.
const CARDS_SQL = `
  with going as materialized (
    select festival_id, user_id from (${FRIENDS_GOING}) theirs
    where cardinality($3::bigint[]) > 0 and festival_id = any($3::bigint[])
  )
  select ${FESTIVAL_COLUMNS},
    case when festivals.id = any($4::bigint[]) then ${playingAmong(FOLLOWED_ARTISTS)}
      else '{"count": 0, "names": []}' end as "followedArtists",
    case when festivals.id = any($3::bigint[]) then (
      select json_build_object('count', count(*), 'people', coalesce(
        (array_agg(${FRIEND_JSON} order by users.display_name, users.id))[1:${FRIENDS_SHOWN}], '{}'))
      from going join users on users.id = going.user_id where going.festival_id = festivals.id
    ) else '{"count": 0, "people": []}' end as "friendsGoing"
  from ${festivalsListedIn("$2")}`;

async function readCards(
  { database }: Services,
  userId: string,
  { index, ties }: Scene,
  ids: number[],
) {
  if (ids.length === 0) return [];
  const tiedBy = (rows: number[]) => ids.filter((id) => rows.includes(index.rowById.get(id)!));
  const lists = [ids, tiedBy(ties.friends), tiedBy(ties.followed)].map((list) => list.map(String));
  return database.query<FestivalCard>(CARDS_SQL, [userId, ...lists]);
}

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
    friends: true,
    followed: true,
    seen: query.sort === "match",
  });
  const passes = passesOf(scene, query);
  const rows = matchesOf(passes);
  const listed = listOf(rows);
  const order = {
    rankOf: rankerOf(scene, query),
    latestFirst: query.when === "past",
    firstMonth: cursor?.firstMonth ?? monthOf(scene.nowMs),
  };
  const found = firstInOrder(scene.index, listed, order, query.limit + 1, cursor?.after);
  const page = found.slice(0, query.limit);

  const summary = {
    nextCursor: found.length > page.length ? writeCursor(page.at(-1)!, order) : null,
    total: listed.length,
    ...(query.counts && { counts: countOptions(scene, passes, { rows, listed }) }),
  };
  const ids = page.map(({ id }) => id);
  return { items: await readCards(services, userId, scene, ids), ...summary };
}
