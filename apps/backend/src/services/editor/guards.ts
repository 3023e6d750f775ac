import { isDeepStrictEqual } from "node:util";
import { daysBetween } from "@festival/shared/time/zone";
import { eq } from "drizzle-orm";
import type { Db } from "../../db/database";
import { festivals } from "../../db/schema/catalog";
import { notFound, Refusal } from "../../errors";
import type { FestivalRow } from "../catalog/festivals";

/** Warm-up and closing parties lie outside a festival's dates; a mistyped month or year lies further. */
const MOST_DAYS_OUTSIDE = 7;

export const badValue = (field: string, message: string): Refusal =>
  new Refusal("invalid_input", message, { field: `values.${field}` });

export const alreadyThere = (field: string, message: string): Refusal =>
  new Refusal("conflict", message, { field: `values.${field}` });

export const changedMeanwhile = (what: string): Refusal =>
  new Refusal("conflict", `Someone else has changed this ${what} since you opened it`, {
    field: "basedOn",
  });

/** Looks only at the fields being saved, so editors can work on one festival side by side. */
export function refuseIfStale<Field extends string>(
  what: string,
  stored: Record<NoInfer<Field>, unknown>,
  basedOn: Record<NoInfer<Field>, unknown>,
  saved: Record<Field, unknown>,
): void {
  for (const field of Object.keys(saved) as Field[]) {
    if (!isDeepStrictEqual(stored[field], basedOn[field])) throw changedMeanwhile(what);
  }
}

export async function festivalToEdit(db: Db, id: string): Promise<FestivalRow> {
  const [festival] = await db.select().from(festivals).where(eq(festivals.id, id));
  if (!festival) throw notFound("Festival");
  return festival;
}

export function checkDay(day: string, { startDate, endDate }: FestivalRow): void {
  if (!startDate || !endDate) return;
  if (Math.max(daysBetween(day, startDate), daysBetween(endDate, day)) > MOST_DAYS_OUTSIDE) {
    throw badValue("day", `The festival runs from ${startDate} to ${endDate}`);
  }
}
