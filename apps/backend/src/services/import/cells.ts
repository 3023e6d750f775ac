import { foldName } from "@festival/shared/names/fold";
import { quote, RowProblem } from "./findings";

export const LONGEST_NAME = 200;
const MBID = /\b[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\b/;

export function requiredText(
  text: string | undefined,
  what: string,
  longest = LONGEST_NAME,
): string {
  if (!text) throw new RowProblem(`has no ${what}`);
  if (text.length > longest) throw new RowProblem(`has over ${longest} characters as its ${what}`);
  return text;
}

export const listIn = (text = ""): string[] =>
  text
    .split(";")
    .map((item) => item.trim())
    .filter((item) => item && item.length <= LONGEST_NAME);

/** Alone or in a musicbrainz.org address. */
export const mbidIn = (text = ""): string | undefined => MBID.exec(text.toLowerCase())?.[0];

export function cancelledFlag(text: string | undefined): boolean | undefined {
  if (!text) return undefined;
  if (/^(?:y|yes|true|1|x|cancell?ed)$/i.test(text)) return true;
  if (/^(?:n|no|false|0)$/i.test(text)) return false;
  throw new RowProblem(`has ${quote(text)} under cancelled: write yes or no`);
}

/** Equal for names that differ only in case, accents or punctuation. */
export const looseKey = (name: string): string => foldName(name) || name;

const MOST_ALIASES = 30;

/** `known`, then each of `more` that is neither there nor the name itself. */
export function withAliases(name: string, known: string[], more: string[]): string[] {
  if (more.length === 0) return known;
  const aliases = new Map(known.map((alias) => [looseKey(alias), alias]));
  for (const alias of more) {
    const key = looseKey(alias);
    if (aliases.size < MOST_ALIASES && !aliases.has(key) && key !== looseKey(name)) {
      aliases.set(key, alias);
    }
  }
  return [...aliases.values()];
}

export const union = (known: string[], more: string[]): string[] => [
  ...new Set([...known, ...more]),
];
