import type { Follow } from "@festival/shared/contract/plans";
import { and, eq } from "drizzle-orm";
import { artists } from "../../db/schema/catalog";
import { artistFollows } from "../../db/schema/plans";
import { notFound } from "../../errors";
import type { Work } from "../../services";
import { lockPlansOf, settleStamp } from "./stamps";

export async function writeFollow(work: Work, userId: string, write: Follow): Promise<Follow> {
  const { artistId, following, updatedAt } = write;
  await lockPlansOf(work, userId);
  const [found] = await work.db
    .select({ id: artists.id, held: artistFollows })
    .from(artists)
    .leftJoin(
      artistFollows,
      and(eq(artistFollows.artistId, artists.id), eq(artistFollows.userId, userId)),
    )
    .where(eq(artists.id, artistId));
  if (!found) throw notFound("Artist");

  const { held } = found;
  const stamps = settleStamp(
    { updatedAt, removed: !following },
    held ? { ...held, removed: !held.following } : undefined,
    work.nowMs,
  );
  if (!stamps) return { artistId, following: held!.following, updatedAt: held!.updatedAt };

  const set = { ...stamps, following, createdAt: held?.following ? held.createdAt : work.now };
  await work.db
    .insert(artistFollows)
    .values({ userId, artistId, ...set })
    .onConflictDoUpdate({ target: [artistFollows.userId, artistFollows.artistId], set });
  return { artistId, following, updatedAt: stamps.updatedAt };
}
