import type { ImportKind } from "@festival/shared/contract/imports";
import { CsvError, parse } from "csv-parse/sync";
import { findHeader } from "../columns/find-columns";
import { separateClashfinderComments } from "./clashfinder";
import {
  countIn,
  countLineBreaks,
  isBlank,
  MAX_CELLS,
  MAX_ROWS,
  type Reading,
  type SheetRow,
  tooManyCells,
  tooManyRows,
  unreadableFile,
} from "./sheet";

// In a tie the first wins, so that a single column is not split at the commas in its names.
const SEPARATORS = ["\t", ",", ";", "|"];
const TRIAL_CHARACTERS = 32_768;
const TRIAL_ROWS = 50;

function parseRows(text: string, delimiter: string, { isTrial = false } = {}): SheetRow[] {
  const rows: SheetRow[] = [];
  try {
    parse(text, {
      delimiter,
      record_delimiter: "\n",
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      ltrim: true,
      to_line: isTrial ? TRIAL_ROWS : undefined,
      on_record(cells: string[], { lines, records }) {
        if (records > MAX_ROWS) throw tooManyRows();
        const line = cells.reduce((last, cell) => last - countLineBreaks(cell), lines);
        if (!isBlank(cells)) rows.push({ line, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    if (isTrial) return rows;
    const after = rows.length > 0 ? `after line ${rows.at(-1)!.line}` : "in the first row";
    throw unreadableFile(`A quotation mark ${after} is never closed.`);
  }
  return rows;
}

/** Highest for the separator that reveals a header, then for the one that splits most evenly. */
function fitOf(rows: SheetRow[], kind: ImportKind, map: Record<string, string>): number {
  const header = findHeader(rows, kind, map);
  if (header) return 1000 * header.fieldCount + rows[header.at]!.cells.length;
  const widths = rows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  const usualWidth = widths[widths.length >> 1] ?? 0;
  return Math.min(usualWidth, 999) * (widths.filter((w) => w >= usualWidth).length / TRIAL_ROWS);
}

export function readDelimited(raw: string, kind: ImportKind, map: Record<string, string>): Reading {
  const { text, timezone } = separateClashfinderComments(raw);
  const trial = text.trimStart().slice(0, TRIAL_CHARACTERS);
  const fits = SEPARATORS.map((each) =>
    fitOf(parseRows(trial, each, { isTrial: true }), kind, map),
  );
  const separator = SEPARATORS[fits.indexOf(Math.max(...fits))]!;
  if (countIn(text, separator) > MAX_CELLS) throw tooManyCells();
  const format = timezone ? "Clashfinder CSV" : "Table";
  return { format, timezone, sheets: [{ rows: parseRows(text, separator) }] };
}
