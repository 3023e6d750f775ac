import { randomUUID } from "node:crypto";
import { getArchive, getRecap } from "@festival/shared/contract/archive";
import { putAttendance, putScheduleItem } from "@festival/shared/contract/plans";
import { beforeAll, expect, test } from "vitest";
import type { TestUser } from "../testing/backend";
import { addFestival, befriend } from "../testing/fixtures";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite({ now: "2027-07-01T12:00:00Z" });
let festival: Awaited<ReturnType<typeof addFestival>>;
let ana: TestUser;
let sam: TestUser;
let mei: TestUser;

const set = (artist, stage, from, to, cancelled = false) => ({
  artist,
  stage,
  startsAt: `2027-07-02T${from}:00Z`,
  endsAt: `2027-07-02T${to}:00Z`,
  cancelled,
});

const edit = (position, fields = {}) => {
  backend.clock.advance(1000);
  const setId = festival.sets[position].id;
  return ana.call(putScheduleItem, {
    params: { id: randomUUID() },
    body: { setId, alertMinutes: 15, updatedAt: backend.clock.iso(), ...fields },
  });
};
const recapCall = () => ({ params: { id: ana.id, festivalId: festival.id } });
const archiveFor = (viewer, query = {}) =>
  viewer.call(getArchive, { params: { id: ana.id }, query });

beforeAll(async () => {
  festival = await addFestival(backend, {
    sets: [
      set("Oda Mint", "Kiln", "18:00", "19:00"),
      set("Kilo Vera", "Dock", "18:30", "20:00"),
      set("Pale Harbour", "Kiln", "21:00", "21:45"),
      set("Tessellate", "Dock", "22:00", "23:00"),
      set("No Show", "Dock", "12:00", "13:00", true),
    ],
  });
  ana = await backend.signUp("ana");
  sam = await backend.signUp("sam");
  mei = await backend.signUp("mei");
  await befriend(backend, ana, sam);
  await befriend(backend, ana, mei);
  await edit(0, { note: "Shared note", companions: [mei.id], sharedWithFriends: true });
  await edit(1, { note: "Private note", companions: [mei.id] });
  await edit(2);
  await edit(3, { attended: false });
  await edit(4);
});

test("there is no recap or archive until the festival has ended", async () => {
  backend.clock.set("2027-07-04T21:59:00Z");
  expect((await ana.send(getRecap, recapCall())).status).toBe(404);
  expect((await archiveFor(ana)).items).toEqual([]);
  backend.clock.set("2027-07-04T22:00:00Z");
  expect((await ana.send(getRecap, recapCall())).status).toBe(200);
});

test("a recap leaves out missed and cancelled sets, and counts an overlap once", async () => {
  backend.clock.set("2027-07-06T12:00:00Z");
  expect(await ana.call(getRecap, recapCall())).toMatchObject({
    setIds: festival.sets.slice(0, 3).map(({ id }) => id),
    totalMinutes: 165,
    topStageId: festival.stages[0].id,
    entries: [{ note: "Shared note" }, { note: "Private note" }, { note: null }],
  });
});

test("a friend gets notes and companions only where they are shared", async () => {
  backend.clock.set("2027-07-06T12:00:00Z");
  const shared = { note: "Shared note", companions: [{ handle: "mei" }] };
  const kept = { note: null, companions: [] };
  expect((await sam.call(getRecap, recapCall())).entries).toMatchObject([shared, kept, kept]);
  expect((await archiveFor(sam)).items).toMatchObject([{ entries: [shared] }]);
  expect((await archiveFor(ana)).items[0].entries).toHaveLength(5);
});

test("a recap follows the archive", async () => {
  backend.clock.set("2027-07-07T12:00:00Z");
  await edit(3, { attended: true });
  expect(await ana.call(getRecap, recapCall())).toMatchObject({ totalMinutes: 225 });
});

test("the archive pages from the latest festival back", async () => {
  backend.clock.set("2027-07-08T12:00:00Z");
  for (const name of ["Twin A", "Twin B"]) {
    const dates = { startDate: "2026-08-01", endDate: "2026-08-02" };
    const { id } = await addFestival(backend, { name, ...dates });
    const body = { status: "went", updatedAt: backend.clock.iso() };
    await ana.call(putAttendance, { params: { id }, body });
  }
  const first = await archiveFor(ana, { limit: 2 });
  const rest = await archiveFor(ana, { cursor: first.nextCursor });
  const names = [...first.items, ...rest.items].map((item) => item.festival.name);
  expect(names).toEqual(["Testival", "Twin B", "Twin A"]);
  expect(rest.nextCursor).toBeNull();
  expect((await archiveFor(sam)).items).toHaveLength(1);
});
