export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO string or epoch milliseconds. */
export type Moment = string | number;

export const toMs = (moment: Moment): number =>
  typeof moment === "number" ? moment : Date.parse(moment);

export const toIso = (moment: Moment): string => new Date(moment).toISOString();

const clocks = new Map<string, Intl.DateTimeFormat>();

/**
 * Found by reading the zone's clock. @date-fns/tz asks Intl for the offset by name, which Hermes
 * does not give reliably, and then answers NaN.
 */
function offsetMsAt(timeZone: string, ms: number): number {
  if (!clocks.has(timeZone)) {
    const date = { year: "numeric", month: "2-digit", day: "2-digit" } as const;
    const time = { hour: "2-digit", minute: "2-digit", hour12: false } as const;
    clocks.set(timeZone, new Intl.DateTimeFormat("en-US", { timeZone, ...date, ...time }));
  }
  const [month, day, year, hour, minute] = clocks
    .get(timeZone)!
    .format(ms)
    .match(/\d+/g)!
    .map(Number);
  // Some engines write midnight as hour 24.
  const wallMs = Date.UTC(year!, month! - 1, day, hour! % 24, minute);
  return wallMs - Math.floor(ms / MINUTE_MS) * MINUTE_MS;
}

const OFFSET_CACHE_SIZE = 20_000;
const offsetCache = new Map<string, number>();

function offsetAtDayStart(timezone: string, utcDay: number): number {
  const key = `${timezone}${utcDay}`;
  let offset = offsetCache.get(key);
  if (offset === undefined) {
    if (offsetCache.size >= OFFSET_CACHE_SIZE) offsetCache.clear();
    offset = offsetMsAt(timezone, utcDay * DAY_MS);
    offsetCache.set(key, offset);
  }
  return offset;
}

// Asking Intl is slow for a timetable of thousands, and is needed only around a clock change.
function steadyOffsetMs(timezone: string, fromMs: number, toMs: number): number | undefined {
  const before = offsetAtDayStart(timezone, Math.floor(fromMs / DAY_MS));
  const after = offsetAtDayStart(timezone, Math.floor(toMs / DAY_MS) + 1);
  return before === after ? before : undefined;
}

/** What a clock in the zone reads, as `YYYY-MM-DDTHH:mm`. */
export function wallClock(moment: Moment, timezone: string): string {
  const ms = toMs(moment);
  const offsetMs = steadyOffsetMs(timezone, ms, ms) ?? offsetMsAt(timezone, ms);
  return toIso(ms + offsetMs).slice(0, 16);
}

export const dateInZone = (moment: Moment, timezone: string): string =>
  wallClock(moment, timezone).slice(0, 10);

/** Epoch milliseconds at which a clock in the zone reads `minutes` past midnight on `date`. */
export function momentInZone(date: string, minutes: number, timezone: string): number {
  const wallMs = Date.parse(date) + minutes * MINUTE_MS;
  const offsetMs = steadyOffsetMs(timezone, wallMs - DAY_MS, wallMs + DAY_MS);
  if (offsetMs !== undefined) return wallMs - offsetMs;
  // A repeated hour means its first time; a skipped one moves forward.
  const [before, after] = [-DAY_MS, DAY_MS].map(
    (shift) => wallMs - offsetMsAt(timezone, wallMs + shift),
  );
  const readsRight = (ms: number): boolean => ms + offsetMsAt(timezone, ms) === wallMs;
  return !readsRight(before!) && readsRight(after!) ? after! : before!;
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
