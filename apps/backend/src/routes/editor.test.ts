import { getArtist } from "@festival/shared/contract/discover";
import * as contract from "@festival/shared/contract/editor";
import { downloadFestival } from "@festival/shared/contract/plans";
import { search } from "@festival/shared/contract/search";
import { slotOf } from "@festival/shared/rules/set-slot";
import { eq } from "drizzle-orm";
import { beforeAll, describe, expect, it } from "vitest";
import { users } from "../db/schema/accounts";
import { festivals } from "../db/schema/catalog";
import { STARTER_SOURCE } from "../services/catalog/sources";
import type { TestUser } from "../testing/backend";
import { addArtist, addFestival } from "../testing/fixtures";
import { backendForSuite } from "../testing/suite";
import { editorRoutes } from "./editor";

const backend = backendForSuite({ now: "2027-01-15T12:00Z" });
let editor: TestUser;
beforeAll(async () => {
  editor = await backend.signUp();
  await backend.services.db.update(users).set({ isEditor: true }).where(eq(users.id, editor.id));
});

const TYPED = {
  name: " Nachtwerk ",
  startDate: "2027-07-09",
  endDate: "2027-07-11",
  datesConfirmed: true,
  usualMonth: "",
  venueName: "",
  city: "Leipzig",
  country: "germany",
  lat: "",
  lng: "",
  timezone: "",
  dayStartHour: "6",
  genres: ["techno"],
  aliases: "NW; Night Works;",
  website: "",
  cancelled: false,
};
const ODA = { artist: "Oda Mint", startsAt: "2027-07-02T19:00Z", endsAt: "2027-07-02T20:00Z" };

const read = (id) => editor.call(downloadFestival, { params: { id } });
async function refusal(endpoint, input) {
  const { status, body } = await editor.send(endpoint, input);
  return `${status} ${body.field}`;
}
const setEdit = (festival, set, change) => ({
  params: { id: set.id },
  body: { values: { ...set, ...slotOf(set, festival), ...change }, basedOn: set },
});

it("refuses every call from someone who is not an editor", async () => {
  const user = await backend.signUp();
  const input = { params: { id: "1", artistId: "1" }, body: {} };
  for (const { endpoint } of editorRoutes) {
    expect((await user.send(endpoint, input)).status, endpoint.path).toBe(403);
    expect((await backend.nobody.send(endpoint, input)).status, endpoint.path).toBe(401);
  }
});

describe("festivals", () => {
  it("adds one as typed, placed by its city and findable, and its next edition", async () => {
    const { id } = await editor.call(contract.createFestival, { body: { values: TYPED } });
    const { festival } = await read(id);
    expect(festival).toMatchObject({
      name: "Nachtwerk",
      country: "DE",
      timezone: "Europe/Berlin",
      lat: expect.closeTo(51.3, 0),
      aliases: ["NW", "Night Works"],
      state: "dates",
    });
    const found = await editor.call(search, { query: { q: "night works" } });
    expect(found.festivals.map((each) => each.id)).toEqual([id]);
    expect(await refusal(contract.createFestival, { body: { values: TYPED } })).toBe(
      "409 values.name",
    );

    const values = { ...TYPED, startDate: "", endDate: "", usualMonth: "7" };
    const { seriesId } = festival;
    const next = await editor.call(contract.createFestival, { body: { values, seriesId } });
    expect((await read(next.id)).festival).toMatchObject({ seriesId, state: "undated" });
  });

  it.each([
    [{ endDate: "2027-07-01" }, "endDate"],
    [{ endDate: "" }, "endDate"],
    [{ startDate: "9 July" }, "startDate"],
    [{ country: "Atlantis" }, "country"],
    [{ city: "Nowherethorpe" }, "lat"],
    [{ lat: "north", lng: "5" }, "lat"],
    [{ timezone: "Mars/Olympus" }, "timezone"],
    [{ dayStartHour: "" }, "dayStartHour"],
    [{ website: "javascript:alert(1)" }, "website"],
  ])("names the field at fault in %o", async (fault, field) => {
    const values = { ...TYPED, name: "Faulty", ...fault };
    expect(await refusal(contract.createFestival, { body: { values } })).toBe(
      `400 values.${field}`,
    );
  });

  it("refuses a save over someone else's newer edit, but not over a change to a stage", async () => {
    const { id } = await addFestival(backend);
    const { festival: basedOn } = await read(id);
    const edit = (change) => ({
      params: { id },
      body: { values: { ...basedOn, ...change }, basedOn },
    });
    const stage = { name: "Kiln", colorHex: "#a78bfa" };
    await editor.call(contract.createStage, { params: { id }, body: { values: stage } });

    await editor.call(contract.editFestival, edit({ venueName: "The Docks" }));
    expect(await refusal(contract.editFestival, edit({ name: "Renamed" }))).toBe("409 basedOn");
    expect((await read(id)).festival).toMatchObject({ name: "Testival", venueName: "The Docks" });
  });

  it("stops calling a starter festival unverified once its dates are confirmed", async () => {
    const { id } = await addFestival(backend);
    const unverified = { source: STARTER_SOURCE, datesConfirmed: false };
    await backend.services.db.update(festivals).set(unverified).where(eq(festivals.id, id));
    async function sourceAfter(change) {
      const { festival: basedOn } = await read(id);
      const body = { values: { ...TYPED, ...change }, basedOn };
      await editor.call(contract.editFestival, { params: { id }, body });
      return (await read(id)).festival.source;
    }
    expect(await sourceAfter({ datesConfirmed: false })).toBe(STARTER_SOURCE);
    expect(await sourceAfter({ datesConfirmed: true })).toBe("editor");
  });
});

