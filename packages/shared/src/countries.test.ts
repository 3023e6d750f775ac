import { describe, expect, it } from "vitest";
import { COUNTRY_CODES, countryName, findCountry } from "./countries";

describe("countries", () => {
  it("finds every country by its code and by the name it shows", () => {
    for (const code of COUNTRY_CODES) {
      expect(findCountry(code)).toBe(code);
      expect(findCountry(countryName(code))).toBe(code);
    }
  });

  it.each([
    ["uk", "GB"],
    ["Scotland", "GB"],
    ["U.S.A.", "US"],
    ["DEU", "DE"],
    ["the Netherlands", "NL"],
    ["Trinidad & Tobago", "TT"],
    ["St. Lucia", "LC"],
    ["Atlantis", undefined],
    ["", undefined],
  ])("reads %j as %s", (text, code) => {
    expect(findCountry(text)).toBe(code);
  });

  it("shows everyday names", () => {
    expect(["US", "tw", "ZZ"].map(countryName)).toEqual(["United States", "Taiwan", "ZZ"]);
  });
});
