import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Endpoint } from "@festival/shared/contract/endpoint";
import { LIMITS } from "@festival/shared/limits";
import type { Context, Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { Refusal } from "../errors";
import type { Services } from "../services";
import { type Viewer, viewerOfToken } from "../services/accounts/access-tokens";
import { isEditor } from "../services/accounts/profile";
import { spend } from "../services/rate-limits";
import { readInput } from "./read-input";
import type { Route } from "./route";

const FORM_OVERHEAD_BYTES = 16 * 1024;
const COMPRESS_FROM_LENGTH = 1024;
// An answer this large is a lineup, which must get through on one bar of signal.
const LARGE_LENGTH = 512 * 1024;
const TIGHTEST = { level: 9, memLevel: 9 };
const gzipped = promisify(gzip);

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

// Hono's own middleware turns every answer into a stream, which doubles the time of a small one.
async function sendJson(http: Context, value: unknown, status: 200 | 201): Promise<Response> {
  const json = JSON.stringify(value);
  http.header("content-type", "application/json");
  if (json.length < COMPRESS_FROM_LENGTH || !http.req.header("accept-encoding")?.includes("gzip")) {
    return http.body(json, status);
  }
  http.header("content-encoding", "gzip");
  return http.body(await gzipped(json, json.length > LARGE_LENGTH ? TIGHTEST : {}), status);
}

async function limitBody({ uploadLimitBytes }: Endpoint, http: Context): Promise<void> {
  const limitBytes = uploadLimitBytes ?? LIMITS.jsonBodyBytes;
  const maxSize = uploadLimitBytes ? limitBytes + FORM_OVERHEAD_BYTES : limitBytes;
  const field = uploadLimitBytes ? "file" : "body";
  const tooLarge = (): Refusal =>
    new Refusal("too_large", `${field}: Larger than ${limitBytes / 2 ** 20} MB`, { field });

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
  app.on(endpoint.method, endpoint.path, async (http) => {
    // Sign-in comes first, so that a stranger's upload is never read.
    const viewer = await admit(endpoint, http, services);
    if (endpoint.body) await limitBody(endpoint, http);
    const input = await readInput(endpoint, http);
    const answer = await handle({ ...input, viewer, http } as never, services);
    if (answer instanceof Response) return answer;
    return endpoint.response
      ? sendJson(http, answer, endpoint.status ?? 200)
      : http.body(null, 204);
  });
}
