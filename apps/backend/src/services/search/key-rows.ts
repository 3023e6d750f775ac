import type { SearchKind } from "@festival/shared/contract/search";

/** A candidate, as every search statement returns it. */
export interface KeyRow {
  kind: SearchKind;
  id: string;
  standing: number;
  entry: string;
}

export const KEY_COLUMNS = "kind, id, standing, entry";

/** Sorts after every character. */
export const LAST_CHARACTER = "chr(1114111)";

export const startsWith = (expression: string, prefix: string): string =>
  `${expression} >= ${prefix} and ${expression} < ${prefix} || ${LAST_CHARACTER}`;

/**
 * A parameter whose value the planner cannot see. One plan then serves every call, where
 * PostgreSQL would otherwise plan each afresh, which takes longer than running it.
 */
export const opaque = (position: number, type: string): string => `(select $${position}::${type})`;
