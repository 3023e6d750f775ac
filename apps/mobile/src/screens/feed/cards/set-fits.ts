import type { FestivalSet } from "@festival/shared/contract/catalog";
import type { PlannedSet } from "@festival/shared/contract/feed";
import { clashes } from "@festival/shared/rules/sets";

/** A card leaves cancelled sets out. */
const asBooked = (set: PlannedSet) => ({ ...set, cancelled: false });

/** The card's fits are the server's, and my picks on this phone may be newer. */
export const refitted = (sets: readonly PlannedSet[], mine: readonly FestivalSet[]): PlannedSet[] =>
  sets.map((set) => {
    if (mine.some(({ id }) => id === set.id)) return { ...set, fit: "match" };
    const isClash = mine.some((pick) => clashes(pick, asBooked(set)));
    return { ...set, fit: isClash ? "clash" : "free" };
  });

/** Takes sets in time order. Of two that overlap, the earlier stays. */
export function withoutOverlaps(sets: readonly PlannedSet[]): PlannedSet[] {
  const kept: PlannedSet[] = [];
  for (const set of sets) {
    const last = kept.at(-1);
    if (!last || !clashes(asBooked(last), asBooked(set))) kept.push(set);
  }
  return kept;
}
