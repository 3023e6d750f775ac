import { getPost, type Post } from "@festival/shared/contract/posts";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { isNotFound } from "../../api/errors";
import { useRead } from "../../api/use-read";
import { changePost, dropPostCard, storedPost } from "../../offline/feed/stored-feed";

/** The post with its replies or, until they come and with no signal, as its card had it. */
export function usePost(id: string) {
  const reads = useQueryClient();
  const read = useRead(getPost, { params: { id } }, { staleTime: 0 });
  const { data: detail } = read;
  const isGone = isNotFound(read.error);

  useEffect(() => {
    if (isGone) dropPostCard(reads, id);
    if (!detail) return;
    const { reacted, reactionCount, replyCount } = detail;
    changePost(reads, id, () => ({ reacted, reactionCount, replyCount }));
  }, [reads, id, detail, isGone]);

  const post: Post | undefined = isGone ? undefined : (detail ?? storedPost(reads, id));
  return { read, detail, post };
}
