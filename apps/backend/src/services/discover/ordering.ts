import { invalidField } from "../../errors";
import type { CatalogIndex } from "./index/catalog-index";

/** A festival's place in a list: by rank, then by date, then by id. It does not depend on rows. */
export interface Position {
  rank: number;
  date: number;
  id: number;
}

export interface Order {
  /** Lower comes first. Without it, the date decides. */
  rankOf?(row: number): number;
  latestFirst?: boolean;
  /** Undated festivals follow the dated, by usual month from this one (1 to 12) on. */
  firstMonth: number;
}

const AFTER_EVERY_DAY = 1_000_000;
/** Room for any popularity, which orders the festivals of one day. */
const DAY_STEP = 2 ** 32;

function dateKey(index: CatalogIndex, row: number, { latestFirst, firstMonth }: Order): number {
  let day = index.startDays.values[row]! * (latestFirst ? -1 : 1);
  if (Number.isNaN(day)) {
    const month = index.usualMonths[row]!;
    day = AFTER_EVERY_DAY + (month > 0 ? (month - firstMonth + 12) % 12 : 12);
  }
  return day * DAY_STEP - index.popularity[row]!;
}

const compare = (rank: number, date: number, id: number, other: Position): number =>
  rank - other.rank || date - other.date || id - other.id;

/** The first `count` of the rows that come after a position, in one pass and without sorting all. */
export function firstInOrder(
  index: CatalogIndex,
  rows: Int32Array,
  order: Order,
  count: number,
  after?: Position,
): Position[] {
  const best: Position[] = [];
  let worst: Position | undefined;
  for (let step = 0; step < rows.length; step++) {
    const row = rows[order.latestFirst ? rows.length - 1 - step : step]!;
    const rank = order.rankOf ? order.rankOf(row) : 0;
    if (worst && rank > worst.rank) continue;
    const date = dateKey(index, row, order);
    const id = index.ids[row]!;
    if (worst && compare(rank, date, id, worst) > 0) continue;
    if (after && compare(rank, date, id, after) <= 0) continue;
    const place = best.findLastIndex((other) => compare(rank, date, id, other) > 0) + 1;
    best.splice(place, 0, { rank, date, id });
    if (best.length > count) best.pop();
    worst = best[count - 1];
  }
  return best;
}

export const monthOf = (nowMs: number): number => new Date(nowMs).getUTCMonth() + 1;

/** It carries the first month, so that a list read across the turn of a month keeps its order. */
export const writeCursor = ({ rank, date, id }: Position, { firstMonth }: Order): string =>
  [rank, date, id, firstMonth].join("_");

export function readCursor(cursor: string): { after: Position; firstMonth: number } {
  const parts = cursor.split("_").map(Number);
  if (parts.length !== 4 || !parts.every(Number.isFinite)) {
    throw invalidField("cursor", "Use the nextCursor of the page before");
  }
  const [rank, date, id, firstMonth] = parts as [number, number, number, number];
  return { after: { rank, date, id }, firstMonth };
}
