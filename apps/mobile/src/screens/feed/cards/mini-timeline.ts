import type { PlannedSet } from "@festival/shared/contract/feed";
import {
  type FestivalClock,
  festivalDayOf,
  festivalDayStart,
} from "@festival/shared/rules/festival-time";
import { HOUR_MS, toMs } from "@festival/shared/time/zone";

export interface TimelineDay {
  day: string;
  /** `start` and `length` are fractions of the row. */
  blocks: { set: PlannedSet; start: number; length: number }[];
}

/** So that a single set does not fill its row. */
const SHORTEST_AXIS_MS = 6 * HOUR_MS;

/** A row for each festival day, all on one axis, so that an early night looks like one. */
export function timelineDays(sets: readonly PlannedSet[], clock: FestivalClock): TimelineDay[] {
  const placed = sets.map((set) => {
    const day = festivalDayOf(set.startsAt, clock);
    const dayStartMs = festivalDayStart(day, clock);
    return { set, day, from: toMs(set.startsAt) - dayStartMs, to: toMs(set.endsAt) - dayStartMs };
  });
  const first = Math.min(...placed.map(({ from }) => from));
  const axisMs = Math.max(SHORTEST_AXIS_MS, ...placed.map(({ to }) => to - first));
  return [...new Set(placed.map(({ day }) => day))].map((day) => ({
    day,
    blocks: placed
      .filter((each) => each.day === day)
      .map(({ set, from, to }) => ({
        set,
        start: (from - first) / axisMs,
        length: (to - from) / axisMs,
      })),
  }));
}
