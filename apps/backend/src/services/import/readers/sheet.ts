import { Refusal } from "../../../errors";
import type { ArtistIdentity } from "../../catalog/artist-identity";

export type BilledArtist = ArtistIdentity & { day?: string };

/** What a row can carry that does not fit in a cell. */
export interface RowExtras {
  lineup?: BilledArtist[];
  /** Shared by the editions of one festival. */
  seriesKey?: string;
}

export interface SheetRow {
  line: number;
  cells: string[];
  /** Why the reader could make nothing of it. */
  problem?: string;
  extras?: RowExtras;
}

/** Every format is read into this shape, so that one mapper and one set of rules serve them all. */
export interface Sheet {
  name?: string;
  /** Given by formats that name their fields; in a table it is looked for among the rows. */
  header?: string[];
  rows: SheetRow[];
}

export interface Reading {
  format: string;
  sheets: Sheet[];
  /** The zone of the file's clock times, when it states one. */
  timezone?: string;
  /** A credit to record in place of the file's name. */
  source?: string;
}

export const MAX_ROWS = 500_000;
export const MAX_COLUMNS = 500;
/** Rows times columns, empty cells included. */
export const MAX_CELLS = 10_000_000;

export const unreadableFile = (message: string): Refusal =>
  new Refusal("unsupported_file", message, { field: "file" });

export const tooLarge = (message: string): Refusal =>
  new Refusal("too_large", message, { field: "file" });

export const tooManyRows = (): Refusal =>
  tooLarge(`The file has over ${MAX_ROWS.toLocaleString("en")} rows. Split it.`);

export const tooManyCells = (): Refusal =>
  tooLarge(`The file has over ${MAX_CELLS.toLocaleString("en")} cells. Split it.`);

export const isBlank = (cells: readonly string[]): boolean => cells.every((cell) => !cell.trim());

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null && !Array.isArray(value);

export function countIn(text: string, part: string): number {
  let count = 0;
  for (let at = text.indexOf(part); at !== -1; at = text.indexOf(part, at + 1)) count++;
  return count;
}

export const countLineBreaks = (text: string): number => countIn(text, "\n");
