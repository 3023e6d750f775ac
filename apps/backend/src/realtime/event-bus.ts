import type { Logger } from "pino";
import type { Database } from "../db/database";
import type { BusMessage } from "./messages";
import { relayBetweenServers } from "./relay";

type Listener = (message: BusMessage) => void | Promise<void>;

/** Delivers each message on every server, this one included, or else `messages-missed`. */
export interface EventBus {
  publish(message: BusMessage): void;
  subscribe(listener: Listener): () => void;
  /** Resolves when what was published has been handed to the other servers. */
  flush(): Promise<void>;
}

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
