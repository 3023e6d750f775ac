import { distanceKm, type LatLng } from "@festival/shared/geo";
import { and, asc, eq, or, type SQL, sql } from "drizzle-orm";
import type { Db } from "../../../db/database";
import { festivalSources, festivals } from "../../../db/schema/catalog";
import { isAmong } from "../../catalog/bulk";
import type { FestivalRow } from "../../catalog/festivals";
import { addTo } from "../../collections";
import { looseKey } from "../cells";
import { nameKeys } from "./likeness";
import type { FileFestival } from "./read-festivals";

export interface Neighbour {
  festival: FestivalRow;
  km: number;
}

/** How far a namesake is still looked at. Under a degree of latitude, so three bands hold them all. */
const NEIGHBOURHOOD_KM = 110;
/** A name or website that this many neighbours share tells nothing, and would make matching quadratic. */
const MOST_UNDER_ONE_KEY = 100;

const siteKey = (website: string): string =>
  `site ${website.toLowerCase().replace(/^https?:\/\/(?:www\.)?|\/$/g, "")}`;

/** In the grid cell of any of `places`, or in one beside it. A cell is 1° high and 5° wide. */
function isAround(places: LatLng[]): SQL {
  const cells = new Set<number>();
  for (const { lat, lng } of places) {
    for (const row of [-1, 0, 1]) {
      for (const column of [-1, 0, 1]) {
        cells.add((Math.floor(lat) + row) * 72 + ((Math.floor(lng / 5) + column + 72) % 72));
      }
    }
  }
  const cell = sql`floor(${festivals.lat})::int * 72 + (floor(${festivals.lng} / 5)::int + 72) % 72`;
  return sql`${cell} = any(${sql.param([...cells])}::int[])`;
}

const isNamedIn = (rows: FileFestival[]): SQL =>
  sql`lower(${festivals.name}) in
    (select lower(unnest(${sql.param(rows.map(({ name }) => name))}::text[])))`;

/** The real festivals of the catalog, and those that an import is adding. Samples are never here. */
export class KnownFestivals {
  private readonly bySourceId = new Map<string, { source: string; festival: FestivalRow }[]>();
  private readonly byBandAndKey = new Map<number, Map<string, FestivalRow[]>>();
  private readonly byName = new Map<string, FestivalRow[]>();
  private readonly keysByRow = new Map<FileFestival, string[]>();

  /** Loads only what `rows` could match, so that a small file is quick in a large catalog. */
  static async load(db: Db, rows: FileFestival[], sourceIds: string[]): Promise<KnownFestivals> {
    const links = await db
      .select()
      .from(festivalSources)
      .where(sql`${festivalSources.sourceId} = any(${sql.param(sourceIds)}::text[])`);
    const isLinked = isAmong(
      festivals.id,
      links.map(({ festivalId }) => festivalId),
    );
    const places = rows.flatMap(({ place }) => place ?? []);
    const isWanted =
      places.length === rows.length ? or(isLinked, isAround(places), isNamedIn(rows)) : undefined;
    const stored = await db
      .select()
      .from(festivals)
      .where(and(eq(festivals.isSample, false), isWanted))
      .orderBy(asc(festivals.id));

    const known = new KnownFestivals();
    for (const festival of stored) known.add(festival);
    const storedById = new Map(stored.map((festival) => [festival.id, festival]));
    for (const { source, sourceId, festivalId } of links) {
      const festival = storedById.get(festivalId);
      if (festival) known.link(source, sourceId, festival);
    }
    return known;
  }

  add(festival: FestivalRow): void {
    const names = [festival.name, ...festival.aliases];
    const keys = new Set(names.flatMap((name) => nameKeys(name, festival.city)));
    if (festival.website) keys.add(siteKey(festival.website));
    const band = Math.floor(festival.lat);
    if (!this.byBandAndKey.has(band)) this.byBandAndKey.set(band, new Map());
    const byKey = this.byBandAndKey.get(band)!;
    for (const key of keys) {
      if ((byKey.get(key)?.length ?? 0) < MOST_UNDER_ONE_KEY) addTo(byKey, key, festival);
    }
    for (const name of new Set(names.map(looseKey))) addTo(this.byName, name, festival);
  }

  link(source: string, sourceId: string, festival: FestivalRow): void {
    addTo(this.bySourceId, sourceId, { source, festival });
  }

  withSourceId(sourceId: string): readonly { source: string; festival: FestivalRow }[] {
    return this.bySourceId.get(sourceId) ?? [];
  }

  /** Those with a like name, nearest first. For a row with no place, those of its very name. */
  namesakes(row: FileFestival): Neighbour[] {
    const { name, aliases, place, given } = row;
    if (place) {
      const keys =
        this.keysByRow.get(row) ?? [name, ...aliases].flatMap((each) => nameKeys(each, place.city));
      this.keysByRow.set(row, keys);
      return this.near(row, keys);
    }
    const named = (this.byName.get(looseKey(name)) ?? []).filter(
      ({ city, country }) =>
        looseKey(given.city ?? city) === looseKey(city) && (given.country ?? country) === country,
    );
    const isOneSeries = new Set(named.map(({ seriesId }) => seriesId)).size === 1;
    return isOneSeries ? named.map((festival) => ({ festival, km: 0 })) : [];
  }

  /** Those of its very name beyond the neighbourhood: it may have moved, or one place is wrong. */
  farNamesakes({ name, place }: FileFestival): Neighbour[] {
    if (!place) return [];
    return (this.byName.get(looseKey(name)) ?? [])
      .slice(0, MOST_UNDER_ONE_KEY)
      .filter((festival) => festival.name.toLowerCase() === name.toLowerCase())
      .map((festival) => ({ festival, km: distanceKm(place, festival) }))
      .filter(({ km }) => km > NEIGHBOURHOOD_KM)
      .sort((a, b) => a.km - b.km);
  }

  withSameWebsite(row: FileFestival): Neighbour[] {
    return row.website && row.place ? this.near(row, [siteKey(row.website)]) : [];
  }

  private near({ place }: FileFestival, keys: string[]): Neighbour[] {
    const found = new Set<FestivalRow>();
    const band = Math.floor(place!.lat);
    for (const each of [band - 1, band, band + 1]) {
      const byKey = this.byBandAndKey.get(each);
      for (const key of keys) for (const festival of byKey?.get(key) ?? []) found.add(festival);
    }
    return [...found]
      .map((festival) => ({ festival, km: distanceKm(place!, festival) }))
      .filter(({ km }) => km <= NEIGHBOURHOOD_KM)
      .sort((a, b) => a.km - b.km);
  }
}
