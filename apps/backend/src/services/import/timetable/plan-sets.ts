import { formatDay, formatTimeRange } from "@festival/shared/time/format";
import { toIso, toMs } from "@festival/shared/time/zone";
import { comparePatch } from "../../catalog/corrections";
import type { FestivalRow } from "../../catalog/festivals";
import type { SetPatch } from "../../catalog/sets";
import type { StageRow } from "../../catalog/stages";
import { type Findings, quote } from "../findings";
import type { SetMatches } from "./match-sets";
import type { FileSet, Slot } from "./read-sets";
import type { StoredSlot } from "./stored-slots";

/** The file's set as a patch to the stored one. Its `stageId` may still be a new stage's key. */
function patchOf(set: FileSet, slot: StoredSlot): SetPatch {
  const stored = slot.set;
  const lengthMs = set.isEndGuessed
    ? toMs(stored.endsAt) - toMs(stored.startsAt)
    : set.endMs - set.startMs;
  return {
    id: stored.id,
    // Sources differ in letter case, and that is no news.
    billing: set.billing.toLowerCase() === stored.billing.toLowerCase() ? undefined : set.billing,
    stageId: set.stage,
    startsAt: toIso(set.startMs),
    endsAt: toIso(set.startMs + lengthMs),
    cancelled: set.cancelled,
  };
}

/** Reports what the matches amount to, and returns the patches that carry it out. */
export function planSets(
  { matched, added, dropped, maybeMoved }: SetMatches,
  festival: FestivalRow,
  stages: StageRow[],
  findings: Findings,
): SetPatch[] {
  const stageNames = new Map(stages.map(({ id, name }) => [id, name]));
  const days = new Map<string, string>();
  const describe = (slot: Slot & { stageName?: string }): string => {
    if (!days.has(slot.day)) days.set(slot.day, formatDay(slot.day));
    const times = formatTimeRange(
      { startsAt: slot.startMs, endsAt: slot.endMs },
      festival.timezone,
    );
    return `${days.get(slot.day)} ${times}, ${slot.stageName ?? stageNames.get(slot.stage)}`;
  };
  const patches: SetPatch[] = [];

  for (const [set, slot] of matched) {
    const patch = patchOf(set, slot);
    const { changed, overruled } = comparePatch(slot.set, patch, "import");
    if (overruled.length > 0) {
      findings.warn(set, `${quote(set.billing)} differs from an editor's correction, which stands`);
    }
    if (changed.length === 0) {
      findings.unchanged++;
      continue;
    }
    patches.push(patch);
    const name = set.billing;
    const now = describe({ ...set, endMs: toMs(patch.endsAt!) });
    if (changed.includes("cancelled") && set.cancelled) {
      findings.changes.push({ action: "cancelled", name, detail: describe(slot) });
    } else if (changed.some((field) => field !== "billing" && field !== "cancelled")) {
      findings.changes.push({ action: "moved", name, detail: `${describe(slot)} → ${now}` });
    } else {
      const what = changed.includes("billing")
        ? `was billed as ${slot.set.billing}`
        : "is on again";
      findings.changes.push({ action: "changed", name, detail: `${now}, ${what}` });
    }
  }

  for (const { slot, replacedBy } of dropped) {
    if (slot.set.editedFields.includes("cancelled")) {
      if (replacedBy)
        findings.warn(
          replacedBy,
          `${quote(replacedBy.billing)} shares its slot with ${quote(slot.billing)}, which an editor put there`,
        );
      continue;
    }
    patches.push({ id: slot.set.id, cancelled: true });
    const why = replacedBy ? `replaced by ${replacedBy.billing}` : "not in the file";
    findings.changes.push({
      action: "cancelled",
      name: slot.set.billing,
      detail: `${describe(slot)}, ${why}`,
    });
  }
  for (const set of added) {
    findings.changes.push({ action: "added", name: set.billing, detail: describe(set) });
  }
  for (const { set, slot } of maybeMoved) {
    findings.warn(
      set,
      `${quote(set.billing)} is added, and keeps the set on ${describe(slot)}. If it has moved, import the whole timetable instead`,
    );
  }
  return patches;
}
