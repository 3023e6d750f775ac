import { login } from "@festival/shared/contract/accounts";
import { LINEUP_STATES } from "@festival/shared/contract/catalog";
import { isOnNow } from "@festival/shared/rules/festival-time";
import { progressOf } from "@festival/shared/rules/sets";
import { expect, it } from "vitest";
import { users } from "../../db/schema/accounts";
import { artists, festivals, sets } from "../../db/schema/catalog";
import { addFestival } from "../../testing/fixtures";
import { backendForSuite } from "../../testing/suite";
import { generateCatalog } from "./generate-catalog";
import { seededRandom } from "./random";
import { addSampleWorld, removeSampleWorld } from "./sample-world";

const backend = backendForSuite();

it("makes the same catalog from the same seed", () => {
  const generate = (seed) => {
    let id = 0;
    return generateCatalog({
      ...{ festivals: 30, artists: 200, timetableShare: 0.3, nowMs: Date.parse("2027-03-01") },
      random: seededRandom(seed),
      towns: [{ name: "Leipzig", country: "DE", lat: 51.3, lng: 12.4, timezone: "Europe/Berlin" }],
      takenArtistNames: new Set(),
      nextId: () => String(++id),
    });
  };
  expect(generate(1)).toEqual(generate(1));
  expect(generate(1).festivals).not.toEqual(generate(2).festivals);
});

it("adds 400 flagged editions in every state, one on now, and removes only those", async () => {
  const { services, clock } = backend;
  const { db } = services;
  const real = await addFestival(backend, { lineup: ["Oda Mint"] });
  const realAna = await backend.signUp("ana");
  const { circle, signIns } = await addSampleWorld(services);

  const samples = (await db.select().from(festivals)).filter((festival) => festival.isSample);
  expect(samples).toHaveLength(400);
  expect(new Set(samples.map((festival) => festival.state))).toEqual(new Set(LINEUP_STATES));
  expect(samples.some((festival) => festival.endsAt < clock.iso())).toBe(true);
  expect(isOnNow(circle.onNow, clock.now())).toBe(true);
  const today = (await db.select().from(sets)).filter((set) => set.festivalId === circle.onNow.id);
  expect(today.some((set) => progressOf(set, clock.now()) === "live")).toBe(true);

  const signedIn = await Promise.all(signIns.map((body) => backend.nobody.call(login, { body })));
  expect(signedIn.map(({ user }) => user.isEditor)).toEqual([false, false, true]);
  await expect(addSampleWorld(services)).rejects.toThrow("already there");

  await removeSampleWorld(services);
  expect(await db.select().from(festivals)).toMatchObject([{ id: real.id }]);
  expect(await db.select().from(artists)).toMatchObject([{ name: "Oda Mint" }]);
  expect(await db.select().from(users)).toMatchObject([{ id: realAna.id }]);
});
