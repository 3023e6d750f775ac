import { expect, it } from "vitest";
import { newAbove, revisedBy } from "./cards";

const card = (id, position, more = {}) => ({ kind: "news", id, position, ...more });

const shown = [card("a", 50), card("b", 40), card("c", 30), card("d", 20), card("e", 10)];
const newest = {
  items: [card("new", 70), card("c", 60, { changed: true }), card("a", 50), card("d", 20)],
  nextCursor: "more",
};

it("updates and removes cards where they stand, and leaves those below the newest page", () => {
  expect(shown.map(revisedBy(newest))).toEqual([
    card("a", 50),
    null,
    card("c", 30, { changed: true }),
    card("d", 20),
    card("e", 10),
  ]);
  expect(revisedBy({ ...newest, nextCursor: null })(card("e", 10))).toBeNull();
});

it("holds back the cards that are new or have risen", () => {
  expect(newAbove(shown, newest).map(({ id }) => id)).toEqual(["new", "c"]);
  expect(newAbove(newest.items, newest)).toEqual([]);
});
