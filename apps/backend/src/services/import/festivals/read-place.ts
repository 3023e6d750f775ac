import { countryName, findCountry } from "@festival/shared/countries";
import { distanceKm, type LatLng } from "@festival/shared/geo";
import { isTimezone } from "@festival/shared/time/zone";
import type { FestivalRow } from "../../catalog/festivals";
import { memoize } from "../../collections";
import { findCity, isNearCountry, nearestCity, roughZoneAt, zoneAt } from "../../places/cities";
import { LONGEST_NAME } from "../cells";
import { quote, RowProblem } from "../findings";
import { SAME_FESTIVAL_KM } from "./likeness";

type Place = Pick<FestivalRow, "city" | "country" | "lat" | "lng" | "timezone">;
type PlaceCells = Partial<
  Record<"city" | "country" | "lat" | "lng" | "coordinates" | "timezone", string>
>;

export interface ReadPlace {
  /** What the row itself says. */
  given: Partial<Place>;
  /** With the rest filled in from the bundled cities, where that can be done. */
  place?: Place;
  /** Why `place` is missing, or what about it is a guess. */
  doubt?: string;
}

/** Nobody holds a festival this far from a village, so the numbers are wrong or swapped. */
const FURTHEST_FROM_CITY_KM = 400;
const LONGEST_DEGREES_TEXT = 40;

function degreesIn(text: string, limit: number): number | undefined {
  if (text.length > LONGEST_DEGREES_TEXT) return undefined;
  const [, sign, whole, minutes = "0", seconds = "0", side = ""] =
    /^([+−-]?)(\d{1,3}(?:\.\d+)?(?:e[+-]?\d+)?) ?°? ?(?:([\d.]+) ?['′’] ?)?(?:([\d.]+) ?["″”] ?)?([nsew])?$/i.exec(
      text
        .replace(/[\uff0b-\uff19]/g, (wide) => wide.normalize("NFKC"))
        .trim()
        .replace(",", "."),
    ) ?? [];
  const size = Number(whole) + Number(minutes) / 60 + Number(seconds) / 3600;
  if (!(size <= limit)) return undefined;
  return /[−sw-]/i.test(sign + side) ? 0 - size : size;
}

function pairIn(text: string): string[] {
  // Wikidata writes well-known text, which has the longitude first.
  const point = /^point ?\( ?(\S+) (\S+) ?\)$/i.exec(text);
  if (point) return [point[2]!, point[1]!];
  const bare = text.replace(/^[([]|[)\]]$/g, "");
  return (
    [";", ", ", ",", /(?<=[ns]) /i, " "]
      .map((at) => bare.split(at))
      .find((parts) => parts.length === 2) ?? []
  );
}

function pointIn({ lat, lng, coordinates }: PlaceCells): LatLng | undefined {
  if (!lat && !lng && !coordinates) return undefined;
  const [latText = "", lngText = ""] = lat || lng ? [lat, lng] : pairIn(coordinates!.slice(0, 100));
  const point = { lat: degreesIn(latText, 90), lng: degreesIn(lngText, 180) };
  if (point.lat === undefined || point.lng === undefined) {
    const written = lat || lng ? `${latText}, ${lngText}` : coordinates!;
    throw new RowProblem(
      `has ${quote(written)} as its coordinates: write latitude, then longitude, as in 51.15, -2.59`,
    );
  }
  // Exports write 0, 0 for "unknown".
  return point.lat === 0 && point.lng === 0 ? undefined : (point as LatLng);
}

/** Where the point would be, had its numbers been swapped or a minus sign lost. */
const slipsOf = ({ lat, lng }: LatLng): LatLng[] =>
  [
    { lat: lng, lng: lat },
    { lat, lng: -lng },
    { lat: -lat, lng },
    { lat: -lat, lng: -lng },
  ].filter((slip) => Math.abs(slip.lat) <= 90);

/** Overseas territories are outside their country too, but no slip leads back into it. */
function refuseSlip(point: LatLng, country: string): void {
  const isInCountry = (each: LatLng): boolean => isNearCountry(each, country, SAME_FESTIVAL_KM);
  const meant = !isInCountry(point) && slipsOf(point).find(isInCountry);
  if (!meant) return;
  throw new RowProblem(
    `is at ${point.lat}, ${point.lng}, outside ${countryName(country)}. Should that be ${meant.lat}, ${meant.lng}?`,
  );
}

const suggestsSlip = (point: LatLng, timezone: string): boolean =>
  roughZoneAt(point) !== timezone && slipsOf(point).some((slip) => roughZoneAt(slip) === timezone);

function around(point: LatLng, given: Partial<Place>): Place {
  const { city, country, timezone } = given;
  if (city && country && timezone) {
    // Loading the city list takes a second, which a complete row seldom needs to wait for.
    if (suggestsSlip(point, timezone)) refuseSlip(point, country);
    return { city, country, timezone, ...point };
  }
  const nearest = nearestCity(point.lat, point.lng);
  if (country && nearest.country !== country) refuseSlip(point, country);
  if (distanceKm(point, nearest) > FURTHEST_FROM_CITY_KM) {
    throw new RowProblem(
      `is at ${point.lat}, ${point.lng}, far from any town. Are latitude and longitude swapped?`,
    );
  }
  return {
    city: city ?? nearest.name,
    country: country ?? nearest.country,
    timezone: timezone ?? zoneAt(point.lat, point.lng),
    ...point,
  };
}

function inCity(given: Partial<Place>): Omit<ReadPlace, "given"> {
  const { city, country, timezone } = given;
  if (!city) return { doubt: "has no city or coordinates" };
  // "Indio, California" is listed as Indio.
  const found = findCity(city, country) ?? findCity(city.split(/[,(]/)[0]!, country);
  if (!found) {
    const where = country ? ` of ${countryName(country)}` : "";
    return {
      doubt: `is in ${quote(city)}, which is not among the bundled cities${where}. Give its coordinates`,
    };
  }
  const { lat, lng } = found;
  return {
    place: { city, country: found.country, lat, lng, timezone: timezone ?? found.timezone },
    doubt: country
      ? undefined
      : `has no country, and is taken to be in ${found.name}, ${countryName(found.country)}`,
  };
}

/** The zone's usual spelling. Node would also rename it, Asia/Kolkata to Asia/Calcutta. */
function zoneNamed(name: string): string | undefined {
  if (!/^[a-z]+\/|^utc$/i.test(name) || !isTimezone(name)) return undefined;
  const { timeZone } = new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions();
  return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
}

export function placeReader(): (cells: PlaceCells) => ReadPlace {
  const countryOf = memoize(findCountry);
  const zoneOf = memoize(zoneNamed);
  return (cells) => {
    const country = cells.country && countryOf(cells.country);
    if (cells.country && !country) {
      throw new RowProblem(
        `has ${quote(cells.country)} as its country: use its English name or two-letter code`,
      );
    }
    const timezone = cells.timezone && zoneOf(cells.timezone);
    if (cells.timezone && !timezone) {
      throw new RowProblem(
        `has ${quote(cells.timezone)} as its time zone: use a name such as Europe/Berlin, or leave it blank`,
      );
    }
    const point = pointIn(cells);
    // An object that starts with a spread gets a shape of its own, at several times the memory.
    const given = { city: cells.city?.slice(0, LONGEST_NAME), country, timezone, ...point };
    return { given, ...(point ? { place: around(point, given) } : inCity(given)) };
  };
}
