import { tzOffset } from "@date-fns/tz";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO string or epoch milliseconds. */
export type Moment = string | number;

export const toMs = (moment: Moment): number =>
  typeof moment === "number" ? moment : Date.parse(moment);

export const toIso = (moment: Moment): string => new Date(moment).toISOString();

const OFFSET_CACHE_SIZE = 20_000;
const offsetCache = new Map<string, number>();

function offsetAtDayStart(timezone: string, utcDay: number): number {
  const key = `${timezone}${utcDay}`;
  let offset = offsetCache.get(key);
  if (offset === undefined) {
    if (offsetCache.size >= OFFSET_CACHE_SIZE) offsetCache.clear();
    offset = tzOffset(timezone, new Date(utcDay * DAY_MS));
    offsetCache.set(key, offset);
  }
  return offset;
}

// Asking Intl is slow for a timetable of thousands, and is needed only around a clock change.
function steadyOffsetMs(timezone: string, fromMs: number, toMs: number): number | undefined {
  const before = offsetAtDayStart(timezone, Math.floor(fromMs / DAY_MS));
  const after = offsetAtDayStart(timezone, Math.floor(toMs / DAY_MS) + 1);
  return before === after ? before * MINUTE_MS : undefined;
}

/** What a clock in the zone reads, as `YYYY-MM-DDTHH:mm`. */
export function wallClock(moment: Moment, timezone: string): string {
  const ms = toMs(moment);
  const offsetMs = steadyOffsetMs(timezone, ms, ms) ?? tzOffset(timezone, new Date(ms)) * MINUTE_MS;
  return toIso(ms + offsetMs).slice(0, 16);
}

export const dateInZone = (moment: Moment, timezone: string): string =>
  wallClock(moment, timezone).slice(0, 10);

/**
 * Epoch milliseconds at which a clock in the zone reads `minutes` past midnight on `date`. Around a
 * clock change, a repeated time is its first, and a skipped one moves forward.
 */
export function momentInZone(date: string, minutes: number, timezone: string): number {
  const wallMs = Date.parse(date) + minutes * MINUTE_MS;
  const offsetMs = steadyOffsetMs(timezone, wallMs - DAY_MS, wallMs + DAY_MS);
  if (offsetMs !== undefined) return wallMs - offsetMs;
  // Not TZDate: which of a repeated hour it gives depends on the zone of the machine.
  const offsetAt = (ms: number): number => tzOffset(timezone, new Date(ms)) * MINUTE_MS;
  const before = offsetAt(wallMs - DAY_MS);
  const fitting = [before, offsetAt(wallMs + DAY_MS)].find(
    (offset) => offsetAt(wallMs - offset) === offset,
  );
  return wallMs - (fitting ?? before);
}

export const addDays = (date: string, days: number): string =>
  toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export function isTimezone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
