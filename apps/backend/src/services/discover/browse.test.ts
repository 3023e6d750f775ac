import { LINEUP_STATES } from "@festival/shared/contract/catalog";
import {
  FESTIVAL_SORTS,
  listFestivals,
  listRecommendations,
} from "@festival/shared/contract/discover";
import { addDays } from "@festival/shared/time/zone";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import type { TestUser } from "../../testing/backend";
import { addArtist, addFestival, befriend } from "../../testing/fixtures";
import { backendForSuite } from "../../testing/suite";
import { bruteForce } from "./testing/brute-force";
import { plansOn } from "./testing/plans";

const SEED = 20270709;
const NOW = "2027-06-15T15:30:00Z";
const MONTHS = ["2027-04", "2027-05", "2027-06", "2027-07", "2027-08", "2027-09"];
const GENRES = ["electronic", "techno", "house", "rock", "indie", "jazz", "blues"];
const ARTISTS = ["Ada", "Bo", "Cy", "Di", "Eno", "Flo", "Gus", "Hal", "Ivy", "Jo"];
const FOLLOWED = ["Ada", "Bo"];
const SEEN = ["Bo", "Cy"];
const MY_GENRES = ["electronic", "indie", "techno"];
const PLACES = [
  { city: "Leipzig", country: "DE", lat: 51.34, lng: 12.37, timezone: "Europe/Berlin" },
  { city: "Berlin", country: "DE", lat: 52.52, lng: 13.4, timezone: "Europe/Berlin" },
  { city: "Berlin", country: "US", lat: 44.47, lng: -71.19, timezone: "America/New_York" },
  { city: "Suva", country: "FJ", lat: -18.14, lng: 178.44, timezone: "Pacific/Fiji" },
  { city: "Neiafu", country: "TO", lat: -18.65, lng: -173.98, timezone: "Pacific/Tongatapu" },
  { city: "Longyearbyen", country: "SJ", lat: 78.22, lng: 15.63, timezone: "Europe/Oslo" },
];

const backend = backendForSuite({ now: NOW });
const { follow, attend, pick, like } = plansOn(backend);
let me: TestUser;
let model: ReturnType<typeof bruteForce>;

const some = (values, maxLength = 3) => fc.subarray([...values], { minLength: 1, maxLength });
const sometimes = (arbitrary, oneIn = 3) =>
  fc
    .tuple(fc.noBias(fc.nat(oneIn - 1)), arbitrary)
    .map(([roll, value]) => (roll ? undefined : value));
const date = fc.nat(150).map((days) => addDays("2027-04-10", days));
const place = fc.constantFrom(...PLACES);
const status = fc.constantFrom("going", "interested", null, undefined, undefined, undefined);

const festivalPlan = fc.record({
  place,
  shift: fc.nat(20),
  startDate: fc.option(date, { freq: 4 }),
  days: fc.nat(12),
  usualMonth: fc.option(fc.integer({ min: 4, max: 8 })),
  genres: fc.subarray(GENRES, { maxLength: 3 }),
  lineup: sometimes(some(ARTISTS, 4), 2),
  hasTimes: fc.boolean(),
  popularity: fc.nat(2),
  isSample: fc.boolean(),
  cancelled: sometimes(fc.constant(true), 10),
  statuses: fc.tuple(status, status, status),
});

