import {
  getArtist,
  getFestival,
  listFestivalCities,
  listFestivalPoints,
  listFestivals,
  listRecommendations,
} from "@festival/shared/contract/discover";
import { isOnNow } from "@festival/shared/rules/festival-time";
import { beforeEach, describe, expect, test } from "vitest";
import { series } from "../db/schema/catalog";
import { plansOn } from "../services/discover/testing/plans";
import type { TestUser } from "../testing/backend";
import { addArtist, addFestival, befriend } from "../testing/fixtures";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite({ env: { PUBLIC_URL: "https://festivals.example" } });
const { follow, attend, pick, like } = plansOn(backend);
let me: TestUser;

beforeEach(async () => {
  backend.clock.set("2027-01-15T12:00:00Z");
  await backend.services.db.delete(series);
  me = await backend.signUp();
});

const add = (name, fields = {}) => addFestival(backend, { name, ...fields });
const dated = (startDate, endDate = startDate) => ({ startDate, endDate });
const usually = (usualMonth) => ({ startDate: null, endDate: null, usualMonth });
const list = (query = {}) => me.call(listFestivals, { query });
const names = async (query) => (await list(query)).items.map(({ name }) => name);
const setOn = (date, artist, fields = {}) => ({
  artist,
  startsAt: `${date}T18:00:00Z`,
  endsAt: `${date}T19:00:00Z`,
  ...fields,
});

describe("the list", () => {
  test("acceptance check 5: techno in July lists only matches, and no filter lists all", async () => {
    await add("Techno in July", { genres: ["techno"] });
    await add("Techno in August", { genres: ["techno"], ...dated("2027-08-06") });
    await add("Jazz in July", { genres: ["jazz"] });
    await add("Techno some July", { genres: ["techno"], ...usually(7) });

    const july = await list({
      genres: "techno",
      from: "2027-07-01",
      to: "2027-07-31",
      counts: true,
    });
    expect(july.items.map(({ name }) => name)).toEqual(["Techno in July"]);
    expect(july.counts).toMatchObject({
      genres: { techno: 1, electronic: 1, jazz: 1 },
      months: { "2027-07": 1, "2027-08": 1 },
      usualMonths: { 7: 1 },
      without: { dates: 3, genres: 2 },
    });
    expect((await list()).total).toBe(4);
  });

  test("festivals across either end of July match July, and stay listed while on", async () => {
    await add("Early", dated("2027-06-28", "2027-07-04"));
    await add("Late", dated("2027-07-30", "2027-08-02"));
    await add("Before", dated("2027-06-28", "2027-06-30"));
    expect(await names({ from: "2027-07-01", to: "2027-07-31" })).toEqual(["Early", "Late"]);
    expect(await names({ months: "2027-07" })).toEqual(["Early", "Late"]);

    backend.clock.set("2027-07-31T12:00:00Z");
    const { items } = await list();
    expect(items.map((item) => [item.name, isOnNow(item, backend.clock.now())])).toEqual([
      ["Late", true],
    ]);
  });

  test("undated festivals follow the dated, from this month on, even when the month turns", async () => {
    await add("No month", usually(null));
    await add("December", usually(12));
    await add("January", usually(1));
    await add("February", usually(2));
    await add("Dated");
    const first = await list({ limit: 2 });
    backend.clock.set("2027-02-01T00:00:01Z");
    expect(first.items.map(({ name }) => name)).toEqual(["Dated", "January"]);
    expect(await names({ cursor: first.nextCursor })).toEqual(["February", "December", "No month"]);
  });

  test("a festival added between two pages shifts none of the others", async () => {
    for (const day of [10, 11, 12]) await add(`Day ${day}`, dated(`2027-07-${day}`));
    const first = await list({ limit: 2 });
    await add("Earlier", dated("2027-07-01"));
    await add("Later", dated("2027-07-20"));
    expect(await names({ cursor: first.nextCursor })).toEqual(["Day 12", "Later"]);
  });

  test("a radius reaches across the date line, and cities match as they are typed", async () => {
    await add("Taveuni", { lat: -16.8, lng: -179.9, country: "FJ", city: "Waiyevo" });
    await add("Tromsø", { lat: 69.65, lng: 18.96, country: "NO", city: "Tromsø" });
    const circle = { lat: -16.8, lng: 179.8, radiusKm: 50 };
    expect(await names(circle)).toEqual(["Taveuni"]);
    expect(await names({ city: " tromso", country: "no" })).toEqual(["Tromsø"]);
    expect((await me.call(listFestivalPoints, { query: circle })).items).toEqual([
      { lat: -16.8, lng: -179.9, count: 1 },
    ]);
    expect((await me.call(listFestivalCities, { query: { q: "TROMS" } })).items).toEqual([
      { city: "Tromsø", country: "NO", count: 1 },
    ]);
  });

  test.each([
    [{ lat: 50 }, "lng"],
    [{ lat: 91, lng: 0, radiusKm: 1 }, "lat"],
    [{ from: "2027-08-01", to: "2027-07-01" }, "to"],
    [{ sort: "nearest" }, "homeLat"],
    [{ cursor: "page two" }, "cursor"],
  ])("%j is refused, naming %s", async (query, field) => {
    expect(await me.send(listFestivals, { query })).toMatchObject({ status: 400, body: { field } });
  });
});

