import type { Festival, FestivalSet } from "@festival/shared/contract/catalog";
import type { Person } from "@festival/shared/contract/people";
import { clashes } from "@festival/shared/rules/sets";
import { formatTimeRange } from "@festival/shared/time/format";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { tick } from "../../device/haptics";
import type { Lineup } from "../../offline/downloads/lineup";
import { usePlanActions } from "../../offline/react/use-plans";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { joinFacts } from "../catalog/festival-text";
import { PersonAvatar } from "../people/PersonAvatar";
import { firstName } from "../people/people-text";
import type { Outline } from "../timeline/block-colors";
import { type Block, type Column, type ColumnSets, layOutGrid } from "../timeline/grid-layout";
import { SetBlock } from "../timeline/SetBlock";
import { TimeGrid } from "../timeline/TimeGrid";
import { useGridRoom, useGridScale } from "../timeline/use-grid-scale";
import { sharedSetIds } from "./shared-sets";

const POINTS_PER_MINUTE = 2;
const PEOPLE_IN_VIEW = 3;
const WIDEST_LANE = 124;
const TOGETHER = { icon: Users, label: "Together" };

interface PeopleGridProps {
  festival: Festival;
  lineup: Lineup;
  /** Me first. */
  people: readonly Person[];
  /** One day's sets of each of `people`. */
  columns: readonly ColumnSets[];
  mySets: readonly FestivalSet[];
  isToday: boolean;
  nowMs: number;
  onOpenSet(setId: string): void;
}

export function PeopleGrid(props: PeopleGridProps) {
  const { festival, lineup, people, columns, mySets, nowMs, onOpenSet } = props;
  const { pick } = usePlanActions();
  const laneWidth = Math.min(WIDEST_LANE, useGridRoom().roomWidth / PEOPLE_IN_VIEW);
  const scale = useGridScale(POINTS_PER_MINUTE, laneWidth);
  const layout = layOutGrid(columns, festival.timezone, { ...scale, stacks: true });
  const [focus] = useState({ atMs: props.isToday ? nowMs : undefined });
  const shared = sharedSetIds(columns);
  const personOf = (id: string) => people.find((person) => person.id === id)!;
  const isMe = (id: string) => id === people[0]!.id;

  function renderBlock(block: Block) {
    const { set, columnId } = block;
    const stage = lineup.stageById.get(set.stageId)!;
    const isMine = mySets.some(({ id }) => id === set.id);
    const overlapsMine = mySets.some((mine) => mine.id !== set.id && clashes(mine, set));
    const isShared = shared.has(set.id);
    const owner = isMe(columnId) ? "your set" : `${personOf(columnId).displayName}'s set`;

    function outline(): Outline | undefined {
      if (overlapsMine && isMe(columnId)) return "clash";
      return overlapsMine && !isMine && !isShared ? "overlap" : undefined;
    }
    function addToMine() {
      tick();
      pick(festival.id, [set.id]);
    }

    const label = `Add to mine: ${set.billing}`;
    return (
      <SetBlock
        block={block}
        hue={stage.colorHex}
        ground={isShared ? "solid" : "plain"}
        outline={outline()}
        mark={isShared ? TOGETHER : undefined}
        caption={formatTimeRange(set, festival.timezone)}
        note={stage.name}
        context={joinFacts([owner, overlapsMine && !isMine && "overlaps one of your sets"], ", ")}
        onPress={() => onOpenSet(set.id)}
        corner={
          isMine || set.cancelled
            ? undefined
            : { icon: Plus, text: "Add to mine", label, onPress: addToMine }
        }
      />
    );
  }

  const renderHeading = ({ id }: Column) => (
    <View style={styles.heading}>
      <PersonAvatar person={personOf(id)} size={24} />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {isMe(id) ? "You" : firstName(personOf(id))}
      </Text>
    </View>
  );

  return <TimeGrid {...{ layout, focus, nowMs, renderBlock, renderHeading }} />;
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flex: 1 },
});
