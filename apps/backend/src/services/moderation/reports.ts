import type { ParsedInputOf } from "@festival/shared/contract/endpoint";
import type { Page } from "@festival/shared/contract/fields";
import type { createReport, Report } from "@festival/shared/contract/moderation";
import { and, eq, isNull, type SQL, sql } from "drizzle-orm";
import { type Db, rowsOf } from "../../db/database";
import { users } from "../../db/schema/accounts";
import { reports } from "../../db/schema/posts";
import { notFound, Refusal } from "../../errors";
import type { Work } from "../../services";
import { personJson, seesName, seesPost } from "../friends/visibility";
import { photoUrlSql } from "../media/photo-url";
import { type PageQuery, pageByOffset } from "../paging";
import { erasePost } from "../posts/posts";
import { eraseReply } from "../posts/responses";

type NewReport = ParsedInputOf<typeof createReport>["body"];

/** Whom a report is about, if the reporter can see its subject. One can block first, then report. */
const PERSON_BEHIND: Record<Report["subject"], (reporterId: string, id: string) => SQL> = {
  person: (reporterId, id) => sql`
    select id from users where id = ${id} and (${seesName(reporterId, sql`id`)}
      or id in (select blocked_id from blocks where blocker_id = ${reporterId}))`,
  post: (reporterId, id) => sql`
    select author_id as id from posts post where post.id = ${id} and ${seesPost(reporterId)}`,
  reply: (reporterId, id) => sql`
    select reply.author_id as id from replies reply join posts post on post.id = reply.post_id
    where reply.id = ${id} and not reply.deleted and ${seesPost(reporterId)}
      and ${seesName(reporterId, sql`reply.author_id`)}`,
};

export async function fileReport(work: Work, reporterId: string, report: NewReport): Promise<void> {
  const { subject, subjectId } = report;
  const [person] = await rowsOf<{ id: string }>(
    work.db,
    PERSON_BEHIND[subject](reporterId, subjectId),
  );
  if (!person) throw notFound(`That ${subject} was`);
  if (person.id === reporterId) throw new Refusal("invalid_input", "You cannot report yourself");
  await work.db
    .insert(reports)
    .values({ ...report, reporterId, personId: person.id, createdAt: work.now })
    .onConflictDoNothing();
}

export const openReports = (db: Db, editorId: string, query: PageQuery): Promise<Page<Report>> =>
  pageByOffset(query, (limit, offset) =>
    rowsOf<Report>(
      db,
      sql`select report.id, subject, reason, details, report.created_at as "createdAt",
            ${personJson("reporter", editorId)} as reporter,
            ${personJson("reported", editorId)} as person,
            case subject
              when 'post' then (select text from posts where id = subject_id and not deleted)
              when 'reply' then (select text from replies where id = subject_id and not deleted)
            end as text,
            to_json(case subject
              when 'post' then array(select ${photoUrlSql(sql`photo_id`)} from post_photos
                                     where post_id = subject_id order by position)
              when 'person' then array_remove(array[reported.avatar_url], null)
              else '{}'
            end) as "photoUrls"
          from reports report
          join users reporter on reporter.id = reporter_id
          join users reported on reported.id = person_id
          where outcome is null
          order by report.created_at, report.id limit ${limit} offset ${offset}`,
    ),
  );

/** Removing something also closes everyone else's reports of it. */
export async function settleReport(
  work: Work,
  id: string,
  outcome: "dismissed" | "removed",
): Promise<void> {
  const [report] = await work.db.select().from(reports).where(eq(reports.id, id)).for("update");
  if (!report) throw notFound("Report");
  if (report.outcome) return;
  const { subject, subjectId } = report;
  const settled =
    outcome === "removed"
      ? and(eq(reports.subject, subject), eq(reports.subjectId, subjectId), isNull(reports.outcome))
      : eq(reports.id, id);
  await work.db.update(reports).set({ outcome }).where(settled);
  if (outcome === "dismissed") return;
  if (subject === "post") await erasePost(work, subjectId);
  else if (subject === "reply") await eraseReply(work, subjectId);
  else await work.db.update(users).set({ avatarUrl: null }).where(eq(users.id, subjectId));
}
