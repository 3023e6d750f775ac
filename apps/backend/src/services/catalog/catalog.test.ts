import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { artists, bookings, festivals, series, sets } from "../../db/schema/catalog";
import { backendForSuite } from "../../testing/suite";
import { findOrAddArtists } from "./artists";
import { artistsInBilling } from "./billing";
import { announceArtists, withdrawArtists } from "./bookings";
import { changeCatalog } from "./change";
import { addFestivals, updateFestivals } from "./festivals";
import { removeSampleCatalog } from "./samples";
import { addSets, updateSets } from "./sets";
import { addStages, removeStage } from "./stages";

const backend = backendForSuite({ now: "2027-01-10T12:00:00Z" });
const write = (task, author = "import") => changeCatalog(backend.services, author, task);
const stored = async (id) =>
  (await backend.services.db.select().from(festivals).where(eq(festivals.id, id)))[0];
const lineupOf = async (id) =>
  (
    await backend.services.db
      .select({ name: artists.name })
      .from(bookings)
      .innerJoin(artists, eq(artists.id, bookings.artistId))
      .where(eq(bookings.festivalId, id))
  )
    .map(({ name }) => name)
    .sort();

const newFestival = (fields = {}) =>
  write(async (change) => {
    const place = { city: "Utrecht", country: "NL", lat: 52.09, lng: 5.12 };
    const [festivalId] = await addFestivals(change, [
      { name: "Fern", timezone: "Europe/Amsterdam", source: "test", ...place, ...fields },
    ]);
    return festivalId;
  });

const addTimetable = (festivalId, billings) =>
  write(async (change) => {
    const [stageId] = await addStages(change, [{ festivalId, name: "Main" }]);
    const slot = { startsAt: "2027-07-04T22:00:00.000Z", endsAt: "2027-07-05T01:00:00.000Z" };
    const added = billings.map((billing) => ({ festivalId, stageId, billing, ...slot }));
    return { stageId, setIds: await addSets(change, added) };
  });

describe("a billing", () => {
  it.each([
    ["Oda Mint B2B Lasko", ["Oda Mint", "Lasko"]],
    ["Oda Mint (DJ Set)", ["Oda Mint"]],
    ["Fern Takeover: Lasko b2b TBA", ["Lasko"]],
    ["Salt & Vinegar", ["Salt & Vinegar"]],
    ["!!!", ["!!!"]],
    ["Live", ["Live"]],
    ["T.B.A.", []],
    ["Special Guests", []],
    ["More to be announced", []],
    ["???", []],
  ])("%s names %j", (billing, names) => expect(artistsInBilling(billing)).toEqual(names));
});

it("knows an artist by mbid, else by name ignoring case", async () => {
  const [first, second] = ["1", "2"].map((digit) => `0000000${digit}-0000-4000-8000-000000000000`);
  const wanted = [
    { name: "MØ" },
    { name: "mø", mbid: first },
    { name: "Karen Marie", mbid: first },
    { name: "Mo" },
    { name: "MØ", mbid: second },
  ];
  const ids = await write((change) => findOrAddArtists(change, wanted));
  expect(ids.map((id) => ids.indexOf(id))).toEqual([0, 0, 0, 3, 4]);
  expect(await write((change) => findOrAddArtists(change, wanted))).toEqual(ids);
});

it("derives state, span and bookings, and raises the version once a change", async () => {
  const id = await newFestival();
  expect(await stored(id)).toMatchObject({ state: "undated", lineupVersion: 0, endsAt: null });

  const dates = { startDate: "2027-07-02", endDate: "2027-07-04" };
  await write((change) => updateFestivals(change, [{ id, ...dates }]));
  expect(await stored(id)).toMatchObject({ state: "dates", endsAt: "2027-07-04T22:00:00.000Z" });

  await write(async (change) => {
    const [artistId] = await findOrAddArtists(change, [{ name: "Headliner" }]);
    await announceArtists(change, [{ festivalId: id, artistId }]);
  });
  expect(await stored(id)).toMatchObject({ state: "lineup", lineupVersion: 1 });

  const { setIds } = await addTimetable(id, ["Ash b2b Birch", "TBA", "Cedar"]);
  expect(await stored(id)).toMatchObject({
    state: "timetable",
    lineupVersion: 2,
    endsAt: "2027-07-05T01:00:00.000Z",
  });
  expect(await lineupOf(id)).toEqual(["Ash", "Birch", "Cedar", "Headliner"]);

  const cancel = (change) => updateSets(change, [{ id: setIds[0], cancelled: true }]);
  await write(cancel);
  await write(cancel);
  expect(await lineupOf(id)).toEqual(["Cedar", "Headliner"]);
  expect(await stored(id)).toMatchObject({ lineupVersion: 3 });
});

it("counts every one of several writers at once, and makes their shared artist once", async () => {
  const id = await newFestival();
  await Promise.all([1, 2, 3, 4].map(() => addTimetable(id, ["Everywhere"])));
  expect(await stored(id)).toMatchObject({ lineupVersion: 4, startDate: "2027-07-04" });
  expect(await lineupOf(id)).toEqual(["Everywhere"]);
});

it("keeps an editor's corrections from an import", async () => {
  const id = await newFestival();
  const [artistId] = await write((change) => findOrAddArtists(change, [{ name: "Gone" }]));
  const announce = (change) => announceArtists(change, [{ festivalId: id, artistId }]);
  await write(announce);
  await write(async (change) => {
    await updateFestivals(change, [{ id, city: "Zeist" }]);
    await withdrawArtists(change, id, [artistId]);
  }, "editor");

  await write((change) => updateFestivals(change, [{ id, city: "Utrecht", venueName: "Park" }]));
  await write(announce);
  expect(await stored(id)).toMatchObject({ city: "Zeist", venueName: "Park" });
  expect(await lineupOf(id)).toEqual([]);
});

it("refuses another festival's stage, and the removal of a stage with sets", async () => {
  const { stageId } = await addTimetable(await newFestival(), ["Ash"]);
  const { setIds } = await addTimetable(await newFestival(), ["Ash"]);
  await expect(write((change) => updateSets(change, [{ id: setIds[0], stageId }]))).rejects.toThrow(
    "stageId",
  );
  await expect(write((change) => removeStage(change, stageId))).rejects.toThrow("sets");
});

it("keeps sample artists apart from real ones, and removes only samples", async () => {
  const [real, sample] = [await newFestival(), await newFestival({ isSample: true })];
  await addTimetable(real, ["Twin"]);
  await addTimetable(sample, ["Twin"]);
  expect(await write(removeSampleCatalog)).toEqual({ festivals: 1, artists: 1 });
  expect(await lineupOf(real)).toEqual(["Twin"]);
  expect(await backend.services.db.$count(sets, eq(sets.festivalId, sample))).toBe(0);
});

it.each([
  ["Fern 2027", "Fern"],
  ["Fern (2027)", "Fern"],
  ["2000trees", "2000trees"],
  ["1999", "1999"],
])("names the series of %s without the edition's year", async (name, expected) => {
  const { seriesId } = await stored(await newFestival({ name }));
  const found = await backend.services.db.select().from(series).where(eq(series.id, seriesId));
  expect(found).toMatchObject([{ name: expected }]);
});
