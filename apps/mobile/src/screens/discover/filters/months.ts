import { formatDate } from "@festival/shared/time/format";
import { format } from "date-fns/format";

// Months here are `YYYY-MM`.

export const monthAt = (nowMs: number): string => format(nowMs, "yyyy-MM");

export const monthOfYear = (month: string): number => Number(month.slice(5, 7));

export function addMonths(month: string, count: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 7);
}

export const yearFrom = (first: string, step: 1 | -1 = 1): string[] =>
  Array.from({ length: 12 }, (_, at) => addMonths(first, at * step));

/** "July", with the year when it is not the present one. */
export function monthLabel(month: string, nowMs: number, pattern: "MMM" | "MMMM" = "MMMM"): string {
  const isThisYear = month.slice(0, 4) === monthAt(nowMs).slice(0, 4);
  return formatDate(`${month}-01`, isThisYear ? pattern : `${pattern} yyyy`);
}

/** What is left of this summer, or else the next one. */
export function summerMonths(nowMs: number, latitude = 1): string[] {
  const summer = latitude < 0 ? [12, 1, 2] : [6, 7, 8];
  const ahead = yearFrom(monthAt(nowMs));
  const end = ahead.findIndex((month) => monthOfYear(month) === summer.at(-1));
  return ahead.slice(0, end + 1).slice(-summer.length);
}
