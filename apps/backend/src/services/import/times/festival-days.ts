import type { Festival } from "@festival/shared/contract/catalog";
import { formatDate, formatDateRange } from "@festival/shared/time/format";
import { addDays, daysBetween } from "@festival/shared/time/zone";
import { quote, RowProblem } from "../findings";
import { type DateParts, ORDER_ADVICE, partsOf, weekdayOf, wholeDate } from "./parse-date";

/** Room for a warm-up party, but not for the festival's other weekend. */
const DAYS_AROUND = 3;

export const dayLabel = (date: string): string => formatDate(date, "EEE d MMM yyyy");

/** Settles which date a timetable's "Friday" or "26.7." is, by the festival's own dates. */
export class FestivalDays {
  private readonly days: { date: string; parts: DateParts; daysOutside: number }[] = [];

  constructor(
    private readonly festival: Pick<Festival, "startDate" | "endDate">,
    private readonly weekOf?: string,
  ) {
    const { startDate, endDate } = festival;
    const first = startDate ? addDays(startDate, -DAYS_AROUND) : weekOf;
    const last = endDate ? addDays(endDate, DAYS_AROUND) : weekOf && addDays(weekOf, 6);
    for (let date = first; date && date <= last!; date = addDays(date, 1)) {
      const sinceStart = daysBetween(startDate ?? first!, date);
      const daysOutside = Math.max(0, -sinceStart, daysBetween(endDate ?? last!, date));
      const parts = { ...partsOf(date), weekday: weekdayOf(date), festivalDay: sinceStart + 1 };
      this.days.push({ date, parts, daysOutside });
    }
  }

  /** The day of a row that names none. */
  get onlyDay(): string | undefined {
    const { startDate, endDate } = this.festival;
    return (startDate === endDate && startDate) || undefined;
  }

  resolve(readings: DateParts[], text: string): string {
    const written = readings[0]!;
    if (written.day === undefined && written.weekday === undefined && !written.festivalDay) {
      throw new RowProblem(`has ${quote(text)}, which names no day`);
    }
    const [date, other] = this.candidates(readings);
    if (!date) throw new RowProblem(this.whyNone(readings, text));
    if (!other) return date;
    const advice =
      readings.length > 1
        ? ORDER_ADVICE
        : `Write the date, or give the week with --week-of ${other}`;
    throw new RowProblem(
      `has ${quote(text)}, which could be ${dayLabel(date)} or ${dayLabel(other)}. ${advice}`,
    );
  }

  private candidates(readings: DateParts[]): string[] {
    if (!this.festival.startDate && readings[0]!.year) {
      return readings.flatMap((reading) => {
        const date = wholeDate(reading);
        return date && (reading.weekday ?? weekdayOf(date)) === weekdayOf(date) ? date : [];
      });
    }
    const { weekOf } = this;
    const fitting = this.days.filter(({ date, parts }) =>
      readings.some((reading) => {
        const isInWeek = !weekOf || reading.day || (date >= weekOf && date < addDays(weekOf, 7));
        const fields = ["year", "month", "day", "weekday", "festivalDay"] as const;
        return (
          isInWeek && fields.every((field) => (reading[field] ?? parts[field]) === parts[field])
        );
      }),
    );
    const nearest = Math.min(...fitting.map(({ daysOutside }) => daysOutside));
    return fitting.filter(({ daysOutside }) => daysOutside === nearest).map(({ date }) => date);
  }

  private whyNone(readings: DateParts[], text: string): string {
    const { startDate, endDate } = this.festival;
    const withoutWeekday = readings.map((reading) => ({ ...reading, weekday: undefined }));
    const [meant] = readings[0]!.day ? this.candidates(withoutWeekday) : [];
    if (meant) return `has ${quote(text)}, but that date is ${dayLabel(meant)}`;
    if (!startDate || !endDate) {
      return `has ${quote(text)}, and the festival has no dates to place it. Give its first day with --week-of YYYY-MM-DD`;
    }
    const dates = formatDateRange(startDate, endDate, { long: true });
    return `is on ${quote(text)}, but the festival is on ${dates}`;
  }
}
