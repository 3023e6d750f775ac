import { formatDate } from "@festival/shared/time/format";
import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  momentInZone,
  toIso,
  toMs,
  wallClock,
} from "@festival/shared/time/zone";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { seeded } from "../../../testing/seeded";
import { RowProblem } from "../findings";
import { EditionDateReader } from "./edition-dates";
import { SetTimeReader } from "./set-times";

const SEED = 20_270_709;
/** Friday to Sunday. */
const FESTIVAL = {
  startDate: "2027-07-09",
  endDate: "2027-07-11",
  timezone: "Europe/Amsterdam",
  dayStartHour: 6,
};

function read(cells, { others = [], festival = {}, ...options } = {}) {
  const reader = new SetTimeReader([cells, ...others], { ...FESTIVAL, ...festival }, options);
  const { startMs, endMs } = reader.read(cells);
  const shown = (ms) => wallClock(ms, FESTIVAL.timezone).slice(8).replace("T", " ");
  return endMs ? `${shown(startMs)} to ${shown(endMs)}` : shown(startMs);
}

describe("a set's times", () => {
  it.each([
    [{ day: "Friday", start: "7.30pm", end: "9 PM" }, "09 19:30 to 09 21:00"],
    [{ day: "Sat", time: "8:30 p.m. – 12:15 a.m." }, "10 20:30 to 11 00:15"],
    [{ day: "Fri", time: "11-1am" }, "09 23:00 to 10 01:00"],
    [{ day: "Fri", time: "11pm-1" }, "09 23:00 to 10 01:00"],
    [{ day: "Fri", time: "noon to 1pm" }, "09 12:00 to 09 13:00"],
    [{ day: "Fri", time: "midnight - 01:00" }, "10 00:00 to 10 01:00"],
    [{ day: "Fri", start: "25:00", end: "26:30" }, "10 01:00 to 10 02:30"],
    [{ day: "Fri", start: "05:00", end: "07:00" }, "10 05:00 to 10 07:00"],
    [{ day: "Fr, 9.7.", start: "19h30", end: "20h" }, "09 19:30 to 09 20:00"],
    [{ day: "samedi 10 juillet", time: "1930-2045" }, "10 19:30 to 10 20:45"],
    [{ day: "Day 3", start: "19.30 Uhr" }, "11 19:30"],
    [{ day: "10.07", start: "19:30:59", end: "late" }, "10 19:30"],
    [{ day: "07/10/2027", start: "19:30" }, "10 19:30"],
    [{ day: "10/07/27", start: "19:30" }, "10 19:30"],
    [{ day: "46577", start: "0.8125" }, "09 19:30"],
    [{ day: "Thursday", start: "20:00" }, "08 20:00"],
    [{ start: "Fri 01:00", end: "02:00" }, "10 01:00 to 10 02:00"],
    [{ start: "Fri 21:00 - 22:00" }, "09 21:00 to 09 22:00"],
    [{ start: "2027-07-09 21:00-22:00" }, "09 21:00 to 09 22:00"],
    [{ start: "2027-07-09T14:00:00-05:00" }, "09 21:00"],
    [{ start: "20270709T190000Z", end: "1815163200" }, "09 21:00 to 09 22:00"],
    [{ day: "Friday", start: "2027-07-10 01:00", end: "02:00" }, "10 01:00 to 10 02:00"],
    [
      { day: "7/10/2027", start: "1:00 AM", endDay: "7/10/2027", end: "2:00 AM" },
      "10 01:00 to 10 02:00",
    ],
    [{ start: "2027-07-09", time: "21:00" }, "09 21:00"],
  ])("%j is %s", (cells, times) => expect(read(cells)).toBe(times));

  it.each([
    [{ day: "Fri", start: "7:30" }, {}, "--clock"],
    [{ start: "19:30" }, {}, "--set day=2027-07-09"],
    [{ day: "Fri", start: "19:30" }, { festival: { endDate: "2027-07-18" } }, "--week-of"],
    [{ day: "Fri", start: "19:30" }, { festival: { startDate: null, endDate: null } }, "--week-of"],
    [
      { start: "07/08/2027 19:30" },
      { festival: { startDate: null, endDate: null } },
      "--date-order",
    ],
    [{ day: "Sat 9 July", start: "19:30" }, {}, "that date is Fri 9 Jul 2027"],
    [{ day: "2026-07-09", start: "19:30" }, {}, "the festival is on 9–11 July 2027"],
    [{ day: "Fri", start: "teatime" }, {}, "not a time"],
    [{ day: "Fri", start: "17:00", end: "16:30" }, {}, "ends before it starts"],
    [{ start: "2027-07-09 23:00", end: "2027-07-09 01:00" }, {}, "does not end after it starts"],
  ])("%j is refused with its cause", (cells, options, cause) =>
    expect(() => read(cells, options)).toThrow(cause),
  );

  it("are settled by an option, or by the file's other rows", () => {
    const open = { day: "Fri", start: "7:30", end: "8:30" };
    expect(read(open, { clock: "pm" })).toBe("09 19:30 to 09 20:30");
    expect(read(open, { others: [{ start: "13:00" }] })).toBe("09 07:30 to 09 08:30");
    const twoWeekends = { festival: { endDate: "2027-07-18" }, weekOf: "2027-07-16" };
    expect(read({ day: "Sun", start: "19:30" }, twoWeekends)).toBe("18 19:30");
    const small = { day: "2027-07-10", start: "01:00" };
    expect(read(small)).toBe("11 01:00");
    expect(read(small, { smallHours: "date" })).toBe("10 01:00");
    expect(read(small, { others: [{ day: "2027-07-12", start: "02:00" }] })).toBe("10 01:00");
  });

  it("last longer by the hour that the clocks go back", () => {
    const cells = { day: "Sat", time: "23:00-04:00" };
    const festival = { ...FESTIVAL, startDate: "2027-10-30", endDate: "2027-10-30" };
    const { startMs, endMs } = new SetTimeReader([cells], festival, {}).read(cells);
    expect([startMs, endMs].map(toIso)).toEqual([
      "2027-10-30T21:00:00.000Z",
      "2027-10-31T03:00:00.000Z",
    ]);
  });

  it("are the same however they are spelled", () => {
    const two = (number) => String(number).padStart(2, "0");
    const half = (hour) => (hour % 24 < 12 ? "am" : "pm");
    const clock = fc.constantFrom(
      (hour, minute) => `${two(hour % 24)}:${two(minute)}`,
      (hour, minute) => `${two(hour)}.${two(minute)}`,
      (hour, minute) => `${two(hour % 24)}h${two(minute)}`,
      (hour, minute) => `${two(hour % 24)}:${two(minute)}:01`,
      (hour, minute) => `${hour % 12 || 12}.${two(minute)}${half(hour)}`,
      (hour, minute) => `${hour % 12 || 12}:${two(minute)} ${half(hour).toUpperCase()}`,
    );
    const dayPattern = fc.constantFrom(
      "yyyy-MM-dd",
      "EEEE",
      "EEE d",
      "dd/MM/yyyy",
      "M/d/yy",
      "d.M.",
      "EEEE, MMMM do",
      "dd-MMM-yy",
    );
    const separator = fc.constantFrom("-", " - ", "–", " to ", undefined);
    const times = fc.tuple(
      fc.nat(2),
      fc.integer({ min: 360, max: 1799 }),
      fc.integer({ min: 1, max: 300 }),
    );
    fc.assert(
      fc.property(
        times,
        clock,
        dayPattern,
        separator,
        ([dayAt, from, length], spell, pattern, between) => {
          const date = addDays(FESTIVAL.startDate, dayAt);
          const [start, end] = [from, from + length].map((at) =>
            spell(Math.floor(at / 60), at % 60),
          );
          const day = formatDate(date, pattern);
          const cells = between ? { day, time: start + between + end } : { day, start, end };
          const startMs = Date.parse(`${date}T00:00+02:00`) + from * 60_000;
          const reader = new SetTimeReader([cells, { start: "19:00" }], FESTIVAL, {});
          expect(reader.read(cells)).toEqual({ startMs, endMs: startMs + length * 60_000 });
        },
      ),
      seeded(SEED, 1500),
    );
  });
});

