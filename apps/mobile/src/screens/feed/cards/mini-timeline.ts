import type { FestivalSet } from "@festival/shared/contract/catalog";
import type { PlannedSet } from "@festival/shared/contract/feed";
import {
  type FestivalClock,
  festivalDayOf,
  festivalDayStart,
} from "@festival/shared/rules/festival-time";
import { clashes } from "@festival/shared/rules/sets";
import { HOUR_MS, toMs } from "@festival/shared/time/zone";

/** The card's fits are the server's, and my picks on this phone may be newer. */
export const refitted = (sets: readonly PlannedSet[], mine: readonly FestivalSet[]): PlannedSet[] =>
  sets.map((set) => {
    if (mine.some(({ id }) => id === set.id)) return { ...set, fit: "match" };
    const isClash = mine.some((pick) => clashes(pick, { ...set, cancelled: false }));
    return { ...set, fit: isClash ? "clash" : "free" };
  });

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
