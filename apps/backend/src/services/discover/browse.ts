import type { FestivalListQuery, listFestivals } from "@festival/shared/contract/discover";
import type { OutputOf } from "@festival/shared/contract/endpoint";
import type { Services } from "../../services";
import { readCards } from "./cards";
import { countOptions } from "./counts";
import { listOf, squaredChord, toVector } from "./index/rows";
import { matchesOf, passesOf } from "./matching";
import { firstInOrder, monthOf, type Order, readCursor, writeCursor } from "./ordering";
import { guessScene, readScene, type Scene } from "./scene";
import { friendCounts, matchScores } from "./scores";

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

/** Finds the page, and begins to read its cards. */
function startPage(services: Services, userId: string, query: FestivalListQuery, scene: Scene) {
  const cursor = query.cursor ? readCursor(query.cursor) : undefined;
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
  const ids = page.map(({ id }) => id);
  const cards = readCards(services, userId, ids);
  // They are awaited later, or never if the guess was wrong.
  cards.catch(() => {});
  const nextCursor = found.length > page.length ? writeCursor(page.at(-1)!, order) : null;
  return { revision: scene.index.revision, passes, rows, listed, cards, nextCursor };
}

export async function browseFestivals(
  services: Services,
  userId: string,
  query: FestivalListQuery,
): Promise<OutputOf<typeof listFestivals>> {
  const nowMs = services.clock.now();
  const seen = query.sort === "match";
  const friends = query.friendsGoing || query.sort === "friends";
  const followed = query.followedArtists || seen;
  // Most pages are the same for everyone, so their cards are read while the index is checked.
  const guess = friends || followed ? undefined : guessScene(services, nowMs);
  const guessed = guess && startPage(services, userId, query, guess);
  const needs = { friends: friends || query.counts, followed: followed || query.counts, seen };
  const scene = await readScene(services, userId, needs, nowMs);
  const page =
    guessed?.revision === scene.index.revision
      ? guessed
      : startPage(services, userId, query, scene);

  const counted = query.counts && { counts: countOptions(scene, page.passes, page) };
  const { nextCursor, listed } = page;
  return { items: await page.cards, nextCursor, total: listed.length, ...counted };
}
