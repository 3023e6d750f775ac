import { sql } from "drizzle-orm";
import { rowsOf } from "../../db/database";
import type { Work } from "../../services";
import { hasRecap } from "../friends/history";
import { addNotices } from "../notices/add-notice";

/** When a festival has ended, each schedule card becomes a recap card, and its other cards go. */
export async function wrapUpEndedFestivals(work: Work): Promise<void> {
  const { now } = work;
  const made = await rowsOf<{ userId: string; festivalId: string }>(
    work.db,
    sql`with ended as (select id from festivals where ends_at <= ${now}),
        old_news as (delete from festival_news where festival_id in (select id from ended)),
        plans as (
          delete from activity
          where kind in ('going', 'schedule') and festival_id in (select id from ended)
          returning position, kind, actor_id, festival_id)
        insert into activity (actor_id, kind, festival_id, at)
        select plan.actor_id, 'recap', festival.id, ${now}
        from plans plan join festivals festival on festival.id = plan.festival_id
        where plan.kind = 'schedule' and ${hasRecap(sql`plan.actor_id`, now)}
        order by festival.ends_at, plan.position
        on conflict do nothing
        returning actor_id as "userId", festival_id as "festivalId"`,
  );
  await addNotices(
    work,
    made.map((recap) => ({ kind: "recap.ready", ...recap })),
  );
}
