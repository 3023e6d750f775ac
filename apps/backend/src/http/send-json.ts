import { promisify } from "node:util";
import { constants, crc32, deflateRaw, gzip } from "node:zlib";
import type { Context } from "hono";

const COMPRESS_FROM_LENGTH = 1024;
const gzipped = promisify(gzip);
const deflated = promisify(deflateRaw);

const acceptsGzip = (http: Context) => http.req.header("accept-encoding")?.includes("gzip");
const PLAIN = { "content-type": "application/json" };
const COMPRESSED = { ...PLAIN, "content-encoding": "gzip" };

// Hono's own middleware turns every answer into a stream, which doubles the time of a small one.
export async function sendJson(
  http: Context,
  value: unknown,
  status: 200 | 201 = 200,
): Promise<Response> {
  const json = JSON.stringify(value);
  return json.length >= COMPRESS_FROM_LENGTH && acceptsGzip(http)
    ? http.body(await gzipped(json), status, COMPRESSED)
    : http.body(json, status, PLAIN);
}

/** A gzip file left open after an object's fields, for more to follow. */
async function openingOf(fields: object) {
  const text = Buffer.from(`${JSON.stringify(fields).slice(0, -1)},`);
  const bytes = await gzipped(text, { level: 9, memLevel: 9, finishFlush: constants.Z_SYNC_FLUSH });
  return { bytes, length: text.length, checksum: crc32(text) };
}

const openings = new WeakMap<object, ReturnType<typeof openingOf>>();

/**
 * Sends the fields of two objects, neither empty, as one. `shared` is compressed tightly and only
 * once, for as long as its owner keeps it, so it must not change.
 */
export async function sendJsonWithShared(
  http: Context,
  shared: object,
  own: object,
): Promise<Response> {
  if (!acceptsGzip(http)) return sendJson(http, { ...shared, ...own });
  if (!openings.has(shared)) openings.set(shared, openingOf(shared));
  const rest = Buffer.from(JSON.stringify(own).slice(1));
  const [opening, ending] = await Promise.all([openings.get(shared)!, deflated(rest)]);
  // Two gzip files in a row would be simpler, but not every client reads past the first.
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(rest, opening.checksum), 0);
  trailer.writeUInt32LE(opening.length + rest.length, 4);
  return http.body(Buffer.concat([opening.bytes, ending, trailer]), 200, COMPRESSED);
}
