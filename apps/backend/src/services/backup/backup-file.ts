// A backup is a gzipped tar: `manifest.json`, then `media/NAME` and `rows/TABLE/N.json` in any
// order, then `end.json`. It holds rows, not PostgreSQL's files, so that it outlasts their layout.
import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { constants, createGunzip, createGzip } from "node:zlib";
import tar from "tar-stream";
import { z } from "zod";
import { OperatorError } from "../../errors";
import { isPhotoName, syncFolder } from "./folders";

const FORMAT = { format: "festival-schedule backup", version: 1 } as const;
const MOST_ENTRY_BYTES = 256 * 2 ** 20;

const formatSchema = z.object({ format: z.literal(FORMAT.format), version: z.number() });
const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  /** The stamp of the last migration that the database had. */
  migration: z.number(),
  secret: z.string().min(1),
  demoSignIns: z.string(),
});
const endSchema = z.object({
  sequences: z.record(z.string(), z.string()),
  /** The media as it stood when the rows were read. Any other was deleted during the backup. */
  media: z.array(z.string()),
});
type Manifest = z.infer<typeof manifestSchema>;
type End = z.infer<typeof endSchema>;
export type Contents = Manifest & End;

/** What the bulk of a backup passes through, on its way into the file or out of it. */
export interface Receiver {
  media(name: string, bytes: Buffer): Promise<void>;
  /** Some of a table's rows, as a JSON array. */
  rows(table: string, json: string): Promise<void>;
}

export const newerRelease = (): OperatorError =>
  new OperatorError("This backup was made by a newer release. Upgrade, then restore it.");

/** The file takes its name only once it is whole and on disk. */
export async function writeBackupFile(
  path: string,
  manifest: Manifest,
  fill: (file: Receiver) => Promise<End>,
): Promise<void> {
  const partial = `${path}.${randomUUID().slice(0, 8)}.partial`;
  const pack = tar.pack();
  const written = pipeline(
    pack,
    createGzip({ level: constants.Z_BEST_SPEED }),
    createWriteStream(partial, { flags: "wx", mode: 0o600, flush: true }),
  );
  const add = (name: string, content: string | Buffer): Promise<void> =>
    new Promise((resolve, reject) => {
      if (Buffer.byteLength(content) > MOST_ENTRY_BYTES) {
        throw new RangeError(`${name} is too large to restore`);
      }
      pack
        .entry({ name, mode: 0o600 }, content, (error) => (error ? reject(error) : resolve()))
        .on("error", reject);
    });
  async function addAll(): Promise<void> {
    let pieces = 0;
    await add("manifest.json", JSON.stringify({ ...FORMAT, ...manifest }));
    const end = await fill({
      media: (name, bytes) => add(`media/${name}`, bytes),
      rows: (table, json) => add(`rows/${table}/${++pieces}.json`, json),
    });
    await add("end.json", JSON.stringify(end));
    pack.finalize();
  }

  try {
    await Promise.all([written, addAll().catch((error) => pack.destroy(error))]);
    await rename(partial, path);
    await syncFolder(dirname(path));
  } finally {
    await rm(partial, { force: true });
  }
}

async function* entriesOf(path: string): AsyncGenerator<{ name: string; bytes: Buffer }> {
  const extract = tar.extract();
  // A failure ends the loop below too.
  pipeline(createReadStream(path), createGunzip(), extract).catch(() => {});
  for await (const entry of extract) {
    const { name, size = 0 } = entry.header;
    if (size > MOST_ENTRY_BYTES) throw new RangeError(`${name} is too large`);
    yield { name, bytes: await buffer(entry) };
  }
}

function manifestOf(stored: unknown): Manifest {
  if (formatSchema.parse(stored).version > FORMAT.version) throw newerRelease();
  return manifestSchema.parse(stored);
}

function bulkEntry(name: string): { media: string } | { table: string } {
  const [, media = "", table] = /^(?:media\/(.+)|rows\/(\w+)\/\d+\.json)$/.exec(name) ?? [];
  if (table) return { table };
  if (isPhotoName(media)) return { media };
  throw new Error(`Unknown entry ${name}`);
}

/** Reads to the last byte, where the checksum is, and refuses anything but a whole backup. */
export async function checkBackupFile(path: string): Promise<Contents> {
  let manifest: Manifest | undefined;
  let end: unknown;
  const photos = new Set<string>();
  try {
    for await (const { name, bytes } of entriesOf(path)) {
      if (!manifest) manifest = manifestOf(JSON.parse(String(bytes)));
      else if (name === "end.json") end = JSON.parse(String(bytes));
      else if ("media" in bulkEntry(name)) photos.add(name);
    }
    const contents = { ...manifest!, ...endSchema.parse(end) };
    // A restore moves files by these names, so each must be one of the photos above, named once.
    if (!contents.media.every((name) => photos.delete(`media/${name}`))) {
      throw new Error("Unknown photo");
    }
    return contents;
  } catch (error) {
    if (error instanceof OperatorError || (error as NodeJS.ErrnoException).syscall) throw error;
    const { code } = error as NodeJS.ErrnoException;
    const isDamaged = manifest || code === "Z_BUF_ERROR";
    throw new OperatorError(
      isDamaged
        ? `${path} is damaged or cut short.`
        : `${path} is not a Music Festival Schedule backup, or its start is damaged.`,
    );
  }
}

/** For a file that `checkBackupFile` has passed. */
export async function readBackupFile(path: string, receiver: Receiver): Promise<void> {
  for await (const { name, bytes } of entriesOf(path)) {
    if (!name.includes("/")) continue;
    const entry = bulkEntry(name);
    if ("table" in entry) await receiver.rows(entry.table, String(bytes));
    else await receiver.media(entry.media, bytes);
  }
}