beforeAll(async () => {
  // Festivals are planned before any has ended, as people would.
  backend.clock.set("2027-01-01T00:00:00Z");
  me = await backend.signUp();
  const others = [await backend.signUp(), await backend.signUp(), await backend.signUp()];
  for (const friend of others.slice(0, 2)) await befriend(backend, me, friend);
  await like(me, MY_GENRES);
  for (const name of FOLLOWED) await follow(me, await addArtist(backend, name));
  await follow(me, await addArtist(backend, "Di"), false);

  const setsOf = (artists, day) =>
    artists.map((artist) => ({ artist, startsAt: `${day}T08:00Z`, endsAt: `${day}T09:00Z` }));
  const withTies = (festival, lineup, friends) => ({
    ...festival,
    friends,
    followed: lineup.filter((name) => FOLLOWED.includes(name)).length,
    seen: lineup.filter((name) => SEEN.includes(name)).length,
  });
  const day = "2027-04-02";
  const visited = await addFestival(backend, {
    startDate: day,
    endDate: day,
    sets: setsOf(SEEN, day),
  });
  for (const set of visited.sets) await pick(me, set);
  const festivals = [withTies(visited, SEEN, 0)];

  const plans = fc.sample(fc.noBias(festivalPlan), { seed: SEED, numRuns: 130 });
  for (const { place, shift, days, lineup = [], hasTimes, statuses, ...fields } of plans) {
    const { startDate } = fields;
    const festival = await addFestival(backend, {
      ...place,
      ...fields,
      lat: place.lat + shift / 10,
      endDate: startDate && addDays(startDate, days),
      ...(startDate && hasTimes ? { sets: setsOf(lineup, startDate) } : { lineup }),
    });
    for (const [who, status] of statuses.entries()) {
      if (status !== undefined) await attend(others[who], festival, status);
    }
    const friends = statuses.slice(0, 2).filter((status) => status === "going").length;
    festivals.push(withTies(festival, lineup, friends));
  }
  backend.clock.set(NOW);
  model = bruteForce({ festivals, nowMs: Date.parse(NOW), myGenres: MY_GENRES, months: MONTHS });
});

const anyQuery = fc
  .record({
    genres: sometimes(some(GENRES)),
    country: sometimes(some(["DE", "US", "FJ", "TO"]), 4),
    city: sometimes(fc.constantFrom("Berlin", "Suva"), 8),
    circle: sometimes(fc.record({ place, radiusKm: fc.constantFrom(60, 200, 900, 7000, 20_040) })),
    from: sometimes(date, 5),
    to: sometimes(date, 5),
    months: sometimes(some(MONTHS), 5),
    usualMonths: sometimes(some(["5", "6", "7"]), 10),
    when: fc.constantFrom(undefined, "upcoming", "past", "all"),
    state: sometimes(some(LINEUP_STATES), 5),
    friendsGoing: sometimes(fc.constant(true), 5),
    followedArtists: sometimes(fc.constant(true), 5),
    hideSamples: sometimes(fc.constant(true), 5),
    sort: fc.constantFrom(...FESTIVAL_SORTS),
    home: place,
    limit: fc.integer({ min: 3, max: 30 }),
  })
  .filter(({ from, to }) => !from || !to || from <= to)
  .map(({ circle, home, ...query }) => ({
    ...query,
    ...(circle && { lat: circle.place.lat, lng: circle.place.lng, radiusKm: circle.radiusKm }),
    // Off the grid of the festivals, so that no two different places are equally far.
    homeLat: home.lat + 0.0123,
    homeLng: home.lng + 0.0456,
  }));

test("any filters, sort and page size give what brute force gives, counts included", async () => {
  let listed = 0;
  const holds = async (query) => {
    const expected = model.sorted(query);
    let page = await me.call(listFestivals, { query: { ...query, counts: true } });
    expect(page.counts).toEqual(model.counts(query));
    const cards = [...page.items];
    while (page.nextCursor) {
      page = await me.call(listFestivals, { query: { ...query, cursor: page.nextCursor } });
      cards.push(...page.items);
    }
    expect(page.total).toBe(expected.length);
    expect(
      cards.map((card) => [card.id, card.friendsGoing.count, card.followedArtists.count]),
    ).toEqual(expected.map(({ id, friends, followed }) => [id, friends, followed]));
    listed += cards.length;
  };
  await fc.assert(fc.asyncProperty(fc.noBias(anyQuery), holds), { seed: SEED, numRuns: 250 });
  expect(listed).toBeGreaterThan(2000);
});

test("recommendations are the ten best scores that brute force gives", async () => {
  const best = model.sorted({ sort: "match" }).filter(({ cancelled }) => !cancelled);
  const { items } = await me.call(listRecommendations);
  expect(items.map(({ festival, score }) => [festival.id, score])).toEqual(
    best.slice(0, 10).map((festival) => [festival.id, model.scoreOf(festival)]),
  );
});
