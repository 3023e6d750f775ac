import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { parseISO } from "date-fns/parseISO";
import { DAY_MS, HOUR_MS, MINUTE_MS, type Moment, toMs, wallClock } from "./zone";

/** Formats a plain date with a date-fns pattern. It reads the same on a phone in any zone. */
export const formatDate = (date: string, pattern: string): string =>
  format(parseISO(date), pattern);

/** "Fri 9" */
export const formatDay = (date: string): string => formatDate(date, "EEE d");

/** "July" for 7. */
export const monthName = (month: number, pattern: "MMM" | "MMMM" = "MMMM"): string =>
  format(new Date(2000, month - 1), pattern);

/** "9–11 Jul", "30 Jul – 2 Aug"; or with `long`, "9–11 July 2027". */
export function formatDateRange(start: string, end: string, { long = false } = {}): string {
  const dayAndMonth = long ? "d MMMM" : "d MMM";
  const full = long ? `${dayAndMonth} yyyy` : dayAndMonth;
  const last = formatDate(end, full);
  if (start === end) return last;
  if (start.slice(0, 7) === end.slice(0, 7)) return `${formatDate(start, "d")}–${last}`;
  const sameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${formatDate(start, sameYear ? dayAndMonth : full)} – ${last}`;
}

/** "21:00" */
export const formatTime = (moment: Moment, timezone: string): string =>
  wallClock(moment, timezone).slice(11);

/** "21:00–22:30" */
export const formatTimeRange = (
  span: { startsAt: Moment; endsAt: Moment },
  timezone: string,
): string => `${formatTime(span.startsAt, timezone)}–${formatTime(span.endsAt, timezone)}`;

/** "45 min", "2 h", "2 h 15 min" */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "12 min ago", "3 h ago", "2 days ago" */
export function formatAge(moment: Moment, nowMs: number): string {
  const ageMs = nowMs - toMs(moment);
  if (ageMs < MINUTE_MS) return "just now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return formatDistanceStrict(toMs(moment), nowMs, { addSuffix: true });
}
