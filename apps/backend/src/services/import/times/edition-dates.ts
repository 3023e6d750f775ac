import { daysBetween } from "@festival/shared/time/zone";
import { memoize } from "../../collections";
import { quote, RowProblem } from "../findings";
import { dayLabel } from "./festival-days";
import {
  type DateOrder,
  type DateParts,
  inOrder,
  ORDER_ADVICE,
  parseDate,
  provenOrder,
  weekdayOf,
  wholeDate,
} from "./parse-date";
import { parseTime, rangeHalves } from "./parse-time";

type DateCells = Partial<Record<"start" | "end" | "year" | "name", string>>;

export interface EditionDates {
  startDate?: string;
  endDate?: string;
  /** From a start such as "July 2027". */
  usualMonth?: number;
}

const NOT_ANNOUNCED = /^(?:t\.?b\.?[acd]\.?|to be \w+|unknown|not announced|\?+)$/i;
const LONGEST_DAYS = 366;

const dateIn = (text: string): DateParts[] | undefined => parseDate(text) ?? parseTime(text)?.date;

/** "9–11 July 2027" and "July 9-11, 2027": each half lends the other what it lacks. */
function rangeIn(text: string): [DateParts[], DateParts[]] | undefined {
  for (const halves of rangeHalves(text)) {
    const [from, to] = halves.map((half) => {
      const [, day, year] = /^(\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/.exec(half) ?? [];
      return year ? [{ day: Number(day), year: Number(year) }] : dateIn(half);
    });
    if (!from?.[0]?.day || !to?.[0]?.day || !(from[0].month ?? to[0].month)) continue;
    const lend = (parts: DateParts, other: DateParts) => ({
      ...parts,
      month: parts.month ?? other.month,
      order: parts.month ? parts.order : other.order,
    });
    const withMonths = (own: DateParts[], other: DateParts[]) =>
      own[0]!.month ? own : other.map((parts) => lend(own[0]!, parts));
    return [withMonths(from, to), withMonths(to, from)];
  }
  return undefined;
}

/** Reads the dates of one file's festivals. One 25/06/2027 settles every 01/02/2027. */
export class EditionDateReader {
  private readonly parse = memoize((text): [DateParts[]?, DateParts[]?] => {
    // Without a year, "9-11 July" would pass for 9 July 2011.
    const isRange = /^(?:\p{L}+\.? \d\d? ?[–—-] ?\d\d?|\d\d? ?[–—-] ?\d\d? \p{L}+\.?)$/u.test(text);
    const single = isRange ? undefined : dateIn(text);
    return single ? [single] : (rangeIn(text) ?? []);
  });
  private readonly order: DateOrder | undefined;

  constructor(rows: readonly DateCells[], order: DateOrder | undefined) {
    const texts = rows.flatMap(({ start = "", end = "" }) => [start, end]);
    this.order = order ?? provenOrder(texts.flatMap(this.parse));
  }

  read(cells: DateCells): EditionDates {
    const [startText, endText] = [cells.start, cells.end].map((text) =>
      text && !NOT_ANNOUNCED.test(text) ? text : undefined,
    );
    if (!startText) {
      if (endText) throw new RowProblem("has an end but no start");
      return {};
    }
    const [start, rangeEnd] = this.readingsOf(startText);
    const end = endText ? this.readingsOf(endText)[0] : rangeEnd;
    if (!start[0]!.day) return { usualMonth: start[0]!.month };
    if (!start[0]!.month || (end && !end[0]!.day)) {
      throw new RowProblem(
        `has ${quote(start[0]!.month ? endText! : startText)}, which is not a whole date`,
      );
    }

    const yearText = cells.year ?? /\b(?:19|20)\d\d\b/.exec(cells.name ?? "")?.[0];
    const year = start[0]!.year ?? end?.[0]?.year ?? Number(yearText);
    if (!year)
      throw new RowProblem(`has no year in ${quote(startText)}. Give one with --set year=YYYY`);

    const spans = start.flatMap((first) => {
      const last = end && (inOrder(end, first.order)[0] as DateParts);
      return spanOf(first, last, year) ?? [];
    });
    const possible = spans.filter(({ startDate, endDate = startDate }) => {
      const days = daysBetween(startDate, endDate);
      return days >= 0 && days <= LONGEST_DAYS;
    });
    const [span, other] = possible;
    if (span && (!other || other.startDate === span.startDate)) return span;
    if (span && other) {
      const choices = `${dayLabel(span.startDate)} or ${dayLabel(other.startDate)}`;
      throw new RowProblem(
        `starts on ${quote(startText)}, which could be ${choices}. ${ORDER_ADVICE}`,
      );
    }
    if (!spans[0]) throw new RowProblem(`has a date or weekday that ${year} does not have`);
    const isBackwards = spans[0].endDate! < spans[0].startDate;
    throw new RowProblem(isBackwards ? "ends before it starts" : "lasts over a year");
  }

  private readingsOf(text: string): [DateParts[], DateParts[]?] {
    const [first, last] = this.parse(text);
    if (!first) throw new RowProblem(`has ${quote(text)}, which is not a date such as 2027-07-09`);
    return [inOrder(first, this.order), last && inOrder(last, this.order)];
  }
}

function spanOf(
  first: DateParts,
  last: DateParts | undefined,
  year: number,
): { startDate: string; endDate?: string } | undefined {
  const dateOf = (parts: DateParts, fallbackYear: number) => {
    const date = wholeDate({ ...parts, year: parts.year ?? fallbackYear });
    return date && (parts.weekday ?? weekdayOf(date)) === weekdayOf(date) ? date : undefined;
  };
  const spansNewYear = first.month === 12 && last?.month === 1;
  const startYear = spansNewYear && !first.year && last.year ? year - 1 : year;
  const startDate = dateOf(first, startYear);
  const endDate = last && dateOf(last, startYear + Number(spansNewYear));
  return startDate && (!last || endDate) ? { startDate, endDate } : undefined;
}
