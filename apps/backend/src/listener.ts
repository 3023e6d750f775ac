import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createApp } from "./app";
import { OperatorError } from "./errors";
import { admissionOf } from "./http/admission";
import type { Route } from "./http/route";
import { attachSocketServer } from "./realtime/socket-server";
import type { Services } from "./services";

export interface Listener {
  url: string;
  /** Stops taking connections and lets open requests finish. */
  close(): Promise<void>;
}

const DRAIN_MS = 10_000;
// A crowd regains signal together; the default queue of 511 would drop their connections.
const BACKLOG = 4096;
// Most proxies reuse an idle connection for a minute. The margin is for when either side runs late.
const KEEP_ALIVE_MS = 90_000;

export async function listen(services: Services, routes?: Route[]): Promise<Listener> {
  const { host, port } = services.config;
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    getRequestListener(createApp(services, routes).fetch),
  );
  const admission = admissionOf(services);
  server.on("connection", () => admission.noteConnection());
  await once(server.listen({ host, port, backlog: BACKLOG }), "listening").catch((error) => {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Set PORT or HOST.`);
  });
  const closeSockets = attachSocketServer(server, services, () => admission.isBehind);

  const reachableHost = { "0.0.0.0": "127.0.0.1", "::": "[::1]", "::1": "[::1]" }[host] ?? host;
  return {
    url: `http://${reachableHost}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), "close");
      closeSockets();
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await closed;
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