describe("a festival's dates", () => {
  const datesOf = (cells, others = [], order = undefined) =>
    new EditionDateReader([cells, ...others], order).read(cells);

  it.each([
    [{ start: "9–11 July 2027" }, "2027-07-09", "2027-07-11"],
    [{ start: "July 9-11, 2027" }, "2027-07-09", "2027-07-11"],
    [{ start: "9-11 July", year: "2027" }, "2027-07-09", "2027-07-11"],
    [{ start: "July 9-11", name: "Fernside 2027" }, "2027-07-09", "2027-07-11"],
    [{ start: "9.-11.7.2027" }, "2027-07-09", "2027-07-11"],
    [{ start: "2027-07-09/2027-07-11" }, "2027-07-09", "2027-07-11"],
    [{ start: "30 Dec – 2 Jan 2028" }, "2027-12-30", "2028-01-02"],
    [{ start: "2027-07-09T00:00:00Z", end: "11. Juli 2027" }, "2027-07-09", "2027-07-11"],
    [{ start: "07/09/2027", end: "07/13/2027" }, "2027-07-09", "2027-07-13"],
    [{ start: "Mar 5 2027" }, "2027-03-05", undefined],
  ])("%j is %s to %s", (cells, startDate, endDate) =>
    expect(datesOf(cells)).toEqual({ startDate, endDate }),
  );

  it("are not invented from a month or a placeholder", () => {
    expect(datesOf({ start: "July 2027" })).toEqual({ usualMonth: 7 });
    expect(datesOf({ start: "TBA", end: "TBA" })).toEqual({});
  });

  it("are never guessed between day and month", () => {
    const cells = { start: "01/02/2027" };
    expect(() => datesOf(cells)).toThrow("--date-order");
    expect(datesOf(cells, [], "mdy").startDate).toBe("2027-01-02");
    expect(datesOf(cells, [{ start: "25/06/2027" }]).startDate).toBe("2027-02-01");
    expect(() => datesOf({ start: "2027-02-30" })).toThrow("not a date");
    expect(() => datesOf({ start: "9 July" })).toThrow("--set year=");
  });
});

