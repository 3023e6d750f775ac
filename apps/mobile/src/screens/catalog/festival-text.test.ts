import { expect, it } from "vitest";
import { datesText } from "./festival-text";

it("marks unconfirmed dates, until there are set times", () => {
  const festival = { startDate: "2027-06-17", endDate: "2027-06-20", datesConfirmed: false };
  expect(datesText({ ...festival, state: "dates" })).toBe("17–20 Jun (TBC)");
  expect(datesText({ ...festival, state: "lineup" }, { long: true })).toBe(
    "17–20 June 2027 (unconfirmed)",
  );
  expect(datesText({ ...festival, state: "timetable" })).toBe("17–20 Jun");
});
