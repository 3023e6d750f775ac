import type { Festival, FestivalSet } from "@festival/shared/contract/catalog";
import { LIMITS } from "@festival/shared/limits";
import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Lineup } from "../../offline/downloads/lineup";
import { useFollowedArtists, usePick } from "../../offline/react/use-plans";
import { EmptyState } from "../../ui/EmptyState";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { SearchField } from "../../ui/SearchField";
import { SectionHeading } from "../../ui/SectionHeading";
import { Sheet } from "../../ui/Sheet";
import { Tag } from "../../ui/Tag";
import { Span } from "../../ui/Text";
import { Marked } from "../search/Marked";
import { dayAndTimeText } from "../timeline/set-text";
import { createLineupFinder, type Found, stagesInUse } from "./find-in-lineup";
import { StageSwatch } from "./StageSwatch";

interface LineupFinderProps {
  open: boolean;
  onClose(): void;
  festival: Festival;
  lineup: Lineup;
  onChooseSet(set: FestivalSet): void;
  onChooseStage(stageId: string): void;
}

export function LineupFinder(props: LineupFinderProps) {
  return (
    <Sheet
      open={props.open}
      onClose={props.onClose}
      title="Find in the lineup"
      tall
      scroll={false}
      flush
    >
      <Results {...props} />
    </Sheet>
  );
}

function Results({ festival, lineup, onClose, onChooseSet, onChooseStage }: LineupFinderProps) {
  const [typed, setTyped] = useState("");
  const text = useDeferredValue(typed.trim());
  const followed = useFollowedArtists();
  const find = useMemo(() => createLineupFinder(lineup), [lineup]);

  const rows = useMemo((): (Found | string)[] => {
    if (text) return find(text);
    const followedIds = new Set(followed.map(({ id }) => id));
    const followedSets = lineup.sets
      .filter((set) => set.artistIds.some((id) => followedIds.has(id)))
      .map((set) => ({ set, stage: lineup.stageById.get(set.stageId)! }));
    return [
      ...(followedSets.length > 0 ? ["Artists you follow", ...followedSets] : []),
      "Stages",
      ...stagesInUse(lineup).map((stage) => ({ stage })),
    ];
  }, [text, find, followed, lineup]);

  function choose({ set, stage }: Found) {
    onClose();
    if (set) onChooseSet(set);
    else onChooseStage(stage.id);
  }

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label="Artist or stage"
          autoFocus
          maxLength={LIMITS.searchLength}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <FlashList
        key={text}
        data={rows}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <SectionHeading quiet title={item} style={styles.heading} />
          ) : (
            <FoundRow found={item} festival={festival} text={text} onPress={() => choose(item)} />
          )
        }
        ListEmptyComponent={
          <EmptyState title="Not on this lineup" message="Try another spelling, or a stage." />
        }
      />
    </>
  );
}

interface FoundRowProps {
  found: Found;
  festival: Festival;
  text: string;
  onPress(): void;
}

function FoundRow({ found: { set, stage }, festival, text, onPress }: FoundRowProps) {
  const isPicked = usePick(set?.id ?? "") !== null;
  return (
    <ListRow
      leading={<StageSwatch stage={stage} />}
      title={
        <Span struck={set?.cancelled}>
          <Marked label={set?.billing ?? stage.name} text={text} />
        </Span>
      }
      subtitle={set ? `${stage.name} · ${dayAndTimeText(set, festival)}` : text && "Stage"}
      detail={
        set?.cancelled ? (
          <Tag label="Cancelled" variant="danger" />
        ) : (
          isPicked && <Tag label="Picked" variant="accent" />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
