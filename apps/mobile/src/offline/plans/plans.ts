import type { Festival } from "@festival/shared/contract/catalog";
import type { Person } from "@festival/shared/contract/people";
import { getMyPlans } from "@festival/shared/contract/plans";
import { replaceEqualDeep } from "@tanstack/react-query";
import type { ApiClient } from "../../api/client";
import { type Observable, observable } from "../../lib/observable";
import type { NotSavedError } from "../../lib/storage";
import type { Lineup } from "../downloads/lineup";
import { takingTurns } from "../in-turn";
import type { Lane, LaneEntry, LaneOptions } from "../lanes/lane";
import type { Problems } from "../problems";
import type { Documents } from "../storage/documents";
import { applyEdit, type Edit, type ItemEdit, isWholeEdit, sendEdit, subjectOf } from "./edits";
import { draftOf, isWholeState, NO_PLANS, type PlansState, stateOf } from "./state";

/** My picks, attendance and follows: the last server state, with my unsent edits on top. */
export interface MyPlans {
  view: Observable<PlansState>;
  /** Null until this device has heard from the server. */
  fetchedAtMs: Observable<number | null>;
  lastSent: Observable<Edit | null>;
  lane: Lane<Edit>;
  load(): Promise<void>;
  /** Replaces the server state, and gives my friends. */
  fetch(): Promise<Person[]>;
  /** Brings the picked sets up to date with a lineup that has just arrived. */
  learnLineup(festival: Festival, lineup: Lineup): Promise<void>;
}

interface PlansOptions {
  api: ApiClient;
  userId: string;
  documents: Documents;
  problems: Problems;
  openLane(options: LaneOptions<Edit>): Lane<Edit>;
}

interface SavedPlans {
  confirmed: PlansState;
  fetchedAtMs: number | null;
}

export const PLANS_DOCUMENT = "plans";

export function createMyPlans(options: PlansOptions): MyPlans {
  const { api, userId, documents, problems } = options;
  const view = observable(NO_PLANS);
  const fetchedAtMs = observable<number | null>(null);
  const lastSent = observable<Edit | null>(null);
  // With one call at a time, a slow answer can never overwrite a newer one.
  const withServer = takingTurns();
  const withStorage = takingTurns();
  let confirmed = NO_PLANS;

  const lane = options.openLane({
    name: "plans",
    isWhole: isWholeEdit,
    send: (entry) => withServer(() => send(entry)),
    async onRefused({ payload: edit }, error) {
      await problems.record({
        title: `Your change to ${subjectOf(edit, view.get())} wasn't saved`,
        reason: error.message.replace(`${error.field}: `, ""),
        note: edit.kind === "item" ? typedNoteOf(edit) : undefined,
      });
      return "drop";
    },
  });
  lane.entries.subscribe(show);

  function show(): void {
    const draft = draftOf(confirmed);
    for (const { payload } of lane.entries.get()) applyEdit(draft, payload, userId);
    view.set(replaceEqualDeep(view.get(), draft));
  }

  async function confirm(state: PlansState): Promise<void> {
    confirmed = state;
    show();
    const save = () =>
      documents.write(PLANS_DOCUMENT, {
        confirmed,
        fetchedAtMs: fetchedAtMs.get(),
      } satisfies SavedPlans);
    // The server has all of this, so full storage must not hold up the edits behind it.
    await withStorage(save).catch((error: NotSavedError) => problems.warn(error.message));
  }

  async function send({ id, payload: edit }: LaneEntry<Edit>): Promise<void> {
    const winner = await sendEdit(api, edit);
    if (edit.kind === "item") await offerBackLostNote(id, edit, winner);
    const draft = draftOf(confirmed);
    applyEdit(draft, edit, userId);
    for (const [table, records] of Object.entries(winner)) {
      Object.assign(draft[table as keyof PlansState], records);
    }
    await confirm(draft);
    lastSent.set(edit);
  }

  async function offerBackLostNote(entryId: string, edit: ItemEdit, winner: Partial<PlansState>) {
    const note = typedNoteOf(edit);
    if (!note || winner.items?.[note.setId]?.note === note.text) return;
    const wasRewrittenHere = lane.entries
      .get()
      .some(
        ({ id, payload }) =>
          id > entryId &&
          payload.kind === "item" &&
          payload.write.setId === note.setId &&
          payload.write.note !== undefined,
      );
    if (wasRewrittenHere) return;
    await problems.record({
      title: `Your note on ${subjectOf(edit, view.get())} wasn't saved`,
      reason: "That set was changed later on another device.",
      note,
    });
  }

  async function load(): Promise<void> {
    const saved = await documents.read<SavedPlans>(PLANS_DOCUMENT, (data) =>
      isWholeState(data.confirmed),
    );
    if (saved.state === "whole") {
      confirmed = saved.data.confirmed;
      fetchedAtMs.set(saved.data.fetchedAtMs);
      show();
    } else if (saved.state === "damaged") {
      problems.warn("Your schedule on this device was damaged. It comes back when you're online.");
    }
  }

  return {
    view,
    fetchedAtMs,
    lastSent,
    lane,
    load: () => withStorage(load),
    fetch: () =>
      withServer(async () => {
        const plans = await api.call(getMyPlans);
        const saving = confirm(stateOf(plans));
        fetchedAtMs.set(api.now());
        await saving;
        return plans.friends;
      }),
    async learnLineup(festival, lineup) {
      const { items, attendance, festivals } = view.get();
      const picked = Object.values(items).filter((item) => item.festivalId === festival.id);
      if (picked.length === 0 && !attendance[festival.id]) return;
      if ((festivals[festival.id]?.lineupVersion ?? 0) > festival.lineupVersion) return;
      const draft = draftOf(confirmed);
      draft.festivals[festival.id] = festival;
      for (const { setId } of picked) {
        const set = lineup.setById.get(setId);
        const stage = set && lineup.stageById.get(set.stageId);
        if (!set || !stage) continue;
        draft.sets[set.id] = set;
        draft.stages[stage.id] = stage;
      }
      await confirm(draft);
    },
  };
}

const typedNoteOf = ({ festivalId, write }: ItemEdit) =>
  write.note ? { festivalId, setId: write.setId, text: write.note } : undefined;
