import { distanceKm } from "@festival/shared/geo";
import type { FestivalPatch, FestivalRow } from "../../catalog/festivals";
import { nearestCity } from "../../places/cities";
import { looseKey, union, withAliases } from "../cells";
import { SAME_FESTIVAL_KM } from "./likeness";
import type { FileFestival } from "./read-festivals";

function mergedName(stored: FestivalRow, row: FileFestival, byId: boolean): string {
  const isKnown = [stored.name, ...stored.aliases].some(
    (name) => looseKey(name) === looseKey(row.name),
  );
  const isCorrected = stored.editedFields.some((field) => field === "name" || field === "aliases");
  return byId && !isKnown && !isCorrected ? row.name : stored.name;
}

function mergedDates(
  stored: FestivalRow,
  row: FileFestival,
  datesConfirmed: boolean,
): Partial<FestivalPatch> {
  const { startDate } = row;
  const areSurer = stored.startDate && stored.datesConfirmed && !datesConfirmed;
  if (!startDate || areSurer) return {};
  const keepsEnd = stored.endDate && stored.endDate >= startDate;
  const endDate = row.endDate ?? (keepsEnd ? stored.endDate : startDate);
  return { startDate, endDate, datesConfirmed };
}

/** What was only looked up never replaces what is stored, unless the festival has changed towns. */
function mergedPlace(stored: FestivalRow, { given, place }: FileFestival): Partial<FestivalPatch> {
  const isSameCity = looseKey(given.city ?? "") === looseKey(stored.city);
  const isLocated =
    given.lat !== undefined || !isSameCity || (given.country ?? stored.country) !== stored.country;
  if (place && isLocated && distanceKm(place, stored) > SAME_FESTIVAL_KM) return place;
  // A row that names no town cannot put the stored one in a country where it does not lie.
  const isMisplaced =
    !given.city &&
    given.country !== undefined &&
    given.country !== stored.country &&
    nearestCity(stored.lat, stored.lng).country === stored.country;
  return {
    ...given,
    city: isSameCity ? undefined : given.city,
    country: isMisplaced ? undefined : given.country,
  };
}

/**
 * What a row changes in its festival. A blank erases nothing, and lists only grow. A source that
 * knows the festival by another name adds to it, but replaces only its dates.
 */
export function mergeFestival(
  stored: FestivalRow,
  row: FileFestival,
  { byId, datesConfirmed }: { byId: boolean; datesConfirmed: boolean },
): FestivalPatch {
  const name = mergedName(stored, row, byId);
  const mayReplace = looseKey(row.name) === looseKey(name) || stored.editedFields.includes("name");
  const merged = <Value>(known: Value | null, given: Value | undefined) =>
    mayReplace || known === null ? given : undefined;
  return {
    id: stored.id,
    name,
    aliases: withAliases(name, stored.aliases, [stored.name, row.name, ...row.aliases]),
    genres: union(stored.genres, row.genres),
    usualMonth: merged(stored.usualMonth, row.usualMonth),
    venueName: merged(stored.venueName, row.venueName),
    website: merged(stored.website, row.website),
    cancelled: mayReplace ? row.cancelled : row.cancelled || undefined,
    ...mergedDates(stored, row, datesConfirmed),
    ...(mayReplace && mergedPlace(stored, row)),
  };
}
