import { isUtf8 } from "node:buffer";
import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import type { ImportKind } from "@festival/shared/contract/imports";
import { LIMITS } from "@festival/shared/limits";
import { invalidField } from "../../../errors";
import type { ImportRequest } from "../request";
import { isClashfinderText, readClashfinderText } from "./clashfinder";
import { readDelimited } from "./delimited";
import { readCalendar } from "./icalendar";
import type { ImportFile } from "./import-file";
import { readJson } from "./json";
import { isMusicBrainzDump, readMusicBrainzDump } from "./musicbrainz";
import { countLineBreaks, MAX_ROWS, type Reading, tooLarge, unreadableFile } from "./sheet";
import { readWorkbook } from "./workbook";

/** Formats that are not read, by their first bytes, with what to do instead. */
const OTHER_FORMATS: [signature: string, advice: string][] = [
  ["\xd0\xcf\x11\xe0", "This is an old or password-protected workbook. Save it as .xlsx or CSV."],
  ["\xfd7zXZ", "This is an archive. Unpack it, and import the file inside."],
  ["\x1f\x8b", "This is an archive. Unpack it, and import the file inside."],
  ["%PDF", "A PDF cannot be imported. Copy its table into a spreadsheet."],
];

/** Left around a table that was pasted from a chat or a README. */
const CODE_FENCE = /^```\w*$/gm;

/** A calendar spends several lines on each row. */
const MAX_LINES = 4 * MAX_ROWS;

async function firstChunk(file: ImportFile): Promise<Buffer> {
  for await (const chunk of file.open()) return chunk;
  return Buffer.alloc(0);
}

function decode(bytes: Buffer, encoding = "utf-8"): string {
  if (!normalizeEncoding(encoding)) throw invalidField("encoding", `"${encoding}" is not known`);
  const text = legacyHookDecode(bytes, encoding).replace(/\r\n?/g, "\n");
  // A stray NUL in a cell is tidied away later. At the start, it means that this is no such text.
  const brokenAt = text.slice(0, 20).includes("\0")
    ? 0
    : isUtf8(bytes)
      ? -1
      : text.indexOf("\uFFFD");
  if (brokenAt === -1) return text;
  throw unreadableFile(
    `Line ${countLineBreaks(text.slice(0, brokenAt)) + 1} is not ${encoding.toUpperCase()} text. ` +
      'Save the file as "CSV UTF-8", or name its encoding, as in --encoding windows-1252.',
  );
}

function readText(text: string, kind: ImportKind, map: Record<string, string>): Reading {
  const start = text.trimStart();
  if (!start) throw unreadableFile("The file is empty.");
  if (/^(?:\{\s*["}]|\[\s*[[\]{"])/.test(start)) return readJson(text, kind);
  if (countLineBreaks(text) > MAX_LINES) {
    throw tooLarge(`The file has over ${MAX_LINES.toLocaleString("en")} lines. Split it.`);
  }
  if (/^BEGIN:VCALENDAR/i.test(start)) return readCalendar(text, kind);
  if (isClashfinderText(text)) return readClashfinderText(text, kind);
  return readDelimited(text, kind, map);
}

/** Tells the format by the content, never by the file's name. */
export async function readFile(request: ImportRequest): Promise<Reading> {
  const { file, kind, encoding, map = {}, onProgress } = request;
  const head = await firstChunk(file);
  const signature = head.toString("latin1", 0, 8);
  const other = OTHER_FORMATS.find(([start]) => signature.startsWith(start));
  if (other) throw unreadableFile(other[1]);

  if (isMusicBrainzDump(head)) {
    if (kind !== "festivals") throw unreadableFile("Import a MusicBrainz dump as festivals.");
    return readMusicBrainzDump(file, (share) => onProgress?.("Reading", share));
  }
  if (file.sizeBytes > LIMITS.importBytes) {
    throw tooLarge(`The file is over ${LIMITS.importBytes / 2 ** 20} MB. Split it.`);
  }
  const bytes = Buffer.concat(await file.open().toArray());
  if (signature.startsWith("PK\x03\x04")) return readWorkbook(bytes);
  return readText(decode(bytes, encoding).replace(CODE_FENCE, ""), kind, map);
}
