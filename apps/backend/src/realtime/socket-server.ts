import type { Server } from "node:http";
import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE,
  SOCKET_PATH,
  type SocketMessage,
  socketAuthSchema,
} from "@festival/shared/contract/events";
import { type RawData, type WebSocket, WebSocketServer } from "ws";
import type { Services } from "../services";
import { viewerOfToken } from "../services/accounts/access-tokens";
import { audienceDispatcher } from "./audiences";
import { Connections } from "./connections";
import { eventPacer } from "./pacer";

const SIGN_IN_WITHIN_MS = 10_000;
const CLOSE_WITHIN_MS = 2000;
const MOST_MESSAGE_BYTES = 4096;

const READY = JSON.stringify({ type: "ready" } satisfies SocketMessage);

function tokenIn(data: RawData): string | undefined {
  try {
    return socketAuthSchema.parse(JSON.parse(String(data))).token;
  } catch {
    return undefined;
  }
}

/** All that an app ever sends is a token: first to sign in, later to stay signed in. */
function awaitTokens(socket: WebSocket, services: Services, connections: Connections): void {
  const refuse = (): void => socket.close(SOCKET_CLOSE.unauthorized);
  let deadline: NodeJS.Timeout | undefined = setTimeout(refuse, SIGN_IN_WITHIN_MS).unref();
  let userId: string | undefined;

  async function signIn(data: RawData): Promise<void> {
    const token = tokenIn(data);
    const viewer = token && (await viewerOfToken(services, token));
    if (!viewer || viewer.userId !== (userId ?? viewer.userId)) return refuse();
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(deadline);
    deadline = undefined;
    userId = viewer.userId;
    connections.admit(socket, viewer);
    socket.send(READY);
  }

  // The library has already closed the socket by the time it reports an error.
  socket.on("error", () => {});
  socket.on("message", (data) => {
    if (socket.readyState !== socket.OPEN) return;
    // Reading pauses meanwhile, so that a flood of tokens cannot pile up.
    socket.pause();
    signIn(data)
      .catch(() => socket.close(SOCKET_CLOSE.restarting))
      .finally(() => socket.resume());
  });
}

/** Serves `/ws` on `server`, and returns a function that closes every socket. */
export function attachSocketServer(
  server: Server,
  services: Services,
  isBehind: () => boolean,
): () => void {
  const options = {
    path: SOCKET_PATH,
    maxPayload: MOST_MESSAGE_BYTES,
    closeTimeout: CLOSE_WITHIN_MS,
  };
  const sockets = new WebSocketServer({ noServer: true, ...options });
  const connections = new Connections(services);
  const pacer = eventPacer(connections, isBehind);
  const audiences = audienceDispatcher(services, pacer.send);
  const closeAll = (): void => {
    for (const socket of sockets.clients) socket.close(SOCKET_CLOSE.restarting);
  };

  server.on("upgrade", (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, (socket) =>
      awaitTokens(socket, services, connections),
    ),
  );

  const unsubscribe = services.bus.subscribe(async (message) => {
    if (connections.isEmpty) return;
    if (message.kind === "socket") audiences.dispatch(message);
    else if (message.kind === "sessions-ended") await connections.dropEndedSessions(message.userId);
    else if (message.kind === "messages-missed") closeAll();
  });

  const heartbeat = setInterval(() => {
    connections.beat();
    // Revocation arrives over the bus; this bounds the wait if that message is lost.
    connections
      .dropEndedSessions()
      .catch((err) => services.log.warn({ err }, "sockets not checked"));
  }, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(heartbeat);
    unsubscribe();
    audiences.stop();
    pacer.stop();
    sockets.close();
    closeAll();
  };
}
