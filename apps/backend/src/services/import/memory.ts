import { getHeapStatistics } from "node:v8";
import type { ImportKind } from "@festival/shared/contract/imports";
import { tooLarge } from "./readers/sheet";

const MB = 2 ** 20;
/** The program, the list of cities and a server's indexes. */
const RESERVED_BYTES = 200 * MB;
/** The peak of an import, with a margin. A set is taken to cost as much as an artist. */
const BYTES_A_ROW: Record<ImportKind, number> = { festivals: 5000, artists: 1700, timetable: 1700 };

/** An import holds all its rows, and a process that runs out of heap dies with every request in it. */
export function requireMemoryFor(kind: ImportKind, rows: number, artistsInLineups = 0): void {
  const neededBytes = rows * BYTES_A_ROW[kind] + artistsInLineups * BYTES_A_ROW.artists;
  // However small the heap, an everyday file is tried.
  const spareBytes = Math.max(getHeapStatistics().heap_size_limit - RESERVED_BYTES, 50 * MB);
  if (neededBytes <= spareBytes) return;
  const mostRows = Math.floor((rows * spareBytes) / neededBytes).toLocaleString("en");
  const heapMb = Math.ceil((neededBytes + RESERVED_BYTES) / MB / 100) * 100;
  throw tooLarge(
    `There is memory for ${mostRows} rows at a time. Split the file, or start the command and ` +
      `any server with NODE_OPTIONS=--max-old-space-size=${heapMb}.`,
  );
}
