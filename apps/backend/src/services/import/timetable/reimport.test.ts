import { randomUUID } from "node:crypto";
import { getMyPlans, putScheduleItem } from "@festival/shared/contract/plans";
import { sql } from "drizzle-orm";
import fc from "fast-check";
import { expect, it } from "vitest";
import { artists } from "../../../db/schema/catalog";
import { importTools } from "../../../testing/imports";
import { seeded } from "../../../testing/seeded";
import { backendForSuite } from "../../../testing/suite";
import { changeCatalog } from "../../catalog/change";
import { addSets, updateSets } from "../../catalog/sets";
import { updateStages } from "../../catalog/stages";

const backend = backendForSuite({ now: "2027-01-10T12:00:00Z" });
const { importText, newFestival, festivalWithId, setsOf, timetableOf } = importTools(backend);
const edit = (task) => changeCatalog(backend.services, "editor", task);

/** A new festival with these rows of artist, stage, day and time. */
async function festivalWith(...first) {
  const festival = await newFestival();
  const run = (rows, options = {}) =>
    importText("timetable", ["artist,stage,day,time", ...rows].join("\n"), {
      festival,
      ...options,
    });
  await run(first);
  return { id: festival, run, timetable: () => timetableOf(festival) };
}

const WEEKEND = [
  "Ash,Main,Fri,20:00-21:00",
  "Birch,Main,Fri,21:00-22:00",
  "Cedar,Main,Sat,20:00-21:00",
  "Damson,Tent,Sat,20:00-21:00",
];

it("keeps 12 picks and their notes through new order, new case, a renamed stage and one move", async () => {
  const rows = Array.from(
    { length: 12 },
    (_, at) => `Act ${at},${at % 2 ? "Tent" : "Main"},Fri,${10 + at}:00-${10 + at}:45`,
  );
  const { id, run } = await festivalWith(...rows);
  const before = await setsOf(id);
  const fan = await backend.signUp();
  for (const { id: setId, billing } of before) {
    const body = {
      setId,
      alertMinutes: 10,
      note: `Saw ${billing}`,
      updatedAt: backend.clock.iso(),
    };
    await fan.call(putScheduleItem, { params: { id: randomUUID() }, body });
  }
  const { items } = await fan.call(getMyPlans);

  const changed = rows.map((row) =>
    row.replace("Tent", "Big Top").replace("Act 4", "ACT 4").replace("13:00-13:45", "23:00-23:45"),
  );
  const report = await run(changed.reverse());
  expect(report.changes).toEqual([
    {
      action: "moved",
      name: "Act 3",
      detail: "Fri 9 13:00–13:45, Tent → Fri 9 23:00–23:45, Big Top",
    },
  ]);
  const identities = (sets) => sets.map((set) => [set.id, set.billing, set.stageId, set.cancelled]);
  expect(identities(await setsOf(id))).toEqual(identities(before));
  expect((await fan.call(getMyPlans)).items).toEqual(items);
  expect(items.filter(({ note }) => note)).toHaveLength(12);
  expect((await festivalWithId(id)).lineupVersion).toBe(2);
});

it("changes nothing with the same file again, or in a preview", async () => {
  const { id, run } = await festivalWith(...WEEKEND);
  const before = [await festivalWithId(id), await setsOf(id)];
  expect((await run(WEEKEND, { replace: true })).counts).toMatchObject({
    unchanged: 4,
    changed: 0,
  });
  const preview = await run(["Elm,Main,Fri,20:00-21:00"], { dryRun: true });
  expect(preview).toMatchObject({ applied: false, counts: { added: 1, cancelled: 1 } });
  expect([await festivalWithId(id), await setsOf(id)]).toEqual(before);
});

it("leaves Friday alone for Saturday's file, even for an act that plays both", async () => {
  const { run, timetable } = await festivalWith(...WEEKEND);
  const { counts } = await run([...WEEKEND.slice(2), "Ash,Main,Sat,22:00-23:00"]);
  expect(counts).toMatchObject({ added: 1, changed: 0, cancelled: 0 });
  expect(await timetable()).toContain("Ash, Main, Fri 20:00–21:00");
});

