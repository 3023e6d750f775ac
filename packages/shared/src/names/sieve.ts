import { type NameQuery, typosAllowedIn } from "./query";
import type { Spelled } from "./spelling";

const A = "a".charCodeAt(0);

/** A bit for each of a to z. Digits and symbols have none. */
function bitAt(letters: string, at: number): number {
  const place = letters.charCodeAt(at) - A;
  return place >= 0 && place < 26 ? 1 << place : 0;
}

function bitsOf(letters: string): number {
  let bits = 0;
  for (let at = 0; at < letters.length; at++) bits |= bitAt(letters, at);
  return bits;
}

/**
 * Gives the positions of the names that could match, going by which letters they have at all. It
 * rules out most of a list for far less than matching each would cost.
 */
export function createSieve(
  list: readonly Spelled[],
): (query: NameQuery, withTypos: boolean) => number[] {
  const present = new Int32Array(list.length);
  const initials = new Int32Array(list.length);
  list.forEach(({ names, places }, position) => {
    for (const { letters, starts } of [...names, ...places]) {
      present[position]! |= bitsOf(letters);
      for (const start of starts) initials[position]! |= bitAt(letters, start);
    }
  });

  return ({ letters }, withTypos) => {
    const typed = bitsOf(letters);
    const allowed = withTypos ? typosAllowedIn(letters) : 0;
    const initial = allowed === 0 ? bitAt(letters, 0) : 0;
    const positions: number[] = [];
    for (let position = 0; position < list.length; position++) {
      let absent = typed & ~present[position]!;
      // Each typo can account for one letter that the name lacks.
      for (let typo = 0; typo < allowed; typo++) absent &= absent - 1;
      if (absent === 0 && (initials[position]! & initial) === initial) positions.push(position);
    }
    return positions;
  };
}
