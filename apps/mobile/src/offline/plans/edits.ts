import type { Artist, Festival, FestivalSet, Stage } from "@festival/shared/contract/catalog";
import {
  type AttendanceStatus,
  type ItemWrite,
  type PastEdition,
  putAttendance,
  putFollow,
  putPastEdition,
  putScheduleItem,
} from "@festival/shared/contract/plans";
import { firstPickSetsGoing, isAddedManually } from "@festival/shared/rules/attendance";
import { applyItemWrite, wins } from "@festival/shared/rules/last-write";
import type { ApiClient } from "../../api/client";
import { editionKey, type PlansState } from "./state";

/** An edit carries the catalog records it names, so that it can be shown before it is sent. */
export interface ItemEdit {
  kind: "item";
  itemId: string;
  festivalId: string;
  write: ItemWrite;
  festival?: Festival;
  set?: FestivalSet;
  stage?: Stage;
}

interface AttendanceEdit {
  kind: "attendance";
  festivalId: string;
  write: { status: AttendanceStatus | null; updatedAt: string };
  festival?: Festival;
}

interface FollowEdit {
  kind: "follow";
  artist: Artist;
  write: { following: boolean; updatedAt: string };
}

interface PastEditionEdit {
  kind: "past-edition";
  edition: Pick<PastEdition, "seriesId" | "year" | "name">;
  write: { went: boolean; updatedAt: string };
}

export type Edit = ItemEdit | AttendanceEdit | FollowEdit | PastEditionEdit;

const KINDS: readonly Edit["kind"][] = ["item", "attendance", "follow", "past-edition"];

export const isWholeEdit = (edit: Edit): boolean =>
  KINDS.includes(edit.kind) && typeof edit.write.updatedAt === "string";

export const hasPicksAt = (state: PlansState, festivalId: string): boolean =>
  Object.values(state.items).some((item) => item.festivalId === festivalId && !item.removed);

function applyItemEdit(draft: PlansState, edit: ItemEdit, userId: string): void {
  const { festivalId, write, festival, set, stage } = edit;
  if (festival) draft.festivals[festivalId] ??= festival;
  if (set) draft.sets[set.id] ??= set;
  if (stage) draft.stages[stage.id] ??= stage;

  const { updatedAt, removed = false } = write;
  const held = draft.items[write.setId];
  if (!wins({ updatedAt, removed }, held)) return;
  const setsGoing =
    !removed &&
    firstPickSetsGoing(draft.attendance[festivalId], updatedAt) &&
    !hasPicksAt(draft, festivalId);
  draft.items[write.setId] = applyItemWrite(held, write, { id: edit.itemId, userId, festivalId });
  if (setsGoing) {
    const status = "going";
    draft.attendance[festivalId] = { userId, festivalId, status, addedManually: false, updatedAt };
  }
}

function applyAttendanceEdit(draft: PlansState, edit: AttendanceEdit, userId: string): void {
  const { festivalId, festival, write } = edit;
  if (festival) draft.festivals[festivalId] ??= festival;
  const held = draft.attendance[festivalId];
  const heldStamp = held && { ...held, removed: held.status === null };
  if (!wins({ ...write, removed: write.status === null }, heldStamp)) return;
  const addedManually = isAddedManually(write.status, held);
  draft.attendance[festivalId] = { userId, festivalId, addedManually, ...write };
}

function applyFollowEdit(draft: PlansState, { artist, write }: FollowEdit): void {
  draft.artists[artist.id] ??= artist;
  const held = draft.follows[artist.id];
  if (
    wins({ ...write, removed: !write.following }, held && { ...held, removed: !held.following })
  ) {
    draft.follows[artist.id] = { artistId: artist.id, ...write };
  }
}

function applyPastEditionEdit(draft: PlansState, { edition, write }: PastEditionEdit): void {
  const held = draft.pastEditions[editionKey(edition)];
  if (wins({ ...write, removed: !write.went }, held && { ...held, removed: !held.went })) {
    draft.pastEditions[editionKey(edition)] = { ...edition, ...write };
  }
}

/** Does to the draft what the server will do with the edit. */
export function applyEdit(draft: PlansState, edit: Edit, userId: string): void {
  if (edit.kind === "item") applyItemEdit(draft, edit, userId);
  else if (edit.kind === "attendance") applyAttendanceEdit(draft, edit, userId);
  else if (edit.kind === "follow") applyFollowEdit(draft, edit);
  else applyPastEditionEdit(draft, edit);
}

/** Sends an edit, and gives the record that won on the server. */
export async function sendEdit(api: ApiClient, edit: Edit): Promise<Partial<PlansState>> {
  switch (edit.kind) {
    case "item": {
      const params = { id: edit.itemId };
      const item = await api.call(putScheduleItem, { params, body: edit.write });
      return { items: { [item.setId]: item } };
    }
    case "attendance": {
      const params = { id: edit.festivalId };
      const attendance = await api.call(putAttendance, { params, body: edit.write });
      return { attendance: { [params.id]: attendance } };
    }
    case "follow": {
      const params = { id: edit.artist.id };
      return { follows: { [params.id]: await api.call(putFollow, { params, body: edit.write }) } };
    }
    case "past-edition": {
      const edition = await api.call(putPastEdition, { params: edit.edition, body: edit.write });
      return { pastEditions: { [editionKey(edition)]: edition } };
    }
  }
}

/** What the edit is about, in the user's words. */
export function subjectOf(edit: Edit, state: PlansState): string {
  switch (edit.kind) {
    case "item":
      return state.sets[edit.write.setId]?.billing ?? "a set";
    case "attendance":
      return state.festivals[edit.festivalId]?.name ?? "a festival";
    case "follow":
      return edit.artist.name;
    case "past-edition":
      return `${edit.edition.name} ${edit.edition.year}`;
  }
}
