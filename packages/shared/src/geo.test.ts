import { expect, it } from "vitest";
import { distanceKm } from "./geo";

it("measures London to Paris", () => {
  expect(distanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })).toBeCloseTo(
    343.6,
    0,
  );
});

it("takes the short way across the date line", () => {
  expect(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 0);
});
