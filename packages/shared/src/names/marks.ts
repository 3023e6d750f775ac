import { foldName } from "./fold";
import { matchName, type Span } from "./match";
import { parseQuery } from "./query";
import { spellOut } from "./spelling";

export interface TextPart {
  text: string;
  isMatch: boolean;
}

/** For each character, whether the letters that it folds to lie in one of the spans. */
function markCharacters(characters: string[], spans: Span[]): boolean[] {
  const { respell } = spans[0]!.spelling;
  const lettersIn = (text: string): number => foldName(respell(text)).replace(/ /g, "").length;
  const isSymbols = lettersIn(characters.join("")) === 0;
  const lastEnd = Math.max(...spans.map((span) => span.end));
  let read = "";
  let position = 0;
  return characters.map((character) => {
    const from = position;
    if (from >= lastEnd) return false;
    read += character;
    position = isSymbols ? read.replace(/\s/g, "").length : lettersIn(read);
    return spans.some(({ start, end }) => from < end && position > start);
  });
}

/** Splits `label` into the parts that the typed text matches and the rest. */
export function markMatches(label: string, text: string): TextPart[] {
  const typed = parseQuery(text.trim().replace(/^@(?=\w)/, ""));
  if (!typed) return [{ text: label, isMatch: false }];
  const name = label.normalize("NFC");
  const spelled = spellOut({ name });
  // Some of the words may have matched elsewhere, such as a festival's city or year.
  const spans =
    matchName(typed, spelled, true)?.spans ??
    typed.words.flatMap((word) => {
      const query = word.length > 1 && typed.words.length > 1 ? parseQuery(word) : null;
      return (query && matchName(query, spelled, false)?.spans) ?? [];
    });
  if (spans.length === 0) return [{ text: label, isMatch: false }];

  const characters = [...name];
  const parts: TextPart[] = [];
  markCharacters(characters, spans).forEach((isMatch, position) => {
    const last = parts.at(-1);
    if (last?.isMatch === isMatch) last.text += characters[position];
    else parts.push({ text: characters[position]!, isMatch });
  });
  return parts;
}
