import { SERVER_TIME_HEADER } from "@festival/shared/contract/headers";
import { Hono } from "hono";
import { routePath } from "hono/route";
import { notFound } from "./errors";
import { mountRoute } from "./http/mount-route";
import type { Route } from "./http/route";
import { sendError } from "./http/send-error";
import { webApp } from "./http/web-app";
import { ROUTES } from "./routes/all";
import type { Services } from "./services";

export function createApp(services: Services, routes: Route[] = ROUTES): Hono {
  const { clock, log } = services;
  const app = new Hono();
  app.route("/", webApp());

  app.use(async (http, next) => {
    const startedAt = performance.now();
    http.header(SERVER_TIME_HEADER, String(clock.now()));
    http.header("cache-control", "no-store");
    http.header("x-content-type-options", "nosniff");
    await next();
    // The route's pattern, not the URL, which holds ids and what people search for.
    const route = `${http.req.method} ${routePath(http)}`;
    log.info({ route, status: http.res.status, ms: Math.round(performance.now() - startedAt) });
  });

  for (const route of routes) mountRoute(app, route, services);

  let document: object | undefined;
  app.get("/openapi.json", async (http) => {
    const { openApiDocument } = await import("./http/openapi");
    document ??= openApiDocument(routes.map((route) => route.endpoint));
    return http.json(document);
  });

  app.notFound((http) => sendError(notFound("Route"), http, log));
  app.onError((error, http) => sendError(error, http, log));
  return app;
}
