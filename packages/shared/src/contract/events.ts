import { z } from "zod";

export const SOCKET_PATH = "/ws";

/** The server sends `heartbeat` this often. After two silent intervals the socket is dead. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const SOCKET_CLOSE = {
  /** The token is missing, wrong or expired, or its session ended: refresh, then reconnect. */
  unauthorized: 4401,
  /** The account opened too many sockets, and this was the oldest. */
  replaced: 4429,
  /** The server is stopping, or may have missed events: reconnect and refetch. */
  restarting: 1012,
} as const;

/** The app's first message. Sent again with a fresh token, it keeps the socket open for longer. */
export const socketAuthSchema = z.object({ type: z.literal("auth"), token: z.string().max(2000) });
export type SocketAuth = z.infer<typeof socketAuthSchema>;

/** What the server pushes over `/ws`. Events carry ids, and the app refetches. */
export type SocketEvent =
  | { type: "friend.request"; userId: string }
  | { type: "friend.accepted"; userId: string }
  | { type: "friend.joined"; userId: string }
  /** A friendship or request with this person is over: drop what is stored of them. */
  | { type: "friend.removed"; userId: string }
  /** A friend's picks or attendance changed, or my own did. */
  | { type: "schedule.changed"; userId: string; festivalId: string }
  | { type: "lineup.changed"; festivalId: string; lineupVersion: number }
  /** A post that I can see was made or deleted, or its replies or reactions changed. */
  | { type: "feed.post"; postId: string }
  /** A notice was stored for me. Sent for every kind, beside any of the events above. */
  | { type: "notice.added" };

/** `ready` answers each accepted token. */
export type SocketMessage = SocketEvent | { type: "ready" } | { type: "heartbeat" };
