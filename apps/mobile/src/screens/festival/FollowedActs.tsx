import type { Festival } from "@festival/shared/contract/catalog";
import { progressOf } from "@festival/shared/rules/sets";
import ListPlus from "lucide-react-native/icons/list-plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePicks } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { space } from "../../ui/metrics";
import { countText } from "../catalog/festival-text";
import { PartHeading } from "../catalog/PartHeading";
import { useAddSets } from "../sets/use-add-sets";
import { ActRow } from "./ActRow";
import type { Act } from "./lineup-items";

const SHOWN_AT_FIRST = 4;

interface FollowedActsProps {
  festival: Festival;
  acts: readonly Act[];
  nowMs: number;
  onOpenArtists(artistIds: string[]): void;
}

export function FollowedActs({ festival, acts, nowMs, onOpenArtists }: FollowedActsProps) {
  const addSets = useAddSets(festival);
  const picked = new Set(usePicks(festival.id).map(({ set }) => set.id));
  const [showsAll, setShowsAll] = useState(false);
  if (acts.length === 0) return null;
  const isOver = (act: Act) => act.kind === "set" && progressOf(act.set, nowMs) === "past";
  const ordered = [...acts].sort((a, b) => Number(isOver(a)) - Number(isOver(b)));
  const toAdd = acts
    .flatMap((act) => (act.kind === "set" ? act.set : []))
    .filter((set) => !set.cancelled && !picked.has(set.id) && progressOf(set, nowMs) !== "past")
    .map(({ id }) => id);

  return (
    <View role="group" aria-label="Artists you follow">
      <PartHeading title="Artists you follow" />
      {(showsAll ? ordered : ordered.slice(0, SHOWN_AT_FIRST)).map((act) => (
        <ActRow
          key={act.key}
          alone
          act={act}
          timezone={festival.timezone}
          onOpenArtists={onOpenArtists}
        />
      ))}
      {!showsAll && acts.length > SHOWN_AT_FIRST && (
        <Button
          variant="text"
          label={`Show all ${acts.length}`}
          onPress={() => setShowsAll(true)}
        />
      )}
      {toAdd.length > 0 && !festival.cancelled && (
        <Button
          variant="secondary"
          icon={ListPlus}
          label={`Add ${countText(toAdd.length, "set")} to my schedule`}
          onPress={() => addSets(toAdd, " to your schedule")}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  add: { marginHorizontal: space.lg, marginTop: space.xs },
});
