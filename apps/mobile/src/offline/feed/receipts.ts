import { getFeed } from "@festival/shared/contract/feed";
import type { PostDetail, Reply } from "@festival/shared/contract/posts";
import type { QueryClient } from "@tanstack/react-query";
import { readKey } from "../../api/read-key";
import type { Receipts } from "../outbox/outbox";
import type { SeenPhotos } from "../photos/seen-photos";
import { changePost, postKey, removePost, showMyPost } from "./stored-feed";

/** Writes what the outbox has sent into the read cache, so that it shows with no further signal. */
export function receiptsFor(reads: QueryClient, photos: SeenPhotos): Receipts {
  // An answer that is already on its way was made before the write, and would undo it on screen.
  function refetch(postId: string): void {
    reads.invalidateQueries({ queryKey: readKey(getFeed) });
    reads.invalidateQueries({ queryKey: postKey(postId) });
  }

  function changeReplies(postId: string, change: (replies: Reply[]) => Reply[]): void {
    const post = reads.getQueryData<PostDetail>(postKey(postId));
    if (post) {
      const replies = change(post.replies);
      reads.setQueryData<PostDetail>(postKey(postId), { ...post, replies });
      changePost(reads, postId, () => ({ replyCount: replies.length }));
    }
    refetch(postId);
  }

  return {
    async posted(post, localUris) {
      await Promise.allSettled(
        post.photos.map(({ url }, at) => localUris[at] && photos.adopt(url, localUris[at])),
      );
      showMyPost(reads, post);
      refetch(post.id);
    },
    postDeleted(postId) {
      removePost(reads, postId);
      refetch(postId);
    },
    reacted(postId, reaction) {
      changePost(reads, postId, () => reaction);
      refetch(postId);
    },
    replied: (reply) =>
      changeReplies(reply.postId, (replies) =>
        replies.some(({ id }) => id === reply.id) ? replies : [...replies, reply],
      ),
    replyDeleted: (postId, replyId) =>
      changeReplies(postId, (replies) => replies.filter(({ id }) => id !== replyId)),
  };
}
