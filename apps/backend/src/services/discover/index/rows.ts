import { EARTH_RADIUS_KM, type LatLng } from "@festival/shared/geo";
import { TypedFastBitSet } from "typedfastbitset";

/** Some of the index's festivals: one bit for each row. */
export type Rows = TypedFastBitSet;

const wordsFor = (rowCount: number): Uint32Array => new Uint32Array((rowCount >>> 5) + 1);

export const noRows = (rowCount: number): Rows => TypedFastBitSet.fromWords(wordsFor(rowCount));

export const intersect = ([first, ...others]: readonly [Rows, ...Rows[]]): Rows =>
  others.reduce((rows, other) => rows.intersection(other) as Rows, first.clone());

/** In order. It takes a fraction of the time of the library's `array`. */
export function listOf(rows: Rows): Int32Array {
  const { words } = rows;
  const list = new Int32Array(rows.size());
  for (let at = 0, next = 0; at < words.length; at++) {
    for (let word = words[at]! | 0; word !== 0; word &= word - 1) {
      list[next++] = (at << 5) + 31 - Math.clz32(word & -word);
    }
  }
  return list;
}

type Vector = [x: number, y: number, z: number];

/** On a sphere of radius one, where the date line and the poles are nothing special. */
export function toVector({ lat, lng }: LatLng): Vector {
  const [up, round] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
  return [Math.cos(up) * Math.cos(round), Math.cos(up) * Math.sin(round), Math.sin(up)];
}

/** Rises with great-circle distance and needs no trigonometry. `places` holds a vector a row. */
export function squaredChord(places: readonly number[], row: number, from: Vector): number {
  const x = places[row * 3]! - from[0];
  const y = places[row * 3 + 1]! - from[1];
  const z = places[row * 3 + 2]! - from[2];
  return x * x + y * y + z * z;
}

export function rowsWithin(places: readonly number[], centre: LatLng, radiusKm: number): Rows {
  const rowCount = places.length / 3;
  const from = toVector(centre);
  const angle = radiusKm / EARTH_RADIUS_KM;
  const reach = angle < Math.PI ? (2 * Math.sin(angle / 2)) ** 2 : Number.POSITIVE_INFINITY;
  const words = wordsFor(rowCount);
  // Setting bits without a branch is several times quicker than `add` in an `if`.
  for (let row = 0; row < rowCount; row++) {
    words[row >>> 5]! |= Number(squaredChord(places, row, from) <= reach) << row;
  }
  return TypedFastBitSet.fromWords(words);
}
