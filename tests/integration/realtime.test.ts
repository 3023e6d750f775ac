import { describe, expect, it, vi } from "vitest";
import { devices } from "../../apps/backend/src/db/schema/social";
import { addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { actionsOn, uploadPicture } from "../../apps/backend/src/testing/social";
import { backendForSuite } from "../../apps/backend/src/testing/suite";
import { createLocalPushGateway } from "../../apps/mobile/src/realtime/local-push-gateway";
import { endFriendship, requestFriendship } from "../../packages/shared/src/contract/friends";
import { deletePost, setReaction } from "../../packages/shared/src/contract/posts";
import { NO_SIGNAL, socialPhone } from "./support/social-phone";

const backend = backendForSuite({ now: "2027-01-10T12:00Z" });
const { post, pick, stamp } = actionsOn(backend);

const eventually = (check) => vi.waitFor(check, { timeout: 15_000, interval: 25 });

const connected = (app) =>
  new Promise((resolve) => {
    app.socket.subscribe(({ type }) => type === "connected" && resolve());
    app.connect();
  });

async function threeFriendsAtOneSet() {
  const [me, sam, mei] = [await backend.signUp(), await backend.signUp(), await backend.signUp()];
  const friendshipId = await befriend(backend, me, sam);
  await befriend(backend, me, mei);
  const festival = await addFestival(backend, {
    sets: [{ artist: "Oda Mint", startsAt: "2027-07-02T19:00Z", endsAt: "2027-07-02T20:00Z" }],
  });
  for (const person of [me, sam, mei]) await pick(person, festival.sets[0]);
  const phone = socialPhone(backend, me);
  const pickersOn = ({ store }) =>
    store.downloads.copies.get()[festival.id].friendPlans.friendItems.map(({ userId }) => userId);
  return { me, sam, mei, friendshipId, festival, phone, pickersOn };
}

it.each(["open", "closed"])(
  "drops the cards, photos and picks of a friend who left while the app was %s",
  async (state) => {
    const { me, sam, mei, friendshipId, phone, pickersOn } = await threeFriendsAtOneSet();
    const stored = () => phone.storage.getItem(`user/${me.id}/reads`);
    const photoUrls = [await uploadPicture(sam), await uploadPicture(mei)];
    await post(sam, "From Sam", { photoUrls: [photoUrls[0]] });
    await post(mei, "From Mei", { photoUrls: [photoUrls[1]] });
    const first = await phone.launch();
    await Promise.all([first.store.sync(), first.openFeed(), connected(first)]);
    for (const url of photoUrls) await first.photos.find(url, "thumbnail");
    await eventually(async () => expect(await stored()).toContain(sam.id));
    expect(pickersOn(first)).toHaveLength(2);

    if (state === "closed") phone.quit();
    await sam.call(endFriendship, { params: { id: friendshipId } });
    if (state === "closed") await phone.launch();
    await eventually(async () => expect(await stored()).not.toContain(sam.id));

    phone.link = NO_SIGNAL;
    const offline = await phone.launch();
    expect(offline.cards()).toMatchObject([
      { post: { text: "From Mei" } },
      { kind: "schedule", person: { id: mei.id } },
      { kind: "going", going: [{ id: mei.id }], goingCount: 1 },
    ]);
    expect(pickersOn(offline)).toEqual([mei.id]);
    expect(await offline.photos.find(photoUrls[0], "thumbnail")).toBeNull();
    expect(await offline.photos.find(photoUrls[1], "thumbnail")).toMatch(/^data:image/);
  },
);

it("follows events, and catches up on what it missed while the socket was down", async () => {
  const { me, sam, mei, festival, phone, pickersOn } = await threeFriendsAtOneSet();
  const [mine, sams] = [await post(me, "Mine"), await post(sam, "Sam's")];
  const app = await phone.launch();
  await Promise.all([app.store.sync(), app.openFeed(), connected(app)]);
  expect(phone.sockets[0].url).toBe(`${backend.url.replace("http", "ws")}/ws`);

  const body = { reacted: true, updatedAt: stamp() };
  await mei.call(setReaction, { params: { id: mine.id }, body });
  await sam.call(deletePost, { params: { id: sams.id } });
  await eventually(() =>
    expect(app.cards().flatMap((card) => card.post ?? [])).toMatchObject([{ reactionCount: 1 }]),
  );

  phone.sockets[0].terminate();
  await pick(sam, festival.sets[0], { removed: true });
  await eventually(() => expect(pickersOn(app)).toEqual([mei.id]));
  expect(phone.sockets).toHaveLength(2);
});

it("sends its token to no address that a photo's URL names", async () => {
  const phone = socialPhone(backend, await backend.signUp());
  const { photos } = await phone.launch();
  const path = "/media/0b9a3c52-6f1e-4c8a-9d27-5e41f7a8b6c3";
  for (const url of [`${backend.url}${path}`, `/${path}`, `${path}/../../me`]) {
    expect(await photos.find(url, "thumbnail")).toBeNull();
  }
  expect(phone.urls.filter((url) => url.includes("media"))).toEqual([]);
});

describe("the local push gateway", () => {
  async function listen(phone, userId, toggles = {}) {
    const app = await phone.launch();
    const titles = [];
    const gateway = createLocalPushGateway({
      ...app,
      userId,
      storage: phone.storage,
      platform: "ios",
      notifier: { showNow: async ({ title }) => titles.push(title) > 0 },
      toggles: () => ({ notifyFriendJoin: true, notifyFriendRequests: true, ...toggles }),
    });
    gateway.register(`local:${userId}`);
    await connected(app);
    return { gateway, titles };
  }

  async function askedBy(name, { id: addresseeId }) {
    const asker = await backend.signUp(undefined, name);
    await asker.call(requestFriendship, { body: { addresseeId } });
  }

  it("records the device, and tells of each notice once, also one from while it was closed", async () => {
    const me = await backend.signUp();
    const phone = socialPhone(backend, me);
    const recorded = () => backend.services.db.select().from(devices);
    const first = await listen(phone, me.id);
    await askedBy("Ana", me);
    await eventually(() => expect(first.titles).toEqual(["Ana wants to be friends"]));
    expect(await recorded()).toMatchObject([{ userId: me.id, platform: "ios" }]);

    phone.quit();
    await askedBy("Sam", me);
    const second = await listen(phone, me.id);
    await eventually(() => expect(second.titles).toEqual(["Sam wants to be friends"]));

    phone.quit();
    for (const name of ["A", "B", "C", "D"]) await askedBy(name, me);
    const third = await listen(phone, me.id);
    await eventually(() => expect(third.titles).toEqual(["4 new notices"]));

    await third.gateway.unregister();
    expect(await recorded()).toEqual([]);
  });

  it("keeps quiet about what Settings has switched off", async () => {
    const [me, friend] = [await backend.signUp(), await backend.signUp(undefined, "Mei")];
    await befriend(backend, me, friend);
    const { id } = await post(me, "Hello");
    const { titles } = await listen(socialPhone(backend, me), me.id, {
      notifyFriendRequests: false,
    });
    await askedBy("Ana", me);
    await friend.call(setReaction, { params: { id }, body: { reacted: true, updatedAt: stamp() } });
    await eventually(() => expect(titles).toEqual(["Mei liked your post"]));
  });
});
