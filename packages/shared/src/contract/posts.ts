import { z } from "zod";
import { LIMITS } from "../limits";
import { endpoint } from "./endpoint";
import { festivalBriefSchema } from "./festival-brief";
import { catalogId, fileField, instant, uuid, uuidParams } from "./fields";
import { personSchema } from "./people";

const writtenText = (most: number) =>
  z
    .string("Write something")
    .trim()
    .min(1, "Write something")
    .max(most, `Use at most ${most} characters`);

const postTextField = writtenText(LIMITS.postLength);
export const replyTextField = writtenText(LIMITS.replyLength);

/** Its URLs are paths on our server, and need the bearer token. */
const photoSchema = z
  .object({
    url: z.string(),
    thumbnailUrl: z.string(),
    /** Of the full size. */
    width: z.int(),
    height: z.int(),
    /** A BlurHash to show while the photo loads. */
    placeholder: z.string(),
  })
  .meta({ id: "Photo" });
export type Photo = z.infer<typeof photoSchema>;

export const postSchema = z
  .object({
    id: uuid,
    authorId: uuid,
    author: personSchema,
    text: z.string(),
    photoUrls: z.array(z.string()),
    photos: z.array(photoSchema),
    festivalId: catalogId.nullable(),
    festival: festivalBriefSchema.nullable(),
    stageId: catalogId.nullable(),
    stageName: z.string().nullable(),
    /** When it was written, which may be long before it found a signal. */
    createdAt: instant,
    arrivedAt: instant,
    reactionCount: z.int(),
    /** Whether `reactionCount` includes me. */
    reacted: z.boolean(),
    replyCount: z.int(),
  })
  .meta({ id: "Post" });
export type Post = z.infer<typeof postSchema>;

const replySchema = z
  .object({ id: uuid, postId: uuid, author: personSchema, text: z.string(), createdAt: instant })
  .meta({ id: "Reply" });
export type Reply = z.infer<typeof replySchema>;

const postDetailSchema = postSchema
  .extend({
    /** All of them, in the order in which they arrived. */
    replies: z.array(replySchema),
    /** The latest few who reacted. */
    reactedBy: z.array(personSchema),
  })
  .meta({ id: "PostDetail" });
export type PostDetail = z.infer<typeof postDetailSchema>;

export const uploadPhoto = endpoint({
  method: "POST",
  path: "/media",
  summary: "Upload a photo; the same file gets the same URL",
  access: "user",
  body: z.object({ file: fileField("Attach a photo as the field “file”") }),
  uploadLimitBytes: LIMITS.photoBytes,
  response: z.object({ url: z.string() }),
  status: 201,
});

export const getPhoto = endpoint({
  method: "GET",
  path: "/media/:id",
  summary: "A photo of mine or a friend's",
  access: "user",
  params: uuidParams,
  query: z.object({ size: z.enum(["full", "thumbnail"]).default("full") }),
  produces: "image/jpeg",
});

/**
 * An upload that no post uses is swept after a while. A post that names one is then refused with
 * `field: "photoUrls"`, and succeeds once its photos are uploaded again.
 */
export const createPost = endpoint({
  method: "POST",
  path: "/posts",
  summary: "Publish a post; safe to repeat",
  access: "user",
  body: z.object({
    id: uuid,
    text: postTextField,
    photoUrls: z
      .array(z.string().max(200))
      .max(LIMITS.photosPerPost, `Add at most ${LIMITS.photosPerPost} photos`)
      .default([]),
    festivalId: catalogId.nullish(),
    stageId: catalogId.nullish(),
    createdAt: instant,
  }),
  /** Repeating a post that was deleted since succeeds, with `deleted` set and nothing in it. */
  response: postSchema.extend({ deleted: z.boolean() }),
  status: 201,
});

export const getPost = endpoint({
  method: "GET",
  path: "/posts/:id",
  summary: "A post with its replies",
  access: "user",
  params: uuidParams,
  response: postDetailSchema,
});

export const deletePost = endpoint({
  method: "DELETE",
  path: "/posts/:id",
  summary: "Delete my post; safe to repeat",
  access: "user",
  params: uuidParams,
});

export const setReaction = endpoint({
  method: "PUT",
  path: "/posts/:id/reaction",
  summary: "React to a post or take it back; the later `updatedAt` wins",
  access: "user",
  params: uuidParams,
  body: z.object({ reacted: z.boolean(), updatedAt: instant }),
  response: postSchema.pick({ reacted: true, reactionCount: true }),
});

export const createReply = endpoint({
  method: "POST",
  path: "/posts/:id/replies",
  summary: "Reply to a post; safe to repeat",
  access: "user",
  params: uuidParams,
  body: z.object({ id: uuid, text: replyTextField, createdAt: instant }),
  response: replySchema.extend({ deleted: z.boolean() }),
  status: 201,
});

export const deleteReply = endpoint({
  method: "DELETE",
  path: "/replies/:id",
  summary: "Delete my reply, or one under my post; safe to repeat",
  access: "user",
  params: uuidParams,
});
