import type { LineupState } from "@festival/shared/contract/catalog";
import { GENRE_FAMILIES, type GenreFamily } from "@festival/shared/genres";
import { hueAt } from "@festival/shared/hues";
import {
  DEFAULT_DAY_START_HOUR,
  festivalDayOf,
  festivalSpan,
} from "@festival/shared/rules/festival-time";
import { addDays, daysBetween, momentInZone, toIso, wallClock } from "@festival/shared/time/zone";
import type { artists, bookings, festivals, series, sets, stages } from "../../db/schema/catalog";
import { artistName, festivalName, stageNames, venueName } from "./invented-names";
import type { Random } from "./random";

export interface Town {
  name: string;
  country: string;
  lat: number;
  lng: number;
  timezone: string;
}

type RowOf<Table extends { $inferInsert: object }> = Table["$inferInsert"] & { id: string };
export type GeneratedFestival = RowOf<typeof festivals>;
export type GeneratedSet = RowOf<typeof sets>;

export interface GeneratedCatalog {
  series: RowOf<typeof series>[];
  /** The first is on now. */
  festivals: GeneratedFestival[];
  artists: RowOf<typeof artists>[];
  stages: RowOf<typeof stages>[];
  sets: GeneratedSet[];
  bookings: (typeof bookings.$inferInsert)[];
}

export interface CatalogPlan {
  random: Random;
  nowMs: number;
  festivals: number;
  artists: number;
  /** Of the editions that have a lineup, the share that also have set times. */
  timetableShare: number;
  /** Best known first. */
  towns: Town[];
  /** Lowercase names that real artists have. */
  takenArtistNames: Set<string>;
  nextId(table: Exclude<keyof GeneratedCatalog, "bookings">): string;
}

interface Edition {
  startDate: string | null;
  days: number;
  state: LineupState;
}

const NORTHERN_MONTHS = [1, 2, 3, 4, 5, 5, 6, 6, 6, 6, 7, 7, 7, 7, 7, 8, 8, 8, 8, 9, 9, 10, 11, 12];
const WEEKS_IN_YEAR = 52;
const FRIDAY = 5;

const genresOf = (random: Random, family: GenreFamily, most: number): string[] =>
  random.distinct(random.int(1, most), () => random.pickFavoured([...family.members, family.id]));

function addArtists(
  catalog: GeneratedCatalog,
  plan: CatalogPlan,
): Map<GenreFamily, typeof catalog.artists> {
  const { random } = plan;
  const taken = new Set(plan.takenArtistNames);
  const byFamily = new Map(GENRE_FAMILIES.map((family) => [family, [] as typeof catalog.artists]));
  while (catalog.artists.length < plan.artists) {
    const name = artistName(random);
    const nameKey = name.toLowerCase();
    if (taken.has(nameKey)) continue;
    taken.add(nameKey);
    const family = GENRE_FAMILIES[catalog.artists.length] ?? random.pickFavoured(GENRE_FAMILIES);
    const artist = {
      id: plan.nextId("artists"),
      name,
      nameKey,
      genres: genresOf(random, family, 2),
      isSample: true,
      popularity: Math.floor(100 * (1 - catalog.artists.length / plan.artists) ** 4),
      updatedAt: toIso(plan.nowMs),
    };
    catalog.artists.push(artist);
    byFamily.get(family)!.push(artist);
  }
  return byFamily;
}

/** A Friday in `month`, today or later. */
function nextWeekend(random: Random, today: string, month: number): string {
  const monthAndDay = `${String(month).padStart(2, "0")}-${String(random.int(1, 22)).padStart(2, "0")}`;
  const year = Number(today.slice(0, 4)) + (monthAndDay < today.slice(5) ? 1 : 0);
  const date = `${year}-${monthAndDay}`;
  return addDays(date, (FRIDAY + 7 - new Date(date).getUTCDay()) % 7);
}

/** The next edition, then up to two earlier ones. The nearer it is, the more has been announced. */
function editionsOf(plan: CatalogPlan, today: string, month: number, isOnNow: boolean): Edition[] {
  const { random } = plan;
  const days = isOnNow ? 4 : random.pick([1, 2, 2, 3, 3, 3, 4]);
  const startDate = isOnNow ? addDays(today, -1) : nextWeekend(random, today, month);
  const withLineup = (): LineupState =>
    random.chance(plan.timetableShare) ? "timetable" : "lineup";
  const distance = daysBetween(today, startDate) / 365 + (random.fraction() - 0.5) * 0.7;
  const state = isOnNow
    ? "timetable"
    : distance < 0.5
      ? withLineup()
      : distance < 0.8
        ? "dates"
        : "undated";
  const earlier = Array.from(
    { length: isOnNow ? 1 : random.pick([0, 0, 0, 1, 1, 2]) },
    (_, ago) => ({
      startDate: addDays(startDate, -7 * WEEKS_IN_YEAR * (ago + 1)),
      days,
      state: withLineup(),
    }),
  );
  return [{ startDate: state === "undated" ? null : startDate, days, state }, ...earlier];
}

