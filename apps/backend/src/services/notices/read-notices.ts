import type { Page } from "@festival/shared/contract/fields";
import type { Notice } from "@festival/shared/contract/notices";
import { and, eq, lte, type SQL, sql } from "drizzle-orm";
import type { Database, Db } from "../../db/database";
import { hotQuery, isoText } from "../../db/hot-query";
import { notices } from "../../db/schema/feed";
import { FESTIVAL_BRIEF } from "../catalog/festival-brief";
import { personJson, seesName } from "../friends/visibility";
import { numbersInCursor, type PageQuery, pageFrom } from "../paging";

/** Ends in a `where` clause. A reaction that was taken back keeps its notice hidden, not deleted. */
export const noticesOf = (userId: SQL): SQL => sql`
  notices notice where notice.user_id = ${userId}
    and (notice.actor_id is null or ${seesName(userId, sql`notice.actor_id`)})
    and (notice.kind <> 'post.reaction' or (
      select reacted from reactions where post_id = notice.post_id and user_id = notice.actor_id))`;

const SET_CHANGES = sql`array(
  select json_build_object(
    'setId', sets.id::text, 'billing', billing, 'stageName', stages.name,
    'startsAt', ${isoText(sql`starts_at`)},
    'change', case when sets.id = any(notice.cancelled_set_ids) then 'cancelled' else 'moved' end)
  from sets join stages on stages.id = stage_id
  where sets.id = any(notice.moved_set_ids || notice.cancelled_set_ids)
  order by starts_at, sets.id)`;

const findNotices = hotQuery(
  { userId: "uuid", after: "bigint", before: "bigint", limit: "int" },
  ({ userId, after, before, limit }) => sql`
        select notice.id, kind, created_at as "createdAt", read, post_id as "postId",
          (select ${personJson("actor", userId)} from users actor
           where actor.id = notice.actor_id) as person,
          coalesce((select text from replies where id = notice.reply_id),
                   (select text from posts where id = notice.post_id)) as text,
          (select ${FESTIVAL_BRIEF} from festivals festival
           where festival.id = notice.festival_id) as festival,
          case when kind = 'sets.changed' then to_json(${SET_CHANGES}) end as changes
        from ${noticesOf(userId)} and notice.id > ${after} and notice.id < ${before}
        order by notice.id desc limit (select ${limit})`,
);

export async function readNotices(
  database: Database,
  userId: string,
  { cursor, limit, after = "0" }: PageQuery & { after?: string },
): Promise<Page<Notice>> {
  const [before = Number.MAX_SAFE_INTEGER] = cursor ? numbersInCursor(cursor, 1) : [];
  const range = { userId, after, before, limit: limit + 1 };
  const rows = await findNotices<Record<string, unknown>>(database, range);
  // Each kind has only some of the columns.
  const found = rows.map(
    (row) =>
      Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)) as Notice,
  );
  return pageFrom(found, limit, (last) => last.id);
}

export async function markRead(db: Db, userId: string, upTo: string): Promise<void> {
  await db
    .update(notices)
    .set({ read: true })
    .where(and(eq(notices.userId, userId), lte(notices.id, upTo), eq(notices.read, false)));
}
