import { DAY_MS } from "@festival/shared/time/zone";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { phoneStorage } from "../testing/phone-storage";
import { RefusedError, RetryLaterError } from "./errors";
import { createReadCache, keepOptions, persistReadCache } from "./read-cache";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function launch(storage, userId = "ana") {
  const reads = createReadCache();
  const stop = await persistReadCache(reads, storage, userId);
  const read = (name, queryFn, keep?) =>
    reads.prefetchQuery({ queryKey: [name], queryFn, staleTime: 0, ...keepOptions(keep) });
  return { reads, read, stop, cached: (name) => reads.getQueryData([name]) };
}

const untilSaved = () => vi.advanceTimersByTimeAsync(2_000);
const fail = (error) => () => Promise.reject(error);

function feedOf(cardCount) {
  const pages = Array.from({ length: cardCount / 20 }, (_, page) => ({
    items: Array.from({ length: 20 }, (_, row) => ({
      id: `${page}-${row}`,
      text: "音".repeat(500),
    })),
    nextCursor: `after ${page}`,
  }));
  return { pages, pageParams: pages.map((_, page) => (page ? `after ${page - 1}` : null)) };
}

it("keeps 500 feed cards through heavy browsing, a failed refetch and a restart 30 days later", async () => {
  const storage = phoneStorage();
  const first = await launch(storage);
  await first.read("feed", () => feedOf(500), "always");
  for (let page = 0; page < 100; page++) {
    vi.advanceTimersByTime(1);
    await first.read(`festival ${page}`, () => ({ lineup: "ø".repeat(25_000) }));
  }
  await first.read("feed", fail(new RetryLaterError("unreachable")), "always");
  await untilSaved();
  first.stop();
  expect(Buffer.byteLength(await storage.getItem("user/ana/reads"))).toBeLessThan(1_500_000);

  vi.advanceTimersByTime(30 * DAY_MS);
  const later = await launch(storage);
  expect(later.cached("feed")).toEqual(feedOf(500));
  expect(later.reads.getQueryState(["feed"])).toMatchObject({ status: "success", error: null });
  expect(later.cached("festival 99")).toBeDefined();
  expect(later.cached("festival 0")).toBeUndefined();
});

it("keeps the first pages of a list that is too long to keep whole", async () => {
  const storage = phoneStorage();
  await (await launch(storage)).read("feed", () => feedOf(3000));
  await untilSaved();
  const kept = (await launch(storage)).cached("feed");
  expect(kept.pages.length).toBeGreaterThan(20);
  expect(kept).toEqual(feedOf(kept.pages.length * 20));
});

it("stores nothing that has been hidden since, or is not to be kept", async () => {
  const storage = phoneStorage();
  const { read, cached } = await launch(storage);
  await read("search", () => "typed", "never");
  await read("archive", () => "a friend's notes");
  await read("archive", fail(new RefusedError(404, { code: "not_found", message: "Not found" })));
  await untilSaved();
  expect(cached("archive")).toBeUndefined();
  expect(await storage.getItem("user/ana/reads")).not.toMatch(/typed|notes/);
});

it("writes only when a kept answer changes", async () => {
  const storage = phoneStorage();
  const { reads, read } = await launch(storage);
  await read("festival", () => "Nachtwerk");
  await untilSaved();
  const setItem = vi.spyOn(storage, "setItem");
  await read("search", () => "typed", "never");
  await read("festival", fail(new RetryLaterError("unreachable")));
  await untilSaved();
  expect(setItem).not.toHaveBeenCalled();

  reads.removeQueries({ queryKey: ["festival"] });
  await untilSaved();
  expect(await storage.getItem("user/ana/reads")).not.toContain("Nachtwerk");
});

it("starts cold from a damaged cache", async () => {
  const storage = phoneStorage();
  await storage.setItem("user/ana/reads", '{"buster":"1","clientSt');
  await (await launch(storage)).read("feed", () => "fresh");
  await untilSaved();
  expect((await launch(storage)).cached("feed")).toBe("fresh");
});
