import { sql } from "drizzle-orm";
import { completePost, type PostJson, postJson } from "../../posts/post-view";
import type { CardType } from "./card-type";

export const postCard: CardType<"post", PostJson> = {
  // Deleting a post deletes its row.
  isTrue: () => sql`true`,
  facts: ({ viewer }) =>
    sql`(select ${postJson(viewer)} from posts post where post.id = card.post_id)`,
  present: (post) => ({ id: `post:${post.id}`, post: completePost(post) }),
};
