import type { ParsedInputOf } from "@festival/shared/contract/endpoint";
import type { createPost, Post } from "@festival/shared/contract/posts";
import { and, eq, sql } from "drizzle-orm";
import { rowsOf } from "../../db/database";
import { festivals, stages } from "../../db/schema/catalog";
import { activity, notices } from "../../db/schema/feed";
import { postPhotos, posts, reactions, replies } from "../../db/schema/posts";
import { invalidField, notFound, Refusal } from "../../errors";
import type { Work } from "../../services";
import { releasePhotos, requireOwnPhotos } from "../media/photos";
import { completePost, type PostJson, postJson } from "./post-view";

type NewPost = ParsedInputOf<typeof createPost>["body"];

/** A phone's clock may run fast, and nothing is written in the future. */
export const notAfterNow = (work: Work, instant: string): string =>
  instant < work.now ? instant : work.now;

export const announcePost = (
  work: Work,
  { id, authorId }: { id: string; authorId: string },
): void =>
  work.publish({
    kind: "socket",
    to: { friendsOf: authorId },
    event: { type: "feed.post", postId: id },
  });

/** A stage alone implies its festival. */
async function festivalTagOf(
  { db }: Work,
  { festivalId, stageId }: NewPost,
): Promise<string | null> {
  if (stageId) {
    const [stage] = await db.select().from(stages).where(eq(stages.id, stageId));
    if (stage && stage.festivalId === (festivalId ?? stage.festivalId)) return stage.festivalId;
    throw invalidField("stageId", "Not a stage of this festival");
  }
  if (festivalId && (await db.$count(festivals, eq(festivals.id, festivalId))) === 0) {
    throw invalidField("festivalId", "No festival has this id");
  }
  return festivalId ?? null;
}

async function addPost(work: Work, authorId: string, post: NewPost): Promise<void> {
  const { db, now } = work;
  const { id, text, stageId } = post;
  const photoIds = await requireOwnPhotos(work, authorId, post.photoUrls, "photoUrls");
  const festivalId = await festivalTagOf(work, post);
  const createdAt = notAfterNow(work, post.createdAt);
  const added = await db
    .insert(posts)
    .values({ id, authorId, text, festivalId, stageId, createdAt, arrivedAt: now })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return;
  if (photoIds.length > 0) {
    await db
      .insert(postPhotos)
      .values(photoIds.map((photoId, position) => ({ postId: id, position, photoId })));
  }
  await db
    .insert(activity)
    .values({ actorId: authorId, kind: "post", postId: id, festivalId, at: now });
  announcePost(work, { id, authorId });
}

/** A repeat changes nothing, and answers with the post as it stands. */
export async function publishPost(
  work: Work,
  authorId: string,
  post: NewPost,
): Promise<Post & { deleted: boolean }> {
  if ((await work.db.$count(posts, eq(posts.id, post.id))) === 0)
    await addPost(work, authorId, post);
  const [mine] = await rowsOf<{ post: PostJson; deleted: boolean }>(
    work.db,
    sql`select ${postJson(authorId)} as post, deleted from posts post
        where post.id = ${post.id} and post.author_id = ${authorId}`,
  );
  if (!mine) throw new Refusal("conflict", "Another post has this id", { field: "id" });
  return { ...completePost(mine.post), deleted: mine.deleted };
}

export async function erasePost(work: Work, id: string): Promise<void> {
  const { db } = work;
  const [post] = await db
    .update(posts)
    .set({ deleted: true, text: "", festivalId: null, stageId: null })
    .where(and(eq(posts.id, id), eq(posts.deleted, false)))
    .returning();
  if (!post) return;
  for (const table of [activity, notices, reactions, replies]) {
    await db.delete(table).where(eq(table.postId, id));
  }
  const shown = await db.delete(postPhotos).where(eq(postPhotos.postId, id)).returning();
  announcePost(work, post);
  const photoIds = shown.map((row) => row.photoId);
  releasePhotos(work, photoIds);
}

export async function deleteOwnPost(work: Work, authorId: string, id: string): Promise<void> {
  const owned = await work.db.$count(posts, and(eq(posts.id, id), eq(posts.authorId, authorId)));
  if (owned === 0) throw notFound("Post");
  await erasePost(work, id);
}
