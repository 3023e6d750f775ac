import type { UploadFile } from "../../api/client";

/** A JPEG that was just picked or drawn. Its `uri` may not outlive this run of the app. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

/** One person's JPEGs by name: files on a phone, IndexedDB on the web. */
export interface PhotoFolder {
  /** Stores a copy of what is at a `uri`, or the bytes themselves. */
  put(name: string, source: string | ArrayBuffer): Promise<void>;
  /** For an image view. Null when there is no such photo. */
  uriOf(name: string): Promise<string | null>;
  uploadOf(name: string): Promise<UploadFile | null>;
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}

/** `draft` and `waiting` hold the only copy of an unsent photo. `seen` can be fetched again. */
export type PhotoFolderKind = "draft" | "waiting" | "seen";

export async function emptyFolder(
  folder: PhotoFolder,
  isKept: (name: string) => boolean = () => false,
): Promise<void> {
  const names = (await folder.list()).filter((name) => !isKept(name));
  await Promise.all(names.map((name) => folder.remove(name)));
}
