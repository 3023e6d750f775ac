/** The start of some keys. */
export interface Branch {
  prefix: string;
  /** Keys that start with it; `MANY_KEYS` means that many or more. */
  size: number;
  /** The lowest rank among them. */
  rank: number;
  typos: number;
}

const MANY_KEYS = 65_535;

const ROOT = 0;
const NONE = -1;
const FIRST_CAPACITY = 1024;

// Keys are ASCII but for names of symbols. Two symbols that share a byte cost only a wasted read.
const byteAt = (text: string, at: number): number => {
  const code = text.charCodeAt(at);
  return code < 128 ? code : 128 + (code % 127);
};

function grown<Column extends Uint8Array | Uint16Array | Int32Array>(from: Column, to: Column) {
  to.set(from);
  return to;
}

/**
 * Which keys exist, and nothing about their owners. A node is a position in parallel typed arrays,
 * ten bytes in all, and its children lie side by side.
 */
export class KeyTrie {
  private letters = new Uint8Array(FIRST_CAPACITY);
  private sizes = new Uint16Array(FIRST_CAPACITY);
  private ranks = new Uint16Array(FIRST_CAPACITY);
  private childCounts = new Uint8Array(FIRST_CAPACITY);
  private firstChildren = new Int32Array(FIRST_CAPACITY);
  private used = 1;

  add(key: string, rank: number, copies: number): void {
    let node = ROOT;
    for (let at = 0; at < key.length; at++) {
      const letter = byteAt(key, at);
      const known = this.childOf(node, letter);
      node = known === NONE ? this.addChild(node, letter) : known;
      this.sizes[node] = Math.min(this.sizes[node]! + copies, MANY_KEYS);
      if (known === NONE || rank < this.ranks[node]!) this.ranks[node] = rank;
    }
  }

  branchAt(prefix: string): Branch | undefined {
    let node = ROOT;
    for (let at = 0; at < prefix.length && node !== NONE; at++) {
      node = this.childOf(node, byteAt(prefix, at));
    }
    return node === NONE ? undefined : this.describe(node, prefix, 0);
  }

  /** Every prefix within `allowed` typos of `typed`, but for those under another that is as close. */
  branchesNear(typed: string, allowed: number): Branch[] {
    const found = new Map<string, Branch>();
    const path = new Uint8Array(typed.length + allowed);

    const walk = (node: number, depth: number, at: number, typos: number): void => {
      for (; at < typed.length; at++, depth++) {
        const letter = byteAt(typed, at);
        if (typos < allowed) repair(node, depth, at, typos + 1);
        node = this.childOf(node, letter);
        if (node === NONE) return;
        path[depth] = letter;
      }
      const prefix = String.fromCharCode(...path.subarray(0, depth));
      if (typos < (found.get(prefix)?.typos ?? Infinity)) {
        found.set(prefix, this.describe(node, prefix, typos));
      }
    };

    // The same four repairs as `align`: a letter that is extra, wrong, missing or swapped.
    const repair = (node: number, depth: number, at: number, typos: number): void => {
      walk(node, depth, at + 1, typos);
      if (at + 1 === typed.length) return;
      const letter = byteAt(typed, at);
      const first = this.firstChildren[node]!;
      for (let child = first, end = first + this.childCounts[node]!; child < end; child++) {
        const other = this.letters[child]!;
        if (other === letter || other >= 128) continue;
        path[depth] = other;
        walk(child, depth + 1, at + 1, typos);
        walk(child, depth + 1, at, typos);
        const swapped = other === byteAt(typed, at + 1) ? this.childOf(child, letter) : NONE;
        if (swapped === NONE) continue;
        path[depth + 1] = letter;
        walk(swapped, depth + 2, at + 2, typos);
      }
    };

    walk(ROOT, 0, 0, 0);
    return outermost([...found.values()]);
  }

  private describe(node: number, prefix: string, typos: number): Branch {
    return { prefix, typos, size: this.sizes[node]!, rank: this.ranks[node]! };
  }

  private childOf(node: number, letter: number): number {
    const first = this.firstChildren[node]!;
    for (let child = first + this.childCounts[node]! - 1; child >= first; child--) {
      if (this.letters[child] === letter) return child;
    }
    return NONE;
  }

  private addChild(node: number, letter: number): number {
    const count = this.childCounts[node]!;
    // Children have room up to the next power of two, and then move to twice the room.
    if ((count & (count - 1)) === 0) {
      const from = this.firstChildren[node]!;
      const to = this.reserve(Math.max(1, 2 * count));
      if (count > 0) {
        const { letters, sizes, ranks, childCounts, firstChildren } = this;
        for (const column of [letters, sizes, ranks, childCounts, firstChildren]) {
          column.copyWithin(to, from, from + count);
        }
      }
      this.firstChildren[node] = to;
    }
    this.childCounts[node] = count + 1;
    const child = this.firstChildren[node]! + count;
    this.letters[child] = letter;
    return child;
  }

  private reserve(nodes: number): number {
    this.used += nodes;
    if (this.used > this.letters.length) {
      const capacity = 2 * this.used;
      this.letters = grown(this.letters, new Uint8Array(capacity));
      this.sizes = grown(this.sizes, new Uint16Array(capacity));
      this.ranks = grown(this.ranks, new Uint16Array(capacity));
      this.childCounts = grown(this.childCounts, new Uint8Array(capacity));
      this.firstChildren = grown(this.firstChildren, new Int32Array(capacity));
    }
    return this.used - nodes;
  }
}

function outermost(branches: Branch[]): Branch[] {
  const kept: Branch[] = [];
  for (const branch of branches.sort((a, b) => (a.prefix < b.prefix ? -1 : 1))) {
    const outer = kept.at(-1);
    const isCovered =
      outer && outer.typos <= branch.typos && branch.prefix.startsWith(outer.prefix);
    if (!isCovered) kept.push(branch);
  }
  return kept;
}
