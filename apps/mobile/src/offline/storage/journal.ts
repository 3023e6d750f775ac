import { type Observable, observable } from "../../lib/observable";
import { takingTurns } from "../in-turn";
import type { Documents } from "./documents";

export type Filed<Value> = Value & { id: string };

/**
 * An ordered list with one document for each entry. So two browser tabs never overwrite each
 * other's entries, and a damaged file costs one entry.
 */
export interface Journal<Value> {
  entries: Observable<readonly Filed<Value>[]>;
  /** Reads the stored entries, and gives the number that were damaged. */
  load(): Promise<number>;
  /** Entries appear once they are stored. Throws `NotSavedError`. */
  add(values: readonly Value[]): Promise<void>;
  /** For what can be worked out again: with storage full, it lasts only until the next load. */
  change(id: string, change: Partial<Value>): Promise<void>;
  remove(id: string): Promise<void>;
}

interface JournalOptions<Value> {
  documents: Documents;
  folder: string;
  isWhole(value: Value): unknown;
  now(): number;
  newId(): string;
}

const POSITION_DIGITS = 15;

export function createJournal<Value extends object>(
  options: JournalOptions<Value>,
): Journal<Value> {
  const { documents, folder, isWhole, now, newId } = options;
  const entries = observable<readonly Filed<Value>[]>([]);
  const inTurn = takingTurns();
  const nameOf = (id: string): string => `${folder}/${id}`;

  async function load(): Promise<number> {
    const ids = (await documents.list(folder)).sort();
    const stored = await Promise.all(ids.map((id) => documents.read(nameOf(id), isWhole)));
    entries.set(
      stored.flatMap((each, at) => (each.state === "whole" ? { ...each.data, id: ids[at]! } : [])),
    );
    const damaged = ids.filter((_, at) => stored[at]!.state === "damaged");
    await Promise.all(damaged.map((id) => documents.remove(nameOf(id))));
    return damaged.length;
  }

  async function add(values: readonly Value[]): Promise<void> {
    // Ids sort in the order of adding, even if the clock has gone back.
    const lastPosition = Number(entries.get().at(-1)?.id.slice(0, POSITION_DIGITS) ?? 0);
    const first = Math.max(Math.floor(now()), lastPosition + 1);
    const results = await Promise.allSettled(
      values.map(async (value, at) => {
        const id = `${String(first + at).padStart(POSITION_DIGITS, "0")}-${newId().slice(0, 8)}`;
        await documents.write(nameOf(id), value);
        return { ...value, id };
      }),
    );
    const saved = results.flatMap((result) =>
      result.status === "fulfilled" ? [result.value] : [],
    );
    entries.set([...entries.get(), ...saved]);
    for (const result of results) if (result.status === "rejected") throw result.reason;
  }

  async function change(id: string, fields: Partial<Value>): Promise<void> {
    const entry = entries.get().find((each) => each.id === id);
    if (!entry) return;
    const changed = { ...entry, ...fields };
    await documents.write(nameOf(id), changed).catch(() => {});
    entries.set(entries.get().map((each) => (each === entry ? changed : each)));
  }

  async function remove(id: string): Promise<void> {
    await documents.remove(nameOf(id));
    entries.set(entries.get().filter((each) => each.id !== id));
  }

  return {
    entries,
    load: () => inTurn(load),
    add: (values) => inTurn(() => add(values)),
    change: (id, fields) => inTurn(() => change(id, fields)),
    remove: (id) => inTurn(() => remove(id)),
  };
}
