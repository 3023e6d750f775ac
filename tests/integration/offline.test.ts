import { readFileSync } from "node:fs";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { addFestival, befriend } from "../../apps/backend/src/testing/fixtures";
import { backendForSuite } from "../../apps/backend/src/testing/suite";
import { createMemoryFiles } from "../../apps/mobile/src/offline/testing/memory-files";
import { endFriendship } from "../../packages/shared/src/contract/friends";
import { getMyPlans } from "../../packages/shared/src/contract/plans";
import { recapFigures } from "../../packages/shared/src/rules/recap";
import { DAY_MS, MINUTE_MS, toMs } from "../../packages/shared/src/time/zone";
import { hourlySets, plannerPhone } from "./support/planner-phone";
import { GOOD_SIGNAL, NO_SIGNAL } from "./support/social-phone";

const backend = backendForSuite();
let id: string;
let setIds: string[];

beforeAll(async () => {
  const festival = await addFestival(backend, { sets: hourlySets(90) });
  id = festival.id;
  setIds = festival.sets.map((set) => set.id);
});
beforeEach(() => backend.clock.set("2027-06-01T14:00Z"));

/** A phone that has downloaded the festival. */
async function readyPhone(user?, files?, festivalId = id) {
  const owner = user ?? (await backend.signUp());
  const phone = plannerPhone(backend, owner, files);
  await phone.launch();
  await phone.store.downloads.keep(festivalId);
  await phone.store.sync();
  return Object.assign(phone, { user: owner });
}

async function reconnect(phone) {
  phone.link = GOOD_SIGNAL;
  expect(await phone.store.sync()).toBe(true);
}

async function withFriendsPick() {
  const sam = await readyPhone();
  await sam.store.actions.pick(id, [setIds[3]]);
  await sam.store.sync();
  const ana = await backend.signUp();
  const friendshipId = await befriend(backend, ana, sam.user);
  return { phone: await readyPhone(ana), sam: sam.user, friendshipId };
}

const onServer = async ({ user }) => (await user.call(getMyPlans)).items;
const fileNamed = (phone, part) => [...phone.files.contents.keys()].find((n) => n.includes(part));

describe("alerts", () => {
  test("a later note from a stale device leaves alone an alert changed elsewhere", async () => {
    const phone = await readyPhone();
    await phone.store.actions.pick(id, [setIds[0]]);
    await phone.store.sync();
    const tablet = await readyPhone(phone.user);
    await phone.store.actions.setAlert(id, setIds[0], 30);
    await phone.store.sync();

    backend.clock.advance(MINUTE_MS);
    await tablet.store.actions.editArchive(id, [setIds[0]], { note: "Stand left" });
    await tablet.store.sync();
    const both = { alertMinutes: 30, note: "Stand left" };
    expect(await onServer(phone)).toMatchObject([both]);
    expect(tablet.picks()).toMatchObject([{ item: both }]);
  });

  test("a set cancelled while offline loses its alert and its place in the recap", async () => {
    const festival = await addFestival(backend, { sets: hourlySets(2) });
    const [first, second] = festival.sets.map((set) => set.id);
    const phone = await readyPhone(undefined, undefined, festival.id);
    phone.link = NO_SIGNAL;
    await phone.store.actions.pick(festival.id, [first, second]);
    await expect.poll(() => phone.pending.size).toBe(2);

    const { query } = backend.services.database;
    await query("update sets set cancelled = true where id = $1", [first]);
    await query("update festivals set lineup_version = 2 where id = $1", [festival.id]);
    await reconnect(phone);
    await expect.poll(() => [...phone.pending.keys()]).toEqual([`set-${second}`]);
    const { lineup } = await phone.store.downloads.read(festival.id);
    expect(lineup.setById.get(first).cancelled).toBe(true);
    expect(recapFigures(festival, phone.picks(), toMs("2027-08-01")).setIds).toEqual([second]);
  });

  test("of 90 picks the soonest 60 are pending, and a launch adds those that follow", async () => {
    const phone = await readyPhone();
    const pendingSets = () => [...phone.pending.keys()].map((alertId) => alertId.slice(4));
    phone.link = NO_SIGNAL;
    await phone.store.actions.pick(id, setIds);
    await expect.poll(pendingSets).toEqual(setIds.slice(0, 60));

    backend.clock.set("2027-07-02T19:00Z");
    for (const setId of setIds.slice(0, 10)) phone.pending.delete(`set-${setId}`);
    await phone.launch();
    await expect.poll(pendingSets).toEqual(setIds.slice(10, 70));
  });
});

