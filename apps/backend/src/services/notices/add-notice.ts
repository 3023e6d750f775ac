import { inBatches } from "../../db/database";
import { notices } from "../../db/schema/feed";
import type { Work } from "../../services";

type NewNotice = { userId: string } & (
  | { kind: "friend.request" | "friend.accepted" | "friend.joined"; actorId: string }
  | { kind: "post.reaction"; actorId: string; postId: string }
  | { kind: "post.reply"; actorId: string; postId: string; replyId: string }
  | { kind: "recap.ready"; festivalId: string }
  | {
      kind: "sets.changed";
      festivalId: string;
      lineupVersion: string;
      movedSetIds: string[];
      cancelledSetIds: string[];
    }
);

/** Stores each notice and tells its reader's sockets, unless they have had the same one before. */
export async function addNotices(work: Work, added: readonly NewNotice[]): Promise<void> {
  for (const batch of inBatches(added)) {
    const stored = await work.db
      .insert(notices)
      .values(batch.map((notice) => ({ ...notice, createdAt: work.now })))
      .onConflictDoNothing()
      .returning({ userId: notices.userId, kind: notices.kind, actorId: notices.actorId });
    for (const { userId, kind: type, actorId } of stored) {
      if (type !== "friend.request" && type !== "friend.accepted" && type !== "friend.joined")
        continue;
      work.publish({
        kind: "socket",
        to: { userIds: [userId] },
        event: { type, userId: actorId! },
      });
    }
    const userIds = stored.map((notice) => notice.userId);
    if (userIds.length === 0) continue;
    work.publish({ kind: "socket", to: { userIds }, event: { type: "notice.added" } });
  }
}

export const addNotice = (work: Work, notice: NewNotice): Promise<void> =>
  addNotices(work, [notice]);
