import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { userRef } from "./accounts";

export const friendships = pgTable(
  "friendships",
  {
    id: uuid().primaryKey().defaultRandom(),
    requesterId: userRef(),
    addresseeId: userRef(),
    status: text().$type<"pending" | "accepted" | "declined">().notNull(),
    createdAt: instant().notNull(),
    respondedAt: instant(),
  },
  (row) => [
    uniqueIndex("friendships_pair").on(
      sql`least(${row.requesterId}, ${row.addresseeId})`,
      sql`greatest(${row.requesterId}, ${row.addresseeId})`,
    ),
    index().on(row.requesterId),
    index().on(row.addresseeId),
    check("friendships_two_people", sql`${row.requesterId} <> ${row.addresseeId}`),
  ],
);

/** Both directions of each accepted friendship, so that "my friends" is one index range. */
export const friendLinks = pgTable(
  "friend_links",
  {
    userId: uuid().notNull(),
    friendId: uuid().notNull(),
    friendshipId: uuid()
      .notNull()
      .references(() => friendships.id, { onDelete: "cascade" }),
    /** Whether `userId` keeps this friend's cards out of their feed. */
    muted: boolean().notNull().default(false),
  },
  (link) => [
    primaryKey({ columns: [link.userId, link.friendId] }),
    index("friend_links_feed").on(link.userId, link.friendId).where(sql`not ${link.muted}`),
    index().on(link.friendshipId),
  ],
);

export const blocks = pgTable(
  "blocks",
  { blockerId: userRef(), blockedId: userRef(), createdAt: instant().notNull() },
  (block) => [
    primaryKey({ columns: [block.blockerId, block.blockedId] }),
    index().on(block.blockedId),
  ],
);

export const devices = pgTable(
  "devices",
  {
    pushToken: text().primaryKey(),
    userId: userRef(),
    platform: text().notNull(),
    registeredAt: instant().notNull(),
  },
  (device) => [index().on(device.userId)],
);
