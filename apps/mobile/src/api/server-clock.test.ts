import { expect, it } from "vitest";
import { createServerClock } from "./server-clock";

const YEAR_MS = 365 * 86_400_000;

it("corrects a clock that is a year fast, and is not spoiled by a slow answer", () => {
  let trueMs = Date.parse("2027-07-02T19:00:00Z");
  const clock = createServerClock(() => trueMs + YEAR_MS);
  function roundTrip(outMs, backMs) {
    const finish = clock.startReading();
    const serverMs = trueMs + outMs;
    trueMs = serverMs + backMs;
    finish(serverMs);
  }

  roundTrip(20, 20);
  expect(clock.now()).toBe(trueMs);
  roundTrip(100, 14_000);
  expect(clock.now()).toBe(trueMs);
});
