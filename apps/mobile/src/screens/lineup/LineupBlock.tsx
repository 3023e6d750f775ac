import type { Stage } from "@festival/shared/contract/catalog";
import type { Person } from "@festival/shared/contract/people";
import type { AlertMinutes } from "@festival/shared/contract/plans";
import { formatTimeRange } from "@festival/shared/time/format";
import Bell from "lucide-react-native/icons/bell";
import { memo } from "react";
import { tick } from "../../device/haptics";
import { usePlanActions } from "../../offline/react/use-plans";
import { joinFacts } from "../catalog/festival-text";
import type { Outline } from "../timeline/block-colors";
import type { Block } from "../timeline/grid-layout";
import { SetBlock } from "../timeline/SetBlock";

const OPEN_ACTION = [{ name: "longpress", label: "Alert time and details" }];

interface LineupBlockProps {
  block: Block;
  stage: Stage;
  timezone: string;
  /** Undefined unless the set is picked. */
  alertMinutes: AlertMinutes | undefined;
  overlapsPick: boolean;
  isFollowed: boolean;
  /** It has ended, at a festival that is still on. */
  isOver: boolean;
  /** The finder or a link led here. */
  isSought: boolean;
  friends: readonly Person[] | undefined;
  onOpen(setId: string): void;
}

export const LineupBlock = memo(function LineupBlock(props: LineupBlockProps) {
  const { block, stage, timezone, alertMinutes, overlapsPick, isSought } = props;
  const { set } = block;
  const { togglePick } = usePlanActions();
  const isPicked = alertMinutes !== undefined;
  const times = formatTimeRange(set, timezone);
  const open = () => props.onOpen(set.id);

  function toggle() {
    if (set.cancelled && !isPicked) return open();
    tick();
    togglePick(set.festivalId, set.id);
  }

  function outline(): Outline | undefined {
    if (overlapsPick && isPicked) return "clash";
    if (isSought) return "highlight";
    return overlapsPick && !props.isOver ? "overlap" : undefined;
  }

  return (
    <SetBlock
      block={block}
      hue={stage.colorHex}
      ground={isPicked ? "solid" : isSought ? "tinted" : props.isOver ? "faded" : "plain"}
      outline={outline()}
      caption={times}
      context={joinFacts(
        [stage.name, overlapsPick && !isPicked && "overlaps one of your sets"],
        ", ",
      )}
      isFollowed={props.isFollowed}
      friends={props.friends}
      selected={isPicked}
      onPress={toggle}
      onLongPress={open}
      accessibilityActions={OPEN_ACTION}
      onAccessibilityAction={open}
      corner={
        isPicked && !set.cancelled && !props.isOver
          ? {
              icon: Bell,
              text: `${alertMinutes} min`,
              label: `${alertMinutes} min alert for ${set.billing}`,
              onPress: open,
            }
          : undefined
      }
    />
  );
});
