import { hueAt } from "@festival/shared/hues";
import { eq, max } from "drizzle-orm";
import { sets, stages } from "../../db/schema/catalog";
import { notFound, Refusal } from "../../errors";
import { insertRows, isAmong, reserveIds, updateRows } from "./bulk";
import type { CatalogChange } from "./change";
import { applyPatches } from "./corrections";

export type StageRow = typeof stages.$inferSelect;
type StagePatch = Partial<Pick<StageRow, "name" | "colorHex" | "position">> & { id: string };

/** Each goes after its festival's other stages, in the next hue. Returns the ids in order. */
export async function addStages(
  change: CatalogChange,
  added: readonly { festivalId: string; name: string; colorHex?: string }[],
): Promise<string[]> {
  if (added.length === 0) return [];
  const { db } = change.work;
  const festivalIds = [...new Set(added.map(({ festivalId }) => festivalId))];
  const lastStages = await db
    .select({ festivalId: stages.festivalId, position: max(stages.position) })
    .from(stages)
    .where(isAmong(stages.festivalId, festivalIds))
    .groupBy(stages.festivalId);
  const lastPositions = new Map(lastStages.map((last) => [last.festivalId, last.position]));
  const ids = await reserveIds(db, stages, added.length);
  const rows = added.map(({ festivalId, name, colorHex }, at) => {
    const position = (lastPositions.get(festivalId) ?? -1) + 1;
    lastPositions.set(festivalId, position);
    change.lineup(festivalId);
    return { id: ids[at]!, festivalId, name, position, colorHex: colorHex ?? hueAt(position) };
  });
  await insertRows(db, stages, rows);
  return ids;
}

export async function updateStages(
  change: CatalogChange,
  patches: readonly StagePatch[],
): Promise<void> {
  if (patches.length === 0) return;
  const { db } = change.work;
  const ids = patches.map(({ id }) => id);
  const rows = await db.select().from(stages).where(isAmong(stages.id, ids));
  const updates = applyPatches("Stage", rows, patches, change.author);
  for (const { before, after, changed } of updates) {
    if (change.author === "editor" && changed.includes("name")) after.importedName ??= before.name;
    change.lineup(after.festivalId);
  }
  await updateRows(
    db,
    stages,
    updates.map(({ after }) => after),
  );
}

/** Sets are never deleted, so only a stage that has none can go. */
export async function removeStage(change: CatalogChange, id: string): Promise<void> {
  const { db } = change.work;
  const [set] = await db.select({ id: sets.id }).from(sets).where(eq(sets.stageId, id)).limit(1);
  if (set) throw new Refusal("conflict", "Move this stage's sets to another stage first");
  const [removed] = await db.delete(stages).where(eq(stages.id, id)).returning();
  if (!removed) throw notFound("Stage");
  change.lineup(removed.festivalId);
}
