import { artistsInBilling, isUnnamed } from "../../catalog/billing";
import type { SetRow } from "../../catalog/sets";
import { groupBy } from "../../collections";
import { looseKey } from "../cells";
import type { FileSet, Slot } from "./read-sets";
import type { StoredSlot } from "./stored-slots";

export interface SetMatches {
  matched: Map<FileSet, StoredSlot>;
  added: FileSet[];
  /** Stored sets that the file lacks and that must go, each with what took its place. */
  dropped: { slot: StoredSlot; replacedBy?: FileSet }[];
  /** Added sets whose act also has a stored set, in a part that the file does not cover. */
  maybeMoved: { set: FileSet; slot: StoredSlot }[];
}

/** Beyond this many pairs in one group, sets are paired in time order rather than by nearness. */
const MOST_PAIRS_COMPARED = 2500;

const stageDay = ({ stage, day }: Slot): string => `${stage}|${day}`;
const stageStart = ({ stage, startMs }: Slot): string => `${stage}|${startMs}`;
const byStart = (a: Slot, b: Slot): number => a.startMs - b.startMs;
const isLive = ({ set }: StoredSlot): boolean => !set.cancelled;

function takesSlot(set: Slot, slot: Slot): boolean {
  const overlapMs = Math.min(set.endMs, slot.endMs) - Math.max(set.startMs, slot.startMs);
  const isSame = set.startMs === slot.startMs || 2 * overlapMs >= slot.endMs - slot.startMs;
  return set.stage === slot.stage && isSame;
}

function likeliestPairsFirst(sets: FileSet[], slots: StoredSlot[]): [FileSet, StoredSlot][] {
  if (sets.length * slots.length > MOST_PAIRS_COMPARED) {
    const ordered = slots.toSorted(byStart);
    return sets
      .toSorted(byStart)
      .slice(0, slots.length)
      .map((set, at) => [set, ordered[at]!]);
  }
  const gap = ([set, slot]: [FileSet, StoredSlot]) =>
    Math.abs(set.startMs - slot.startMs) + Number(!isLive(slot));
  return sets
    .flatMap((set) => slots.map((slot): [FileSet, StoredSlot] => [set, slot]))
    .sort((a, b) => gap(a) - gap(b));
}

/** Pairs a file's sets with stored ones, from the surest evidence to the weakest. */
class Pairing {
  readonly matched = new Map<FileSet, StoredSlot>();
  private readonly taken = new Set<SetRow>();

  constructor(
    readonly sets: FileSet[],
    readonly slots: StoredSlot[],
  ) {}

  get openSets(): FileSet[] {
    return this.sets.filter((set) => !this.matched.has(set));
  }

  get openSlots(): StoredSlot[] {
    return this.slots.filter(({ set }) => !this.taken.has(set));
  }

  pairBy(
    keyOf: (slot: Slot) => string,
    mayPair: (slot: StoredSlot) => boolean = () => true,
    agree: (set: FileSet, slot: StoredSlot) => boolean = () => true,
  ): void {
    const { openSets } = this;
    if (openSets.length === 0) return;
    const slotsByKey = groupBy(this.openSlots.filter(mayPair), keyOf);
    if (slotsByKey.size === 0) return;
    for (const [key, sets] of groupBy(openSets, keyOf)) {
      for (const [set, slot] of likeliestPairsFirst(sets, slotsByKey.get(key) ?? [])) {
        if (this.matched.has(set) || this.taken.has(slot.set) || !agree(set, slot)) continue;
        this.matched.set(set, slot);
        this.taken.add(slot.set);
      }
    }
  }

