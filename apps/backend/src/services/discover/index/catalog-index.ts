import type { LineupState } from "@festival/shared/contract/catalog";
import { genreFamily } from "@festival/shared/genres";
import { wordsOf } from "@festival/shared/names/fold";
import { DAY_MS } from "@festival/shared/time/zone";
import { splitByEnd } from "./ended-rows";
import { Facet } from "./facet";
import { noRows, type Rows, toVector } from "./rows";

/** What filters and sorts need to know of a festival. */
export interface Entry {
  id: number;
  startDate: string | null;
  endDate: string | null;
  endsAtMs: number | null;
  usualMonth: number | null;
  state: LineupState;
  city: string;
  country: string;
  lat: number;
  lng: number;
  genres: string[];
  popularity: number;
  isSample: boolean;
  cancelled: boolean;
}

export const dayNumber = (date: string): number => Date.parse(date) / DAY_MS;

export const cityKey = (city: string): string => wordsOf(city).join(" ");

export const withFamilies = (genres: readonly string[]): string[] => [
  ...new Set([...genres, ...genres.map(genreFamily)]),
];

const monthNumber = (date: string): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

/** Every `YYYY-MM` that the dates touch. */
export function monthsOf({ startDate, endDate }: Pick<Entry, "startDate" | "endDate">): string[] {
  if (!startDate || !endDate) return [];
  const months: string[] = [];
  for (let month = monthNumber(startDate); month <= monthNumber(endDate); month++) {
    months.push(`${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, "0")}`);
  }
  return months;
}

/** The catalog in columns, with a row for each of `entries`. */
export function buildIndex(entries: readonly Entry[], revision: number) {
  const column = (read: (entry: Entry) => number) => new Float64Array(entries.map(read));
  const facet = (read: (entry: Entry) => string[]) => new Facet(entries.map(read));
  const rowsWhere = (test: (entry: Entry) => boolean): Rows => {
    const rows = noRows(entries.length);
    for (const [row, entry] of entries.entries()) if (test(entry)) rows.add(row);
    return rows;
  };
  const places = new Float64Array(entries.length * 3);
  for (const [row, entry] of entries.entries()) places.set(toVector(entry), row * 3);
  const cityNames = new Set(entries.map(({ city }) => city));
  const cityKeys = new Map([...cityNames].map((city) => [city, cityKey(city)]));

  return {
    revision,
    entries,
    rowById: new Map(entries.map(({ id }, row) => [id, row])),
    cityKeys,
    ids: column(({ id }) => id),
    startDays: column(({ startDate }) => (startDate ? dayNumber(startDate) : Number.NaN)),
    endDays: column(({ endDate }) => (endDate ? dayNumber(endDate) : Number.NaN)),
    splitAt: splitByEnd(column(({ endsAtMs }) => endsAtMs ?? Number.POSITIVE_INFINITY)),
    usualMonths: column(({ usualMonth }) => usualMonth ?? Number.NaN),
    popularity: column(({ popularity }) => popularity),
    places,
    real: rowsWhere(({ isSample }) => !isSample),
    goingAhead: rowsWhere(({ cancelled }) => !cancelled),
    facets: {
      genres: facet(({ genres }) => withFamilies(genres)),
      countries: facet(({ country }) => [country]),
      cities: facet(({ city }) => [cityKeys.get(city)!]),
      months: facet(monthsOf),
      usualMonths: facet((entry) =>
        !entry.startDate && entry.usualMonth ? [String(entry.usualMonth)] : [],
      ),
      states: facet(({ state }) => [state]),
    },
  };
}

export type CatalogIndex = ReturnType<typeof buildIndex>;
