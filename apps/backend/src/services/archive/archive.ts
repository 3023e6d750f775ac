import type { ArchivedFestival, Recap } from "@festival/shared/contract/archive";
import type { Page } from "@festival/shared/contract/fields";
import { catalogId, instant } from "@festival/shared/contract/fields";
import type { Person } from "@festival/shared/contract/people";
import { recapFigures } from "@festival/shared/rules/recap";
import { toIso } from "@festival/shared/time/zone";
import { type SQL, sql } from "drizzle-orm";
import { z } from "zod";
import { rowsOf } from "../../db/database";
import { isoText } from "../../db/hot-query";
import { invalidField, notFound } from "../../errors";
import type { Services } from "../../services";
import { wentBy } from "../friends/history";
import { personJson, requireFriendOrSelf, seesName } from "../friends/visibility";
import { type PageQuery, pageFrom } from "../paging";
import { FESTIVAL_JSON, listOf, SET_JSON, STAGE_JSON } from "../plans/record-json";

interface Viewing {
  viewerId: string;
  ownerId: string;
}

const festivalsWentTo = (ownerId: string, nowMs: number): SQL => sql`
  attendance join festivals on festivals.id = attendance.festival_id
  where attendance.user_id = ${ownerId} and ${wentBy(toIso(nowMs), sql`festivals`)}`;

const picksAtFestival = (ownerId: string): SQL =>
  sql`item.user_id = ${ownerId} and item.festival_id = festivals.id and not item.removed`;

const isReadable = ({ viewerId, ownerId }: Viewing): SQL =>
  viewerId === ownerId ? sql`true` : sql`item.shared_with_friends`;

/** The owner's picks at the row's festival, without what they have kept to themselves. */
function entriesJson(viewing: Viewing, filter: SQL): SQL {
  const { viewerId, ownerId } = viewing;
  const companions = sql`users where users.id = any(item.companions) and ${isReadable(viewing)}
    and ${seesName(viewerId, sql`users.id`)} order by display_name`;
  return listOf(
    sql`json_build_object('set', ${SET_JSON}, 'stage', ${STAGE_JSON}, 'attended', item.attended,
      'note', case when ${isReadable(viewing)} then item.note end,
      'companions', ${listOf(personJson("users", viewerId), companions)},
      'sharedWithFriends', item.shared_with_friends)`,
    sql`schedule_items item join sets on sets.id = item.set_id
      join stages on stages.id = sets.stage_id
      where ${picksAtFestival(ownerId)} and ${filter} order by sets.starts_at, sets.id`,
  );
}

const cursorSchema = z.tuple([instant, catalogId]);

function pastCursor(cursor: string | undefined): SQL {
  if (cursor === undefined) return sql`true`;
  const parsed = cursorSchema.safeParse(cursor.split("_"));
  if (!parsed.success) throw invalidField("cursor", "Not a cursor from this list");
  const [endsAt, id] = parsed.data;
  return sql`(festivals.ends_at, festivals.id) < (${endsAt}::timestamptz, ${id}::bigint)`;
}

export async function archiveOf(
  { db, clock }: Services,
  viewing: Viewing,
  { cursor, limit }: PageQuery,
): Promise<Page<ArchivedFestival>> {
  const { viewerId, ownerId } = viewing;
  await requireFriendOrSelf(db, viewerId, ownerId);
  const hasAnythingToRead = sql`(${viewerId === ownerId}::boolean or exists (
    select from schedule_items item where ${picksAtFestival(ownerId)} and ${isReadable(viewing)}))`;
  const rows = await rowsOf<ArchivedFestival>(
    db,
    sql`select ${FESTIVAL_JSON} as festival, ${entriesJson(viewing, isReadable(viewing))} as entries
      from ${festivalsWentTo(ownerId, clock.now())} and ${hasAnythingToRead} and ${pastCursor(cursor)}
      order by festivals.ends_at desc, festivals.id desc limit ${limit + 1}`,
  );
  return pageFrom(rows, limit, ({ festival }) => `${festival.endsAt}_${festival.id}`);
}

/** Worked out when read, so it always follows the archive and the lineup. */
export async function recapOf(
  { db, clock }: Services,
  viewing: Viewing,
  festivalId: string,
): Promise<Recap> {
  const { viewerId, ownerId } = viewing;
  await requireFriendOrSelf(db, viewerId, ownerId);
  const lastChange = sql`greatest(festivals.ends_at, (select max(item.updated_at)
    from schedule_items item where ${picksAtFestival(ownerId)} and ${isReadable(viewing)}))`;
  const [row] = await rowsOf<ArchivedFestival & { person: Person; generatedAt: string }>(
    db,
    sql`select ${FESTIVAL_JSON} as festival, ${entriesJson(viewing, sql`true`)} as entries,
        (select ${personJson("users", viewerId)} from users where id = ${ownerId}) as person,
        ${isoText(lastChange)} as "generatedAt"
      from ${festivalsWentTo(ownerId, clock.now())} and festivals.id = ${festivalId}`,
  );
  const figures = row && recapFigures(row.festival, row.entries, clock.now());
  if (!figures) throw notFound("Recap");
  const seen = new Set(figures.setIds);
  return {
    ...row,
    ...figures,
    id: `${ownerId}_${festivalId}`,
    userId: ownerId,
    festivalId,
    entries: row.entries.filter(({ set }) => seen.has(set.id)),
  };
}
