import type { ImportKind } from "@festival/shared/contract/imports";
import { isClashfinderJson, readClashfinderJson } from "./clashfinder";
import {
  isBlank,
  isRecord,
  MAX_CELLS,
  MAX_COLUMNS,
  MAX_ROWS,
  type Reading,
  type Sheet,
  tooLarge,
  tooManyCells,
  tooManyRows,
  unreadableFile,
} from "./sheet";

type LineOf = (value: object) => number;

const MAX_DEPTH = 100;

/**
 * The line on which each object or array opens, in the order in which they close. Refuses what
 * would fill the memory if it were parsed.
 */
function openingLines(text: string): number[] {
  const closed: number[] = [];
  const open: number[] = [];
  let line = 1;
  let commas = 0;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === '"') inString = !inString;
    else if (inString) at += Number(character === "\\");
    else if (character === "\n") line++;
    else if (character === "{" || character === "[") open.push(line);
    else if (character === "}" || character === "]") closed.push(open.pop()!);
    else if (character === "," && ++commas > MAX_CELLS) throw tooManyCells();
    if (open.length > MAX_DEPTH) throw tooLarge(`The JSON is nested over ${MAX_DEPTH} deep.`);
    if (closed.length > 4 * MAX_ROWS) throw tooManyRows();
  }
  return closed;
}

function parseWithLines(text: string): { json: unknown; lineOf: LineOf } {
  const opened = openingLines(text);
  const lines = new Map<object, number>();
  try {
    const json = JSON.parse(text, (_, value) => {
      if (typeof value === "object" && value) lines.set(value, opened[lines.size]!);
      return value;
    });
    return { json, lineOf: (value) => lines.get(value) ?? 1 };
  } catch (error) {
    throw unreadableFile(`The file is not valid JSON: ${(error as Error).message}`);
  }
}

function cellOf(value: unknown): string {
  if (Array.isArray(value)) return value.map(cellOf).filter(Boolean).join("; ");
  return isRecord(value) ? cellOf(value.name) : String(value ?? "");
}

/** `{"place": {"name": "Park", "lat": 1}}` gives the columns `place`, `place.name` and `place.lat`. */
const flatten = (record: Record<string, unknown>): [string, unknown][] =>
  Object.entries(record).flatMap(([key, value]) => [
    [key, value] as [string, unknown],
    ...Object.entries(isRecord(value) ? value : {}).map(([inner, cell]): [string, unknown] => [
      `${key}.${inner}`,
      cell,
    ]),
  ]);

function sheetOf(items: unknown[], lineOf: LineOf, name?: string): Sheet {
  if (items.length > MAX_ROWS) throw tooManyRows();
  if (items.every(Array.isArray)) {
    const rows = items.map((item) => ({ line: lineOf(item), cells: item.map(cellOf) }));
    return { name, rows: rows.filter(({ cells }) => !isBlank(cells)) };
  }
  const columns = new Map<string, number>();
  const rows = items.map((item) => {
    if (!isRecord(item)) return { line: lineOf(items), cells: [], problem: "Not a JSON object" };
    const cells: string[] = [];
    for (const [key, value] of flatten(item)) {
      if (!columns.has(key) && columns.size < MAX_COLUMNS) columns.set(key, columns.size);
      const column = columns.get(key);
      if (column !== undefined) cells[column] = cellOf(value);
    }
    if (columns.size * items.length > MAX_CELLS)
      throw tooLarge("The rows have too many different keys.");
    return { line: lineOf(item), cells: Array.from(cells, (cell) => cell ?? "") };
  });
  return { name, header: [...columns.keys()], rows };
}

/** An array of rows, alone or inside an object. Several arrays are read like a workbook's sheets. */
export function readJson(text: string, kind: ImportKind): Reading {
  const { json, lineOf } = parseWithLines(text);
  if (isClashfinderJson(json)) return readClashfinderJson(json, kind, lineOf);
  if (Array.isArray(json)) return { format: "JSON", sheets: [sheetOf(json, lineOf)] };
  const lists = flatten(json as Record<string, unknown>).filter(
    (entry): entry is [string, unknown[]] => Array.isArray(entry[1]) && entry[1].some(isRecord),
  );
  if (lists.length === 0) throw unreadableFile("The JSON holds no array of rows.");
  const sheets = lists.map(([key, items]) =>
    sheetOf(items, lineOf, lists.length > 1 ? key.split(".").at(-1) : undefined),
  );
  return { format: "JSON", sheets };
}
