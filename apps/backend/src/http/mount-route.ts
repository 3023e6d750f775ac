import { getHealth } from "@festival/shared/contract/accounts";
import type { Endpoint } from "@festival/shared/contract/endpoint";
import type { Context, Hono } from "hono";
import { Refusal } from "../errors";
import type { Services } from "../services";
import { type Viewer, viewerOfToken } from "../services/accounts/access-tokens";
import { isEditor } from "../services/accounts/profile";
import { spend } from "../services/rate-limits";
import { admissionOf } from "./admission";
import { bodyLimitOf, withinBodyLimits } from "./limit-body";
import { readInput } from "./read-input";
import type { Route } from "./route";
import { sendJson } from "./send-json";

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

export function mountRoute(app: Hono, { endpoint, handle }: Route, services: Services): void {
  const admission = admissionOf(services);

  async function answerTo(http: Context): Promise<unknown> {
    // Sign-in comes first, so that a stranger's upload is never read.
    const viewer = await admit(endpoint, http, services);
    const handled = (input: object) => handle({ ...input, viewer, http } as never, services);
    if (!endpoint.body) return handled(await readInput(endpoint, http));

    const read = () => withinBodyLimits(endpoint, http, () => readInput(endpoint, http));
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
