import type { FestivalSet } from "../contract/catalog";
import { MINUTE_MS, toMs } from "../time/zone";
import { type FestivalEnd, tookPlace } from "./attendance";
import { byStartTime, wasSeen } from "./sets";

type RecapSet = Pick<FestivalSet, "id" | "stageId" | "startsAt" | "endsAt" | "cancelled">;

export interface RecapFigures {
  /** The sets seen, in the order they were played. */
  setIds: string[];
  totalMinutes: number;
  topStageId: string;
}

/** Nobody hears two sets at once, so overlapping time counts once. */
function minutesOfMusic(sets: readonly Pick<RecapSet, "startsAt" | "endsAt">[]): number {
  let totalMs = 0;
  let countedUntilMs = Number.NEGATIVE_INFINITY;
  for (const set of [...sets].sort(byStartTime)) {
    const endMs = toMs(set.endsAt);
    totalMs += Math.max(0, endMs - Math.max(toMs(set.startsAt), countedUntilMs));
    countedUntilMs = Math.max(countedUntilMs, endMs);
  }
  return Math.round(totalMs / MINUTE_MS);
}

export interface StageTally {
  stageId: string;
  setCount: number;
  minutes: number;
}

/** Most sets first, then most time; a full tie keeps the order of `sets`. */
export function tallyStages(sets: readonly RecapSet[]): StageTally[] {
  return [...new Set(sets.map((set) => set.stageId))]
    .map((stageId) => {
      const played = sets.filter((set) => set.stageId === stageId);
      return { stageId, setCount: played.length, minutes: minutesOfMusic(played) };
    })
    .sort((a, b) => b.setCount - a.setCount || b.minutes - a.minutes);
}

/** Null until the festival has ended with at least one set seen. */
export function recapFigures(
  festival: FestivalEnd,
  picks: readonly { set: RecapSet; attended: boolean | null }[],
  nowMs: number,
): RecapFigures | null {
  if (!tookPlace(festival, nowMs)) return null;
  const seen = picks
    .filter(({ set, attended }) => wasSeen(set, attended, nowMs))
    .map(({ set }) => set)
    .sort((a, b) => byStartTime(a, b) || Number(a.id) - Number(b.id));
  const [topStage] = tallyStages(seen);
  if (!topStage) return null;
  return {
    setIds: seen.map((set) => set.id),
    totalMinutes: minutesOfMusic(seen),
    topStageId: topStage.stageId,
  };
}
