import { z } from "zod";
import { endpoint } from "./endpoint";
import { instant, pageOf, pageQuery, uuid, uuidParams } from "./fields";
import { personSchema } from "./people";

export const listBlocked = endpoint({
  method: "GET",
  path: "/blocks",
  summary: "The people I have blocked, latest first",
  access: "user",
  query: z.object(pageQuery),
  response: pageOf(personSchema),
});

export const blockPerson = endpoint({
  method: "PUT",
  path: "/blocks/:id",
  summary: "Block a person, which ends any friendship and hides us from each other",
  access: "user",
  params: uuidParams,
});

export const unblockPerson = endpoint({
  method: "DELETE",
  path: "/blocks/:id",
  summary: "Unblock a person",
  access: "user",
  params: uuidParams,
});

export const REPORT_SUBJECTS = ["person", "post", "reply"] as const;
export const REPORT_REASONS = ["spam", "harassment", "inappropriate", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const createReport = endpoint({
  method: "POST",
  path: "/reports",
  summary: "Report a person, post or reply to the editors; safe to repeat",
  access: "user",
  body: z.object({
    subject: z.enum(REPORT_SUBJECTS),
    subjectId: uuid,
    reason: z.enum(REPORT_REASONS, "Choose a reason"),
    details: z.string().trim().max(500, "Use at most 500 characters").default(""),
  }),
});

const reportSchema = z
  .object({
    id: uuid,
    subject: z.enum(REPORT_SUBJECTS),
    reason: z.enum(REPORT_REASONS),
    details: z.string(),
    reporter: personSchema,
    /** The person reported, or the author. */
    person: personSchema,
    /** Of the post or reply; null for a person, or once its author has deleted it. */
    text: z.string().nullable(),
    /** Editors can open these while the report is open. */
    photoUrls: z.array(z.string()),
    createdAt: instant,
  })
  .meta({ id: "Report" });
export type Report = z.infer<typeof reportSchema>;

export const listReports = endpoint({
  method: "GET",
  path: "/reports",
  summary: "Open reports, oldest first",
  access: "editor",
  query: z.object(pageQuery),
  response: pageOf(reportSchema),
});

export const closeReport = endpoint({
  method: "PATCH",
  path: "/reports/:id",
  summary: "Close a report; `removed` deletes the post or reply, or a person's photo",
  access: "editor",
  params: uuidParams,
  body: z.object({ outcome: z.enum(["dismissed", "removed"]) }),
});