describe("without signal", () => {
  test("the lineup and friends' picks outlast a failed refresh and 30 days", async () => {
    const { phone, sam } = await withFriendsPick();
    phone.link = NO_SIGNAL;
    await phone.store.downloads.refresh(id);
    backend.clock.advance(30 * DAY_MS);
    const copy = await (await phone.launch()).downloads.read(id);
    expect(copy.lineup.sets).toHaveLength(90);
    expect(copy.friendPlans.friendItems).toEqual([{ userId: sam.id, setId: setIds[3] }]);
  });

  test("three festivals of 4,000 sets survive a restart, and a pick rewrites none", async () => {
    const phone = await readyPhone();
    const large = [];
    for (const name of ["One", "Two", "Three"]) {
      const festival = await addFestival(backend, { name, sets: hourlySets(1) });
      await backend.services.database.query(
        `insert into sets (festival_id, stage_id, billing, starts_at, ends_at)
         select festival_id, stage_id, 'Act ' || n, starts_at, ends_at
         from sets, generate_series(2, 4000) n where festival_id = $1`,
        [festival.id],
      );
      await phone.store.downloads.keep(festival.id);
      large.push(festival);
    }
    phone.link = NO_SIGNAL;
    const { downloads, actions } = await phone.launch();
    for (const each of large)
      expect((await downloads.read(each.id)).lineup.sets).toHaveLength(4000);

    const [{ id: largeId, sets }] = large;
    const { lineup } = await downloads.read(largeId);
    await actions.togglePick(largeId, sets[0].id);
    expect((await downloads.read(largeId)).lineup).toBe(lineup);
  });

  test("five queued edits arrive though the token expired and a refresh went unanswered", async () => {
    const phone = await readyPhone();
    phone.link = NO_SIGNAL;
    await phone.store.actions.pick(id, setIds.slice(0, 5));
    backend.clock.advance(DAY_MS);
    phone.link = (url, send) => (url === "/auth/refresh" ? send().then(NO_SIGNAL) : send());
    expect(await phone.store.sync()).toBe(false);
    await reconnect(phone);
    expect(await onServer(phone)).toHaveLength(5);
  });

  test("when the server never answers, stored data shows at once and edits queue", async () => {
    const phone = await readyPhone();
    phone.link = () => new Promise(() => {});
    const { actions, lanes } = await phone.launch();
    expect(await actions.pick(id, setIds.slice(0, 2))).toBe(true);
    expect(phone.picks()).toHaveLength(2);
    expect(lanes.unsentCount.get()).toBe(2);
  });

  test("an ex-friend leaves the download, and stays out after an offline restart", async () => {
    const { phone, friendshipId } = await withFriendsPick();
    await phone.user.call(endFriendship, { params: { id: friendshipId } });
    await reconnect(phone);
    phone.link = NO_SIGNAL;
    const { friendPlans } = await (await phone.launch()).downloads.read(id);
    expect(friendPlans).toEqual({ friends: [], friendItems: [], friendAttendance: [] });
  });
});

