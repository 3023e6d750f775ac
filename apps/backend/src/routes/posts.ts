import {
  createPost,
  createReply,
  deletePost,
  deleteReply,
  getPost,
  setReaction,
} from "@festival/shared/contract/posts";
import { type Route, serve } from "../http/route";
import { transact } from "../services";
import { readPost } from "../services/posts/post-view";
import { deleteOwnPost, publishPost } from "../services/posts/posts";
import { addReply, deleteReplyAs, react } from "../services/posts/responses";
import { spend } from "../services/rate-limits";

export const postRoutes: Route[] = [
  serve(createPost, async ({ viewer, body }, services) => {
    await spend(services, "posts", viewer.userId);
    return transact(services, (work) => publishPost(work, viewer.userId, body));
  }),
  serve(getPost, ({ viewer, params }, { db }) => readPost(db, viewer.userId, params.id)),
  serve(deletePost, ({ viewer, params }, services) =>
    transact(services, (work) => deleteOwnPost(work, viewer.userId, params.id)),
  ),
  serve(setReaction, ({ viewer, params, body }, services) =>
    transact(services, (work) => react(work, viewer.userId, params.id, body)),
  ),
  serve(createReply, async ({ viewer, params, body }, services) => {
    await spend(services, "posts", viewer.userId);
    return transact(services, (work) => addReply(work, viewer.userId, params.id, body));
  }),
  serve(deleteReply, ({ viewer, params }, services) =>
    transact(services, (work) => deleteReplyAs(work, viewer.userId, params.id)),
  ),
];
