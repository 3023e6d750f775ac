import { expect, it } from "vitest";
import { festivalsToSchedule } from "./opening-festival";

const mine = (name, month, status, pickCount) => ({
  festival: { name, startsAt: `2027-${month}-01T00:00Z`, endsAt: `2027-${month}-04T00:00Z` },
  status,
  pickCount,
});

it("puts the festival that is on first, then planned ones, and past ones last", () => {
  const festivals = [
    mine("long ago", "01", "went", 3),
    mine("only attended", "02", "went", 0),
    mine("lately", "03", "went", 2),
    mine("on now", "05", "going", 0),
    mine("maybe", "06", "interested", 0),
    mine("booked", "07", "going", 0),
    mine("planned", "08", "going", 5),
  ];
  const sorted = festivalsToSchedule(festivals, Date.parse("2027-05-02T12:00Z"));
  expect(sorted.map(({ festival }) => festival.name)).toEqual([
    "on now",
    "planned",
    "booked",
    "maybe",
    "lately",
    "long ago",
  ]);
});