it("any text gives real times or a reason, never a crash", () => {
  const piece = fc.oneof(
    fc.nat(31).map(String),
    fc.nat(1e13).map(String),
    fc.constantFrom(..."- : . / T + , 00 2027 07 pm am h Z July Fri mar day to".split(" "), " "),
  );
  const text = fc.option(
    fc.array(piece, { maxLength: 9 }).map((pieces) => pieces.join("")),
    { nil: undefined },
  );
  const cells = fc.record({ day: text, start: text, end: text, time: text, year: text });
  const resultOf = (attempt) => {
    try {
      return Object.values(attempt()).filter((value) => value !== undefined);
    } catch (error) {
      expect(error).toBeInstanceOf(RowProblem);
      return [];
    }
  };
  fc.assert(
    fc.property(cells, fc.boolean(), (row, isDated) => {
      const festival = isDated ? FESTIVAL : { ...FESTIVAL, startDate: null, endDate: null };
      const moments = [
        ...resultOf(() => new SetTimeReader([row], festival, {}).read(row)),
        ...resultOf(() => new EditionDateReader([row], undefined).read(row)),
      ];
      for (const moment of moments) expect(new Date(moment).getTime()).not.toBeNaN();
    }),
    seeded(SEED, 4000),
  );
});

it("reads a festival's dates the same however they are spelled", () => {
  const pattern = fc.constantFrom(
    ...["yyyy-MM-dd", "yyyy/M/d", "d MMMM yyyy", "MMM d, yyyy", "EEE d MMM yyyy", "do MMMM yyyy"],
    ...["d.M.yyyy", "dd/MM/yyyy", "dd-MMM-yyyy", "yyyyMMdd"],
  );
  const separator = fc.constantFrom(" - ", " – ", " to ", undefined);
  fc.assert(
    fc.property(
      fc.nat(36_500),
      fc.nat(20),
      pattern,
      separator,
      (day, length, spelling, between) => {
        const [startDate, endDate] = [day, day + length].map((days) => addDays("1970-01-01", days));
        const [start, end] = [startDate, endDate].map((date) => formatDate(date, spelling));
        const row = between ? { start: start + between + end } : { start, end };
        expect(new EditionDateReader([row], "dmy").read(row)).toMatchObject({ startDate, endDate });
      },
    ),
    seeded(SEED, 500),
  );
});

it("turns a zone's clock into a moment and back as Intl does, also when the clocks change", () => {
  const zone = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  const anyDay = fc.nat(60 * 365).map((days) => addDays("1980-01-01", days));
  const changeDay = fc.constantFrom(
    "2027-03-14",
    "2027-03-28",
    "2027-04-03",
    "2027-10-31",
    "2027-11-07",
  );
  fc.assert(
    fc.property(zone, fc.oneof(anyDay, changeDay), fc.nat(1439), (timeZone, day, minutes) => {
      const ms = toMs(day) + minutes * MINUTE_MS;
      const clock = new Date(ms).toLocaleString("sv", { timeZone }).replace(" ", "T").slice(0, 16);
      expect(wallClock(ms, timeZone)).toBe(clock);
      const [date, hour, minute] = clock.split(/[T:]/);
      const back = momentInZone(date, Number(hour) * 60 + Number(minute), timeZone);
      expect(wallClock(back, timeZone)).toBe(clock);
      // A repeated hour means its first time.
      expect(ms - back).toSatisfy((earlierMs) => earlierMs >= 0 && earlierMs <= 3 * HOUR_MS);
    }),
    seeded(SEED, 500),
  );
});
