import type { Festival } from "@festival/shared/contract/catalog";
import type { AttendanceStatus } from "@festival/shared/contract/plans";
import { hasEnded } from "@festival/shared/rules/festival-time";

/** What to say where a lineup would be, and how to hear of it. */
export function noLineupText(
  festival: Festival,
  status: AttendanceStatus | null,
  nowMs: number,
): string {
  if (hasEnded(festival, nowMs) || festival.cancelled) return "We have no lineup for this edition.";
  const news = festival.startDate ? "the lineup is out" : "there are dates or a lineup";
  return status
    ? `Your feed will tell you when ${news}.`
    : `Mark Going or Interested, and your feed will tell you when ${news}.`;
}
