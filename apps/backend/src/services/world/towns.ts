import { citiesWithPopulation } from "../places/cities";
import type { Town } from "./generate-catalog";

const BUSY_COUNTRIES = new Set(
  "GB DE US NL FR ES BE IT PL PT SE NO DK FI CH AT CZ IE CA AU JP BR MX ZA NZ".split(" "),
);
const QUIET_COUNTRY_HANDICAP = 12;

/** Real cities, those likeliest to hold a festival first. */
export function festivalTowns(): Town[] {
  const seenInCountry = new Map<string, number>();
  return citiesWithPopulation(50_000)
    .sort((a, b) => b.population - a.population)
    .map((city) => {
      const rank = (seenInCountry.get(city.country) ?? 0) + 1;
      seenInCountry.set(city.country, rank);
      return {
        city,
        order: BUSY_COUNTRIES.has(city.country) ? rank : rank * QUIET_COUNTRY_HANDICAP,
      };
    })
    .sort((a, b) => a.order - b.order)
    .map(({ city }) => city);
}
