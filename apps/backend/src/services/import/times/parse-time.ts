import { type DateParts, LONGEST_TIME_TEXT, parseDate } from "./parse-date";

export interface ClockTime {
  /** Past midnight. 25:00 is 1500. */
  minutes: number;
  /** "open" is 7:30 or 11:00, which alone could be morning or evening. */
  style: "24h" | "am/pm" | "open";
  /** East of UTC, when written. */
  offsetMinutes?: number;
}

/** A cell that may hold a day, a clock time, or both. */
export interface WrittenTime {
  date?: DateParts[];
  clock?: ClockTime;
}

const ZONE = String.raw`(?: ?(?<utc>z|utc|gmt)? ?(?:(?<sign>[+-])(?<offsetHours>\d\d?):?(?<offsetMinutes>\d\d)?)?| (?:bst|[cew]es?t|[cemp][ds]?t|ae[ds]t))`;
const MERIDIEM = String.raw`(?: ?(?<meridiem>[ap])\.?(?: ?m\.?)?| ?(?:h|u|uhr|uur|hrs?))?`;
const SECONDS = String.raw`(?:[:.]\d\d(?:[.,]\d+)?)?`;

/** Tried in order. What each leaves of the cell must be a date, or nothing. */
const CLOCK_PATTERNS = [
  String.raw`(?<=^\d{8}t)(?<hour>\d\d)(?<minute>\d\d)(?:\d\d)?${ZONE}$`,
  String.raw`(?<![\d:.+])(?<hour>\d\d?)[:hu](?<minute>\d\d)${SECONDS}${MERIDIEM}${ZONE}(?= |$)`,
  String.raw`(?<=^| )(?<hour>\d\d?)\.(?<minute>\d\d)${MERIDIEM}${ZONE}$`,
  String.raw`(?<=^| )(?<hour>\d\d?)(?<minute>\d\d)?(?= ?(?:[ap]\.? ?m|[ap]$|h|uhr|uur))${MERIDIEM}${ZONE}(?= |$)`,
  String.raw`^(?<hour>\d\d?)(?<minute>\d\d)?$`,
].map((pattern) => new RegExp(pattern));

const OPEN_END = /^(?:late|close|closing|end|open end|finish|tb[acd]|\?+)$/i;
const RANGE_SEPARATOR = /[–—−~→>/-]| (?:to|till?|until|bis|à|tot) /gi;

function clockOf(groups: Record<string, string | undefined>): ClockTime | undefined {
  const { meridiem, sign, utc } = groups;
  const hour = Number(groups.hour);
  const minute = Number(groups.minute ?? 0);
  if (hour > 35 || minute > 59) return undefined;
  const offset = Number(groups.offsetHours) * 60 + Number(groups.offsetMinutes ?? 0);
  if (offset > 14 * 60) return undefined;
  const offsetMinutes = sign ? (sign === "-" ? -offset : offset) : utc ? 0 : undefined;
  if (meridiem) {
    // 19:00 pm says the same thing twice; 19:00 am contradicts itself.
    if (hour > (meridiem === "p" ? 23 : 12)) return undefined;
    const minutes = ((hour % 12) + (meridiem === "p" ? 12 : 0)) * 60 + minute;
    return { minutes, style: "am/pm", offsetMinutes };
  }
  const isOpen = hour <= 12 && !groups.hour!.startsWith("0") && offsetMinutes === undefined;
  return { minutes: hour * 60 + minute, style: isOpen ? "open" : "24h", offsetMinutes };
}

/** Unix time, and a spreadsheet's days since 1899 where the cell has lost its format. */
function spellOutNumber(text: string): string {
  if (/^\d{10}(?:\d{3})?$/.test(text)) return new Date(Number(text.padEnd(13, "0"))).toISOString();
  const [, days, fraction] = /^(\d{5}|0)([.,]\d+)$/.exec(text) ?? [];
  if (!fraction || (days === "0" && fraction.length === 3)) return text;
  const minutes = Math.round(Number(fraction.replace(",", ".")) * 24 * 60);
  const clock = [Math.floor(minutes / 60), minutes % 60].map((part) => `${part}`.padStart(2, "0"));
  return `${days === "0" ? "" : days} ${clock.join(":")}`.trim();
}

/** Seconds are dropped. Undefined when the cell is neither a day nor a time. */
export function parseTime(cell: string): WrittenTime | undefined {
  if (cell.length > LONGEST_TIME_TEXT) return undefined;
  const text = spellOutNumber(cell.normalize("NFKC").trim())
    .toLowerCase()
    .replace(/(?:\b12(?::00)? ?|\b)(?:noon|midday)\b/, "12:00pm")
    .replace(/(?:\b12(?::00)? ?|\b)midnight\b/, "24:00");
  for (const pattern of CLOCK_PATTERNS) {
    const match = pattern.exec(text);
    const clock = match && clockOf(match.groups!);
    if (!clock) continue;
    const rest = text.replace(pattern, "").replace(/(?<=\d)t$/, "");
    if (!rest.trim()) return { clock };
    const date = parseDate(rest);
    if (!date) continue;
    if (/^\d{4}-\d\d-\d\d/.test(rest) && clock.style === "open") clock.style = "24h";
    return { date, clock };
  }
  const date = text.includes(":") ? undefined : parseDate(text);
  return date && { date };
}

export const isOpenEnd = (text: string): boolean => OPEN_END.test(text.trim());

/** Each way to cut a cell in two at a dash or a "to". */
export function* rangeHalves(text: string): Generator<[from: string, to: string]> {
  if (text.length > LONGEST_TIME_TEXT) return;
  for (const { index, 0: separator } of text.matchAll(RANGE_SEPARATOR)) {
    yield [text.slice(0, index).trim(), text.slice(index + separator.length).trim()];
  }
}

/** The two halves of "8:30 PM - 12:15 AM". The dashes of a date or an offset make no range. */
export function splitTimeRange(text: string): [start: string, end: string] | undefined {
  if (/\d-\d\d-\d\d(?:t\d\d:\d\d(?::[\d.]+)?| \d\d:\d\d:[\d.]+) ?-[\d:]+$/i.test(text))
    return undefined;
  for (const [start, end] of rangeHalves(text)) {
    const hasEnd = isOpenEnd(end) || parseTime(end)?.clock;
    // In "9/7 21:00" and "9-Jul 21:00", a bare number before the sign is part of a date.
    const isDatePart = /^\d+$/.test(start) && parseTime(end)?.date;
    if (hasEnd && !isDatePart && parseTime(start)?.clock) return [start, end];
  }
  return undefined;
}

export const looksLikeTime = (cell: string): boolean =>
  /\d[:.h]\d\d|\d ?[ap]m/i.test(cell) && Boolean(parseTime(cell)?.clock ?? splitTimeRange(cell));