describe("recommendations", () => {
  const recommended = async () => (await me.call(listRecommendations)).items;

  test("acceptance check 8: following a booked artist recommends the festival", async () => {
    const festival = await add("Nachtwerk", { lineup: ["Oda Mint"], genres: ["techno"] });
    await like(me, ["techno"]);
    expect(await recommended()).toEqual([]);

    await follow(me, festival.artists[0]);
    expect(await recommended()).toMatchObject([
      {
        festival: { id: festival.id },
        score: 4,
        followedArtists: { count: 1, names: ["Oda Mint"] },
        genres: ["techno"],
      },
    ]);
  });

  test("going to a festival that was cancelled is no history", async () => {
    await add("Nachtwerk", { genres: ["techno"] });
    await like(me, ["techno"]);
    await attend(me, await add("Called off", { ...dated("2026-07-03"), cancelled: true }));
    expect(await recommended()).toEqual([]);

    await attend(me, await add("Took place", dated("2026-07-10")));
    expect(await recommended()).toHaveLength(1);
  });

  test("an artist counts once however often they play or were seen, and ties go by date", async () => {
    const day = "2026-07-03";
    const past = await add("Last year", {
      ...dated(day),
      sets: [setOn(day, "Seen"), setOn(day, "Seen"), setOn(day, "Missed")],
    });
    await pick(me, past.sets[0]);
    await pick(me, past.sets[1]);
    await pick(me, past.sets[2], { attended: false });
    const sets = [setOn("2027-07-02", "Seen"), setOn("2027-07-03", "Seen")];
    await add("Twice", { sets });
    await add("Sooner", { ...dated("2027-05-01"), lineup: ["Seen"] });
    await add("Called off", { lineup: ["Seen"], cancelled: true });
    await add("Nothing for me", { lineup: ["Missed"] });

    expect((await recommended()).map(({ festival, score }) => [festival.name, score])).toEqual([
      ["Sooner", 2],
      ["Twice", 2],
    ]);
  });
});

test("a festival shows my friends only, its other editions and similar festivals", async () => {
  const festival = await add("Nachtwerk", { lineup: ["A", "B", "C"] });
  const { seriesId } = festival;
  const earlier = await add("Nachtwerk", { ...dated("2026-07-03"), seriesId, lineup: ["A"] });
  await add("Nachtwerk", { ...dated("2028-07-07"), seriesId, lineup: ["A", "B", "C"] });
  await add("Shares one", { lineup: ["C"] });
  await add("Shares two", { lineup: ["A", "B", "D"] });
  const [ana, stranger] = [await backend.signUp("ana"), await backend.signUp()];
  await befriend(backend, me, ana);
  await attend(ana, festival);
  await attend(stranger, festival);

  const detail = await me.call(getFestival, { params: { id: festival.id } });
  expect(detail).toMatchObject({
    friends: [{ person: { handle: "ana" }, status: "going" }],
    editions: [{ startDate: "2028-07-07" }, { id: earlier.id }],
    similar: [
      { festival: { name: "Shares two" }, sharedArtists: { count: 2, names: ["A", "B"] } },
      { festival: { name: "Shares one" } },
    ],
    publicUrl: "https://festivals.example",
  });
  expect((await me.send(getFestival, { params: { id: "999999" } })).status).toBe(404);
});

test("an artist shows coming sets and bookings, and the sets that I saw", async () => {
  const artist = await addArtist(backend, "Kilo Vera", { genres: ["house"] });
  const saw = await add("Saw", {
    ...dated("2026-07-03"),
    sets: [setOn("2026-07-03", artist.name)],
  });
  await add("Not there", { ...dated("2026-08-01"), sets: [setOn("2026-08-01", artist.name)] });
  await add("Booked", { ...dated("2027-08-06"), lineup: [artist.name] });
  await add("Timed", { sets: [setOn("2027-07-02", artist.name, { stage: "Kiln" })] });
  await pick(me, saw.sets[0]);

  expect(await me.call(getArtist, { params: { id: artist.id } })).toMatchObject({
    artist: { name: "Kilo Vera", genres: ["house"] },
    coming: [
      { festival: { name: "Timed" }, sets: [{ stageName: "Kiln", artistIds: [artist.id] }] },
      { festival: { name: "Booked" }, sets: [] },
    ],
    seen: [{ festival: { name: "Saw" }, sets: [{ id: saw.sets[0].id }] }],
  });
});