/** Fills each stage from the afternoon into the night. Returns the sets. */
function timetableOf(
  catalog: GeneratedCatalog,
  { random, nextId }: CatalogPlan,
  festival: GeneratedFestival,
  dates: string[],
  nextArtist: () => (typeof catalog.artists)[number],
): GeneratedSet[] {
  const isLargest = catalog.festivals.length === 0;
  const timetable: GeneratedSet[] = [];
  for (const [position, name] of stageNames(random, isLargest ? 6 : random.int(2, 4)).entries()) {
    const stageId = nextId("stages");
    catalog.stages.push({
      id: stageId,
      festivalId: festival.id,
      name,
      position,
      colorHex: hueAt(position),
    });
    const closesAt = (position === 0 ? 23 : random.int(23, 26)) * 60;
    for (const date of dates) {
      const at = (minutes: number): string => toIso(momentInZone(date, minutes, festival.timezone));
      let start = (isLargest ? 13 : 16) * 60 + random.int(0, 6) * 15;
      while (start < closesAt) {
        const end = start + random.pick(start < 20 * 60 ? [45, 45, 60] : [60, 75, 90, 120]);
        const acts = random.distinct(start > 22 * 60 && random.chance(0.15) ? 2 : 1, nextArtist);
        const [startsAt, endsAt] = [at(start), at(end)];
        start = end + random.pick([15, 30, 30, 45]);
        // The hour that clocks skip in spring can swallow a set.
        if (endsAt <= startsAt) continue;
        timetable.push({
          id: nextId("sets"),
          festivalId: festival.id,
          stageId,
          billing: acts.map((act) => act.name).join(" b2b "),
          artistIds: acts.map((act) => act.id),
          startsAt,
          endsAt,
        });
      }
    }
  }
  return timetable;
}

function addEdition(
  catalog: GeneratedCatalog,
  plan: CatalogPlan,
  base: Omit<GeneratedFestival, "id">,
  { startDate, days, state }: Edition,
  pool: typeof catalog.artists,
): void {
  const { random } = plan;
  const dates = startDate ? Array.from({ length: days }, (_, day) => addDays(startDate, day)) : [];
  const dated = { ...base, startDate, endDate: dates.at(-1) ?? null };
  const festival = { ...dated, id: plan.nextId("festivals"), state };

  const booked = new Set<string>();
  const nextArtist = (): (typeof pool)[number] => {
    const favourite = random.pickFavoured(pool);
    const artist = booked.has(favourite.id) ? random.pick(catalog.artists) : favourite;
    if (!booked.has(artist.id)) {
      booked.add(artist.id);
      const announced = state === "lineup";
      const day = announced && days === 3 ? random.pick(dates) : null;
      catalog.bookings.push({ festivalId: festival.id, artistId: artist.id, announced, day });
    }
    return artist;
  };
  if (state === "lineup") random.distinct(random.int(8, 24), nextArtist);
  const timetable =
    state === "timetable" ? timetableOf(catalog, plan, festival, dates, nextArtist) : [];
  catalog.sets.push(...timetable);

  const lastSetEndsAt =
    timetable
      .map((set) => set.endsAt)
      .sort()
      .at(-1) ?? null;
  catalog.festivals.push({
    ...festival,
    ...festivalSpan(dated, lastSetEndsAt),
    lineupVersion: booked.size > 0 ? 1 : 0,
  });
}

/** Somewhere that it is afternoon or evening, so that a set is playing. */
function townWithMusicOn({ towns, nowMs }: CatalogPlan): Town {
  const hourIn = (town: Town): number => Number(wallClock(nowMs, town.timezone).slice(11, 13));
  return towns.find((town) => hourIn(town) >= 15 && hourIn(town) < 22) ?? towns[0]!;
}

export function generateCatalog(plan: CatalogPlan): GeneratedCatalog {
  const { random, nowMs } = plan;
  const catalog: GeneratedCatalog = {
    series: [],
    festivals: [],
    artists: [],
    stages: [],
    sets: [],
    bookings: [],
  };
  const artistsByFamily = addArtists(catalog, plan);
  const names = new Set<string>();

  while (catalog.festivals.length < plan.festivals) {
    const isOnNow = catalog.festivals.length === 0;
    const town = isOnNow ? townWithMusicOn(plan) : random.pickFavoured(plan.towns);
    const name = festivalName(random, town.name);
    if (names.has(name)) continue;
    names.add(name);

    const seriesId = plan.nextId("series");
    catalog.series.push({ id: seriesId, name });
    const { country, lat, lng, timezone } = town;
    const today = festivalDayOf(nowMs, { timezone, dayStartHour: DEFAULT_DAY_START_HOUR });
    const summerMonth = ((random.pick(NORTHERN_MONTHS) + (lat < 0 ? 5 : -1)) % 12) + 1;
    const usualMonth = isOnNow ? Number(today.slice(5, 7)) : summerMonth;
    const family = random.pickFavoured(GENRE_FAMILIES);
    const base = {
      ...{ seriesId, name, usualMonth, country, lat, lng, timezone },
      city: town.name,
      venueName: venueName(random),
      genres: genresOf(random, family, 3),
      popularity: Math.floor(100 * random.fraction() ** 4),
      isSample: true,
      source: "Sample world",
      sourcedAt: toIso(nowMs),
      updatedAt: toIso(nowMs),
    };
    const room = plan.festivals - catalog.festivals.length;
    for (const edition of editionsOf(plan, today, usualMonth, isOnNow).slice(0, room)) {
      addEdition(catalog, plan, base, edition, artistsByFamily.get(family)!);
    }
  }
  return catalog;
}
