import type { Artist, FestivalSet, Stage } from "@festival/shared/contract/catalog";
import type { LineupRecords } from "@festival/shared/contract/plans";
import { byStartTime } from "@festival/shared/rules/sets";

/** Stays the same object until the festival's `lineupVersion` rises. Sets are in time order. */
export interface Lineup extends LineupRecords {
  stageById: ReadonlyMap<string, Stage>;
  setById: ReadonlyMap<string, FestivalSet>;
  artistById: ReadonlyMap<string, Artist>;
}

function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  const map = new Map<string, Row>();
  for (const row of rows) map.set(row.id, row);
  return map;
}

export const hasLineup = <Source extends Partial<LineupRecords>>(
  source: Source,
): source is Source & LineupRecords =>
  [source.stages, source.sets, source.artists, source.bookings].every(Array.isArray);

export const recordsOf = ({ stages, sets, artists, bookings }: LineupRecords): LineupRecords => ({
  stages,
  sets,
  artists,
  bookings,
});

export const indexLineup = (records: LineupRecords): Lineup => ({
  ...recordsOf(records),
  sets: [...records.sets].sort(byStartTime),
  stageById: byId(records.stages),
  setById: byId(records.sets),
  artistById: byId(records.artists),
});
