import type { LineupState } from "@festival/shared/contract/catalog";
import { festivalDayOf, festivalSpan } from "@festival/shared/rules/festival-time";
import { sql } from "drizzle-orm";
import { inBatches, rowsOf } from "../../db/database";
import { festivals } from "../../db/schema/catalog";
import { announceCatalogChanges } from "../feed/catalog-news";
import { indexNames } from "../search/name-index";
import { matchBookingsToSets } from "./bookings";
import { updateRows } from "./bulk";
import type { CatalogChange } from "./change";
import { stampAfter } from "./corrections";
import type { FestivalRow } from "./festivals";
import { raiseRevision } from "./revision";

const NAMES_PER_STEP = 5000;

type Standing = Pick<
  FestivalRow,
  | "id"
  | "startDate"
  | "endDate"
  | "timezone"
  | "dayStartHour"
  | "state"
  | "cancelled"
  | "datesConfirmed"
  | "lineupVersion"
  | "updatedAt"
> & {
  firstSetStart: string | null;
  lastSetStart: string | null;
  lastSetEnd: string | null;
  hasBookings: boolean;
};

const loadStandings = ({ work }: CatalogChange, ids: string[]): Promise<Standing[]> =>
  rowsOf(
    work.db,
    sql`select id, start_date as "startDate", end_date as "endDate", timezone, state, cancelled,
          day_start_hour as "dayStartHour", dates_confirmed as "datesConfirmed",
          lineup_version as "lineupVersion", updated_at as "updatedAt", timetable.*,
          exists(select from bookings where festival_id = festivals.id) as "hasBookings"
        from festivals, lateral (
          select min(starts_at) as "firstSetStart", max(starts_at) as "lastSetStart",
            max(ends_at) as "lastSetEnd"
          from sets where festival_id = festivals.id and not sets.cancelled) timetable
        where id = any(${sql.param(ids)}::bigint[])`,
  );

function stateOf({ lastSetEnd, hasBookings, startDate }: Standing): LineupState {
  if (lastSetEnd) return "timetable";
  if (hasBookings) return "lineup";
  return startDate ? "dates" : "undated";
}

function derive(change: CatalogChange, standing: Standing) {
  const { id, timezone, firstSetStart, lastSetStart } = standing;
  // A timetable announces the dates of a festival that had none.
  const startDate = standing.startDate ?? (firstSetStart && festivalDayOf(firstSetStart, standing));
  const endDate = standing.endDate ?? (lastSetStart && festivalDayOf(lastSetStart, standing));
  return {
    id,
    startDate,
    endDate,
    ...festivalSpan({ startDate, endDate, timezone }, standing.lastSetEnd),
    state: stateOf(standing),
    lineupVersion: standing.lineupVersion + Number(change.festival(id).lineupChanged),
    updatedAt: stampAfter(standing.updatedAt, change.work.nowMs),
  };
}

async function indexChangedNames({ work, namesToIndex, onIndexed }: CatalogChange): Promise<void> {
  const total = namesToIndex.festivals.size + namesToIndex.artists.size;
  let done = 0;
  for (const kind of ["festivals", "artists"] as const) {
    for (const ids of inBatches([...namesToIndex[kind]], NAMES_PER_STEP)) {
      await indexNames(work, kind, ids);
      done += ids.length;
      await onIndexed?.(done / total);
    }
  }
}

/** Brings all that follows from a change's writes in step with them. */
export async function finishChange(change: CatalogChange): Promise<void> {
  if (change.festivals.size === 0 && !change.wroteElsewhere) return;
  const { work } = change;
  const touched = [...change.festivals].map(([festivalId, record]) => ({ festivalId, ...record }));
  const idsOf = (records: typeof touched) => records.map(({ festivalId }) => festivalId);

  await matchBookingsToSets(change, idsOf(touched.filter((record) => record.lineupChanged)));
  const outdated = touched.filter((record) => record.lineupChanged || !record.isNew);
  const standings = await loadStandings(change, idsOf(outdated));
  const derived = standings.map((standing) => derive(change, standing));
  await updateRows(work.db, festivals, derived);

  await raiseRevision(work.db, [
    ...new Set([...change.festivals.keys(), ...change.namesToIndex.festivals]),
  ]);
  // An edition ranks in search by when it ends, which its sets can change.
  for (const { id } of derived) change.namesToIndex.festivals.add(id);
  await indexChangedNames(change);

  const standingsById = new Map(standings.map((standing) => [standing.id, standing]));
  await announceCatalogChanges(
    work,
    [...change.festivals].map(([festivalId, { isNew, before, ...record }]) => {
      if (isNew) return { festivalId, previous: null, ...record };
      const { state, cancelled, datesConfirmed } = standingsById.get(festivalId)!;
      return { festivalId, previous: { state, cancelled, datesConfirmed, ...before }, ...record };
    }),
  );
}
