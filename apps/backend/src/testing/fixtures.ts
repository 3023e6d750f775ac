import type { FestivalSet } from "@festival/shared/contract/catalog";
import { toIso } from "@festival/shared/time/zone";
import { eq, inArray } from "drizzle-orm";
import { artists, festivals, stages } from "../db/schema/catalog";
import { festivalNews } from "../db/schema/feed";
import { friendLinks, friendships } from "../db/schema/social";
import { type Services, transact } from "../services";
import { addArtists, findOrAddArtists, type NewArtist } from "../services/catalog/artists";
import { announceArtists } from "../services/catalog/bookings";
import { type CatalogChange, changeCatalog } from "../services/catalog/change";
import { addFestivals, type NewFestival } from "../services/catalog/festivals";
import { addSets } from "../services/catalog/sets";
import { addStages } from "../services/catalog/stages";

type HasServices = { services: Services };

interface SetFixture {
  artist: string;
  stage?: string;
  startsAt: string;
  endsAt: string;
  cancelled?: boolean;
}

type FestivalFixture = Partial<NewFestival> & {
  sets?: SetFixture[];
  /** Artists announced with no set time. */
  lineup?: string[];
};

const TESTIVAL = {
  name: "Testival",
  startDate: "2027-07-02",
  endDate: "2027-07-04",
  timezone: "Europe/Amsterdam",
  city: "Amsterdam",
  country: "NL",
  lat: 52.37,
  lng: 4.9,
  source: "test",
};

export async function addArtist(
  { services }: HasServices,
  name: string,
  fields?: Partial<NewArtist>,
) {
  const [id] = await changeCatalog(services, "import", (change) =>
    addArtists(change, [{ name, ...fields }]),
  );
  const [artist] = await services.db.select().from(artists).where(eq(artists.id, id!));
  return artist!;
}

async function writeFestival(
  change: CatalogChange,
  { sets: given = [], lineup = [], ...fields }: FestivalFixture,
) {
  const festivalId = (await addFestivals(change, [{ ...TESTIVAL, ...fields }]))[0]!;
  const names = [...new Set([...lineup, ...given.map((set) => set.artist)])];
  const artistIds = await findOrAddArtists(
    change,
    names.map((name) => ({ name })),
  );
  const artistIdOf = (name: string): string => artistIds[names.indexOf(name)]!;
  await announceArtists(
    change,
    lineup.map((name) => ({ festivalId, artistId: artistIdOf(name) })),
  );

  const stageNames = [...new Set(given.map(({ stage = "Main" }) => stage))];
  const stageIds = await addStages(
    change,
    stageNames.map((name) => ({ festivalId, name })),
  );
  const slots = given.map(({ artist, stage = "Main", startsAt, endsAt, cancelled = false }) => ({
    festivalId,
    stageId: stageIds[stageNames.indexOf(stage)]!,
    billing: artist,
    artistId: artistIdOf(artist),
    artistIds: [artistIdOf(artist)],
    startsAt: toIso(startsAt),
    endsAt: toIso(endsAt),
    cancelled,
  }));
  const setIds = await addSets(change, slots);
  const sets: FestivalSet[] = slots.map((slot, at) => ({ ...slot, id: setIds[at]! }));
  return { festivalId, artistIds, sets };
}

/** A festival in Amsterdam on 2–4 July 2027, unless told otherwise. Sets keep the order given. */
export async function addFestival({ services }: HasServices, fixture: FestivalFixture = {}) {
  const { db } = services;
  const { festivalId, artistIds, sets } = await changeCatalog(services, "import", (change) =>
    writeFestival(change, fixture),
  );
  // It stands for a festival that was there before the test began.
  await db.delete(festivalNews).where(eq(festivalNews.festivalId, festivalId));

  const [festival] = await db.select().from(festivals).where(eq(festivals.id, festivalId));
  const booked = await db.select().from(artists).where(inArray(artists.id, artistIds));
  return {
    ...festival!,
    stages: await db
      .select()
      .from(stages)
      .where(eq(stages.festivalId, festivalId))
      .orderBy(stages.position),
    sets,
    artists: artistIds.map((id) => booked.find((artist) => artist.id === id)!),
  };
}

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
