import type { FestivalSet, Stage } from "@festival/shared/contract/catalog";
import { createNameFinder } from "@festival/shared/names/finder";
import type { Lineup } from "../../offline/downloads/lineup";

export type Found = { stage: Stage; set?: undefined } | { stage: Stage; set: FestivalSet };

const MOST_NAMES = 40;

/** Finds stages and billings, best first. An act that plays several times gives each set. */
export function createLineupFinder(lineup: Lineup): (text: string) => Found[] {
  const byBilling = new Map<string, Found[]>();
  for (const set of lineup.sets) {
    const found = { set, stage: lineup.stageById.get(set.stageId)! };
    if (!byBilling.get(set.billing)?.push(found)) byBilling.set(set.billing, [found]);
  }
  const aliasesOf = ({ set }: Found): string[] =>
    set!.artistIds.flatMap((id) => lineup.artistById.get(id)?.aliases ?? []);

  const find = createNameFinder(
    [
      ...stagesInUse(lineup).map((stage) => ({
        name: stage.name,
        popularity: 1,
        found: [{ stage }],
      })),
      ...[...byBilling].map(([name, found]) => ({ name, aliases: aliasesOf(found[0]!), found })),
    ],
    (entry) => entry,
  );
  return (text) => find(text, MOST_NAMES).flatMap((entry): Found[] => entry.found);
}

export function stagesInUse({ stages, sets }: Lineup): Stage[] {
  const used = new Set(sets.map(({ stageId }) => stageId));
  return stages.filter(({ id }) => used.has(id));
}
