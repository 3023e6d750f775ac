import type { SearchKind } from "@festival/shared/contract/search";
import type { Database } from "../../db/database";
import { STEM_LENGTHS } from "../../db/schema/search";
import { KEY_COLUMNS, type KeyRow, opaque, startsWith } from "./key-rows";

/** Of the many keys that start with `prefix`, those that rank first for someone with no ties. */
export async function readBestKnown(
  database: Database,
  kind: SearchKind,
  prefix: string,
  most: number,
): Promise<KeyRow[]> {
  const length = STEM_LENGTHS.findLast((stem) => stem <= [...prefix].length);
  if (!length) return [];
  const start = opaque(2, "text");
  return database.query(
    `select ${KEY_COLUMNS} from search_keys
    where kind = ${opaque(1, "text")} and left(key, ${length}) = left(${start}, ${length})
      and ${startsWith("key", start)}
    order by depth, standing limit ${most}`,
    [kind, prefix],
  );
}
