import type { PastEdition } from "@festival/shared/contract/plans";
import { and, eq } from "drizzle-orm";
import { series } from "../../db/schema/catalog";
import { pastEditions } from "../../db/schema/plans";
import { invalidField, notFound } from "../../errors";
import type { Work } from "../../services";
import { recordHistoryChange } from "../feed/plan-activity";
import { lockPlansOf, settleStamp } from "./stamps";

export async function writePastEdition(
  work: Work,
  userId: string,
  { seriesId, year, went, updatedAt }: Omit<PastEdition, "name">,
): Promise<PastEdition> {
  if (year > new Date(work.nowMs).getUTCFullYear()) {
    throw invalidField("year", "That year is still to come");
  }
  await lockPlansOf(work, userId);
  const isThisEdition = and(
    eq(pastEditions.userId, userId),
    eq(pastEditions.seriesId, series.id),
    eq(pastEditions.year, year),
  );
  const [found] = await work.db
    .select({ name: series.name, held: pastEditions })
    .from(series)
    .leftJoin(pastEditions, isThisEdition)
    .where(eq(series.id, seriesId));
  if (!found) throw notFound("Festival");

  const { name, held } = found;
  const stamps = settleStamp(
    { updatedAt, removed: !went },
    held ? { ...held, removed: !held.went } : undefined,
    work.nowMs,
  );
  if (!stamps) return { seriesId, year, name, went: held!.went, updatedAt: held!.updatedAt };

  await work.db
    .insert(pastEditions)
    .values({ userId, seriesId, year, went, ...stamps })
    .onConflictDoUpdate({
      target: [pastEditions.userId, pastEditions.seriesId, pastEditions.year],
      set: { went, ...stamps },
    });
  if (went && !held?.went) await recordHistoryChange(work, userId);
  return { seriesId, year, name, went, updatedAt: stamps.updatedAt };
}
