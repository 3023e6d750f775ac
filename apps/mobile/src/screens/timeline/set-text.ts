import type { FestivalSet } from "@festival/shared/contract/catalog";
import type { AlertMinutes } from "@festival/shared/contract/plans";
import { type FestivalClock, festivalDayOf } from "@festival/shared/rules/festival-time";
import { progressOf } from "@festival/shared/rules/sets";
import { formatDay, formatMinutes, formatTimeRange } from "@festival/shared/time/format";
import { HOUR_MS, MINUTE_MS, toMs } from "@festival/shared/time/zone";

const COUNTDOWN_FROM_MS = 2 * HOUR_MS;

const timeUntil = (moment: string, nowMs: number): string =>
  formatMinutes(Math.ceil((toMs(moment) - nowMs) / MINUTE_MS));

/** "Past", "38 min left", "In 25 min" or "Upcoming". */
export function progressText(set: FestivalSet, nowMs: number): string {
  const progress = progressOf(set, nowMs);
  if (progress === "past") return "Past";
  if (progress === "live") return `${timeUntil(set.endsAt, nowMs)} left`;
  const isSoon = toMs(set.startsAt) - nowMs <= COUNTDOWN_FROM_MS;
  return isSoon ? `In ${timeUntil(set.startsAt, nowMs)}` : "Upcoming";
}

/** "Fri 9 · 21:00–22:30" */
export const dayAndTimeText = (set: FestivalSet, clock: FestivalClock): string =>
  `${formatDay(festivalDayOf(set.startsAt, clock))} · ${formatTimeRange(set, clock.timezone)}`;

export const alertText = (minutes: AlertMinutes): string =>
  minutes === 0 ? "At the start" : `${minutes} min before`;
