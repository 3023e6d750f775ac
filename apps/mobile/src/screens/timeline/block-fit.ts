const HEIGHTS = { padding: 9, title: 17, caption: 16, mark: 16, foot: 22 };
const NARROW_BELOW = 150;
const WIDE_FROM = 240;
const MOST_TITLE_LINES = 4;

export interface BlockFit {
  isNarrow: boolean;
  titleLines: number;
  /** The note has a line of its own; otherwise it follows the caption. */
  noteLine: boolean;
  /** Otherwise the mark is only an icon, before the caption. */
  markLine: boolean;
  /** Friends and the corner button have a row under the words; otherwise they go beside them. */
  footRow: boolean;
  friendsAtTop: boolean;
  avatars: number;
  avatarSize: number;
}

/** Shares a block's height out among its parts, the most needed first. */
export function fitBlock(
  width: number,
  height: number,
  has: Record<"note" | "mark" | "friends" | "corner", boolean>,
): BlockFit {
  const isNarrow = width < NARROW_BELOW;
  const isWide = width >= WIDE_FROM;
  let spare = height - HEIGHTS.padding - HEIGHTS.title - HEIGHTS.caption;
  function take(points: number): boolean {
    if (spare < points) return false;
    spare -= points;
    return true;
  }

  const footRow = (has.corner || (has.friends && !isWide)) && take(HEIGHTS.foot);
  const markLine = has.mark && take(HEIGHTS.mark);
  const noteLine = has.note && !isWide && take(HEIGHTS.caption);
  const titleLines = Math.min(MOST_TITLE_LINES, 1 + Math.max(0, Math.floor(spare / HEIGHTS.title)));
  const isCramped = !isWide && !footRow;
  return {
    isNarrow,
    titleLines,
    noteLine,
    markLine,
    footRow,
    friendsAtTop: isWide || !footRow,
    avatars: isCramped ? 1 : isNarrow ? 2 : 3,
    avatarSize: isCramped ? 16 : 20,
  };
}
