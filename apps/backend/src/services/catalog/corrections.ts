import { isDeepStrictEqual } from "node:util";
import { notFound } from "../../errors";
import type { Author } from "./change";

interface Correctable {
  editedFields: string[];
}

/** Part of one of these from an editor and part from a file would make no sense. */
const FIELD_GROUPS = [
  ["startDate", "endDate", "datesConfirmed"],
  ["lat", "lng"],
  ["startsAt", "endsAt"],
];
const withItsGroup = (field: string): string[] =>
  FIELD_GROUPS.find((group) => group.includes(field)) ?? [field];

/** The fields that a patch would change, and those where an editor's correction stands instead. */
export function comparePatch<Row extends Correctable>(
  row: Row,
  patch: Partial<Row>,
  author: Author,
): Record<"changed" | "overruled", (keyof Row & string)[]> {
  const differing = (Object.keys(patch) as (keyof Row & string)[]).filter(
    (field) => patch[field] !== undefined && !isDeepStrictEqual(patch[field], row[field]),
  );
  const isOverruled = (field: string) => author === "import" && row.editedFields.includes(field);
  return {
    changed: differing.filter((field) => !isOverruled(field)),
    overruled: differing.filter(isOverruled),
  };
}

/** Each row that its patch changes, before and after. */
export function applyPatches<Row extends Correctable & { id: string }>(
  what: string,
  rows: Row[],
  patches: readonly (Partial<NoInfer<Row>> & { id: string })[],
  author: Author,
): { before: Row; after: Row; changed: (keyof Row)[] }[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return patches.flatMap((patch) => {
    const before = rowsById.get(patch.id);
    if (!before) throw notFound(what);
    const { changed } = comparePatch(before, patch, author);
    if (changed.length === 0) return [];
    const after = { ...before };
    for (const field of changed) after[field] = patch[field]!;
    if (author === "editor") {
      after.editedFields = [...new Set([...before.editedFields, ...changed.flatMap(withItsGroup)])];
    }
    return [{ before, after, changed }];
  });
}

/** Always later than the last stamp, so that a stale form can be told from a fresh one. */
export const stampAfter = (previous: string, nowMs: number): string =>
  new Date(Math.max(nowMs, Date.parse(previous) + 1)).toISOString();