it("adds a second set from one stage's file, and says that it may be a move", async () => {
  const { run } = await festivalWith(...WEEKEND);
  const report = await run(["Ash,Barn,Fri,23:00-23:30"]);
  expect(report.counts).toMatchObject({ added: 1, moved: 0 });
  expect(report.warnings[0].reason).toContain("keeps the set on Fri 9 20:00–21:00, Main");
});

it("moves a set to another day and stage, and swaps two, when the file covers both places", async () => {
  const { run, timetable } = await festivalWith(...WEEKEND);
  await run([
    "Ash,Tent,Sun,18:00-19:00",
    WEEKEND[1],
    "Cedar,Tent,Sat,20:00-21:00",
    "Damson,Main,Sat,20:00-21:00",
  ]);
  expect(await timetable()).toEqual([
    "Ash, Tent, Sun 18:00–19:00",
    "Birch, Main, Fri 21:00–22:00",
    "Cedar, Tent, Sat 20:00–21:00",
    "Damson, Main, Sat 20:00–21:00",
  ]);
});

it("cancels a set only for a new billing in its slot, and restores it when it returns", async () => {
  const { run, timetable } = await festivalWith(...WEEKEND, "Fig,Main,Fri,20:00-21:00");
  expect((await run([WEEKEND[0], "Oak,Main,Fri,21:55-23:00"])).counts.cancelled).toBe(0);
  await run(["Elm,Main,Sat,20:00-21:00"]);
  expect(await timetable()).toContain("Cedar, Main, Sat 20:00–21:00, cancelled");
  await run(WEEKEND);
  expect((await timetable()).filter((set) => set.endsWith("cancelled"))).toEqual([
    "Elm, Main, Sat 20:00–21:00, cancelled",
  ]);
});

it("keeps the id of a TBA that gets its name, and of an act that gains a partner", async () => {
  const { run, timetable } = await festivalWith(
    "TBA,Main,Fri,20:00-21:00",
    "Ash,Tent,Fri,20:00-21:00",
  );
  await run(["Oak,Main,Fri,20:00-21:00", "Ash b2b Elm,Tent,Fri,20:00-21:00"]);
  expect(await timetable()).toEqual([
    "Oak, Main, Fri 20:00–21:00",
    "Ash b2b Elm, Tent, Fri 20:00–21:00",
  ]);
});

it("keeps a stored length where the file gives no end", async () => {
  const { run, timetable } = await festivalWith("Ash,Main,Fri,20:00-22:15");
  await run(["Ash,Main,Fri,20:30"]);
  expect(await timetable()).toEqual(["Ash, Main, Fri 20:30–22:45"]);
});

it("cancels what is missing with --replace, unless a row is unreadable", async () => {
  const { run, timetable } = await festivalWith(...WEEKEND);
  const before = await timetable();
  for (const rows of [[WEEKEND[0], "Birch,Main,Fri,nine"], []]) {
    expect(await run(rows, { replace: true })).toMatchObject({
      applied: false,
      problem: expect.any(String),
    });
  }
  expect(await timetable()).toEqual(before);
  expect((await run([WEEKEND[0]], { replace: true })).counts.cancelled).toBe(3);
});

it("keeps an editor's corrections, and still takes the file's other changes", async () => {
  const { id, run, timetable } = await festivalWith(...WEEKEND);
  const [ash, birch, cedar, damson] = await setsOf(id);
  await edit(async (change) => {
    const sunday = { startsAt: "2027-07-11T10:00:00.000Z", endsAt: "2027-07-11T11:00:00.000Z" };
    await updateSets(change, [
      { id: ash.id, billing: "Ashe" },
      { id: birch.id, ...sunday },
      { id: cedar.id, cancelled: true },
    ]);
    await updateStages(change, [{ id: damson.stageId, name: "Big Top" }]);
    await addSets(change, [{ festivalId: id, stageId: damson.stageId, billing: "Oak", ...sunday }]);
  });
  const report = await run(WEEKEND.with(0, "Ash,Main,Fri,19:00-20:00"), { replace: true });
  expect(report.warnings).toHaveLength(3);
  expect(await timetable()).toEqual([
    "Ashe, Main, Fri 19:00–20:00",
    "Birch, Main, Sun 12:00–13:00",
    "Cedar, Main, Sat 20:00–21:00, cancelled",
    "Damson, Big Top, Sat 20:00–21:00",
    "Oak, Big Top, Sun 12:00–13:00",
  ]);
});

