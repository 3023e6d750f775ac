import { type Rows, rowsBetween } from "./rows";

/** Which rows have ended at a moment. It is worked out again only once another festival ends. */
export function splitByEnd(endsAtMs: readonly number[]) {
  let held:
    | (Record<"upcoming" | "past" | "all", Rows> & { fromMs: number; untilMs: number })
    | undefined;
  return (nowMs: number) => {
    if (held && held.fromMs <= nowMs && nowMs < held.untilMs) return held;
    held = {
      fromMs: nowMs,
      untilMs: endsAtMs.reduce((next, end) => (end > nowMs && end < next ? end : next), Infinity),
      upcoming: rowsBetween(endsAtMs, nowMs + 1, Infinity),
      past: rowsBetween(endsAtMs, -Infinity, nowMs),
      all: rowsBetween(endsAtMs, -Infinity, Infinity),
    };
    return held;
  };
}
