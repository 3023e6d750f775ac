import { NotSavedError, userKey } from "../../lib/storage";
import type { FileStore } from "./file-store";

/** Raise it when a stored shape changes, and teach `read` to upgrade the older ones. */
const FORMAT_VERSION = 1;

/** An unreadable document may be fine another time, or for a later release, so it is left alone. */
export type Stored<Data> =
  { state: "whole"; data: Data } | { state: "missing" | "damaged" | "unreadable" };

/** One person's stored data, as versioned JSON. */
export interface Documents {
  read<Data>(name: string, isWhole: (data: Data) => unknown): Promise<Stored<Data>>;
  /** Gives the length written. Throws `NotSavedError`. */
  write(name: string, data: unknown): Promise<number>;
  remove(name: string): Promise<void>;
  /** The names inside a folder, without the folder's. */
  list(folder: string): Promise<string[]>;
  /** Tells when another browser tab changes a document whose name starts with `prefix`. */
  watch(prefix: string, listener: () => void): () => void;
  /** Removes everything, and ignores the writes of work that is still under way. */
  erase(): Promise<void>;
}

export function createDocuments(files: FileStore, userId: string): Documents {
  const pathOf = (name: string): string => userKey(userId, name);
  let isErased = false;

  return {
    async read(name, isWhole) {
      const text = await files.read(pathOf(name)).catch(() => undefined);
      if (text === undefined) return { state: "unreadable" };
      if (text === null) return { state: "missing" };
      try {
        const { version, data } = JSON.parse(text);
        if (version > FORMAT_VERSION) return { state: "unreadable" };
        if (version === FORMAT_VERSION && isWhole(data)) return { state: "whole", data };
      } catch {}
      return { state: "damaged" };
    },
    async write(name, data) {
      if (isErased) return 0;
      const text = JSON.stringify({ version: FORMAT_VERSION, data });
      await files.write(pathOf(name), text).catch((cause) => {
        throw new NotSavedError(cause);
      });
      if (isErased) await files.remove(pathOf(name));
      return text.length;
    },
    remove: (name) => files.remove(pathOf(name)),
    async list(folder) {
      const prefix = pathOf(`${folder}/`);
      return (await files.list(prefix)).map((path) => path.slice(prefix.length));
    },
    watch: (prefix, listener) =>
      files.watch?.((path) => path.startsWith(pathOf(prefix)) && listener()) ?? (() => {}),
    async erase() {
      isErased = true;
      await Promise.all((await files.list(pathOf(""))).map((path) => files.remove(path)));
    },
  };
}
