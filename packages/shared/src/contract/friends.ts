import { z } from "zod";
import { endpoint } from "./endpoint";
import { instant, pageOf, pageQuery, uuid, uuidParams } from "./fields";
import { personSchema } from "./people";

const FRIENDSHIP_STATUSES = ["pending", "accepted", "declined"] as const;

const friendshipSchema = z
  .object({
    id: uuid,
    requesterId: uuid,
    addresseeId: uuid,
    status: z.enum(FRIENDSHIP_STATUSES),
    createdAt: instant,
    respondedAt: instant.nullable(),
  })
  .meta({ id: "Friendship" });
export type Friendship = z.infer<typeof friendshipSchema>;

const friendSchema = personSchema
  .extend({ friendshipId: uuid, since: instant, muted: z.boolean() })
  .meta({ id: "Friend" });
export type Friend = z.infer<typeof friendSchema>;

const friendRequestSchema = z
  .object({
    /** The friendship's id. */
    id: uuid,
    direction: z.enum(["incoming", "outgoing"]),
    person: personSchema,
    mutualCount: z.int(),
    createdAt: instant,
  })
  .meta({ id: "FriendRequest" });
export type FriendRequest = z.infer<typeof friendRequestSchema>;

const suggestionSchema = personSchema
  .extend({ inContacts: z.boolean(), mutualCount: z.int() })
  .meta({ id: "Suggestion" });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const listFriends = endpoint({
  method: "GET",
  path: "/friends",
  summary: "My friends, by name",
  access: "user",
  query: z.object(pageQuery),
  response: pageOf(friendSchema).extend({
    total: z.int(),
    /** My profile's link, for inviting people. */
    profileUrl: z.string(),
  }),
});

export const listFriendRequests = endpoint({
  method: "GET",
  path: "/friendships",
  summary: "Pending requests: those to me, then my own, newest first",
  access: "user",
  query: z.object(pageQuery),
  response: pageOf(friendRequestSchema),
});

export const listSuggestions = endpoint({
  method: "GET",
  path: "/friend-suggestions",
  summary: "People in my contacts, then friends of my friends",
  access: "user",
  query: z.object(pageQuery),
  response: pageOf(suggestionSchema),
});

export const requestFriendship = endpoint({
  method: "POST",
  path: "/friendships",
  summary: "Ask to be friends; if they have asked too, the friendship is accepted",
  access: "user",
  body: z.object({ addresseeId: uuid }),
  response: friendshipSchema,
  status: 201,
});

export const answerFriendship = endpoint({
  method: "PATCH",
  path: "/friendships/:id",
  summary: "Accept or decline a request to me",
  access: "user",
  params: uuidParams,
  body: z.object({ status: z.enum(["accepted", "declined"]) }),
  response: friendshipSchema,
});

export const endFriendship = endpoint({
  method: "DELETE",
  path: "/friendships/:id",
  summary: "Remove a friend, or withdraw a request",
  access: "user",
  params: uuidParams,
});

export const setMuted = endpoint({
  method: "PUT",
  path: "/friends/:id/mute",
  summary: "Leave a friend's cards out of my feed, or bring them back",
  access: "user",
  params: uuidParams,
  body: z.object({ muted: z.boolean() }),
});
