import { once } from "node:events";
import { logout } from "@festival/shared/contract/accounts";
import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE } from "@festival/shared/contract/events";
import {
  answerFriendship,
  endFriendship,
  listFriendRequests,
  listFriends,
  listSuggestions,
  requestFriendship,
} from "@festival/shared/contract/friends";
import { blockPerson, listBlocked, unblockPerson } from "@festival/shared/contract/moderation";
import {
  getBadges,
  listNotices,
  registerDevice,
  unregisterDevice,
} from "@festival/shared/contract/notices";
import { getProfile } from "@festival/shared/contract/users";
import { HOUR_MS, MINUTE_MS } from "@festival/shared/time/zone";
import { describe, expect, test, vi } from "vitest";
import { devices } from "../db/schema/social";
import { listen } from "../listener";
import { addFestival, befriend } from "../testing/fixtures";
import { actionsOn, openSocket } from "../testing/social";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite({ now: "2027-01-10T12:00Z" });
const { attend, pick, post } = actionsOn(backend);

const people = (count) => Promise.all(Array.from({ length: count }, () => backend.signUp()));
const about = ({ id }) => ({ params: { id } });
const to = ({ id }) => ({ body: { addresseeId: id } });
const answer = (user, request, status) =>
  user.call(answerFriendship, { ...about(request), body: { status } });
const itemsOf = async (user, list) => (await user.call(list, { query: {} })).items;
const relationship = async (user, other) =>
  (await user.call(getProfile, about(other))).relationship;
const socketOf = async (user, server = backend) => openSocket(server, await user.accessToken());
const set = { artist: "Oda Mint", startsAt: "2027-07-02T19:00Z", endsAt: "2027-07-02T20:00Z" };

describe("requests", () => {
  test("acceptance check 6: a second request answers Request already sent", async () => {
    const [ana, sam] = await people(2);
    await ana.call(requestFriendship, to(sam));
    expect(await ana.send(requestFriendship, to(sam))).toMatchObject({
      status: 409,
      body: { message: "Request already sent" },
    });
    expect((await ana.send(requestFriendship, to(ana))).status).toBe(400);
  });

  test("only the person asked can accept, and removing ends it for both", async () => {
    const [ana, sam] = await people(2);
    const request = await ana.call(requestFriendship, to(sam));
    expect([await relationship(ana, sam), await relationship(sam, ana)]).toEqual([
      "requested",
      "incoming",
    ]);
    expect(await itemsOf(sam, listFriendRequests)).toMatchObject([
      { id: request.id, direction: "incoming" },
    ]);
    expect(await sam.call(getBadges)).toMatchObject({ friendRequests: 1, unreadNotices: 1 });
    await expect(answer(ana, request, "accepted")).rejects.toThrow("403");

    expect(await answer(sam, request, "accepted")).toEqual(await answer(sam, request, "accepted"));
    expect(await itemsOf(ana, listFriends)).toMatchObject([
      { id: sam.id, friendshipId: request.id },
    ]);
    expect(await itemsOf(ana, listNotices)).toMatchObject([{ kind: "friend.accepted" }]);
    expect(await sam.call(getBadges)).toMatchObject({ friendRequests: 0, unreadNotices: 0 });

    await sam.call(endFriendship, about(request));
    expect([await itemsOf(ana, listFriends), await itemsOf(sam, listFriends)]).toEqual([[], []]);
  });

  test("crossed requests become one friendship, even when sent at the same moment", async () => {
    const [ana, sam] = await people(2);
    const sent = await Promise.all([
      ana.call(requestFriendship, to(sam)),
      sam.call(requestFriendship, to(ana)),
    ]);
    expect(sent.map(({ status }) => status).sort()).toEqual(["accepted", "pending"]);
    expect(await ana.call(listFriends, { query: {} })).toMatchObject({ total: 1 });
  });

  test("a declined request tells nobody, and either person can ask again", async () => {
    const [ana, sam] = await people(2);
    const request = await ana.call(requestFriendship, to(sam));
    await answer(sam, request, "declined");
    await expect(answer(sam, request, "accepted")).rejects.toThrow("409");
    expect(await itemsOf(ana, listNotices)).toEqual([]);
    expect(await relationship(ana, sam)).toBe("none");
    expect(await sam.call(requestFriendship, to(ana))).toMatchObject({
      status: "pending",
      requesterId: sam.id,
    });
  });
});

