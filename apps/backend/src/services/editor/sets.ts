import type { FestivalSet } from "@festival/shared/contract/catalog";
import type { SetValues } from "@festival/shared/contract/editor";
import { type Slot, slotOf, spanOf } from "@festival/shared/rules/set-slot";
import { and, eq } from "drizzle-orm";
import { sets } from "../../db/schema/catalog";
import { notFound } from "../../errors";
import type { CatalogChange } from "../catalog/change";
import type { FestivalRow } from "../catalog/festivals";
import { addSets, type SetRow, updateSets } from "../catalog/sets";
import { alreadyThere, badValue, checkDay, festivalToEdit, refuseIfStale } from "./guards";

/** A time that was not retyped stays as it is: a slot cannot tell a repeated hour from its twin. */
function spanFor(slot: Slot, festival: FestivalRow, stored?: SetRow) {
  const before = stored && slotOf(stored, festival);
  if (slot.day !== before?.day) checkDay(slot.day, festival);
  const span = spanOf(slot, festival);
  if (stored && slot.day === before?.day && slot.start === before.start) {
    span.startsAt = stored.startsAt;
    if (slot.end === before.end) span.endsAt = stored.endsAt;
  }
  if (span.endsAt <= span.startsAt) throw badValue("end", "Must be after the start");
  return span;
}

export async function addSetByHand(
  change: CatalogChange,
  festivalId: string,
  { billing, stageId, cancelled, ...slot }: SetValues,
): Promise<string> {
  const { db } = change.work;
  const span = spanFor(slot, await festivalToEdit(db, festivalId));
  const [twin] = await db
    .select({ id: sets.id })
    .from(sets)
    .where(
      and(eq(sets.stageId, stageId), eq(sets.startsAt, span.startsAt), eq(sets.billing, billing)),
    );
  if (twin) throw alreadyThere("billing", "This set is already on the timetable");
  const [id] = await addSets(change, [{ festivalId, billing, stageId, cancelled, ...span }]);
  return id!;
}

export async function saveSet(
  change: CatalogChange,
  id: string,
  { billing, stageId, cancelled, ...slot }: SetValues,
  basedOn: FestivalSet,
): Promise<void> {
  const { db } = change.work;
  const [set] = await db.select().from(sets).where(eq(sets.id, id));
  if (!set) throw notFound("Set");
  const span = spanFor(slot, await festivalToEdit(db, set.festivalId), set);
  const patch = { billing, stageId, cancelled, ...span };
  refuseIfStale("set", set, basedOn, patch);
  await updateSets(change, [{ id, ...patch }]);
}
