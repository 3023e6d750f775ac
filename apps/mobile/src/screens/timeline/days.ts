import type { Festival, FestivalSet } from "@festival/shared/contract/catalog";
import {
  type FestivalClock,
  festivalDayOf,
  festivalDayStart,
} from "@festival/shared/rules/festival-time";
import { addDays, daysBetween, toIso } from "@festival/shared/time/zone";

/** Splits sets that are in time order by festival day, working out the zone once a day. */
export function setsByDay(
  sets: readonly FestivalSet[],
  clock: FestivalClock,
): Map<string, FestivalSet[]> {
  const days = new Map<string, FestivalSet[]>();
  for (let from = 0; from < sets.length; ) {
    const day = festivalDayOf(sets[from]!.startsAt, clock);
    const nextDayStart = toIso(festivalDayStart(addDays(day, 1), clock));
    let to = from + 1;
    while (to < sets.length && sets[to]!.startsAt < nextDayStart) to++;
    days.set(day, (days.get(day) ?? []).concat(sets.slice(from, to)));
    from = to;
  }
  return days;
}

/** A season of concerts would otherwise give a chip to each of its empty days. */
const MOST_DAYS_LISTED = 14;

/** The festival's own dates, and any other day that has something on it. */
export function festivalDays(
  { startDate, endDate }: Pick<Festival, "startDate" | "endDate">,
  busyDays: Iterable<string>,
): string[] {
  const length = startDate && endDate ? daysBetween(startDate, endDate) + 1 : 0;
  const dates =
    length > MOST_DAYS_LISTED ? [] : Array.from({ length }, (_, at) => addDays(startDate!, at));
  return [...new Set([...dates, ...busyDays])].sort();
}

/** Today during the festival; otherwise the next day that has something on it, or the first. */
export function openingDay(
  days: readonly string[],
  busyDays: readonly string[],
  today: string,
): string | undefined {
  if (days.includes(today)) return today;
  return busyDays.find((day) => day > today) ?? busyDays[0] ?? days[0];
}
