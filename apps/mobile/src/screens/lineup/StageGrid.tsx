import type { Festival, FestivalSet } from "@festival/shared/contract/catalog";
import { isOnNow } from "@festival/shared/rules/festival-time";
import { clashes, progressOf } from "@festival/shared/rules/sets";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../api/use-now";
import type { Lineup } from "../../offline/downloads/lineup";
import { useFestivalFriends } from "../../offline/react/use-downloads";
import { useFollowedArtists, usePicks } from "../../offline/react/use-plans";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import type { GridFocus } from "../timeline/grid-focus";
import { type Block, type Column, layOutGrid } from "../timeline/grid-layout";
import { TimeGrid } from "../timeline/TimeGrid";
import { useGridScale } from "../timeline/use-grid-scale";
import { LineupBlock } from "./LineupBlock";
import { stageColumns } from "./stage-columns";

const POINTS_PER_MINUTE = 2;

interface StageGridProps {
  festival: Festival;
  lineup: Lineup;
  /** One day's. */
  sets: readonly FestivalSet[];
  focus: GridFocus;
  onOpenSet(setId: string): void;
  onStageInView(stageId: string): void;
}

export function StageGrid(props: StageGridProps) {
  const { festival, lineup, sets, focus, onOpenSet, onStageInView } = props;
  const { timezone } = festival;
  const { tint } = useTheme();
  const nowMs = useNow();
  const isUnderWay = isOnNow(festival, nowMs);
  const scale = useGridScale(POINTS_PER_MINUTE);
  const layout = useMemo(
    () => layOutGrid(stageColumns(lineup.stages, sets), timezone, scale),
    [lineup, sets, timezone, scale],
  );
  const picks = usePicks(festival.id);
  const friends = useFestivalFriends(festival.id);
  const followed = useFollowedArtists();
  const followedIds = useMemo(() => new Set(followed.map(({ id }) => id)), [followed]);

  function renderBlock(block: Block) {
    const { set } = block;
    return (
      <LineupBlock
        block={block}
        stage={lineup.stageById.get(set.stageId)!}
        timezone={timezone}
        alertMinutes={picks.find((pick) => pick.set.id === set.id)?.item.alertMinutes}
        overlapsPick={picks.some((pick) => pick.set.id !== set.id && clashes(pick.set, set))}
        isFollowed={set.artistIds.some((id) => followedIds.has(id))}
        isOver={isUnderWay && progressOf(set, nowMs) === "past"}
        isSought={set.id === focus.setId}
        friends={friends.bySetId.get(set.id)}
        onOpen={onOpenSet}
      />
    );
  }

  function renderHeading({ id }: Column) {
    const { name, colorHex } = lineup.stageById.get(id)!;
    return (
      <Text variant="label" color={tint(colorHex).text} numberOfLines={2} style={styles.heading}>
        {name}
      </Text>
    );
  }

  return (
    <TimeGrid
      layout={layout}
      focus={focus}
      nowMs={nowMs}
      renderBlock={renderBlock}
      renderHeading={renderHeading}
      onColumnInView={onStageInView}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2, fontSize: 13, lineHeight: 16 },
});
