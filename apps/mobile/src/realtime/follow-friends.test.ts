import { getArchive, getRecap } from "@festival/shared/contract/archive";
import { getPost } from "@festival/shared/contract/posts";
import { QueryObserver } from "@tanstack/react-query";
import { afterEach, expect, it, vi } from "vitest";
import { RetryLaterError } from "../api/errors";
import { createReadCache, persistReadCache } from "../api/read-cache";
import { pagedReadKey, readKey } from "../api/read-key";
import { observable } from "../lib/observable";
import { phoneStorage } from "../testing/phone-storage";
import { followFriends } from "./follow-friends";

afterEach(() => void vi.useRealTimers());

const noSignal = () => Promise.reject(new RetryLaterError("unreachable"));

it("erases an ex-friend's archive, recap and posts from storage, though open and with no signal", async () => {
  vi.useFakeTimers();
  const storage = phoneStorage();
  const reads = createReadCache();
  await persistReadCache(reads, storage, "ana");
  for (const id of ["sam", "mei", "lars"]) {
    const note = `shared by ${id}`;
    const answers = [
      [pagedReadKey(getArchive, { params: { id } }), { pages: [{ note }], pageParams: [null] }],
      [readKey(getRecap, { params: { id, festivalId: "1" } }), { note }],
      [readKey(getPost, { params: { id: `post of ${id}` } }), { author: { id }, text: note }],
    ];
    for (const [queryKey, answer] of answers) {
      reads.setQueryData(queryKey, answer);
      new QueryObserver(reads, { queryKey, queryFn: noSignal }).subscribe(() => {});
    }
  }
  async function stored() {
    await vi.advanceTimersByTimeAsync(2_000);
    return new Set((await storage.getItem("user/ana/reads")).match(/(?<=shared by )\w+/g));
  }
  expect(await stored()).toEqual(new Set(["sam", "mei", "lars"]));

  // Lars had left the list of friends before this launch.
  const friends = observable([{ id: "sam" }, { id: "mei" }]);
  const store = { friends, plans: { fetchedAtMs: observable(1) } };
  followFriends({ me: { id: "ana" }, reads, store, photos: { keepMentioned: async () => {} } });
  expect(await stored()).toEqual(new Set(["sam", "mei"]));
  friends.set([{ id: "mei" }]);
  expect(await stored()).toEqual(new Set(["mei"]));
  // An open screen is told why, and is not left loading.
  expect(reads.getQueryState(readKey(getPost, { params: { id: "post of sam" } })).status).toBe(
    "error",
  );
});
