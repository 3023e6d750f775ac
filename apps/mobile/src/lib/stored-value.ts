import { z } from "zod";
import { type KeyValueStorage, NotSavedError } from "./storage";

export interface StoredValue<Value> {
  /** Undefined when nothing readable is stored. */
  load(): Promise<Value | undefined>;
  /** Throws `NotSavedError`. */
  save(value: Value): Promise<void>;
  clear(): Promise<void>;
}

/** One small JSON value, stored with its format version. */
export function storedValue<Value>(
  storage: Omit<KeyValueStorage, "getAllKeys">,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const envelope = z.object({ version: z.literal(1), value: schema });
  return {
    load: () =>
      storage
        .getItem(key)
        .then((text) => (text === null ? undefined : envelope.parse(JSON.parse(text)).value))
        .catch(() => undefined),
    save: (value) =>
      storage.setItem(key, JSON.stringify({ version: 1, value })).catch((cause) => {
        throw new NotSavedError(cause);
      }),
    clear: () => storage.removeItem(key),
  };
}