test("friends are paged by name", async () => {
  const me = await backend.signUp();
  for (const name of ["Cleo", "ben", "Ada"])
    await befriend(backend, me, await backend.signUp(undefined, name));
  const first = await me.call(listFriends, { query: { limit: 2 } });
  const second = await me.call(listFriends, { query: { limit: 2, cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map((friend) => friend.displayName)).toEqual([
    "Ada",
    "ben",
    "Cleo",
  ]);
  expect(second).toMatchObject({
    total: 3,
    nextCursor: null,
    profileUrl: `${backend.url}/app/person/@${me.handle}`,
  });
});

test("suggestions rank friends of friends, and leave out the asked and the blocked", async () => {
  const [me, ana, sam, knownByTwo, knownByOne, asked, blocker] = await people(7);
  for (const other of [me, sam, knownByOne, knownByTwo, asked, blocker])
    await befriend(backend, ana, other);
  for (const other of [me, knownByTwo]) await befriend(backend, sam, other);
  await me.call(requestFriendship, to(asked));
  await blocker.call(blockPerson, about(me));
  expect(await itemsOf(me, listSuggestions)).toMatchObject([
    { id: knownByTwo.id, mutualCount: 2, inContacts: false },
    { id: knownByOne.id, mutualCount: 1 },
  ]);
});

test("a profile is found by handle, and shows history to friends alone", async () => {
  const [ana, sam, stranger] = await people(3);
  for (const other of [ana, stranger]) await befriend(backend, sam, other);
  await attend(
    ana,
    await addFestival(backend, { startDate: "2019-07-02", endDate: "2019-07-04" }),
    "went",
  );
  await attend(ana, await addFestival(backend), "interested");
  const byHandle = { params: { id: `@${ana.handle.toUpperCase()}` } };
  expect(await sam.call(getProfile, byHandle)).toMatchObject({
    friendCount: 1,
    upcoming: [{ status: "interested" }],
    history: [{ year: 2019, hasRecap: false }],
  });
  expect(await stranger.call(getProfile, byHandle)).toMatchObject({
    festivalCount: 1,
    mutualFriends: [{ id: sam.id }],
    friendCount: null,
    upcoming: null,
    history: null,
  });
  expect((await sam.send(getProfile, { params: { id: "@nobody" } })).status).toBe(404);
});

test("a block ends the friendship and hides both, until the blocker lifts it", async () => {
  const [ana, sam] = await people(2);
  await befriend(backend, ana, sam);
  await ana.call(blockPerson, about(sam));
  await ana.call(blockPerson, about(sam));
  await sam.call(unblockPerson, about(ana));
  for (const [viewer, other] of [
    [ana, sam],
    [sam, ana],
  ]) {
    expect((await viewer.send(getProfile, about(other))).status).toBe(404);
    expect((await viewer.send(requestFriendship, to(other))).status).toBe(404);
  }
  expect(await itemsOf(ana, listBlocked)).toMatchObject([{ id: sam.id }]);
  await ana.call(unblockPerson, about(sam));
  expect(await relationship(sam, ana)).toBe("none");
});

test("a device belongs to whoever registered it last", async () => {
  const [ana, sam] = await people(2);
  const body = { pushToken: "one phone", platform: "ios" };
  for (const user of [ana, sam]) await user.call(registerDevice, { body });
  await ana.call(unregisterDevice, { body });
  expect(await backend.services.db.select().from(devices)).toMatchObject([{ userId: sam.id }]);
  await sam.call(unregisterDevice, { body });
  expect(await backend.services.db.select().from(devices)).toEqual([]);
});

describe("the socket", () => {
  test("carries a friendship from request to removal", async () => {
    const [ana, sam] = await people(2);
    const [anas, sams] = [await socketOf(ana), await socketOf(sam)];
    const festival = await addFestival(backend, { sets: [set] });
    const request = await ana.call(requestFriendship, to(sam));
    await expect
      .poll(() => sams.events)
      .toEqual([{ type: "friend.request", userId: ana.id }, { type: "notice.added" }]);

    await answer(sam, request, "accepted");
    await pick(sam, festival.sets[0]);
    const posted = await post(sam, "Hello");
    await expect.poll(() => anas.events).toContainEqual({ type: "feed.post", postId: posted.id });
    await sam.call(endFriendship, about(request));
    await expect
      .poll(() => anas.events)
      .toEqual([
        { type: "friend.accepted", userId: sam.id },
        { type: "notice.added" },
        { type: "schedule.changed", userId: sam.id, festivalId: festival.id },
        { type: "feed.post", postId: posted.id },
        { type: "friend.removed", userId: sam.id },
      ]);
  });

  test("tells a lineup change to those with plans there, and a burst only once", async () => {
    const [keen, other] = await people(2);
    const festival = await addFestival(backend);
    await attend(keen, festival, "interested");
    const [keens, others] = [await socketOf(keen), await socketOf(other)];
    const event = { type: "lineup.changed", festivalId: festival.id, lineupVersion: 2 };
    for (let count = 0; count < 20; count++) {
      backend.services.bus.publish({ kind: "socket", to: { festivalId: festival.id }, event });
    }
    await expect
      .poll(() => keens.events.filter(({ type }) => type === event.type))
      .toEqual([event]);
    expect(others.events).toEqual([]);
  });

  test("closes on a wrong token, another person's token, and signing out", async () => {
    const [ana, sam] = await people(2);
    expect(await (await openSocket(backend, "forged")).closed).toBe(SOCKET_CLOSE.unauthorized);
    const swapped = await socketOf(ana);
    swapped.socket.send(JSON.stringify({ type: "auth", token: await sam.accessToken() }));
    expect(await swapped.closed).toBe(SOCKET_CLOSE.unauthorized);

    const { closed } = await socketOf(ana);
    await backend.nobody.call(logout, { body: { refreshToken: ana.refreshToken } });
    expect(await closed).toBe(SOCKET_CLOSE.unauthorized);
  });

  test("an expired token hears nothing more, and a fresh one keeps the socket open", async () => {
    const [ana, sam] = await people(2);
    const [stale, renewed] = [await socketOf(ana), await socketOf(ana)];
    backend.clock.advance(10 * MINUTE_MS);
    renewed.socket.send(JSON.stringify({ type: "auth", token: await ana.accessToken() }));
    await once(renewed.socket, "message");
    backend.clock.advance(10 * MINUTE_MS);
    await sam.call(requestFriendship, to(ana));
    expect(await stale.closed).toBe(SOCKET_CLOSE.unauthorized);
    expect(stale.events).toEqual([]);
    await expect.poll(() => renewed.events).toHaveLength(2);
  });

  test("the heartbeat drops silent phones and expired tokens, and stopping asks for a reconnect", async () => {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    const server = await listen(backend.services);
    const [ana] = await people(1);
    const expired = await socketOf(ana, server);
    backend.clock.advance(HOUR_MS);
    const [live, silent] = [await socketOf(ana, server), await socketOf(ana, server)];
    silent.socket.pong = () => {};

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    expect(String(await once(live.socket, "message"))).toContain("heartbeat");
    expect(await expired.closed).toBe(SOCKET_CLOSE.unauthorized);
    // Its answer comes back only after the server has read the pong sent before it.
    live.socket.ping();
    await once(live.socket, "pong");
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    expect(await silent.closed).toBe(1006);

    await server.close();
    vi.useRealTimers();
    expect(await live.closed).toBe(SOCKET_CLOSE.restarting);
  });
});
