import { z } from "zod";
import { LIMITS } from "../limits";
import { endpoint } from "./endpoint";
import { catalogId, fileField, plainDate, queryFlag, queryNumber } from "./fields";

export const IMPORT_KINDS = ["festivals", "artists", "timetable"] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a column can hold, for each kind of import. */
export const IMPORT_FIELDS = {
  festivals: [
    "id",
    "name",
    "start",
    "end",
    "year",
    "month",
    "city",
    "country",
    "venue",
    "lat",
    "lng",
    "coordinates",
    "timezone",
    "genres",
    "aliases",
    "website",
    "lineup",
    "cancelled",
  ],
  artists: ["name", "genres", "mbid", "aliases"],
  timetable: ["artist", "stage", "day", "start", "end", "time", "endDay", "mbid", "cancelled"],
} as const satisfies Record<ImportKind, readonly string[]>;
export type ImportField<Kind extends ImportKind> = (typeof IMPORT_FIELDS)[Kind][number];

/** Answers to what a file leaves open. A skipped row's reason names the one that it needs. */
export const readingOptionsSchema = z.object({
  /** A WHATWG label such as `windows-1252`. A byte order mark overrides it. */
  encoding: z.string().max(40).optional(),
  /** For a table whose header is not recognised. 0 says that it has none. */
  headerLine: queryNumber.int().min(0).optional(),
  dateOrder: z.enum(["dmy", "mdy"]).optional(),
  /** How to read 7:30 when nothing says am or pm. */
  clock: z.enum(["24", "pm"]).optional(),
  /** Whether 01:00 under Friday is in Friday's night or on Friday's date. */
  smallHours: z.enum(["night", "date"]).optional(),
  /** The first of the seven days that a weekday alone refers to. */
  weekOf: plainDate.optional(),
});
export type ReadingOptions = z.infer<typeof readingOptionsSchema>;

export const IMPORT_ACTIONS = ["added", "changed", "moved", "cancelled"] as const;

const count = z.int().min(0);
/** Lines count from 1. `sheet` is set for a workbook. */
const rowRemark = z.object({ line: z.int(), sheet: z.string().optional(), reason: z.string() });

const importReportSchema = z
  .object({
    format: z.string(),
    /** False for a preview, and when there is a `problem`. */
    applied: z.boolean(),
    /** Why nothing can be imported as things stand, such as a column that must be chosen. */
    problem: z.string().nullable(),
    columns: z.array(
      z.object({
        /** From 1; `map` accepts it in place of the header. */
        number: z.int(),
        header: z.string().nullable(),
        samples: z.array(z.string()),
        fields: z.array(z.string()),
      }),
    ),
    /** `changed` includes `moved`. */
    counts: z.object({
      rows: count,
      added: count,
      changed: count,
      moved: count,
      cancelled: count,
      unchanged: count,
      skipped: count,
    }),
    changes: z.array(
      z.object({ action: z.enum(IMPORT_ACTIONS), name: z.string(), detail: z.string() }),
    ),
    skipped: z.array(rowRemark),
    /** Rows that were imported but want a look: doubtful matches, values left out. */
    warnings: z.array(rowRemark),
    /** How the file as a whole was read. */
    notes: z.array(z.string()),
  })
  .meta({ id: "ImportReport" });
export type ImportReport = z.infer<typeof importReportSchema>;

/** An upload's report cuts each list to this length; `counts` stays whole. */
export const UPLOAD_REPORT_ROWS = 500;

/** A form has no nesting, so an object travels as JSON text. */
const textByField = z
  .string()
  .max(10_000)
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue({ code: "custom", message: "Not valid JSON" });
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.string()));

export const importFile = endpoint({
  method: "POST",
  path: "/editor/imports",
  summary: "Preview or apply a file of festivals, artists or set times",
  access: "editor",
  uploadLimitBytes: LIMITS.importBytes,
  body: readingOptionsSchema.extend({
    file: fileField("Choose a file"),
    kind: z.enum(IMPORT_KINDS),
    /** Needed for a timetable. */
    festivalId: catalogId.optional(),
    /** `{"artist": "Band"}`: a header, a column number from 1, or "" for no column. */
    map: textByField.optional(),
    /** `{"stage": "Main"}`: a value for the rows that have none. */
    set: textByField.optional(),
    dryRun: queryFlag.optional(),
    replace: queryFlag.optional(),
  }),
  response: importReportSchema,
});
