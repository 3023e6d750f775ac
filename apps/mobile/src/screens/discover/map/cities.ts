// Large: reach it only through `useCities`, which loads it when it is first needed.
import { distanceKm, type LatLng } from "@festival/shared/geo";
import { foldName } from "@festival/shared/names/fold";

export interface City extends LatLng {
  name: string;
  country: string;
  /** For the United States, where names repeat. */
  state?: string;
}

type CityRow = [name: string, country: string, lat: number, lng: number, state?: string];

const KM_PER_DEGREE = 111;

/** Largest first. */
const CITIES = (require("./data/cities.generated.json") as CityRow[]).map(
  ([name, country, lat, lng, state]): City => ({ name, country, lat, lng, state }),
);
const SPACED_NAMES = CITIES.map(({ name }) => ` ${foldName(name)} `);

function firstCities(most: number, test: (city: City, at: number) => boolean): City[] {
  const found: City[] = [];
  for (let at = 0; at < CITIES.length && found.length < most; at++) {
    if (test(CITIES[at]!, at)) found.push(CITIES[at]!);
  }
  return found;
}

/** Those with exactly this name, then those with a word that starts so. */
export function citiesNamed(text: string, most: number): City[] {
  const typed = ` ${foldName(text.split(",")[0]!)}`;
  if (typed === " ") return [];
  const whole = `${typed} `;
  const exact = firstCities(most, (_, at) => SPACED_NAMES[at] === whole);
  const partial = firstCities(most, (_, at) => SPACED_NAMES[at]!.includes(typed));
  return [...new Set([...exact, ...partial])].slice(0, most);
}

export const citiesNear = (centre: LatLng, radiusKm: number, most: number): City[] =>
  firstCities(
    most,
    (city) =>
      Math.abs(city.lat - centre.lat) * KM_PER_DEGREE <= radiusKm &&
      distanceKm(centre, city) <= radiusKm,
  );

/** A first guess at where someone is, which needs no permission: "Europe/Berlin" gives Berlin. */
export function cityOfTimezone(timezone: string): City {
  const named = timezone.includes("/") ? foldName(timezone.split("/").at(-1)!) : "";
  const [guess] = firstCities(
    1,
    (_, at) => named !== "" && SPACED_NAMES[at]!.startsWith(` ${named} `),
  );
  return guess ?? citiesNamed("London", 1)[0]!;
}
