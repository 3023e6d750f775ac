import { createBackoff } from "../../api/backoff";
import { RefusedError } from "../../api/errors";
import { type Observable, observable } from "../../lib/observable";
import { coalescing } from "../in-turn";
import type { Documents } from "../storage/documents";
import { createJournal } from "../storage/journal";

export interface LaneEntry<Payload> {
  id: string;
  payload: Payload;
  /** Why the server refused it, while it is held for the user to retry or remove. */
  failure: string | null;
}

export interface LaneOptions<Payload> {
  name: string;
  isWhole(payload: Payload): unknown;
  /** Must be safe to repeat. Any error but a `RefusedError` keeps the entry first in line. */
  send(entry: LaneEntry<Payload>): Promise<void>;
  /** A held entry stays, with its `failure`, and lets those behind it pass. */
  onRefused(entry: LaneEntry<Payload>, error: RefusedError): Promise<"drop" | "hold">;
}

/** Writes that wait on the device, and leave one at a time in the order they were made. */
export interface Lane<Payload> {
  entries: Observable<readonly LaneEntry<Payload>[]>;
  sendingId: Observable<string | null>;
  /** Resolves once they are stored, and starts sending. Throws `NotSavedError`. */
  add(...payloads: Payload[]): Promise<void>;
  /** Stores progress, such as a photo that has been uploaded. */
  update(id: string, payload: Payload): Promise<void>;
  retry(id: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** Sends what is waiting, and says whether all of it went. Never throws. */
  flush(): Promise<boolean>;
  load(): Promise<void>;
  /** Allows sending, until the result is called. */
  start(): () => void;
}

export interface LaneContext {
  documents: Documents;
  now(): number;
  newId(): string;
  onDamaged(count: number): Promise<void>;
}

export function createLane<Payload>(
  { documents, now, newId, onDamaged }: LaneContext,
  { name, isWhole, send, onRefused }: LaneOptions<Payload>,
): Lane<Payload> {
  const folder = `lanes/${name}`;
  const journal = createJournal<Omit<LaneEntry<Payload>, "id">>({
    documents,
    folder,
    isWhole: (entry) => isWhole(entry.payload),
    now,
    newId,
  });
  const sendingId = observable<string | null>(null);
  const backoff = createBackoff(() => flush());
  const nextInLine = () => journal.entries.get().find((entry) => entry.failure === null);
  let isStarted = false;

  async function deliver(entry: LaneEntry<Payload>): Promise<void> {
    try {
      await send(entry);
    } catch (error) {
      if (!(error instanceof RefusedError)) throw error;
      if ((await onRefused(entry, error)) === "hold") {
        return journal.change(entry.id, { failure: error.message });
      }
    }
    await journal.remove(entry.id);
  }

  const flush = coalescing(async () => {
    backoff.cancel();
    try {
      for (let entry = nextInLine(); entry && isStarted; entry = nextInLine()) {
        sendingId.set(entry.id);
        await deliver(entry);
        backoff.reset();
      }
    } catch (error) {
      if (isStarted) backoff.retryLater(error);
    }
    sendingId.set(null);
    return !nextInLine();
  });

  async function load(): Promise<void> {
    const damaged = await journal.load();
    if (damaged > 0) await onDamaged(damaged);
  }

  return {
    entries: journal.entries,
    sendingId,
    add: (...payloads) =>
      journal.add(payloads.map((payload) => ({ payload, failure: null }))).finally(() => {
        flush();
      }),
    update: (id, payload) => journal.change(id, { payload }),
    async retry(id) {
      await journal.change(id, { failure: null });
      flush();
    },
    remove: journal.remove,
    flush,
    load,
    start() {
      isStarted = true;
      const stopWatching = documents.watch(`${folder}/`, load);
      return () => {
        isStarted = false;
        backoff.reset();
        stopWatching();
      };
    },
  };
}
