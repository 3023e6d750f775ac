import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { idOf, instant, textList } from "../columns";
import { userRef } from "./accounts";
import { artistRef, festivalRef, series, sets } from "./catalog";

// Removal is a stamped write, so rows stay, and an old edit cannot bring them back.

export const stamps = () => ({
  updatedAt: instant().notNull(),
  /** What the latest writes from the future claimed, so that a replay is not capped afresh. */
  cappedStamps: textList(),
});

export const attendance = pgTable(
  "attendance",
  {
    userId: userRef(),
    festivalId: festivalRef(),
    /** "going" reads as Went once the festival has ended. Null once cleared. */
    status: text().$type<"going" | "interested" | "went">(),
    addedManually: boolean().notNull().default(false),
    ...stamps(),
  },
  (row) => [primaryKey({ columns: [row.userId, row.festivalId] }), index().on(row.festivalId)],
);

export const scheduleItems = pgTable(
  "schedule_items",
  {
    userId: userRef(),
    setId: idOf()
      .notNull()
      .references(() => sets.id, { onDelete: "cascade" }),
    festivalId: festivalRef(),
    /** The first id that a device gave it. */
    id: uuid().notNull(),
    alertMinutes: smallint().notNull().default(15),
    attended: boolean(),
    note: text(),
    companions: uuid().array().notNull().default(sql`'{}'`),
    sharedWithFriends: boolean().notNull().default(false),
    removed: boolean().notNull().default(false),
    ...stamps(),
  },
  (item) => [
    primaryKey({ columns: [item.userId, item.setId] }),
    index().on(item.festivalId, item.userId),
    index().on(item.setId),
    // Finds where a person is named, when their account is deleted.
    index().using("gin", item.companions).where(sql`${item.companions} <> '{}'`),
    check("schedule_items_alert", sql`${item.alertMinutes} in (0, 5, 10, 15, 30)`),
  ],
);

export const artistFollows = pgTable(
  "artist_follows",
  {
    userId: userRef(),
    artistId: artistRef(),
    following: boolean().notNull(),
    createdAt: instant().notNull(),
    ...stamps(),
  },
  (row) => [primaryKey({ columns: [row.userId, row.artistId] }), index().on(row.artistId)],
);

/** A year of a series that the catalog has no edition for. Only its owner's history has it. */
export const pastEditions = pgTable(
  "past_editions",
  {
    userId: userRef(),
    seriesId: idOf()
      .notNull()
      .references(() => series.id, { onDelete: "cascade" }),
    year: smallint().notNull(),
    went: boolean().notNull(),
    ...stamps(),
  },
  (row) => [
    primaryKey({ columns: [row.userId, row.seriesId, row.year] }),
    index().on(row.seriesId),
  ],
);
