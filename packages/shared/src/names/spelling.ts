import anyAscii from "any-ascii";
import { wordsOf } from "./fold";

/** One way to type a name: its folded letters with no spaces, and where each word starts in them. */
export interface Spelling {
  letters: string;
  starts: number[];
  /** Rewrites the name into the text that was folded. */
  respell: (name: string) => string;
}

/** Latin letters and mild punctuation, which no respelling changes. */
const PLAIN = /^[\w ,.\u00c0-\u024f-]*$/;

/** "d'Alès" is also found by "ales", and a Chinese name from any of its characters. */
const withHiddenWords = (name: string): string =>
  name.replace(/['’](?=\p{L}{3})/gu, " ").replace(/[\u4e00-\u9fff]/g, " $& ");

const RESPELLINGS: Spelling["respell"][] = [
  withHiddenWords,
  // A$AP Rocky, P!nk, Florence + the Machine
  (name) =>
    withHiddenWords(name)
      .replace(/\$(?=\p{L})|(\p{L})\$/gu, "$1s")
      .replace(/(\p{L})!(?=\p{L})/gu, "$1i")
      .replace(/ \+ /g, " & "),
  (name) => withHiddenWords(name).replace(/(\S) ?& ?(?=\S)/g, "$1 "),
  // Marks that change a letter's sound in other scripts: Цой is Tsoy as well as Tsoi.
  (name) => withHiddenWords(name).replace(/[\u0370-\u1dff\u3040-\ud7af]+/g, anyAscii),
];

function spell(name: string, respell: Spelling["respell"]): Spelling {
  const starts: number[] = [];
  let letters = "";
  for (const word of wordsOf(respell(name))) {
    starts.push(letters.length);
    letters += word;
  }
  return { letters, starts, respell };
}

function spellingsOf(name: string): Spelling[] {
  if (PLAIN.test(name)) return [spell(name, String)];
  return RESPELLINGS.map((respell) => spell(name, respell)).filter(
    ({ letters }, position, all) =>
      all.findIndex((other) => other.letters === letters) === position,
  );
}

/** Whatever something can be found by. */
export interface Named {
  name: string;
  aliases?: readonly string[];
  handle?: string;
  /** A festival's city and venue. */
  places?: readonly string[];
  /** The year of a festival's edition. */
  year?: string | null;
}

export interface Spelled {
  named: Named;
  /** Of the name, its aliases and the handle. */
  names: Spelling[];
  places: Spelling[];
}

export function spellOut(named: Named): Spelled {
  const { name, aliases = [], handle, places = [] } = named;
  const names = spellingsOf(name);
  for (const alias of aliases) names.push(...spellingsOf(alias));
  if (handle) names.push(...spellingsOf(handle));
  return {
    named,
    names,
    places: places.flatMap(spellingsOf),
  };
}
