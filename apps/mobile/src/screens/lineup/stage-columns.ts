import type { FestivalSet, Stage } from "@festival/shared/contract/catalog";
import type { ColumnSets } from "../timeline/grid-layout";

/** A column for each stage that has sets among these, in the festival's order of stages. */
export function stageColumns(stages: readonly Stage[], sets: readonly FestivalSet[]): ColumnSets[] {
  const byStage = new Map(stages.map(({ id }): [string, FestivalSet[]] => [id, []]));
  for (const set of sets) byStage.get(set.stageId)?.push(set);
  return [...byStage].flatMap(([id, onStage]) => (onStage.length > 0 ? { id, sets: onStage } : []));
}
