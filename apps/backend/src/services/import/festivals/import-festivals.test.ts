import { readFileSync } from "node:fs";
import { asc } from "drizzle-orm";
import { beforeEach, expect, it } from "vitest";
import { artists, festivals, series } from "../../../db/schema/catalog";
import { importTools } from "../../../testing/imports";
import { backendForSuite } from "../../../testing/suite";
import { updateArtists } from "../../catalog/artists";
import { changeCatalog } from "../../catalog/change";
import { updateFestivals } from "../../catalog/festivals";

const backend = backendForSuite({ now: "2027-01-10T12:00:00Z" });
const { importText, newFestival } = importTools(backend);
const all = (table = festivals) => backend.services.db.select().from(table).orderBy(asc(table.id));
const edit = (task) => changeCatalog(backend.services, "editor", task);

const UTRECHT = {
  city: "Utrecht",
  country: "NL",
  lat: 52.09,
  lng: 5.12,
  timezone: "Europe/Amsterdam",
};
const JULY = { start: "2027-07-09", end: "2027-07-11" };

/** Imports rows, in Utrecht unless they say otherwise, and checks that doing it again changes nothing. */
async function run(rows, options = {}) {
  const content = JSON.stringify(rows.map((row) => ({ ...UTRECHT, ...row })));
  const report = await importText("festivals", content, options);
  const after = await all();
  expect((await importText("festivals", content, options)).changes).toEqual([]);
  expect(await all()).toEqual(after);
  return report;
}

beforeEach(async () => {
  await backend.services.db.delete(series);
  await backend.services.db.delete(artists);
});

it("fills in the place from a city, and the city from coordinates", async () => {
  const { skipped, warnings } = await importText(
    "festivals",
    [
      "Festival,Town,Country,Coordinates,Genres,Website,Month",
      "Klang,Cologne,Germany,,Drum & Bass; polka,klang.example,Juli",
      "Fjord,,,Point(5.33 60.39),,javascript:alert(1),",
      'Field,Nether Wallopby,UK,"51.13, -1.57",,,',
      "Lost,Nether Wallopby,UK,,,,",
      'At sea,,,"-1.57, 81.13",,,',
      'Swapped,Bonn,DE,"7.1, 50.73",,,',
    ].join("\n"),
  );
  expect(await all()).toMatchObject([
    {
      country: "DE",
      timezone: "Europe/Berlin",
      usualMonth: 7,
      website: "https://klang.example",
      state: "undated",
      source: "list.csv",
      genres: expect.arrayContaining(["drum-and-bass"]),
    },
    { city: "Bergen", country: "NO", timezone: "Europe/Oslo", website: null },
    { city: "Nether Wallopby", timezone: "Europe/London" },
  ]);
  expect(warnings).toMatchObject([
    { line: 3, reason: expect.stringContaining("not a web address") },
  ]);
  expect(skipped).toMatchObject([
    { line: 5, reason: expect.stringContaining("Give its coordinates") },
    { line: 6, reason: expect.stringContaining("far from any town") },
    { line: 7, reason: expect.stringContaining("outside Germany") },
  ]);
}, 30_000);

it("skips coordinates that were swapped or lost a minus sign, and keeps those by a border", async () => {
  const { skipped } = await importText(
    "festivals",
    [
      "name,city,country,lat,lng,timezone",
      "Orchard,Pilton,GB,51.16,2.59,",
      "Cerro,Santiago,CL,33.45,70.67,",
      "Heide,Zeist,NL,5.23,52.09,Europe/Amsterdam",
      "Puente,Hendaye,FR,43.345,-1.785,",
      "Pont,Hendaye,FR,43.345,-1.785,Europe/Paris",
      "Lagon,Nouméa,FR,-22.27,166.45,",
    ].join("\n"),
  );
  expect(skipped.map(({ reason }) => reason)).toEqual([
    '"Orchard" is at 51.16, 2.59, outside United Kingdom. Should that be 51.16, -2.59?',
    '"Cerro" is at 33.45, 70.67, outside Chile. Should that be -33.45, -70.67?',
    '"Heide" is at 5.23, 52.09, outside Netherlands. Should that be 52.09, 5.23?',
  ]);
  expect(await all()).toHaveLength(3);
}, 30_000);

