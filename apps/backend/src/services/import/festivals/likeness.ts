import { findGenre } from "@festival/shared/genres";
import { daysBetween } from "@festival/shared/time/zone";
import { looseKey } from "../cells";

/** One source gives the field, another the nearest large town. */
export const SAME_FESTIVAL_KM = 30;

const YEAR = /\b(?:19|20)\d\d\b/;
const WEEKEND = /\b(?:week ?end|week|w) ?(\d|one|two|i+)\b/;
const ELISION = /(?<=^| )[dl]['’]/gi;
const ORDINAL = /^\d+(?:st|nd|rd|th|e|eme|er)$/;
const GENERIC_WORDS = new Set(
  "festival festivals festivalen festiwal fest music musik musique musica open air openair international edition the of and le la les l de du des d et el il der die das".split(
    " ",
  ),
);

function tellingWords(name: string): string[] {
  const all = looseKey(name.replace(ELISION, "")).split(" ");
  const telling = all
    .join(" ")
    .replace(YEAR, "")
    .replace(WEEKEND, "")
    .split(" ")
    .filter((word) => word && !GENERIC_WORDS.has(word) && !ORDINAL.test(word))
    .map((word) => word.replace(/(?<=...)(?:festivalen|festival|fest)$/, ""));
  return telling.length > 0 ? telling : all;
}

/**
 * Keys that the names of one festival share across sources and years: "Les Vieilles Charrues"
 * and "Vieilles Charrues Festival 2027", or "Eurockéennes" in Belfort and "Eurockéennes de Belfort".
 */
export function nameKeys(name: string, city?: string): string[] {
  const words = tellingWords(name);
  const sorted = (list: string[]) => [...new Set(list)].sort().join("");
  const keys = [sorted(words), words.join("")];
  if (city) keys.push(sorted([...words, ...tellingWords(city)]));
  return [...new Set(keys)];
}

/** Every town has a "Jazz Festival". */
export const isGenericName = (name: string): boolean =>
  findGenre(tellingWords(name).join(" ")) !== undefined;

interface Edition {
  name: string;
  startDate?: string | null;
  endDate?: string | null;
}

export const yearInName = ({ name }: Edition): string | undefined => YEAR.exec(name)?.[0];

/** Both undated, or with a day in common. */
export function haveSameDates(a: Edition, b: Edition): boolean {
  if (!a.startDate || !b.startDate) return !a.startDate && !b.startDate;
  return a.startDate <= (b.endDate ?? b.startDate) && b.startDate <= (a.endDate ?? a.startDate);
}

export const daysApart = (a: Edition, b: Edition): number =>
  a.startDate && b.startDate ? Math.abs(daysBetween(a.startDate, b.startDate)) : Infinity;

/** "2026" against 2027, or "Weekend 1" against "Weekend 2". */
export function areOtherEditions(a: Edition, b: Edition): boolean {
  if (a.startDate && haveSameDates(a, b)) return false;
  const [yearA, yearB] = [a, b].map(
    (edition) => edition.startDate?.slice(0, 4) ?? yearInName(edition),
  );
  const [weekendA, weekendB] = [a, b].map(({ name }) => WEEKEND.exec(looseKey(name))?.[1]);
  return Boolean(yearA && yearB && yearA !== yearB) || weekendA !== weekendB;
}
