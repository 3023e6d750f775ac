import {
  createReply,
  deletePost,
  deleteReply,
  type Post,
  type Reply,
  setReaction,
} from "@festival/shared/contract/posts";
import { toIso } from "@festival/shared/time/zone";
import type { ApiClient } from "../../api/client";
import { isNotFound, isUnreachable, messageOf, RefusedError } from "../../api/errors";
import { type Observable, observable } from "../../lib/observable";
import { NotSavedError } from "../../lib/storage";
import type { LaneEntry } from "../lanes/lane";
import { emptyFolder, type LocalPhoto, type PhotoFolder } from "../photos/photo-folder";
import type { OfflineStore } from "../store";
import { isWholeLetter, type Letter, type PostLetter, type PostTags } from "./letters";
import { sendPost } from "./send-post";
import { NOTHING_UNSENT, type Unsent, unsentOf } from "./unsent";

export interface PostDraft extends Partial<PostTags> {
  text: string;
  photos?: readonly LocalPhoto[];
}

/** What the server has taken. Each is told before its letter leaves, so that nothing flickers. */
export interface Receipts {
  posted(post: Post, localUris: (string | null)[]): void | Promise<void>;
  postDeleted(postId: string): void;
  reacted(postId: string, reaction: Pick<Post, "reacted" | "reactionCount">): void;
  replied(reply: Reply): void;
  replyDeleted(postId: string, replyId: string): void;
}

/** Posts, reactions and replies. Each write resolves once it is stored, or throws `NotSavedError`. */
export interface Outbox {
  unsent: Observable<Unsent>;
  /** `replacing` is the id of a failed post that this one is an edit of. */
  post(draft: PostDraft, replacing?: string): Promise<void>;
  /** An unsent post as the composer takes it, less any photo that has gone from the device. */
  draftOf(postId: string): Promise<PostDraft | undefined>;
  /** Sent or not. */
  deletePost(postId: string): Promise<void>;
  retry(postId: string): Promise<void>;
  react(postId: string, reacted: boolean): Promise<void>;
  reply(postId: string, text: string): Promise<void>;
  deleteReply(postId: string, replyId: string): Promise<void>;
  /** For a photo of an unsent post. */
  photoUri(name: string): Promise<string | null>;
  /** Sends what is waiting, and says whether all of it went. */
  flush(): Promise<boolean>;
  load(): Promise<void>;
  /** Sends by itself, and counts as unsent changes, until the result is called. */
  start(): () => void;
  erase(): Promise<void>;
}

interface OutboxOptions {
  api: ApiClient;
  store: Pick<OfflineStore, "lanes" | "problems">;
  folder: PhotoFolder;
  receipts: Receipts;
  newId(): string;
}

