import type { ItemWrite, ScheduleItem } from "@festival/shared/contract/plans";
import { applyItemWrite } from "@festival/shared/rules/last-write";
import { inArray, type SQL, sql } from "drizzle-orm";
import { rowsOf } from "../../db/database";
import { hotQuery } from "../../db/hot-query";
import { users } from "../../db/schema/accounts";
import { invalidField, Refusal } from "../../errors";
import { type Services, transact } from "../../services";
import { recordPicksChange } from "../feed/plan-activity";
import { friendIdsOf } from "../friends/visibility";
import { attendOnFirstPick } from "./attendance";
import { ITEM_JSON } from "./record-json";
import { lockPlansOf, settleStamp } from "./stamps";

// When a field gets its signal back, every phone sends these at once. So a write is two prepared
// statements with no lock: one reads, and one stores if the row is still as it was read.

interface Standing {
  festivalId: string;
  held: ScheduleItem | null;
  cappedStamps: string[] | null;
  hasPicks: boolean;
  /** Those of the write's companions who are friends. */
  friendIds: string[];
}

const readStanding = hotQuery(
  { userId: "uuid", setId: "bigint", companions: "text" },
  ({ userId, setId, companions }) => sql`
    select sets.festival_id as "festivalId", mine.*,
      exists (select from schedule_items where festival_id = sets.festival_id
              and user_id = ${userId} and not removed) as "hasPicks",
      to_json(array(select id from unnest(string_to_array(${companions}, ',')::uuid[]) id
                    where id in ${friendIdsOf(userId)})) as "friendIds"
    from sets left join lateral (
      select ${ITEM_JSON} as held, to_json(capped_stamps) as "cappedStamps"
      from schedule_items where user_id = ${userId} and set_id = sets.id) mine on true
    where sets.id = ${setId}`,
);

// Locking the companions makes this take turns with the deletion of any of their accounts.
const storeUnlessChanged = ({ row }: { row: SQL }): SQL => sql`
  insert into schedule_items (user_id, set_id, festival_id, id, alert_minutes, attended, note,
    companions, shared_with_friends, removed, updated_at, capped_stamps)
  select "userId", "setId", "festivalId", id, "alertMinutes", attended, note,
    array(select users.id from users where users.id = any(item.companions)
          order by array_position(item.companions, users.id) for key share),
    "sharedWithFriends", removed, "updatedAt", "cappedStamps"
  from json_to_record(${row}::json) as item ("userId" uuid, "setId" bigint,
    "festivalId" bigint, id uuid, "alertMinutes" smallint, attended boolean, note text,
    companions uuid[], "sharedWithFriends" boolean, removed boolean, "updatedAt" timestamptz,
    "cappedStamps" text[])
  on conflict (user_id, set_id) do update
  set (alert_minutes, attended, note, companions, shared_with_friends, removed, updated_at,
       capped_stamps)
    = (excluded.alert_minutes, excluded.attended, excluded.note, excluded.companions,
       excluded.shared_with_friends, excluded.removed, excluded.updated_at, excluded.capped_stamps)
  where date_trunc('milliseconds', schedule_items.updated_at) = (${row}::json ->> 'heldAt')::timestamptz
    and schedule_items.removed = (${row}::json ->> 'wasRemoved')::boolean
  returning ${ITEM_JSON} as item`;

type Stored = { item: ScheduleItem };

const storePrepared = hotQuery({ row: "text" }, storeUnlessChanged);

/** The first pick also sets Going and makes a feed card, all or nothing. */
const storeFirstPick = (
  services: Services,
  item: ScheduleItem,
  row: string,
): Promise<Stored | undefined> =>
  transact(services, async (work) => {
    const key = { userId: item.userId, festivalId: item.festivalId };
    await lockPlansOf(work, item.userId);
    const [stored] = await rowsOf<Stored>(work.db, storeUnlessChanged({ row: sql`${row}::text` }));
    if (!stored) return undefined;
    await attendOnFirstPick(work, key, item.updatedAt);
    await recordPicksChange(work, key);
    return stored;
  });

function announce({ bus }: Services, item: ScheduleItem, held: ScheduleItem | undefined): void {
  const { userId, festivalId } = item;
  // Friends see which sets are picked, and must not learn when a note or an alert changes.
  const to =
    item.removed === (held?.removed ?? true) ? { userIds: [userId] } : { friendsOf: userId };
  bus.publish({ kind: "socket", to, event: { type: "schedule.changed", userId, festivalId } });
}

/** Refuses a stranger. A deleted account is left out, since a phone offline could not know of it. */
async function checkCompanions(
  { db }: Services,
  { companions }: ItemWrite,
  { held, friendIds }: Standing,
): Promise<string[] | undefined> {
  // Someone who was a friend at the time stays in the archive.
  const allowed = new Set([...friendIds, ...(held?.companions ?? [])]);
  const others = companions?.filter((id) => !allowed.has(id)) ?? [];
  if (others.length > 0 && (await db.$count(users, inArray(users.id, others))) > 0) {
    throw invalidField("companions", "Only friends can be companions");
  }
  return companions?.filter((id) => allowed.has(id));
}

/** Gives the item that won, which is the held one if this write came too late. */
export async function writeScheduleItem(
  services: Services,
  { id, userId }: Pick<ScheduleItem, "id" | "userId">,
  write: ItemWrite,
): Promise<ScheduleItem> {
  const { database, clock } = services;
  const subject = { userId, setId: write.setId, companions: write.companions?.join() };
  for (;;) {
    const [standing] = await readStanding<Standing>(database, subject);
    if (!standing) throw new Refusal("not_found", "setId: Set not found", { field: "setId" });
    const held = standing.held ?? undefined;
    const stamps = settleStamp(
      { updatedAt: write.updatedAt, removed: write.removed ?? false },
      held && { ...held, cappedStamps: standing.cappedStamps ?? [] },
      clock.now(),
    );
    if (!stamps) return held!;
    const companions = await checkCompanions(services, write, standing);

    const { festivalId } = standing;
    const item = applyItemWrite(
      held,
      { ...write, ...stamps, companions },
      { id, userId, festivalId },
    );
    const row = JSON.stringify({
      ...item,
      ...stamps,
      heldAt: held?.updatedAt,
      wasRemoved: held?.removed,
    });
    const isFirstPick = !item.removed && !standing.hasPicks;
    const stored = isFirstPick
      ? await storeFirstPick(services, item, row)
      : (await storePrepared<Stored>(database, { row }))[0];
    if (!stored) continue;
    if (!isFirstPick) announce(services, item, held);
    return stored.item;
  }
}
