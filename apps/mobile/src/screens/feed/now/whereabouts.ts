import type { FestivalSet } from "@festival/shared/contract/catalog";
import type { Person } from "@festival/shared/contract/people";
import { type FestivalClock, festivalDayOf } from "@festival/shared/rules/festival-time";
import { byStartTime, progressOf } from "@festival/shared/rules/sets";
import type { FriendAtFestival } from "../../../offline/downloads/friend-plans";

export interface Gathering {
  set: FestivalSet;
  people: Person[];
}

/** Where friends plan to be: at each set that is on now, and at each one's next set of the day. */
export function whereabouts(
  friends: readonly Pick<FriendAtFestival, "person" | "setIds">[],
  setById: ReadonlyMap<string, FestivalSet>,
  clock: FestivalClock,
  nowMs: number,
): { now: Gathering[]; next: Gathering[] } {
  const today = festivalDayOf(nowMs, clock);
  const now = new Map<FestivalSet, Person[]>();
  const next = new Map<FestivalSet, Person[]>();
  const join = (at: typeof now, set: FestivalSet, person: Person) =>
    at.get(set)?.push(person) ?? at.set(set, [person]);

  for (const { person, setIds } of friends) {
    const sets = setIds
      .flatMap((id) => setById.get(id) ?? [])
      .filter((set) => !set.cancelled)
      .sort(byStartTime);
    for (const set of sets) if (progressOf(set, nowMs) === "live") join(now, set, person);
    const coming = sets.find((set) => progressOf(set, nowMs) === "upcoming");
    if (coming && festivalDayOf(coming.startsAt, clock) === today) join(next, coming, person);
  }

  const biggestFirst = (at: typeof now): Gathering[] =>
    [...at]
      .map(([set, people]) => ({ set, people }))
      .sort((a, b) => b.people.length - a.people.length);
  return {
    now: biggestFirst(now),
    next: biggestFirst(next).sort((a, b) => byStartTime(a.set, b.set)),
  };
}
