import type { KeyValueStorage } from "../lib/storage";

const ENTRY_LIMIT_BYTES = 2_000_000;

/** AsyncStorage as Android has it, which cannot hold an entry over 2 MB. */
export function phoneStorage(): KeyValueStorage {
  const entries = new Map<string, string>();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      if (Buffer.byteLength(value) > ENTRY_LIMIT_BYTES) throw new Error("Row too big");
      entries.set(key, value);
    },
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}
