import { readFileSync } from "node:fs";
import { eq } from "drizzle-orm";
import { beforeAll, describe, expect, it } from "vitest";
import { artists, festivals } from "../../db/schema/catalog";
import { importTools } from "../../testing/imports";
import { hasRealData, realFile } from "../../testing/real-data";
import { backendForSuite } from "../../testing/suite";
import { fileAt } from "./readers/import-file";
import { runImport } from "./run-import";

const expected = hasRealData
  ? JSON.parse(readFileSync(realFile("timetables/expected.json"), "utf8"))
  : {};

const OPTIONS = {
  "edc-las-vegas-2021-friday.csv": {
    map: { artist: "1", start: "2", end: "3", stage: "4" },
    set: { day: "2021-10-22" },
  },
  "schlichtenfest-2024.csv": { map: { day: "1", stage: "2", start: "3", end: "4", artist: "5" } },
};

describe.skipIf(!hasRealData)("real files", { timeout: 120_000 }, () => {
  const backend = backendForSuite({ now: "2027-01-10T12:00:00Z" });
  const { newFestival, setsOf } = importTools(backend);
  const run = async (kind, path, options = {}) =>
    runImport(backend.services, { kind, file: await fileAt(realFile(path)), ...options });
  const emptyCopyOf = async (name) => {
    const [{ startDate, endDate, timezone }] = await backend.services.db
      .select()
      .from(festivals)
      .where(eq(festivals.name, name));
    return newFestival({ startDate, endDate, timezone });
  };
  beforeAll(() => run("festivals", "timetables/festivals.csv"), 60_000);

  it.each(Object.entries(expected))("%s gives its counts and times", async (name, wanted) => {
    const festival = await emptyCopyOf(wanted.festival);
    const options = { festival, ...OPTIONS[name] };
    const { counts } = await run("timetable", `timetables/${name}`, options);
    expect(counts).toMatchObject({
      rows: wanted.rows,
      added: wanted.sets,
      skipped: wanted.skippedRows,
    });

    const sets = await setsOf(festival);
    expect(new Set(sets.map(({ stage }) => stage)).size).toBe(wanted.stages);
    const shown = sets.map((set) => [set.billing, set.stage, set.startsAt, set.endsAt].join("|"));
    for (const sample of wanted.samples) {
      expect(shown).toContain(Object.values(sample).join("|").replaceAll(":00Z", ":00.000Z"));
    }
    const again = await run("timetable", `timetables/${name}`, options);
    expect(again.counts).toMatchObject({ unchanged: wanted.sets, cancelled: 0 });
  });

  it("finds four moves and one replacement in Tomorrowland's change", async () => {
    const festival = await emptyCopyOf("Tomorrowland 2026 Weekend 2");
    await run("timetable", "timetables/tomorrowland-2026-before.json", { festival });
    const before = await setsOf(festival);
    const report = await run("timetable", "timetables/tomorrowland-2026-after.json", { festival });
    expect(report.counts).toMatchObject({ moved: 4, changed: 4, added: 1, cancelled: 1 });
    const after = await setsOf(festival);
    expect(after.filter((set) => set.cancelled).map((set) => set.billing)).toEqual(["B Jones"]);
    const identities = (sets) => sets.map(({ id, billing }) => [id, billing]);
    expect(identities(after.slice(0, -1))).toEqual(identities(before));
  });

  it("makes 3,600 festivals or more of the two lists, with one row for a festival in both", async () => {
    const { db } = backend.services;
    const before = await db.$count(festivals);
    const french = {
      map: {
        name: "Nom du festival",
        city: "Commune principale de déroulement",
        coordinates: "Géocodage xy",
        genres: "Sous-catégorie musique",
        website: "Site internet du festival",
        id: "Identifiant",
      },
      set: { country: "FR" },
    };
    const importBoth = async () => [
      await run("festivals", "catalog/festivals-france.csv", french),
      await run("festivals", "catalog/festivals-wikidata.csv"),
    ];
    await importBoth();
    expect((await db.$count(festivals)) - before).toBeGreaterThanOrEqual(3600);
    const named = (name) => db.select().from(festivals).where(eq(festivals.name, name));
    expect(await named("Les Vieilles Charrues")).toMatchObject([
      { aliases: ["Vieilles Charrues Festival"] },
    ]);
    expect(await named("Jazz à Nouméa")).toMatchObject([{ timezone: "Pacific/Noumea" }]);
    for (const { counts } of await importBoth()) expect(counts.added).toBe(0);
  });

  it("imports every artist", async () => {
    const { counts } = await run("artists", "catalog/artists.csv");
    expect(counts.rows).toBe(27_426);
    expect(counts.skipped).toBeLessThan(50);
    expect(await backend.services.db.$count(artists)).toBeGreaterThan(27_400);
  });
});
