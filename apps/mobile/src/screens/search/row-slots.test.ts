import { expect, it } from "vitest";
import { fillSlots } from "./row-slots";

const results = (ids) => [...ids].map((id) => ({ id, next: { day: "2027-07-02" } }));
const keysOf = (slots) => slots.map(({ key }) => key);

it("keeps the row of a result that stays, and hands the others on", () => {
  const before = fillSlots([], results("abc"));
  const after = fillSlots(before, results("cxyzc"));
  expect(keysOf(after)).toEqual([3, 1, 2, 4, 5]);
  expect(after.map(({ found }) => found)).toEqual(results("cxyzc"));
  expect(after[0].found).toBe(before[2].found);
});

it("redraws a result that has changed", () => {
  const moved = { id: "a", next: { day: "2027-07-03" } };
  expect(fillSlots(fillSlots([], results("a")), [moved])).toEqual([{ key: 1, found: moved }]);
});
