import { expect, it } from "vitest";
import { peopleText } from "./people-text";

it.each([
  [["Ana Ruiz"], 1, "Ana"],
  [["Ana Ruiz", "Sam", "Mei Lin"], 3, "Ana, Sam and Mei"],
  [["Ana Ruiz", "Sam", "Mei Lin"], 5, "Ana, Sam and 3 others"],
  [["Ana Ruiz", "Sam"], 3, "Ana, Sam and 1 other"],
  [["Sam Okafor", "Sam Kim"], 2, "Sam Okafor and Sam Kim"],
])("names %j of %i as %s", (names, count, text) => {
  const people = names.map((displayName) => ({ displayName }));
  expect(peopleText(people, count)).toBe(text);
});
