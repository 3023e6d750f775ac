import { describe, expect, it } from "vitest";
import { asUpload, picture } from "../../apps/backend/src/testing/social";
import { uploadPhoto } from "../../packages/shared/src/contract/posts";
import { LIMITS } from "../../packages/shared/src/limits";
import { noisyPhoto } from "../faults/support/inputs";
import { cappedServer, refusal } from "./support/capped-server";
import { blackPng } from "./support/hostile-files";

const server = cappedServer("postgres", 256);
const upload = (bytes: Buffer) => server.editor.send(uploadPhoto, asUpload(bytes));
const jpegOfBytes = async (bytes: number) => Buffer.concat([await noisyPhoto(3000)], bytes);

/** A GIF's size is only what its header says. */
async function gifOf(edge: number): Promise<Buffer> {
  const gif = await picture(1, 1).gif().toBuffer();
  const frameAt = gif.indexOf(Buffer.from([0x2c, 0, 0, 0, 0, 1, 0, 1, 0]));
  for (const at of [1, 3]) gif.writeUInt16LE(edge - 1, frameAt + at);
  return gif;
}

describe("refused", () => {
  it.each([
    ["a byte over 10 MB", () => jpegOfBytes(LIMITS.photoBytes + 1), /10 MB/],
    ["a tiny PNG just over 100 megapixels", () => blackPng(10_001, 10_000), /100 megapixels/],
    ["a tiny PNG of 2,500 megapixels", () => blackPng(50_000, 50_000), /100 megapixels/],
    ["a PNG a million pixels wide", () => blackPng(1e6, 100, { isDeep: true }), /pixels/],
    [
      "an interlaced PNG of 800 MB unpacked",
      () => blackPng(10_000, 10_000, { isDeep: true, isInterlaced: true }),
      /JPEG/,
    ],
  ])("%s", async (_, make, message) => {
    const bytes = await make();
    expect(await server.within(100, () => upload(bytes))).toMatchObject(refusal(413, message));
  });
});

describe("taken", () => {
  it.each([
    ["10 MB", () => jpegOfBytes(LIMITS.photoBytes)],
    ["a PNG of 100 megapixels", () => blackPng(10_000, 10_000)],
    ["a 16-bit PNG of 100 megapixels", () => blackPng(10_000, 10_000, { isDeep: true })],
    [
      "a JPEG of 100 megapixels",
      () => picture(10_000, 10_000).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
    [
      "a progressive JPEG of 100 megapixels",
      () => picture(10_000, 10_000).jpeg({ progressive: true }).toBuffer(),
    ],
  ])("%s", async (_, make) => {
    const bytes = await make();
    expect((await server.within(500, () => upload(bytes))).status).toBe(201);
  });

  it("four tiny GIFs of 100 megapixels at once", async () => {
    const gifs = await Promise.all([0, 1, 2, 3].map((less) => gifOf(10_000 - less)));
    const answers = await server.within(700, () => Promise.all(gifs.map(upload)));
    expect(answers.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  });
});
