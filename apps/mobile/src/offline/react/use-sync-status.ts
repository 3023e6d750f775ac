import { useIsReachable } from "../../api/use-api";
import { useObservable } from "../../lib/use-observable";
import { useOfflineStore } from "./use-offline-store";
import { useSelected } from "./use-selected";

/** Edits and posts that will reach the server with no help from the user. */
export const useSendableCount = (): number => useObservable(useOfflineStore().lanes.sendableCount);

/** True on a new device until my plans arrive, so that a screen need not say "No sets yet". */
export function useIsAwaitingPlans(): boolean {
  const isFetched = useSelected(useOfflineStore().plans.fetchedAtMs, (atMs) => atMs !== null);
  return useIsReachable() && !isFetched;
}
