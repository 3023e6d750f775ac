import { z } from "zod";
import { LIMITS } from "../limits";
import { artistSchema, bookingSchema, festivalSchema, setSchema, stageSchema } from "./catalog";
import { endpoint } from "./endpoint";
import { catalogId, catalogIdParams, instant, queryNumber, uuid, uuidParams } from "./fields";
import { personSchema } from "./people";

export const ALERT_MINUTES = [0, 5, 10, 15, 30] as const;
/** How long before a set its alert fires; 0 is as it starts. */
export type AlertMinutes = (typeof ALERT_MINUTES)[number];
const alertMinutesField = z.literal(ALERT_MINUTES, "Use 0, 5, 10, 15 or 30 minutes");

export const ATTENDANCE_STATUSES = ["going", "interested", "went"] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];
const statusField = z.enum(ATTENDANCE_STATUSES, "Use going, interested or went");

const noteField = z
  .string()
  .trim()
  .max(LIMITS.noteLength, `Use at most ${LIMITS.noteLength} characters`);

export const MOST_COMPANIONS = 50;

export const scheduleItemSchema = z
  .object({
    id: uuid,
    userId: uuid,
    festivalId: catalogId,
    setId: catalogId,
    alertMinutes: alertMinutesField,
    attended: z.boolean().nullable(),
    note: z.string().nullable(),
    companions: z.array(uuid),
    sharedWithFriends: z.boolean(),
    removed: z.boolean(),
    updatedAt: instant,
  })
  .meta({ id: "ScheduleItem" });
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

export const attendanceSchema = z
  .object({
    userId: uuid,
    festivalId: catalogId,
    status: statusField.nullable(),
    addedManually: z.boolean(),
    updatedAt: instant,
  })
  .meta({ id: "Attendance" });
export type Attendance = z.infer<typeof attendanceSchema>;

export const followSchema = z
  .object({ artistId: catalogId, following: z.boolean(), updatedAt: instant })
  .meta({ id: "Follow" });
export type Follow = z.infer<typeof followSchema>;

/** A year of a series that the catalog has no edition for, kept in one person's history. */
const pastEditionSchema = z
  .object({
    seriesId: catalogId,
    year: z.int(),
    name: z.string(),
    went: z.boolean(),
    updatedAt: instant,
  })
  .meta({ id: "PastEdition" });
export type PastEdition = z.infer<typeof pastEditionSchema>;

const plansSchema = z
  .object({
    items: z.array(scheduleItemSchema),
    /** Cleared ones too, since their stamps decide whether a first pick sets Going. */
    attendance: z.array(attendanceSchema),
    follows: z.array(followSchema),
    pastEditions: z.array(pastEditionSchema),
    /** What the above refer to, so that alerts, the archive and recaps need no download. */
    festivals: z.array(festivalSchema),
    stages: z.array(stageSchema),
    sets: z.array(setSchema),
    artists: z.array(artistSchema),
    friends: z.array(personSchema),
  })
  .meta({ id: "Plans" });
export type Plans = z.infer<typeof plansSchema>;

export const getMyPlans = endpoint({
  method: "GET",
  path: "/me/plans",
  summary: "My picks, attendance and follows",
  access: "user",
  response: plansSchema,
});

const lineupSchema = z.object({
  stages: z.array(stageSchema),
  sets: z.array(setSchema),
  artists: z.array(artistSchema),
  bookings: z.array(bookingSchema),
});
export type LineupRecords = z.infer<typeof lineupSchema>;

const friendPlansSchema = z.object({
  friendItems: z.array(z.object({ userId: uuid, setId: catalogId })),
  friendAttendance: z.array(z.object({ userId: uuid, status: statusField })),
  /** Everyone named in `friendItems` and `friendAttendance`. */
  friends: z.array(personSchema),
});
export type FriendPlans = z.infer<typeof friendPlansSchema>;

const downloadSchema = z
  .object({
    festival: festivalSchema,
    ...lineupSchema.partial().shape,
    picksVersion: z.string(),
    myItems: z.array(scheduleItemSchema).optional(),
    ...friendPlansSchema.partial().shape,
  })
  .meta({ id: "Download" });
export type Download = z.infer<typeof downloadSchema>;

export const downloadFestival = endpoint({
  method: "GET",
  path: "/festivals/:id/download",
  summary: "Everything needed to plan a festival offline",
  access: "user",
  params: catalogIdParams,
  query: z.object({
    /** When it is the current one, the stages, sets, artists and bookings are left out. */
    lineupVersion: queryNumber.int().optional(),
    /** When it is the current one, my items and friends' plans are left out. */
    picksVersion: z.string().max(40).optional(),
  }),
  response: downloadSchema,
});

/** Fields that are left out keep their values, but for `removed`, which becomes false. */
const itemWriteSchema = z.object({
  setId: catalogId,
  alertMinutes: alertMinutesField.optional(),
  updatedAt: instant,
  attended: z.boolean().nullable().optional(),
  note: noteField.nullable().optional(),
  companions: z
    .array(uuid)
    .max(MOST_COMPANIONS, `Choose at most ${MOST_COMPANIONS} companions`)
    .optional(),
  sharedWithFriends: z.boolean().optional(),
  removed: z.boolean().optional(),
});
export type ItemWrite = z.infer<typeof itemWriteSchema>;

export const putScheduleItem = endpoint({
  method: "PUT",
  path: "/schedule-items/:id",
  summary: "Pick, change or remove a set; answers with the item that won",
  access: "user",
  params: uuidParams,
  body: itemWriteSchema,
  response: scheduleItemSchema,
});

export const putAttendance = endpoint({
  method: "PUT",
  path: "/festivals/:id/attendance",
  summary: "Say that I am going, interested or went; null clears it",
  access: "user",
  params: catalogIdParams,
  body: z.object({ status: statusField.nullable(), updatedAt: instant }),
  response: attendanceSchema,
});

export const putFollow = endpoint({
  method: "PUT",
  path: "/artists/:id/follow",
  summary: "Follow or unfollow an artist",
  access: "user",
  params: catalogIdParams,
  body: z.object({ following: z.boolean(), updatedAt: instant }),
  response: followSchema,
});

export const EARLIEST_PAST_YEAR = 1950;

export const putPastEdition = endpoint({
  method: "PUT",
  path: "/me/past-editions/:seriesId/:year",
  summary: "Add to my history, or remove, a year of a series that the catalog lacks",
  access: "user",
  params: z.object({
    seriesId: catalogId,
    year: queryNumber
      .int()
      .min(EARLIEST_PAST_YEAR, `Use a year from ${EARLIEST_PAST_YEAR}`)
      .max(2999, "Use a year that has passed"),
  }),
  body: z.object({ went: z.boolean(), updatedAt: instant }),
  response: pastEditionSchema,
});
