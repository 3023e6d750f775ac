import {
  answerFriendship,
  endFriendship,
  listFriendRequests,
  listFriends,
  listSuggestions,
  requestFriendship,
  setMuted,
} from "@festival/shared/contract/friends";
import { type Route, serve } from "../http/route";
import { transact } from "../services";
import { readAccount } from "../services/accounts/profile";
import {
  answerRequest,
  askToBeFriends,
  muteFriend,
  removeFriendship,
} from "../services/friends/friendships";
import { friendsOf, requestsOf, suggestionsFor } from "../services/friends/lists";
import { spend } from "../services/rate-limits";

export const friendRoutes: Route[] = [
  serve(listFriends, async ({ viewer, query, http }, services) => {
    const { handle } = await readAccount(services, viewer.userId);
    const origin = services.config.publicUrl ?? new URL(http.req.url).origin;
    const friends = await friendsOf(services.db, viewer.userId, query);
    return { ...friends, profileUrl: `${origin}/app/person/@${handle}` };
  }),
  serve(listFriendRequests, ({ viewer, query }, { db }) => requestsOf(db, viewer.userId, query)),
  serve(listSuggestions, ({ viewer, query }, { db }) => suggestionsFor(db, viewer.userId, query)),
  serve(requestFriendship, async ({ viewer, body }, services) => {
    await spend(services, "friendRequests", viewer.userId);
    return transact(services, (work) => askToBeFriends(work, viewer.userId, body.addresseeId));
  }),
  serve(answerFriendship, ({ viewer, params, body }, services) =>
    transact(services, (work) => answerRequest(work, viewer.userId, params.id, body.status)),
  ),
  serve(endFriendship, ({ viewer, params }, services) =>
    transact(services, (work) => removeFriendship(work, viewer.userId, params.id)),
  ),
  serve(setMuted, ({ viewer, params, body }, services) =>
    transact(services, (work) => muteFriend(work, viewer.userId, params.id, body.muted)),
  ),
];
