import type { Post } from "@festival/shared/contract/posts";
import { formatAge, formatDate, formatTime } from "@festival/shared/time/format";
import { DAY_MS, dateInZone, MINUTE_MS, toMs } from "@festival/shared/time/zone";

/** "Come find us" means something else once it is this old. */
const LATE_AFTER_MS = 10 * MINUTE_MS;

/** "12 min ago" or, for a post that waited for signal, "Written 23:40 · arrived 01:12". */
export function postTimeText(
  { createdAt, arrivedAt, festival }: Pick<Post, "createdAt" | "arrivedAt" | "festival">,
  nowMs: number,
): string {
  if (toMs(arrivedAt) - toMs(createdAt) < LATE_AFTER_MS) return formatAge(createdAt, nowMs);
  const zone = festival?.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const dated = (moment: string, needsDate: boolean): string =>
    `${needsDate ? formatDate(dateInZone(moment, zone), "d MMM, ") : ""}${formatTime(moment, zone)}`;
  const written = dated(createdAt, nowMs - toMs(createdAt) >= DAY_MS);
  const arrived = dated(arrivedAt, toMs(arrivedAt) - toMs(createdAt) >= DAY_MS);
  return `Written ${written} · arrived ${arrived}`;
}
