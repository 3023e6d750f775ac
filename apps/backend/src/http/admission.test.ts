import { Hono } from "hono";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { eventPacer } from "../realtime/pacer";
import { healthRoutes } from "../routes/health";
import { admissionOf } from "./admission";
import { mountRoute } from "./mount-route";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const BUSY = { code: "unavailable", details: { retryAfterSeconds: expect.any(Number) } };
const never = () => new Promise(() => {});
const withPlaces = (maxOpenRequests: number) => admissionOf({ config: { maxOpenRequests } });

it("lets a burst wait its turn, in order", async () => {
  const admission = withPlaces(2);
  const started = [];
  const work = (id) => started.push(id) && new Promise((done) => setTimeout(done, 300));
  const all = Promise.all([1, 2, 3, 4, 5].map((id) => admission.run(() => work(id))));
  await vi.advanceTimersByTimeAsync(100);
  expect([started, admission.isBehind]).toEqual([[1, 2], false]);
  await vi.advanceTimersByTimeAsync(900);
  await all;
  expect([started, admission.isBehind]).toEqual([[1, 2, 3, 4, 5], true]);
});

it("turns requests away before a phone would give up, when work is stuck", async () => {
  const admission = withPlaces(1);
  admission.run(never);
  const waiting = admission.run(never).catch((error) => error);
  await vi.advanceTimersByTimeAsync(2500);
  await expect(admission.run(never)).rejects.toMatchObject(BUSY);
  await vi.advanceTimersByTimeAsync(2000);
  expect(await waiting).toMatchObject(BUSY);
});

it("takes in a crowd's connections first, without stopping work", async () => {
  vi.useRealTimers();
  const admission = withPlaces(100);
  let started = 0;
  const all = Promise.all(Array.from({ length: 100 }, () => admission.run(async () => started++)));
  for (let turn = 0; turn < 100; turn++) {
    admission.noteConnection();
    await new Promise(setImmediate);
  }
  expect(started).toBeGreaterThan(3);
  expect(started).toBeLessThan(10);
  await all;
});

it("answers a health check while every place is taken", async () => {
  const services = { config: { maxOpenRequests: 1 }, database: { query: async () => [] } };
  const app = new Hono();
  mountRoute(app, healthRoutes[0], services);
  admissionOf(services).run(never);
  const answer = app.request("/health");
  await vi.advanceTimersByTimeAsync(10_000);
  expect((await answer).status).toBe(200);
});

it("keeps serving while uploads crawl, and bounds their memory", async () => {
  const admission = withPlaces(1);
  const upload = () => admission.run(() => admission.withBody(10 * 2 ** 20, never));
  const refusals = [];
  for (let count = 0; count < 30; count++) upload().catch((error) => refusals.push(error));
  const edit = admission.run(() => admission.withBody(200, async () => "stored"));
  await vi.advanceTimersByTimeAsync(100);
  expect(await edit).toBe("stored");
  expect(refusals).toMatchObject(Array(5).fill(BUSY));
});

it("holds events back while behind, and then sends each once", () => {
  const sent = [];
  let isBehind = true;
  const sockets = { has: () => true, send: (userId) => sent.push(userId) };
  const pacer = eventPacer(sockets, () => isBehind);
  vi.advanceTimersByTime(250);
  const people = Array.from({ length: 500 }, (_, n) => `person ${n}`);
  for (const userId of [...people, ...people.slice(100)]) pacer.send(userId, "changed");
  vi.advanceTimersByTime(1000);
  expect(sent.length).toBeLessThan(20);
  isBehind = false;
  vi.advanceTimersByTime(5000);
  expect(sent).toEqual(people);
  pacer.stop();
});
