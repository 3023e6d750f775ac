import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFolder, PhotoFolderKind } from "../../offline/photos/photo-folder";

const EXTENSION = ".jpg";

export function openPhotoFolder(userId: string, kind: PhotoFolderKind): PhotoFolder {
  // The system may purge the cache folder, which is also where the picker leaves its files.
  const root = kind === "seen" ? Paths.cache : Paths.document;
  const folder = new Directory(root, "photos", userId, kind);
  const fileOf = (name: string): File => new File(folder, name + EXTENSION);

  async function uriOf(name: string): Promise<string | null> {
    const file = fileOf(name);
    return file.exists ? file.uri : null;
  }

  return {
    async put(name, source) {
      folder.create({ idempotent: true, intermediates: true });
      // A photo gets its name only once it is whole.
      const draft = fileOf(`draft-${name}`);
      try {
        if (typeof source === "string") await new File(source).copy(draft, { overwrite: true });
        else draft.write(new Uint8Array(source));
      } catch (error) {
        // Half a photo would hold on to the last of the space.
        if (draft.exists) draft.delete();
        throw error;
      }
      await draft.move(fileOf(name), { overwrite: true });
    },
    uriOf,
    async uploadOf(name) {
      const uri = await uriOf(name);
      return uri ? { uri, name: name + EXTENSION, type: "image/jpeg" } : null;
    },
    async remove(name) {
      const file = fileOf(name);
      if (file.exists) file.delete();
    },
    list: async () =>
      (folder.exists ? folder.list() : []).map((file) => file.name.slice(0, -EXTENSION.length)),
  };
}
