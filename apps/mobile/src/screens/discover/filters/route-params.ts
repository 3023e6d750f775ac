import {
  FESTIVAL_SORTS,
  type FestivalFilter,
  type FestivalSort,
  festivalFilterSchema,
} from "@festival/shared/contract/discover";
import { LIMITS } from "@festival/shared/limits";
import { z } from "zod";

/** All that decides what Discover lists. It lives in the route, so a link reproduces it. */
export interface DiscoverView extends FestivalFilter {
  /** The name of the circle's centre. */
  place?: string;
  sort?: FestivalSort;
}

export type RouteParams = Record<string, string | string[] | undefined>;

const FIELDS = {
  ...festivalFilterSchema.shape,
  place: z.string().max(LIMITS.searchLength),
  sort: z.enum(FESTIVAL_SORTS),
};
const FIELD_NAMES = Object.keys(FIELDS) as (keyof DiscoverView)[];

const isDefault = (value: unknown): boolean =>
  ["", "false", "upcoming", "soonest"].includes(String(value ?? ""));

/** Links get cut short and edited by hand: what makes no sense is dropped, and the rest applies. */
export function viewFromParams(params: RouteParams): DiscoverView {
  const entries = FIELD_NAMES.filter((name) => !isDefault(params[name]))
    .map((name) => [name, FIELDS[name].safeParse(String(params[name])).data])
    .filter(([, value]) => !isDefault(value));
  const { lat, lng, radiusKm, place, ...view }: DiscoverView = Object.fromEntries(entries);
  if (view.from && view.to && view.to < view.from) [view.from, view.to] = [view.to, view.from];
  const hasCircle = lat !== undefined && lng !== undefined && radiusKm !== undefined;
  return hasCircle ? { ...view, lat, lng, radiusKm, ...(place && { place }) } : view;
}

/** Names every field, because `setParams` keeps those that it is not given. */
export const paramsFromView = (view: DiscoverView): Record<string, string | undefined> =>
  Object.fromEntries(
    FIELD_NAMES.map((name) => [name, isDefault(view[name]) ? undefined : String(view[name])]),
  );

/** Empty for the default view. */
const queryStringOf = (view: DiscoverView): string =>
  Object.entries(paramsFromView(view))
    .flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []))
    .join("&");

/** A link to Discover with exactly these filters: `discoverHref({ genres: ["techno"] })`. */
export const discoverHref = (view: DiscoverView): `/?${string}` => `/?${queryStringOf(view)}`;
