import { open, readdir } from "node:fs/promises";

export const namesIn = (folder: string): Promise<string[]> =>
  readdir(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code === "ENOENT") return [];
    throw error;
  });

export const isPhotoName = (name: string): boolean => /^[0-9a-f-]{36}-[a-z]+\.jpg$/.test(name);

/** Whatever else is in the folder is not ours to copy or delete. */
export const photosIn = async (folder: string): Promise<string[]> =>
  (await namesIn(folder)).filter(isPhotoName);

/** Makes a rename outlast a power cut. Windows cannot sync a folder. */
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
