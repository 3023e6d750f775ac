import type { Post, PostDetail } from "@festival/shared/contract/posts";
import { type SQL, sql } from "drizzle-orm";
import { type Db, rowsOf } from "../../db/database";
import { isoText } from "../../db/hot-query";
import { notFound } from "../../errors";
import { FESTIVAL_BRIEF } from "../catalog/festival-brief";
import { personJson, seesName, seesPost } from "../friends/visibility";
import { photoUrlSql } from "../media/photo-url";

type Viewer = string | SQL;

const MOST_REACTORS_NAMED = 10;

/** These two end in a `where` clause on the `posts` row named `post`. */
export const visibleReactions = (viewer: Viewer): SQL =>
  sql`reactions reaction where reaction.post_id = post.id and reaction.reacted
      and ${seesName(viewer, sql`reaction.user_id`)}`;
const visibleReplies = (viewer: Viewer): SQL =>
  sql`replies reply where reply.post_id = post.id and not reply.deleted
      and ${seesName(viewer, sql`reply.author_id`)}`;

/** A Post without the fields that repeat others, which `completePost` adds. */
export type PostJson = Omit<Post, "authorId" | "photoUrls" | "festivalId">;

const PHOTO_URL = photoUrlSql(sql`photo.id`);

/** From the `posts` row named `post`, which the viewer must be able to see. */
export const postJson = (viewer: Viewer): SQL => sql`(
  select json_build_object(
    'id', post.id, 'text', post.text,
    'author', (select ${personJson("author", "a friend")} from users author
               where author.id = post.author_id),
    'photos', array(
      select json_build_object('url', ${PHOTO_URL}, 'thumbnailUrl', ${PHOTO_URL} || '?size=thumbnail',
        'width', photo.width, 'height', photo.height, 'placeholder', photo.placeholder)
      from post_photos shown join photos photo on photo.id = shown.photo_id
      where shown.post_id = post.id order by shown.position),
    'festival', (select ${FESTIVAL_BRIEF} from festivals festival
                 where festival.id = post.festival_id),
    'stageId', post.stage_id::text,
    'stageName', (select name from stages where id = post.stage_id),
    'createdAt', ${isoText(sql`post.created_at`)}, 'arrivedAt', ${isoText(sql`post.arrived_at`)},
    'reactionCount', count(*), 'reacted', coalesce(bool_or(reaction.user_id = ${viewer}), false),
    'replyCount', (select count(*) from ${visibleReplies(viewer)}))
  from ${visibleReactions(viewer)})`;

export const completePost = (post: PostJson): Post => ({
  ...post,
  authorId: post.author.id,
  photoUrls: post.photos.map((photo) => photo.url),
  festivalId: post.festival?.id ?? null,
});

const personWithId = (id: SQL, viewer: Viewer): SQL =>
  sql`(select ${personJson("someone", viewer)} from users someone where someone.id = ${id})`;

/** The contract's Reply, from the `replies` row named `reply`. */
export const replyJson = (viewer: Viewer): SQL => sql`json_build_object(
  'id', reply.id, 'postId', reply.post_id, 'text', reply.text,
  'author', ${personWithId(sql`reply.author_id`, viewer)},
  'createdAt', ${isoText(sql`reply.created_at`)})`;

export async function readPost(db: Db, viewerId: string, id: string): Promise<PostDetail> {
  const [row] = await rowsOf<{ post: PostJson } & Pick<PostDetail, "replies" | "reactedBy">>(
    db,
    sql`select ${postJson(viewerId)} as post,
          to_json(array(select ${replyJson(viewerId)} from ${visibleReplies(viewerId)}
                        order by reply.arrival_order)) as replies,
          to_json(array(select ${personWithId(sql`reaction.user_id`, viewerId)}
                        from ${visibleReactions(viewerId)}
                        order by reaction.updated_at desc limit ${MOST_REACTORS_NAMED})) as "reactedBy"
        from posts post where post.id = ${id} and ${seesPost(viewerId)}`,
  );
  if (!row) throw notFound("Post");
  return { ...completePost(row.post), replies: row.replies, reactedBy: row.reactedBy };
}
