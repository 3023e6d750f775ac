import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useMemo, useRef } from "react";

/** A mounted row, and what it shows. */
interface Slot<Found> {
  key: number;
  found: Found;
}

/**
 * A result that stays keeps its slot, and its object too while that is equal, so its row is not
 * redrawn. A new one takes the slot of one that went, since changing a row costs less than making one.
 */
export function fillSlots<Found extends { id: string }>(
  before: readonly Slot<Found>[],
  results: readonly Found[],
): Slot<Found>[] {
  const unclaimed = new Map(before.map((slot) => [slot.found.id, slot]));
  const kept = results.map(({ id }) => {
    const slot = unclaimed.get(id);
    unclaimed.delete(id);
    return slot;
  });
  const freeKeys = [...unclaimed.values()].map(({ key }) => key);
  let lastKey = Math.max(0, ...before.map(({ key }) => key));
  return results.map((found, place) => {
    const slot = kept[place];
    return slot
      ? { key: slot.key, found: replaceEqualDeep(slot.found, found) }
      : { key: freeKeys.shift() ?? ++lastKey, found };
  });
}

export function useSlots<Found extends { id: string }>(results: readonly Found[]): Slot<Found>[] {
  const drawn = useRef<Slot<Found>[]>([]);
  const slots = useMemo(() => fillSlots(drawn.current, results), [results]);
  useEffect(() => {
    drawn.current = slots;
  }, [slots]);
  return slots;
}
