import type { FestivalSet } from "@festival/shared/contract/catalog";
import { MINUTE_MS, toMs } from "@festival/shared/time/zone";
import { axisOver, offsetOf, type TimeAxis } from "./axis";
import { assignLanes } from "./lanes";

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Block extends Box {
  columnId: string;
  set: FestivalSet;
  /** How much of its foot lies under later blocks. */
  covered: number;
}

export interface Column {
  id: string;
  left: number;
  width: number;
  blocks: Block[];
}

export interface GridLayout {
  axis: TimeAxis;
  columns: Column[];
  width: number;
  height: number;
}

export interface GridScale {
  /** The width on screen. Columns that fit in it share it out. */
  roomWidth: number;
  laneWidth: number;
  /** A lone set in a column of many lanes stops here, so that its name stays in view. */
  widestBlock: number;
  shortestBlock: number;
  pointsPerMinute: number;
  /** A set lies over the foot of one that began well before it, which keeps columns narrow. */
  stacks?: boolean;
}

/** A stage or a person, with their sets in time order. */
export interface ColumnSets {
  id: string;
  sets: readonly FestivalSet[];
}

/** Lanes may be this much narrower if that saves scrolling sideways. */
const TIGHTEST_FIT = 0.85;
/** Edges that meet may differ by a rounding error. */
const SLACK = 0.01;
const BOTTOM_MARGIN = 24;
/** Shows the edge of the block underneath. */
const STACK_INDENT = 10;

/** Places at least one set. A short set is drawn tall enough to tap, and that much is never covered. */
export function layOutGrid(
  given: readonly ColumnSets[],
  timezone: string,
  scale: GridScale,
  alsoShowMs?: number,
): GridLayout {
  const shortestMs = (scale.shortestBlock / scale.pointsPerMinute) * MINUTE_MS;
  let fromMs = alsoShowMs ?? Infinity;
  let untilMs = alsoShowMs ?? -Infinity;
  const measured = given.map(({ id, sets }) => {
    const extents = sets.map((set) => {
      const startMs = toMs(set.startsAt);
      const endMs = Math.max(toMs(set.endsAt), startMs + shortestMs);
      fromMs = Math.min(fromMs, startMs);
      untilMs = Math.max(untilMs, endMs);
      return { startMs, endMs };
    });
    const heads = extents.map(({ startMs }) => ({ startMs, endMs: startMs + shortestMs }));
    const lanes = assignLanes(scale.stacks ? heads : extents);
    const laneCount = lanes.reduce((most, lane) => Math.max(most, lane.laneCount), 1);
    return { id, sets, extents, lanes, laneCount };
  });

  const axis = axisOver(fromMs, untilMs, timezone, scale.pointsPerMinute);
  const fitted = scale.roomWidth / measured.reduce((sum, { laneCount }) => sum + laneCount, 0);
  const laneWidth = fitted >= scale.laneWidth * TIGHTEST_FIT ? fitted : scale.laneWidth;

  let width = 0;
  const columns = measured.map(({ id, sets, extents, lanes, laneCount }): Column => {
    const left = width;
    const columnWidth = laneCount * laneWidth;
    width += columnWidth;
    const widest = Math.max(scale.widestBlock, laneWidth);
    const blocks = sets.map((set, at): Block => {
      const blockWidth = Math.min(columnWidth / lanes[at]!.laneCount, widest);
      const top = offsetOf(axis, extents[at]!.startMs);
      return {
        columnId: id,
        set,
        left: left + lanes[at]!.lane * blockWidth,
        top,
        width: blockWidth,
        height: offsetOf(axis, extents[at]!.endMs) - top,
        covered: 0,
      };
    });
    if (scale.stacks) stack(blocks);
    return { id, left, width: columnWidth, blocks };
  });
  return { axis, columns, width, height: offsetOf(axis, axis.endMs) + BOTTOM_MARGIN };
}

const meetsAcross = (a: Pick<Box, "left" | "width">, b: Box): boolean =>
  a.left + SLACK < b.left + b.width && b.left + SLACK < a.left + a.width;

/** Indents each block that lies over an earlier one, and notes how much of that one it hides. */
function stack(blocks: readonly Block[]): void {
  blocks.forEach((block, at) => {
    const hiddenOf = (earlier: Block) => earlier.top + earlier.height - block.top;
    const under = blocks
      .slice(0, at)
      .filter((earlier) => hiddenOf(earlier) > SLACK && meetsAcross(earlier, block));
    for (const earlier of under) earlier.covered = Math.max(earlier.covered, hiddenOf(earlier));
    if (under.length === 0) return;
    block.left += STACK_INDENT;
    block.width -= STACK_INDENT;
  });
}

export const columnsIn = ({ columns }: GridLayout, area: Box): Column[] =>
  columns.filter((column) => meetsAcross(column, area));

export const blocksIn = ({ blocks }: Column, area: Box): Block[] =>
  blocks.filter(
    (block) =>
      block.top < area.top + area.height &&
      area.top < block.top + block.height &&
      meetsAcross(block, area),
  );
