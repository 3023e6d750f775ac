import { setImmediate } from "node:timers/promises";
import type { ImportReport } from "@festival/shared/contract/imports";
import type { ImportRequest } from "./request";

export interface Position {
  line: number;
  sheet?: string;
}

/** Thrown while reading a row, to skip it. The message follows the row's name in the report. */
export class RowProblem extends Error {}

/** Thrown when the file as a whole cannot be imported, but its columns can still be shown. */
export class FileProblem extends Error {}

const ROWS_BETWEEN_PAUSES = 2000;

export const quote = (text: string): string =>
  `"${text.length > 60 ? `${text.slice(0, 59)}…` : text}"`;

export const countOf = (count: number, noun: string): string =>
  `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;

/** What an import has found so far. */
export class Findings {
  readonly changes: ImportReport["changes"] = [];
  readonly skipped: ImportReport["skipped"] = [];
  readonly warnings: ImportReport["warnings"] = [];
  readonly notes: string[] = [];
  unchanged = 0;
  /** Skipped rows that may have said something which no other row does. */
  unreadable = 0;

  constructor(private readonly onProgress: ImportRequest["onProgress"]) {}

  skip({ line, sheet }: Position, reason: string): void {
    this.unreadable++;
    this.skipped.push({ line, sheet, reason });
  }

  skipRepeat({ line, sheet }: Position, name: string, first: Position): void {
    const where = first.sheet === sheet ? "" : ` of ${first.sheet}`;
    this.skipped.push({ line, sheet, reason: `${quote(name)} repeats line ${first.line}${where}` });
  }

  warn({ line, sheet }: Position, reason: string): void {
    this.warnings.push({ line, sheet, reason });
  }

  /** Reads each row, skipping those with a RowProblem. Pauses so that a server keeps answering. */
  async readEach<Row extends Position, Result>(
    rows: readonly Row[],
    nameOf: (row: Row) => string | undefined,
    read: (row: Row) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const [at, row] of rows.entries()) {
      if (at % ROWS_BETWEEN_PAUSES === 0) {
        this.onProgress?.("Checking", at / rows.length);
        await setImmediate();
      }
      try {
        results.push(read(row));
      } catch (error) {
        if (!(error instanceof RowProblem)) throw error;
        const name = nameOf(row);
        this.skip(row, `${name ? quote(name) : "The row"} ${error.message}`);
      }
    }
    return results;
  }
}
