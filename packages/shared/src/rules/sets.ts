import type { FestivalSet } from "../contract/catalog";
import { MINUTE_MS, toMs } from "../time/zone";

type Span = Pick<FestivalSet, "startsAt" | "endsAt">;
type Slot = Span & Pick<FestivalSet, "cancelled">;

export type SetProgress = "upcoming" | "live" | "past";

export function progressOf(set: Span, nowMs: number): SetProgress {
  if (nowMs < toMs(set.startsAt)) return "upcoming";
  return nowMs < toMs(set.endsAt) ? "live" : "past";
}

/** Elapsed time, whatever the clocks did meanwhile. */
export const lengthInMinutes = (set: Span): number =>
  Math.round((toMs(set.endsAt) - toMs(set.startsAt)) / MINUTE_MS);

// Instants in the contract are UTC in one format, so they compare as strings.
export const clashes = (a: Slot, b: Slot): boolean =>
  !a.cancelled && !b.cancelled && a.startsAt < b.endsAt && b.startsAt < a.endsAt;

export const byStartTime = (a: Span, b: Span): number =>
  a.startsAt < b.startsAt ? -1 : a.startsAt > b.startsAt ? 1 : 0;

/** The ids of both sets of every clash. */
export function clashingSetIds(sets: readonly (Slot & { id: string })[]): Set<string> {
  const ids = new Set<string>();
  let endsLast: (typeof sets)[number] | undefined;
  for (const set of sets.filter((each) => !each.cancelled).sort(byStartTime)) {
    if (endsLast && clashes(endsLast, set)) ids.add(endsLast.id).add(set.id);
    if (!endsLast || set.endsAt > endsLast.endsAt) endsLast = set;
  }
  return ids;
}

export const wasSeen = (set: Slot, attended: boolean | null, nowMs: number): boolean =>
  !set.cancelled && attended !== false && progressOf(set, nowMs) === "past";
