import { describe, expect, test } from "vitest";
import { activeFilters, waysOut } from "./active-filters";
import { summerMonths } from "./months";
import { discoverHref, viewFromParams } from "./route-params";
import { genreToggled, withoutPassedDates } from "./view-edits";

const JANUARY = Date.parse("2027-01-15T12:00:00Z");
const paramsOf = (href) => Object.fromEntries(new URL(href, "https://app.example").searchParams);

describe("a link", () => {
  test("reproduces every filter and the sort", () => {
    const view = {
      genres: ["techno", "drum-and-bass"],
      country: ["DE"],
      city: "Frankfurt (Oder), R&B?",
      lat: 0,
      lng: -0.5,
      radiusKm: 250,
      place: "São Tomé",
      months: ["2027-07"],
      when: "past",
      state: ["lineup", "timetable"],
      friendsGoing: true,
      sort: "match",
    };
    expect(viewFromParams(paramsOf(discoverHref(view)))).toEqual(view);
  });

  test("that is damaged keeps the filters that still make sense", () => {
    const params = paramsOf(
      "/?genres=techno&lat=51&radiusKm=9&months=July&sort=x&from=2027-08-01&to=2027-07-01",
    );
    expect(viewFromParams(params)).toEqual({
      genres: ["techno"],
      from: "2027-07-01",
      to: "2027-08-01",
    });
  });
});

test("each chip removes only its own filter", () => {
  const view = { country: ["DE"], city: "Leipzig", genres: ["techno", "jazz"], sort: "friends" };
  expect(activeFilters(view, JANUARY).map(({ label, without }) => [label, without])).toEqual([
    ["Leipzig", { ...view, city: undefined }],
    ["Germany", { ...view, country: undefined }],
    ["Techno", { ...view, genres: ["jazz"] }],
    ["Jazz", { ...view, genres: ["techno"] }],
  ]);
});

test("the way out that gives most comes first, and none leads to nothing", () => {
  const view = { months: ["2027-07"], genres: ["techno"], country: ["DE"] };
  const counts = { without: { dates: 14, genres: 3, location: 0 }, past: 40, upcoming: 0 };
  expect(waysOut(view, counts, JANUARY).map(({ label, total }) => `${label}: ${total}`)).toEqual([
    "Without July: 14",
    "Without Techno: 3",
    "Past festivals: 40",
  ]);
});

test("a member narrows its family, and the family takes in its members", () => {
  expect(genreToggled(["electronic", "jazz"], "techno")).toEqual(["jazz", "techno"]);
  expect(genreToggled(["techno"], "house")).toEqual(["techno", "house"]);
  expect(genreToggled(["techno", "house", "jazz"], "electronic")).toEqual(["jazz", "electronic"]);
});

test("remembered dates that have gone by are dropped, unless past festivals were asked for", () => {
  const rest = { genres: ["techno"], sort: "friends" };
  const left = (dates) => withoutPassedDates({ ...rest, ...dates }, JANUARY);
  expect(left({ months: ["2026-08"] })).toEqual(rest);
  expect(left({ from: "2026-12-28", to: "2027-01-02" })).toEqual(rest);
  expect(left({ months: ["2026-12", "2027-01"] })).toEqual({ ...rest, months: ["2027-01"] });
  for (const dates of [
    { from: "2026-12-28", to: "2027-02-01" },
    { from: "2026-12-28" },
    { months: ["2026-08"], when: "past" },
  ]) {
    expect(left(dates)).toEqual({ ...rest, ...dates });
  }
});

test("summer is what is left of this one, on either side of the equator", () => {
  expect(summerMonths(JANUARY)).toEqual(["2027-06", "2027-07", "2027-08"]);
  expect(summerMonths(Date.parse("2027-07-15"))).toEqual(["2027-07", "2027-08"]);
  expect(summerMonths(JANUARY, -34)).toEqual(["2027-01", "2027-02"]);
});
