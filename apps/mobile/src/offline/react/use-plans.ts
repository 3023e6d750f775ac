import type { Artist } from "@festival/shared/contract/catalog";
import type { AttendanceStatus, PastEdition, ScheduleItem } from "@festival/shared/contract/plans";
import { clashingSetIds } from "@festival/shared/rules/sets";
import { useMemo } from "react";
import { useNow } from "../../api/use-now";
import type { PlanActions } from "../plans/actions";
import {
  attendanceAt,
  type MyFestival,
  myFestivals,
  type PickedSet,
  pickedSets,
} from "../plans/selectors";
import type { PlansState } from "../plans/state";
import { useOfflineStore } from "./use-offline-store";
import { useSelected } from "./use-selected";

function usePlans<Part>(select: (state: PlansState) => Part): Part {
  return useSelected(useOfflineStore().plans.view, select);
}

/** Always the same object, and subscribes to nothing. */
export const usePlanActions = (): PlanActions => useOfflineStore().actions;

/** My item for one set, or null if it is not picked. Other sets' changes do not render it. */
export const usePick = (setId: string): ScheduleItem | null =>
  usePlans(({ items }) => (items[setId]?.removed === false ? items[setId] : null));

/** My picks in time order, at one festival or at all. They need no download. */
export const usePicks = (festivalId?: string): PickedSet[] =>
  usePlans((state) => pickedSets(state, festivalId));

const clashesByState = new WeakMap<PlansState, Map<string, Set<string>>>();

function clashesAt(state: PlansState, festivalId: string): Set<string> {
  const known = clashesByState.get(state) ?? new Map<string, Set<string>>();
  clashesByState.set(state, known);
  if (!known.has(festivalId)) {
    known.set(festivalId, clashingSetIds(pickedSets(state, festivalId).map(({ set }) => set)));
  }
  return known.get(festivalId)!;
}

/** Whether this set is picked and overlaps another pick. */
export const useIsClashing = (festivalId: string, setId: string): boolean =>
  usePlans((state) => setId in state.items && clashesAt(state, festivalId).has(setId));

/** With Going turned into Went once the festival has ended. */
export function useAttendance(festivalId: string): AttendanceStatus | null {
  const nowMs = useNow();
  return usePlans((state) => attendanceAt(state, festivalId, nowMs));
}

/** Festivals where I have a status or picks, earliest first. */
export function useMyFestivals(): MyFestival[] {
  const nowMs = useNow();
  return usePlans((state) => myFestivals(state, nowMs));
}

/** Years of a series that I went to and the catalog has no edition for, latest first. */
export function usePastEditions(): PastEdition[] {
  const editions = usePlans((state) => state.pastEditions);
  return useMemo(
    () =>
      Object.values(editions)
        .filter((edition) => edition.went)
        .sort((a, b) => b.year - a.year),
    [editions],
  );
}

export const useIsFollowing = (artistId: string): boolean =>
  usePlans(({ follows }) => follows[artistId]?.following ?? false);

export const useFollowedArtists = (): Artist[] =>
  usePlans(({ follows, artists }) =>
    Object.values(follows).flatMap((each) => (each.following && artists[each.artistId]) || []),
  );
