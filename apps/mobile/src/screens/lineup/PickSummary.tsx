import { clashingSetIds } from "@festival/shared/rules/sets";
import { router } from "expo-router";
import { usePicks } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { Span } from "../../ui/Text";
import { countText } from "../catalog/festival-text";

import { GridFooter } from "../timeline/GridFooter";

/** Says how the grid works until the first pick, and then leads to the schedule. */
export function PickSummary({ festivalId, day }: { festivalId: string; day: string }) {
  const sets = usePicks(festivalId).map(({ set }) => set);
  const clashCount = clashingSetIds(sets).size;
  const openSchedule = () => router.dismissTo(`/schedule?festival=${festivalId}&day=${day}`);
  return (
    <GridFooter
      live
      action={
        sets.length > 0 && <Button variant="text" label="My Schedule" onPress={openSchedule} />
      }
    >
      {sets.length === 0
        ? "Tap a set to pick it. Hold it for alerts and details."
        : `${countText(sets.length, "set")} picked`}
      {clashCount > 0 && <Span tone="danger"> · {clashCount} clashing</Span>}
    </GridFooter>
  );
}