describe("two devices", () => {
  test("a later removal stands, and the note that lost to it is offered back", async () => {
    const a = await readyPhone();
    await a.store.actions.pick(id, [setIds[0]]);
    await a.store.sync();
    const b = await readyPhone(a.user);
    a.link = NO_SIGNAL;
    await a.store.actions.editArchive(id, [setIds[0]], { note: "Meet at the tree" });
    backend.clock.advance(5 * MINUTE_MS);
    await b.store.actions.unpick(id, [setIds[0]]);
    await b.store.sync();
    await reconnect(a);
    expect(a.picks()).toEqual([]);
    const { problems } = await a.launch();
    expect(problems.all.get()).toMatchObject([{ note: { text: "Meet at the tree" } }]);
  });

  test("a phone whose clock is a year fast does not win for a year", async () => {
    const fast = await readyPhone();
    fast.link = NO_SIGNAL;
    fast.clockErrorMs = 365 * DAY_MS;
    await fast.store.actions.pick(id, [setIds[0]]);
    await reconnect(fast);
    backend.clock.advance(MINUTE_MS);
    const other = await readyPhone(fast.user);
    await other.store.actions.unpick(id, [setIds[0]]);
    await other.store.sync();
    await fast.store.sync();
    expect(fast.picks()).toEqual([]);
  });

  test("two tabs keep each other's edits, and picking one set twice makes one item", async () => {
    const left = await readyPhone();
    const right = await readyPhone(left.user, left.files);
    left.link = right.link = NO_SIGNAL;
    await Promise.all([
      left.store.actions.pick(id, [setIds[0], setIds[2]]),
      right.store.actions.pick(id, [setIds[1], setIds[2]]),
    ]);
    await expect.poll(() => left.picks()).toHaveLength(3);
    right.quit();
    await left.launch();
    await reconnect(left);
    expect(await onServer(left)).toHaveLength(3);
  });
});

test("a second person sees and sends nothing of the first, whose edits wait", async () => {
  const first = await readyPhone();
  first.link = NO_SIGNAL;
  await first.store.actions.pick(id, [setIds[0]]);
  first.quit();
  const second = await readyPhone(undefined, first.files);
  expect([second.picks(), await onServer(second), await onServer(first)]).toEqual([[], [], []]);

  await second.store.erase();
  expect(fileNamed(second, second.user.id)).toBeUndefined();
  await first.launch();
  await reconnect(first);
  expect(await onServer(first)).toHaveLength(1);
});

