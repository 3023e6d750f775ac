import type { ImportKind } from "@festival/shared/contract/imports";
import { foldName } from "@festival/shared/names/fold";
import { MAX_COLUMNS, type SheetRow } from "../readers/sheet";
import { HEADER_KEYS, headerKey } from "./header-names";

/** Field to column index. */
export type Columns = Map<string, number>;

/** A title, a credit or Clashfinder's settings may come first. */
const ROWS_ABOVE_HEADER = 30;

const isColumnNumber = (choice: string): boolean => /^\d+$/.test(choice);

function chosenColumn(choice: string, header: string[]): number {
  const exact = header.findIndex((cell) => cell.trim() === choice);
  if (exact !== -1) return exact;
  if (isColumnNumber(choice)) return Number(choice) - 1;
  return header.findIndex((cell) => foldName(cell) === foldName(choice));
}

/** The columns that `map` chooses, then those that the usual names give. */
export function findColumns(
  cells: string[],
  kind: ImportKind,
  map: Record<string, string>,
): Columns {
  const header = cells.slice(0, MAX_COLUMNS);
  const columns: Columns = new Map();
  for (const [field, choice] of Object.entries(map)) {
    const column = choice ? chosenColumn(choice, header) : -1;
    if (column !== -1) columns.set(field, column);
  }
  const chosen = new Set(columns.values());
  const keys = header.map((cell, column) => (chosen.has(column) ? "" : headerKey(cell)));
  for (const [field, names] of HEADER_KEYS[kind]) {
    const name = field in map ? undefined : names.find((each) => keys.includes(each));
    if (name) columns.set(field, keys.indexOf(name));
  }
  return columns;
}

/** The early row that names the most fields. One name is enough only where it is the main field. */
export function findHeader(
  rows: SheetRow[],
  kind: ImportKind,
  map: Record<string, string>,
): { at: number; fieldCount: number } | undefined {
  const byName = Object.fromEntries(
    Object.entries(map).filter(([, choice]) => choice && !isColumnNumber(choice)),
  );
  const mainField = kind === "timetable" ? "artist" : "name";
  let best: { at: number; fieldCount: number } | undefined;
  for (const [at, { cells }] of rows.slice(0, ROWS_ABOVE_HEADER).entries()) {
    const columns = findColumns(cells, kind, byName);
    // In a file whose columns are numbered, a band called Name or a stage called Tent is data.
    const mayStandAlone = at === 0 || !isColumnNumber(map[mainField] ?? "");
    const isHeader = columns.size > 1 || (columns.has(mainField) && mayStandAlone);
    if (isHeader && columns.size > (best?.fieldCount ?? 0)) best = { at, fieldCount: columns.size };
  }
  return best;
}
