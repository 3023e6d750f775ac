export interface Extent {
  startMs: number;
  endMs: number;
}

export interface Lane {
  lane: number;
  /** How many lanes the run of overlapping extents that this one belongs to needs. */
  laneCount: number;
}

/** Puts extents that overlap side by side, in as few lanes as can be. Takes them in start order. */
export function assignLanes(extents: readonly Extent[]): Lane[] {
  const lanes: Lane[] = [];
  let laneEnds: number[] = [];
  let runFrom = 0;
  let runEndMs = -Infinity;

  function closeRun(): void {
    for (; runFrom < lanes.length; runFrom++) lanes[runFrom]!.laneCount = laneEnds.length;
    laneEnds = [];
  }

  for (const { startMs, endMs } of extents) {
    if (startMs >= runEndMs) closeRun();
    let lane = 0;
    while (lane < laneEnds.length && laneEnds[lane]! > startMs) lane++;
    laneEnds[lane] = endMs;
    runEndMs = Math.max(runEndMs, endMs);
    lanes.push({ lane, laneCount: 1 });
  }
  closeRun();
  return lanes;
}
