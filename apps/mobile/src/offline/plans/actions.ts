import { type Artist, type Festival, festivalSchema } from "@festival/shared/contract/catalog";
import type {
  AlertMinutes,
  AttendanceStatus,
  ItemWrite,
  PastEdition,
} from "@festival/shared/contract/plans";
import { toIso, toMs } from "@festival/shared/time/zone";
import { NotSavedError } from "../../lib/storage";
import type { Downloads } from "../downloads/downloads";
import { takingTurns } from "../in-turn";
import type { Problems } from "../problems";
import { type Edit, hasPicksAt, type ItemEdit } from "./edits";
import type { MyPlans } from "./plans";
import { editionKey } from "./state";

export type ArchiveChange = Pick<
  ItemWrite,
  "attended" | "note" | "companions" | "sharedWithFriends"
>;

type ItemChange = Partial<Omit<ItemWrite, "setId" | "updatedAt">>;

/** True once the edit is stored and on screen. False if storage is full; the user has been told. */
type Saved = Promise<boolean>;

/** Everything a user can do to their plans. All of it works offline. */
export interface PlanActions {
  /** Sets that are already picked are left as they are. */
  pick(festivalId: string, setIds: readonly string[]): Saved;
  unpick(festivalId: string, setIds: readonly string[]): Saved;
  togglePick(festivalId: string, setId: string): Saved;
  /** Picks the set too, if it is not picked. */
  setAlert(festivalId: string, setId: string, alertMinutes: AlertMinutes): Saved;
  editArchive(festivalId: string, setIds: readonly string[], change: ArchiveChange): Saved;
  /** Given the whole festival, lists show it at once; given only its id, once it is fetched. */
  setAttendance(festival: Festival | { id: string }, status: AttendanceStatus | null): Saved;
  setFollowing(artist: Pick<Artist, "id" | "name"> & Partial<Artist>, following: boolean): Saved;
  /** For a year of a series that the catalog has no edition for. */
  setPastEdition(edition: Pick<PastEdition, "seriesId" | "year" | "name">, went: boolean): Saved;
}

interface ActionOptions {
  plans: MyPlans;
  downloads: Downloads;
  problems: Problems;
  now(): number;
  newId(): string;
  defaultAlertMinutes(): AlertMinutes;
}

export function createPlanActions(options: ActionOptions): PlanActions {
  const { plans, downloads, problems, now, newId } = options;
  // Each edit is worked out from the state that the one before it left.
  const inTurn = takingTurns();

  /** An edit always beats the record it was made on, whatever the clock says. */
  const stampAfter = (held: { updatedAt: string } | undefined): string =>
    toIso(Math.max(now(), held ? toMs(held.updatedAt) + 1 : 0));

  const isPicked = (setId: string): boolean => plans.view.get().items[setId]?.removed === false;

  const saving = (work: () => Promise<void>): Saved =>
    inTurn(work).then(
      () => true,
      (error) => {
        if (!(error instanceof NotSavedError)) throw error;
        problems.warn(error.message);
        return false;
      },
    );

  const save = (makeEdit: () => Edit): Saved => saving(() => plans.lane.add(makeEdit()));

  function editItems(
    festivalId: string,
    setIds: readonly string[],
    changeFor: (setId: string) => ItemChange | false,
  ): Saved {
    return saving(async () => {
      const needsLineup = setIds.some((setId) => !plans.view.get().sets[setId]);
      const copy = needsLineup ? await downloads.read(festivalId) : undefined;
      const state = plans.view.get();
      const edits = [...new Set(setIds)].flatMap((setId): ItemEdit | [] => {
        const change = changeFor(setId);
        if (!change) return [];
        const held = state.items[setId];
        const set = state.sets[setId] ?? copy?.lineup?.setById.get(setId);

        return {
          kind: "item",
          itemId: held?.id ?? newId(),
          festivalId,
          write: {
            setId,
            ...(!isPicked(setId) && { alertMinutes: options.defaultAlertMinutes() }),
            ...change,
            updatedAt: stampAfter(held),
          },
          festival: state.festivals[festivalId] ?? copy?.festival ?? undefined,
          set,
          stage: set && (state.stages[set.stageId] ?? copy?.lineup?.stageById.get(set.stageId)),
        };
      });
      await plans.lane.add(...edits);
      const isFirstPick =
        !hasPicksAt(state, festivalId) && hasPicksAt(plans.view.get(), festivalId);
      if (isFirstPick || edits.some((edit) => !edit.set)) downloads.keep(festivalId);
    });
  }

  return {
    pick: (festivalId, setIds) => editItems(festivalId, setIds, (id) => !isPicked(id) && {}),
    unpick: (festivalId, setIds) =>
      editItems(festivalId, setIds, (id) => isPicked(id) && { removed: true }),
    togglePick: (festivalId, setId) =>
      editItems(festivalId, [setId], () => (isPicked(setId) ? { removed: true } : {})),
    setAlert: (festivalId, setId, alertMinutes) =>
      editItems(festivalId, [setId], () => ({ alertMinutes })),
    editArchive: (festivalId, setIds, change) =>
      editItems(festivalId, setIds, () =>
        typeof change.note === "string" ? { ...change, note: change.note.trim() || null } : change,
      ),

    async setAttendance(festival, status) {
      const isSaved = await save(() => ({
        kind: "attendance",
        festivalId: festival.id,
        write: { status, updatedAt: stampAfter(plans.view.get().attendance[festival.id]) },
        festival: festivalSchema.safeParse(festival).data,
      }));
      if (isSaved && status === "going") downloads.keep(festival.id);
      return isSaved;
    },

    setFollowing: ({ id, name, mbid = null, genres = [], aliases = [], isSample }, following) =>
      save(() => ({
        kind: "follow",
        artist: { id, name, mbid, genres, aliases, isSample: isSample ?? false },
        write: { following, updatedAt: stampAfter(plans.view.get().follows[id]) },
      })),

    setPastEdition: ({ seriesId, year, name }, went) =>
      save(() => {
        const held = plans.view.get().pastEditions[editionKey({ seriesId, year })];
        const write = { went, updatedAt: stampAfter(held) };
        return { kind: "past-edition", edition: { seriesId, year, name }, write };
      }),
  };
}
