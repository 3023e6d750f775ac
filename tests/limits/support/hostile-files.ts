import { crc32, deflateRawSync, deflateSync, gzipSync } from "node:zlib";
import { workbookOf } from "../../../apps/backend/src/testing/workbook";
import { LIMITS } from "../../../packages/shared/src/limits";
import { linesOf, timetableCsv } from "../../faults/support/inputs";
import { MB } from "./measure";

function pngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A whole, black PNG in a file a thousandth of its size or less. */
export function blackPng(
  width: number,
  height: number,
  { isDeep = false, isInterlaced = false } = {},
) {
  const [depth, colourType, bitsPerPixel] = isDeep ? [16, 6, 64] : [1, 0, 1];
  const header = Buffer.from([...Buffer.alloc(8), depth, colourType, 0, 0, Number(isInterlaced)]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  // Each pass of an interlaced picture: its first column and row, and the steps between them.
  const passes = isInterlaced ? ["0088", "4088", "0448", "2044", "0224", "1022", "0112"] : ["0011"];
  const bytes = passes.reduce((sum, pass) => {
    const [x, y, across, down] = [...pass].map(Number);
    const rowBytes = 1 + Math.ceil((Math.ceil((width - x) / across) * bitsPerPixel) / 8);
    return sum + rowBytes * Math.ceil((height - y) / down);
  }, 0);
  return Buffer.concat([
    Buffer.from("\x89PNG\r\n\x1a\n", "latin1"),
    pngChunk("IHDR", header),
    pngChunk("IDAT", deflateSync(Buffer.alloc(bytes), { level: 1 })),
    pngChunk("IEND", Buffer.alloc(0)),
  ]);
}

/** An archive of one file, which claims to hold a byte and unpacks to four gigabytes. */
function zipBomb(name: string): Buffer {
  const SYNC_FLUSH = 2;
  const block = deflateRawSync(Buffer.alloc(MB, " "), { finishFlush: SYNC_FLUSH });
  const data = Buffer.concat([...Array(4000).fill(block), deflateRawSync("")]);
  const header = Buffer.from("PK\x03\x04\x14\0\0\0\x08".padEnd(30, "\0"));
  header.writeUInt32LE(data.length, 18);
  header.writeUInt32LE(1, 22);
  header.writeUInt16LE(name.length, 26);
  return Buffer.concat([header, Buffer.from(name), data]);
}

const filled = (start: string, piece: string, end = ""): string =>
  start + piece.repeat((LIMITS.importBytes - 1000) / piece.length) + end;

/** By name: the kind of import, the file, and what its refusal says. */
export const REFUSED_IMPORTS: Record<string, [string, () => string | Uint8Array, RegExp]> = {
  "a byte over 50 MB": ["artists", () => "x".repeat(LIMITS.importBytes + 1), /over 50 MB/],
  "a gzip of 4 GB": [
    "artists",
    () => Buffer.concat(Array(4000).fill(gzipSync(Buffer.alloc(MB)))),
    /Unpack it/,
  ],
  "a zip of 4 GB": ["artists", () => zipBomb("artists.csv"), /not an .xlsx/],
  "a workbook of 4 GB": ["artists", () => zipBomb("xl/worksheets/sheet1.xml"), /unpacks to over/],
  "a workbook with one far cell": [
    "artists",
    () => workbookOf({ A: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
    /far outside/,
  ],
  "a workbook of empty cells": [
    "artists",
    () => workbookOf({ A: filled('<row r="1">', "<c/>", "</row>").replace(/(<c\/>){999}/, "") }),
    /workbook/,
  ],
  "half a million rows and one": [
    "artists",
    () => linesOf("name", 500_001, String),
    /500,000 rows/,
  ],
  "a row of 50 million cells": ["artists", () => filled("name,genres\n", ","), /cells/],
  "rows of 50 million cells": [
    "artists",
    () => filled("name,genres\n", `a${",".repeat(400)}\n`),
    /cells/,
  ],
  "JSON nested 50 million deep": ["artists", () => filled("", "["), /nested/],
  "JSON of 25 million numbers": ["artists", () => filled("[[", "0,", "0]]"), /cells/],
  "a calendar of 10 million lines": [
    "festivals",
    () => filled("BEGIN:VCALENDAR\n", "X:10\n", "END:VCALENDAR"),
    /lines/,
  ],
  "20,001 sets": ["timetable", () => timetableCsv(LIMITS.setsPerFestival + 1), /20,000 sets/],
};

const wideRows = (): string[][] =>
  Array.from({ length: 100_000 }, (_, n) => [n ? `Band ${n}` : "name", ...Array(99).fill("x")]);

/** Just within a limit. By name: the kind of import, the file, and its count of rows. */
export const FULLEST_IMPORTS: Record<string, [string, () => string, number]> = {
  "a table of 10 million cells": [
    "artists",
    () => wideRows().join("\n").replaceAll(",x", ",xy"),
    99_999,
  ],
  "JSON of 10 million cells": ["artists", () => JSON.stringify(wideRows()), 99_999],
  "a calendar of 2 million lines": [
    "festivals",
    () =>
      `BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Quai\nDTSTART;VALUE=DATE:20990701\nGEO:48.85;2.35\n${"X-NOTE:10\n".repeat(1_999_990)}END:VEVENT\nEND:VCALENDAR`,
    1,
  ],
};
