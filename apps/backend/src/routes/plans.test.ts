import { randomUUID } from "node:crypto";
import {
  downloadFestival,
  getMyPlans,
  putAttendance,
  putFollow,
  putPastEdition,
  putScheduleItem,
} from "@festival/shared/contract/plans";
import { DAY_MS, MINUTE_MS, toIso, toMs } from "@festival/shared/time/zone";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import type { TestUser } from "../testing/backend";
import { addFestival, befriend } from "../testing/fixtures";
import { backendForSuite } from "../testing/suite";

const NOON = toMs("2027-06-01T12:00:00Z");
const at = (minutes) => toIso(NOON + minutes * MINUTE_MS);

const backend = backendForSuite({ now: NOON });
let festival: Awaited<ReturnType<typeof addFestival>>;
let ana: TestUser;
let sam: TestUser;

beforeAll(async () => {
  festival = await addFestival(backend, {
    lineup: ["Still To Come"],
    sets: ["Oda Mint", "Kilo Vera", "Pale Harbour"].map((artist, n) => ({
      artist,
      startsAt: `2027-07-02T1${n}:00:00Z`,
      endsAt: `2027-07-02T1${n}:45:00Z`,
    })),
  });
  [ana, sam] = [await backend.signUp("ana"), await backend.signUp("sam")];
  await befriend(backend, ana, sam);
});

beforeEach(async () => {
  backend.clock.set(at(60));
  await backend.services.database.query("truncate schedule_items, attendance, artist_follows");
});

const itemCall = (fields) => ({
  params: { id: randomUUID() },
  body: { setId: festival.sets[0].id, alertMinutes: 15, updatedAt: at(0), ...fields },
});
const write = (fields, user = ana) => user.call(putScheduleItem, itemCall(fields));
const attend = (status, updatedAt, user = ana) =>
  user.call(putAttendance, { params: { id: festival.id }, body: { status, updatedAt } });
const download = (user, query = {}) =>
  user.call(downloadFestival, { params: { id: festival.id }, query });
const statusOf = async (user) => (await user.call(getMyPlans)).attendance[0]?.status;

describe("schedule items", () => {
  test("two devices that pick one set make one item, with the first id", async () => {
    const first = await write({});
    const second = await write({ alertMinutes: 5, updatedAt: at(1) });
    expect(second).toMatchObject({ id: first.id, alertMinutes: 5 });
    expect((await ana.call(getMyPlans)).items).toEqual([second]);
  });

  test("an earlier write changes nothing and is answered with the winner", async () => {
    const winner = await write({ updatedAt: at(5) });
    expect(await write({ alertMinutes: 30, note: "late", updatedAt: at(4) })).toEqual(winner);
  });

  test("removal wins a tie, and an old edit cannot revive the item", async () => {
    await write({ updatedAt: at(5) });
    expect(await write({ removed: true, updatedAt: at(5) })).toMatchObject({ removed: true });
    expect(await write({ updatedAt: at(5) })).toMatchObject({ removed: true });
    expect((await download(ana)).myItems).toEqual([]);
  });

  test("fields that are left out survive an alert change, a removal and a new pick", async () => {
    const kept = { note: "Front row", attended: true, companions: [sam.id] };
    await write({ ...kept, sharedWithFriends: true });
    await write({ alertMinutes: 0, updatedAt: at(1) });
    await write({ removed: true, updatedAt: at(2) });
    expect(await write({ updatedAt: at(3) })).toMatchObject({ ...kept, removed: false });
    expect(await write({ note: null, updatedAt: at(4) })).toMatchObject({ note: null });
  });

  test("a stamp from the future is capped once, however often it is replayed", async () => {
    const fromTheFuture = { updatedAt: at(90) };
    const capped = await write(fromTheFuture);
    expect(toMs(capped.updatedAt)).toBeLessThan(toMs(at(61)));

    backend.clock.set(at(70));
    await write({ removed: true, updatedAt: at(65) });
    expect(await write(fromTheFuture)).toMatchObject({ removed: true });
    backend.clock.set(at(120));
    expect(await write(fromTheFuture)).toMatchObject({ removed: true, updatedAt: at(65) });
  });

  test("writes that race leave the latest", async () => {
    await Promise.all([3, 9, 1, 7, 5].map((n) => write({ note: `at ${n}`, updatedAt: at(n) })));
    expect((await ana.call(getMyPlans)).items).toMatchObject([{ note: "at 9" }]);
  });

  test("a stranger is refused as a companion", async () => {
    const companions = [(await backend.signUp()).id];
    expect(await ana.send(putScheduleItem, itemCall({ companions }))).toMatchObject({
      status: 400,
      body: { field: "companions" },
    });
    expect(await ana.call(getMyPlans)).toMatchObject({ items: [], attendance: [] });
  });

  test.each([
    ["note", { note: "x".repeat(281) }],
    ["alertMinutes", { alertMinutes: 7 }],
    ["setId", { setId: "999999" }],
  ])("a bad %s is refused by name and changes nothing", async (field, fields) => {
    const { status, body } = await ana.send(putScheduleItem, itemCall(fields));
    expect([400, 404]).toContain(status);
    expect(body).toMatchObject({ field });
    expect(await ana.call(getMyPlans)).toMatchObject({ items: [], attendance: [] });
  });
});