  /** Finds the set that the file has newly put in a stored set's place. */
  displacement(): (slot: StoredSlot) => FileSet | undefined {
    const formerSlot = (set: FileSet): StoredSlot | undefined => {
      const was = this.matched.get(set);
      const isRestored = was?.set.cancelled && !was.set.editedFields.includes("cancelled");
      return isRestored ? undefined : was;
    };
    const newcomers = this.sets.filter((set) => {
      const was = formerSlot(set);
      const hasStayed = was && stageStart(was) === stageStart(set) && was.endMs === set.endMs;
      return !set.cancelled && !hasStayed;
    });
    const byStageDay = groupBy(newcomers, stageDay);
    return (slot) =>
      byStageDay.get(stageDay(slot))?.find((set) => {
        const was = formerSlot(set);
        return takesSlot(set, slot) && !(was && takesSlot(was, slot));
      });
  }

  /** Whether the file repeats at least `share` of the other stored sets in a slot's group. */
  restates(groupOf: (slot: Slot) => string, share: number): (slot: StoredSlot) => boolean {
    const stored = groupBy(this.slots.filter(isLive), groupOf);
    const repeated = groupBy(this.matched.values(), groupOf);
    return (slot) => {
      const others = (stored.get(groupOf(slot))?.length ?? 1) - 1;
      return (repeated.get(groupOf(slot))?.length ?? 0) >= Math.max(1, share * others);
    };
  }
}

/** "A" became "A b2b B", "A & B" or "A (DJ set)", or "TBA" got its name. */
function isSameBooking(set: FileSet, slot: StoredSlot): boolean {
  const stored = artistsInBilling(slot.billing).map(looseKey);
  const billed = artistsInBilling(set.billing).flatMap((name) => [name, ...name.split(" & ")]);
  return isUnnamed(slot.billing) || billed.some((name) => stored.includes(looseKey(name)));
}

/**
 * A file may hold only one day or one stage. So a stored set moves elsewhere, or is dropped, only
 * on evidence that the file covers its place, unless `replace` says that the file covers all.
 */
export function matchSets(sets: FileSet[], slots: StoredSlot[], replace: boolean): SetMatches {
  const pairing = new Pairing(sets, slots);
  const billedAnd = (keyOf: (slot: Slot) => string | number) => (slot: Slot) =>
    `${slot.billingKey}|${keyOf(slot)}`;
  const isNamedAndLive = (slot: StoredSlot) => isLive(slot) && !isUnnamed(slot.billing);

  pairing.pairBy(billedAnd((slot) => `${stageStart(slot)}|${slot.endMs}`));
  pairing.pairBy(billedAnd(stageStart));
  pairing.pairBy(
    billedAnd(({ startMs }) => startMs),
    isNamedAndLive,
  );
  pairing.pairBy(billedAnd(stageDay), isNamedAndLive);

  const displacerSoFar = pairing.displacement();
  const restatesStageDay = pairing.restates(stageDay, 0.5);
  const restatesDay = pairing.restates(({ day }) => day, 0.9);
  const isVacated = (slot: StoredSlot) =>
    isNamedAndLive(slot) &&
    (replace || restatesStageDay(slot) || restatesDay(slot) || displacerSoFar(slot) !== undefined);
  pairing.pairBy(
    billedAnd(({ day }) => day),
    isVacated,
  );
  pairing.pairBy(
    billedAnd(() => ""),
    isVacated,
  );
  pairing.pairBy(stageStart, isLive, isSameBooking);
  pairing.pairBy(billedAnd(stageDay));

  const displacerOf = pairing.displacement();
  const missing = pairing.openSlots.filter(isLive);
  const dropped = new Map<SetRow, SetMatches["dropped"][number]>();
  for (const slot of missing) {
    const replacedBy = displacerOf(slot);
    if (replacedBy || (replace && !dropped.has(slot.set)))
      dropped.set(slot.set, { slot, replacedBy });
  }

  const added = pairing.openSets;
  const sameDay = billedAnd(({ day }) => day);
  const leftByDay = groupBy(
    missing.filter((slot) => isNamedAndLive(slot) && !dropped.has(slot.set)),
    sameDay,
  );
  const maybeMoved = added.flatMap((set) => {
    const slot = leftByDay.get(sameDay(set))?.[0];
    return slot ? { set, slot } : [];
  });
  return { matched: pairing.matched, added, dropped: [...dropped.values()], maybeMoved };
}
