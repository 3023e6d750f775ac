import { expect, it } from "vitest";
import { normaliseContacts, normalisePhone } from "./normalise";

it.each([
  ["07911 123456", "GB"],
  ["+44 (0)7911-123456", "US"],
  ["0044 7911 123456", "DE"],
  ["0044 7911 123456", "US"],
  ["011 44 7911 123456", "US"],
  ["\u202a+44\u00a07911\u2011123456\u202c", null],
  ["tel:+447911123456", "ZZ"],
  ["＋４４７９１１１２３４５６", "JP"],
])("reads %s, saved in %s, as the same number", (typed, region) => {
  expect(normalisePhone(typed, region)).toBe("+447911123456");
});

it("lists each address and number once, and leaves out what is neither", () => {
  const details = {
    emails: [" Ana@Example.com ", "ana@example.com", "not an address"],
    phones: ["07911 123456", "+447911123456", "999", "*#06#", ""],
  };
  expect(normaliseContacts(details, "GB")).toEqual(["+447911123456", "ana@example.com"]);
});