export function createOutbox({ api, store, folder, receipts, newId }: OutboxOptions): Outbox {
  const unsent = observable(NOTHING_UNSENT);
  /** Why the first in line did not go, when the cause was not a lack of signal. */
  const setback = observable<{ id: string; message: string } | null>(null);
  let lastReactionMs = 0;

  const lane = store.lanes.create<Letter>({
    name: "outbox",
    isWhole: isWholeLetter,
    send: (entry) =>
      send(entry).catch((error) => {
        const isSetback = !(error instanceof RefusedError) && !isUnreachable(error);
        setback.set(isSetback ? { id: entry.id, message: messageOf(error) } : null);
        throw error;
      }),
    onRefused,
  });

  function show(): void {
    const sendingId = api.reachable.get() ? lane.sendingId.get() : null;
    unsent.set(unsentOf(lane.entries.get(), sendingId, setback.get()));
  }

  const entryOf = (id: string) =>
    lane.entries.get().find(({ payload }) => "id" in payload && payload.id === id);

  async function send({ id: entryId, payload: letter }: LaneEntry<Letter>): Promise<void> {
    if (letter.kind === "post") return publish(entryId, letter);
    const { postId } = letter;
    const params = { id: postId };
    switch (letter.kind) {
      case "reaction": {
        const body = { reacted: letter.reacted, updatedAt: letter.updatedAt };
        return receipts.reacted(postId, await api.call(setReaction, { params, body }));
      }
      case "reply": {
        const body = { id: letter.id, text: letter.text, createdAt: letter.createdAt };
        const { deleted, ...reply } = await api.call(createReply, { params, body });
        return deleted ? undefined : receipts.replied(reply);
      }
      case "delete-post":
        await api.call(deletePost, { params }).catch(unlessGone);
        return receipts.postDeleted(postId);
      case "delete-reply":
        await api.call(deleteReply, { params: { id: letter.replyId } }).catch(unlessGone);
        return receipts.replyDeleted(postId, letter.replyId);
    }
  }

  async function publish(entryId: string, letter: PostLetter): Promise<void> {
    const post = await sendPost(letter, {
      api,
      folder,
      saveProgress: (progressed) => lane.update(entryId, progressed),
      isWithdrawn: () => !entryOf(letter.id),
    });
    if (post) {
      const localUris = await Promise.all(letter.photos.map(({ name }) => folder.uriOf(name)));
      await receipts.posted(post, localUris);
    }
    await withdraw(letter.id);
  }

  async function onRefused({ payload: letter }: LaneEntry<Letter>, error: RefusedError) {
    if (letter.kind === "post") return "hold";
    if (letter.kind === "reply") {
      const reason = `${error.message}. You wrote: “${letter.text}”`;
      await store.problems.record({ title: "Your reply wasn't sent", reason });
    } else {
      store.problems.warn(error.message);
    }
    return "drop";
  }

  /** The letter goes first: a photo without a letter is harmless, and the reverse is not. */
  async function withdraw(id: string): Promise<void> {
    const entry = entryOf(id);
    if (!entry) return;
    await lane.remove(entry.id);
    if (entry.payload.kind === "post") await discardPhotos(entry.payload.photos);
  }

  const discardPhotos = (photos: readonly { name: string }[]) =>
    Promise.allSettled(photos.map(({ name }) => folder.remove(name)));

  /** One that was tried may have arrived though no answer came, so the server is told too. */
  async function erase(id: string, deletion: Letter): Promise<void> {
    const entry = entryOf(id);
    const awaitsUpload = entry?.payload.kind === "post" && entry.payload.photos.some((p) => !p.url);
    if (!entry?.failure && !awaitsUpload) await lane.add(deletion);
    await withdraw(id);
  }

  return {
    unsent,
    async post({ text, photos: picked = [], festival, stage }, replacing) {
      const photos = picked.map(({ width, height }) => ({ name: newId(), width, height }));
      try {
        for (const [at, { name }] of photos.entries()) await folder.put(name, picked[at]!.uri);
        await lane.add({
          kind: "post",
          id: newId(),
          text,
          photos,
          festival: festival ? { id: festival.id, name: festival.name } : null,
          stage: festival && stage ? { id: stage.id, name: stage.name } : null,
          createdAt: toIso(api.now()),
        });
      } catch (error) {
        await discardPhotos(photos);
        throw error instanceof NotSavedError ? error : new NotSavedError(error);
      }
      if (replacing) await erase(replacing, { kind: "delete-post", postId: replacing });
    },
    async draftOf(postId) {
      const letter = entryOf(postId)?.payload;
      if (letter?.kind !== "post") return undefined;
      const photos: LocalPhoto[] = [];
      for (const { name, width, height } of letter.photos) {
        const uri = await folder.uriOf(name);
        if (uri) photos.push({ uri, width, height });
      }
      return { text: letter.text, festival: letter.festival, stage: letter.stage, photos };
    },
    deletePost: (postId) => erase(postId, { kind: "delete-post", postId }),
    async retry(postId) {
      const entry = entryOf(postId);
      setback.set(null);
      if (entry) await lane.retry(entry.id);
    },
    async react(postId, reacted) {
      lastReactionMs = Math.max(api.now(), lastReactionMs + 1);
      const outdated = lane.entries
        .get()
        .filter(({ payload }) => payload.kind === "reaction" && payload.postId === postId);
      await lane.add({ kind: "reaction", postId, reacted, updatedAt: toIso(lastReactionMs) });
      for (const { id } of outdated) await lane.remove(id);
    },
    reply: (postId, text) =>
      lane.add({ kind: "reply", id: newId(), postId, text, createdAt: toIso(api.now()) }),
    deleteReply: (postId, replyId) => erase(replyId, { kind: "delete-reply", postId, replyId }),
    photoUri: folder.uriOf,
    flush: lane.flush,
    load: () => lane.load().then(show),
    start() {
      const sources = [lane.entries, lane.sendingId, setback, api.reachable];
      const stops = [...sources.map((source) => source.subscribe(show)), store.lanes.attach(lane)];
      show();
      return () => {
        for (const stop of stops) stop();
      };
    },
    erase: () => emptyFolder(folder),
  };
}

function unlessGone(error: unknown): void {
  if (!isNotFound(error)) throw error;
}
