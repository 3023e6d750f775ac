import type { Festival } from "@festival/shared/contract/catalog";
import { dateInZone, daysBetween } from "@festival/shared/time/zone";

const DAYS_IN_MONTH = 30.4;

/** "tomorrow", "in 12 days", "in 6 months": by the festival's calendar, and only before it starts. */
export function countdownText(
  { startDate, timezone }: Pick<Festival, "startDate" | "timezone">,
  nowMs: number,
) {
  const days = startDate ? daysBetween(dateInZone(nowMs, timezone), startDate) : 0;
  if (days <= 0) return undefined;
  if (days === 1) return "tomorrow";
  return days < 60 ? `in ${days} days` : `in ${Math.round(days / DAYS_IN_MONTH)} months`;
}
