import type { IncomingMessage } from "node:http";
import { getHealth } from "@festival/shared/contract/accounts";
import type { Endpoint } from "@festival/shared/contract/endpoint";
import { LIMITS } from "@festival/shared/limits";
import type { Context, Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { Refusal } from "../errors";
import type { Services } from "../services";
import { type Viewer, viewerOfToken } from "../services/accounts/access-tokens";
import { isEditor } from "../services/accounts/profile";
import { spend } from "../services/rate-limits";
import { admissionOf } from "./admission";
import { readInput } from "./read-input";
import type { Route } from "./route";
import { sendJson } from "./send-json";

const FORM_OVERHEAD_BYTES = 64 * 1024;
/** A body that stalls for this long is dropped, to free the memory that is set aside for it. */
const BODY_SILENCE_MS = 30_000;

async function admit(
  { access }: Endpoint,
  http: Context,
  services: Services,
): Promise<Viewer | undefined> {
  if (access === "anyone") return undefined;
  const token = /^Bearer (.+)$/i.exec(http.req.header("authorization") ?? "")?.[1];
  const viewer = token && (await viewerOfToken(services, token));
  if (!viewer) throw new Refusal("unauthorized", "Sign in to continue");
  await spend(services, "requests", viewer.userId);
  if (access === "editor" && !(await isEditor(services.db, viewer.userId))) {
    throw new Refusal("forbidden", "Only catalog editors can do this");
  }
  return viewer;
}

const bodyLimitOf = ({ uploadLimitBytes, access }: Endpoint): number =>
  uploadLimitBytes ?? (access === "anyone" ? LIMITS.signedOutBodyBytes : LIMITS.jsonBodyBytes);

const sizeText = (bytes: number): string =>
  bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;

async function limitBody(endpoint: Endpoint, http: Context): Promise<void> {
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
    throw tooLarge();
  };
  await bodyLimit({ maxSize, onError })(http, async () => {});
}

export function mountRoute(app: Hono, { endpoint, handle }: Route, services: Services): void {
  const admission = admissionOf(services);

  async function answerTo(http: Context): Promise<unknown> {
    // Sign-in comes first, so that a stranger's upload is never read.
    const viewer = await admit(endpoint, http, services);
    const handled = (input: object) => handle({ ...input, viewer, http } as never, services);
    if (!endpoint.body) return handled(await readInput(endpoint, http));

    const read = async (): Promise<object> => {
      const { socket }: IncomingMessage = http.env.incoming;
      socket.setTimeout(BODY_SILENCE_MS);
      try {
        await limitBody(endpoint, http);
        return await readInput(endpoint, http);
      } finally {
        socket.setTimeout(0);
      }
    };
    const limitBytes = bodyLimitOf(endpoint);
    const bytes = Math.min(Number(http.req.header("content-length") ?? limitBytes), limitBytes);
    return endpoint.uploadLimitBytes
      ? admission.withBody(bytes, async () => handled(await read()))
      : handled(await admission.withBody(bytes, read));
  }

  app.on(endpoint.method, endpoint.path, async (http) => {
    // A balancer that took a busy server for a dead one would hand its crowd to the others.
    const answer = await (endpoint === getHealth
      ? answerTo(http)
      : admission.run(() => answerTo(http)));
    if (answer instanceof Response) return answer;
    return endpoint.response ? sendJson(http, answer, endpoint.status) : http.body(null, 204);
  });
}
