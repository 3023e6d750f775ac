import { getPhoto } from "@festival/shared/contract/posts";
import type { ApiClient } from "../../api/client";
import { takingTurns } from "../in-turn";
import { emptyFolder, type PhotoFolder } from "./photo-folder";

export type PhotoSize = "thumbnail" | "full";

/** The server's photos, fetched once with my token and then shown from the device. */
export interface SeenPhotos {
  /** The local uri, if this run of the app has already found it. */
  peek(url: string, size: PhotoSize): string | undefined;
  /** Null when it is neither stored nor within reach. Never throws. */
  find(url: string, size: PhotoSize): Promise<string | null>;
  /** Stores thumbnails one at a time, so that they are there without signal. */
  prefetch(urls: readonly string[]): void;
  /** Keeps a photo that I uploaded, so that it need not be fetched back. */
  adopt(url: string, localUri: string): Promise<void>;
  /** Removes every photo whose URL does not occur in `text`. */
  keepMentioned(text: string): Promise<void>;
  erase(): Promise<void>;
}

const ID = "[0-9a-f-]{36}";
const PHOTO_URL = new RegExp(`^/media/(${ID})(?:\\?|$)`);
const MENTIONS = new RegExp(`/media/(${ID})`, "g");

// Only the id is taken from a URL, so no URL can lead the token to another server.
const idIn = (url: string): string | undefined => PHOTO_URL.exec(url)?.[1];

export function createSeenPhotos(api: ApiClient, folder: PhotoFolder): SeenPhotos {
  const found = new Map<string, string>();
  const finding = new Map<string, Promise<string | null>>();
  const inTurn = takingTurns();
  let isErased = false;

  async function load(id: string, size: PhotoSize): Promise<string | null> {
    const name = `${id}.${size}`;
    let uri = await folder.uriOf(name);
    if (!uri) {
      const bytes = await api.call(getPhoto, { params: { id }, query: { size } });
      if (isErased) return null;
      await folder.put(name, bytes);
      uri = await folder.uriOf(name);
    }
    if (uri) found.set(name, uri);
    return uri;
  }

  async function find(url: string, size: PhotoSize): Promise<string | null> {
    const id = idIn(url);
    if (!id) return null;
    const name = `${id}.${size}`;
    if (!found.has(name) && !finding.has(name)) {
      const loading = load(id, size).catch(() => null);
      finding.set(name, loading);
      loading.then(() => finding.delete(name));
    }
    return found.get(name) ?? finding.get(name)!;
  }

  async function keepOnly(ids: ReadonlySet<string | undefined>): Promise<void> {
    const isKept = (name: string) => ids.has(name.split(".")[0]);
    for (const name of found.keys()) if (!isKept(name)) found.delete(name);
    await emptyFolder(folder, isKept);
  }

  return {
    peek: (url, size) => found.get(`${idIn(url)}.${size}`),
    find,
    prefetch(urls) {
      for (const url of urls) inTurn(async () => api.reachable.get() && find(url, "thumbnail"));
    },
    async adopt(url, localUri) {
      if (isErased) return;
      await folder.put(`${idIn(url)}.thumbnail`, localUri);
      await find(url, "thumbnail");
    },
    keepMentioned: (text) => keepOnly(new Set([...text.matchAll(MENTIONS)].map(([, id]) => id))),
    erase() {
      isErased = true;
      return keepOnly(new Set());
    },
  };
}
