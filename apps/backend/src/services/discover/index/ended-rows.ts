import type { RangeColumn } from "./range-column";
import type { Rows } from "./rows";

/** Which rows have ended at a moment. It is worked out again only once another festival ends. */
export function splitByEnd(endsAtMs: RangeColumn) {
  let held:
    | (Record<"upcoming" | "past" | "all", Rows> & { fromMs: number; untilMs: number })
    | undefined;
  return (nowMs: number) => {
    if (held && held.fromMs <= nowMs && nowMs < held.untilMs) return held;
    held = {
      fromMs: nowMs,
      untilMs: endsAtMs.values.reduce(
        (next, end) => (end > nowMs && end < next ? end : next),
        Infinity,
      ),
      upcoming: endsAtMs.rowsBetween(nowMs + 1, Infinity),
      past: endsAtMs.rowsBetween(-Infinity, nowMs),
      all: endsAtMs.rowsBetween(-Infinity, Infinity),
    };
    return held;
  };
}