it("keeps a festival's id when its dates are announced, and links its other editions", async () => {
  await run([{ name: "Fernside", genres: "folk" }]);
  const [{ id, seriesId }] = await all();
  await run(
    [
      { name: "Fernside 2025", start: "2025-07-11" },
      { name: "Fernside Festival 2027", ...JULY },
      { name: "Fernside", start: "2028-07-07" },
    ],
    { source: "news" },
  );
  expect(await all()).toMatchObject([
    {
      id,
      name: "Fernside",
      aliases: ["Fernside Festival 2027"],
      startDate: JULY.start,
      source: "news",
    },
    { seriesId, startDate: "2025-07-11", genres: ["folk"] },
    { seriesId, startDate: "2028-07-07" },
  ]);
});

it("makes one row of one festival from two sources, and erases nothing", async () => {
  await run([{ name: "Les Vieilles Fougères", venue: "Park", genres: "rock", ...JULY }]);
  const other = {
    id: "Q77",
    name: "Vieilles Fougeres Festival",
    city: "Zeist",
    lng: 5.23,
    venue: "Wood",
    genres: "pop",
    website: "fougeres.example",
  };
  await run([other], { source: "Wikidata" });
  expect(await all()).toMatchObject([
    {
      name: "Les Vieilles Fougères",
      aliases: [other.name],
      city: "Utrecht",
      venueName: "Park",
      genres: ["rock", "pop"],
      website: "https://fougeres.example",
      endDate: JULY.end,
    },
  ]);
});

it("follows an id through a new name and new dates, but not into another file's numbering", async () => {
  await run([{ id: 1, name: "Fernside", ...JULY }]);
  await run([{ id: 1, name: "Mosswood", start: "2027-08-20", end: "2027-08-22" }]);
  await run([{ id: 1, name: "Canal Days", start: "2027-08-20" }], { source: "another" });
  expect(await all()).toMatchObject([
    { name: "Mosswood", aliases: ["Fernside"], startDate: "2027-08-20" },
    { name: "Canal Days" },
  ]);
});

it("keeps apart two weekends, namesakes in other towns, and samples", async () => {
  await newFestival({ ...UTRECHT, name: "Twin", isSample: true });
  const zeist = { city: "Zeist", lng: 5.23 };
  await run([
    { name: "Twin", ...JULY },
    { name: "Twin", start: "2027-07-16" },
    { name: "Midsummer" },
    { name: "Midsummer", ...zeist },
    { name: "Jazz Festival" },
  ]);
  await run([{ name: "Festival de Jazz", ...zeist }], { source: "another" });
  const rows = await all();
  expect(rows).toHaveLength(7);
  expect(rows.filter(({ seriesId }) => seriesId === rows[1].seriesId)).toEqual(rows.slice(1, 3));
});

it("reports a doubtful match, and merges nothing", async () => {
  await run([{ name: "Fernside", website: "fernside.example" }]);
  const { warnings } = await run(
    [
      { name: "Fernside", city: "Arnhem", lng: 5.9 },
      { name: "Varenkant", website: "www.fernside.example/" },
    ],
    { source: "another" },
  );
  expect(warnings.map(({ reason }) => reason)).toEqual([
    expect.stringContaining('may be "Fernside" in Utrecht'),
    expect.stringContaining("may be"),
  ]);
  expect(await all()).toHaveLength(3);
});

