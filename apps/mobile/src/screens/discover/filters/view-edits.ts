import {
  type FestivalCounts,
  type FestivalFilter,
  FILTER_GROUPS,
  type FilterGroup,
} from "@festival/shared/contract/discover";
import { genreFamily } from "@festival/shared/genres";
import type { LatLng } from "@festival/shared/geo";
import { format } from "date-fns/format";
import { monthAt } from "./months";
import { type DiscoverView, paramsFromView, viewFromParams } from "./route-params";

export const GROUPS = Object.keys(FILTER_GROUPS) as FilterGroup[];

/** The view with one group's filters replaced, or removed. Nothing empty is left in it. */
export function withGroup(
  view: DiscoverView,
  group: FilterGroup,
  fields: DiscoverView = {},
): DiscoverView {
  const cleared = Object.fromEntries(FILTER_GROUPS[group].map((field) => [field, undefined]));
  const place = group === "location" ? undefined : view.place;
  return viewFromParams(paramsFromView({ ...view, ...cleared, place, ...fields }));
}

export const withoutFilters = ({ sort }: DiscoverView): DiscoverView => (sort ? { sort } : {});

/** Among coming festivals, dates that have gone by since they were chosen can match nothing. */
export function withoutPassedDates(view: DiscoverView, nowMs: number): DiscoverView {
  if (view.when) return view;
  const { from, to, months, usualMonths } = view;
  return withGroup(view, "dates", {
    usualMonths,
    months: months?.filter((month) => month >= monthAt(nowMs)),
    ...(!(to && to < format(nowMs, "yyyy-MM-dd")) && { from, to }),
  });
}

export const filterOf = ({ place: _place, sort: _sort, ...filter }: DiscoverView): FestivalFilter =>
  filter;

export const isGroupSet = (view: DiscoverView, group: FilterGroup): boolean =>
  FILTER_GROUPS[group].some((field) => view[field] !== undefined);

export const hasFilters = (view: DiscoverView): boolean =>
  GROUPS.some((group) => isGroupSet(view, group));

export const toggled = <Value>(values: readonly Value[] | undefined, value: Value): Value[] =>
  values?.includes(value) ? values.filter((other) => other !== value) : [...(values ?? []), value];

/** Choosing a member narrows its family down to it, and choosing a family takes in its members. */
export const genreToggled = (genres: readonly string[] | undefined, genre: string): string[] =>
  toggled(genres, genre).filter(
    (other) => other === genre || (other !== genreFamily(genre) && genreFamily(other) !== genre),
  );

const USUAL_RADIUS_KM = 250;

export const circleAround = (
  { lat, lng, name }: LatLng & { name?: string },
  radiusKm = USUAL_RADIUS_KM,
): DiscoverView => ({ lat, lng, radiusKm, place: name });

/** What each part of the filter sheet is given. */
export interface FilterPartProps {
  view: DiscoverView;
  /** Absent until they arrive, and with no connection. */
  counts: FestivalCounts | undefined;
  onChange(view: DiscoverView): void;
}
