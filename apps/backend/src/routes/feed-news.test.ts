import { putFollow } from "@festival/shared/contract/plans";
import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { bookings, festivals, sets } from "../db/schema/catalog";
import { festivalNews } from "../db/schema/feed";
import { transact } from "../services";
import { announceCatalogChanges } from "../services/feed/catalog-news";
import { circleOn, noticesOf, slot } from "../testing/feed";
import { addArtist, addFestival } from "../testing/fixtures";
import { actionsOn, cardsOf } from "../testing/social";
import { backendForSuite } from "../testing/suite";

const backend = backendForSuite();
const { attend, pick, stamp } = actionsOn(backend);

beforeEach(() => backend.clock.set("2027-01-10T12:00Z"));

const follow = (user, { id }, following = true) =>
  user.call(putFollow, { params: { id }, body: { following, updatedAt: stamp() } });

const changeTo = (festival, previous, more = {}) => ({
  festivalId: festival.id,
  previous: previous && { state: previous, cancelled: false, datesConfirmed: true },
  addedArtistIds: [],
  movedSetIds: [],
  cancelledSetIds: [],
  lineupChanged: true,
  ...more,
});
const announce = (...changes) =>
  transact(backend.services, (work) => announceCatalogChanges(work, changes));
const update = (table, { id }, fields) =>
  backend.services.db.update(table).set(fields).where(eq(table.id, id));

test("reaches those interested and those who follow an artist, one headline at a time", async () => {
  const [keen, fan, other] = [
    await backend.signUp(),
    await backend.signUp(),
    await backend.signUp(),
  ];
  const festival = await addFestival(backend, { lineup: ["Oda Mint", "Kilo Vera"] });
  await attend(keen, festival, "interested");
  await follow(fan, festival.artists[0]);

  await announce(changeTo(festival, "dates"));
  expect(await cardsOf(keen)).toMatchObject([
    { topic: "lineup", artistCount: 2, followedCount: 0 },
  ]);
  expect(await cardsOf(fan)).toMatchObject([{ followedArtists: [{ name: "Oda Mint" }] }]);
  expect(await cardsOf(other)).toEqual([]);

  await update(festivals, festival, { state: "timetable" });
  await announce(changeTo(festival, "lineup"));
  expect(await cardsOf(keen)).toMatchObject([{ topic: "timetable" }]);
  await follow(fan, festival.artists[0], false);
  expect(await cardsOf(fan)).toEqual([]);

  await update(festivals, festival, { cancelled: true });
  await announce(changeTo(festival, "timetable"));
  expect(await cardsOf(keen)).toMatchObject([{ topic: "cancelled" }]);
});

test("an artist who joins a lineup later is news to their followers alone", async () => {
  const [keen, fan] = [await backend.signUp(), await backend.signUp()];
  const festival = await addFestival(backend, { lineup: ["First Wave"] });
  const artist = await addArtist(backend, "Second Wave");
  await attend(keen, festival, "going");
  await follow(keen, festival.artists[0]);
  await follow(fan, artist);
  await backend.services.db
    .insert(bookings)
    .values({ festivalId: festival.id, artistId: artist.id });
  await announce(changeTo(festival, "lineup", { addedArtistIds: [artist.id] }));
  expect(await cardsOf(fan)).toMatchObject([{ topic: "artists", artistCount: 1 }]);
  expect(await cardsOf(keen)).toEqual([]);
});

test("my festival's news is found under a pile of other festivals' news", async () => {
  const [keen, fan] = [await backend.signUp(), await backend.signUp()];
  const festival = await addFestival(backend, { lineup: ["Buried Deep"] });
  await attend(keen, festival, "going");
  await follow(fan, festival.artists[0]);
  await announce(changeTo(festival, "dates"));
  const other = await addFestival(backend);
  const noise = { festivalId: other.id, topic: "dates", forFollowers: true, at: stamp() };
  await backend.services.db.insert(festivalNews).values(Array(100).fill(noise));
  for (const reader of [keen, fan]) {
    expect(await cardsOf(reader)).toMatchObject([{ festival: { id: festival.id } }]);
  }
});

test("a bulk import and old editions do not flood a follower's feed", async () => {
  const fan = await backend.signUp();
  const added = [];
  for (let count = 0; count < 21; count++)
    added.push(await addFestival(backend, { lineup: ["Everywhere"] }));
  const old = await addFestival(backend, {
    lineup: ["Everywhere"],
    startDate: "2019-07-02",
    endDate: "2019-07-04",
  });
  await follow(fan, old.artists[0]);
  await attend(fan, added[3], "going");
  await announce(...added.map((festival) => changeTo(festival, "dates")));
  await announce(changeTo(old, "dates"));
  expect(await cardsOf(fan)).toMatchObject([{ festival: { id: added[3].id } }]);
});

test("people whose sets moved or were cancelled are told once, and cards leave the set out", async () => {
  const { me, friend } = await circleOn(backend);
  const festival = await addFestival(backend, { sets: [slot(0), slot(2), slot(4)] });
  const [moved, cancelled, untouched] = festival.sets;
  for (const set of festival.sets) await pick(friend, set);
  await pick(me, untouched);
  await pick(me, moved, { removed: true });
  await update(sets, cancelled, { cancelled: true });
  const change = changeTo(festival, "timetable", {
    movedSetIds: [moved.id],
    cancelledSetIds: [cancelled.id],
  });
  await announce(change);
  await announce(change);

  expect(await noticesOf(me)).toEqual([]);
  expect(await noticesOf(friend)).toMatchObject([
    {
      kind: "sets.changed",
      changes: [
        { setId: moved.id, change: "moved" },
        { setId: cancelled.id, change: "cancelled" },
      ],
    },
  ]);
  expect(await cardsOf(me, { kinds: ["schedule"] })).toMatchObject([{ setCount: 2 }]);
  backend.clock.set("2027-07-06");
  await backend.runJobs();
  const recaps = await cardsOf(friend, { kinds: ["recap"] });
  expect(recaps.find((card) => card.person.id === friend.id).setCount).toBe(2);
});
