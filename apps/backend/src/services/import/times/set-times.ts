import type { Festival } from "@festival/shared/contract/catalog";
import type { ReadingOptions } from "@festival/shared/contract/imports";
import { DAY_MS, MINUTE_MS, momentInZone } from "@festival/shared/time/zone";
import { memoize } from "../../collections";
import { quote, RowProblem } from "../findings";
import { FestivalDays } from "./festival-days";
import { type DateOrder, inOrder, parseDate, provenOrder } from "./parse-date";
import { type ClockTime, isOpenEnd, parseTime, splitTimeRange } from "./parse-time";

export type TimeCells = Partial<Record<"day" | "start" | "end" | "time" | "endDay", string>>;
type FestivalTime = Pick<Festival, "startDate" | "endDate" | "timezone" | "dayStartHour">;

export interface SetTimes {
  startMs: number;
  /** Absent where the file gives no end. */
  endMs?: number;
}

const DAY_MINUTES = 24 * 60;
const HALF_DAY_MINUTES = 12 * 60;
/** An end that rolls over further than this is a slip, as in 17:00–16:30. */
const LONGEST_ROLLED_MINUTES = 18 * 60;

const modulo = (value: number, span: number): number => ((value % span) + span) % span;

/** Reads the times of one file's rows. What one row leaves open, the other rows may settle. */
export class SetTimeReader {
  /** How many sets were put in the night after the day that they are listed under. */
  movedPastMidnight = 0;

  private readonly parse = memoize(parseTime);
  private readonly splitRange = memoize(splitTimeRange);
  /** "26.07" is a date here, though it would be a time under `start`. */
  private readonly parseDay = memoize((text) => parseDate(text) ?? parseTime(text)?.date);
  private readonly settledDays = new Map<string, string>();
  private readonly days: FestivalDays;
  private readonly order: DateOrder | undefined;
  private readonly clock: ReadingOptions["clock"];
  private readonly smallHours: ReadingOptions["smallHours"];

  constructor(
    rows: readonly TimeCells[],
    private readonly festival: FestivalTime,
    options: ReadingOptions,
  ) {
    this.days = new FestivalDays(festival, options.weekOf);
    const times = rows.flatMap((row) => this.textsOf(row).map((text) => this.parse(text ?? "")));
    const dates = rows.map(({ day }) => this.parseDay(day ?? ""));
    this.order = options.dateOrder ?? provenOrder([...dates, ...times.map((time) => time?.date)]);
    this.clock = options.clock ?? provenClock(times.flatMap((time) => time?.clock ?? []));
    this.smallHours = options.smallHours ?? (this.provesCalendarDates(rows) ? "date" : "night");
  }

  /** The day of a row in a lineup that has no times. */
  readDay(text: string): string {
    return this.settle(text, this.parseDay(text));
  }

  read(cells: TimeCells): SetTimes {
    const [startText, endText] = this.textsOf(cells);
    if (!startText) throw new RowProblem("has no start time");
    const start = this.clockIn(startText, "start");
    const end = endText ? this.clockIn(endText, "end") : undefined;
    const startDate = this.parse(startText)!.date;

    // A full timestamp beats the day column.
    const dayText = startDate
      ? this.hasDayNumber(startText) || !cells.day
        ? startText
        : cells.day
      : cells.day;
    const date = dayText === startText ? this.settle(startText, startDate) : this.dayOf(dayText);
    let minutes = this.startMinutes(start, end, startText);
    const isCalendarDate =
      this.hasDayNumber(startText) || cells.endDay || this.smallHours === "date";
    const isInNight = !isCalendarDate && minutes < this.festival.dayStartHour * 60;
    if (isInNight) minutes += DAY_MINUTES;

    const startMs = this.instant(date, minutes, start);
    const endMs = end && this.endOf(cells, endText!, end, { date, minutes, clock: start });
    if (endMs !== undefined && endMs <= startMs)
      throw new RowProblem("does not end after it starts");
    if (endMs !== undefined && endMs - startMs > DAY_MS)
      throw new RowProblem("lasts over 24 hours");
    this.movedPastMidnight += Number(isInNight);
    return { startMs, endMs };
  }

