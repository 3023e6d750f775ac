import type { ItemWrite, ScheduleItem } from "../contract/plans";

const USUAL_ALERT_MINUTES = 15;

export interface Stamp {
  updatedAt: string;
  /** Whether the write takes something away: a pick, a status, a follow. */
  removed: boolean;
}

/** The later write wins, and removal wins a tie. A replay ties with itself, so it does nothing. */
export function wins(write: Stamp, held: Stamp | undefined): boolean {
  if (!held || write.updatedAt > held.updatedAt) return true;
  return write.updatedAt === held.updatedAt && write.removed && !held.removed;
}

/** The item after a winning write, which carries only the fields that changed. */
export function applyItemWrite(
  held: ScheduleItem | undefined,
  write: ItemWrite,
  identity: Pick<ScheduleItem, "id" | "userId" | "festivalId">,
): ScheduleItem {
  return {
    id: held?.id ?? identity.id,
    userId: identity.userId,
    festivalId: identity.festivalId,
    setId: write.setId,
    alertMinutes: write.alertMinutes ?? held?.alertMinutes ?? USUAL_ALERT_MINUTES,
    attended: write.attended === undefined ? (held?.attended ?? null) : write.attended,
    note: write.note === undefined ? (held?.note ?? null) : write.note || null,
    companions: write.companions ? [...new Set(write.companions)] : (held?.companions ?? []),
    sharedWithFriends: write.sharedWithFriends ?? held?.sharedWithFriends ?? false,
    removed: write.removed ?? false,
    updatedAt: write.updatedAt,
  };
}
