import type { FestivalFilter, FilterGroup } from "@festival/shared/contract/discover";
import { findGenre } from "@festival/shared/genres";
import { cityKey, dayNumber } from "./index/catalog-index";
import type { Facet } from "./index/facet";
import { intersect, noRows, type Rows, rowsWithin } from "./index/rows";
import type { Scene } from "./scene";

/** The rows that pass each filter that is set, by group. */
export type Passes = { when: [Rows] } & Record<Exclude<FilterGroup, "when">, Rows[]>;

export const rowsAt = ({ index, nowMs }: Scene, when: FestivalFilter["when"] = "upcoming"): Rows =>
  index.splitAt(nowMs)[when];

export function rowsAmong({ index }: Scene, listed: readonly number[]): Rows {
  const rows = noRows(index.entries.length);
  for (const row of listed) rows.add(row);
  return rows;
}

const anyOf = (facet: Facet, values: readonly string[] | undefined): Rows[] =>
  values?.length ? [facet.rowsWithAny(values)] : [];

export function passesOf(scene: Scene, filter: FestivalFilter): Passes {
  const { index, ties } = scene;
  const { facets } = index;
  const { lat, lng, radiusKm, from, to } = filter;
  const hasCircle = lat !== undefined && lng !== undefined && radiusKm !== undefined;
  const genres = filter.genres?.map((typed) => findGenre(typed) ?? typed);
  return {
    when: [rowsAt(scene, filter.when)],
    location: [
      ...anyOf(facets.countries, filter.country),
      ...anyOf(facets.cities, filter.city ? [cityKey(filter.city)] : []),
      ...(hasCircle ? [rowsWithin(index.places, { lat, lng }, radiusKm)] : []),
    ],
    genres: anyOf(facets.genres, genres),
    dates: [
      ...(from ? [index.endDays.rowsBetween(dayNumber(from), Infinity)] : []),
      ...(to ? [index.startDays.rowsBetween(-Infinity, dayNumber(to))] : []),
      ...anyOf(facets.months, filter.months),
      ...anyOf(facets.usualMonths, filter.usualMonths),
    ],
    state: anyOf(facets.states, filter.state),
    friendsGoing: filter.friendsGoing ? [rowsAmong(scene, ties.friends)] : [],
    followedArtists: filter.followedArtists ? [rowsAmong(scene, ties.followed)] : [],
    hideSamples: filter.hideSamples ? [index.real] : [],
  };
}

export const matchesOf = ({ when, ...others }: Passes): Rows =>
  intersect([...when, ...Object.values(others).flat()]);