it("changes nothing when the database fails part-way", async () => {
  const { db } = backend.services;
  const { id, run } = await festivalWith(...WEEKEND);
  const snapshot = async () => [
    await festivalWithId(id),
    await setsOf(id),
    await db.$count(artists),
  ];
  const before = await snapshot();
  await db.execute(sql`alter table sets add constraint no_rowan check (billing <> 'Rowan')`);
  await expect(run(["Ash,Main,Fri,18:00-19:00", "Rowan,Barn,Fri,20:00-21:00"])).rejects.toThrow();
  expect(await snapshot()).toEqual(before);
});

it("makes one timetable of two imports that run at once", async () => {
  const { run, timetable } = await festivalWith(WEEKEND[0]);
  await Promise.all([run(WEEKEND), run(WEEKEND)]);
  expect(await timetable()).toHaveLength(4);
});

it("reads artists by day, with no times, as a lineup", async () => {
  const festival = await newFestival();
  const run = () =>
    importText("timetable", "artist,day\nAsh b2b Elm,Friday\nTBA,Sat\nOak,", { festival });
  expect((await run()).changes.map(({ name, detail }) => `${name} ${detail}`)).toEqual([
    "Ash 2027-07-09",
    "Elm 2027-07-09",
    "Oak ",
  ]);
  expect((await run()).counts).toMatchObject({ added: 0, unchanged: 3 });
  expect(await festivalWithId(festival)).toMatchObject({ state: "lineup", lineupVersion: 1 });
});

it("finds a festival by name, alias or year, and refuses an ambiguous name", async () => {
  const run = (festival) =>
    importText("timetable", `artist,stage,day,time\n${WEEKEND[0]}`, { festival });
  await newFestival({ name: "Mosswood", startDate: "2026-07-10", endDate: "2026-07-12" });
  const id = await newFestival({ name: "Mosswood", aliases: ["Mossy"] });
  await expect(run("mosswood")).rejects.toThrow(`${id}  Mosswood, Zeist, 9–11 July 2027`);
  await expect(run("Moss")).rejects.toThrow("Did you mean");
  expect((await run("Mosswood 2027")).counts.added).toBe(1);
  expect((await run("MOSSY")).counts.unchanged).toBe(1);
});

it("after any series of files, holds the last one's sets, loses none, and is at rest", async () => {
  const row = fc
    .tuple(
      fc.constantFrom("Ash", "Birch", "Ash b2b Birch", "Cedar", "TBA"),
      fc.constantFrom("Main", "Tent", "Barn"),
      fc.constantFrom("Fri", "Sat"),
      fc.constantFrom("20:00-21:00", "20:00-22:00", "21:00-22:00", "22:30-23:00"),
    )
    .map((cells) => cells.join());
  const file = fc.record({
    rows: fc.uniqueArray(row, { minLength: 1, maxLength: 8 }),
    replace: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(file, { minLength: 2, maxLength: 3 }), async (files) => {
      const { run, timetable } = await festivalWith();
      for (const { rows, replace } of files) {
        const before = await timetable();
        const { counts } = await run(rows, { replace });
        const after = await timetable();
        expect(after).toHaveLength(before.length + counts.added);
        const live = after
          .filter((set) => !set.endsWith("cancelled"))
          .map((set) => set.replace(/,? (?=\d)|, /g, ",").replace("–", "-"));
        expect(live).toEqual(expect.arrayContaining(rows));
        if (replace) expect(live).toHaveLength(rows.length);
        expect((await run(rows, { replace, dryRun: true })).changes).toEqual([]);
      }
    }),
    seeded(20_270_709, 25),
  );
});
