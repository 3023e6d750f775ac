import type { Festival } from "../contract/catalog";
import type { Attendance, AttendanceStatus } from "../contract/plans";
import { hasEnded } from "./festival-time";

export type FestivalEnd = Pick<Festival, "endsAt"> & { cancelled?: boolean };

export const tookPlace = (festival: FestivalEnd, nowMs: number): boolean =>
  !festival.cancelled && hasEnded(festival, nowMs);

/** Going turns into Went when the festival ends. That is worked out when read, never stored. */
export const effectiveStatus = <Status extends AttendanceStatus | null>(
  status: Status,
  festival: FestivalEnd,
  nowMs: number,
): Status | "went" => (status === "going" && tookPlace(festival, nowMs) ? "went" : status);

export const isAttending = (status: AttendanceStatus | null | undefined): boolean =>
  status === "going" || status === "went";

/** Went, with no Going before it, is a past festival added by hand. */
export const isAddedManually = (
  status: AttendanceStatus | null,
  held: Pick<Attendance, "status" | "addedManually"> | undefined,
): boolean => status === "went" && (!held || !isAttending(held.status) || held.addedManually);

/** A first pick sets Going, unless the person has said otherwise since making it. */
export const firstPickSetsGoing = (
  held: Pick<Attendance, "status" | "updatedAt"> | undefined,
  pickedAt: string,
): boolean => !held || (!isAttending(held.status) && held.updatedAt <= pickedAt);
