import type { StageRow } from "../../catalog/stages";
import { groupBy } from "../../collections";
import { type FileSet, type Slot, stageKey } from "./read-sets";
import type { StoredSlot } from "./stored-slots";

export interface StageMatches {
  renamed: { stage: StageRow; name: string }[];
  /** Their sets keep a key in place of an id. */
  added: { key: string; name: string }[];
}

/** The absent stage on which at least half of these sets stand, and little else that day. */
function formerStage(
  sets: FileSet[],
  absentByTime: Map<string, StoredSlot[]>,
  absentByDay: Map<string, StoredSlot[]>,
): string | undefined {
  const sameTime = sets.flatMap((set) => absentByTime.get(timeKey(set))?.[0] ?? []);
  const [likeliest] = [...groupBy(sameTime, ({ stage }) => stage)].sort(
    ([, a], [, b]) => b.length - a.length,
  );
  if (!likeliest) return undefined;
  const [stage] = likeliest;
  const days = [...new Set(sets.map(({ day }) => day))];
  const stored = days.flatMap((day) => absentByDay.get(`${stage}|${day}`) ?? []);
  const billed = new Set(stored.map(({ billingKey }) => billingKey));
  const shared = sets.filter(({ billingKey }) => billed.has(billingKey)).length;
  return 2 * shared >= Math.max(sets.length, stored.length) ? stage : undefined;
}

const timeKey = ({ billingKey, startMs }: Slot): string => `${billingKey}|${startMs}`;

/** Gives each of `sets` its stage's id. A stage is known by its name, else by the sets on it. */
export function matchStages(
  sets: FileSet[],
  stages: StageRow[],
  slots: StoredSlot[],
): StageMatches {
  const stagesByKey = new Map([
    ...stages.flatMap((stage) =>
      stage.importedName ? [[stageKey(stage.importedName), stage] as const] : [],
    ),
    ...stages.map((stage) => [stageKey(stage.name), stage] as const),
  ]);
  const setsByKey = groupBy(sets, ({ stage }) => stage);
  const absent = new Map(stages.map((stage) => [stage.id, stage]));
  for (const key of setsByKey.keys()) absent.delete(stagesByKey.get(key)?.id ?? "");
  const onAbsent = slots.filter(({ stage, set }) => absent.has(stage) && !set.cancelled);
  const absentByTime = groupBy(onAbsent, timeKey);
  const absentByDay = groupBy(onAbsent, ({ stage, day }) => `${stage}|${day}`);

  const matches: StageMatches = { renamed: [], added: [] };
  for (const [key, onStage] of setsByKey) {
    const name = onStage[0]!.stageName;
    let stage = stagesByKey.get(key);
    if (!stage) {
      stage = absent.get(formerStage(onStage, absentByTime, absentByDay) ?? "");
      if (stage) matches.renamed.push({ stage, name });
      else matches.added.push({ key, name });
      absent.delete(stage?.id ?? "");
    }
    for (const set of onStage) set.stage = stage?.id ?? key;
  }
  return matches;
}
