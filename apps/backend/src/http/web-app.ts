import { existsSync } from "node:fs";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { secureHeaders } from "hono/secure-headers";
import { WEB_APP_DIR } from "../paths";

const WEB_APP_PATH = "/app";
const HASHED_FILE = /[-.][0-9a-f]{32}\./;

/** The web build. Any path that is not a file is one of the app's own routes. */
export function webApp(): Hono {
  const app = new Hono();
  const everyPath = `${WEB_APP_PATH}/*`;
  if (!existsSync(WEB_APP_DIR)) {
    const advice = "The web app is not built. Run `npm run build:web`, then restart the server.";
    return app.on("GET", ["/", everyPath], (http) => http.text(advice, 404));
  }
  app.get("/", (http) => http.redirect(`${WEB_APP_PATH}/`));
  // The service worker's scope needs the final slash.
  app.get(WEB_APP_PATH, (http) => http.redirect(`${WEB_APP_PATH}/`));
  app.use(everyPath, secureHeaders({ strictTransportSecurity: false }), compress());
  app.use(everyPath, async (http, next) => {
    await next();
    const isImmutable = http.res.ok && HASHED_FILE.test(http.req.path);
    http.header("cache-control", isImmutable ? "public, max-age=31536000, immutable" : "no-cache");
  });
  app.get(
    everyPath,
    serveStatic({
      root: WEB_APP_DIR,
      rewriteRequestPath: (path) => path.slice(WEB_APP_PATH.length),
    }),
    (http, next) => (HASHED_FILE.test(http.req.path) ? Promise.resolve(http.notFound()) : next()),
    serveStatic({ root: WEB_APP_DIR, path: "index.html" }),
  );
  return app;
}
