import { randomUUID } from "node:crypto";
import {
  access,
  constants,
  mkdir,
  opendir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { join } from "node:path";

/** Files by name. Names are made by the server, never taken from a request. */
export interface MediaStore {
  save(name: string, bytes: Uint8Array): Promise<void>;
  has(name: string): Promise<boolean>;
  read(name: string): Promise<Buffer | undefined>;
  remove(name: string): Promise<void>;
  /** Removes what a killed server was saving. A recent file may be another server's. */
  removeUnfinished(beforeMs: number): Promise<void>;
}

const UNFINISHED = ".partial";

function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

const makeFolder = (folder: string) => mkdir(folder, { recursive: true, mode: 0o700 });

/** Throws unless photos can be saved there. */
export async function prepareMediaFolder(folder: string): Promise<void> {
  await makeFolder(folder);
  await access(folder, constants.W_OK);
}

export function folderMediaStore(folder: string): MediaStore {
  return {
    async save(name, bytes) {
      await makeFolder(folder);
      // Renamed into place, so that a crash or a full disk never leaves half a photo.
      const partial = join(folder, randomUUID() + UNFINISHED);
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, join(folder, name));
      } finally {
        await rm(partial, { force: true });
      }
    },
    has: async (name) => Boolean(await stat(join(folder, name)).catch(unlessMissing)),
    read: (name) => readFile(join(folder, name)).catch(unlessMissing),
    remove: (name) => rm(join(folder, name), { force: true }),
    async removeUnfinished(beforeMs) {
      const entries = await opendir(folder, { bufferSize: 1024 }).catch(unlessMissing);
      for await (const { name } of entries ?? []) {
        if (!name.endsWith(UNFINISHED)) continue;
        const found = await stat(join(folder, name)).catch(unlessMissing);
        if (found && found.mtimeMs < beforeMs) await rm(join(folder, name), { force: true });
      }
    },
  };
}
