import { distanceKm } from "@festival/shared/geo";
import { asc, eq } from "drizzle-orm";
import type { Db } from "../../../db/database";
import { festivalSources, festivals } from "../../../db/schema/catalog";
import type { FestivalRow } from "../../catalog/festivals";
import { looseKey } from "../cells";
import { addTo } from "../collections";
import { nameKeys } from "./likeness";
import type { FileFestival } from "./read-festivals";

export interface Neighbour {
  festival: FestivalRow;
  km: number;
}

/** How far a namesake is still looked at. Under a degree of latitude, so three bands hold them all. */
const NEIGHBOURHOOD_KM = 110;

const siteKey = (website: string): string =>
  `site ${website.toLowerCase().replace(/^https?:\/\/(?:www\.)?|\/$/g, "")}`;

/** The real festivals of the catalog, and those that an import is adding. Samples are never here. */
export class KnownFestivals {
  private readonly bySourceId = new Map<string, { source: string; festival: FestivalRow }[]>();
  private readonly byKeyAndBand = new Map<string, FestivalRow[]>();
  private readonly byName = new Map<string, FestivalRow[]>();

  static async load(db: Db): Promise<KnownFestivals> {
    const known = new KnownFestivals();
    const rows = await db
      .select()
      .from(festivals)
      .where(eq(festivals.isSample, false))
      .orderBy(asc(festivals.id));
    for (const festival of rows) known.add(festival);
    const rowsById = new Map(rows.map((festival) => [festival.id, festival]));
    for (const { source, sourceId, festivalId } of await db.select().from(festivalSources)) {
      const festival = rowsById.get(festivalId);
      if (festival) known.link(source, sourceId, festival);
    }
    return known;
  }

  add(festival: FestivalRow): void {
    const names = [festival.name, ...festival.aliases];
    const keys = new Set(names.flatMap((name) => nameKeys(name, festival.city)));
    if (festival.website) keys.add(siteKey(festival.website));
    for (const key of keys)
      addTo(this.byKeyAndBand, `${Math.floor(festival.lat)} ${key}`, festival);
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
    if (place)
      return this.near(
        row,
        [name, ...aliases].flatMap((each) => nameKeys(each, place.city)),
      );
    const named = (this.byName.get(looseKey(name)) ?? []).filter(
      ({ city, country }) =>
        looseKey(given.city ?? city) === looseKey(city) && (given.country ?? country) === country,
    );
    const isOneSeries = new Set(named.map(({ seriesId }) => seriesId)).size === 1;
    return isOneSeries ? named.map((festival) => ({ festival, km: 0 })) : [];
  }

  withSameWebsite(row: FileFestival): Neighbour[] {
    return row.website && row.place ? this.near(row, [siteKey(row.website)]) : [];
  }

  private near({ place }: FileFestival, keys: string[]): Neighbour[] {
    const found = new Set<FestivalRow>();
    const band = Math.floor(place!.lat);
    for (const key of keys) {
      for (const each of [band - 1, band, band + 1]) {
        for (const festival of this.byKeyAndBand.get(`${each} ${key}`) ?? []) found.add(festival);
      }
    }
    return [...found]
      .map((festival) => ({ festival, km: distanceKm(place!, festival) }))
      .filter(({ km }) => km <= NEIGHBOURHOOD_KM)
      .sort((a, b) => a.km - b.km);
  }
}
