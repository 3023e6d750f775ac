import type { Festival } from "@festival/shared/contract/catalog";
import type { Person } from "@festival/shared/contract/people";
import { useEffect, useSyncExternalStore } from "react";
import { type CopyState, NO_COPY } from "../downloads/festival-copy";
import { type FestivalFriends, indexFriends } from "../downloads/friend-plans";
import type { Lineup } from "../downloads/lineup";
import { useOfflineStore } from "./use-offline-store";
import { useSelected } from "./use-selected";

function useCopyField<Field extends keyof CopyState>(
  festivalId: string | undefined,
  field: Field,
): CopyState[Field] {
  const { copies } = useOfflineStore().downloads;
  return useSyncExternalStore(
    copies.subscribe,
    () => ((festivalId && copies.get()[festivalId]) || NO_COPY)[field],
  );
}

interface OpenFestival {
  festival: Festival | null;
  /** Null while it loads, or with `error` when it is neither stored nor within reach. */
  lineup: Lineup | null;
  error: unknown;
  retry(): void;
}

/** A festival's lineup: the stored one at once, or else fetched. Looking does not keep it. */
export function useFestival(festivalId: string | undefined): OpenFestival {
  const { downloads } = useOfflineStore();
  useEffect(() => (festivalId ? downloads.open(festivalId) : undefined), [downloads, festivalId]);
  return {
    festival: useCopyField(festivalId, "festival"),
    lineup: useCopyField(festivalId, "lineup"),
    error: useCopyField(festivalId, "error"),
    retry: () => festivalId && downloads.refresh(festivalId),
  };
}

/** Friends' statuses and picks at a festival that is kept, or open through `useFestival`. */
export const useFestivalFriends = (festivalId: string | undefined): FestivalFriends =>
  indexFriends(useCopyField(festivalId, "friendPlans"));

const NOBODY: Person[] = [];

/** The friends who picked one set. Other sets' changes do not render it. */
export const useFriendsAtSet = (festivalId: string, setId: string): Person[] =>
  useSelected(
    useOfflineStore().downloads.copies,
    (copies) =>
      indexFriends((copies[festivalId] ?? NO_COPY).friendPlans).bySetId.get(setId) ?? NOBODY,
  );

interface DownloadStatus {
  isKept: boolean;
  /** Asked for, and not yet on the device. It comes by itself when there is signal. */
  isWaiting: boolean;
  isFetching: boolean;
  /** When the lineup and friends' picks were last checked. */
  fetchedAtMs: number | null;
  keep(): Promise<void>;
  remove(): Promise<void>;
}

export function useDownloadStatus(festivalId: string): DownloadStatus {
  const { downloads } = useOfflineStore();
  const status = useSelected(downloads.copies, (copies) => {
    const { isKept, isWanted, isFetching, fetchedAtMs } = copies[festivalId] ?? NO_COPY;
    return { isKept, isWaiting: isWanted && !isKept, isFetching, fetchedAtMs };
  });
  return {
    ...status,
    keep: () => downloads.keep(festivalId),
    remove: () => downloads.remove(festivalId),
  };
}

export interface KeptFestival {
  festival: Festival;
  sizeBytes: number;
  fetchedAtMs: number;
}

/** Every download, by name. Remove one with `useDownloadStatus(id).remove`. */
export const useDownloads = (): KeptFestival[] =>
  useSelected(useOfflineStore().downloads.copies, (copies) =>
    Object.values(copies)
      .flatMap(({ isKept, festival, sizeBytes, fetchedAtMs }) =>
        isKept && festival && fetchedAtMs !== null ? { festival, sizeBytes, fetchedAtMs } : [],
      )
      .sort((a, b) => a.festival.name.localeCompare(b.festival.name)),
  );
