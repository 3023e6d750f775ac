const HEIGHTS = { padding: 9, title: 17, caption: 16, mark: 16, foot: 22, largerType: 10 };
const NARROW_BELOW = 150;
const WIDE_FROM = 240;
const CORNER_TEXT_FROM = { alone: 96, besideFriends: 140 };
const MOST_TITLE_LINES = 4;

export interface BlockFit {
  isNarrow: boolean;
  /** There is room for type that reads at arm's length. */
  isRoomy: boolean;
  titleLines: number;
  /** About how far down the words reach. */
  wordsHeight: number;
  /** The note has a line of its own; otherwise it follows the caption. */
  noteLine: boolean;
  /** Otherwise the mark is only an icon, before the caption. */
  markLine: boolean;
  /** Friends and the corner button have a row under the words; otherwise they go beside them. */
  footRow: boolean;
  /** Otherwise the corner button is only an icon. */
  cornerText: boolean;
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
  const isRoomy = isWide && take(HEIGHTS.largerType);
  const noteLine = has.note && (!isWide || isRoomy) && take(HEIGHTS.caption + (isRoomy ? 4 : 0));
  const titleLines = Math.min(
    MOST_TITLE_LINES,
    1 + Math.max(0, Math.floor(spare / (HEIGHTS.title + (isRoomy ? 4 : 0)))),
  );
  const usualTitleLines = isWide ? 1 : Math.min(2, titleLines);
  const wordsHeight =
    height - spare - (footRow ? HEIGHTS.foot : 0) + (usualTitleLines - 1) * HEIGHTS.title;
  const isCramped = !isWide && !footRow;
  return {
    isNarrow,
    isRoomy,
    cornerText: footRow && width >= CORNER_TEXT_FROM[has.friends ? "besideFriends" : "alone"],
    titleLines,
    wordsHeight,
    noteLine,
    markLine,
    footRow,
    friendsAtTop: isWide || !footRow,
    avatars: isCramped ? 1 : isNarrow ? 2 : 3,
    avatarSize: isCramped ? 16 : 20,
  };
}
