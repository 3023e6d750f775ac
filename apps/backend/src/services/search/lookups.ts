import type { SearchKind } from "@festival/shared/contract/search";
import { type NameQuery, typosAllowedIn } from "@festival/shared/names/query";
import type { Branch, KeyTrie } from "./key-trie";
import { allWordsQuery, asKey, type WordReading } from "./keys";

/** Where to read for one kind: under some prefixes, or by words in any order. */
export type Lookup = { branches: Branch[] } | { words: string };

/** Gives the lookups of one step of a search, leaving out those that cannot find anything. */
export type Step = (query: NameQuery, kind: SearchKind, trie: KeyTrie) => Lookup[];

const MOST_WORDS = 6;
const MOST_READINGS = 6;

/** The words as typed, and two words the other way round. */
function runsOf({ words, letters }: NameQuery): string[] {
  const isPair = words.length === 2 && words[0] !== words[1];
  return (isPair ? [letters, `${words[1]}${words[0]}`] : [letters]).map(asKey);
}

const under = (branches: Branch[]): Lookup[] => (branches.length > 0 ? [{ branches }] : []);

const near = (trie: KeyTrie, letters: string, most: number): Branch[] =>
  /^[a-z0-9]+$/.test(letters)
    ? trie.branchesNear(letters, Math.min(most, typosAllowedIn(letters)))
    : [];

const likeliestFirst = (a: Branch, b: Branch): number => a.typos - b.typos || a.rank - b.rank;

function respelled(query: NameQuery, trie: KeyTrie, typos: number): Lookup[] {
  const [forward, backward] = runsOf(query.edition?.rest ?? query);
  const branches = [
    ...near(trie, forward!, typos),
    ...(backward ? near(trie, backward, typos - 1) : []),
  ];
  return under(branches.sort(likeliestFirst));
}

/** A letter or two starts so many words that, among several, they cost much and tell little. */
function tellingWords({ words }: NameQuery): string[] {
  const distinct = [...new Set(words)];
  const longer = distinct.filter((word) => word.length > 2);
  return (distinct.length === 2 && longer.length > 0 ? distinct : longer).slice(0, MOST_WORDS);
}

function inAnyOrder(
  query: NameQuery,
  kind: SearchKind,
  readingsOf: (word: string, words: string[]) => WordReading[],
): Lookup[] {
  const words = tellingWords(query);
  if (words.length < 2) return [];
  const readings: WordReading[][] = [];
  for (const word of words) {
    const isYear = kind === "festivals" && word === query.edition?.year;
    readings.push(isYear ? [{ word, isPartial: false }] : readingsOf(word, words));
    if (readings.at(-1)!.length === 0) return [];
  }
  return [{ words: allWordsQuery(kind, readings) }];
}

export const asTyped: Step = (query, _, trie) =>
  under(runsOf(query).flatMap((run) => trie.branchAt(run) ?? []));

/** One typo, or whole words in any order. */
export const nearMisses: Step = (query, kind, trie) => [
  ...respelled(query, trie, 1),
  ...inAnyOrder(query, kind, (word, words) => {
    const isPartial = word.length === 1 || word === words.at(-1);
    return trie.branchAt(asKey(word)) ? [{ word, isPartial }] : [];
  }),
];

/** Two typos, or words in any order that are also misspelt or unfinished. */
export const farMisses: Step = (query, kind, trie) => [
  ...respelled(query, trie, 2),
  ...inAnyOrder(query, kind, (word) => {
    const branches = near(trie, asKey(word), 1).sort(likeliestFirst);
    return branches
      .slice(0, MOST_READINGS)
      .map(({ prefix }) => ({ word: prefix, isPartial: true }));
  }),
];
