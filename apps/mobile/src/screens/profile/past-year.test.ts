import { expect, it } from "vitest";
import { readPastYear } from "./past-year";

const NOW = Date.parse("2027-03-01");
const edition = (year) => ({ startDate: `${year}-06-23`, endsAt: `${year}-06-28T00:00:00.000Z` });
const EDITIONS = [edition(2027), edition(2025)];

it("gives the catalog's edition of a year, or the year alone", () => {
  expect(readPastYear("2025", EDITIONS, NOW)).toEqual({ year: 2025, edition: EDITIONS[1] });
  expect(readPastYear(" 2019 ", EDITIONS, NOW)).toEqual({ year: 2019, edition: undefined });
});

it("refuses a year that is not one, or whose edition is still to come", () => {
  for (const typed of ["", "19", "1949", "2028", "2e03"]) {
    expect(readPastYear(typed, EDITIONS, NOW)).toEqual({
      problem: "Enter a year from 1950 to 2027",
    });
  }
  for (const editions of [EDITIONS, [{ startDate: null, endsAt: null, usualMonth: 6 }]]) {
    expect(readPastYear("2027", editions, NOW)).toEqual({
      problem: "The 2027 edition isn't over yet",
    });
  }
});
