import type { Friendship } from "@festival/shared/contract/friends";
import { LIMITS } from "@festival/shared/limits";
import { and, eq, inArray, or, type SQL, sql } from "drizzle-orm";
import { notices } from "../../db/schema/feed";
import { friendLinks, friendships } from "../../db/schema/social";
import { notFound, Refusal } from "../../errors";
import type { Work } from "../../services";
import { addNotice } from "../notices/add-notice";
import { requireVisiblePerson } from "./visibility";

const between = (a: string, b: string): SQL | undefined =>
  or(
    and(eq(friendships.requesterId, a), eq(friendships.addresseeId, b)),
    and(eq(friendships.requesterId, b), eq(friendships.addresseeId, a)),
  );

/** Changes between two people take turns, so that a request cannot slip past a block or its twin. */
export async function lockPair(work: Work, a: string, b: string): Promise<Friendship | undefined> {
  await work.db.execute(sql`select pg_advisory_xact_lock(hashtext(${[a, b].sort().join()}))`);
  const [friendship] = await work.db.select().from(friendships).where(between(a, b));
  return friendship;
}

async function lockMine(work: Work, userId: string, id: string): Promise<Friendship> {
  const [found] = await work.db.select().from(friendships).where(eq(friendships.id, id));
  const isMine = found && [found.requesterId, found.addresseeId].includes(userId);
  const current = isMine && (await lockPair(work, found.requesterId, found.addresseeId));
  if (!current || current.id !== id) throw notFound("Friendship");
  return current;
}

async function forgetNotices(work: Work, { requesterId, addresseeId }: Friendship): Promise<void> {
  const pair = [requesterId, addresseeId];
  await work.db
    .delete(notices)
    .where(
      and(
        inArray(notices.userId, pair),
        inArray(notices.actorId, pair),
        inArray(notices.kind, ["friend.request", "friend.accepted"]),
      ),
    );
}

async function requireRoomForFriend(work: Work, userId: string, who: string): Promise<void> {
  if ((await work.db.$count(friendLinks, eq(friendLinks.userId, userId))) < LIMITS.friends) return;
  const most = LIMITS.friends.toLocaleString("en");
  throw new Refusal("conflict", `${who} already have ${most} friends, which is the limit`);
}

async function respond(
  work: Work,
  friendship: Friendship,
  status: "accepted" | "declined",
): Promise<Friendship> {
  const { id, requesterId, addresseeId } = friendship;
  const response = { status, respondedAt: work.now };
  await work.db.update(friendships).set(response).where(eq(friendships.id, id));
  await forgetNotices(work, friendship);
  if (status === "accepted") {
    await requireRoomForFriend(work, addresseeId, "You");
    await requireRoomForFriend(work, requesterId, "They");
    await work.db.insert(friendLinks).values([
      { userId: requesterId, friendId: addresseeId, friendshipId: id },
      { userId: addresseeId, friendId: requesterId, friendshipId: id },
    ]);
    await addNotice(work, { kind: "friend.accepted", userId: requesterId, actorId: addresseeId });
  }
  // For the other devices of whoever answered. Nobody is told that they were declined.
  const type = status === "accepted" ? "friend.accepted" : "friend.removed";
  const event = { type, userId: requesterId } as const;
  work.publish({ kind: "socket", to: { userIds: [addresseeId] }, event });
  return { ...friendship, ...response };
}

export async function askToBeFriends(
  work: Work,
  requesterId: string,
  addresseeId: string,
): Promise<Friendship> {
  if (requesterId === addresseeId) {
    throw new Refusal("invalid_input", "You cannot add yourself", { field: "addresseeId" });
  }
  const existing = await lockPair(work, requesterId, addresseeId);
  await requireVisiblePerson(work.db, requesterId, addresseeId);
  if (existing?.status === "accepted") throw new Refusal("conflict", "You are already friends");
  if (existing?.status === "pending") {
    if (existing.requesterId === requesterId) throw new Refusal("conflict", "Request already sent");
    return respond(work, existing, "accepted");
  }
  await requireRoomForFriend(work, requesterId, "You");
  if (existing) await work.db.delete(friendships).where(eq(friendships.id, existing.id));
  const [friendship] = await work.db
    .insert(friendships)
    .values({ requesterId, addresseeId, status: "pending", createdAt: work.now })
    .returning();
  await addNotice(work, { kind: "friend.request", userId: addresseeId, actorId: requesterId });
  return friendship!;
}

export async function answerRequest(
  work: Work,
  userId: string,
  id: string,
  status: "accepted" | "declined",
): Promise<Friendship> {
  const friendship = await lockMine(work, userId, id);
  if (friendship.addresseeId !== userId) {
    throw new Refusal("forbidden", "Only the person who was asked can answer");
  }
  if (friendship.status === status) return friendship;
  if (friendship.status !== "pending") {
    throw new Refusal("conflict", `You have already ${friendship.status} this request`);
  }
  return respond(work, friendship, status);
}

/** Takes a friendship that `lockPair` returned. */
export async function dissolve(work: Work, friendship: Friendship): Promise<void> {
  const { id, requesterId, addresseeId, status } = friendship;
  await work.db.delete(friendships).where(eq(friendships.id, id));
  await forgetNotices(work, friendship);
  if (status === "declined") return;
  const tell = (reader: string, userId: string): void =>
    work.publish({
      kind: "socket",
      to: { userIds: [reader] },
      event: { type: "friend.removed", userId },
    });
  tell(requesterId, addresseeId);
  tell(addresseeId, requesterId);
}

export const removeFriendship = async (work: Work, userId: string, id: string): Promise<void> =>
  dissolve(work, await lockMine(work, userId, id));

export async function muteFriend(
  { db }: Work,
  userId: string,
  friendId: string,
  muted: boolean,
): Promise<void> {
  const changed = await db
    .update(friendLinks)
    .set({ muted })
    .where(and(eq(friendLinks.userId, userId), eq(friendLinks.friendId, friendId)))
    .returning();
  if (changed.length === 0) throw notFound("Friend");
}
