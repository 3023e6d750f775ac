import { sql } from "drizzle-orm";
import { rowsOf } from "../../db/database";
import { artists } from "../../db/schema/catalog";
import { type ArtistIdentity, type ArtistRow, artistKey, loadArtistIndex } from "./artist-identity";
import { insertRows, isAmong, reserveIds, updateRows } from "./bulk";
import type { CatalogChange } from "./change";
import { applyPatches, stampAfter } from "./corrections";

type ArtistFields = Pick<ArtistRow, "name" | "mbid" | "genres" | "aliases" | "popularity">;
export type NewArtist = Partial<ArtistFields> & { name: string; isSample?: boolean };
export type ArtistPatch = Partial<ArtistFields> & { id: string };

/** The row that `addArtists` stores, but for its id. */
export const draftArtist = (artist: NewArtist, now: string): ArtistRow => ({
  id: "",
  name: artist.name,
  nameKey: artistKey(artist.name),
  importedKey: null,
  mbid: artist.mbid ?? null,
  genres: artist.genres ?? [],
  aliases: artist.aliases ?? [],
  isSample: artist.isSample ?? false,
  popularity: artist.popularity ?? 0,
  editedFields: [],
  updatedAt: now,
});

/** Adds without looking for namesakes. Returns the ids in order. */
export async function addArtists(
  change: CatalogChange,
  added: readonly NewArtist[],
): Promise<string[]> {
  const { db, now } = change.work;
  const ids = await reserveIds(db, artists, added.length);
  const rows = added.map((artist, at) => ({ ...draftArtist(artist, now), id: ids[at]! }));
  await insertRows(db, artists, rows);
  for (const id of ids) change.namesToIndex.artists.add(id);
  change.wroteElsewhere ||= ids.length > 0;
  return ids;
}

export async function updateArtists(
  change: CatalogChange,
  patches: readonly ArtistPatch[],
): Promise<void> {
  if (patches.length === 0) return;
  const { db, nowMs } = change.work;
  const ids = patches.map(({ id }) => id);
  const rows = await db.select().from(artists).where(isAmong(artists.id, ids));
  const updates = applyPatches("Artist", rows, patches, change.author);
  if (updates.length === 0) return;
  for (const { before, after } of updates) {
    after.nameKey = artistKey(after.name);
    if (after.nameKey !== before.nameKey) after.importedKey ??= before.nameKey;
    after.updatedAt = stampAfter(before.updatedAt, nowMs);
    change.namesToIndex.artists.add(after.id);
  }
  const updated = updates.map(({ after }) => after);
  await updateRows(db, artists, updated);
  change.wroteElsewhere = true;

  // A download carries its artists, those whose only set is cancelled too.
  const updatedIds = sql`${sql.param(updated.map(({ id }) => id))}::bigint[]`;
  const carriers = await rowsOf<{ id: string }>(
    db,
    sql`select festival_id as id from bookings where artist_id = any(${updatedIds})
        union select festival_id from sets where cancelled and artist_ids && ${updatedIds}`,
  );
  for (const { id } of carriers) change.lineup(id);
}

/** The id of each artist, in order, adding those that the catalog lacks. */
export async function findOrAddArtists(
  change: CatalogChange,
  wanted: readonly ArtistIdentity[],
  { isSample = false } = {},
): Promise<string[]> {
  const index = await loadArtistIndex(change.work.db, wanted, isSample);
  const drafts: ArtistRow[] = [];
  const identified: ArtistPatch[] = [];
  const found = wanted.map(({ name, mbid }) => {
    const known = index.find({ name, mbid });
    const artist = known ?? draftArtist({ name, mbid, isSample }, change.work.now);
    if (!known) drafts.push(artist);
    if (mbid && !artist.mbid) {
      artist.mbid = mbid;
      if (artist.id) identified.push({ id: artist.id, mbid });
    }
    if (!known || mbid) index.add(artist);
    return artist;
  });
  const ids = await addArtists(change, drafts);
  for (const [at, draft] of drafts.entries()) draft.id = ids[at]!;
  await updateArtists(change, identified);
  return found.map(({ id }) => id);
}
