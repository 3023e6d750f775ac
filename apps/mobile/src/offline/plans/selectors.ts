import type { Festival, FestivalSet, Stage } from "@festival/shared/contract/catalog";
import type { AttendanceStatus, ScheduleItem } from "@festival/shared/contract/plans";
import { effectiveStatus } from "@festival/shared/rules/attendance";
import { byStartTime } from "@festival/shared/rules/sets";
import type { PlansState } from "./state";

export interface PickedSet {
  item: ScheduleItem;
  set: FestivalSet;
  stage: Stage;
  festival: Festival;
}

/** My picks in time order, at one festival or at all. Cancelled sets are among them. */
export function pickedSets(state: PlansState, festivalId?: string): PickedSet[] {
  return Object.values(state.items)
    .flatMap((item) => {
      if (item.removed || (festivalId !== undefined && item.festivalId !== festivalId)) return [];
      const set = state.sets[item.setId];
      const stage = set && state.stages[set.stageId];
      const festival = state.festivals[item.festivalId];
      return set && stage && festival ? { item, set, stage, festival } : [];
    })
    .sort((a, b) => byStartTime(a.set, b.set));
}

export function attendanceAt(
  state: PlansState,
  festivalId: string,
  nowMs: number,
): AttendanceStatus | null {
  const status = state.attendance[festivalId]?.status ?? null;
  return effectiveStatus(status, state.festivals[festivalId] ?? { endsAt: null }, nowMs);
}

export interface MyFestival {
  festival: Festival;
  status: AttendanceStatus | null;
  addedManually: boolean;
  pickCount: number;
}

/** Festivals where I have a status or picks, earliest first and undated ones last. */
export function myFestivals(state: PlansState, nowMs: number): MyFestival[] {
  const pickCounts = new Map<string, number>();
  for (const { festivalId, removed } of Object.values(state.items)) {
    if (!removed) pickCounts.set(festivalId, (pickCounts.get(festivalId) ?? 0) + 1);
  }
  const startOf = ({ festival }: MyFestival): string => festival.startDate ?? "9999";
  return Object.values(state.festivals)
    .map((festival) => ({
      festival,
      status: attendanceAt(state, festival.id, nowMs),
      addedManually: state.attendance[festival.id]?.addedManually ?? false,
      pickCount: pickCounts.get(festival.id) ?? 0,
    }))
    .filter(({ status, pickCount }) => status !== null || pickCount > 0)
    .sort((a, b) => startOf(a).localeCompare(startOf(b)));
}
