import type { Stage } from "@festival/shared/contract/catalog";
import type { StageValues } from "@festival/shared/contract/editor";
import { eq } from "drizzle-orm";
import type { Db } from "../../db/database";
import { stages } from "../../db/schema/catalog";
import { notFound } from "../../errors";
import type { CatalogChange } from "../catalog/change";
import { addStages, updateStages } from "../catalog/stages";
import { alreadyThere, festivalToEdit, refuseIfStale } from "./guards";

async function refuseNamesake(db: Db, festivalId: string, name: string, ownId?: string) {
  const others = await db.select().from(stages).where(eq(stages.festivalId, festivalId));
  if (
    others.some((other) => other.id !== ownId && other.name.toLowerCase() === name.toLowerCase())
  ) {
    throw alreadyThere("name", "This festival already has a stage of that name");
  }
}

export async function addStageByHand(
  change: CatalogChange,
  festivalId: string,
  values: StageValues,
): Promise<string> {
  await festivalToEdit(change.work.db, festivalId);
  await refuseNamesake(change.work.db, festivalId, values.name);
  const [id] = await addStages(change, [{ festivalId, ...values }]);
  return id!;
}

export async function saveStage(
  change: CatalogChange,
  id: string,
  values: StageValues,
  basedOn: Stage,
): Promise<void> {
  const { db } = change.work;
  const [stage] = await db.select().from(stages).where(eq(stages.id, id));
  if (!stage) throw notFound("Stage");
  refuseIfStale("stage", stage, basedOn, values);
  await refuseNamesake(db, stage.festivalId, values.name, id);
  await updateStages(change, [{ id, ...values }]);
}
