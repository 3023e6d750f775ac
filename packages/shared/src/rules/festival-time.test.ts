import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import { formatDateRange, formatDay, formatTime, formatTimeRange } from "../time/format";
import { momentInZone, toIso } from "../time/zone";
import { planAlerts } from "./alerts";
import { festivalDayOf, festivalDayStart, festivalSpan, hasEnded, isOnNow } from "./festival-time";
import { clashes, lengthInMinutes, progressOf } from "./sets";

const AMSTERDAM = { timezone: "Europe/Amsterdam", dayStartHour: 6, cancelled: false };
const set = (from, to) => ({ id: "1", startsAt: toIso(from), endsAt: toIso(to), cancelled: false });

const JANUARY_OFFSETS = {
  "America/New_York": 300,
  "America/Los_Angeles": 480,
  "Pacific/Auckland": -780,
  "Europe/London": 0,
  "Europe/Amsterdam": -60,
};

describe.each(Object.entries(JANUARY_OFFSETS))("on a phone in %s", (zone, offset) => {
  beforeAll(() => {
    vi.stubEnv("TZ", zone);
    expect(new Date("2027-01-15").getTimezoneOffset()).toBe(offset);
  });
  afterAll(() => vi.unstubAllEnvs());

  it("shows a summer set in the festival's time, and alerts ten minutes before it", () => {
    const july = set("2027-07-02T19:00Z", "2027-07-02T20:00Z");
    expect(formatDay(festivalDayOf(july.startsAt, AMSTERDAM))).toBe("Fri 2");
    expect(formatTime(july.startsAt, AMSTERDAM.timezone)).toBe("21:00");
    const pick = { item: { alertMinutes: 10 }, set: july, stage: {}, festival: AMSTERDAM };
    const [alert] = planAlerts([pick], Date.parse("2027-01-15"));
    expect(toIso(alert.fireAtMs)).toBe("2027-07-02T18:50:00.000Z");
  });

  it("counts elapsed time across the night when the clocks go back", () => {
    const night = set("2027-10-30T23:30Z", "2027-10-31T02:30Z");
    expect(formatTimeRange(night, AMSTERDAM.timezone)).toBe("01:30–03:30");
    expect(lengthInMinutes(night)).toBe(180);
    expect(toIso(festivalDayStart("2027-10-31", AMSTERDAM))).toBe("2027-10-31T05:00:00.000Z");
  });

  it("files the small hours under the night before, where the set is live", () => {
    const late = set("2027-07-03T01:30+02:00", "2027-07-03T03:00+02:00");
    const twoAm = Date.parse("2027-07-03T02:00+02:00");
    expect(festivalDayOf(late.startsAt, AMSTERDAM)).toBe("2027-07-02");
    expect(festivalDayOf(twoAm, AMSTERDAM)).toBe("2027-07-02");
    expect(progressOf(late, twoAm)).toBe("live");
  });

  it("keeps an all-night set under its first day, and lets it clash with the next morning", () => {
    const allNight = set("2027-07-02T23:00+02:00", "2027-07-03T08:00+02:00");
    const morning = set("2027-07-03T07:00+02:00", "2027-07-03T07:45+02:00");
    expect(festivalDayOf(allNight.startsAt, AMSTERDAM)).toBe("2027-07-02");
    expect(festivalDayOf(morning.startsAt, AMSTERDAM)).toBe("2027-07-03");
    expect(clashes(allNight, morning)).toBe(true);
  });

  it("reads a festival's dates as they are written", () => {
    expect(formatDateRange("2027-07-02", "2027-07-04", { long: true })).toBe("2–4 July 2027");
    expect(formatDateRange("2027-07-30", "2027-08-02")).toBe("30 Jul – 2 Aug");
  });

  it("takes the first of a repeated hour, and moves a skipped time forward", () => {
    const at = (date, timezone, minutes) => toIso(momentInZone(date, minutes, timezone));
    expect(at("2027-10-31", "Europe/Amsterdam", 150)).toBe("2027-10-31T00:30:00.000Z");
    expect(at("2027-03-28", "Europe/Amsterdam", 150)).toBe("2027-03-28T01:30:00.000Z");
    expect(at("2027-11-07", "America/New_York", 90)).toBe("2027-11-07T05:30:00.000Z");
    expect(at("2027-03-14", "America/New_York", 150)).toBe("2027-03-14T07:30:00.000Z");
    expect(at("2027-09-05", "America/Santiago", 0)).toBe("2027-09-05T04:00:00.000Z");
  });

  it("ends a festival once its last date has passed and its last set is over", () => {
    const dates = { ...AMSTERDAM, startDate: "2027-07-02", endDate: "2027-07-04" };
    expect(festivalSpan(dates, null).endsAt).toBe("2027-07-04T22:00:00.000Z");
    const span = festivalSpan(dates, "2027-07-05T02:00:00.000Z");
    expect(isOnNow(span, Date.parse("2027-07-01T21:59Z"))).toBe(false);
    expect(isOnNow(span, Date.parse("2027-07-05T01:59Z"))).toBe(true);
    expect(hasEnded(span, Date.parse("2027-07-05T02:00Z"))).toBe(true);
  });
});
