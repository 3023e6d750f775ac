import { z } from "zod";
import { findCountry } from "../countries";
import { isGenre } from "../genres";
import { isTimezone } from "../time/zone";
import { artistSchema, bookingSchema, festivalSchema, setSchema, stageSchema } from "./catalog";
import { endpoint } from "./endpoint";
import { catalogId, catalogIdParams, plainDate } from "./fields";

// These fields take what a form holds as well as typed JSON, so the form and the server share them.

const line = z
  .string("Fill this in")
  .overwrite((typed) => typed.replace(/\s+/g, " ").trim())
  .min(1, "Fill this in")
  .max(300, "Use at most 300 characters");

const orBlank = <Field extends z.ZodType>(field: Field) =>
  z.preprocess(
    (value: z.input<Field> | "" | null) =>
      typeof value === "string" ? value.trim() || null : value,
    field.nullable(),
  );

const typedNumber = (field: z.ZodNumber) =>
  z.preprocess(
    (value: number | string) =>
      typeof value === "string" && value.trim() ? Number(value.replace(",", ".")) : value,
    field,
  );

const degrees = (most: number) => {
  const message = `Use a number from -${most} to ${most}`;
  return orBlank(typedNumber(z.number(message).min(-most, message).max(most, message)));
};

const wholeNumber = (least: number, most: number) => {
  const message = `Use a whole number from ${least} to ${most}`;
  return typedNumber(z.number(message).int(message).min(least, message).max(most, message));
};

const aliases = z.preprocess(
  (value: string | string[]) =>
    typeof value === "string" ? value.split(";").filter((part) => part.trim()) : value,
  z.array(line).max(100, "Use at most 100 names"),
);

const genres = z.array(z.string().refine(isGenre, "Not a known genre")).max(300);

const clockTime = z
  .string("Use a 24-hour time such as 21:30")
  .overwrite((typed) =>
    typed
      .trim()
      .replace(/^(\d{1,2})[:.h]?(\d\d)$/, (_, hour, minute) => `${hour.padStart(2, "0")}:${minute}`)
      .replace(/^24:/, "00:"),
  )
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Use a 24-hour time such as 21:30");

export const festivalForm = z
  .object({
    name: line,
    startDate: orBlank(plainDate),
    endDate: orBlank(plainDate),
    datesConfirmed: z.boolean(),
    usualMonth: orBlank(wholeNumber(1, 12)),
    venueName: orBlank(line),
    city: line,
    country: line
      .overwrite((typed) => findCountry(typed) ?? "?")
      .length(2, "Use a country's name or its two-letter code"),
    /** Left blank, these three come from the city. */
    lat: degrees(90),
    lng: degrees(180),
    timezone: orBlank(line.refine(isTimezone, "Use a zone such as Europe/Berlin")),
    dayStartHour: wholeNumber(0, 23),
    genres,
    aliases,
    website: orBlank(
      z.url({ protocol: /^https?$/, error: "Use an address that starts with https://" }).max(2000),
    ),
    cancelled: z.boolean(),
  })
  .superRefine(({ startDate, endDate, lat, lng }, context) => {
    const fault = (field: string, message: string) =>
      context.addIssue({ code: "custom", path: [field], message });
    if (!startDate !== !endDate)
      fault(startDate ? "endDate" : "startDate", "Give both dates, or neither");
    if (startDate && endDate && endDate < startDate)
      fault("endDate", "Must not be before the first day");
    if ((lat === null) !== (lng === null))
      fault(lat === null ? "lat" : "lng", "Give both, or neither");
  });
export type FestivalValues = z.output<typeof festivalForm>;

export const stageForm = z.object({
  name: line,
  colorHex: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, "Use a colour such as #A78BFA"),
});
export type StageValues = z.output<typeof stageForm>;

export const artistForm = z.object({
  name: line,
  mbid: orBlank(z.guid("Use a MusicBrainz id, or leave it blank").toLowerCase()),
  genres,
  aliases,
});
export type ArtistValues = z.output<typeof artistForm>;

/** In festival time: 01:00 on a day is in that day's night. */
export const setForm = z.object({
  billing: line,
  stageId: z.string().min(1, "Choose a stage").pipe(catalogId),
  day: plainDate,
  start: clockTime,
  end: clockTime,
  cancelled: z.boolean(),
});
export type SetValues = z.output<typeof setForm>;

export const bookingForm = z.object({ day: orBlank(plainDate) });

/** `basedOn` is the record as the editor last saw it. If it has changed since, the save is refused. */
const edit = <Values extends z.ZodType, Seen extends z.ZodType>(values: Values, basedOn: Seen) =>
  z.object({ values, basedOn });

const created = z.object({ id: catalogId });

export const createFestival = endpoint({
  method: "POST",
  path: "/editor/festivals",
  summary: "Add a festival, or with `seriesId` another edition of one",
  access: "editor",
  body: z.object({ values: festivalForm, seriesId: catalogId.optional() }),
  response: created,
  status: 201,
});

export const editFestival = endpoint({
  method: "PUT",
  path: "/editor/festivals/:id",
  summary: "Change or cancel a festival",
  access: "editor",
  params: catalogIdParams,
  body: edit(festivalForm, festivalSchema),
});

export const createStage = endpoint({
  method: "POST",
  path: "/editor/festivals/:id/stages",
  summary: "Add a stage",
  access: "editor",
  params: catalogIdParams,
  body: z.object({ values: stageForm }),
  response: created,
  status: 201,
});

export const editStage = endpoint({
  method: "PUT",
  path: "/editor/stages/:id",
  summary: "Rename or recolour a stage",
  access: "editor",
  params: catalogIdParams,
  body: edit(stageForm, stageSchema),
});

export const deleteStage = endpoint({
  method: "DELETE",
  path: "/editor/stages/:id",
  summary: "Delete a stage that has no sets",
  access: "editor",
  params: catalogIdParams,
});

export const createSet = endpoint({
  method: "POST",
  path: "/editor/festivals/:id/sets",
  summary: "Add a set; its artists come from the billing",
  access: "editor",
  params: catalogIdParams,
  body: z.object({ values: setForm }),
  response: created,
  status: 201,
});

export const editSet = endpoint({
  method: "PUT",
  path: "/editor/sets/:id",
  summary: "Change, cancel or restore a set",
  access: "editor",
  params: catalogIdParams,
  body: edit(setForm, setSchema),
});

export const createArtist = endpoint({
  method: "POST",
  path: "/editor/artists",
  summary: "Add an artist",
  access: "editor",
  body: z.object({ values: artistForm }),
  response: created,
  status: 201,
});

export const editArtist = endpoint({
  method: "PUT",
  path: "/editor/artists/:id",
  summary: "Change an artist",
  access: "editor",
  params: catalogIdParams,
  body: edit(artistForm, artistSchema),
});

const bookingParams = catalogIdParams.extend({ artistId: catalogId });

export const putBooking = endpoint({
  method: "PUT",
  path: "/editor/festivals/:id/lineup/:artistId",
  summary: "Put an artist on a lineup, or change their day",
  access: "editor",
  params: bookingParams,
  body: edit(bookingForm, bookingSchema.nullable()),
});

export const deleteBooking = endpoint({
  method: "DELETE",
  path: "/editor/festivals/:id/lineup/:artistId",
  summary: "Take an artist who has no set off a lineup",
  access: "editor",
  params: bookingParams,
});
