import type { Festival } from "@festival/shared/contract/catalog";
import { isOnNow } from "@festival/shared/rules/festival-time";
import { toMs } from "@festival/shared/time/zone";
import type { MyFestival } from "../../offline/plans/selectors";

function distanceMs({ startsAt, endsAt }: Festival, nowMs: number): number {
  if (!startsAt || !endsAt) return Number.MAX_SAFE_INTEGER;
  return Math.max(0, toMs(startsAt) - nowMs, nowMs - toMs(endsAt));
}

/** The festival that I am going to and that is on now. */
export const festivalImAt = (mine: readonly MyFestival[], nowMs: number): Festival | undefined =>
  mine.find(({ festival, status }) => status === "going" && isOnNow(festival, nowMs))?.festival;

/** My festivals, nearest in time first. */
export const nearestFestivals = (mine: readonly MyFestival[], nowMs: number): Festival[] =>
  mine.map(({ festival }) => festival).sort((a, b) => distanceMs(a, nowMs) - distanceMs(b, nowMs));
