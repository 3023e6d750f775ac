import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { PassThrough } from "node:stream";
import { importFile } from "@festival/shared/contract/imports";
import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { runCommand } from "../cli/program";
import { users } from "../db/schema/accounts";
import { importTools } from "../testing/imports";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite({ now: "2027-01-10T12:00:00Z" });
const { newFestival, timetableOf } = importTools(backend);
const CSV = "Yhtye,Day,Time\nAsh,Fri,20:00-21:00\nElm,Fri,teatime\n";

describe("the editor's upload", () => {
  const file = new File([CSV], "friday.csv");
  async function signUpEditor() {
    const editor = await backend.signUp();
    await backend.services.db.update(users).set({ isEditor: true }).where(eq(users.id, editor.id));
    return editor;
  }

  it("shows the columns, previews with those chosen, then applies", async () => {
    const editor = await signUpEditor();
    const festivalId = await newFestival();
    const send = (fields) =>
      editor.call(importFile, { body: { file, kind: "timetable", festivalId, ...fields } });
    expect(await send({})).toMatchObject({
      applied: false,
      problem: expect.stringContaining("artist"),
      columns: [
        { header: "Yhtye", samples: ["Ash", "Elm"], fields: [] },
        { fields: ["day"] },
        { fields: ["time"] },
      ],
    });
    const choices = { map: '{"artist": "1"}', set: '{"stage": "Main"}' };
    expect(await send({ ...choices, dryRun: true })).toMatchObject({
      counts: { added: 1, skipped: 1 },
    });
    expect(await timetableOf(festivalId)).toEqual([]);
    expect(await send(choices)).toMatchObject({ applied: true });
    expect(await timetableOf(festivalId)).toEqual(["Ash, Main, Fri 20:00–21:00"]);
  });

  it("names the field at fault", async () => {
    const editor = await signUpEditor();
    const faults = {
      map: "{",
      set: '{"colour": "red"}',
      encoding: "klingon",
      file: "text",
      replace: true,
    };
    for (const [field, value] of Object.entries(faults)) {
      const body = { file, kind: "artists", [field]: value };
      expect(await editor.send(importFile, { body })).toMatchObject({
        status: 400,
        body: { field },
      });
    }
  });

  it("is refused to anyone else", async () => {
    const answer = await (await backend.signUp()).send(importFile, {
      body: { file, kind: "artists" },
    });
    expect(answer.status).toBe(403);
  });
});

describe("the import command", () => {
  async function cli(...args) {
    const { services } = backend;
    const cwd = services.config.dataDir;
    writeFileSync(join(cwd, "friday.csv"), CSV);
    const output = new PassThrough({ encoding: "utf8" });
    const context = { config: services.config, services: async () => services, cwd };
    const exitCode = await runCommand(["import", ...args], {
      ...context,
      stdout: output,
      stderr: output,
    });
    return { exitCode, output: output.read() };
  }

  it("exits 0 when any row is usable, and lists the others", async () => {
    const festival = await newFestival();
    const args = [
      "timetable",
      "friday.csv",
      "--festival",
      festival,
      "--map",
      "artist=Yhtye",
      "--set",
      "stage=Main",
    ];
    expect(await cli(...args, "--dry-run")).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining("dry run"),
    });
    expect(await timetableOf(festival)).toEqual([]);
    const { exitCode, output } = await cli(...args);
    expect(exitCode).toBe(0);
    expect(output).toContain('line 3: "Elm" has "teatime" as its start');
    expect(output).toContain("1 added, 0 changed, 0 cancelled, 0 unchanged, 1 skipped.");
    expect(await cli(...args, "--replace")).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining("1 unreadable row"),
    });
  });

  it.each([
    [["artists", "absent.csv"], "There is no file"],
    [["artists", "friday.csv"], "--map name=COLUMN"],
    [["artists", "friday.csv", "--map", "name=Band"], 'no column "Band"'],
    [["artists", "friday.csv", "--map", "name"], "field=value"],
    [["festivals", "friday.csv", "--map", "name=Yhtye"], "No row could be used"],
  ])("exits 1 for %j", async (args, cause) => {
    expect(await cli(...args)).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining(cause),
    });
  });
});