describe("attendance", () => {
  test("a first pick sets Going, and later picks leave the status alone", async () => {
    await attend("interested", at(-1));
    await write({});
    expect(await statusOf(ana)).toBe("going");
    await attend("interested", at(1));
    await write({ setId: festival.sets[1].id, updatedAt: at(2) });
    expect(await statusOf(ana)).toBe("interested");
  });

  test("a first pick that arrives late does not undo a later choice", async () => {
    await attend(null, at(10));
    await write({});
    expect(await statusOf(ana)).toBeNull();
  });

  test("Went is refused until the end, when Going turns into it and can be undone", async () => {
    const body = { status: "went", updatedAt: at(0) };
    const early = await ana.send(putAttendance, { params: { id: festival.id }, body });
    expect(early).toMatchObject({ status: 400, body: { field: "status" } });

    await attend("going", at(0));
    backend.clock.set(toMs(festival.endsAt) + DAY_MS);
    expect((await ana.call(getMyPlans)).attendance).toMatchObject([
      { status: "went", addedManually: false },
    ]);
    expect(await attend(null, backend.clock.iso())).toMatchObject({ status: null });
    expect(await attend("went", backend.clock.iso(), sam)).toMatchObject({ addedManually: true });
  });
});

test("the later of a follow and an unfollow wins, in whichever order they arrive", async () => {
  const [artist] = festival.artists;
  const follow = (following, updatedAt) =>
    ana.call(putFollow, { params: { id: artist.id }, body: { following, updatedAt } });
  await follow(true, at(2));
  expect(await follow(false, at(1))).toMatchObject({ following: true });
  expect((await ana.call(getMyPlans)).artists).toMatchObject([{ name: artist.name }]);
  await follow(false, at(3));
  expect((await ana.call(getMyPlans)).follows).toEqual([]);
});

test("a past year of a series joins one person's history, and a future year is refused", async () => {
  const edition = (year) => ({
    params: { seriesId: festival.seriesId, year },
    body: { went: true, updatedAt: at(0) },
  });
  await ana.call(putPastEdition, edition(2019));
  expect((await ana.call(getMyPlans)).pastEditions).toMatchObject([
    { name: "Testival", year: 2019 },
  ]);
  expect((await sam.call(getMyPlans)).pastEditions).toEqual([]);
  expect(await ana.send(putPastEdition, edition(2028))).toMatchObject({ body: { field: "year" } });
});

describe("the download", () => {
  test("has the lineup, and of friends only which sets they picked", async () => {
    await write({ note: "Private", alertMinutes: 30 }, sam);
    await write({ setId: festival.sets[1].id, removed: true }, sam);
    await write({}, await backend.signUp("stranger"));
    const answer = await download(ana);
    expect(answer.sets).toEqual(festival.sets);
    expect(answer.bookings).toHaveLength(4);
    expect(answer.artists).toHaveLength(4);
    expect(answer.friendItems).toEqual([{ userId: sam.id, setId: festival.sets[0].id }]);
    expect(answer.friendAttendance).toEqual([{ userId: sam.id, status: "going" }]);
    expect(answer.friends).toMatchObject([{ handle: "sam" }]);
  });

  test("leaves out what the device already has", async () => {
    const { festival: first, picksVersion } = await download(ana);
    const known = { lineupVersion: first.lineupVersion, picksVersion };
    expect(await download(ana, known)).toEqual({ festival: first, picksVersion });
    await write({}, sam);
    const changed = await download(ana, known);
    expect(changed.friendItems).toHaveLength(1);
    expect(changed.sets).toBeUndefined();
  });
});
