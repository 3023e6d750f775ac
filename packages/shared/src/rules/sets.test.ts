import fc from "fast-check";
import { expect, it } from "vitest";
import { toIso } from "../time/zone";
import { clashes, clashingSetIds, progressOf, wasSeen } from "./sets";

const NOON = Date.parse("2027-07-02T12:00Z");
const minute = (count) => NOON + count * 60_000;
const set = (from, to, cancelled = false) => ({
  startsAt: toIso(minute(from)),
  endsAt: toIso(minute(to)),
  cancelled,
});

it("sees no clash in sets that only touch, or in a cancelled one", () => {
  expect(clashes(set(0, 60), set(59, 90))).toBe(true);
  expect(clashes(set(0, 60), set(60, 90))).toBe(false);
  expect(clashes(set(0, 60), set(0, 60, true))).toBe(false);
});

it("finds both sets of every clash", () => {
  const slots = fc.array(fc.tuple(fc.nat(20), fc.integer({ min: 1, max: 8 }), fc.boolean()));
  fc.assert(
    fc.property(slots, (given) => {
      const sets = given.map(([from, length, off], id) => ({
        id,
        ...set(from, from + length, off),
      }));
      const byPairs = sets.filter((a) => sets.some((b) => a !== b && clashes(a, b)));
      expect(clashingSetIds(sets)).toEqual(new Set(byPairs.map(({ id }) => id)));
    }),
    { seed: 4, numRuns: 500 },
  );
});

it("calls a set live from its start until just before its end", () => {
  const states = [-1, 0, 59, 60].map((now) => progressOf(set(0, 60), minute(now)));
  expect(states).toEqual(["upcoming", "live", "live", "past"]);
});

it("counts a set as seen once it has ended, unless it was cancelled or skipped", () => {
  expect(wasSeen(set(0, 60), null, minute(60))).toBe(true);
  expect(wasSeen(set(0, 60), true, minute(59))).toBe(false);
  expect(wasSeen(set(0, 60), false, minute(60))).toBe(false);
  expect(wasSeen(set(0, 60, true), true, minute(60))).toBe(false);
});
