import type { Festival } from "@festival/shared/contract/catalog";
import { downloadFestival, type FriendPlans } from "@festival/shared/contract/plans";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { ApiClient } from "../../api/client";
import { isNotFound, RefusedError } from "../../api/errors";
import type { NotSavedError } from "../../lib/storage";
import { coalescing, takingTurns } from "../in-turn";
import type { DownloadFiles } from "./download-files";
import { hasFriendPlans, NO_FRIEND_PLANS, onlyFriends } from "./friend-plans";
import { hasLineup, indexLineup, type Lineup } from "./lineup";

export interface CopyState {
  festival: Festival | null;
  /** A kept lineup is read from storage only when something needs it. */
  lineup: Lineup | null;
  friendPlans: FriendPlans;
  fetchedAtMs: number | null;
  /** Whether it is on the device, whole. */
  isKept: boolean;
  /** Whether it should be. */
  isWanted: boolean;
  sizeBytes: number;
  isFetching: boolean;
  /** Why the last fetch failed. */
  error: unknown;
}

export const NO_COPY: CopyState = {
  festival: null,
  lineup: null,
  friendPlans: NO_FRIEND_PLANS,
  fetchedAtMs: null,
  isKept: false,
  isWanted: false,
  sizeBytes: 0,
  isFetching: false,
  error: null,
};

export interface CopyContext {
  api: ApiClient;
  files: DownloadFiles;
  warn(message: string): void;
  onChange(id: string, state: CopyState): void;
  onLineup(festival: Festival, lineup: Lineup): Promise<void>;
}

/** What this device holds of one festival, in memory and, if it is kept, in storage. */
export interface FestivalCopy {
  state(): CopyState;
  loadSummary(): Promise<void>;
  loadLineup(): Promise<void>;
  /** Says whether the server answered. Never throws. */
  refresh(): Promise<boolean>;
  keep(): Promise<void>;
  remove(): Promise<void>;
  keepOnlyFriends(isFriend: (userId: string) => boolean): Promise<void>;
  /** Frees the lineup's memory. */
  unload(): Promise<void>;
}

// A large lineup on one bar of signal takes longer than an ordinary call may.
const LINEUP_TIMEOUT_MS = 60_000;

const damageTo = (what: string): string => `${what} was damaged. It comes back when you're online.`;

export function createFestivalCopy(id: string, context: CopyContext): FestivalCopy {
  const { api, files, warn } = context;
  const withStorage = takingTurns();
  let state = NO_COPY;
  let picksVersion: string | null = null;
  let storedLineup: { version: number; bytes: number } | null = null;
  let friendChecks: ((userId: string) => boolean)[] = [];

  function update(change: Partial<CopyState>): void {
    state = { ...state, ...change };
    context.onChange(id, state);
  }

  const isLineupStored = (): boolean =>
    storedLineup !== null && storedLineup.version === state.festival?.lineupVersion;

  // The lineup goes first, so a summary never promises a version that is not there.
  async function save(): Promise<void> {
    const { festival, lineup, friendPlans, fetchedAtMs, isWanted } = state;
    if (!isWanted || !festival || fetchedAtMs === null) return;
    try {
      if (lineup && !isLineupStored()) {
        const bytes = await files.writeLineup(id, lineup);
        storedLineup = { version: festival.lineupVersion, bytes };
      }
      const sizeBytes = storedLineup?.bytes ?? 0;
      const summary = { festival, friendPlans, picksVersion, fetchedAtMs, lineupBytes: sizeBytes };
      await files.writeSummary(summary);
      update({ isKept: storedLineup !== null, sizeBytes });
    } catch (error) {
      warn((error as NotSavedError).message);
    }
  }

  async function loadSummary(): Promise<void> {
    const stored = await files.readSummary(id);
    if (stored.state === "damaged") warn(damageTo("A download"));
    if (stored.state !== "whole") return update({ isWanted: true });
    const { festival, friendPlans, fetchedAtMs, lineupBytes: bytes } = stored.data;
    picksVersion = stored.data.picksVersion;
    storedLineup = bytes > 0 ? { version: festival.lineupVersion, bytes } : null;
    const isKept = storedLineup !== null;
    update({ festival, friendPlans, fetchedAtMs, sizeBytes: bytes, isKept, isWanted: true });
  }

  async function loadLineup(): Promise<void> {
    if (state.lineup || !storedLineup) return;
    const stored = await files.readLineup(id);
    if (stored.state === "whole") return update({ lineup: indexLineup(stored.data) });
    storedLineup = null;
    update({ isKept: false, sizeBytes: 0 });
    warn(damageTo(`The download of ${state.festival?.name}`));
    refresh();
  }

  async function fetch(): Promise<void> {
    const lineupVersion = state.lineup || storedLineup ? state.festival?.lineupVersion : undefined;
    friendChecks = [];
    const download = await api.call(
      downloadFestival,
      { params: { id }, query: { lineupVersion, picksVersion: picksVersion ?? undefined } },
      lineupVersion === undefined ? { timeoutMs: LINEUP_TIMEOUT_MS } : {},
    );
    await withStorage(async () => {
      let { friendPlans } = state;
      if (hasFriendPlans(download)) {
        // Someone may have been unfriended while the answer was on its way.
        const fresh = onlyFriends(download, (userId) => friendChecks.every((is) => is(userId)));
        friendPlans = replaceEqualDeep(friendPlans, fresh);
        const isWhole = fresh.friends.length === download.friends.length;
        picksVersion = isWhole ? download.picksVersion : null;
      }
      const festival = replaceEqualDeep(state.festival, download.festival);
      const newLineup = hasLineup(download) ? indexLineup(download) : null;
      const lineup = newLineup ?? state.lineup;
      update({ festival, lineup, friendPlans, fetchedAtMs: api.now(), error: null });
      await save();
      if (newLineup) await context.onLineup(festival, newLineup);
    });
  }

  async function remove(): Promise<void> {
    await files.remove(id);
    storedLineup = null;
    update({ isKept: false, isWanted: false, sizeBytes: 0 });
  }

  const refresh = coalescing(async () => {
    update({ isFetching: true });
    try {
      await fetch();
      return true;
    } catch (error) {
      update({ error });
      if (isNotFound(error)) await withStorage(remove).catch(() => {});
      return error instanceof RefusedError;
    } finally {
      update({ isFetching: false });
    }
  });

  return {
    state: () => state,
    loadSummary: () => withStorage(loadSummary),
    loadLineup: async () => (state.lineup ? undefined : withStorage(loadLineup)),
    refresh,
    async keep() {
      update({ isWanted: true });
      await withStorage(save);
      if (!state.isKept && !state.lineup) await refresh();
    },
    remove: () => withStorage(remove),
    keepOnlyFriends(isFriend) {
      if (state.isFetching) friendChecks.push(isFriend);
      return withStorage(async () => {
        if (state.friendPlans.friends.every((person) => isFriend(person.id))) return;
        picksVersion = null;
        update({ friendPlans: onlyFriends(state.friendPlans, isFriend) });
        await save();
      });
    },
    unload: () =>
      withStorage(async () => {
        const canBeHadAgain = isLineupStored() || !state.isWanted;
        if (canBeHadAgain && !state.isFetching) update({ lineup: null });
      }),
  };
}
