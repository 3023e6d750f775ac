import type { Festival, FestivalSet } from "@festival/shared/contract/catalog";
import { clashingSetIds, progressOf } from "@festival/shared/rules/sets";
import { formatTimeRange } from "@festival/shared/time/format";
import { HOUR_MS, MINUTE_MS, toMs } from "@festival/shared/time/zone";
import { useState } from "react";
import type { PickedSet } from "../../offline/plans/selectors";
import { useFestivalFriends } from "../../offline/react/use-downloads";
import { joinFacts } from "../catalog/festival-text";
import { type Block, layOutGrid } from "../timeline/grid-layout";
import { SetBlock } from "../timeline/SetBlock";
import { progressText } from "../timeline/set-text";
import { TimeGrid } from "../timeline/TimeGrid";
import { useGridScale } from "../timeline/use-grid-scale";

const POINTS_PER_MINUTE = 1.6;
/** Earlier than this before the first set, a now line would only push the sets out of view. */
const NOW_LINE_LEAD_MS = 3 * HOUR_MS;
const AWAY_MS = 15 * MINUTE_MS;

interface DayTimelineProps {
  festival: Festival;
  /** The whole festival's, since a night's last set can clash with the next morning's first. */
  picks: readonly PickedSet[];
  /** This day's; at least one. */
  sets: readonly FestivalSet[];
  isToday: boolean;
  nowMs: number;
  onOpenSet(setId: string): void;
}

export function DayTimeline({
  festival,
  picks,
  sets,
  isToday,
  nowMs,
  onOpenSet,
}: DayTimelineProps) {
  const friends = useFestivalFriends(festival.id);
  const scale = useGridScale(POINTS_PER_MINUTE);
  const isUnderWay =
    isToday &&
    nowMs >= toMs(sets[0]!.startsAt) - NOW_LINE_LEAD_MS &&
    sets.some((set) => nowMs < toMs(set.endsAt) + HOUR_MS);
  const shownNowMs = isUnderWay ? nowMs : undefined;
  const layout = layOutGrid([{ id: "mine", sets }], festival.timezone, scale, shownNowMs);
  const [focus, setFocus] = useState({ atMs: shownNowMs ?? layout.axis.startMs });
  // Taken out of a pocket some sets later, the phone shows what is on now.
  const [lastTickMs, setLastTickMs] = useState(nowMs);
  if (lastTickMs !== nowMs) {
    setLastTickMs(nowMs);
    if (isUnderWay && Math.abs(nowMs - lastTickMs) > AWAY_MS) setFocus({ atMs: nowMs });
  }
  const clashing = clashingSetIds(picks.map(({ set }) => set));

  function renderBlock(block: Block) {
    const { set } = block;
    const { stage } = picks.find((pick) => pick.set.id === set.id)!;
    const progress = set.cancelled ? undefined : progressOf(set, nowMs);
    const showsProgress = progress && (isToday || progress === "live");
    return (
      <SetBlock
        block={block}
        hue={stage.colorHex}
        ground={isToday && progress === "past" ? "faded" : "tinted"}
        outline={clashing.has(set.id) && progress !== "past" ? "clash" : undefined}
        caption={joinFacts([stage.name, formatTimeRange(set, festival.timezone)])}
        note={showsProgress ? progressText(set, nowMs) : undefined}
        isLive={progress === "live"}
        friends={friends.bySetId.get(set.id)}
        onPress={() => onOpenSet(set.id)}
      />
    );
  }

  return <TimeGrid layout={layout} focus={focus} nowMs={nowMs} renderBlock={renderBlock} />;
}
