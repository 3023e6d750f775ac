import { LIMITS } from "@festival/shared/limits";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import { MAX_CELLS, tooLarge } from "./sheet";

/** Deflate expands a thousandfold at most, so one step unpacks to no more than 16 MB. */
const STEP_BYTES = 16_384;
const LAST_ROW = 1_048_576;

/** Counts the bytes that come out, since the sizes that an archive declares may be false. */
function unpackXml(archive: Buffer): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let unpackedBytes = 0;
  const unzip = new Unzip((part) => {
    if (!/\.xml(?:\.rels)?$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isLast) parts.set(part.name, Buffer.concat(chunks));
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < archive.length; at += STEP_BYTES) {
    unzip.push(archive.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= archive.length);
    if (unpackedBytes > LIMITS.importBytes) {
      throw tooLarge(`The workbook unpacks to over ${LIMITS.importBytes / 2 ** 20} MB. Split it.`);
    }
  }
  return parts;
}

/** The reading library pads every row to the widest, so one stray far cell can take gigabytes. */
function paddedCellsIn(xml: Buffer): number {
  let rows = 0;
  let columns = 1;
  const addresses = xml.toString("latin1").matchAll(/\sr=["']([A-Z]*)(\d+)["']([^<>]{0,99}\/>)?/g);
  for (const [, letters = "", row, isEmpty] of addresses) {
    if (Number(row) > LAST_ROW) return Infinity;
    if (isEmpty || !letters) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    columns = Math.max(columns, column);
    rows = Math.max(rows, Number(row));
  }
  return rows * columns;
}

/** The same workbook with nothing compressed, once it is known to fit in memory. */
export function unpackWorkbook(archive: Buffer): Buffer {
  const parts = unpackXml(archive);
  const sheets = [...parts].filter(([name]) => !/sharedStrings|calcChain/i.test(name));
  if (sheets.reduce((sum, [, xml]) => sum + paddedCellsIn(xml), 0) > MAX_CELLS) {
    throw tooLarge("The workbook has cells far outside its table. Delete them, or save it as CSV.");
  }
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));
}
