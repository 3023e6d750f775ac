import anyAscii from "any-ascii";

const NOT_ASCII = /[^ -~]/;
const ONLY_WORDS = /^[a-zA-Z0-9]+(?: [a-zA-Z0-9]+)*$/;

/** A name as lowercase ASCII words separated by single spaces, for matching however it is typed. */
export function foldName(name: string): string {
  if (ONLY_WORDS.test(name)) return name.toLowerCase();
  const ascii = NOT_ASCII.test(name)
    ? anyAscii(name.normalize("NFKD").replace(/[\u0300-\u036f]/g, ""))
    : name;
  return ascii
    .toLowerCase()
    .replace(/&/g, " and ")
    .replace(/['`]/g, "")
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** The folded words of a name. One made only of symbols, such as "!!!", is a word of those symbols. */
export function wordsOf(name: string): string[] {
  const folded = foldName(name) || name.replace(/[\s\p{Cc}\p{Cs}]+/gu, "");
  return folded ? folded.split(" ") : [];
}
