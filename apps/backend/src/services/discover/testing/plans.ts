import { randomUUID } from "node:crypto";
import { putAttendance, putFollow, putScheduleItem } from "@festival/shared/contract/plans";
import { eq } from "drizzle-orm";
import { users } from "../../../db/schema/accounts";

/** What people do that Discover takes into account. */
export const plansOn = (backend) => ({
  follow: (user, artist, following = true) =>
    user.call(putFollow, {
      params: { id: artist.id },
      body: { following, updatedAt: backend.clock.iso() },
    }),
  attend: (user, festival, status = "going") =>
    user.call(putAttendance, {
      params: { id: festival.id },
      body: { status, updatedAt: backend.clock.iso() },
    }),
  pick: (user, set, fields = {}) =>
    user.call(putScheduleItem, {
      params: { id: randomUUID() },
      body: { setId: set.id, alertMinutes: 15, updatedAt: backend.clock.iso(), ...fields },
    }),
  like: (user, genres) =>
    backend.services.db.update(users).set({ genres }).where(eq(users.id, user.id)),
});
