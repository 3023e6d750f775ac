import { countryName, findCountry } from "@festival/shared/countries";
import { findGenre, genreLabel } from "@festival/shared/genres";
import { foldName } from "@festival/shared/names/fold";
import { monthName } from "@festival/shared/time/format";
import type { DiscoverView } from "../discover/filters/route-params";

const LONGEST_PHRASE = 3;
const FILLERS = new Set("in at and or the this next music festival festivals".split(" "));
/** Other codes are ordinary words: "in", "it", "no", "can". */
const SHORT_COUNTRIES = new Set(["uk", "us", "usa", "uae"]);
const MONTHS = Array.from({ length: 12 }, (_, index) => monthName(index + 1).toLowerCase());

export interface FilterIdea {
  view: DiscoverView;
  labels: string[];
  /** The words that name no filter. They may be a city. */
  leftover: string;
}

const countryIn = (phrase: string): string | undefined =>
  phrase.length > 3 || SHORT_COUNTRIES.has(phrase) ? findCountry(phrase) : undefined;

/** From 1; 0 when the word is not a month or the start of one. */
const monthIn = (word: string): number =>
  word.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(word)) + 1;

function readWords(text: string) {
  const words = foldName(text).split(" ").filter(Boolean);
  const found = {
    genres: new Set<string>(),
    countries: new Set<string>(),
    months: new Set<number>(),
  };
  const leftover: string[] = [];
  let year: number | undefined;

  function take(phrase: string): boolean {
    if (FILLERS.has(phrase)) return true;
    const [genre, country, month] = [findGenre(phrase), countryIn(phrase), monthIn(phrase)];
    if (genre) found.genres.add(genre);
    else if (country) found.countries.add(country);
    else if (month && (words.length > 1 || MONTHS.includes(phrase))) found.months.add(month);
    else if (/^20\d\d$/.test(phrase)) year = Number(phrase);
    else return false;
    return true;
  }

  for (let at = 0; at < words.length; ) {
    let length = Math.min(LONGEST_PHRASE, words.length - at);
    while (length > 0 && !take(words.slice(at, at + length).join(" "))) length -= 1;
    if (length === 0) leftover.push(words[at]!);
    at += Math.max(length, 1);
  }
  return { ...found, year, leftover: leftover.join(" ") };
}

/** Reads "techno july germany" as Discover's filters. A month is its next one from `today`. */
export function readFilters(text: string, today: string): FilterIdea {
  const { genres, countries, months, year, leftover } = readWords(text);
  const [thisYear, thisMonth] = today.split("-").map(Number) as [number, number];
  const yearOf = (month: number): number => year ?? thisYear + (month < thisMonth ? 1 : 0);
  const view: DiscoverView = {};
  if (genres.size > 0) view.genres = [...genres];
  if (countries.size > 0) view.country = [...countries];
  if (months.size > 0) {
    view.months = [...months].map((month) => `${yearOf(month)}-${String(month).padStart(2, "0")}`);
  }
  const labels = [
    ...[...genres].map(genreLabel),
    ...[...months].map((month) => `${monthName(month)} ${yearOf(month)}`),
    ...[...countries].map(countryName),
  ];
  if (year && months.size === 0 && labels.length > 0) {
    Object.assign(view, { from: `${year}-01-01`, to: `${year}-12-31` });
    labels.push(String(year));
  }
  const start = view.from ?? view.months?.[0];
  if (year && start && start.slice(0, 7) < today.slice(0, 7)) view.when = "all";
  return { view, labels, leftover };
}

/** Null when the text is more likely a name: "daft punk" is not a request for punk. */
export function completeFilters(
  { view, labels, leftover }: FilterIdea,
  cities: readonly { city: string; country: string }[],
): Omit<FilterIdea, "leftover"> | null {
  const place = leftover ? cities.find(({ city }) => foldName(city) === leftover) : undefined;
  if (place) {
    const { city, country } = place;
    return { view: { ...view, city, country: [country] }, labels: [...labels, city] };
  }
  return labels.length > (leftover ? 1 : 0) ? { view, labels } : null;
}
