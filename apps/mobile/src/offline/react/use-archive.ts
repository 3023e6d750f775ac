import type { ArchivedFestival } from "@festival/shared/contract/archive";
import type { Person } from "@festival/shared/contract/people";
import { useNow } from "../../api/use-now";
import { useObservable } from "../../lib/use-observable";
import { myArchive } from "../plans/archive";
import { useOfflineStore } from "./use-offline-store";
import { useSelected } from "./use-selected";

export const useStoredFriends = (): Person[] => useObservable(useOfflineStore().friends);

export function useMyArchive(): ArchivedFestival[] {
  const nowMs = useNow();
  const friends = useStoredFriends();
  return useSelected(useOfflineStore().plans.view, (state) => myArchive(state, friends, nowMs));
}
