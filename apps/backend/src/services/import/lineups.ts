import { bookings } from "../../db/schema/catalog";
import { artistKey, loadArtistIndex } from "../catalog/artist-identity";
import { findOrAddArtists } from "../catalog/artists";
import { announceArtists, correctedBookings } from "../catalog/bookings";
import { isAmong } from "../catalog/bulk";
import type { CatalogChange } from "../catalog/change";
import type { BilledArtist } from "./readers/sheet";
import type { Plan } from "./request";

interface Lineup {
  /** A new festival's id is empty until it is saved. */
  festival: { id: string; isSample: boolean };
  artists: BilledArtist[];
}

/** An artist who plays on several days is listed under the first. */
function distinct<Artist extends BilledArtist>(
  artists: Artist[],
  keyOf: (artist: Artist) => string,
): Artist[] {
  const byKey = new Map<string, Artist>();
  for (const artist of artists) {
    const earlier = byKey.get(keyOf(artist));
    if (!earlier || (artist.day && artist.day < (earlier.day ?? "9")))
      byKey.set(keyOf(artist), artist);
  }
  return [...byKey.values()];
}

/** For each lineup, the artists who are new to it or have a new day. The festivals are all real, or all samples. */
export async function planLineups(
  change: CatalogChange,
  lineups: Lineup[],
): Promise<{ news: (BilledArtist & { isNew: boolean })[][]; save: Plan }> {
  const { db } = change.work;
  const isSample = lineups[0]?.festival.isSample ?? false;
  const stored = lineups.filter(({ festival, artists }) => festival.id && artists.length > 0);
  const festivalIds = stored.map(({ festival }) => festival.id);
  const index = await loadArtistIndex(
    db,
    stored.flatMap(({ artists }) => artists),
    isSample,
  );
  const corrected = await correctedBookings(change, festivalIds);
  const booked = await db.select().from(bookings).where(isAmong(bookings.festivalId, festivalIds));
  const bookedByKey = new Map(booked.map((row) => [`${row.festivalId} ${row.artistId}`, row]));

  const identityOf = (artist: BilledArtist) =>
    index.find(artist)?.id ?? artist.mbid ?? `named ${artistKey(artist.name)}`;
  const news = lineups.map(({ festival, artists }) =>
    distinct(artists, identityOf).flatMap((artist) => {
      const key = `${festival.id} ${identityOf(artist)}`;
      const booking = bookedByKey.get(key);
      const isKnown = booking?.announced && (artist.day ?? booking.day) === booking.day;
      return isKnown || corrected.has(key) ? [] : { ...artist, isNew: !booking?.announced };
    }),
  );

  const save = async () => {
    const entries = news.flatMap((artists, at) =>
      artists.map((artist) => ({ ...artist, festivalId: lineups[at]!.festival.id })),
    );
    const ids = await findOrAddArtists(change, entries, { isSample });
    await announceArtists(
      change,
      entries.map(({ festivalId, day }, at) => ({ festivalId, day, artistId: ids[at]! })),
    );
  };
  return { news, save };
}
