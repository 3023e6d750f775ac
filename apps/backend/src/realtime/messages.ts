import type { SocketEvent } from "@festival/shared/contract/events";

/** Each server works out which of its own sockets an audience covers. */
type Audience = { userIds: string[] } | { friendsOf: string } | { festivalId: string };

export type BusMessage =
  | { kind: "socket"; to: Audience; event: SocketEvent }
  /** Some or all of this person's sessions were revoked. */
  | { kind: "sessions-ended"; userId: string }
  /** The link to the other servers was down, so messages may have been lost. */
  | { kind: "messages-missed" };
