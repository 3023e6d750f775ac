import { appendFileSync, truncateSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { workbookOf } from "../../apps/backend/src/testing/workbook";
import { importFile } from "../../packages/shared/src/contract/imports";
import { downloadFestival } from "../../packages/shared/src/contract/plans";
import { LIMITS } from "../../packages/shared/src/limits";
import { FESTIVAL_CSV, linesOf, timetableCsv } from "../faults/support/inputs";
import { cappedServer, heapCap } from "./support/capped-server";
import { FULLEST_IMPORTS, REFUSED_IMPORTS } from "./support/hostile-files";
import { MB, measure } from "./support/measure";

const HEAP_MB = 512;
const server = cappedServer("postgres", HEAP_MB);

const upload = (kind: string, content: string | Uint8Array) => {
  const festivalId = kind === "timetable" ? "1" : undefined;
  const body = { kind, festivalId, file: new File([content], "upload") };
  return server.within(600, () => server.editor.send(importFile, { body }));
};

async function importByCli(kind: string, path: string, heapMb = HEAP_MB) {
  const { child, ended } = server.site.launch(["import", kind, path], heapCap(heapMb));
  const { result, peakMb } = await measure(
    expect.getState().currentTestName,
    child.pid,
    () => ended,
  );
  expect(peakMb).toBeLessThan(heapMb + 300);
  return result;
}

describe("an upload", () => {
  it("of 20,000 sets works, and one more is refused", async () => {
    await server.editor.call(importFile, {
      body: { kind: "festivals", file: new File([FESTIVAL_CSV], "festival.csv") },
    });
    const { body } = await upload("timetable", timetableCsv(LIMITS.setsPerFestival));
    expect(body).toMatchObject({ applied: true, counts: { added: LIMITS.setsPerFestival } });
    const file = new File(["artist,stage,day,time\nIvo,Extra,2099-07-04,21:00-22:00"], "more.csv");
    const more = await server.editor.send(importFile, {
      body: { kind: "timetable", festivalId: "1", file },
    });
    expect(JSON.stringify(more.body)).toContain("at most 20,000 sets");
    const { sets } = await server.editor.call(downloadFestival, { params: { id: "1" }, query: {} });
    expect(sets).toHaveLength(LIMITS.setsPerFestival);
  });

  it("of exactly 50 MB works", async () => {
    const csv = linesOf("name,notes", 10_000, (n) => `Band ${n},${"x".repeat(5000)}`);
    const { body } = await upload("artists", csv.padEnd(LIMITS.importBytes, "x"));
    expect(body).toMatchObject({ applied: true, counts: { added: 10_000 } });
  });

  it("of a workbook that unpacks to 49 MB works", async () => {
    const notes = Array(7).fill("Some notes");
    const rows = Array.from({ length: 108_000 }, (_, n) => [`Band ${n}`, ...notes]);
    const file = new File([workbookOf({ Bands: [["name"], ...rows] })], "bands.xlsx");
    const body = { kind: "artists", dryRun: true, file };
    const { counts } = await server.within(600, () => server.editor.call(importFile, { body }));
    expect(counts.rows).toBe(rows.length);
  });

  it.each(Object.entries(FULLEST_IMPORTS))("of %s is read", async (_, [kind, make, rows]) => {
    const body = { kind, dryRun: true, file: new File([make()], "upload") };
    const { counts } = await server.within(800, () => server.editor.call(importFile, { body }));
    expect(counts.rows).toBe(rows);
  });

  it.each(Object.entries(REFUSED_IMPORTS))("refused: %s", async (_, [kind, make, message]) => {
    expect(await upload(kind, make())).toMatchObject({
      status: expect.toBeOneOf([413, 415]),
      body: { field: "file", message: expect.stringMatching(message) },
    });
  });

  it("of few festivals whose lineups would not fit the heap is refused", async () => {
    const lineup = Array.from({ length: 1000 }, (_, n) => `Act ${n}`).join(";");
    const csv = linesOf("name,city,lineup", 5000, (n) => `Fest ${n},Paris,${lineup}`);
    expect(await upload("festivals", csv)).toMatchObject({
      status: 413,
      body: { message: expect.stringMatching(/memory for \d{3} rows/) },
    });
  });

  // Last, since it loads the list of cities, which takes 55 MB from the cases above.
  it("of more rows than the heap holds is refused, and as many as it names are read", async () => {
    const row = (n) => `Fest ${n},2099-07-04,${47 + (n % 500) / 100},${7 + (n % 700) / 100}`;
    const csvOf = (rows) => linesOf("name,start,lat,lng", rows, row);
    const { status, body } = await upload("festivals", csvOf(400_000));
    expect(status).toBe(413);
    const rows = Number(/memory for ([\d,]+) rows/.exec(body.message)[1].replace(",", ""));
    const fitting = { kind: "festivals", dryRun: true, file: new File([csvOf(rows)], "upload") };
    const { counts } = await server.within(900, () =>
      server.editor.call(importFile, { body: fitting }),
    );
    expect(counts).toMatchObject({ rows, added: rows });
  });
});

describe("the CLI", () => {
  it.each(["a byte over 50 MB", "a workbook of 4 GB"])("refuses %s", async (name) => {
    const [kind, make, message] = REFUSED_IMPORTS[name];
    expect(await importByCli(kind, server.site.file("input", make()))).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(message),
    });
  });

  it("imports half a million rows", async () => {
    const csv = linesOf("name,genres", 499_999, (n) => `Singer ${n},techno`);
    const { stdout, stderr } = await importByCli("artists", server.site.file("input", csv), 1024);
    expect(stdout + stderr).toContain("499,999 added");
  });

  it("streams a MusicBrainz dump of 600 MB", async () => {
    const concert = { id: "a", name: "x".repeat(10_000), type: "Concert", "life-span": {} };
    const place = { name: "Park", coordinates: { latitude: 48.85, longitude: 2.35 } };
    const festival = {
      ...{ id: "b", name: "Quai", type: "Festival", "life-span": { begin: "2099-07-01" } },
      relations: [{ type: "held at", place }],
    };
    const path = server.site.file("event", `${JSON.stringify(festival)}\n`);
    const concerts = `${JSON.stringify(concert)}\n`.repeat(1000);
    for (let n = 0; n < 63; n++) appendFileSync(path, concerts);
    expect((await importByCli("festivals", path)).stdout).toContain("1 added");
  });

  it("refuses a dump whose line of 600 MB never ends", async () => {
    const path = server.site.file("event", '{"life-span":"');
    truncateSync(path, 600 * MB);
    expect(await importByCli("festivals", path)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Line 1 is over/),
    });
  });
});