describe("when things go wrong", () => {
  test("a refused edit is dropped with its reason and text, and the next one goes", async () => {
    const phone = await readyPhone();
    const companions = [(await backend.signUp()).id];
    await phone.store.actions.editArchive(id, [setIds[0]], { companions, note: "With Zed" });
    await phone.store.actions.pick(id, [setIds[1]]);
    await reconnect(phone);
    expect(await onServer(phone)).toMatchObject([{ setId: setIds[1] }]);
    expect(phone.store.problems.all.get()).toMatchObject([
      { reason: "Only friends can be companions", note: { text: "With Zed" } },
    ]);
  });

  test("with storage full an edit is not confirmed, and works once there is room", async () => {
    const phone = await readyPhone();
    const { actions, problems, downloads } = phone.store;
    phone.files.limits.totalLength = phone.files.usedLength();
    expect(await actions.pick(id, [setIds[0]])).toBe(false);
    expect(phone.picks()).toEqual([]);
    expect(problems.warning.get().message).toContain("Free some space");
    await downloads.remove(id);
    expect(await actions.pick(id, [setIds[0]])).toBe(true);
  });

  test("with storage full a refused note stays in line, and is handed back later", async () => {
    const phone = await readyPhone();
    const { actions, problems, lanes } = phone.store;
    phone.link = NO_SIGNAL;
    const companions = [(await backend.signUp()).id];
    await actions.editArchive(id, [setIds[0]], { companions, note: "With Zed" });
    phone.files.limits.totalLength = 0;
    phone.link = GOOD_SIGNAL;
    await phone.store.plans.lane.flush();
    await phone.store.plans.lane.flush();
    expect(problems.warning.get().message).toMatch(/wasn't saved.*Free some space/);
    expect(lanes.unsentCount.get()).toBeGreaterThan(0);

    phone.files.limits.totalLength = Infinity;
    await reconnect(phone);
    expect(problems.all.get()).toMatchObject([{ note: { text: "With Zed" } }]);
  });

  test("with storage full a download shows but is not called saved, until there is room", async () => {
    const phone = plannerPhone(backend, await backend.signUp());
    const { downloads, problems, sync } = await phone.launch();
    await sync();
    phone.files.limits.totalLength = phone.files.usedLength() + 1000;
    await downloads.keep(id);
    expect(await downloads.read(id)).toMatchObject({ isKept: false, lineup: expect.any(Object) });
    expect(problems.warning.get().message).toContain("Free some space");

    phone.files.limits.totalLength = Infinity;
    await sync();
    phone.link = NO_SIGNAL;
    expect((await (await phone.launch()).downloads.read(id)).lineup.sets).toHaveLength(90);
  });

  test.each([
    ["emptied", () => ""],
    ["zeroed", (text) => "\0".repeat(text.length)],
    ["of the wrong shape", () => '{"version":1,"data":{"festival":{},"confirmed":{}}}'],
  ])("any one stored file, %s, is reported and fetched again", async (_, damage) => {
    const { phone } = await withFriendsPick();
    await phone.store.actions.pick(id, [setIds[0]]);
    await reconnect(phone);
    const whole = new Map(phone.files.contents);
    expect(whole.size).toBe(4);
    for (const [name, text] of whole) {
      phone.quit();
      phone.files.contents.set(name, damage(text));
      phone.link = NO_SIGNAL;
      const { downloads, problems, friends } = await phone.launch();
      await downloads.read(id);
      // The list of friends serves only to name companions.
      if (!name.endsWith("/friends")) expect(problems.warning.get().message).toContain("damaged");
      await reconnect(phone);
      const { isKept, friendPlans } = await downloads.read(id);
      const lengths = [phone.picks(), friends.get(), friendPlans.friendItems].map((l) => l.length);
      expect([isKept, lengths], name).toEqual([true, [1, 1, 1]]);
      expect(phone.files.contents.get(name)).not.toBe(damage(text));
    }
  });

  test("damaged files are fetched again, and cost only the edit that was in one", async () => {
    const phone = await readyPhone();
    phone.link = NO_SIGNAL;
    await phone.store.actions.pick(id, setIds.slice(0, 2));
    phone.quit();
    for (const part of ["/lineups/", "/plans", "/lanes/"]) {
      phone.files.contents.set(fileNamed(phone, part), '{"version":1,"da');
    }
    const { downloads, problems } = await phone.launch();
    expect((await downloads.read(id)).isKept).toBe(false);
    expect(problems.all.get()).toMatchObject([{ title: "1 unsent change couldn't be read" }]);
    await reconnect(phone);
    expect((await downloads.read(id)).lineup.sets).toHaveLength(90);
    expect(phone.picks()).toHaveLength(1);
  });
});

test("what format 1 stored on a device opens whole", async () => {
  const path = new URL("./support/device-format-1.json", import.meta.url);
  const { userId, files } = JSON.parse(readFileSync(path, "utf8"));
  const phone = plannerPhone(
    backend,
    { id: userId },
    createMemoryFiles(new Map(Object.entries(files))),
  );
  phone.link = NO_SIGNAL;
  const { downloads, problems, lanes, friends } = await phone.launch();
  expect(phone.picks().map(({ item }) => item.note)).toEqual(["Sent", "Unsent"]);
  expect(lanes.unsentCount.get()).toBe(4);
  expect(problems.all.get()).toMatchObject([{ note: { text: "Refused" } }]);
  expect(friends.get()).toMatchObject([{ handle: "sam" }]);
  const copy = await downloads.read(phone.picks()[0].festival.id);
  expect([copy.lineup.sets.length, copy.friendPlans.friendItems.length]).toEqual([2, 1]);
  expect(problems.warning.get()).toBeNull();

  const declined = Object.entries(files).filter(([name]) => name.includes("/declined/"));
  const other = plannerPhone(backend, { id: userId }, createMemoryFiles(new Map(declined)));
  other.link = NO_SIGNAL;
  // True with no signal only because festival 7 is not fetched.
  expect(await (await other.launch()).downloads.refreshAll(["7"])).toBe(true);
});
