import { LIMITS } from "@festival/shared/limits";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { Refusal } from "../../errors";
import { importTools } from "../../testing/imports";
import { seeded } from "../../testing/seeded";
import { backendForSuite } from "../../testing/suite";
import { workbookOf } from "../../testing/workbook";

const backend = backendForSuite({ now: "2027-01-10T12:00:00Z" });
const { importText, newFestival, timetableOf } = importTools(backend);

const TIMETABLE = ["Zoë, Live, Main, Fri 21:00–22:00", "Lasko, Tent, Sat 01:00–02:30"];
const CSV =
  'artist,stage,day,start,end\n"Zoë, Live",Main,Friday,21:00,22:00\nLasko,Tent,Friday,01:00,02:30\n';
const event = (...lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"];
const calendar = (...events) =>
  ["BEGIN:VCALENDAR", ...events.flat(), "END:VCALENDAR", ""].join("\r\n");
const [FRIDAY, HOUR] = [46577, 1 / 24];

const FILES = {
  CSV: CSV,
  "semicolons under a title, with empty rows":
    "Fernside 2027;;;\r\n;;;\r\nBühne;Datum;Uhrzeit;BAND\r\nMain;09.07.2027;21:00 - 22:00;Zoë, Live\r\n\r\nTent;09.07.2027;01:00 - 02:30;Lasko\r\n",
  "tabs with an empty cell, in UTF-16": Buffer.from(
    "\uFEFFAct\tNote\tStage\tDay\tFrom\tTo\nZoë, Live\t\tMain\tFri\t9pm\t10pm\nLasko\t\tTent\tFri\t1am\t2.30am",
    "utf16le",
  ),
  "days as headings":
    'name,stage,time\nFRIDAY,,\n"Zo&euml;, Live",Main,21:00-22:00\nname,stage,time\nLasko,Tent,25:00-26:30',
  "JSON with nested stages": JSON.stringify({
    version: 1,
    sets: [
      {
        artist: "Zoë, Live",
        stage: { name: "Main" },
        startsAt: "2027-07-09T19:00Z",
        endsAt: "2027-07-09T20:00Z",
      },
      {
        artist: "Lasko",
        stage: { name: "Tent" },
        startsAt: "2027-07-09T23:00Z",
        endsAt: "2027-07-10T00:30Z",
      },
    ],
  }),
  "Clashfinder JSON in another zone": JSON.stringify({
    timezone: "Europe/London",
    tzOffset: 0,
    locations: [
      {
        name: "Main",
        events: [{ name: "Zoë, Live", start: "2027-07-09 20:00", end: "2027-07-09 21:00" }],
      },
      {
        name: "Tent",
        events: [{ name: "Lasko", start: "2027-07-10 00:00", end: "2027-07-10 01:30" }],
      },
    ],
  }),
  "Clashfinder CSV":
    '// name,Fernside\n// timezone,Europe/London\n// Start,End,Name,Location,Short Name\n2027/07/09 20:00,2027/07/09 21:00,"Zoë, Live",Main,zoe(1)\n2027/07/10 00:00,2027/07/10 01:30,Lasko,Tent,lasko(1)',
  "Clashfinder text with a missing end":
    'timezone = Europe/Amsterdam\nact = {"start":"2027-07-09 21:00","stage":"Main","act":"Zoë, Live"}\nact = {"start":"2027-07-10 01:00","end":"2027-07-10 02:30","stage":"Tent","act":"Lasko"}',
  "iCalendar with a zone that it does not define": calendar(
    event(
      "SUMMARY:Zoë\\, Live",
      "LOCATION:Main",
      "DTSTART;TZID=Europe/London:20270709T200000",
      "DURATION:PT1H",
    ),
    event("SUMMARY:Lasko", "LOCATION:Tent", "DTSTART:20270710T010000 ", "DTEND:20270710T023000"),
  ),
  "iCalendar with stages in its summaries": calendar(
    event(
      "SUMMARY:Zoë\\, Live / Main",
      "LOCATION:Zeist",
      "DTSTART:20270709T190000Z",
      "DTEND:20270709T200000Z",
    ),
    event(
      "SUMMARY:Lasko / Tent",
      "LOCATION:Zeist",
      "DTSTART:20270709T230000Z",
      "DTEND:20270710T003000Z",
    ),
  ),
  "a workbook with a sheet a day, and time cells": workbookOf({
    Notes: [["Gates open early"]],
    "Friday 9": [
      ["Artist", "Stage", "Start", "End"],
      ["Zoë, Live", "Main", { days: 21 * HOUR }, { days: 22 * HOUR }],
      ["Lasko", "Tent", { days: 25 * HOUR }, { days: 2.5 * HOUR }],
    ],
  }),
  "a workbook with date cells": workbookOf({
    Sheet1: [
      ["Artist", "Stage", "Date", "Start", "End"],
      ["Zoë, Live", "Main", { days: FRIDAY }, { days: FRIDAY + 21 * HOUR }, "22:00"],
      ["Lasko", "Tent", { days: FRIDAY }, "01:00", { days: FRIDAY + 26.5 * HOUR }],
    ],
  }),
};

async function imported(content, options = {}) {
  const festival = await newFestival();
  const report = await importText("timetable", content, { festival, ...options });
  return { ...report, timetable: await timetableOf(festival) };
}

it.each(Object.entries(FILES))("reads the same timetable from %s", async (_, content) => {
  expect(await imported(content)).toMatchObject({ timetable: TIMETABLE, skipped: [] });
});

it("reads a table with no header by column numbers", async () => {
  const content = '21:00;22:00;"Zoë, Live";Main\n01:00;02:30;Lasko;Tent';
  expect(await imported(content)).toMatchObject({
    problem: expect.stringContaining("--map artist="),
    columns: expect.arrayContaining([
      { number: 4, header: null, samples: ["Main", "Tent"], fields: [] },
    ]),
  });
  const options = {
    map: { start: "1", end: "2", artist: "3", stage: "4" },
    set: { day: "2027-07-09" },
  };
  expect((await imported(content, options)).timetable).toEqual(TIMETABLE);
});

it("takes a header that it does not know by its line", async () => {
  const options = { map: { name: "1" }, dryRun: true };
  expect((await importText("artists", "Yhtye\nLasko", options)).notes[0]).toContain(
    "--header-line 1",
  );
  const { changes } = await importText("artists", "Yhtye\nLasko", { ...options, headerLine: 1 });
  expect(changes.map(({ name }) => name)).not.toContain("Yhtye");
});

it("asks for the encoding of text that is not UTF-8", async () => {
  const content = Buffer.from(CSV, "latin1");
  await expect(imported(content)).rejects.toThrow(/Line 2 .* --encoding windows-1252/);
  expect((await imported(content, { encoding: "windows-1252" })).timetable).toEqual(TIMETABLE);
});

it("gives each skipped row's line and reason", async () => {
  const rows = [
    '"Two\nlines",Main,Fri,18:00,19:00',
    "",
    "Ash,Main,Fri,soon,",
    "Ash, Birch,Main,Fri,19:00,20:00",
    "LASKO,Tent,Fri,01:00,02:30",
  ];
  expect((await imported(CSV + rows.join("\n"))).skipped).toMatchObject([
    { line: 7, reason: '"Ash" has "soon" as its start, which is not a time such as 19:30' },
    { line: 8, reason: expect.stringContaining("more cells than the header") },
    { line: 9, reason: '"LASKO" repeats line 3' },
  ]);
  const json =
    '[\n{"artist": "A }", "stage": {"name": "M"}, "start": "Fri 21:00"},\n\n{"artist": "B"}]';
  expect((await imported(json)).skipped).toMatchObject([{ line: 4, reason: '"B" has no stage' }]);
});

describe("refuses, and names the cause of,", () => {
  const bomb = () => workbookOf({ Sheet1: " ".repeat(LIMITS.importBytes + 1) });
  it.each([
    ["an empty file", () => " \n", "empty"],
    ["an open quotation mark", () => `${CSV}"Ash,Main`, "after line 3 is never closed"],
    ["broken JSON", () => '[{"artist": ]', "not valid JSON"],
    ["an old workbook", () => Buffer.from("d0cf11e0a1b11ae1", "hex"), "Save it as .xlsx"],
    ["a file over the limit", () => Buffer.alloc(LIMITS.importBytes + 1, "a"), "over 50 MB"],
    ["a workbook that unpacks to over the limit", bomb, "unpacks to over 50 MB"],
    [
      "a workbook with a cell in its far corner",
      () => workbookOf({ Sheet1: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      "far outside",
    ],
    [
      "too many sets",
      () =>
        CSV +
        Array.from({ length: LIMITS.setsPerFestival }, (_, at) => `A${at},M,Fri,20:00,21:00`).join(
          "\n",
        ),
      "at most 20,000 sets",
    ],
  ])("%s", (_, content, cause) => expect(imported(content())).rejects.toThrow(cause));
});

it("gives a report or a refusal for any damaged file, never a crash", async () => {
  const festival = await newFestival();
  const damage = fc.record({
    at: fc.nat(),
    cut: fc.nat(12),
    put: fc.oneof(
      fc.string({ unit: "binary", maxLength: 3 }),
      fc.constantFrom(...'",;\n\0{}[]:-9', "null", "\\u0000", "\\ud800"),
    ),
  });
  const cases = fc.record({
    content: fc.constantFrom(...Object.values(FILES)),
    damages: fc.array(damage, { minLength: 1, maxLength: 3 }),
    kind: fc.constantFrom("timetable", "timetable", "artists", "festivals"),
  });
  await fc.assert(
    fc.asyncProperty(cases, async ({ content, damages, kind }) => {
      const damaged = damages.reduce((bytes, { at, cut, put }) => {
        const from = at % bytes.length;
        return Buffer.concat([
          bytes.subarray(0, from),
          Buffer.from(put),
          bytes.subarray(from + cut),
        ]);
      }, Buffer.from(content));
      const result = await importText(kind, damaged, { festival }).catch((error) => error);
      if (result instanceof Error) expect(result).toBeInstanceOf(Refusal);
      else expect(result.applied).toBe(result.problem === null);
    }),
    seeded(20_270_709, 200),
  );
});
