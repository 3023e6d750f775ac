import { distanceKm, EARTH_RADIUS_KM, type LatLng } from "@festival/shared/geo";
import { foldName } from "@festival/shared/names/fold";
import tzLookup from "@photostructure/tz-lookup";
import { addTo, lazy } from "../collections";
import { type City, places } from "./geonames";

/** Köln wins "Cologne" over the Italian village, but a town keeps its name against a similar one's nickname. */
const OTHER_NAME_WEIGHT = 0.1;
/** Latin script with a lowercase letter: the column also holds airport codes and other scripts. */
const READABLE_NAME = /^(?=.*[a-z])[\p{Script=Latin} .'’-]+$/u;

const CELL_DEGREES = 0.5;
const GRID_COLUMNS = 360 / CELL_DEGREES;
const FIRST_SEARCH_KM = 10;
/** Further than this from any city, the zone map is a better guide than the nearest city. */
const CITY_ZONE_REACH_KM = 30;

function nameKey(name: string): string {
  return foldName(name)
    .replace(/\b(saint|sankt)\b/g, "st")
    .replace(/\bsainte\b/g, "ste");
}

const citiesByName = lazy(() => {
  const index = new Map<string, { city: City; weight: number }[]>();
  for (const { city, otherNames } of places()) {
    addTo(index, nameKey(city.name), { city, weight: city.population });
    for (const name of otherNames.split(",")) {
      if (READABLE_NAME.test(name))
        addTo(index, nameKey(name), { city, weight: city.population * OTHER_NAME_WEIGHT });
    }
  }
  index.delete("");
  return index;
});

const cellOf = (degrees: number) => Math.floor(degrees / CELL_DEGREES);
/** Columns wrap around at the date line. */
const cellKey = (row: number, column: number) =>
  row * GRID_COLUMNS + ((column + GRID_COLUMNS) % GRID_COLUMNS);

const citiesByCell = lazy(() => {
  const index = new Map<number, City[]>();
  for (const { city, standsAlone } of places()) {
    if (standsAlone) addTo(index, cellKey(cellOf(city.lat), cellOf(city.lng)), city);
  }
  return index;
});

/** The most populous city of that name, ignoring case, accents and punctuation. `country` is ISO-2. */
export function findCity(name: string, country?: string): City | undefined {
  const code = country?.toUpperCase();
  const matches = (citiesByName().get(nameKey(name)) ?? []).filter(
    ({ city }) => !code || city.country === code,
  );
  return matches.sort((a, b) => b.weight - a.weight)[0]?.city;
}

/** The closest city, however far away. Throws a RangeError for coordinates that are not on Earth. */
export function nearestCity(lat: number, lng: number): City {
  for (let radiusKm = FIRST_SEARCH_KM; ; radiusKm *= 2) {
    const city = nearestWithin(lat, lng, radiusKm);
    if (city) return city;
  }
}

/** Whether any city of that country is within `radiusKm`. */
export const isNearCountry = ({ lat, lng }: LatLng, country: string, radiusKm: number): boolean =>
  nearestWithin(lat, lng, radiusKm, country) !== undefined;

/** By the zone map alone, which is coarse near borders but needs no cities loaded. */
export const roughZoneAt = ({ lat, lng }: LatLng): string => tzLookup(lat, lng);

/** The IANA zone at a point. The zone map is coarse near borders, so a nearby city's own zone comes first. */
export function zoneAt(lat: number, lng: number): string {
  return nearestWithin(lat, lng, CITY_ZONE_REACH_KM)?.timezone || tzLookup(lat, lng);
}

/** Cities of at least `min` people, largest first, leaving out districts of other cities. */
export function citiesWithPopulation(min: number): City[] {
  return places()
    .filter(({ city, standsAlone }) => standsAlone && city.population >= min)
    .map(({ city }) => city)
    .sort((a, b) => b.population - a.population);
}

function nearestWithin(
  lat: number,
  lng: number,
  radiusKm: number,
  country?: string,
): City | undefined {
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180))
    throw new RangeError(`Not a place on Earth: ${lat}, ${lng}`);
  const point = { lat, lng };
  let nearest: City | undefined;
  let nearestKm = radiusKm;
  for (const key of cellsCovering(lat, lng, radiusKm)) {
    for (const city of citiesByCell().get(key) ?? []) {
      const km = distanceKm(point, city);
      if (km < nearestKm && (!country || city.country === country)) {
        nearest = city;
        nearestKm = km;
      }
    }
  }
  return nearest;
}

/** The grid cells of a circle's bounding box. A circle that holds a pole spans every longitude. */
function* cellsCovering(lat: number, lng: number, radiusKm: number): Generator<number> {
  const degree = Math.PI / 180;
  const arc = radiusKm / EARTH_RADIUS_KM;
  const latReach = arc / degree;
  const lngReach =
    Math.abs(lat) + latReach >= 90
      ? 180
      : Math.asin(Math.sin(arc) / Math.cos(lat * degree)) / degree;
  for (let row = cellOf(lat - latReach); row <= cellOf(lat + latReach); row++) {
    for (let column = cellOf(lng - lngReach); column <= cellOf(lng + lngReach); column++)
      yield cellKey(row, column);
  }
}