it("warns of a namesake far away, unless it is another year or a name that any town has", async () => {
  await run([
    { name: "Fernside", ...JULY },
    { name: "Midsummer", ...JULY },
    { name: "Jazz Festival", ...JULY },
  ]);
  const lisbon = { city: "Lisbon", country: "PT", lat: 38.72, lng: -9.14 };
  const { warnings } = await run(
    [
      { name: "FERNSIDE", ...JULY, ...lisbon },
      { name: "Midsummer", start: "2028-07-09", ...lisbon },
      { name: "Jazz Festival", ...JULY, ...lisbon },
    ],
    { source: "another" },
  );
  expect(warnings.map(({ reason }) => reason)).toEqual([
    expect.stringMatching(/may be "Fernside" in Utrecht \(id \d+, 18\d\d km away/),
  ]);
  expect(await all()).toHaveLength(6);
});

it("never puts unconfirmed dates over confirmed ones", async () => {
  const rumour = [{ id: "fernside", name: "Fernside", start: "2027-07-02" }];
  await run(rumour, { datesConfirmed: false, rankByOrder: true });
  expect(await all()).toMatchObject([{ datesConfirmed: false, popularity: 1000 }]);
  await run([{ name: "Fernside", ...JULY }], { source: "organiser" });
  await run(rumour, { datesConfirmed: false });
  expect(await all()).toMatchObject([{ datesConfirmed: true, startDate: JULY.start }]);
});

it("keeps an editor's corrections, even of all that a row is known by", async () => {
  const row = { name: "Frenside", ...JULY };
  await run([row]);
  const correction = {
    name: "Fernside",
    city: "Groningen",
    lat: 53.2,
    startDate: "2027-08-01",
    endDate: "2027-08-02",
  };
  const [{ id }] = await all();
  await edit((change) => updateFestivals(change, [{ id, ...correction }]));
  const { warnings } = await run([{ ...row, venue: "Park" }]);
  expect(await all()).toMatchObject([{ ...correction, venueName: "Park" }]);
  expect(warnings[0].reason).toContain("editor's correction");
});

it("books a row's lineup", async () => {
  await run([{ name: "Fernside", lineup: "Ash; ash; Elm b2b Oak; TBA" }]);
  await run([{ name: "Fernside", lineup: "ASH; Rowan" }]);
  expect(await all()).toMatchObject([{ state: "lineup", lineupVersion: 2 }]);
  expect((await all(artists)).map(({ name }) => name)).toEqual(["Ash", "Elm", "Oak", "Rowan"]);
});

it("reads all-day calendar events", async () => {
  const event =
    "SUMMARY:Fernside\nDTSTART;VALUE=DATE:20270709\nDTEND;VALUE=DATE:20270712\nGEO:52.09;5.12";
  await importText(
    "festivals",
    `BEGIN:VCALENDAR\nBEGIN:VEVENT\n${event}\nEND:VEVENT\nEND:VCALENDAR`,
  );
  expect(await all()).toMatchObject([
    { city: "Utrecht", startDate: JULY.start, endDate: JULY.end },
  ]);
});

it("takes every row of the starter directory as a festival of its own", async () => {
  const file = readFileSync(new URL("../../../../data/starter/festivals.csv", import.meta.url));
  expect(await importText("festivals", file, { dryRun: true })).toMatchObject({
    skipped: [],
    warnings: [],
  });
});

it("merges artists by mbid or name, and knows one that an editor has renamed", async () => {
  const mbid = "00000001-0000-4000-8000-000000000000";
  await importText("artists", `name,genres,mbid\nMØ,pop,\nMo,,\nOda Mnit,,\nmø,techno,${mbid}`);
  const [, , oda] = await all(artists);
  await edit((change) => updateArtists(change, [{ id: oda.id, name: "Oda Mint" }]));
  await importText(
    "artists",
    `name,genres,mbid\nKaren,,https://musicbrainz.org/artist/${mbid}\nOda Mnit,house,`,
  );
  expect(await all(artists)).toMatchObject([
    { name: "MØ", mbid, genres: ["pop", "techno"], aliases: ["Karen"] },
    { name: "Mo" },
    { name: "Oda Mint", genres: ["house"] },
  ]);
});

it("keeps a town in its country when a row with no town names another", async () => {
  await run([{ name: "Fern" }]);
  await run([{ name: "Fern", city: "", country: "BE", venue: "The Yard" }], { source: "other" });
  expect(await all()).toMatchObject([{ city: "Utrecht", country: "NL", venueName: "The Yard" }]);
});
