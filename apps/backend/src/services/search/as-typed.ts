import type { SearchKind } from "@festival/shared/contract/search";
import type { NameQuery } from "@festival/shared/names/query";
import type { Database } from "../../db/database";
import { KEY_COLUMNS, type KeyRow, opaque, startsWith } from "./key-rows";
import { asKey } from "./keys";

/** The words as typed, and two words the other way round. */
function prefixesOf({ words, letters }: NameQuery): string[] {
  const isPair = words.length === 2 && words[0] !== words[1];
  return (isPair ? [letters, `${words[1]}${words[0]}`] : [letters]).map(asKey);
}

/** The first keys of each kind that start with the query. Exact ones sort first. */
export const readAsTyped = (
  database: Database,
  query: NameQuery,
  kinds: readonly SearchKind[],
  most: number,
): Promise<(KeyRow & { prefix: string })[]> =>
  database.query(
    `select found.*, prefix
    from unnest(${opaque(1, "text[]")}) wanted, unnest(${opaque(2, "text[]")}) prefix, lateral (
      select ${KEY_COLUMNS} from search_keys where kind = wanted and ${startsWith("key", "prefix")}
      order by key, depth, standing limit ${most}
    ) found`,
    [kinds, prefixesOf(query)],
  );
