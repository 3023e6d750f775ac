import { getMe } from "@festival/shared/contract/accounts";
import { getFeed } from "@festival/shared/contract/feed";
import { SERVER_TIME_HEADER } from "@festival/shared/contract/headers";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { retryWaitMs } from "./backoff";
import { createConnection } from "./connection";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Its server turns the first call away for three seconds, and accepts the rest. */
function turnedAwayOnce(status: number) {
  const sent: string[] = [];
  const { send } = createConnection({
    baseUrl: "http://127.0.0.1",
    adapter: async (config) => ({
      config,
      status: sent.push(config.url) === 1 ? status : 200,
      statusText: "",
      headers: { [SERVER_TIME_HEADER]: "1", "retry-after": "3" },
      data: { code: "unavailable", message: "Not now" },
    }),
  });
  return { sent, call: (endpoint) => send(endpoint, {}, { accessToken: "a" }).catch((e) => e) };
}

it("sends nothing to a busy server until Retry-After has passed", async () => {
  const { sent, call } = turnedAwayOnce(503);
  await call(getMe);
  vi.advanceTimersByTime(1000);
  const early = await call(getFeed);
  expect(early).toMatchObject({ reason: "busy", message: "Not now", retryAfterMs: 2000 });
  expect(sent).toEqual(["/me"]);

  const waits = Array.from({ length: 20 }, () => retryWaitMs(0, early));
  expect(Math.min(...waits)).toBeGreaterThan(2000);
  expect(new Set(waits).size).toBeGreaterThan(1);
  vi.advanceTimersByTime(2000);
  await call(getFeed);
  expect(sent).toEqual(["/me", "/feed"]);
});

it("holds back only the call that met a limit", async () => {
  const { sent, call } = turnedAwayOnce(429);
  for (const endpoint of [getMe, getMe, getFeed]) await call(endpoint);
  expect(sent).toEqual(["/me", "/feed"]);
});
