import type { FestivalSet } from "@festival/shared/contract/catalog";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import { tick } from "../../device/haptics";
import { usePick, usePlanActions } from "../../offline/react/use-plans";
import { IconButton } from "../../ui/IconButton";

/** Puts a set in my schedule, or takes it out. A cancelled set can only be taken out. */
export function PickButton({ set }: { set: FestivalSet }) {
  const isPicked = usePick(set.id) !== null;
  const { togglePick } = usePlanActions();
  return (
    <IconButton
      icon={isPicked ? CircleCheck : CirclePlus}
      label={`${set.billing} in my schedule`}
      selected={isPicked}
      disabled={set.cancelled && !isPicked}
      tone={isPicked ? "accent" : "quiet"}
      onPress={() => {
        tick();
        togglePick(set.festivalId, set.id);
      }}
    />
  );
}
