export const MOST_TYPOS = 2;

export interface Alignment {
  typos: number;
  /** Where the matched letters end. */
  end: number;
}

/**
 * Aligns `typed` with `letters` from `start`, which may go on after it. A typo is a letter that is
 * wrong, missing, extra or swapped with the next. Of equally good alignments, the longest wins.
 */
export function align(
  typed: string,
  letters: string,
  start: number,
  allowed: number,
  from = 0,
): Alignment | null {
  let at = from;
  let end = start;
  while (at < typed.length && typed.charCodeAt(at) === letters.charCodeAt(end)) {
    at++;
    end++;
  }
  if (at === typed.length) return { typos: 0, end };
  if (allowed === 0 || typed.length - at - allowed > letters.length - end) return null;

  // With at most two typos, trying each repair at the first difference beats filling a table.
  let best = align(typed, letters, end, allowed - 1, at + 1);
  if (end < letters.length) {
    best = better(best, align(typed, letters, end + 1, allowed - 1, at + 1));
    best = better(best, align(typed, letters, end + 1, allowed - 1, at));
    if (typed[at] === letters[end + 1] && typed[at + 1] === letters[end]) {
      best = better(best, align(typed, letters, end + 2, allowed - 1, at + 2));
    }
  }
  return best && { typos: best.typos + 1, end: best.end };
}

function better(a: Alignment | null, b: Alignment | null): Alignment | null {
  if (!a || !b) return a ?? b;
  return (a.typos - b.typos || b.end - a.end) <= 0 ? a : b;
}
