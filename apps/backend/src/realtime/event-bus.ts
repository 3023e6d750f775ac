import { randomUUID } from "node:crypto";
import type { Logger } from "pino";
import type { Database } from "../db/database";
import type { BusMessage } from "./messages";

type Listener = (message: BusMessage) => void | Promise<void>;

/** Delivers each message once on every server, this one included. */
export interface EventBus {
  publish(message: BusMessage): void;
  subscribe(listener: Listener): () => void;
  /** Resolves when what was published has been handed to the other servers. */
  flush(): Promise<void>;
}

const CHANNEL = "bus";
// NOTIFY takes 8,000 bytes. Messages hold only ids, so a character is a byte.
const PIECE = /.{1,7000}/g;

export async function openEventBus(database: Database, log: Logger): Promise<EventBus> {
  const listeners = new Set<Listener>();
  const deliver = (message: BusMessage): void => {
    for (const listener of listeners) {
      (async () => listener(message))().catch((err) => log.error({ err }, "event not handled"));
    }
  };
  const relay = await relayBetweenServers(database, deliver, log);
  return {
    publish(message) {
      deliver(message);
      relay?.send(message);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    flush: async () => relay?.flush(),
  };
}

async function relayBetweenServers(
  database: Database,
  deliver: (message: BusMessage) => void,
  log: Logger,
): Promise<{ send(message: BusMessage): void; flush(): Promise<void> } | undefined> {
  if (!database.listen) return undefined;
  const serverId = randomUUID();

  // One statement's notifications arrive together and in order, so pieces simply join up.
  let received = "";
  const receive = (payload: string): void => {
    const [header = "", sender, piecesLeft] = /^(\S+) (\d+) /.exec(payload) ?? [];
    if (!sender || sender === serverId) return;
    received += payload.slice(header.length);
    if (piecesLeft !== "0") return;
    const batch = received;
    received = "";
    for (const message of JSON.parse(batch) as BusMessage[]) deliver(message);
  };
  await database.listen(CHANNEL, receive, () => {
    received = "";
    deliver({ kind: "messages-missed" });
  });

  // NOTIFY takes a database-wide lock, so whatever gathers during one goes out in the next.
  let waiting: BusMessage[] = [];
  let sending = Promise.resolve();
  const sendWaiting = async (): Promise<void> => {
    const pieces = JSON.stringify(waiting).match(PIECE)!;
    waiting = [];
    const payloads = pieces.map((piece, at) => `${serverId} ${pieces.length - 1 - at} ${piece}`);
    await database
      .query("select pg_notify($1, payload) from unnest($2::text[]) payload", [CHANNEL, payloads])
      .catch((err) => log.warn({ err }, "events not relayed"));
  };
  return {
    send(message) {
      if (waiting.push(message) === 1) sending = sending.then(sendWaiting);
    },
    flush: () => sending,
  };
}
