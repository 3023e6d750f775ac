import type { CardKind, NewsTopic } from "@festival/shared/contract/feed";
import type { NoticeKind } from "@festival/shared/contract/notices";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  pgSequence,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { idOf, instant, serialId } from "../columns";
import { userRef, users } from "./accounts";
import { festivalRef, festivals } from "./catalog";
import { optionalPostRef, optionalReplyRef } from "./posts";

/** One order for all cards. Times would not do: they tie, and servers' clocks differ. */
export const feedPositions = pgSequence("feed_positions");
export const NEXT_POSITION = sql`nextval('feed_positions')`;

const idList = () => idOf().array().notNull().default(sql`'{}'`);

/** Where a person's card stands. What it says, and whether it is still true, is read afresh. */
export const activity = pgTable(
  "activity",
  {
    position: idOf().primaryKey().default(NEXT_POSITION),
    actorId: userRef(),
    kind: text().$type<Exclude<CardKind, "news">>().notNull(),
    festivalId: idOf().references(() => festivals.id, { onDelete: "cascade" }),
    postId: optionalPostRef(),
    at: instant().notNull(),
    // The rest is for `going`, whose row outlives a change of mind so that toggling never bumps it.
    status: text().$type<"going" | "interested">(),
    /** The positions between which `status` was last null, so that a page in hand keeps its order. */
    awayFrom: idOf(),
    awayUntil: idOf(),
  },
  (row) => [
    index().on(row.actorId, row.kind, row.position),
    uniqueIndex("activity_once")
      .on(row.actorId, row.kind, sql`coalesce(${row.festivalId}, 0)`)
      .where(sql`${row.kind} <> 'post'`),
    // Holds all that grouping a Going card reads.
    index("activity_going")
      .on(row.festivalId, row.position, row.actorId, row.status, row.awayFrom, row.awayUntil)
      .where(sql`${row.kind} = 'going'`),
    index("activity_going_by_friend")
      .on(row.actorId, row.festivalId, row.position, row.status)
      .where(sql`${row.kind} = 'going'`),
    // Finds friends among the latest rows without reading the table.
    index().on(row.position, row.actorId),
    index().on(row.festivalId, row.kind),
    uniqueIndex().on(row.postId).where(sql`${row.postId} is not null`),
  ],
);

export const festivalNews = pgTable(
  "festival_news",
  {
    position: idOf().primaryKey().default(NEXT_POSITION),
    festivalId: festivalRef(),
    topic: text().$type<NewsTopic>().notNull(),
    /** For the topic `artists`: those who joined. */
    artistIds: idList(),
    /** False after a bulk import, when only those going or interested are told. */
    forFollowers: boolean().notNull(),
    at: instant().notNull(),
  },
  (news) => [index().on(news.festivalId, news.position)],
);

export const feedReads = pgTable("feed_reads", {
  userId: userRef().primaryKey(),
  position: idOf().notNull(),
});

export const notices = pgTable(
  "notices",
  {
    id: serialId().primaryKey(),
    userId: userRef(),
    kind: text().$type<NoticeKind>().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: "cascade" }),
    postId: optionalPostRef(),
    replyId: optionalReplyRef(),
    festivalId: idOf().references(() => festivals.id, { onDelete: "cascade" }),
    movedSetIds: idList(),
    cancelledSetIds: idList(),
    /** The lineup that a change of sets led to. */
    lineupVersion: idOf(),
    createdAt: instant().notNull(),
    read: boolean().notNull().default(false),
  },
  (notice) => [
    unique("notices_once")
      .on(
        notice.userId,
        notice.kind,
        notice.actorId,
        notice.postId,
        notice.replyId,
        notice.festivalId,
        notice.lineupVersion,
      )
      .nullsNotDistinct(),
    index().on(notice.userId, notice.id),
    index().on(notice.actorId),
    index().on(notice.postId),
    index().on(notice.replyId),
    index().on(notice.festivalId),
  ],
);
