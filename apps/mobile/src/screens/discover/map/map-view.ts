import type { LatLng } from "@festival/shared/geo";
import type { City } from "./cities";

export const MAP_HEIGHT = 200;

const KM_PER_DEGREE = 111.2;
/** Beyond these, the outlines are too coarse, or the world too small, to be of use. */
const SPAN_LIMITS = { least: 0.25, most: 180 };
const FURTHEST_LATITUDE = 82;

/** What the map is given on every platform. The circle's centre is the map's centre. */
export interface MapCanvasProps {
  width: number;
  centre: LatLng;
  radiusKm: number;
  /** The zoom: as many degrees of longitude as would fit in the map's height. */
  span: number;
  points: readonly (LatLng & { count: number })[];
  /** Largest first, to be named where there is room. */
  cities: readonly City[];
  onChange(centre: LatLng, span: number): void;
}

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export const clampSpan = (span: number): number => clamp(span, SPAN_LIMITS.least, SPAN_LIMITS.most);

/** How much shorter a degree of longitude is here than at the equator. */
export const shrinkAt = ({ lat }: LatLng): number =>
  Math.cos((clamp(lat, -FURTHEST_LATITUDE, FURTHEST_LATITUDE) * Math.PI) / 180);

export const spanInKm = (span: number, centre: LatLng): number =>
  span * KM_PER_DEGREE * shrinkAt(centre);

export const spanToFit = (radiusKm: number, centre: LatLng): number =>
  clampSpan((radiusKm * 2.6) / spanInKm(1, centre));

/** Back on the map after any amount of dragging, and short enough for a link. */
export const settled = ({ lat, lng }: LatLng): LatLng => ({
  lat: Number(clamp(lat, -FURTHEST_LATITUDE, FURTHEST_LATITUDE).toFixed(3)),
  lng: Number((lng - 360 * Math.round(lng / 360)).toFixed(3)),
});
