import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { basename } from "node:path";
import { Readable } from "node:stream";
import { Refusal } from "../../../errors";

export interface ImportFile {
  name: string;
  sizeBytes: number;
  /** From the start each time. */
  open(): Readable;
}

export async function fileAt(path: string): Promise<ImportFile> {
  const found = await stat(path).catch(() => undefined);
  if (!found?.isFile()) throw new Refusal("not_found", `There is no file at ${path}`);
  return { name: basename(path), sizeBytes: found.size, open: () => createReadStream(path) };
}

export function fileOf(name: string, content: Uint8Array | string): ImportFile {
  const bytes = typeof content === "string" ? Buffer.from(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    open: () => Readable.from([bytes], { objectMode: false }),
  };
}
