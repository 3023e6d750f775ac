import type { FileStore } from "../storage/file-store";

/** Storage in memory. Several stores on one of these behave like tabs of one browser. */
export function createMemoryFiles(contents = new Map<string, string>()) {
  const watchers = new Set<{ tab: object; listener(name: string): void }>();
  const limits = { totalLength: Number.POSITIVE_INFINITY };
  const usedLength = () => [...contents.values()].reduce((sum, text) => sum + text.length, 0);

  function openTab(): FileStore {
    const tellOthers = (name: string) => {
      for (const watcher of watchers) if (watcher.tab !== tab) watcher.listener(name);
    };
    const tab: FileStore = {
      read: async (name) => contents.get(name) ?? null,
      async write(name, text) {
        const growth = text.length - (contents.get(name)?.length ?? 0);
        if (usedLength() + growth > limits.totalLength) throw new Error("No space left on device");
        contents.set(name, text);
        tellOthers(name);
      },
      async remove(name) {
        if (contents.delete(name)) tellOthers(name);
      },
      list: async (prefix) => [...contents.keys()].filter((name) => name.startsWith(prefix)),
      watch(listener) {
        const watcher = { tab, listener };
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    };
    return tab;
  }

  return { ...openTab(), contents, limits, usedLength, openTab };
}
