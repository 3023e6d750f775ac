import type { SearchKind } from "@festival/shared/contract/search";
import type { Spelled, Spelling } from "@festival/shared/names/spelling";

const LONGEST_KEY = 48;
const MOST_WORDS = 24;

/** Cuts by whole characters, since a name made of symbols may lie outside the basic plane. */
export const asKey = (letters: string): string =>
  letters.length <= LONGEST_KEY ? letters : [...letters].slice(0, LONGEST_KEY).join("");

/** Each key with its least depth: Tame Impala gives `tameimpala` at 0 and `impala` at 1. */
export function keysOf({ names, places }: Spelled): Map<string, number> {
  const keys = new Map<string, number>();
  const add = ({ letters, starts }: Spelling, depthAt: (start: number) => number): void => {
    for (const start of starts.slice(0, MOST_WORDS)) {
      const key = asKey(letters.slice(start));
      keys.set(key, Math.min(depthAt(start), keys.get(key) ?? Infinity));
    }
  };
  for (const name of names) add(name, (start) => (start === 0 ? 0 : 1));
  for (const place of places) add(place, () => 2);
  return keys;
}

// The kind's initial keeps each kind's words apart in the one index.
const lexeme = (kind: SearchKind, word: string): string => kind[0] + asKey(word);

const isWord = (text: string): boolean => /^[a-z0-9]+$/.test(text);

export function lexemesOf(kind: SearchKind, { named, names, places }: Spelled): string[] {
  const words = [...names, ...places].flatMap(({ letters, starts }) =>
    starts.flatMap((start, position) => {
      const word = letters.slice(start, starts[position + 1]);
      // "d'Orgue" is typed "dorgue" as often as "orgue".
      return word.length <= 2 ? [word, letters.slice(start, starts[position + 2])] : word;
    }),
  );
  return [...words, named.year ?? ""].filter(isWord).map((word) => lexeme(kind, word));
}

/** One way to read a typed word. */
export interface WordReading {
  word: string;
  isPartial: boolean;
}

/** A `tsquery` for owners that have, for each typed word, one of its readings. */
export const allWordsQuery = (kind: SearchKind, words: readonly WordReading[][]): string =>
  words
    .map((readings) =>
      readings.map(({ word, isPartial }) => lexeme(kind, word) + (isPartial ? ":*" : "")),
    )
    .map((readings) => `(${readings.join(" | ")})`)
    .join(" & ");
