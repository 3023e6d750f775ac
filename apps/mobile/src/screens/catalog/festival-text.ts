import type { Festival } from "@festival/shared/contract/catalog";
import type { Names } from "@festival/shared/contract/discover";
import { countryName } from "@festival/shared/countries";
import { genreLabel } from "@festival/shared/genres";
import { formatDateRange, monthName } from "@festival/shared/time/format";

export type FestivalDates = Pick<Festival, "startDate" | "endDate" | "usualMonth"> &
  Partial<Pick<Festival, "datesConfirmed" | "state">>;
export type FestivalPlace = Pick<Festival, "city" | "country">;

interface DatesOptions {
  /** "9–11 July 2027" */
  long?: boolean;
  /** Adds the year when it is not the present one. */
  nowMs?: number;
}

/** "9–11 Jul", "Usually in July" or "Dates not announced". */
export function datesText(festival: FestivalDates, { long, nowMs }: DatesOptions = {}): string {
  const { startDate, endDate, usualMonth, datesConfirmed } = festival;
  if (!startDate || !endDate) {
    return usualMonth ? `Usually in ${monthName(usualMonth)}` : "Dates not announced";
  }
  const year = endDate.slice(0, 4);
  const addsYear = !long && nowMs !== undefined && Number(year) !== new Date(nowMs).getFullYear();
  const range = formatDateRange(startDate, endDate, { long }) + (addsYear ? ` ${year}` : "");
  // Set times settle the dates, whether or not an editor has said so.
  const isUnsure = datesConfirmed === false && festival.state !== "timetable";
  return isUnsure ? `${range} (${long ? "unconfirmed" : "TBC"})` : range;
}

const CARD_COUNTRY_NAMES: Record<string, string> = { GB: "UK", US: "USA" };

/** "Leipzig, Germany" */
export const placeText = ({ city, country }: FestivalPlace): string =>
  [...new Set([city, CARD_COUNTRY_NAMES[country] ?? countryName(country)])]
    .filter(Boolean)
    .join(", ");

/** "9–11 Jul · Leipzig, Germany" */
export const datesAndPlaceText = (
  festival: FestivalDates & FestivalPlace,
  options?: DatesOptions,
): string => `${datesText(festival, options)} · ${placeText(festival)}`;

/** "9–11 Jul · Leipzig · Sample", for a line with no room for the country or a tag. */
export const datesAndCityText = (
  festival: FestivalDates & Pick<Festival, "city" | "isSample">,
  nowMs: number,
): string =>
  joinFacts([datesText(festival, { nowMs }), festival.city, festival.isSample && "Sample"]);

/** "Techno · House" */
export const genresText = (genres: readonly string[], most = 3): string =>
  genres.slice(0, most).map(genreLabel).join(" · ");

// Made once: building a formatter or collator for each call is slow on Hermes.
const NUMBERS = new Intl.NumberFormat("en");
const NAMES = new Intl.Collator();

export const byName = (a: { name: string }, b: { name: string }): number =>
  NAMES.compare(a.name, b.name);

/** "2,043" */
export const numberText = (count: number): string => NUMBERS.format(count);

/** "1 festival", "2,043 festivals" */
export const countText = (count: number, noun: string): string =>
  `${numberText(count)} ${noun}${count === 1 ? "" : "s"}`;

/** "Ana", "Ana and Sam", "Ana, Sam and 2 more" */
export function namesText({ names, count }: Names): string {
  const parts = count > names.length ? [...names, `${count - names.length} more`] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}` : parts.join("");
}

export const STATUS_LABELS = { going: "Going", interested: "Interested", went: "Went" } as const;

/** "Kiln · 21:00", leaving out whatever is absent. */
export const joinFacts = (
  facts: readonly (string | false | null | undefined)[],
  by = " · ",
): string => facts.filter(Boolean).join(by);
