import type { Post } from "@festival/shared/contract/posts";
import type { LaneEntry } from "../lanes/lane";
import type { Letter, PostLetter, ReplyLetter } from "./letters";

export interface UnsentPost extends PostLetter {
  syncState: "local" | "uploading" | "failed";
  /** Why it failed, for the user. */
  failure: string | null;
}

/** The outbox as screens lay it over what the server last said. */
export interface Unsent {
  /** Newest first. */
  posts: UnsentPost[];
  replies: ReplyLetter[];
  reactions: Record<string, boolean>;
  /** Of posts and replies. */
  deletedIds: string[];
}

export const NOTHING_UNSENT: Unsent = { posts: [], replies: [], reactions: {}, deletedIds: [] };

export function unsentOf(
  entries: readonly LaneEntry<Letter>[],
  sendingId: string | null,
  setback: { id: string; message: string } | null,
): Unsent {
  const unsent: Unsent = { posts: [], replies: [], reactions: {}, deletedIds: [] };
  for (const { id, payload: letter, failure: refusal } of entries) {
    if (letter.kind === "post") {
      const failure = refusal ?? (setback?.id === id ? setback.message : null);
      const syncState = failure ? "failed" : id === sendingId ? "uploading" : "local";
      unsent.posts.unshift({ ...letter, syncState, failure });
    } else if (letter.kind === "reply") unsent.replies.push(letter);
    else if (letter.kind === "reaction") unsent.reactions[letter.postId] = letter.reacted;
    else unsent.deletedIds.push(letter.kind === "delete-post" ? letter.postId : letter.replyId);
  }
  return unsent;
}

type Tally = Pick<Post, "reacted" | "reactionCount" | "replyCount">;

/** A post's counts, with my unsent reaction and replies among them. */
export function tallyOf(post: Tally & Pick<Post, "id">, unsent: Unsent): Tally {
  const reacted = unsent.reactions[post.id] ?? post.reacted;
  return {
    reacted,
    reactionCount: post.reactionCount + Number(reacted) - Number(post.reacted),
    replyCount: post.replyCount + unsent.replies.filter((each) => each.postId === post.id).length,
  };
}
