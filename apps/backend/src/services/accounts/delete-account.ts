import { eq, sql } from "drizzle-orm";
import { rowsOf } from "../../db/database";
import { users } from "../../db/schema/accounts";
import { scheduleItems } from "../../db/schema/plans";
import { type Services, transact } from "../../services";
import { friendIdsOf } from "../friends/visibility";
import { mediaFilesOf } from "../media/photos";
import { unindexNames } from "../search/name-index";
import { endAllSessions } from "./sessions";

/** Removes every row and file of a person's. Most rows go by cascade from theirs. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await transact(services, async (work) => {
    const { db } = work;
    // Holds back an upload or a new friendship that would otherwise be missed.
    await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("update");
    for (const name of await mediaFilesOf(db, userId)) {
      work.afterCommit(({ media }) => media.remove(name));
    }
    const friends = await rowsOf<{ friend_id: string }>(db, friendIdsOf(userId));
    const userIds = friends.map((friend) => friend.friend_id);
    work.publish({ kind: "socket", to: { userIds }, event: { type: "friend.removed", userId } });

    await db
      .update(scheduleItems)
      .set({ companions: sql`array_remove(companions, ${userId}::uuid)` })
      .where(sql`companions <> '{}' and companions @> array[${userId}::uuid]`);
    await unindexNames(work, "people", [userId]);
    await endAllSessions(work, userId);
    await db.delete(users).where(eq(users.id, userId));
  });
}
