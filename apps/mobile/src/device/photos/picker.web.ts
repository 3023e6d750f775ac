import { getDocumentAsync } from "expo-document-picker";
import type { LocalPhoto } from "../../offline/photos/photo-folder";
import {
  JPEG_QUALITY,
  type PhotoPicker,
  shrinkEach,
  shrunkSize,
  TooLargeError,
} from "./photo-picker";

/** Before shrinking, which brings any photo far under the server's limit. */
const LARGEST_FILE_MB = 50;

async function shrink(file: File): Promise<LocalPhoto> {
  if (file.size > LARGEST_FILE_MB * 1024 * 1024) {
    throw new TooLargeError(`is larger than ${LARGEST_FILE_MB} MB`);
  }
  const image = new Image();
  image.src = URL.createObjectURL(file);
  try {
    // Loading reads only the size; the pixels are decoded when they are drawn.
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror }));
    const { width, height } = shrunkSize(image);
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext("2d")!;
    // JPEG has no transparency, which would otherwise turn black.
    pen.fillStyle = "white";
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = "high";
    pen.drawImage(image, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), width, height };
  } finally {
    URL.revokeObjectURL(image.src);
  }
}

// The image picker's web version fails a whole selection for one file that is not an image.
export const photoPicker: PhotoPicker = {
  hasCamera: false,
  isDenied: async () => false,
  async pick(_source, limit) {
    const { assets } = await getDocumentAsync({
      type: "image/*",
      multiple: limit > 1,
      base64: false,
    });
    const files = (assets ?? []).flatMap(({ file }) => file ?? []);
    return shrinkEach(files, limit, (file) => file.name, shrink);
  },
  uploadOf: async ({ uri }) => (await fetch(uri)).blob(),
};
