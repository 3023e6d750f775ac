import { expect, test } from "vitest";
import { listItems } from "./list-rows";

const nowMs = Date.parse("2027-06-15T12:00:00Z");
const dated = (startDate) => ({
  id: startDate,
  startDate,
  endDate: "2027-12-31",
  usualMonth: null,
});
const usually = (usualMonth) => ({ id: `month ${usualMonth}`, startDate: null, usualMonth });

const outline = (cards, view = {}, isComplete = true) =>
  listItems({ cards, view, isComplete, nowMs, undatedByMonth: { 7: 31, 8: 4, 9: 2 } }).map(
    (item) => item.title ?? item.festival?.id ?? `${item.count} more in ${item.months}`,
  );

test("months end with their undated ones, and a running festival is under this month", () => {
  expect(outline([dated("2027-05-30"), dated("2027-07-02"), usually(7), usually(null)])).toEqual([
    ...["June 2027", "2027-05-30"],
    ...["July 2027", "2027-07-02", "31 more in 7"],
    ...["August to September", "6 more in 8,9"],
    ...["Usually in July", "month 7", "Dates not announced", "month null"],
  ]);
});

test("a month with no dated festival still offers its undated ones, in its place", () => {
  expect(outline([dated("2027-08-06"), dated("2027-10-01")])).toEqual([
    ...["July", "31 more in 7"],
    ...["August 2027", "2027-08-06", "4 more in 8"],
    ...["September", "2 more in 9"],
    ...["October 2027", "2027-10-01"],
  ]);
  expect(outline([usually(7)])).toEqual(["Usually in July", "month 7"]);
});

test("a month that may go on in the next page does not end yet", () => {
  expect(outline([dated("2027-07-02")], {}, false)).toEqual(["July 2027", "2027-07-02"]);
});

test("a date filter ends with the undated ones of all its months, in any order of the list", () => {
  const view = { from: "2027-07-01", to: "2027-08-10" };
  expect(outline([dated("2027-06-28")], view)).toEqual([
    "July 2027",
    "2027-06-28",
    "35 more in 7,8",
  ]);
  expect(outline([dated("2027-06-28")], { months: ["2027-09"], sort: "friends" })).toEqual([
    "Most friends first",
    "2027-06-28",
    "2 more in 9",
  ]);
});
