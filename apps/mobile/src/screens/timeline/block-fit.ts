const HEIGHTS = { padding: 9, title: 17, caption: 16, mark: 16, friends: 25, corner: 18 };
const NARROW_BELOW = 150;
const MOST_TITLE_LINES = 4;

export interface BlockFit {
  isNarrow: boolean;
  titleLines: number;
  captionLines: number;
  /** Otherwise the mark is only an icon, in the caption's line. So are the friends. */
  markLine: boolean;
  friendsLine: boolean;
  avatars: number;
  avatarSize: number;
  /** The corner button is only an icon, beside the words and not under them. */
  cornerBeside: boolean;
}

/** Shares a block's height out among its parts, the most needed first. */
export function fitBlock(
  width: number,
  height: number,
  has: Record<"mark" | "friends" | "corner", boolean>,
): BlockFit {
  const isNarrow = width < NARROW_BELOW;
  let spare = height - HEIGHTS.padding - HEIGHTS.title - HEIGHTS.caption;
  function take(points: number): boolean {
    if (spare < points) return false;
    spare -= points;
    return true;
  }

  const cornerBeside = has.corner && !take(HEIGHTS.corner);
  const friendsLine = has.friends && take(HEIGHTS.friends);
  let titleLines = isNarrow && take(HEIGHTS.title) ? 2 : 1;
  const markLine = has.mark && take(HEIGHTS.mark);
  const captionLines = take(HEIGHTS.caption) ? 2 : 1;
  while (titleLines < MOST_TITLE_LINES && take(HEIGHTS.title)) titleLines++;
  return {
    isNarrow,
    titleLines,
    captionLines,
    markLine,
    friendsLine,
    avatars: friendsLine || !isNarrow ? 3 : 1,
    avatarSize: friendsLine ? 20 : 14,
    cornerBeside,
  };
}
