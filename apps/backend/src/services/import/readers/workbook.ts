import { DAY_MS, toIso } from "@festival/shared/time/zone";
import readXlsxFile from "read-excel-file/node";
import { Refusal } from "../../../errors";
import { isBlank, type Reading, type Sheet, unreadableFile } from "./sheet";
import { unpackWorkbook } from "./unpack-workbook";

const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const EXCEL_1904_EPOCH_MS = Date.UTC(1904, 0, 1);

const roundToSecond = (date: Date): number => Math.round(date.getTime() / 1000) * 1000;

/** A spreadsheet has no zones, and keeps a clock time as a moment on its calendar's first day. */
function textOfDate(date: Date, columnHasTimes: boolean): string {
  const ms = roundToSecond(date);
  if (Number.isNaN(ms)) return "";
  if (date.getUTCFullYear() > 1904) {
    return toIso(ms).slice(0, columnHasTimes ? 16 : 10);
  }
  const epochMs = ms >= EXCEL_1904_EPOCH_MS ? EXCEL_1904_EPOCH_MS : EXCEL_EPOCH_MS;
  const minutes = Math.floor((ms - epochMs) / 60_000);
  const twoDigits = (part: number) => String(part).padStart(2, "0");
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

function sheetOf(name: string, data: unknown[][]): Sheet {
  const columnsWithTimes = new Set<number>();
  for (const row of data) {
    for (const [column, cell] of row.entries()) {
      if (cell instanceof Date && roundToSecond(cell) % DAY_MS !== 0) columnsWithTimes.add(column);
    }
  }
  const textOf = (cell: unknown, column: number): string =>
    cell instanceof Date ? textOfDate(cell, columnsWithTimes.has(column)) : String(cell ?? "");
  const rows = data.map((row, at) => ({ line: at + 1, cells: row.map(textOf) }));
  return { name, rows: rows.filter(({ cells }) => !isBlank(cells)) };
}

export async function readWorkbook(bytes: Buffer): Promise<Reading> {
  try {
    const sheets = await readXlsxFile(unpackWorkbook(bytes));
    return { format: "Excel", sheets: sheets.map(({ sheet, data }) => sheetOf(sheet, data)) };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadableFile("The file is damaged, or is not an .xlsx workbook. Save it as CSV.");
  }
}
