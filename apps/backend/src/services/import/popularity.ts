const MOST_POPULAR = 1000;

/** For a file that runs from best known to least. Even its last row ranks above an unranked one. */
export const popularityAt = (position: number, count: number): number =>
  Math.ceil((MOST_POPULAR * (count - position)) / count);
