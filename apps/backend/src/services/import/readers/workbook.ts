import { LIMITS } from "@festival/shared/limits";
import { DAY_MS, toIso } from "@festival/shared/time/zone";
import { unzipSync, zipSync } from "fflate";
import readXlsxFile from "read-excel-file/node";
import { Refusal } from "../../../errors";
import { isBlank, type Reading, type Sheet, tooLarge, unreadableFile } from "./sheet";

/** The library pads every row to the widest, so one stray far cell can take gigabytes. */
const MAX_PADDED_CELLS = 20_000_000;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
const EXCEL_1904_EPOCH_MS = Date.UTC(1904, 0, 1);

function paddedCellsIn(xml: Uint8Array): number {
  let rows = 0;
  let columns = 1;
  const text = Buffer.from(xml.buffer, xml.byteOffset, xml.length).toString("latin1");
  for (const [, letters = "", row] of text.matchAll(
    /\sr=["']([A-Z]*)(\d+)["'](?![^<>]{0,99}\/>)/g,
  )) {
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    columns = Math.max(columns, column);
    rows = Math.max(rows, Number(row));
  }
  return rows * columns;
}

/** Unpacks no more than the archive declares, and refuses first if that is over the limit. */
function unpackWithinLimits(bytes: Buffer): Buffer {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.xml(?:\.rels)?$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes <= LIMITS.importBytes) return true;
      throw tooLarge(`The workbook unpacks to over ${LIMITS.importBytes / 2 ** 20} MB. Split it.`);
    },
  });
  const cells = Object.values(parts).reduce((sum, xml) => sum + paddedCellsIn(xml), 0);
  if (cells > MAX_PADDED_CELLS) {
    throw tooLarge("The workbook has cells far outside its table. Delete them, or save it as CSV.");
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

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
    const sheets = await readXlsxFile(unpackWithinLimits(bytes));
    return { format: "Excel", sheets: sheets.map(({ sheet, data }) => sheetOf(sheet, data)) };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadableFile("The file is damaged, or is not an .xlsx workbook. Save it as CSV.");
  }
}
