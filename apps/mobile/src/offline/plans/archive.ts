import type { ArchivedFestival } from "@festival/shared/contract/archive";
import type { Person } from "@festival/shared/contract/people";
import { myFestivals, pickedSets } from "./selectors";
import type { PlansState } from "./state";

/** My archive as the server would give it, latest first, with my unsent edits in it. */
export function myArchive(state: PlansState, friends: Person[], nowMs: number): ArchivedFestival[] {
  const friendById = new Map(friends.map((person) => [person.id, person]));
  return myFestivals(state, nowMs)
    .filter(({ status }) => status === "went")
    .reverse()
    .map(({ festival }) => ({
      festival,
      entries: pickedSets(state, festival.id).map(({ item, set, stage }) => ({
        set,
        stage,
        attended: item.attended,
        note: item.note,
        companions: item.companions.flatMap((id) => friendById.get(id) ?? []),
        sharedWithFriends: item.sharedWithFriends,
      })),
    }));
}
