import { createPost, type Post, uploadPhoto } from "@festival/shared/contract/posts";
import type { ApiClient } from "../../api/client";
import { RefusedError } from "../../api/errors";
import type { PhotoFolder } from "../photos/photo-folder";
import type { PostLetter, WaitingPhoto } from "./letters";

interface Sending {
  api: ApiClient;
  folder: PhotoFolder;
  saveProgress(letter: PostLetter): Promise<void>;
  /** The user has deleted it meanwhile. */
  isWithdrawn(): boolean;
}

const MISSING = { code: "not_found", message: "It is no longer on this device" };

async function upload({ api, folder }: Sending, photo: WaitingPhoto, label: string) {
  try {
    const file = await folder.uploadOf(photo.name);
    if (!file) throw new RefusedError(404, MISSING);
    return (await api.call(uploadPhoto, { body: { file } })).url;
  } catch (error) {
    if (!(error instanceof RefusedError)) throw error;
    const { status, code, message } = error;
    throw new RefusedError(status, { code, message: `${label} can't be posted. ${message}.` });
  }
}

/** Uploads what is not uploaded yet, then publishes. Null if the post has been deleted. */
export async function sendPost(letter: PostLetter, sending: Sending): Promise<Post | null> {
  const photos = [...letter.photos];
  for (const [at, photo] of letter.photos.entries()) {
    if (photo.url || sending.isWithdrawn()) continue;
    const label = photos.length > 1 ? `Photo ${at + 1}` : "The photo";
    photos[at] = { ...photo, url: await upload(sending, photo, label) };
    await sending.saveProgress({ ...letter, photos: [...photos] });
  }
  if (sending.isWithdrawn()) return null;

  const { id, text, festival, stage, createdAt } = letter;
  const photoUrls = photos.map(({ url }) => url!);
  const body = { id, text, photoUrls, festivalId: festival?.id, stageId: stage?.id, createdAt };
  try {
    const { deleted, ...post } = await sending.api.call(createPost, { body });
    return deleted ? null : post;
  } catch (error) {
    // The server sweeps uploads that no post has claimed, so an earlier attempt's may be gone.
    const wereSwept =
      error instanceof RefusedError &&
      error.field === "photoUrls" &&
      letter.photos.some(({ url }) => url);
    if (!wereSwept) throw error;
    return sendPost({ ...letter, photos: photos.map(({ url: _, ...photo }) => photo) }, sending);
  }
}
