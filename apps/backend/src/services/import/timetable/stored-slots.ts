import { type FestivalClock, festivalDayOf } from "@festival/shared/rules/festival-time";
import { toMs } from "@festival/shared/time/zone";
import type { SetRow } from "../../catalog/sets";
import { looseKey } from "../cells";
import type { Slot } from "./read-sets";

export interface StoredSlot extends Slot {
  set: SetRow;
}

/** A corrected set gets two slots, since a file may give it either way: as it was, or as it is. */
export function storedSlots(sets: SetRow[], clock: FestivalClock): StoredSlot[] {
  return sets.flatMap((set) => {
    const slotOf = ({ billing, stageId, startsAt, endsAt }: SetRow): StoredSlot => ({
      set,
      billing,
      billingKey: looseKey(billing),
      stage: stageId,
      day: festivalDayOf(startsAt, clock),
      startMs: toMs(startsAt),
      endMs: toMs(endsAt),
    });
    if (!set.importedAs) return slotOf(set);
    const original = Object.entries(set.importedAs).filter(([field]) =>
      set.editedFields.includes(field),
    );
    return [slotOf(set), slotOf({ ...set, ...Object.fromEntries(original) })];
  });
}
