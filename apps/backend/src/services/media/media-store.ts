import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** Files by name. Names are made by the server, never taken from a request. */
export interface MediaStore {
  save(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Buffer | undefined>;
  remove(name: string): Promise<void>;
}

export function folderMediaStore(folder: string): MediaStore {
  return {
    async save(name, bytes) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      // Renamed into place, so that a crash or a full disk never leaves half a photo.
      const partial = join(folder, `${randomUUID()}.partial`);
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, join(folder, name));
      } finally {
        await rm(partial, { force: true });
      }
    },
    read: (name) =>
      readFile(join(folder, name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return undefined;
        throw error;
      }),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
