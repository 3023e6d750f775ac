import type { Festival, FestivalSet, Stage } from "../contract/catalog";
import type { ScheduleItem } from "../contract/plans";
import { formatTimeRange } from "../time/format";
import { MINUTE_MS, toMs } from "../time/zone";

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MOST_PENDING_ALERTS = 60;

export interface SetAlert {
  /** The same for a set however its time changes, so scheduling it again replaces it. */
  id: string;
  festivalId: string;
  fireAtMs: number;
  title: string;
  body: string;
}

interface AlertedPick {
  item: Pick<ScheduleItem, "alertMinutes">;
  set: FestivalSet;
  stage: Pick<Stage, "name">;
  festival: Pick<Festival, "timezone" | "cancelled">;
}

/** The soonest alerts that are still to fire. */
export function planAlerts(picks: readonly AlertedPick[], nowMs: number): SetAlert[] {
  const fireAtMs = ({ item, set }: AlertedPick): number =>
    toMs(set.startsAt) - item.alertMinutes * MINUTE_MS;
  return picks
    .filter((pick) => !pick.set.cancelled && !pick.festival.cancelled && fireAtMs(pick) > nowMs)
    .sort((a, b) => fireAtMs(a) - fireAtMs(b) || Number(a.set.id) - Number(b.set.id))
    .slice(0, MOST_PENDING_ALERTS)
    .map((pick) => {
      const { item, set, stage, festival } = pick;
      const when = item.alertMinutes === 0 ? "now" : `in ${item.alertMinutes} min`;
      return {
        id: `set-${set.id}`,
        festivalId: set.festivalId,
        fireAtMs: fireAtMs(pick),
        title: `${set.billing} starts ${when}`,
        body: `${stage.name} · ${formatTimeRange(set, festival.timezone)}`,
      };
    });
}
