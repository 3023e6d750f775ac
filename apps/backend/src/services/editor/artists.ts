import type { Artist } from "@festival/shared/contract/catalog";
import type { ArtistValues } from "@festival/shared/contract/editor";
import { eq } from "drizzle-orm";
import type { Db } from "../../db/database";
import { artists } from "../../db/schema/catalog";
import { notFound } from "../../errors";
import { type ArtistRow, artistKey } from "../catalog/artist-identity";
import { addArtists, updateArtists } from "../catalog/artists";
import type { CatalogChange } from "../catalog/change";
import { alreadyThere, refuseIfStale } from "./guards";

export async function artistToEdit(db: Db, id: string): Promise<ArtistRow> {
  const [artist] = await db.select().from(artists).where(eq(artists.id, id));
  if (!artist) throw notFound("Artist");
  return artist;
}

/** Namesakes can be told apart only by their MusicBrainz ids. */
async function refuseTwin(db: Db, { name, mbid }: ArtistValues, own?: ArtistRow): Promise<void> {
  if (mbid) {
    const [holder] = await db.select().from(artists).where(eq(artists.mbid, mbid));
    if (holder && holder.id !== own?.id) throw alreadyThere("mbid", `${holder.name} has this id`);
  } else if (artistKey(name) !== own?.nameKey) {
    const namesakes = await db
      .select()
      .from(artists)
      .where(eq(artists.nameKey, artistKey(name)));
    if (namesakes.some(({ isSample }) => isSample === (own?.isSample ?? false))) {
      throw alreadyThere("name", "This artist exists. For a namesake, give their MusicBrainz id.");
    }
  }
}

export async function addArtistByHand(
  change: CatalogChange,
  values: ArtistValues,
): Promise<string> {
  await refuseTwin(change.work.db, values);
  const [id] = await addArtists(change, [values]);
  return id!;
}

export async function saveArtist(
  change: CatalogChange,
  id: string,
  values: ArtistValues,
  basedOn: Artist,
): Promise<void> {
  const artist = await artistToEdit(change.work.db, id);
  refuseIfStale("artist", artist, basedOn, values);
  await refuseTwin(change.work.db, values, artist);
  await updateArtists(change, [{ id, ...values }]);
}
