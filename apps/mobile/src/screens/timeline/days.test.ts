import { expect, it } from "vitest";
import { festivalDays, openingDay, setsByDay } from "./days";

const AMSTERDAM = { timezone: "Europe/Amsterdam", dayStartHour: 6 };

it("lists a set of the small hours once, at the end of the night before", () => {
  const [evening, night, dawn, morning] = ["02T19:00", "02T23:30", "03T03:59", "03T04:00"].map(
    (time) => ({ startsAt: `2027-07-${time}:00.000Z` }),
  );
  expect([...setsByDay([evening, night, dawn, morning], AMSTERDAM)]).toEqual([
    ["2027-07-02", [evening, night, dawn]],
    ["2027-07-03", [morning]],
  ]);
});

it("offers a festival's dates and its warm-up day, but not each day of a season", () => {
  const weekend = { startDate: "2027-07-02", endDate: "2027-07-03" };
  expect(festivalDays(weekend, ["2027-07-01"])).toEqual(["2027-07-01", "2027-07-02", "2027-07-03"]);
  expect(festivalDays({ ...weekend, endDate: "2027-09-01" }, ["2027-08-07"])).toEqual([
    "2027-08-07",
  ]);
  expect(festivalDays({ startDate: null, endDate: null }, [])).toEqual([]);
});

it("opens on today, else on the next day with sets, else on the first", () => {
  const days = ["2027-07-02", "2027-07-03", "2027-07-09"];
  const busy = days.slice(1);
  expect(openingDay(days, busy, "2027-07-02")).toBe("2027-07-02");
  expect(openingDay(days, busy, "2027-01-01")).toBe("2027-07-03");
  expect(openingDay(days, busy, "2027-07-05")).toBe("2027-07-09");
  expect(openingDay(days, busy, "2028-01-01")).toBe("2027-07-03");
});
