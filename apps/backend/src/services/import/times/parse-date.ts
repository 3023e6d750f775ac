import type { ReadingOptions } from "@festival/shared/contract/imports";
import { foldName } from "@festival/shared/names/fold";
import { addDays } from "@festival/shared/time/zone";
import { monthNamed, weekdayNamed } from "./calendar-words";

export type DateOrder = NonNullable<ReadingOptions["dateOrder"]>;

/** As much of a date as was written. */
export interface DateParts {
  year?: number;
  month?: number;
  day?: number;
  weekday?: number;
  /** 2 for "Day 2". */
  festivalDay?: number;
  /** How this reading took two numbers that could each be the month. */
  order?: DateOrder;
}

export const LONGEST_TIME_TEXT = 100;
const FILLER = /^(?:st|nd|rd|th|er|of|the|on|at|de|le|den|am|um|feira|night|evening|daytime)$/;
const SPREADSHEET_EPOCH = "1899-12-30";

const fullYear = (year: number): number => (year >= 100 ? year : year + (year < 60 ? 2000 : 1900));

export function partsOf(date: string): DateParts {
  const [year, month, day] = date.split("-").map(Number);
  return { year, month, day };
}

/** `YYYY-MM-DD`, if the parts make a whole date that exists. */
export function wholeDate({ year, month, day }: DateParts): string | undefined {
  if (!year || !month || !day || year < 1900 || year > 2999) return undefined;
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && day <= 31
    ? date.toISOString().slice(0, 10)
    : undefined;
}

export const weekdayOf = (date: string): number => new Date(date).getUTCDay();

const isPossible = ({ year, month, day }: DateParts): boolean =>
  wholeDate({ year: year ?? 2000, month: month ?? 1, day: day ?? 1 }) !== undefined;

function readNumbers(digits: string[], namedMonth: number | undefined): DateParts[] {
  const yearAt = digits.findIndex((number) => number.length === 4);
  const year = yearAt === -1 ? undefined : Number(digits[yearAt]);
  const [first, second, third, ...more] = digits.filter((_, at) => at !== yearAt).map(Number);
  const withShortYear = (short: number | undefined) =>
    short === undefined ? year : fullYear(short);

  if (namedMonth) {
    if (third !== undefined || (year && second !== undefined)) return [];
    return [{ year: withShortYear(second), month: namedMonth, day: first }];
  }
  if (more.length > 0 || (year && third !== undefined)) return [];
  if (second === undefined) {
    if (year || first === undefined) return [{ year, month: first }];
    if (digits[0]!.length === 8) return readNumbers(digits[0]!.match(/^\d{4}|\d\d/g)!, undefined);
    return [digits[0]!.length === 5 ? partsOf(addDays(SPREADSHEET_EPOCH, first)) : { day: first }];
  }
  if (yearAt === 0) return [{ year, month: first, day: second }];
  return [
    { year: withShortYear(third), month: second, day: first, order: "dmy" },
    { year: withShortYear(third), month: first, day: second, order: "mdy" },
  ];
}

/**
 * Each way to read a date: two for 01/02/2027, one for most, undefined for what is no date.
 * Parts that were not written stay open: "Friday", "26.7." and "July 2027" are all dates here.
 */
export function parseDate(text: string): DateParts[] | undefined {
  if (text.length > LONGEST_TIME_TEXT) return undefined;
  const folded = foldName(text);
  const numbered = /^(?:day|tag|jour|dia|dag) ?(\d\d?)(?: (.+))?$/.exec(folded);
  if (numbered)
    return numbered[2] ? parseDate(numbered[2]) : [{ festivalDay: Number(numbered[1]) }];

  const digits = folded.match(/\d+/g) ?? [];
  const words = (folded.match(/[a-z]+/g) ?? []).filter((word) => !FILLER.test(word));
  if (words.length > 2 || digits.length + words.length === 0) return undefined;
  // "mar" is March, unless the month is given otherwise or it stands alone, as Tuesday does.
  const mayBeMonth = (word: string) =>
    weekdayNamed(word) === undefined || (digits.length > 0 && !/\d[./-]\d/.test(text));
  const monthAt = words.findLastIndex((word) => monthNamed(word) && mayBeMonth(word));
  const [weekdayWord, extraWord] = words.filter((_, at) => at !== monthAt);
  const weekday = weekdayWord ? weekdayNamed(weekdayWord) : undefined;
  if (extraWord || (weekdayWord && weekday === undefined)) return undefined;

  const readings = readNumbers(digits, monthAt === -1 ? undefined : monthNamed(words[monthAt]!))
    .filter(isPossible)
    .map((parts) => ({ ...parts, weekday }));
  // Nobody writes the month first with dots, and 07/07 needs no choice.
  const isSettled = /\d\. ?\d/.test(text) || readings[0]?.day === readings[0]?.month;
  if (readings.length === 2 && isSettled) return [{ ...readings[0], order: undefined }];
  return readings.length > 0 ? readings : undefined;
}

/** The order that a file's other dates prove, as 25/06/2027 does, unless they disagree. */
export function provenOrder(dates: Iterable<DateParts[] | undefined>): DateOrder | undefined {
  const orders = new Set<DateOrder>();
  for (const readings of dates) {
    if (readings?.length === 1 && readings[0]!.order) orders.add(readings[0]!.order);
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

export const inOrder = (readings: DateParts[], order: DateOrder | undefined): DateParts[] =>
  order && readings.length > 1 ? readings.filter((parts) => parts.order === order) : readings;

export const ORDER_ADVICE = "Say which with --date-order dmy or --date-order mdy";
