import type { AttendanceStatus } from "@festival/shared/contract/plans";
import { DAY_MS, toIso } from "@festival/shared/time/zone";
import { type SQL, sql } from "drizzle-orm";
import { NEXT_POSITION } from "../../db/schema/feed";
import type { Work } from "../../services";

// Call these after a change of plans, in its transaction. A card gets its position the first time,
// and keeps it whatever happens next.

/** Picks that find a signal this soon after a festival still make a recap card. Later, it is history. */
const LATE_PICKS_MS = 7 * DAY_MS;

interface PlanChange {
  userId: string;
  festivalId: string;
}

const rowOf = (kind: string, { userId, festivalId }: PlanChange): SQL =>
  sql`actor_id = ${userId} and kind = ${kind} and kind <> 'post'
      and coalesce(festival_id, 0) = ${festivalId}`;

const endsAfter = (festivalId: string, instant: string): SQL =>
  sql`exists (select from festivals where id = ${festivalId}
              and coalesce(ends_at > ${instant}, true))`;

function tellFriends(work: Work, { userId, festivalId }: PlanChange): void {
  const event = { type: "schedule.changed", userId, festivalId } as const;
  work.publish({ kind: "socket", to: { friendsOf: userId }, event });
}

/** After a past festival is added by hand. However many follow, a person has one history card. */
export async function recordHistoryChange({ db, now }: Work, userId: string): Promise<void> {
  await db.execute(sql`
    insert into activity (actor_id, kind, at) values (${userId}, 'history', ${now})
    on conflict do nothing`);
}

export async function recordAttendanceChange(
  work: Work,
  change: PlanChange & { status: AttendanceStatus | null; addedManually: boolean },
): Promise<void> {
  const { userId, festivalId } = change;
  const status = sql`${change.status === "went" ? null : change.status}::text`;
  await work.db.execute(sql`
    with changed as (
      update activity set
        status = ${status},
        away_from = case when ${status} is null then ${NEXT_POSITION} else away_from end,
        away_until = case when ${status} is null then null
                          when status is null then ${NEXT_POSITION} else away_until end
      where ${rowOf("going", change)} and status is distinct from ${status})
    insert into activity (actor_id, kind, festival_id, at, status)
    select ${userId}, 'going', ${festivalId}, ${work.now}, ${status}
    where ${status} is not null and ${endsAfter(festivalId, work.now)}
      and not exists (select from activity where ${rowOf("going", change)})
    on conflict do nothing`);
  if (change.status === "went" && change.addedManually) await recordHistoryChange(work, userId);
  tellFriends(work, change);
}

/** After a pick is added or removed. Beyond the first pick, this is one index lookup. */
export async function recordPicksChange(work: Work, change: PlanChange): Promise<void> {
  await work.db.execute(sql`
    insert into activity (actor_id, kind, festival_id, at)
    select ${change.userId}, 'schedule', ${change.festivalId}, ${work.now}
    where not exists (select from activity where ${rowOf("schedule", change)})
      and ${endsAfter(change.festivalId, toIso(work.nowMs - LATE_PICKS_MS))}
    on conflict do nothing`);
  tellFriends(work, change);
}
