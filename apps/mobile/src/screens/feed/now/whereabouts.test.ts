import { expect, it } from "vitest";
import { whereabouts } from "./whereabouts";

const clock = { timezone: "UTC", dayStartHour: 6 };
const sets = new Map(
  [
    ["early", "02T20:00", "02T21:00"],
    ["live", "02T23:00", "03T00:30"],
    ["cancelled", "03T00:15", "03T01:00"],
    ["late", "03T01:30", "03T03:00"],
    ["later", "03T03:00", "03T04:00"],
    ["tomorrow", "03T14:00", "03T15:00"],
  ].map(([id, from, to]) => [
    id,
    { id, startsAt: `2027-07-${from}Z`, endsAt: `2027-07-${to}Z`, cancelled: id === "cancelled" },
  ]),
);

it("puts each friend at what is on now and at their next set of the festival day", () => {
  const friends = [
    { person: "Ana", setIds: ["later", "late", "live", "early"] },
    { person: "Sam", setIds: ["live", "cancelled", "later"] },
    { person: "Mei", setIds: ["early", "tomorrow", "unknown"] },
  ];
  expect(whereabouts(friends, sets, clock, Date.parse("2027-07-03T00:00Z"))).toMatchObject({
    now: [{ set: { id: "live" }, people: ["Ana", "Sam"] }],
    next: [
      { set: { id: "late" }, people: ["Ana"] },
      { set: { id: "later" }, people: ["Sam"] },
    ],
  });
});
