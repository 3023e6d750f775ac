import type { FestivalSet } from "../contract/catalog";
import { formatTime } from "../time/format";
import { momentInZone, toIso } from "../time/zone";
import { type FestivalClock, festivalDayOf } from "./festival-time";

type Span = Pick<FestivalSet, "startsAt" | "endsAt">;

/** A set's time as a poster gives it: a festival day, and two `HH:mm`. */
export interface Slot {
  day: string;
  start: string;
  end: string;
}

const DAY_MINUTES = 24 * 60;

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const slotOf = ({ startsAt, endsAt }: Span, clock: FestivalClock): Slot => ({
  day: festivalDayOf(startsAt, clock),
  start: formatTime(startsAt, clock.timezone),
  end: formatTime(endsAt, clock.timezone),
});

/** The small hours are in the day's night, and the end is the next time that the clock reads it. */
export function spanOf({ day, start, end }: Slot, { timezone, dayStartHour }: FestivalClock): Span {
  const from = minutesOf(start) + (minutesOf(start) < dayStartHour * 60 ? DAY_MINUTES : 0);
  const length = (minutesOf(end) - minutesOf(start) + DAY_MINUTES) % DAY_MINUTES;
  return {
    startsAt: toIso(momentInZone(day, from, timezone)),
    endsAt: toIso(momentInZone(day, from + length, timezone)),
  };
}
