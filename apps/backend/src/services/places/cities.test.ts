import { distanceKm } from "@festival/shared/geo";
import { describe, expect, it } from "vitest";
import { citiesWithPopulation, findCity, nearestCity, zoneAt } from "./cities";

describe("bundled cities", { timeout: 60_000 }, () => {
  it("finds the most populous city of a name, in a country if one is given", () => {
    expect(findCity("paris")).toMatchObject({
      name: "Paris",
      country: "FR",
      timezone: "Europe/Paris",
    });
    expect(findCity("Paris", "us")).toMatchObject({ country: "US", timezone: "America/Chicago" });
    expect(findCity("Paris", "JP")).toBeUndefined();
    expect(findCity("")).toBeUndefined();
  });

  it.each([
    ["SAO PAULO", "BR"],
    ["Cologne", "DE"],
    ["München", "DE"],
    ["St. Gallen", "CH"],
    ["New York", "US"],
  ])("knows the spelling %s", (name, country) => {
    expect(findCity(name)?.country).toBe(country);
  });

  it.each([
    ["a field in Somerset", 51.156, -2.586],
    ["the date line", -16.8, -179.99],
    ["the open Pacific", -48.9, -123.4],
    ["the North Pole", 90, 0],
  ])("finds the same nearest city as a full scan from %s", (_place, lat, lng) => {
    const kmTo = distanceKm.bind(null, { lat, lng });
    const closest = citiesWithPopulation(0).reduce(
      (km, city) => Math.min(km, kmTo(city)),
      Infinity,
    );
    expect(kmTo(nearestCity(lat, lng))).toBe(closest);
  });

  it("refuses coordinates that are not on Earth", () => {
    expect(() => nearestCity(91, 0)).toThrow(RangeError);
    expect(() => zoneAt(Number.NaN, 0)).toThrow(RangeError);
  });

  it("gives the zone on each side of a border, and far from any city", () => {
    expect(zoneAt(42.047, -8.645)).toBe("Europe/Madrid");
    expect(zoneAt(42.028, -8.642)).toBe("Europe/Lisbon");
    expect(zoneAt(-25, 125)).toBe("Australia/Perth");
  });

  it("lists large cities, largest first", () => {
    const populations = citiesWithPopulation(5_000_000).map(({ population }) => population);
    expect(populations.length).toBeGreaterThan(30);
    expect(populations).toEqual([...populations].sort((a, b) => b - a));
    expect(populations.at(-1)).toBeGreaterThanOrEqual(5_000_000);
  });
});
