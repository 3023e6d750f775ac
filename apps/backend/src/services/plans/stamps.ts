import { type Stamp, wins } from "@festival/shared/rules/last-write";
import { toIso, toMs } from "@festival/shared/time/zone";
import { sql } from "drizzle-orm";
import type { Work } from "../../services";

export interface StoredStamps {
  updatedAt: string;
  cappedStamps: string[];
}

// A device replays only the write at the head of its queue, so a short memory is enough.
const CAPPED_STAMPS_KEPT = 20;

/**
 * The stamps to store with a write, or null if it loses. A write from the future counts as made
 * now, once: its replay must not beat what has happened since it first arrived.
 */
export function settleStamp(
  write: Stamp,
  held: (Stamp & StoredStamps) | undefined,
  nowMs: number,
): StoredStamps | null {
  const claim = write.removed ? `${write.updatedAt} removed` : write.updatedAt;
  const cappedStamps = held?.cappedStamps ?? [];
  if (cappedStamps.includes(claim)) return null;
  if (toMs(write.updatedAt) <= nowMs) {
    return wins(write, held) ? { updatedAt: write.updatedAt, cappedStamps } : null;
  }
  return {
    updatedAt: toIso(Math.max(nowMs, held ? toMs(held.updatedAt) + 1 : 0)),
    cappedStamps: [...cappedStamps, claim].slice(-CAPPED_STAMPS_KEPT),
  };
}

/** Makes one person's devices take turns until the transaction ends. */
export async function lockPlansOf({ db }: Work, userId: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('plans'), hashtext(${userId}))`);
}
