import { expect, test } from "vitest";
import { citiesNamed, cityOfTimezone } from "./cities";
import { settled } from "./map-view";
import { outlinesNear } from "./outlines";

test("cities are found however they are typed, the largest of a name first", () => {
  expect(citiesNamed("sao paulo", 1)).toMatchObject([{ name: "São Paulo", country: "BR" }]);
  expect(citiesNamed(" TROMSO", 1)).toMatchObject([{ name: "Tromsø" }]);
  expect(citiesNamed("york", 1)).toMatchObject([{ name: "York", country: "GB" }]);
  expect(citiesNamed("?", 5)).toEqual([]);
});

test("a time zone suggests its city", () => {
  expect(cityOfTimezone("America/Argentina/Buenos_Aires").name).toBe("Buenos Aires");
  expect(cityOfTimezone("UTC").name).toBe("London");
});

test("the map carries on across the date line", () => {
  expect(settled({ lat: 95, lng: 181.5 })).toEqual({ lat: 82, lng: -178.5 });
  const turns = outlinesNear({ lat: 66, lng: 179 }, 5).map(({ turn }) => turn);
  expect(new Set(turns)).toEqual(new Set([0, 1]));
});
