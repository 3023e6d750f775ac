import fc from "fast-check";
import { expect, test } from "vitest";
import { createNameFinder } from "./finder";
import { markMatches } from "./marks";
import { isSearchable } from "./query";

const CASES = [
  ["bjork", "Björk"],
  ["tiesto", "Tiësto"],
  ["mo", "MØ"],
  ["trentemoller", "Trentemøller"],
  ["laszewo", "Łaszewo"],
  ["!!!", "!!!"],
  ["-M-", "-M-"],
  ["U2", "U2"],
  ["mia", "M.I.A."],
  ["acdc", "AC/DC"],
  ["asap rocky", "A$AP Rocky"],
  ["simon and garfunkel", "Simon & Garfunkel"],
  ["the the", "The The"],
  ["garfunkle simon", "Simon & Garfunkel"],
] as const;
const NAMES = [...new Set(CASES.map(([, name]) => name)), "Slowdive", "Lower Dens", "Low"];
const find = createNameFinder(NAMES, (name) => ({ name }));

test.each(CASES)("in memory, %s finds %s first", (typed, name) => {
  expect(find(typed)[0]).toBe(name);
});

test("an exact name leads, and wildcards are only text", () => {
  expect(find("low")).toEqual(["Low", "Lower Dens"]);
  expect([...find("%%"), ...find("__")]).toEqual([]);
});

test("one character is too few, however it is encoded", () => {
  expect(["j", " j ", "e\u0301", "🎪", "ja"].filter(isSearchable)).toEqual(["ja"]);
});

test.each([
  ["Blue Quay Jazz", "ja", "Blue Quay [Ja]zz"],
  ["Trentemøller", "trentemo", "[Trentemø]ller"],
  ["A$AP Rocky", "asap ro", "[A$AP Ro]cky"],
  ["Tame Impala", "imp tame", "[Tame] [Imp]ala"],
  ["Nachtwerk", "nacht leipzig", "[Nacht]werk"],
])("%s is marked where %s matches", (label, typed, marked) => {
  const parts = markMatches(label, typed).map(({ text, isMatch }) =>
    isMatch ? `[${text}]` : text,
  );
  expect(parts.join("")).toBe(marked);
});

test("any name finds itself, and marking never changes its text", () => {
  const anyName = fc.string({ unit: "grapheme", minLength: 1 }).filter((name) => /\S/.test(name));
  const property = fc.property(anyName, (name) => {
    expect(createNameFinder([name], () => ({ name }))(name)).toEqual([name]);
    const shown = markMatches(name, name).map(({ text }) => text);
    expect(shown.join("").normalize()).toBe(name.normalize());
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});
