import { z } from "zod";
import { endpoint } from "./endpoint";
import { festivalBriefSchema } from "./festival-brief";
import { catalogId, instant, pageOf, pageQuery, uuid } from "./fields";
import { personSchema } from "./people";

/** Ids are sequential: a newer notice has a higher number. */
const noticeId = catalogId;

const base = z.object({ id: noticeId, createdAt: instant, read: z.boolean() });

/** The set as it is now. */
const setChangeSchema = z.object({
  setId: catalogId,
  billing: z.string(),
  change: z.enum(["moved", "cancelled"]),
  startsAt: instant,
  stageName: z.string(),
});
export type SetChange = z.infer<typeof setChangeSchema>;

const noticeSchema = z
  .discriminatedUnion("kind", [
    base.extend({
      kind: z.enum(["friend.request", "friend.accepted", "friend.joined"]),
      person: personSchema,
    }),
    base.extend({
      kind: z.enum(["post.reaction", "post.reply"]),
      person: personSchema,
      postId: uuid,
      /** The reply, or the post that was reacted to. */
      text: z.string(),
    }),
    base.extend({
      kind: z.literal("sets.changed"),
      festival: festivalBriefSchema,
      changes: z.array(setChangeSchema),
    }),
    base.extend({ kind: z.literal("recap.ready"), festival: festivalBriefSchema }),
  ])
  .meta({ id: "Notice" });
export type Notice = z.infer<typeof noticeSchema>;
export type NoticeKind = Notice["kind"];

export const listNotices = endpoint({
  method: "GET",
  path: "/notices",
  summary: "My notices, newest first",
  access: "user",
  query: z.object({
    ...pageQuery,
    /** Only those newer than this one, such as the last that this device announced. */
    after: noticeId.optional(),
  }),
  response: pageOf(noticeSchema),
});

export const markNoticesRead = endpoint({
  method: "PUT",
  path: "/notices/read",
  summary: "Mark a notice and all older ones as read",
  access: "user",
  body: z.object({ upTo: noticeId }),
});

const badgesSchema = z
  .object({ newCards: z.int(), friendRequests: z.int(), unreadNotices: z.int() })
  .meta({ id: "Badges" });
export type Badges = z.infer<typeof badgesSchema>;

export const getBadges = endpoint({
  method: "GET",
  path: "/me/badges",
  summary: "How many cards, requests and notices wait for me",
  access: "user",
  response: badgesSchema,
});

const pushToken = z.string().min(1).max(400);

export const registerDevice = endpoint({
  method: "PUT",
  path: "/me/devices",
  summary: "Record this device's push token; it leaves any other account",
  access: "user",
  body: z.object({ pushToken, platform: z.enum(["ios", "android", "web"]) }),
});

export const unregisterDevice = endpoint({
  method: "DELETE",
  path: "/me/devices",
  summary: "Forget a push token",
  access: "user",
  body: z.object({ pushToken }),
});
