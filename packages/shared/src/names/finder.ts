import { matchName } from "./match";
import { parseQuery } from "./query";
import { isSpelledRight, type Rankable, rankHits } from "./rank";
import { spellOut } from "./spelling";

export type NameFinder<Value> = (text: string, limit?: number) => Value[];

/**
 * Searches a list in memory, with the server's matching and ranking. Folding is the slow part and
 * happens once, at the first search, so keep the finder for as long as the list is the same.
 * It answers from one character; empty text finds nothing.
 */
export function createNameFinder<Value>(
  values: readonly Value[],
  describe: (value: Value) => Rankable,
): NameFinder<Value> {
  const prepare = (value: Value) => {
    const item = describe(value);
    return { value, item, spelled: spellOut(item) };
  };
  let entries: ReturnType<typeof prepare>[] | undefined;

  return (text, limit = Infinity) => {
    const query = parseQuery(text);
    if (!query) return [];
    const hitsOf = (withTypos: boolean) => {
      entries ??= values.map(prepare);
      const hits = [];
      for (const { value, item, spelled } of entries) {
        const match = matchName(query, spelled, withTypos);
        if (match) hits.push({ value, item, match });
      }
      return hits;
    };
    const literal = hitsOf(false);
    const { best, moreEditions } = rankHits(
      query,
      isSpelledRight(literal) ? literal : hitsOf(true),
    );
    return [...best, ...moreEditions].slice(0, limit).map((hit) => hit.value);
  };
}
