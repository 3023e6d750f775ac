import type { FestivalFilter } from "@festival/shared/contract/discover";
import type { Services } from "../../services";
import { type CatalogIndex, cityKey, type Entry } from "./index/catalog-index";
import { intersect, listOf, type Rows } from "./index/rows";
import { matchesOf, passesOf } from "./matching";
import { readScene } from "./scene";

const KM_PER_DEGREE = 111;
const WHOLE_WORLD_KM = 20_000;
/** Points are merged on a grid of about this many cells from the centre to the edge. */
const CELLS_PER_RADIUS = 16;
const SMALLEST_CELL_DEGREES = 1e-5;

async function findMatches(services: Services, userId: string, filter: FestivalFilter) {
  const needs = { friends: filter.friendsGoing, followed: filter.followedArtists };
  const scene = await readScene(services, userId, needs);
  return { rows: matchesOf(passesOf(scene, filter)), index: scene.index };
}

const entriesAt = ({ entries }: CatalogIndex, rows: Rows): Entry[] =>
  Array.from(listOf(rows), (row) => entries[row]!);

function countBy<Key>(entries: readonly Entry[], keyOf: (entry: Entry) => Key) {
  const groups = new Map<Key, { key: Key; first: Entry; count: number }>();
  for (const entry of entries) {
    const key = keyOf(entry);
    const group = groups.get(key);
    if (!group) groups.set(key, { key, first: entry, count: 1 });
    else {
      group.count++;
      // By id, since the order of rows differs from server to server.
      if (entry.id < group.first.id) group.first = entry;
    }
  }
  return [...groups.values()];
}

/** Those with the most festivals come first. */
export async function findCities(
  services: Services,
  userId: string,
  { q, limit, ...filter }: FestivalFilter & { q: string; limit: number },
) {
  const { rows, index } = await findMatches(services, userId, filter);
  const { cities } = index.facets;
  const typed = cityKey(q);
  const laterWord = ` ${typed}`;
  const keys = cities.values.filter(
    (key) => key && (key.startsWith(typed) || key.includes(laterWord)),
  );
  const named = entriesAt(index, intersect([rows, cities.rowsWithAny(keys)]));
  const keyOf = ({ city, country }: Entry) => `${index.keyOfCity(city)}\t${country}`;
  return countBy(named, keyOf)
    .sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1))
    .slice(0, limit)
    .map(({ first: { city, country }, count }) => ({ city, country, count }));
}

export async function findPoints(services: Services, userId: string, filter: FestivalFilter) {
  const { rows, index } = await findMatches(services, userId, filter);
  const idealCell = (filter.radiusKm ?? WHOLE_WORLD_KM) / KM_PER_DEGREE / CELLS_PER_RADIUS;
  // A power of two keeps the grid, and so the points, still while the map moves.
  const cell = 2 ** Math.ceil(Math.log2(Math.max(idealCell, SMALLEST_CELL_DEGREES)));
  const columns = Math.ceil(360 / cell) + 2;
  return countBy(
    entriesAt(index, rows),
    ({ lat, lng }) => Math.floor(lat / cell) * columns + Math.floor(lng / cell),
  ).map(({ first: { lat, lng }, count }) => ({ lat, lng, count }));
}
