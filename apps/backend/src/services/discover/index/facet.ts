import { noRows, type Rows } from "./rows";

/** A column in which each row has any number of values, kept both ways round. */
export class Facet {
  readonly values: string[] = [];
  private readonly codeByValue = new Map<string, number>();
  private readonly rowsByCode: number[][] = [];
  /** A row's codes are `codes[starts[row]]` up to `codes[ends[row]]`. */
  private readonly starts: number[] = [];
  private readonly ends: number[] = [];
  private readonly codes: number[] = [];

  /** Gives a row, or the next new one, these values alone. None may be listed twice. */
  put(row: number, values: readonly string[]): void {
    const { starts, ends, codes, rowsByCode } = this;
    const held = row < starts.length ? codes.slice(starts[row], ends[row]) : [];
    const wanted = values.map((value) => this.codeByValue.get(value) ?? this.addValue(value));
    for (const code of held) {
      if (!wanted.includes(code)) rowsByCode[code]!.splice(rowsByCode[code]!.indexOf(row), 1);
    }
    let at = held.length > 0 && wanted.length <= held.length ? starts[row]! : codes.length;
    starts[row] = at;
    for (const code of wanted) {
      if (!held.includes(code)) rowsByCode[code]!.push(row);
      codes[at++] = code;
    }
    ends[row] = at;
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
    const rows = noRows(this.starts.length);
    for (const value of new Set(values)) for (const row of this.rowsWith(value)) rows.add(row);
    return rows;
  }

  /** How many of these rows have each value. */
  tally(rows: Int32Array): Record<string, number> {
    const { starts, ends, codes } = this;
    const counts = new Uint32Array(this.values.length);
    for (let step = 0; step < rows.length; step++) {
      const row = rows[step]!;
      for (let at = starts[row]!, end = ends[row]!; at < end; at++) counts[codes[at]!]!++;
    }
    const tally: Record<string, number> = {};
    for (const [code, value] of this.values.entries())
      if (counts[code]) tally[value] = counts[code];
    return tally;
  }
}
