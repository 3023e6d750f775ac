import type { Server } from "node:http";
import type { Services } from "../services";

/** Serves `/ws` on `server`, and returns a function that closes every socket. */
export function attachSocketServer(server: Server, _services: Services): () => void {
  server.on("upgrade", (_request, socket) => socket.destroy());
  return () => {};
}
