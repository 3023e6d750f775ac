import type { LineupState } from "@festival/shared/contract/catalog";
import { genreFamily } from "@festival/shared/genres";
import { wordsOf } from "@festival/shared/names/fold";
import { DAY_MS } from "@festival/shared/time/zone";
import { splitByEnd } from "./ended-rows";
import { Facet } from "./facet";
import { RangeColumn } from "./range-column";
import { noRows, toVector } from "./rows";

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

/**
 * The catalog in columns, with a row for each festival. It changes in place and a festival keeps its
 * row, so use it between one `await` and the next.
 */
export class CatalogIndex {
  revision = 0;
  readonly entries: Entry[] = [];
  readonly rowById = new Map<number, number>();
  readonly ids: number[] = [];
  readonly startDays = new RangeColumn();
  readonly endDays = new RangeColumn();
  readonly usualMonths: number[] = [];
  readonly popularity: number[] = [];
  /** Three numbers a row. */
  readonly places: number[] = [];
  readonly real = noRows(0);
  readonly goingAhead = noRows(0);
  readonly facets = {
    genres: new Facet(),
    countries: new Facet(),
    cities: new Facet(),
    months: new Facet(),
    usualMonths: new Facet(),
    states: new Facet(),
  };
  private readonly endsAtMs = new RangeColumn();
  private readonly cityKeys = new Map<string, string>();
  splitAt = splitByEnd(this.endsAtMs);

  keyOfCity(city: string): string {
    if (!this.cityKeys.has(city)) this.cityKeys.set(city, cityKey(city));
    return this.cityKeys.get(city)!;
  }

  /** Takes in the festivals that are new or changed as of `revision`. */
  update(entries: readonly Entry[], revision: number): this {
    for (const entry of entries) this.put(entry);
    this.splitAt = splitByEnd(this.endsAtMs);
    this.revision = revision;
    return this;
  }

  private put(entry: Entry): void {
    const { id, startDate, endDate, usualMonth } = entry;
    const row = this.rowById.get(id) ?? this.entries.length;
    this.rowById.set(id, row);
    this.entries[row] = entry;
    this.ids[row] = id;
    this.startDays.put(row, startDate ? dayNumber(startDate) : Number.NaN);
    this.endDays.put(row, endDate ? dayNumber(endDate) : Number.NaN);
    this.endsAtMs.put(row, entry.endsAtMs ?? Number.POSITIVE_INFINITY);
    this.usualMonths[row] = usualMonth ?? Number.NaN;
    this.popularity[row] = entry.popularity;
    for (const [axis, value] of toVector(entry).entries()) this.places[row * 3 + axis] = value;
    this.real[entry.isSample ? "remove" : "add"](row);
    this.goingAhead[entry.cancelled ? "remove" : "add"](row);

    const { facets } = this;
    facets.genres.put(row, withFamilies(entry.genres));
    facets.countries.put(row, [entry.country]);
    facets.cities.put(row, [this.keyOfCity(entry.city)]);
    facets.months.put(row, monthsOf(entry));
    facets.usualMonths.put(row, !startDate && usualMonth ? [String(usualMonth)] : []);
    facets.states.put(row, [entry.state]);
  }
}
