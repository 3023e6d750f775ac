import { stripVTControlCharacters } from "node:util";
import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportKind,
  type ImportReport,
} from "@festival/shared/contract/imports";
import { decodeHTMLStrict } from "entities/decode";
import { invalidField } from "../../../errors";
import { FileProblem, type Findings, type Position, quote } from "../findings";
import { isBlank, MAX_COLUMNS, type RowExtras, type Sheet, type SheetRow } from "../readers/sheet";
import type { ImportRequest } from "../request";
import { parseDate } from "../times/parse-date";
import { looksLikeTime } from "../times/parse-time";
import { type Columns, findColumns, findHeader } from "./find-columns";

export interface Row<Kind extends ImportKind> extends Position {
  /** Tidied, and absent where blank. */
  values: Partial<Record<ImportField<Kind>, string>>;
  extras?: RowExtras;
}

/** A sheet whose header has been found, or found lacking. */
export interface Table {
  name?: string;
  header?: string[];
  columns: Columns;
  rows: SheetRow[];
}

const SAMPLE_ROWS = 3;
/** What exports write for an empty cell. A name may really be one of these. */
const NO_VALUE = /^(?:null|n\/a|#n\/a|nan|undefined|[-–—])$/i;
const UNTIDY = /[^!-~ ]|&#?\w+;|^ | $| {2}/;

/** Also undoes what scraping leaves behind, such as `&amp;`. */
const tidy = (cell: string): string =>
  UNTIDY.test(cell)
    ? decodeHTMLStrict(stripVTControlCharacters(cell))
        .replace(/[\u200b\ufeff\u00ad\p{Cs}]/gu, "")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim()
        .normalize("NFC")
    : cell;

const mainFieldOf = (kind: ImportKind): string => (kind === "timetable" ? "artist" : "name");

export function checkFieldNames({ kind, map = {}, set = {} }: ImportRequest): void {
  const fields: readonly string[] = IMPORT_FIELDS[kind];
  for (const [option, given] of Object.entries({ map, set })) {
    const unknown = Object.keys(given).find((field) => !fields.includes(field));
    if (unknown === undefined) continue;
    throw invalidField(option, `${quote(unknown)} is not a field. Use ${fields.join(", ")}.`);
  }
}

function headerIndex(
  { header, rows }: Sheet,
  { kind, map = {}, headerLine }: ImportRequest,
): number {
  if (header) return -1;
  if (headerLine !== undefined) return rows.findIndex(({ line }) => line === headerLine);
  return findHeader(rows, kind, map)?.at ?? -1;
}

export function tableOf(sheet: Sheet, request: ImportRequest): Table {
  const { kind, map = {} } = request;
  const headerAt = headerIndex(sheet, request);
  const header = sheet.header ?? sheet.rows[headerAt]?.cells;
  const rows = sheet.rows.slice(headerAt + 1);
  return { name: sheet.name, header, rows, columns: findColumns(header ?? [], kind, map) };
}

export function describeColumns({ header, columns, rows }: Table): ImportReport["columns"] {
  const samples = rows.filter(({ problem }) => !problem).slice(0, SAMPLE_ROWS);
  const width = header?.length ?? Math.max(0, ...samples.map(({ cells }) => cells.length));
  const shown = (cell = "") => tidy(cell.slice(0, 80));
  return Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, column) => ({
    number: column + 1,
    header: header ? shown(header[column]) : null,
    samples: samples.map(({ cells }) => shown(cells[column])),
    fields: [...columns].flatMap(([field, at]) => (at === column ? field : [])),
  }));
}

/** The tables that hold what is being imported: a workbook may also have notes or a map. */
export function usableTables(tables: Table[], request: ImportRequest, findings: Findings): Table[] {
  const main = mainFieldOf(request.kind);
  const mostColumns = tables.reduce((most, { columns }) => Math.max(most, columns.size), 0);
  const usable = tables.filter(
    ({ columns }) => columns.has(main) && columns.size > mostColumns / 2,
  );
  for (const [field, choice] of Object.entries(request.map ?? {})) {
    const has = ({ columns, rows }: Table) =>
      rows.length === 0 ||
      rows.some(({ cells }) => cells.length > (columns.get(field) ?? Infinity));
    if (choice && !tables.some(has)) {
      throw new FileProblem(`There is no column ${quote(choice)} to take the ${field} from.`);
    }
  }
  if (usable.length === 0) {
    throw new FileProblem(
      `No column holds the ${main}. Choose one with --map ${main}=COLUMN, by header or number.`,
    );
  }
  const used = new Set(usable);
  for (const { name, rows } of tables.filter((table) => !used.has(table))) {
    // It may be a day of the timetable under other headers, which --replace must not cancel.
    findings.unreadable += rows.filter(({ cells }) => cells.some(looksLikeTime)).length;
    if (rows.length > 0)
      findings.notes.push(`${quote(name ?? "")} lacks the columns, and was left out.`);
  }
  const firstLine = usable.find(({ header }) => !header)?.rows[0]?.line;
  if (firstLine && request.headerLine !== 0) {
    findings.notes.push(
      `No header was found, so line ${firstLine} is read as data. If it is the header, use --header-line ${firstLine}.`,
    );
  }
  return usable;
}

const namesDay = (text: string): boolean =>
  /\p{L}|\d[./-]\d/u.test(text) && parseDate(text) !== undefined;

/** Without a day column, a timetable's day is its sheet's name, or a heading above the rows. */
function headingDay({ cells }: SheetRow): string | undefined {
  const filled = cells.map(tidy).filter(Boolean);
  return filled.length === 1 && namesDay(filled[0]!) ? filled[0] : undefined;
}

export function mapRows<Kind extends ImportKind>(
  { name, header, columns, rows }: Table,
  request: ImportRequest & { kind: Kind },
  findings: Findings,
): Row<Kind>[] {
  const main = mainFieldOf(request.kind);
  const given = Object.entries(request.set ?? {}).map(([field, text]) => [field, tidy(text)]);
  const defaults: Record<string, string> = Object.fromEntries(given.filter(([, text]) => text));
  const takesDays = request.kind === "timetable" && !columns.has("day") && !defaults.day;
  if (takesDays && name && namesDay(name)) defaults.day = name;

  return rows.flatMap((row) => {
    const { line, cells, extras } = row;
    const position = { line, sheet: name };
    const day = takesDays && (header?.length ?? 2) > 1 && headingDay(row);
    if (day) defaults.day = day;
    if (day || (header?.length && header.every((cell, at) => cell === cells[at]))) return [];

    const isShifted =
      header && cells.length > header.length && !isBlank(cells.slice(header.length));
    const problem = isShifted
      ? "The row has more cells than the header. Put quotes around a value that holds the separator"
      : row.problem;
    if (problem) {
      findings.skip(position, problem);
      return [];
    }
    // A spread would give each row a shape of its own, at several times the memory.
    const values: Record<string, string> = Object.assign({}, defaults);
    for (const [field, column] of columns) {
      const text = tidy(cells[column] ?? "");
      if (text && (field === main || !NO_VALUE.test(text))) values[field] = text;
    }
    return { values: values as Row<Kind>["values"], extras, ...position };
  });
}
