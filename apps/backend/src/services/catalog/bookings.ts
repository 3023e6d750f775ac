import { and, eq, sql } from "drizzle-orm";
import { rowsOf } from "../../db/database";
import { bookingCorrections, bookings } from "../../db/schema/catalog";
import { insertRows, isAmong } from "./bulk";
import type { CatalogChange } from "./change";

export interface LineupEntry {
  festivalId: string;
  artistId: string;
  /** Left out, it keeps the day that is stored. */
  day?: string | null;
}

/** Puts artists on lineups, with or without a set. An import skips those that an editor withdrew. */
export async function announceArtists(
  change: CatalogChange,
  entries: readonly LineupEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const { db } = change.work;
  const keyOf = (entry: LineupEntry) => `${entry.festivalId} ${entry.artistId}`;
  const festivalIds = [...new Set(entries.map(({ festivalId }) => festivalId))];
  const stored = await db.select().from(bookings).where(isAmong(bookings.festivalId, festivalIds));
  const storedByKey = new Map(stored.map((booking) => [keyOf(booking), booking]));
  const corrected = await correctedBookings(change, festivalIds);

  const rows = [...new Map(entries.map((entry) => [keyOf(entry), entry]))].flatMap(
    ([key, { festivalId, artistId, day: givenDay }]) => {
      const before = storedByKey.get(key);
      const day = givenDay === undefined ? (before?.day ?? null) : givenDay;
      if (corrected.has(key) || (before?.announced && before.day === day)) return [];
      const record = change.lineup(festivalId);
      if (!before) record.addedArtistIds.push(artistId);
      return [{ festivalId, artistId, day, announced: true }];
    },
  );
  await insertRows(
    db,
    bookings,
    rows,
    sql`on conflict (festival_id, artist_id) do update set day = excluded.day, announced = true`,
  );
  await recordCorrections(change, rows);
}

/** Takes artists off a lineup. One who has a set stays until that is cancelled. */
export async function withdrawArtists(
  change: CatalogChange,
  festivalId: string,
  artistIds: readonly string[],
): Promise<void> {
  const withdrawn = await change.work.db
    .update(bookings)
    .set({ announced: false, day: null })
    .where(
      and(
        eq(bookings.festivalId, festivalId),
        isAmong(bookings.artistId, artistIds),
        eq(bookings.announced, true),
      ),
    )
    .returning({ festivalId: bookings.festivalId, artistId: bookings.artistId });
  if (withdrawn.length > 0) change.lineup(festivalId);
  await recordCorrections(change, withdrawn);
}

/** "festivalId artistId" for each entry that this change must leave alone. */
export async function correctedBookings(
  { work, author }: CatalogChange,
  festivalIds: readonly string[],
): Promise<Set<string>> {
  if (author === "editor") return new Set();
  const rows = await work.db
    .select()
    .from(bookingCorrections)
    .where(isAmong(bookingCorrections.festivalId, festivalIds));
  return new Set(rows.map(({ festivalId, artistId }) => `${festivalId} ${artistId}`));
}

async function recordCorrections(change: CatalogChange, entries: LineupEntry[]): Promise<void> {
  if (change.author !== "editor") return;
  const rows = entries.map(({ festivalId, artistId }) => ({ festivalId, artistId }));
  await insertRows(change.work.db, bookingCorrections, rows, sql`on conflict do nothing`);
}

/** Books each artist who has a set, and drops those who have none and were never announced. */
export async function matchBookingsToSets(
  change: CatalogChange,
  festivalIds: readonly string[],
): Promise<void> {
  if (festivalIds.length === 0) return;
  const { db } = change.work;
  const ofThese = sql`festival_id = any(${sql.param(festivalIds)}::bigint[])`;
  const playing = sql`select festival_id, unnest(artist_ids) from sets where ${ofThese} and not cancelled`;
  await db.execute(
    sql`delete from bookings where (festival_id, artist_id) in (
          select festival_id, artist_id from bookings where ${ofThese} and not announced
          except ${playing})`,
  );
  const added = await rowsOf<{ festivalId: string; artistIds: string[] }>(
    db,
    sql`with added as (
          insert into bookings (festival_id, artist_id) ${playing} on conflict do nothing returning *)
        select festival_id as "festivalId", array_agg(artist_id) as "artistIds" from added group by 1`,
  );
  for (const { festivalId, artistIds } of added) {
    const record = change.festival(festivalId);
    record.addedArtistIds = record.addedArtistIds.concat(artistIds);
  }
}
