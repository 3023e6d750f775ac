import { LIMITS } from "@festival/shared/limits";
import type { UploadFile } from "../../api/client";
import type { LocalPhoto } from "../../offline/photos/photo-folder";

export type PhotoSource = "library" | "camera";

export interface Picked {
  /** Shrunk, as JPEG. None when the user cancelled. */
  photos: LocalPhoto[];
  /** One sentence for each file that could not be used. */
  refusals: string[];
}

/** The system's photo picker, or a browser's file chooser. */
export interface PhotoPicker {
  hasCamera: boolean;
  /** Whether the user has refused access to their photos for good. Asks nothing. */
  isDenied(): Promise<boolean>;
  pick(source: PhotoSource, limit: number): Promise<Picked | "denied">;
  /** For a direct call to `uploadPhoto`, as for a profile photo. */
  uploadOf(photo: LocalPhoto): Promise<UploadFile>;
}

export const JPEG_QUALITY = 0.8;
const LONGEST_EDGE_PIXELS = 1600;

type Size = Pick<LocalPhoto, "width" | "height">;

export class TooLargeError extends Error {}

/** The size to shrink to. Throws for a photo that is too large to open safely. */
export function shrunkSize({ width, height }: Size): Size {
  if (width * height > LIMITS.photoPixels) {
    throw new TooLargeError(`is larger than ${LIMITS.photoPixels / 1e6} megapixels`);
  }
  const scale = Math.min(1, LONGEST_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** One at a time, since each is held in memory at full size. A bad file costs only itself. */
export async function shrinkEach<File>(
  files: readonly File[],
  limit: number,
  nameOf: (file: File) => string | null | undefined,
  shrink: (file: File) => Promise<LocalPhoto>,
): Promise<Picked> {
  const picked: Picked = { photos: [], refusals: [] };
  for (const file of files) {
    if (picked.photos.length === limit) {
      picked.refusals.push(`There was room for only ${limit} of those photos.`);
      break;
    }
    try {
      picked.photos.push(await shrink(file));
    } catch (error) {
      const name = nameOf(file);
      const fault = error instanceof TooLargeError ? error.message : "isn't a readable photo";
      picked.refusals.push(`${name ? `“${name}”` : "That file"} ${fault}.`);
    }
  }
  return picked;
}
