import type { LatLng } from "@festival/shared/geo";

export interface Outline {
  id: number;
  corners: [lng: number, lat: number][];
  west: number;
  east: number;
  south: number;
  north: number;
}

const OUTLINES = (require("./data/outlines.generated.json") as number[][]).map(
  (ring, id): Outline => {
    const lngs = ring.filter((_, at) => at % 2 === 0);
    const lats = ring.filter((_, at) => at % 2 === 1);
    return {
      id,
      corners: lngs.map((lng, at) => [lng, lats[at]!]),
      west: Math.min(...lngs),
      east: Math.max(...lngs),
      south: Math.min(...lats),
      north: Math.max(...lats),
    };
  },
);

/** Islands smaller than this share of the view would be specks. */
const SMALLEST_SHARE = 1 / 120;

/** The outlines within `reach` degrees. `turn` is -1 or 1 for those beyond the date line. */
export const outlinesNear = (
  { lat, lng }: LatLng,
  reach: number,
): { outline: Outline; turn: number }[] =>
  [-1, 0, 1].flatMap((turn) =>
    OUTLINES.filter(
      ({ west, east, south, north }) =>
        east + turn * 360 >= lng - reach &&
        west + turn * 360 <= lng + reach &&
        north >= lat - reach &&
        south <= lat + reach &&
        east - west + (north - south) >= reach * SMALLEST_SHARE,
    ).map((outline) => ({ outline, turn })),
  );