  private textsOf({ day, start, end, time, endDay }: TimeCells): [start?: string, end?: string] {
    const withClock = (...texts: (string | undefined)[]) =>
      texts.find((text) => text?.includes(":") && this.parse(text)?.clock);
    // `start` may hold only the date, with the clock under `time`, and `day` a whole timestamp.
    const isDateOnly = start && time && this.parse(start)?.date && !this.parse(start)?.clock;
    const first = isDateOnly ? `${start} ${time}` : (start ?? time ?? withClock(day));
    const last = end ?? withClock(endDay);
    if (last) return [first, isOpenEnd(last) ? undefined : last];
    const [from, to] = this.splitRange(first ?? "") ?? [first, this.splitRange(time ?? "")?.[1]];
    return [from, to && !isOpenEnd(to) ? to : undefined];
  }

  private clockIn(text: string, what: string): ClockTime {
    const clock = this.parse(text)?.clock;
    if (clock) return clock;
    throw new RowProblem(`has ${quote(text)} as its ${what}, which is not a time such as 19:30`);
  }

  private hasDayNumber(text: string): boolean {
    return this.parse(text)?.date?.[0]?.day !== undefined;
  }

  private dayOf(text: string | undefined): string {
    const date = text ? this.readDay(text) : this.days.onlyDay;
    if (date) return date;
    const example = this.festival.startDate ?? "YYYY-MM-DD";
    throw new RowProblem(`has no day. Use --map day=COLUMN, or give one with --set day=${example}`);
  }

  private settle(text: string, readings: ReturnType<typeof parseDate>): string {
    if (!readings) throw new RowProblem(`has ${quote(text)} as its day, which is not a date`);
    const key = JSON.stringify(readings);
    const date =
      this.settledDays.get(key) ?? this.days.resolve(inOrder(readings, this.order), text);
    this.settledDays.set(key, date);
    return date;
  }

  private startMinutes(start: ClockTime, end: ClockTime | undefined, text: string): number {
    if (start.style !== "open") return start.minutes;
    // "11–1am" shares the end's am or pm, or takes the one before it.
    if (end?.style === "am/pm") {
      return modulo(
        end.minutes - modulo(end.minutes - start.minutes, HALF_DAY_MINUTES),
        DAY_MINUTES,
      );
    }
    if (this.clock === "24") return start.minutes;
    if (this.clock === "pm") return (start.minutes % HALF_DAY_MINUTES) + HALF_DAY_MINUTES;
    throw new RowProblem(
      `starts at ${quote(text)}, which could be am or pm. Say which with --clock pm or --clock 24`,
    );
  }

  private endOf(
    { endDay }: TimeCells,
    text: string,
    end: ClockTime,
    start: { date: string; minutes: number; clock: ClockTime },
  ): number {
    const isHalfDayClock =
      end.style === "open" && (start.clock.style === "am/pm" || this.clock === "pm");
    if (!isHalfDayClock && (this.hasDayNumber(text) || endDay)) {
      const date = this.hasDayNumber(text)
        ? this.settle(text, this.parse(text)!.date)
        : this.readDay(endDay!);
      return this.instant(date, end.minutes, end);
    }
    const length = modulo(
      end.minutes - start.minutes,
      isHalfDayClock ? HALF_DAY_MINUTES : DAY_MINUTES,
    );
    const hasRolled = end.minutes < start.minutes % DAY_MINUTES;
    if (hasRolled && length > LONGEST_ROLLED_MINUTES) throw new RowProblem("ends before it starts");
    return this.instant(start.date, start.minutes + length, start.clock);
  }

  private instant(date: string, minutes: number, { offsetMinutes }: ClockTime): number {
    if (offsetMinutes === undefined) return momentInZone(date, minutes, this.festival.timezone);
    return Date.parse(date) + (minutes - offsetMinutes) * MINUTE_MS;
  }

  /** A day after the festival's last, with only small hours under it, must be a calendar date. */
  private provesCalendarDates(rows: readonly TimeCells[]): boolean {
    const { endDate, dayStartHour } = this.festival;
    const isAfterLastDay = memoize((day) => {
      try {
        return endDate !== null && this.readDay(day) > endDate;
      } catch {
        return false;
      }
    });
    const starts = rows
      .filter(({ day }) => day && isAfterLastDay(day))
      .flatMap((row) => this.parse(this.textsOf(row)[0] ?? "")?.clock ?? []);
    return starts.length > 0 && starts.every(({ minutes }) => minutes < dayStartHour * 60);
  }
}

/** One 19:30 or 09:00 shows a 24-hour clock. So do two digits for every hour, with no am or pm. */
function provenClock(clocks: ClockTime[]): "24" | undefined {
  const isProven =
    clocks.some(({ style }) => style === "24h") ||
    clocks.every(({ style, minutes }) => style === "open" && minutes >= 10 * 60);
  return isProven ? "24" : undefined;
}
