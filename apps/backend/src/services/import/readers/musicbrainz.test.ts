import { asc, eq } from "drizzle-orm";
import { beforeEach, describe, expect, it } from "vitest";
import { artists, bookings, festivals, series } from "../../../db/schema/catalog";
import { importTools } from "../../../testing/imports";
import { backendForSuite } from "../../../testing/suite";

const backend = backendForSuite({ now: "2027-01-10T12:00:00Z" });
const { importText } = importTools(backend);
const all = (table = festivals) => backend.services.db.select().from(table).orderBy(asc(table.id));

beforeEach(async () => {
  await backend.services.db.delete(series);
  await backend.services.db.delete(artists);
});

describe("MusicBrainz's event dump", () => {
  const mbid = (number) => `${String(number).padStart(8, "0")}-0000-4000-8000-000000000000`;
  const link = (type, direction, target, entity, attributes = []) => ({
    type,
    direction,
    "target-type": target,
    [target]: entity,
    attributes,
    begin: null,
    end: null,
    ended: false,
  });
  const event = (number, name, [begin, end], relations, type = "Festival") =>
    JSON.stringify({
      id: mbid(number),
      name,
      type,
      cancelled: false,
      time: "",
      setlist: "",
      "life-span": { begin, end, ended: true },
      aliases: [],
      tags: [{ name: "rock", count: 1 }],
      genres: [{ name: "rock" }],
      relations,
    });
  const partOf = (number) => link("parts", "backward", "event", { id: mbid(number), name: "" });
  const plays = (number, name, attributes) =>
    link("main performer", "backward", "artist", { id: mbid(number), name }, attributes);
  const heldAt = (name, coordinates, address = "") =>
    link("held at", "forward", "place", { name, address, coordinates, area: { name: "Zeist" } });
  const inSeries = link("part of", "backward", "series", {
    id: mbid(90),
    name: "Fernside",
    type: "Festival",
  });
  const dump = [
    event(
      3,
      "Fernside 12, Day 2: Tent",
      ["2025-07-12", "2025-07-12"],
      [
        partOf(2),
        heldAt("Tent", { latitude: 52.09, longitude: 5.12 }),
        plays(51, "Ash"),
        plays(52, "Elm", ["cancelled"]),
      ],
    ),
    event(
      1,
      "Fernside 12",
      ["2025-07-11", "2025-07-13"],
      [
        inSeries,
        plays(51, "Ash"),
        plays(53, "Oak"),
        link("parts", "forward", "event", { id: mbid(2), name: "" }),
      ],
    ),
    event(2, "Fernside 12, Day 2", ["2025-07-12", "2025-07-12"], [partOf(1)]),
    event(4, "Ash at the Barn", ["2025-01-01", "2025-01-01"], [plays(51, "Ash")], "Concert"),
    event(
      5,
      "Fernside 13",
      ["2026-07-10", null],
      [inSeries, heldAt("Park", null, "Laan 1, Zeist, Netherlands")],
    ),
    event(6, "Fernside 1", ["2014", "2014"], [inSeries]),
    '{"type": "Festival", "name":',
  ].join("\n");

  it("gives one edition for a festival's days and stages, with no tags", async () => {
    const { skipped } = await importText("festivals", dump);
    const rows = await all();
    expect(rows).toMatchObject([
      {
        name: "Fernside 12",
        city: "Utrecht",
        venueName: null,
        endDate: "2025-07-13",
        genres: [],
        source: "MusicBrainz",
        state: "lineup",
      },
      { name: "Fernside 13", city: "Zeist", venueName: "Park", seriesId: rows[0].seriesId },
    ]);
    const lineup = await backend.services.db
      .select({ name: artists.name, mbid: artists.mbid, day: bookings.day })
      .from(bookings)
      .innerJoin(artists, eq(artists.id, bookings.artistId))
      .orderBy(artists.name);
    expect(lineup).toEqual([
      { name: "Ash", mbid: mbid(51), day: "2025-07-12" },
      { name: "Oak", mbid: mbid(53), day: null },
    ]);
    expect(skipped.map(({ line }) => line)).toEqual([6, 7]);
    expect((await importText("festivals", dump)).counts).toMatchObject({ unchanged: 2 });
  });
});
