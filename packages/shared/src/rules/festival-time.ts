import type { Festival } from "../contract/catalog";
import { addDays, type Moment, momentInZone, toIso, toMs, wallClock } from "../time/zone";

export const DEFAULT_DAY_START_HOUR = 6;

export type FestivalClock = Pick<Festival, "timezone" | "dayStartHour">;

/** The day that a moment is listed under: the small hours belong to the night before. */
export function festivalDayOf(moment: Moment, { timezone, dayStartHour }: FestivalClock): string {
  const wall = wallClock(moment, timezone);
  const date = wall.slice(0, 10);
  return Number(wall.slice(11, 13)) < dayStartHour ? addDays(date, -1) : date;
}

/** Epoch milliseconds at which a festival day begins. */
export const festivalDayStart = (day: string, { timezone, dayStartHour }: FestivalClock): number =>
  momentInZone(day, dayStartHour * 60, timezone);

type FestivalSpan = Pick<Festival, "startsAt" | "endsAt">;

/** A festival ends once its last date has passed in its zone and its last set is over. */
export function festivalSpan(
  { startDate, endDate, timezone }: Pick<Festival, "startDate" | "endDate" | "timezone">,
  lastSetEndsAt: string | null,
): FestivalSpan {
  if (!startDate || !endDate) return { startsAt: null, endsAt: null };
  const lastDatePassed = momentInZone(addDays(endDate, 1), 0, timezone);
  return {
    startsAt: toIso(momentInZone(startDate, 0, timezone)),
    endsAt: toIso(lastSetEndsAt ? Math.max(lastDatePassed, toMs(lastSetEndsAt)) : lastDatePassed),
  };
}

export const hasEnded = ({ endsAt }: Pick<Festival, "endsAt">, nowMs: number): boolean =>
  endsAt !== null && toMs(endsAt) <= nowMs;

export const isOnNow = (festival: FestivalSpan, nowMs: number): boolean =>
  festival.startsAt !== null && toMs(festival.startsAt) <= nowMs && !hasEnded(festival, nowMs);
