import { offsetOf } from "./axis";
import { blocksIn, type GridLayout } from "./grid-layout";

/** What to bring into view. A set outranks a column and a time, which can go together. */
export interface GridFocus {
  setId?: string;
  columnId?: string;
  atMs?: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Shows what came just before a set or a moment, too. */
const LEAD_IN = 180;
const ABOVE_FIRST_SET = 24;

const clamp = (value: number, most: number): number => Math.max(0, Math.min(value, most));

/** Where to scroll to. With no time to go to, it is the first set of the columns in view. */
export function scrollFor(layout: GridLayout, focus: GridFocus, roomWidth: number): Point {
  const { axis, columns, width, height } = layout;
  for (const { blocks } of focus.setId ? columns : []) {
    const block = blocks.find(({ set }) => set.id === focus.setId);
    if (!block) continue;
    const neighbour = 2 * block.width < roomWidth ? block.width : 0;
    return {
      x: clamp(block.left - neighbour, width - roomWidth),
      y: clamp(block.top - LEAD_IN, height),
    };
  }

  const column = columns.find(({ id }) => id === focus.columnId);
  const x = clamp(column?.left ?? 0, width - roomWidth);
  if (focus.atMs !== undefined) {
    return { x, y: clamp(offsetOf(axis, focus.atMs) - LEAD_IN, height) };
  }
  const inView = { left: x, width: roomWidth, top: 0, height };
  const tops = (column ? [column] : columns).flatMap(
    (each) => blocksIn(each, inView)[0]?.top ?? [],
  );
  return { x, y: tops.length > 0 ? clamp(Math.min(...tops) - ABOVE_FIRST_SET, height) : 0 };
}
