import { LIMITS } from "@festival/shared/limits";
import { count, eq } from "drizzle-orm";
import { festivals, sets, stages } from "../../db/schema/catalog";
import { invalidField, Refusal } from "../../errors";
import { findOrAddArtists } from "./artists";
import { artistsInBilling } from "./billing";
import { insertRows, isAmong, reserveIds, updateRows } from "./bulk";
import type { CatalogChange } from "./change";
import { applyPatches } from "./corrections";

export type SetRow = typeof sets.$inferSelect;
type Slot = Pick<SetRow, "festivalId" | "stageId" | "billing" | "startsAt" | "endsAt">;

/** Instants are in the contract's form. Without `artistIds`, the artists come from the billing. */
export type NewSet = Slot & { cancelled?: boolean; artistIds?: string[]; mbid?: string };
export type SetPatch = Partial<Omit<NewSet, "festivalId" | "mbid">> & { id: string };

const MOVING_FIELDS: (keyof SetRow)[] = ["stageId", "startsAt", "endsAt"];

export const TOO_MANY_SETS = `A festival can have at most ${LIMITS.setsPerFestival.toLocaleString("en")} sets`;

/** Checks each set against its stage, and gives each its artists. */
async function checkAndLink(change: CatalogChange, given: readonly NewSet[]): Promise<string[][]> {
  const stageRows = await change.work.db
    .select({ id: stages.id, festivalId: stages.festivalId, isSample: festivals.isSample })
    .from(stages)
    .innerJoin(festivals, eq(festivals.id, stages.festivalId))
    .where(isAmong(stages.id, [...new Set(given.map(({ stageId }) => stageId))]));
  const stagesById = new Map(stageRows.map((stage) => [stage.id, stage]));

  const billed = given.flatMap((set, at) => {
    const stage = stagesById.get(set.stageId);
    if (stage?.festivalId !== set.festivalId) {
      throw invalidField("stageId", "Not a stage of this festival");
    }
    if (set.endsAt <= set.startsAt) throw invalidField("endsAt", "Must be after the start");
    const names = set.artistIds ? [] : artistsInBilling(set.billing);
    const mbid = names.length === 1 ? set.mbid : undefined;
    return names.map((name) => ({ at, name, mbid, isSample: stage.isSample }));
  });

  const artistIds = given.map((set) => [...(set.artistIds ?? [])]);
  for (const isSample of [false, true]) {
    const wanted = billed.filter((artist) => artist.isSample === isSample);
    const ids = await findOrAddArtists(change, wanted, { isSample });
    for (const [position, { at }] of wanted.entries()) {
      if (!artistIds[at]!.includes(ids[position]!)) artistIds[at]!.push(ids[position]!);
    }
  }
  return artistIds;
}

async function checkRoom({ work }: CatalogChange, added: readonly NewSet[]): Promise<void> {
  const totals = new Map<string, number>();
  for (const { festivalId } of added) totals.set(festivalId, (totals.get(festivalId) ?? 0) + 1);
  const stored = await work.db
    .select({ festivalId: sets.festivalId, sets: count() })
    .from(sets)
    .where(isAmong(sets.festivalId, [...totals.keys()]))
    .groupBy(sets.festivalId);
  for (const row of stored) totals.set(row.festivalId, totals.get(row.festivalId)! + row.sets);
  if ([...totals.values()].some((total) => total > LIMITS.setsPerFestival)) {
    throw new Refusal("too_large", TOO_MANY_SETS);
  }
}

/** Returns the ids in order. */
export async function addSets(change: CatalogChange, added: readonly NewSet[]): Promise<string[]> {
  if (added.length === 0) return [];
  await checkRoom(change, added);
  const artistIds = await checkAndLink(change, added);
  const ids = await reserveIds(change.work.db, sets, added.length);
  // No file knows of a set that an editor adds, so none may cancel it by leaving it out.
  const editedFields = change.author === "editor" ? ["cancelled"] : [];
  const rows = added.map((set, at) => {
    const { festivalId, stageId, billing, startsAt, endsAt, cancelled = false } = set;
    change.lineup(festivalId);
    const slot = { festivalId, stageId, billing, startsAt, endsAt };
    return { id: ids[at]!, ...slot, cancelled, artistIds: artistIds[at]!, editedFields };
  });
  await insertRows(change.work.db, sets, rows);
  return ids;
}

/** Also cancels and restores. A set keeps its id, and so everyone's picks. */
export async function updateSets(
  change: CatalogChange,
  patches: readonly SetPatch[],
): Promise<void> {
  if (patches.length === 0) return;
  const { db } = change.work;
  const ids = patches.map(({ id }) => id);
  const rows = await db.select().from(sets).where(isAmong(sets.id, ids));
  const updates = applyPatches("Set", rows, patches, change.author);
  const artistIds = await checkAndLink(
    change,
    updates.map(({ after, changed }) => {
      const isRebilled = changed.includes("billing") && !changed.includes("artistIds");
      return isRebilled ? { ...after, artistIds: undefined } : after;
    }),
  );
  for (const [at, { before, after, changed }] of updates.entries()) {
    after.artistIds = artistIds[at]!;
    if (change.author === "editor") {
      const { billing, stageId, startsAt, endsAt } = before;
      after.importedAs ??= { billing, stageId, startsAt, endsAt };
    }
    const record = change.lineup(after.festivalId);
    if (after.cancelled) {
      if (!before.cancelled) record.cancelledSetIds.push(after.id);
    } else if (changed.some((field) => MOVING_FIELDS.includes(field))) {
      record.movedSetIds.push(after.id);
    }
  }
  await updateRows(
    db,
    sets,
    updates.map(({ after }) => after),
  );
}
