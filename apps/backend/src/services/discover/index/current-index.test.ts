import { listFestivalCities, listFestivals } from "@festival/shared/contract/discover";
import { addDays } from "@festival/shared/time/zone";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { catalogChanges } from "../../../db/schema/catalog";
import type { TestUser } from "../../../testing/backend";
import { backendForSuite } from "../../../testing/suite";
import { type CatalogChange, changeCatalog } from "../../catalog/change";
import { addFestivals, updateFestivals } from "../../catalog/festivals";
import { removeSampleCatalog } from "../../catalog/samples";
import { browseFestivals } from "../browse";
import { findCities } from "../locations";
import { indexAt } from "./current-index";

const SEED = 20270106;
const backend = backendForSuite({ now: "2027-06-15T12:00:00Z" });
const write = <Result>(task: (change: CatalogChange) => Promise<Result>) =>
  changeCatalog(backend.services, "editor", task);

const anyFields = fc
  .record({
    day: fc.option(fc.nat(120)),
    usualMonth: fc.integer({ min: 5, max: 7 }),
    city: fc.constantFrom("Köln", "Koln", "Leipzig", "Suva"),
    country: fc.constantFrom("DE", "FJ", "US"),
    lat: fc.integer({ min: 45, max: 55 }),
    genres: fc.subarray(["techno", "house", "rock", "jazz"]),
    popularity: fc.nat(3),
    cancelled: fc.boolean(),
  })
  .map(({ day, ...fields }) => ({
    ...fields,
    startDate: day === null ? null : addDays("2027-04-20", day),
    endDate: day === null ? null : addDays("2027-04-20", day + (day % 20)),
  }));
const drawn = fc.sample(fc.noBias(anyFields), { seed: SEED, numRuns: 150 });
const newFestival = (isSample = false) => ({
  ...drawn.pop()!,
  ...{ name: "Fernside", timezone: "UTC", lng: 9, source: "test", isSample },
});

const QUERIES = [
  {},
  { when: "past", genres: ["electronic"] },
  { when: "all", country: ["DE"], months: ["2027-06"], hideSamples: true },
  { lat: 50, lng: 9, radiusKm: 300, usualMonths: ["6"] },
  { city: "koln", from: "2027-06-20", to: "2027-07-20", state: ["dates"] },
] as const;

let me: TestUser;
let ids: string[];
beforeAll(async () => {
  me = await backend.signUp();
  const added = Array.from({ length: 40 }, (_, at) => newFestival(at % 10 === 0));
  ids = (await write((change) => addFestivals(change, added))).filter((_, at) => at % 10 > 0);
});

async function expectSameAsANewServer() {
  const newServer = { ...backend.services };
  for (const filter of QUERIES) {
    const query = { ...filter, counts: true, limit: 100, sort: "soonest" as const };
    expect(await me.call(listFestivals, { query })).toEqual(
      await browseFestivals(newServer, me.id, query),
    );
  }
  expect((await me.call(listFestivalCities, { query: {} })).items).toEqual(
    await findCities(newServer, me.id, { q: "", limit: 20 }),
  );
}

const editOne = (step: number) =>
  write((change) => updateFestivals(change, [{ id: ids[(step * 7) % 12]!, ...drawn.pop() }]));

test("edits are taken into the index in place, and it answers as a new one would", async () => {
  await expectSameAsANewServer();
  const index = await indexAt(backend.services, 0);
  for (let step = 0; step < 24; step++) {
    await editOne(step);
    if (step % 3 === 0) await write((change) => addFestivals(change, [newFestival()]));
    await expectSameAsANewServer();
  }
  expect(await indexAt(backend.services, 0)).toBe(index);
});

test("it is still right after festivals are deleted, or its record of changes has gone", async () => {
  await write(removeSampleCatalog);
  await expectSameAsANewServer();
  await editOne(1);
  await backend.services.db.delete(catalogChanges);
  await editOne(2);
  await expectSameAsANewServer();
});
