import { gunzipSync } from "node:zlib";
import { Hono } from "hono";
import { expect, test } from "vitest";
import { sendJsonWithShared } from "./send-json";

test("shared fields are serialised once, and each answer is one whole gzip file", async () => {
  const sets = Array.from({ length: 5000 }, (_, at) => `Björk ${at}`);
  let reads = 0;
  const shared = {
    get sets() {
      reads += 1;
      return sets;
    },
  };
  const app = new Hono().get("/:note", (http) =>
    sendJsonWithShared(http, shared, { note: http.req.param("note") }),
  );
  for (const note of ["één", "🎪"]) {
    const answer = await app.request(`/${note}`, { headers: { "accept-encoding": "gzip" } });
    expect(JSON.parse(String(gunzipSync(await answer.arrayBuffer())))).toEqual({ sets, note });
  }
  expect(reads).toBe(1);
  expect(await (await app.request("/plain")).json()).toEqual({ sets, note: "plain" });
});
