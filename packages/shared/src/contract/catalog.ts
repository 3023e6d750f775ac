import { z } from "zod";
import { catalogId, instant, plainDate } from "./fields";

/** How much has been announced, least first. */
export const LINEUP_STATES = ["undated", "dates", "lineup", "timetable"] as const;
export type LineupState = (typeof LINEUP_STATES)[number];

/** One edition of a festival. */
export const festivalSchema = z
  .object({
    id: catalogId,
    seriesId: catalogId,
    name: z.string(),
    startDate: plainDate.nullable(),
    endDate: plainDate.nullable(),
    datesConfirmed: z.boolean(),
    usualMonth: z.int().min(1).max(12).nullable(),
    /** Midnight before `startDate`, in the festival's zone. */
    startsAt: instant.nullable(),
    /** When `endDate` has passed and the last set is over. */
    endsAt: instant.nullable(),
    timezone: z.string(),
    /** The hour at which one festival day turns into the next. */
    dayStartHour: z.int().min(0).max(23),
    venueName: z.string().nullable(),
    city: z.string(),
    country: z.string(),
    lat: z.number(),
    lng: z.number(),
    genres: z.array(z.string()),
    aliases: z.array(z.string()),
    website: z.string().nullable(),
    state: z.enum(LINEUP_STATES),
    cancelled: z.boolean(),
    isSample: z.boolean(),
    source: z.string(),
    sourcedAt: instant,
    lineupVersion: z.int(),
    updatedAt: instant,
  })
  .meta({ id: "Festival" });
export type Festival = z.infer<typeof festivalSchema>;

export const stageSchema = z
  .object({ id: catalogId, festivalId: catalogId, name: z.string(), colorHex: z.string() })
  .meta({ id: "Stage" });
export type Stage = z.infer<typeof stageSchema>;

export const artistSchema = z
  .object({
    id: catalogId,
    name: z.string(),
    mbid: z.string().nullable(),
    genres: z.array(z.string()),
    aliases: z.array(z.string()),
    isSample: z.boolean(),
  })
  .meta({ id: "Artist" });
export type Artist = z.infer<typeof artistSchema>;

export const setSchema = z
  .object({
    id: catalogId,
    festivalId: catalogId,
    stageId: catalogId,
    /** The name as printed. */
    billing: z.string(),
    /** The first of `artistIds`; null for "TBA" and the like. */
    artistId: catalogId.nullable(),
    artistIds: z.array(catalogId),
    startsAt: instant,
    endsAt: instant,
    cancelled: z.boolean(),
  })
  .meta({ id: "Set" });
export type FestivalSet = z.infer<typeof setSchema>;

/** An artist announced for a festival, before or without a set time. */
export const bookingSchema = z
  .object({ artistId: catalogId, day: plainDate.nullable() })
  .meta({ id: "Booking" });
export type Booking = z.infer<typeof bookingSchema>;
