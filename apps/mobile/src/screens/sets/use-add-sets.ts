import type { Festival } from "@festival/shared/contract/catalog";
import { tick } from "../../device/haptics";
import { useAttendance, usePlanActions } from "../../offline/react/use-plans";
import { showToast } from "../../ui/toast";
import { countText } from "../catalog/festival-text";

/** Picks several sets in one tap, and offers Undo. `ending` finishes the sentence "Added 3 sets". */
export function useAddSets(festival: Pick<Festival, "id">) {
  const { pick, unpick, setAttendance } = usePlanActions();
  const statusBefore = useAttendance(festival.id);

  async function undo(setIds: readonly string[]): Promise<void> {
    await unpick(festival.id, setIds);
    // A first pick also set Going, which friends can see.
    if (statusBefore !== "going") await setAttendance(festival, statusBefore);
  }

  return async (setIds: readonly string[], ending: string): Promise<void> => {
    tick();
    if (!(await pick(festival.id, setIds))) return;
    showToast(`Added ${countText(setIds.length, "set")}${ending}`, {
      action: { label: "Undo", onPress: () => undo(setIds) },
    });
  };
}
