import { hasEnded } from "@festival/shared/rules/festival-time";
import { type Observable, observable } from "../../lib/observable";
import type { Documents } from "../storage/documents";
import { createDownloadFiles } from "./download-files";
import {
  type CopyContext,
  type CopyState,
  createFestivalCopy,
  type FestivalCopy,
} from "./festival-copy";

/** The festivals that are kept on this device, and those that are only being looked at. */
export interface Downloads {
  copies: Observable<Record<string, CopyState>>;
  load(): Promise<void>;
  /** Shows what is stored, and fetches if that is stale, until the result is called. */
  open(id: string): () => void;
  /** What is in memory or storage, with no wait for the network. */
  read(id: string): Promise<CopyState>;
  /** Stores the festival, now or as soon as it can be fetched. Never throws. */
  keep(id: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** Fetches a festival again if it is kept or on screen. Never throws. */
  refresh(id: string): Promise<boolean>;
  /** Refreshes what can still change, and fetches `attending`. Says whether all went well. */
  refreshAll(attending: readonly string[]): Promise<boolean>;
  keepOnlyFriends(isFriend: (userId: string) => boolean): Promise<void>;
}

type DownloadsOptions = Pick<CopyContext, "api" | "warn" | "onLineup"> & { documents: Documents };

const FRESH_FOR_MS = 30_000;
const LINEUPS_IN_MEMORY = 3;

export function createDownloads({ documents, ...options }: DownloadsOptions): Downloads {
  const { now } = options.api;
  const files = createDownloadFiles(documents);
  const states = observable<Record<string, CopyState>>({});
  const copies = new Map<string, FestivalCopy>();
  const viewers = new Map<string, number>();
  const declined = new Set<string>();
  let lastUsed: string[] = [];

  function copyOf(id: string): FestivalCopy {
    let copy = copies.get(id);
    if (!copy) {
      copy = createFestivalCopy(id, { ...options, files, onChange });
      copies.set(id, copy);
    }
    return copy;
  }

  function onChange(id: string, state: CopyState): void {
    const gainedLineup = state.lineup && !states.get()[id]?.lineup;
    states.set({ ...states.get(), [id]: state });
    if (!gainedLineup) return;
    lastUsed = [id, ...lastUsed.filter((other) => other !== id && states.get()[other]?.lineup)];
    for (const other of lastUsed.slice(LINEUPS_IN_MEMORY)) {
      if (!isOpen(other)) copyOf(other).unload();
    }
  }

  const isOpen = (id: string): boolean => (viewers.get(id) ?? 0) > 0;

  async function read(id: string): Promise<CopyState> {
    await copyOf(id).loadLineup();
    return copyOf(id).state();
  }

  function canChange(id: string): boolean {
    const { festival, isKept, isWanted } = copyOf(id).state();
    return isOpen(id) || (isWanted && !(isKept && festival && hasEnded(festival, now())));
  }

  return {
    copies: states,
    async load() {
      for (const id of await files.listDeclined()) declined.add(id);
      await Promise.all((await files.listKept()).map((id) => copyOf(id).loadSummary()));
    },
    open(id) {
      viewers.set(id, (viewers.get(id) ?? 0) + 1);
      read(id).then(() => {
        const { lineup, fetchedAtMs, isFetching } = copyOf(id).state();
        const isFresh = lineup && fetchedAtMs !== null && now() - fetchedAtMs < FRESH_FOR_MS;
        if (!isFresh && !isFetching) copyOf(id).refresh();
      });
      return () => viewers.set(id, viewers.get(id)! - 1);
    },
    read,
    async keep(id) {
      if (declined.delete(id)) await files.undecline(id).catch(() => {});
      await copyOf(id).keep();
    },
    async remove(id) {
      declined.add(id);
      await copyOf(id).remove();
      await files.decline(id).catch(() => {});
    },
    refresh: async (id) => !(isOpen(id) || states.get()[id]?.isWanted) || copyOf(id).refresh(),
    async refreshAll(attending) {
      const missing = attending.filter((id) => !declined.has(id) && !copyOf(id).state().isWanted);
      // One at a time, so that a weak signal finishes some of them.
      for (const id of [...copies.keys()].filter(canChange)) {
        if (!(await copyOf(id).refresh())) return false;
      }
      for (const id of missing) await copyOf(id).keep();
      return missing.every((id) => copyOf(id).state().festival || !copyOf(id).state().isWanted);
    },
    async keepOnlyFriends(isFriend) {
      await Promise.all([...copies.values()].map((copy) => copy.keepOnlyFriends(isFriend)));
    },
  };
}
