import type { FestivalSet } from "@festival/shared/contract/catalog";
import { hueAt } from "@festival/shared/hues";
import { festivalSpan } from "@festival/shared/rules/festival-time";
import { toIso } from "@festival/shared/time/zone";
import { eq } from "drizzle-orm";
import { artists, bookings, festivals, series, sets, stages } from "../db/schema/catalog";
import { friendLinks, friendships } from "../db/schema/social";
import { type Services, transact, type Work } from "../services";
import { raiseRevision } from "../services/catalog/revision";
import { indexNames } from "../services/search/name-index";

type HasServices = { services: Services };
type ArtistRow = typeof artists.$inferSelect;

interface SetFixture {
  artist: string;
  stage?: string;
  startsAt: string;
  endsAt: string;
  cancelled?: boolean;
}

type FestivalFixture = Partial<typeof festivals.$inferInsert> & {
  sets?: SetFixture[];
  /** Artists announced with no set time. */
  lineup?: string[];
};

async function artistNamed(work: Work, name: string, fields: Partial<ArtistRow> = {}) {
  const nameKey = name.toLowerCase();
  const [known] = await work.db.select().from(artists).where(eq(artists.nameKey, nameKey));
  if (known) return known;
  const [added] = await work.db
    .insert(artists)
    .values({ name, nameKey, updatedAt: work.now, ...fields })
    .returning();
  await indexNames(work, "artists", [added!.id]);
  return added!;
}

export const addArtist = ({ services }: HasServices, name: string, fields?: Partial<ArtistRow>) =>
  transact(services, (work) => artistNamed(work, name, fields));

/** A festival in Amsterdam on 2–4 July 2027, unless told otherwise. Sets keep the order given. */
export const addFestival = (
  { services }: HasServices,
  { sets: setFixtures = [], lineup = [], ...fields }: FestivalFixture = {},
) =>
  transact(services, async (work) => {
    const { db, now } = work;
    const given = {
      name: "Testival",
      startDate: "2027-07-02",
      endDate: "2027-07-04",
      timezone: "Europe/Amsterdam",
      city: "Amsterdam",
      country: "NL",
      lat: 52.37,
      lng: 4.9,
      source: "test",
      sourcedAt: now,
      updatedAt: now,
      ...fields,
    };
    const lastSetEnd =
      setFixtures
        .map((set) => toIso(set.endsAt))
        .sort()
        .at(-1) ?? null;
    const announced = lineup.length > 0 ? "lineup" : given.startDate ? "dates" : "undated";
    const seriesId =
      fields.seriesId ?? (await db.insert(series).values({ name: given.name }).returning())[0]!.id;
    const [festival] = await db
      .insert(festivals)
      .values({
        state: lastSetEnd ? "timetable" : announced,
        lineupVersion: lastSetEnd || lineup.length > 0 ? 1 : 0,
        ...festivalSpan(given, lastSetEnd),
        ...given,
        seriesId,
      })
      .returning();
    const festivalId = festival!.id;

    const artistsByName = new Map<string, ArtistRow>();
    for (const name of new Set([...lineup, ...setFixtures.map((set) => set.artist)])) {
      const artist = await artistNamed(work, name);
      artistsByName.set(name, artist);
      await db
        .insert(bookings)
        .values({ festivalId, artistId: artist.id, announced: lineup.includes(name) });
    }

    const stagesByName = new Map<string, typeof stages.$inferSelect>();
    const addedSets: FestivalSet[] = [];
    for (const {
      artist,
      stage: name = "Main",
      startsAt,
      endsAt,
      cancelled = false,
    } of setFixtures) {
      if (!stagesByName.has(name)) {
        const position = stagesByName.size;
        const stage = { festivalId, name, position, colorHex: hueAt(position) };
        stagesByName.set(name, (await db.insert(stages).values(stage).returning())[0]!);
      }
      const artistId = artistsByName.get(artist)!.id;
      const set = {
        festivalId,
        stageId: stagesByName.get(name)!.id,
        billing: artist,
        artistIds: [artistId],
        startsAt: toIso(startsAt),
        endsAt: toIso(endsAt),
        cancelled,
      };
      const [added] = await db.insert(sets).values(set).returning({ id: sets.id });
      addedSets.push({ ...set, artistId, id: added!.id });
    }
    await indexNames(work, "festivals", [festivalId]);
    await raiseRevision(db, [festivalId]);
    return {
      ...festival!,
      stages: [...stagesByName.values()],
      sets: addedSets,
      artists: [...artistsByName.values()],
    };
  });

/** Returns the friendship's id. */
export const befriend = ({ services }: HasServices, a: { id: string }, b: { id: string }) =>
  transact(services, async ({ db, now }) => {
    const [friendship] = await db
      .insert(friendships)
      .values({
        requesterId: a.id,
        addresseeId: b.id,
        status: "accepted",
        createdAt: now,
        respondedAt: now,
      })
      .returning();
    const friendshipId = friendship!.id;
    await db.insert(friendLinks).values([
      { userId: a.id, friendId: b.id, friendshipId },
      { userId: b.id, friendId: a.id, friendshipId },
    ]);
    return friendshipId;
  });
