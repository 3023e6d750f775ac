import { createHmac } from "node:crypto";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import type { Db } from "../../db/database";
import { hotQuery } from "../../db/hot-query";
import { photos } from "../../db/schema/posts";
import { notFound, Refusal } from "../../errors";
import { type Services, transact, type Work } from "../../services";
import { seesPhoto } from "../friends/visibility";
import type { MediaStore } from "./media-store";
import { photoIdIn, photoUrlOf, photoUrlSql } from "./photo-url";

const SIZES = ["full", "thumbnail"] as const;
type PhotoSize = (typeof SIZES)[number];

const fileName = (id: string, size: PhotoSize): string => `${id}-${size}.jpg`;
const filesOf = (rows: { id: string }[]): string[] =>
  rows.flatMap(({ id }) => SIZES.map((size) => fileName(id, size)));

/** A version 8 UUID. Keyed, so that holding a picture does not tell whether someone uploaded it. */
function idOfUpload(secret: string, ownerId: string, bytes: Buffer): string {
  const hex = createHmac("sha256", secret).update(ownerId).update(bytes).digest("hex");
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** The disk, the user's quota or the file's size has reached its limit. */
const NO_ROOM = new Set(["ENOSPC", "EDQUOT", "EFBIG"]);

async function saveFiles(
  { media, log }: Services,
  id: string,
  files: Record<PhotoSize, Buffer>,
): Promise<void> {
  try {
    for (const size of SIZES) await media.save(fileName(id, size), files[size]);
  } catch (error) {
    await media.remove(fileName(id, "full"));
    const { code = "" } = error as NodeJS.ErrnoException;
    if (!NO_ROOM.has(code)) throw error;
    log.error({ code }, "the media folder is full");
    throw new Refusal("storage_full", "The server has no room for photos. Try again later.");
  }
}

const hasFiles = async (media: MediaStore, id: string): Promise<boolean> =>
  (await Promise.all(filesOf([{ id }]).map((name) => media.has(name)))).every(Boolean);

/** Returns the photo's URL, which is the same whenever this person sends these bytes. */
export async function storePhoto(
  services: Services,
  ownerId: string,
  bytes: Buffer,
): Promise<string> {
  const id = idOfUpload(services.secret, ownerId, bytes);
  const known = await transact(services, ({ db, now }) =>
    db.update(photos).set({ uploadedAt: now }).where(eq(photos.id, id)).returning(),
  );
  // A crash while a photo was being removed leaves its row without its files.
  if (known.length > 0 && (await hasFiles(services.media, id))) return photoUrlOf(id);

  // Loaded on first use: the image library is large, and most commands never need it.
  const { encodePhoto } = await import("./encode-photo");
  const { full, thumbnail, ...shape } = await encodePhoto(bytes);
  // Files are written and removed only while their row is held, so the two cannot drift apart.
  await transact(services, async ({ db, now }) => {
    await db
      .insert(photos)
      .values({ id, ownerId, uploadedAt: now, ...shape })
      .onConflictDoUpdate({ target: photos.id, set: { uploadedAt: now } });
    if (!(await hasFiles(services.media, id))) await saveFiles(services, id, { full, thumbnail });
  });
  return photoUrlOf(id);
}

const findVisiblePhoto = hotQuery(
  { viewer: "uuid", id: "uuid" },
  ({ viewer, id }) => sql`
    select 1 from photos photo
    where photo.id = ${id} and ${seesPhoto(viewer, photoUrlSql(sql`photo.id`))}`,
);

export async function readPhoto(
  { database, media }: Services,
  viewerId: string,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const [visible] = await findVisiblePhoto(database, { viewer: viewerId, id });
  const bytes = visible ? await media.read(fileName(id, size)) : undefined;
  if (!bytes) throw notFound("Photo");
  return bytes;
}

/**
 * The ids behind `urls`, refusing any that is not this person's own upload. They are safe from
 * the sweep until the transaction ends.
 */
export async function requireOwnPhotos(
  { db }: Work,
  ownerId: string,
  urls: readonly string[],
  field: string,
): Promise<string[]> {
  const ids = urls.map(photoIdIn).filter((id) => id !== undefined);
  const owned = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.ownerId, ownerId), inArray(photos.id, ids)))
    .for("share");
  if (ids.length < urls.length || owned.length < new Set(ids).size) {
    throw new Refusal("invalid_input", "That photo is not one of your uploads. Add it again.", {
      field,
    });
  }
  return ids;
}

/** The names in the media store of all that a person has uploaded. */
export const mediaFilesOf = async (db: Db, ownerId: string): Promise<string[]> =>
  filesOf(await db.select({ id: photos.id }).from(photos).where(eq(photos.ownerId, ownerId)));

const UNUSED = sql`not exists (select from post_photos where photo_id = photos.id)
  and not exists (select from users
    where users.id = photos.owner_id and avatar_url = ${photoUrlSql(sql`photos.id`)})`;

/**
 * Removes the photos that fit `among` and that no post or profile shows. A rollback cannot bring
 * files back, so it needs a transaction to itself.
 */
export async function dropUnusedPhotos({ db }: Work, media: MediaStore, among: SQL): Promise<void> {
  const held = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(among, UNUSED))
    .limit(5000)
    .for("update", { skipLocked: true });
  // Checked again, since a post may have taken one just before it was locked.
  const ids = held.map((photo) => photo.id);
  const dropped = await db
    .delete(photos)
    .where(and(inArray(photos.id, ids), UNUSED))
    .returning({ id: photos.id });
  for (const name of filesOf(dropped)) await media.remove(name);
}

/** Removes those of these photos that are unused once `work` has committed, or the sweep will. */
export function releasePhotos(work: Work, ids: string[]): void {
  if (ids.length === 0) return;
  work.afterCommit((services) =>
    transact(services, (own) => dropUnusedPhotos(own, services.media, inArray(photos.id, ids))),
  );
}
