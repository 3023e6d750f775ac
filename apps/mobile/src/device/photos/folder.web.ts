import { createStore, del, get, keys, set } from "idb-keyval";
import type { PhotoFolder, PhotoFolderKind } from "../../offline/photos/photo-folder";

const database = createStore("festival-photos", "photos");

export function openPhotoFolder(userId: string, kind: PhotoFolderKind): PhotoFolder {
  const prefix = `${userId}/${kind}/`;
  const objectUrls = new Map<string, string>();

  async function blobOf(name: string): Promise<Blob | null> {
    const bytes = await get<ArrayBuffer>(prefix + name, database);
    return bytes ? new Blob([bytes], { type: "image/jpeg" }) : null;
  }

  return {
    async put(name, source) {
      const bytes = typeof source === "string" ? await (await fetch(source)).arrayBuffer() : source;
      await set(prefix + name, bytes, database);
    },
    async uriOf(name) {
      const blob = objectUrls.has(name) ? null : await blobOf(name);
      if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
      return objectUrls.get(name) ?? null;
    },
    uploadOf: blobOf,
    async remove(name) {
      await del(prefix + name, database);
      URL.revokeObjectURL(objectUrls.get(name) ?? "");
      objectUrls.delete(name);
    },
    list: async () =>
      (await keys<string>(database))
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
