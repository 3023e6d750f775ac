import { z } from "zod";
import { type KeyValueStorage, userKey } from "../../lib/storage";
import { storedValue } from "../../lib/stored-value";
import { takingTurns } from "../../offline/in-turn";
import type { PostDraft } from "../../offline/outbox/outbox";
import { emptyFolder, type LocalPhoto, type PhotoFolder } from "../../offline/photos/photo-folder";

const tag = z.object({ id: z.string(), name: z.string() }).nullable();
const photo = z.object({ name: z.string(), width: z.number(), height: z.number() });
const draftSchema = z.object({
  text: z.string(),
  festival: tag,
  stage: tag,
  photos: z.array(photo).default([]),
});

export interface StoredDraft {
  load(): Promise<PostDraft | undefined>;
  save(draft: Required<PostDraft>): Promise<void>;
  clear(): Promise<void>;
}

interface DraftOptions {
  userId: string;
  storage: KeyValueStorage;
  folder: PhotoFolder;
  newId(): string;
}

/** Holds the post being written, for the times when no question can be asked, as when the app is killed. */
export function storedDraft({ userId, storage, folder, newId }: DraftOptions): StoredDraft {
  const stored = storedValue(storage, userKey(userId, "post-draft"), draftSchema);
  const inTurn = takingTurns();
  const namesByUri = new Map<string, string>();

  async function keep({ uri, width, height }: LocalPhoto) {
    const name = namesByUri.get(uri) ?? newId();
    if (!namesByUri.has(uri)) await folder.put(name, uri);
    namesByUri.set(uri, name);
    return { name, width, height };
  }

  return {
    async load() {
      const draft = await stored.load();
      const photos: LocalPhoto[] = [];
      for (const { name, ...size } of draft?.photos ?? []) {
        const uri = await folder.uriOf(name);
        if (!uri) continue;
        namesByUri.set(uri, name);
        photos.push({ uri, ...size });
      }
      return draft && { ...draft, photos };
    },
    save: (draft) =>
      inTurn(async () => {
        // The words are kept even when there is no room for a photo.
        const kept = await Promise.all(draft.photos.map((each) => keep(each).catch(() => [])));
        const photos = kept.flat();
        await stored.save({ ...draft, photos });
        await emptyFolder(folder, (name) => photos.some((each) => each.name === name));
      }),
    clear: () => inTurn(() => stored.clear().then(() => emptyFolder(folder))),
  };
}
