import { expect, test } from "vitest";
import { sectionOrder } from "./section-order";

const answer = (text, { festival, artist, person, relationship = "friend" }) => ({
  text,
  festivals: festival ? [{ name: festival, aliases: [], friendsGoing: 0 }] : [],
  artists: artist ? [{ name: artist, aliases: [] }] : [],
  people: person ? [{ displayName: person, handle: "x1", relationship }] : [],
});

const SAMS = { festival: "Samba Days", artist: "Sam Fender", person: "Sam Okoro" };

test.each([
  ["half a word keeps the usual order", "sa", SAMS, "festivals artists people"],
  ["my friend's first name leads", "sam", SAMS, "people festivals artists"],
  ["a stranger's does not", "sam", { ...SAMS, relationship: "none" }, "festivals artists people"],
  ["a whole name leads", "low", { festival: "Lowlands", artist: "Low" }, "artists festivals"],
  ["a typo follows", "sampa", { festival: "Samba Days", artist: "Sampa X" }, "artists festivals"],
  ["a booking follows", "bjrok", { festival: "Nachtwerk", artist: "Björk" }, "artists festivals"],
])("%s", (_, text, firstRows, order) => {
  expect(sectionOrder(answer(text, firstRows)).join(" ")).toBe(order);
});
