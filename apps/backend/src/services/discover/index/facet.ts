import { noRows, type Rows } from "./rows";

/** A column in which each row has any number of values, kept both ways round. */
export class Facet {
  readonly values: string[] = [];
  private readonly codeByValue = new Map<string, number>();
  private readonly rowsByCode: number[][] = [];
  /** A row's codes are `codes[starts[row]]` up to `codes[starts[row + 1]]`. */
  private readonly starts: Uint32Array;
  private readonly codes: Uint32Array;

  /** No row may list a value twice. */
  constructor(valuesByRow: readonly (readonly string[])[]) {
    const codes: number[] = [];
    this.starts = new Uint32Array(valuesByRow.length + 1);
    for (const [row, values] of valuesByRow.entries()) {
      for (const value of values) {
        const code = this.codeByValue.get(value) ?? this.addValue(value);
        this.rowsByCode[code]!.push(row);
        codes.push(code);
      }
      this.starts[row + 1] = codes.length;
    }
    this.codes = Uint32Array.from(codes);
  }

  private addValue(value: string): number {
    this.codeByValue.set(value, this.values.length);
    this.rowsByCode.push([]);
    return this.values.push(value) - 1;
  }

  rowsWith(value: string): readonly number[] {
    return this.rowsByCode[this.codeByValue.get(value) ?? -1] ?? [];
  }

  rowsWithAny(values: readonly string[]): Rows {
    const rows = noRows(this.starts.length - 1);
    for (const value of new Set(values)) for (const row of this.rowsWith(value)) rows.add(row);
    return rows;
  }

  /** How many of these rows have each value. */
  tally(rows: Int32Array): Record<string, number> {
    const { starts, codes } = this;
    const counts = new Uint32Array(this.values.length);
    for (let step = 0; step < rows.length; step++) {
      const row = rows[step]!;
      for (let at = starts[row]!, end = starts[row + 1]!; at < end; at++) counts[codes[at]!]!++;
    }
    const tally: Record<string, number> = {};
    for (const [code, value] of this.values.entries())
      if (counts[code]) tally[value] = counts[code];
    return tally;
  }
}
