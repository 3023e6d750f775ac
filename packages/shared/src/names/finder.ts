import { matchName } from "./match";
import { parseQuery } from "./query";
import { type Hit, isSpelledRight, type Rankable, type Ranking, rankHits } from "./rank";
import { createSieve } from "./sieve";
import { spellOut } from "./spelling";

/** Folds every name at once, which is the slow part, and returns the search over them. */
export function createNameRanker<Item extends Rankable>(
  items: readonly Item[],
): (text: string) => Ranking<Hit<Item>> {
  const spelled = items.map(spellOut);
  const sieve = createSieve(spelled);
  return (text) => {
    const query = parseQuery(text);
    if (!query) return { best: [], moreEditions: [] };
    const hitsOf = (withTypos: boolean): Hit<Item>[] => {
      const hits: Hit<Item>[] = [];
      for (const position of sieve(query, withTypos)) {
        const match = matchName(query, spelled[position]!, withTypos);
        if (match) hits.push({ item: items[position]!, match });
      }
      return hits;
    };
    const literal = hitsOf(false);
    return rankHits(query, isSpelledRight(literal) ? literal : hitsOf(true));
  };
}

export type NameFinder<Value> = (text: string, limit?: number) => Value[];

/**
 * Searches a list in memory, with the server's matching and ranking. It folds the names at the
 * first search, so keep it for as long as the list is the same. It answers from one character;
 * empty text finds nothing.
 */
export function createNameFinder<Value>(
  values: readonly Value[],
  describe: (value: Value) => Rankable,
): NameFinder<Value> {
  let rank: ReturnType<typeof createNameRanker<Rankable & { value: Value }>> | undefined;
  return (text, limit = Infinity) => {
    if (!text.trim()) return [];
    rank ??= createNameRanker(values.map((value) => ({ ...describe(value), value })));
    const { best, moreEditions } = rank(text);
    return [...best, ...moreEditions].slice(0, limit).map(({ item }) => item.value);
  };
}
