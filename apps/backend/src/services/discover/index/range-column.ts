import { noRows, type Rows } from "./rows";

const BLOCK_ROWS = 32;

/**
 * A number for each row, and bounds for each block of rows. Rows are mostly in order of date, so for
 * a range of dates most blocks are wholly in or out.
 */
export class RangeColumn {
  readonly values: number[] = [];
  private readonly lows: number[] = [];
  private readonly highs: number[] = [];

  put(row: number, value: number): void {
    const block = Math.floor(row / BLOCK_ROWS);
    this.values[row] = value;
    this.lows[block] = Math.min(this.lows[block] ?? value, value);
    this.highs[block] = Math.max(this.highs[block] ?? value, value);
  }

  /** Both ends are included. NaN is in no range, and has its block read row by row. */
  rowsBetween(least: number, most: number): Rows {
    const { values, lows, highs } = this;
    const rows = noRows(values.length);
    for (let block = 0; block < lows.length; block++) {
      if (highs[block]! < least || lows[block]! > most) continue;
      const start = block * BLOCK_ROWS;
      const end = Math.min(start + BLOCK_ROWS, values.length);
      if (lows[block]! >= least && highs[block]! <= most) rows.addRange(start, end);
      else {
        for (let row = start; row < end; row++) {
          if (values[row]! >= least && values[row]! <= most) rows.add(row);
        }
      }
    }
    return rows;
  }
}
