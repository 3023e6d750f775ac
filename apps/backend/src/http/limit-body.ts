import type { Socket } from "node:net";
import type { Endpoint } from "@festival/shared/contract/endpoint";
import { LIMITS } from "@festival/shared/limits";
import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { Refusal } from "../errors";

const FORM_OVERHEAD_BYTES = 64 * 1024;
/** A body that stalls for this long is dropped, to free the memory that is set aside for it. */
const SILENCE_MS = 30_000;
const LINGER_MS = 1000;

export const bodyLimitOf = ({ uploadLimitBytes, access }: Endpoint): number =>
  uploadLimitBytes ?? (access === "anyone" ? LIMITS.signedOutBodyBytes : LIMITS.jsonBodyBytes);

const sizeText = (bytes: number): string =>
  bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;

async function refuseIfLarge(endpoint: Endpoint, http: Context, socket: Socket): Promise<void> {
  const { uploadLimitBytes } = endpoint;
  const limitBytes = bodyLimitOf(endpoint);
  const maxSize = uploadLimitBytes ? limitBytes + FORM_OVERHEAD_BYTES : limitBytes;
  const field = uploadLimitBytes ? "file" : "body";
  const tooLarge = (): Refusal =>
    new Refusal("too_large", `${field}: Larger than ${sizeText(limitBytes)}`, { field });

  // Hono's middleware opens the body as a stream. Left unread, that stalls the connection, and the
  // caller's next request on it is lost. So it is used only when the length is not declared.
  const declaredBytes = http.req.header("content-length");
  if (declaredBytes !== undefined) {
    if (Number(declaredBytes) > maxSize) throw tooLarge();
    return;
  }
  const onError = (): never => {
    http.header("connection", "close");
    // Node closes as soon as it has answered. With bytes unread that is a reset, which can reach a
    // caller who is still sending before the answer does.
    socket.destroySoon = () => void setTimeout(() => socket.destroy(), LINGER_MS);
    throw tooLarge();
  };
  await bodyLimit({ maxSize, onError })(http, async () => {});
}

/** Runs `read`, unless the body is too large or stops coming. */
export async function withinBodyLimits<Input>(
  endpoint: Endpoint,
  http: Context,
  read: () => Promise<Input>,
): Promise<Input> {
  const socket: Socket = http.env.incoming.socket;
  socket.setTimeout(SILENCE_MS);
  try {
    await refuseIfLarge(endpoint, http, socket);
    return await read();
  } finally {
    socket.setTimeout(0);
  }
}
