import { HOUR_MS, MINUTE_MS, wallClock } from "@festival/shared/time/zone";

/** Elapsed time as distance down the screen, from one full hour to another. */
export interface TimeAxis {
  startMs: number;
  endMs: number;
  pointsPerMinute: number;
  timezone: string;
}

/** Room for the first hour's label, which is centred on its line. */
const TOP_MARGIN = 12;

// Some zones are off UTC by half or a quarter of an hour, so the zone's own clock decides.
function hourBefore(ms: number, timezone: string): number {
  const minutesPast = Number(wallClock(ms, timezone).slice(14));
  return ms - (ms % MINUTE_MS) - minutesPast * MINUTE_MS;
}

export function axisOver(
  fromMs: number,
  toMs: number,
  timezone: string,
  pointsPerMinute: number,
): TimeAxis {
  const startMs = hourBefore(fromMs, timezone);
  const endMs = startMs + Math.ceil((toMs - startMs) / HOUR_MS) * HOUR_MS;
  return { startMs, endMs, pointsPerMinute, timezone };
}

export const offsetOf = (axis: TimeAxis, ms: number): number =>
  TOP_MARGIN + ((ms - axis.startMs) / MINUTE_MS) * axis.pointsPerMinute;

export const isOnAxis = (axis: TimeAxis, ms: number): boolean =>
  axis.startMs <= ms && ms <= axis.endMs;

/** The full hours that lie between two offsets. */
export function hoursBetween(axis: TimeAxis, top: number, bottom: number): number[] {
  const hourHeight = 60 * axis.pointsPerMinute;
  const first = Math.max(0, Math.ceil((top - TOP_MARGIN) / hourHeight));
  const last = Math.min((axis.endMs - axis.startMs) / HOUR_MS, (bottom - TOP_MARGIN) / hourHeight);
  const length = Math.max(0, Math.floor(last) - first + 1);
  return Array.from({ length }, (_, at) => axis.startMs + (first + at) * HOUR_MS);
}
