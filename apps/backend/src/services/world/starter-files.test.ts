import { readFileSync } from "node:fs";
import { COUNTRY_CODES } from "@festival/shared/countries";
import { isGenre } from "@festival/shared/genres";
import { foldName } from "@festival/shared/names/fold";
import { parse } from "csv-parse/sync";
import { describe, expect, it } from "vitest";

type Row = Record<string, string>;

function readStarter(file: string) {
  return parse<Row>(readFileSync(new URL(`../../../data/starter/${file}`, import.meta.url)), {
    columns: true,
  });
}

const repeated = (values: string[]) =>
  values.filter((value, index) => values.indexOf(value) !== index);
const hasUnknownGenre = (row: Row) => !row.genres.split(";").every(isGenre);

describe("starter festivals", () => {
  const festivals = readStarter("festivals.csv");

  it("lists 850 or more, in 55 or more countries, on every inhabited continent", () => {
    const countries = [...new Set(festivals.map(({ country }) => country))];
    expect(festivals.length).toBeGreaterThanOrEqual(850);
    expect(countries.length).toBeGreaterThanOrEqual(55);
    expect(countries).toEqual(expect.arrayContaining(["ZA", "JP", "GB", "US", "BR", "AU"]));
    expect(COUNTRY_CODES).toEqual(expect.arrayContaining(countries));
  });

  it("repeats no id or name, and puts no year in a name", () => {
    expect(repeated(festivals.map(({ id }) => id))).toEqual([]);
    expect(repeated(festivals.map(({ name }) => foldName(name)))).toEqual([]);
    expect(festivals.filter(({ name }) => /\b20\d\d\b/.test(name))).toEqual([]);
  });

  it("gives each a place, a zone and known genres", () => {
    expect(festivals.filter(hasUnknownGenre)).toEqual([]);
    for (const { name, city, lat, lng, month } of festivals) {
      expect(city, name).not.toBe("");
      expect(Math.abs(Number.parseFloat(lat)), name).toBeLessThanOrEqual(90);
      expect(Math.abs(Number.parseFloat(lng)), name).toBeLessThanOrEqual(180);
      expect(month, name).toMatch(/^([1-9]|1[0-2])?$/);
    }
    for (const timeZone of new Set(festivals.map(({ timezone }) => timezone))) {
      expect(() => new Intl.DateTimeFormat("en", { timeZone })).not.toThrow();
    }
  });

  it("dates only the 45 editions announced for 2027, each in its usual month", () => {
    const dated = festivals.filter(({ start, end }) => start || end);
    expect(dated).toHaveLength(45);
    for (const { name, month, start, end } of dated) {
      expect(start.slice(0, 7), name).toBe(`2027-${month.padStart(2, "0")}`);
      expect(Date.parse(end), name).toBeGreaterThan(Date.parse(start));
    }
  });
});

describe("starter artists", () => {
  const artists = readStarter("artists.csv");

  it("lists 1,550 or more, each once and with known genres", () => {
    expect(artists.length).toBeGreaterThanOrEqual(1550);
    expect(repeated(artists.map(({ name }) => name.toLowerCase()))).toEqual([]);
    expect(artists.filter(hasUnknownGenre)).toEqual([]);
  });
});
