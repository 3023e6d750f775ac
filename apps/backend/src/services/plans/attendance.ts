import type { Attendance } from "@festival/shared/contract/plans";
import {
  effectiveStatus,
  firstPickSetsGoing,
  isAddedManually,
} from "@festival/shared/rules/attendance";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { and, eq } from "drizzle-orm";
import { festivals } from "../../db/schema/catalog";
import { attendance } from "../../db/schema/plans";
import { invalidField, notFound } from "../../errors";
import type { Work } from "../../services";
import { recordAttendanceChange } from "../feed/plan-activity";
import { lockPlansOf, settleStamp } from "./stamps";

type Key = Pick<Attendance, "userId" | "festivalId">;
type Row = typeof attendance.$inferSelect;

async function readStanding(work: Work, { userId, festivalId }: Key) {
  const [found] = await work.db
    .select({ endsAt: festivals.endsAt, cancelled: festivals.cancelled, held: attendance })
    .from(festivals)
    .leftJoin(
      attendance,
      and(eq(attendance.festivalId, festivals.id), eq(attendance.userId, userId)),
    )
    .where(eq(festivals.id, festivalId));
  if (!found) throw notFound("Festival");
  return { festival: found, held: found.held ?? undefined };
}

async function store(work: Work, row: Row, held: Row | undefined): Promise<void> {
  await work.db
    .insert(attendance)
    .values(row)
    .onConflictDoUpdate({ target: [attendance.userId, attendance.festivalId], set: row });
  if (row.status !== (held?.status ?? null)) await recordAttendanceChange(work, row);
}

export async function writeAttendance(
  work: Work,
  key: Key,
  { status, updatedAt }: Pick<Attendance, "status" | "updatedAt">,
): Promise<Attendance> {
  await lockPlansOf(work, key.userId);
  const { festival, held } = await readStanding(work, key);
  if (status === "went" && !hasEnded(festival, work.nowMs)) {
    throw invalidField("status", "Went is for festivals that have ended");
  }
  const stamps = settleStamp(
    { updatedAt, removed: status === null },
    held && { ...held, removed: held.status === null },
    work.nowMs,
  );
  const won = stamps && { ...key, ...stamps, status, addedManually: isAddedManually(status, held) };
  if (won) await store(work, won, held);
  const winner = won ?? held!;
  return {
    ...key,
    status: effectiveStatus(winner.status, festival, work.nowMs),
    addedManually: winner.addedManually,
    updatedAt: winner.updatedAt,
  };
}

/** The caller holds `lockPlansOf`. */
export async function attendOnFirstPick(work: Work, key: Key, pickedAt: string): Promise<void> {
  const { held } = await readStanding(work, key);
  if (!firstPickSetsGoing(held, pickedAt)) return;
  const stamps = { updatedAt: pickedAt, cappedStamps: held?.cappedStamps ?? [] };
  await store(work, { ...key, ...stamps, status: "going", addedManually: false }, held);
}
