import { LIMITS } from "@festival/shared/limits";
import { encode as blurhashOf } from "blurhash";
import pLimit from "p-limit";
import sharp, { type Metadata, type Sharp } from "sharp";
import { Refusal } from "../../errors";

export interface EncodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
  placeholder: string;
}

const EDGE_PIXELS = { full: 2048, thumbnail: 720, placeholder: 24 };

/** A JPEG's own limit. Whole rows are held while a picture is scaled down. */
const LONGEST_EDGE_PIXELS = 65_535;
const MOST_HELD_BYTES = 4 * LIMITS.photoPixels;
const LIGHT_BYTES = 64 * 2 ** 20;

// No upload is read twice, and the cache would keep its pixels.
sharp.cache(false);

// Only the decoders that photos need ever see an upload; SVG, for one, is a whole language.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["Jpeg", "Png", "Webp", "Nsgif", "Heif"].map((name) => `VipsForeignLoad${name}Buffer`),
});

function refuseAsUnreadable(): never {
  const message = "This file is not a readable JPEG, PNG, WebP, AVIF or GIF photo";
  throw new Refusal("unsupported_file", message, { field: "file" });
}

const tooLarge = (limit: string): Refusal =>
  new Refusal("too_large", `This photo is larger than ${limit}`, { field: "file" });

const within = (image: Sharp, edge: number): Sharp =>
  image.resize(edge, edge, { fit: "inside", withoutEnlargement: true });

/** Most JPEGs and PNGs pass through a few rows at a time. The rest are unpacked whole. */
function heldBytesOf({ format, isProgressive, width, height, depth }: Metadata): number {
  if ((format === "jpeg" || format === "png") && !isProgressive) return 0;
  return width * height * (depth === "ushort" ? 8 : 4);
}

function checkSize(metadata: Metadata): void {
  const { width, height } = metadata;
  if (width * height > LIMITS.photoPixels) throw tooLarge(`${LIMITS.photoPixels / 1e6} megapixels`);
  if (Math.max(width, height) > LONGEST_EDGE_PIXELS) {
    throw tooLarge(`${LONGEST_EDGE_PIXELS.toLocaleString("en")} pixels on a side`);
  }
  if (heldBytesOf(metadata) > MOST_HELD_BYTES) {
    throw tooLarge(`${MOST_HELD_BYTES / 1e6} MB when unpacked. Save it as a JPEG`);
  }
}

async function reencode(image: Sharp): Promise<EncodedPhoto> {
  const { data, info } = await within(image, EDGE_PIXELS.full)
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsUnreadable);
  const { width, height } = info;
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels: 3 } });
  const full = await pixels().jpeg({ quality: 82 }).toBuffer();
  const thumbnail = await within(pixels(), EDGE_PIXELS.thumbnail).jpeg({ quality: 76 }).toBuffer();
  const tiny = await within(pixels(), EDGE_PIXELS.placeholder)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const tinyPixels = new Uint8ClampedArray(tiny.data);
  const placeholder = blurhashOf(tinyPixels, tiny.info.width, tiny.info.height, 4, 3);
  return { full, thumbnail, width, height, placeholder };
}

// Each photo at work holds one of Node's four threads, which token checks and gzip also need.
const lightLane = pLimit(2);
// A file of a few bytes can take hundreds of megabytes to unpack.
const heavyLane = pLimit(1);

/** Made again from the pixels alone, so that no location or other metadata survives. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  // The limit on the request leaves room for the form around the file.
  if (bytes.length > LIMITS.photoBytes) throw tooLarge(`${LIMITS.photoBytes / 2 ** 20} MB`);
  if (bytes.length === 0) refuseAsUnreadable();
  // Cameras write many harmless oddities, so only real damage is refused.
  const image = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const metadata = await image.metadata().catch(refuseAsUnreadable);
  checkSize(metadata);
  const lane = heldBytesOf(metadata) > LIGHT_BYTES ? heavyLane : lightLane;
  return lane(() => reencode(image));
}
