import type { Post, Reply } from "@festival/shared/contract/posts";
import { LIMITS } from "@festival/shared/limits";
import { and, eq, sql } from "drizzle-orm";
import { rowsOf } from "../../db/database";
import { notices } from "../../db/schema/feed";
import { posts, reactions, replies } from "../../db/schema/posts";
import { notFound, Refusal } from "../../errors";
import type { Work } from "../../services";
import { seesPost } from "../friends/visibility";
import { addNotice } from "../notices/add-notice";
import { lockPlansOf, settleStamp } from "../plans/stamps";
import { replyJson, visibleReactions } from "./post-view";
import { announcePost, notAfterNow } from "./posts";

type ReactionState = Pick<Post, "reacted" | "reactionCount">;

/** Returns the author's id, and keeps the post from being deleted until the transaction ends. */
async function holdVisiblePost({ db }: Work, viewerId: string, postId: string): Promise<string> {
  const [post] = await rowsOf<{ authorId: string }>(
    db,
    sql`select author_id as "authorId" from posts post
        where post.id = ${postId} and ${seesPost(viewerId)} for share`,
  );
  if (!post) throw notFound("Post");
  return post.authorId;
}

export async function react(
  work: Work,
  userId: string,
  postId: string,
  { reacted, updatedAt }: { reacted: boolean; updatedAt: string },
): Promise<ReactionState> {
  const authorId = await holdVisiblePost(work, userId, postId);
  await lockPlansOf(work, userId);
  const [held] = await work.db
    .select()
    .from(reactions)
    .where(and(eq(reactions.postId, postId), eq(reactions.userId, userId)));
  const stamps = settleStamp(
    { updatedAt, removed: !reacted },
    held && { ...held, removed: !held.reacted },
    work.nowMs,
  );
  if (stamps) {
    await work.db
      .insert(reactions)
      .values({ postId, userId, reacted, ...stamps })
      .onConflictDoUpdate({
        target: [reactions.postId, reactions.userId],
        set: { reacted, ...stamps },
      });
  }
  if (stamps && reacted !== (held?.reacted ?? false)) announcePost(work, { id: postId, authorId });
  if (stamps && reacted && authorId !== userId) {
    await addNotice(work, { kind: "post.reaction", userId: authorId, actorId: userId, postId });
  }
  const [state] = await rowsOf<ReactionState>(
    work.db,
    sql`select state.* from posts post, lateral (
          select count(*)::int as "reactionCount",
            coalesce(bool_or(reaction.user_id = ${userId}), false) as reacted
          from ${visibleReactions(userId)}) state
        where post.id = ${postId}`,
  );
  return state!;
}

/** A repeat changes nothing, and answers with the reply as it stands. */
export async function addReply(
  work: Work,
  userId: string,
  postId: string,
  { id, text, createdAt }: Pick<Reply, "id" | "text" | "createdAt">,
): Promise<Reply & { deleted: boolean }> {
  const { db } = work;
  const authorId = await holdVisiblePost(work, userId, postId);
  const added = await db
    .insert(replies)
    .values({ id, postId, authorId: userId, text, createdAt: notAfterNow(work, createdAt) })
    .onConflictDoNothing()
    .returning();
  if (added.length > 0) {
    const standing = and(eq(replies.postId, postId), eq(replies.deleted, false));
    if ((await db.$count(replies, standing)) > LIMITS.repliesPerPost) {
      throw new Refusal("conflict", `A post takes at most ${LIMITS.repliesPerPost} replies`);
    }
    if (authorId !== userId) {
      const about = { actorId: userId, postId, replyId: id };
      await addNotice(work, { kind: "post.reply", userId: authorId, ...about });
    }
    announcePost(work, { id: postId, authorId });
  }
  const [mine] = await rowsOf<{ reply: Reply; deleted: boolean }>(
    db,
    sql`select ${replyJson(userId)} as reply, deleted from replies reply
        where id = ${id} and author_id = ${userId} and post_id = ${postId}`,
  );
  if (!mine) throw new Refusal("conflict", "Another reply has this id", { field: "id" });
  return { ...mine.reply, deleted: mine.deleted };
}

export async function eraseReply(work: Work, id: string): Promise<void> {
  const [post] = await work.db
    .update(replies)
    .set({ deleted: true, text: "" })
    .from(posts)
    .where(and(eq(replies.id, id), eq(replies.deleted, false), eq(posts.id, replies.postId)))
    .returning({ id: posts.id, authorId: posts.authorId });
  if (!post) return;
  await work.db.delete(notices).where(eq(notices.replyId, id));
  announcePost(work, post);
}

/** Its writer may delete a reply, and so may the author of the post. */
export async function deleteReplyAs(work: Work, userId: string, id: string): Promise<void> {
  const allowed = await rowsOf(
    work.db,
    sql`select 1 from replies reply join posts post on post.id = reply.post_id
        where reply.id = ${id} and ${userId} in (reply.author_id, post.author_id)`,
  );
  if (allowed.length === 0) throw notFound("Reply");
  await eraseReply(work, id);
}
