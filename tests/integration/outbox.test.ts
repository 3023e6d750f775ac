import { expect, it, vi } from "vitest";
import { addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { actionsOn, cardsOf, picture } from "../../apps/backend/src/testing/social";
import { backendForSuite } from "../../apps/backend/src/testing/suite";
import { tallyOf } from "../../apps/mobile/src/offline/outbox/unsent";
import { createMemoryFiles } from "../../apps/mobile/src/offline/testing/memory-files";
import { getMyPlans } from "../../packages/shared/src/contract/plans";
import { deletePost, getPost } from "../../packages/shared/src/contract/posts";
import { LIMITS } from "../../packages/shared/src/limits";
import { DAY_MS } from "../../packages/shared/src/time/zone";
import device from "./support/device-format-1.json";
import { GOOD_SIGNAL, NO_SIGNAL, picked, socialPhone } from "./support/social-phone";

const backend = backendForSuite({ now: "2027-01-10T12:00Z" });
const { post } = actionsOn(backend);

const photo = async (color = "#F472B6") => picked(await picture(64, 48, color).jpeg().toBuffer());

const losingAnswerOf = (path) => async (url, send) => {
  const answer = await send();
  return url === path ? NO_SIGNAL() : answer;
};

async function signedIn() {
  const user = await backend.signUp();
  const phone = socialPhone(backend, user);
  const app = await phone.launch();
  await app.openFeed();
  return { user, phone, app, outbox: app.outbox };
}

it.each(["/posts", "/media"])(
  "makes one post, photo and card when the answer to %s is lost and the app restarts",
  async (path) => {
    const { user, phone, outbox } = await signedIn();
    phone.link = losingAnswerOf(path);
    await outbox.post({ text: "Sunrise set", photos: [await photo()] });
    expect(await outbox.flush()).toBe(false);
    expect(outbox.unsent.get().posts).toMatchObject([{ syncState: "local" }]);

    phone.quit();
    phone.link = GOOD_SIGNAL;
    const app = await phone.launch();
    await app.openFeed();
    expect(await app.outbox.flush()).toBe(true);

    const once = [{ post: { text: "Sunrise set", photos: [{ width: 64 }] } }];
    expect(await cardsOf(user)).toMatchObject(once);
    expect(app.cards()).toMatchObject(once);
    expect(phone.waiting.photos.size).toBe(0);
    expect(app.store.lanes.unsentCount.get()).toBe(0);
  },
);

it.each([
  ["is not an image", Buffer.from("plain text"), /^Photo 2 can't be posted.*not a readable/],
  ["is too large", Buffer.alloc(LIMITS.photoBytes + 100_000), /^Photo 2 can't be posted.*10 MB/],
])("keeps the text when a file %s, and lets later posts pass", async (_, bytes, message) => {
  const { user, phone, outbox } = await signedIn();
  await outbox.post({ text: "Worth keeping", photos: [await photo(), picked(bytes)] });
  await outbox.post({ text: "Behind it" });
  await outbox.flush();
  expect(await cardsOf(user)).toMatchObject([{ post: { text: "Behind it" } }]);

  const { outbox: restarted, store } = await phone.launch();
  expect([store.lanes.unsentCount.get(), store.lanes.sendableCount.get()]).toEqual([1, 0]);
  const [failed] = restarted.unsent.get().posts;
  expect(failed).toMatchObject({ text: "Worth keeping", syncState: "failed" });
  expect(failed.failure).toMatch(message);

  const draft = await restarted.draftOf(failed.id);
  await restarted.post({ ...draft, photos: draft.photos.slice(0, 1) }, failed.id);
  await restarted.flush();
  expect((await cardsOf(user))[0].post).toMatchObject({ text: "Worth keeping", photos: [{}] });
  expect(restarted.unsent.get().posts).toEqual([]);
  expect(phone.waiting.photos.size).toBe(0);
});

it("shows a post as uploading, sends a pick past it, and offers a retry when the server fails", async () => {
  const { user, phone, app, outbox } = await signedIn();
  const festival = await addFestival(backend, {
    sets: [{ artist: "Oda Mint", startsAt: "2027-07-02T19:00Z", endsAt: "2027-07-02T20:00Z" }],
  });
  let answerUpload = () => {};
  phone.link = async (url, send) => {
    if (url !== "/media") return send();
    await new Promise((resolve) => {
      answerUpload = resolve;
    });
    return { ...(await send()), status: 503, data: { code: "unavailable", message: "Try later" } };
  };
  await outbox.post({ text: "Slow", photos: [await photo()] });
  await app.store.actions.pick(festival.id, [festival.sets[0].id]);
  await vi.waitFor(async () => expect((await user.call(getMyPlans)).items).toHaveLength(1), 10_000);
  expect(outbox.unsent.get().posts).toMatchObject([{ syncState: "uploading" }]);

  phone.link = GOOD_SIGNAL;
  const states = [];
  outbox.unsent.subscribe(() => states.push(outbox.unsent.get().posts[0]?.failure));
  answerUpload();
  await vi.waitFor(() => expect(app.cards()).toHaveLength(1), 10_000);
  expect(states).toContain("Try later");
});

it("uploads photos again when the server has swept them", async () => {
  const { user, phone, outbox } = await signedIn();
  phone.link = (url, send) => (url === "/posts" ? NO_SIGNAL() : send());
  await outbox.post({ text: "Found in a drawer", photos: [await photo()] });
  await outbox.flush();
  phone.quit();
  backend.clock.advance(8 * DAY_MS);
  await backend.runJobs();

  phone.link = GOOD_SIGNAL;
  await (await phone.launch()).outbox.flush();
  const [{ post: late }] = await cardsOf(user);
  expect(late.photos).toHaveLength(1);
  expect(Date.parse(late.arrivedAt) - Date.parse(late.createdAt)).toBeGreaterThan(7 * DAY_MS);
});

it("deletes a discarded post that had arrived without an answer", async () => {
  const { user, phone, outbox } = await signedIn();
  phone.link = losingAnswerOf("/posts");
  await outbox.post({ text: "Regretted" });
  await outbox.flush();
  expect(await cardsOf(user)).toHaveLength(1);

  await outbox.deletePost(outbox.unsent.get().posts[0].id);
  phone.link = GOOD_SIGNAL;
  await outbox.flush();
  expect(await cardsOf(user)).toEqual([]);
});

it("queues reactions and replies, and hands back a reply whose post has gone", async () => {
  const { user, phone, app, outbox } = await signedIn();
  const friend = await backend.signUp();
  await befriend(backend, user, friend);
  const [kept, deleted] = [await post(friend, "Kept"), await post(friend, "Deleted")];

  phone.link = NO_SIGNAL;
  for (const reacted of [true, false, true]) await outbox.react(kept.id, reacted);
  await outbox.reply(kept.id, "Same");
  await outbox.reply(deleted.id, "A long and careful answer");
  const tally = { reacted: true, reactionCount: 1, replyCount: 1 };
  expect(tallyOf(kept, outbox.unsent.get())).toEqual(tally);
  expect(app.store.lanes.unsentCount.get()).toBe(3);

  await friend.call(deletePost, { params: { id: deleted.id } });
  phone.link = GOOD_SIGNAL;
  await outbox.flush();
  expect(await user.call(getPost, { params: { id: kept.id } })).toMatchObject(tally);
  expect(app.store.problems.all.get()[0].reason).toContain("A long and careful answer");
});

it("says so, and keeps nothing, when the device cannot store a photo", async () => {
  const { phone, outbox } = await signedIn();
  const { put } = phone.waiting;
  phone.waiting.put = (...file) =>
    phone.waiting.photos.size > 0 ? Promise.reject(new Error("No space")) : put(...file);
  const saving = outbox.post({ text: "Full", photos: [await photo(), await photo("#4CA7E8")] });
  await expect(saving).rejects.toThrow("Couldn't save to this device");
  expect([outbox.unsent.get().posts.length, phone.waiting.photos.size]).toEqual([0, 0]);
});

it("opens each kind of unsent write that format 1 stored on a device", async () => {
  const files = createMemoryFiles(new Map(Object.entries(device.files)));
  const phone = socialPhone(backend, { id: device.userId }, files);
  phone.link = NO_SIGNAL;
  const { posts, replies, reactions, deletedIds } = (await phone.launch()).outbox.unsent.get();
  expect(posts).toMatchObject([
    { text: "Unsent post", photos: [{ width: 1200 }], stage: { name: "Main" } },
    { text: "Refused post", failure: "Festival not found" },
  ]);
  expect(replies).toMatchObject([{ text: "Unsent reply" }]);
  expect([Object.values(reactions), deletedIds.length]).toEqual([[true], 2]);
});

it("sends a waiting post, and so frees its photos, when storage has filled up", async () => {
  const { user, phone, outbox } = await signedIn();
  phone.link = NO_SIGNAL;
  await outbox.post({ text: "Before", photos: [await photo(), await photo("#4CA7E8")] });
  phone.files.limits.totalLength = 0;
  await expect(outbox.post({ text: "After" })).rejects.toThrow("Free some space");

  phone.link = GOOD_SIGNAL;
  await expect.poll(outbox.flush).toBe(true);
  expect(await cardsOf(user)).toMatchObject([{ post: { text: "Before", photos: [{}, {}] } }]);
  expect(phone.waiting.photos.size).toBe(0);
});

it("reports a damaged post, holds one whose photo is damaged, and sends the rest", async () => {
  const { user, phone, outbox } = await signedIn();
  phone.link = NO_SIGNAL;
  await outbox.post({ text: "Torn" });
  await outbox.post({ text: "Blurred", photos: [await photo()] });
  await outbox.post({ text: "Whole" });
  phone.quit();
  for (const [name, text] of phone.files.contents) {
    if (text.includes("Torn")) phone.files.contents.set(name, text.slice(0, 40));
  }
  for (const [name, bytes] of phone.waiting.photos) phone.waiting.photos.set(name, bytes.fill(0));

  phone.link = GOOD_SIGNAL;
  const app = await phone.launch();
  await app.outbox.flush();
  expect(await cardsOf(user)).toMatchObject([{ post: { text: "Whole" } }]);
  expect(app.store.problems.all.get()[0].title).toBe("1 unsent change couldn't be read");
  expect(JSON.stringify(app.outbox.unsent.get().posts)).toMatch(/Blurred.*can't be posted/);
});
