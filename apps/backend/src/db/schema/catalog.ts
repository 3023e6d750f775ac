import type { LineupState } from "@festival/shared/contract/catalog";
import { DEFAULT_DAY_START_HOUR } from "@festival/shared/rules/festival-time";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
} from "drizzle-orm/pg-core";
import { idOf, instant, serialId, textList } from "../columns";

/** Links the editions of one festival. */
export const series = pgTable("series", {
  id: serialId().primaryKey(),
  name: text().notNull(),
});

export const festivals = pgTable(
  "festivals",
  {
    id: serialId().primaryKey(),
    seriesId: idOf()
      .notNull()
      .references(() => series.id, { onDelete: "cascade" }),
    name: text().notNull(),
    startDate: date(),
    endDate: date(),
    datesConfirmed: boolean().notNull().default(true),
    usualMonth: smallint(),
    timezone: text().notNull(),
    dayStartHour: smallint().notNull().default(DEFAULT_DAY_START_HOUR),
    venueName: text(),
    city: text().notNull(),
    country: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    genres: textList(),
    aliases: textList(),
    website: text(),
    cancelled: boolean().notNull().default(false),
    isSample: boolean().notNull().default(false),
    /** Higher is better known. Only breaks ties. */
    popularity: integer().notNull().default(0),
    source: text().notNull(),
    sourcedAt: instant().notNull(),
    /** What an editor has corrected, which imports then leave alone. */
    editedFields: textList(),
    lineupVersion: integer().notNull().default(0),
    updatedAt: instant().notNull(),
    // Derived from the dates, bookings and sets on every change.
    state: text().$type<LineupState>().notNull().default("undated"),
    startsAt: instant(),
    endsAt: instant(),
  },
  (festival) => [
    index().on(festival.seriesId),
    index().on(festival.endsAt),
    index().on(festival.startDate),
    check(
      "festivals_dates",
      sql`(${festival.startDate} is null) = (${festival.endDate} is null) and ${festival.startDate} <= ${festival.endDate}`,
    ),
    check(
      "festivals_place",
      sql`${festival.lat} between -90 and 90 and ${festival.lng} between -180 and 180`,
    ),
  ],
);

export const festivalRef = () =>
  idOf()
    .notNull()
    .references(() => festivals.id, { onDelete: "cascade" });

/** The id under which a source knows a festival. */
export const festivalSources = pgTable(
  "festival_sources",
  { source: text().notNull(), sourceId: text().notNull(), festivalId: festivalRef() },
  (row) => [
    primaryKey({ columns: [row.source, row.sourceId, row.festivalId] }),
    index().on(row.festivalId),
  ],
);

export const artists = pgTable(
  "artists",
  {
    id: serialId().primaryKey(),
    name: text().notNull(),
    /** The name lowercased here, since the database's `lower` depends on its locale. */
    nameKey: text().notNull(),
    /** The key before an editor's renaming, under which files still know the artist. */
    importedKey: text(),
    mbid: text().unique(),
    genres: textList(),
    aliases: textList(),
    isSample: boolean().notNull().default(false),
    popularity: integer().notNull().default(0),
    editedFields: textList(),
    updatedAt: instant().notNull(),
  },
  (artist) => [
    index().on(artist.nameKey),
    index().on(artist.isSample, artist.popularity).where(sql`${artist.popularity} > 0`),
    index().on(artist.importedKey).where(sql`${artist.importedKey} is not null`),
  ],
);

export const artistRef = () =>
  idOf()
    .notNull()
    .references(() => artists.id, { onDelete: "cascade" });

export const stages = pgTable(
  "stages",
  {
    id: serialId().primaryKey(),
    festivalId: festivalRef(),
    name: text().notNull(),
    /** The name before an editor's renaming, under which files still know the stage. */
    importedName: text(),
    colorHex: text().notNull(),
    position: integer().notNull().default(0),
    editedFields: textList(),
  },
  (stage) => [index().on(stage.festivalId)],
);

export const sets = pgTable(
  "sets",
  {
    id: serialId().primaryKey(),
    festivalId: festivalRef(),
    stageId: idOf()
      .notNull()
      .references(() => stages.id, { onDelete: "cascade" }),
    billing: text().notNull(),
    /** In billing order; empty for "TBA" and the like. */
    artistIds: idOf().array().notNull().default(sql`'{}'`),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    cancelled: boolean().notNull().default(false),
    editedFields: textList(),
    /** The set before an editor's first correction, as files still give it. */
    importedAs: jsonb().$type<Record<"billing" | "stageId" | "startsAt" | "endsAt", string>>(),
  },
  (set) => [
    index().on(set.festivalId, set.startsAt),
    index().on(set.stageId),
    index().using("gin", set.artistIds),
    check("sets_end_after_start", sql`${set.endsAt} > ${set.startsAt}`),
  ],
);

/** Who plays where: one row for each artist who is announced or has a set that is not cancelled. */
export const bookings = pgTable(
  "bookings",
  {
    festivalId: festivalRef(),
    artistId: artistRef(),
    day: date(),
    /** Listed in a lineup, so it stays even with no set. */
    announced: boolean().notNull().default(false),
  },
  (booking) => [
    primaryKey({ columns: [booking.festivalId, booking.artistId] }),
    index().on(booking.artistId, booking.festivalId),
  ],
);

/** Lineup entries that an editor has added, changed or withdrawn, which imports leave alone. */
export const bookingCorrections = pgTable(
  "booking_corrections",
  { festivalId: festivalRef(), artistId: artistRef() },
  (row) => [primaryKey({ columns: [row.festivalId, row.artistId] }), index().on(row.artistId)],
);

/** One row, raised by every catalog change, so that a server can tell when its caches are old. */
export const catalogRevision = pgTable("catalog_revision", {
  id: smallint().primaryKey().default(1),
  revision: integer().notNull(),
});

/** The festivals that each recent revision wrote to, so that a server need read only those again. */
export const catalogChanges = pgTable("catalog_changes", {
  revision: integer().primaryKey(),
  festivalIds: idOf().array().notNull(),
});
