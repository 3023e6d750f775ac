import type { REPORT_SUBJECTS, ReportReason } from "@festival/shared/contract/moderation";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { idOf, instant, serialId } from "../columns";
import { userRef } from "./accounts";
import { festivals, stages } from "./catalog";
import { stamps } from "./plans";

export const photos = pgTable(
  "photos",
  {
    /** A hash of the owner and the bytes sent, so that a repeated upload finds its first. */
    id: uuid().primaryKey(),
    ownerId: userRef(),
    width: integer().notNull(),
    height: integer().notNull(),
    placeholder: text().notNull(),
    uploadedAt: instant().notNull(),
  },
  (photo) => [index().on(photo.ownerId)],
);

// A deleted post or reply keeps an emptied row, so that a replayed write cannot bring it back.

export const posts = pgTable(
  "posts",
  {
    id: uuid().primaryKey(),
    authorId: userRef(),
    text: text().notNull(),
    festivalId: idOf().references(() => festivals.id, { onDelete: "set null" }),
    stageId: idOf().references(() => stages.id, { onDelete: "set null" }),
    createdAt: instant().notNull(),
    arrivedAt: instant().notNull(),
    deleted: boolean().notNull().default(false),
  },
  (post) => [index().on(post.authorId), index().on(post.festivalId), index().on(post.stageId)],
);

export const optionalPostRef = () => uuid().references(() => posts.id, { onDelete: "cascade" });
const postRef = () => optionalPostRef().notNull();

export const postPhotos = pgTable(
  "post_photos",
  {
    postId: postRef(),
    position: smallint().notNull(),
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: "cascade" }),
  },
  (row) => [primaryKey({ columns: [row.postId, row.position] }), index().on(row.photoId)],
);

export const reactions = pgTable(
  "reactions",
  {
    postId: postRef(),
    userId: userRef(),
    reacted: boolean().notNull(),
    ...stamps(),
  },
  (row) => [primaryKey({ columns: [row.postId, row.userId] }), index().on(row.userId)],
);

export const replies = pgTable(
  "replies",
  {
    id: uuid().primaryKey(),
    postId: postRef(),
    authorId: userRef(),
    text: text().notNull(),
    createdAt: instant().notNull(),
    arrivalOrder: serialId(),
    deleted: boolean().notNull().default(false),
  },
  (reply) => [index().on(reply.postId), index().on(reply.authorId)],
);

export const optionalReplyRef = () => uuid().references(() => replies.id, { onDelete: "cascade" });

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: userRef(),
    subject: text().$type<(typeof REPORT_SUBJECTS)[number]>().notNull(),
    /** The person reported, or the author of the post or reply. */
    personId: userRef(),
    /** The id of that person, post or reply. */
    subjectId: uuid().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    details: text().notNull(),
    createdAt: instant().notNull(),
    /** Null while the report is open. */
    outcome: text().$type<"dismissed" | "removed">(),
  },
  (report) => [
    uniqueIndex("reports_open")
      .on(report.subjectId, report.reporterId)
      .where(sql`${report.outcome} is null`),
    index().on(report.reporterId),
    index().on(report.personId),
  ],
);
