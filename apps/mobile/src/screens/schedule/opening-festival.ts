import { hasEnded, isOnNow } from "@festival/shared/rules/festival-time";
import type { MyFestival } from "../../offline/plans/selectors";

/**
 * The festivals that I have or could make a schedule for, the likeliest first: on now, then coming
 * ones with picks, other coming ones, and past ones from the latest. Takes them earliest first.
 */
export function festivalsToSchedule(mine: readonly MyFestival[], nowMs: number): MyFestival[] {
  function rank({ festival, pickCount, status }: MyFestival): number {
    if (pickCount > 0) return isOnNow(festival, nowMs) ? 0 : 2;
    if (status !== "going") return 4;
    return isOnNow(festival, nowMs) ? 1 : 3;
  }
  const coming = mine.filter(({ festival }) => !hasEnded(festival, nowMs));
  const past = mine.filter(({ festival, pickCount }) => pickCount > 0 && hasEnded(festival, nowMs));
  return [...coming.sort((a, b) => rank(a) - rank(b)), ...past.reverse()];
}
