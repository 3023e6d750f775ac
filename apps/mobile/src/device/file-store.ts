import { Directory, File, Paths } from "expo-file-system";
import type { FileStore } from "../offline/storage/file-store";

// The system may purge the cache folder, and these files can hold the only copy of an edit.
const folder = (): Directory => new Directory(Paths.document, "offline");

// Moving onto a file deletes it first, so a replacement takes two steps. A draft may be cut short;
// a file that is marked ready is whole, and whoever finds one finishes the move.
const DRAFT = ".draft";
const READY = ".ready";

const fileOf = (name: string, suffix = ""): File =>
  new File(folder(), name.replaceAll("/", "~") + suffix);

function finishMove(name: string): File {
  const ready = fileOf(name, READY);
  if (ready.exists) ready.moveSync(fileOf(name), { overwrite: true });
  return fileOf(name);
}

function discard(file: File): void {
  if (file.exists) file.delete();
}

export const fileStore: FileStore = {
  async read(name) {
    const file = finishMove(name);
    return file.exists ? file.text() : null;
  },
  async write(name, text) {
    folder().create({ idempotent: true });
    finishMove(name);
    try {
      const draft = fileOf(name, DRAFT);
      draft.write(text);
      draft.moveSync(fileOf(name, READY));
    } finally {
      discard(fileOf(name, DRAFT));
    }
    finishMove(name);
  },
  async remove(name) {
    for (const suffix of [DRAFT, READY, ""]) discard(fileOf(name, suffix));
  },
  async list(prefix) {
    const names = (folder().exists ? folder().list() : []).map((file) =>
      file.name.replace(/\.(draft|ready)$/, "").replaceAll("~", "/"),
    );
    return [...new Set(names)].filter((name) => name.startsWith(prefix));
  },
};
