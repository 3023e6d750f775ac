import fc from "fast-check";
import { expect, test } from "vitest";
import { createNameFinder } from "./finder";
import { markMatches } from "./marks";
import { matchName } from "./match";
import { isSearchable, parseQuery } from "./query";
import { createSieve } from "./sieve";
import { spellOut } from "./spelling";
import { TYPED_NAMES } from "./typed-names";

const NAMES = [...new Set(TYPED_NAMES.map(([, name]) => name)), "Slowdive", "Lower Dens", "Low"];
const find = createNameFinder(NAMES, (name) => ({ name }));

test.each(TYPED_NAMES)("in memory, %s finds %s first", (typed, name) => {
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

test("the sieve lets through every name that matches", () => {
  const text = fc.stringMatching(/^[a-e]{2,6}( [a-f1]{1,5})?$/);
  const property = fc.property(fc.array(text), text, fc.boolean(), (names, typed, withTypos) => {
    const query = parseQuery(typed)!;
    const list = names.map((name) => spellOut({ name }));
    const matching = [...list.keys()].filter((at) => matchName(query, list[at]!, withTypos));
    expect(createSieve(list)(query, withTypos)).toEqual(expect.arrayContaining(matching));
  });
  fc.assert(property, { seed: 6, numRuns: 1000 });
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
