import { wordsOf } from "./fold";

const SHORTEST_SEARCH = 2;
const YEAR = /^(19|20)\d\d$/;

export interface NameQuery {
  /** What was typed, trimmed and in lower case. */
  typed: string;
  words: string[];
  /** `words` with nothing between them. */
  letters: string;
  /** It began with "@". */
  isHandle: boolean;
  /** It has an accent or a symbol, which nobody types by accident. */
  isDeliberate: boolean;
  /** Set when a year stands beside other words: the year, and the query without it. */
  edition: { year: string; rest: NameQuery } | null;
}

/** Under two characters, no search runs. */
export const isSearchable = (text: string): boolean =>
  [...text.trim().normalize("NFC")].length >= SHORTEST_SEARCH;

export const typosAllowedIn = (letters: string): number =>
  letters.length < 4 ? 0 : letters.length < 8 ? 1 : 2;

/** Null when the text holds nothing to look for. */
export function parseQuery(text: string): NameQuery | null {
  const typed = text.trim().normalize("NFC").toLowerCase();
  const isHandle = /^@\w+$/.test(typed);
  const words = wordsOf(isHandle ? typed.slice(1) : typed);
  if (words.length === 0) return null;

  const query: NameQuery = {
    typed,
    words,
    letters: words.join(""),
    isHandle,
    isDeliberate: /[^a-z0-9 ]/.test(typed),
    edition: null,
  };
  const year = words.find((word) => YEAR.test(word));
  const others = words.filter((word) => word !== year);
  if (!year || others.length === 0 || isHandle) return query;
  return {
    ...query,
    edition: { year, rest: { ...query, words: others, letters: others.join("") } },
  };
}