describe("sets", () => {
  it("takes festival time, with the small hours in the night, and links the artists", async () => {
    const { id, stages } = await addFestival(backend, { sets: [ODA] });
    const slot = { stageId: stages[0].id, day: "2027-07-02", start: "1.30", end: "0300" };
    const values = { ...slot, billing: "Kilo Vera b2b Juno Reyes", cancelled: false };
    const add = (change) => ({ params: { id }, body: { values: { ...values, ...change } } });
    await editor.call(contract.createSet, add());
    const { festival, sets } = await read(id);
    expect(sets[1]).toMatchObject({
      startsAt: "2027-07-02T23:30:00.000Z",
      endsAt: "2027-07-03T01:00:00.000Z",
    });
    expect(sets[1].artistIds).toHaveLength(2);
    expect(festival.lineupVersion).toBe(2);

    expect(await refusal(contract.createSet, add())).toBe("409 values.billing");
    expect(await refusal(contract.createSet, add({ end: "01:30" }))).toBe("400 values.end");
    expect(await refusal(contract.createSet, add({ day: "2026-07-02" }))).toBe("400 values.day");
    expect(await refusal(contract.createSet, add({ stageId: "999" }))).toBe("400 stageId");
  });

  it("moves and cancels a set under its id, and refuses a stale save", async () => {
    const festival = await addFestival(backend, { sets: [ODA] });
    const [set] = festival.sets;
    await editor.call(contract.editSet, setEdit(festival, set, { start: "23:30", end: "00:30" }));
    expect(await refusal(contract.editSet, setEdit(festival, set, { cancelled: true }))).toBe(
      "409 basedOn",
    );
    const [moved] = (await read(festival.id)).sets;
    await editor.call(contract.editSet, setEdit(festival, moved, { cancelled: true }));
    expect((await read(festival.id)).sets).toMatchObject([
      { id: set.id, endsAt: "2027-07-02T22:30:00.000Z", cancelled: true },
    ]);
  });

  it("leaves a set in a repeated hour where it is when only its name changes", async () => {
    const times = { startsAt: "2027-10-31T01:15:00.000Z", endsAt: "2027-10-31T01:45:00.000Z" };
    const festival = await addFestival(backend, { sets: [{ artist: "TBA", ...times }] });
    await editor.call(contract.editSet, setEdit(festival, festival.sets[0], { billing: "Low" }));
    expect((await read(festival.id)).sets).toMatchObject([{ billing: "Low", ...times }]);
  });
});

it("renames a stage, and deletes only an empty one", async () => {
  const { id } = await addFestival(backend, { sets: [ODA] });
  const [main] = (await read(id)).stages;
  const rename = (name) => ({ params: main, body: { values: { ...main, name }, basedOn: main } });
  const values = { name: "Dock", colorHex: "#4CA7E8" };
  const dock = await editor.call(contract.createStage, { params: { id }, body: { values } });
  expect(await refusal(contract.editStage, rename("dock"))).toBe("409 values.name");
  await editor.call(contract.editStage, rename("Kiln"));
  expect(await refusal(contract.editStage, rename("Oven"))).toBe("409 basedOn");
  expect((await editor.send(contract.deleteStage, { params: main })).status).toBe(409);
  await editor.call(contract.deleteStage, { params: dock });
  expect((await read(id)).stages).toMatchObject([{ name: "Kiln" }]);
});

it("adds and edits artists, and keeps namesakes apart by their MusicBrainz id", async () => {
  const values = { name: "Jade Fontaine", mbid: "", genres: [], aliases: [] };
  const params = await editor.call(contract.createArtist, { body: { values } });
  const namesake = { ...values, name: "jade fontaine" };
  expect(await refusal(contract.createArtist, { body: { values: namesake } })).toBe(
    "409 values.name",
  );
  const mbid = "5b11f4ce-a62d-471e-81fc-a69a8278c7da";
  await editor.call(contract.createArtist, { body: { values: { ...namesake, mbid } } });

  const { artist: basedOn } = await editor.call(getArtist, { params });
  const edit = (change) => ({ params, body: { values: { ...values, ...change }, basedOn } });
  expect(await refusal(contract.editArtist, edit({ mbid }))).toBe("409 values.mbid");
  await editor.call(contract.editArtist, edit({ genres: ["jazz"] }));
  expect(await refusal(contract.editArtist, edit({ name: "Jade" }))).toBe("409 basedOn");
  expect((await editor.call(getArtist, { params })).artist.genres).toEqual(["jazz"]);
});

it("puts artists on a lineup and takes them off, unless they have a set", async () => {
  const { id, artists } = await addFestival(backend, { sets: [ODA] });
  const params = { id, artistId: (await addArtist(backend, "Pale Harbour")).id };
  const put = { params, body: { values: { day: "2027-07-03" }, basedOn: null } };
  await editor.call(contract.putBooking, put);
  expect((await read(id)).bookings).toContainEqual({
    artistId: params.artistId,
    day: "2027-07-03",
  });
  expect(await refusal(contract.putBooking, put)).toBe("409 basedOn");

  const sample = await addArtist(backend, "Made Up", { isSample: true });
  const mixed = await editor.send(contract.putBooking, {
    ...put,
    params: { id, artistId: sample.id },
  });
  expect(mixed.status).toBe(409);

  const playing = { id, artistId: artists[0].id };
  expect((await editor.send(contract.deleteBooking, { params: playing })).status).toBe(409);
  await editor.call(contract.deleteBooking, { params });
  expect((await read(id)).bookings).toMatchObject([{ artistId: playing.artistId }]);
});
