import { getProfile } from "@festival/shared/contract/users";
import { type Route, serve } from "../http/route";
import { isUserId, readProfile } from "../services/friends/profile";
import { spend } from "../services/rate-limits";

export const userRoutes: Route[] = [
  serve(getProfile, async ({ viewer, params }, services) => {
    // Handles can be guessed, so looking one up counts as a search.
    if (!isUserId(params.id)) await spend(services, "peopleSearch", viewer.userId);
    return readProfile(services, viewer.userId, params.id);
  }),
];
