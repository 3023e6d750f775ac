import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE,
  SOCKET_PATH,
  type SocketAuth,
  type SocketEvent,
  type SocketMessage,
} from "@festival/shared/contract/events";
import { createBackoff } from "../api/backoff";
import type { ApiClient } from "../api/client";

/** `connected` comes each time the socket opens. Whatever happened while it was shut was missed. */
export type LiveEvent = SocketEvent | { type: "connected"; isFirst: boolean };

export interface Socket {
  subscribe(listener: (event: LiveEvent) => void): () => void;
  /** Keeps it connected until the result is called. */
  start(): () => void;
  /** For the app's return to the front, since a sleeping phone's socket dies without a word. */
  wake(): void;
}

const READY_WITHIN_MS = 15_000;
const SILENT_FOR_MS = 2 * HEARTBEAT_INTERVAL_MS;

export function createSocket(
  api: ApiClient,
  open = (url: string): WebSocket => new WebSocket(url),
): Socket {
  const listeners = new Set<(event: LiveEvent) => void>();
  const backoff = createBackoff(() => connect());
  let line: WebSocket | undefined;
  let watchdog: ReturnType<typeof setTimeout> | undefined;
  let heardAtMs = 0;
  let rejectedToken: string | undefined;
  let isStarted = false;
  let isFirst = true;

  function emit(event: LiveEvent): void {
    for (const listener of [...listeners]) listener(event);
  }

  function hangUp(): void {
    clearTimeout(watchdog);
    const ended = line;
    line = undefined;
    ended?.close();
  }

  function redial(): void {
    hangUp();
    if (isStarted) backoff.retryLater();
  }

  function expectWordWithin(ms: number): void {
    heardAtMs = api.now();
    clearTimeout(watchdog);
    watchdog = setTimeout(redial, ms);
  }

  async function connect(): Promise<void> {
    backoff.cancel();
    const token = await api.accessToken(rejectedToken).catch(() => null);
    if (!isStarted || line) return;
    if (token) dial(token);
    else redial();
  }

  function dial(firstToken: string): void {
    const socket = open(api.baseUrl.replace(/^http/, "ws") + SOCKET_PATH);
    let token = firstToken;
    let isReady = false;
    const signIn = () => socket.send(JSON.stringify({ type: "auth", token } satisfies SocketAuth));
    line = socket;
    expectWordWithin(READY_WITHIN_MS);

    function hear(message: SocketMessage): void {
      if (message.type === "heartbeat") {
        const renewed = api.currentAccessToken();
        if (!renewed || renewed === token) return;
        token = renewed;
        signIn();
      } else if (message.type !== "ready") emit(message);
      else if (!isReady) {
        isReady = true;
        backoff.reset();
        emit({ type: "connected", isFirst });
        isFirst = false;
      }
    }

    socket.onopen = signIn;
    // A close always follows.
    socket.onerror = () => {};
    socket.onmessage = ({ data }) => {
      if (line !== socket) return;
      expectWordWithin(SILENT_FOR_MS);
      hear(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (line !== socket) return;
      if (code === SOCKET_CLOSE.unauthorized) rejectedToken = token;
      // Dialling again would only push out another of this person's devices.
      if (code === SOCKET_CLOSE.replaced) hangUp();
      else redial();
    };
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      isStarted = true;
      connect();
      const unsubscribe = api.reachable.subscribe(() =>
        api.reachable.get() ? connect() : redial(),
      );
      return () => {
        isStarted = false;
        unsubscribe();
        backoff.reset();
        hangUp();
      };
    },
    wake() {
      if (api.now() - heardAtMs > HEARTBEAT_INTERVAL_MS) hangUp();
      connect();
    },
  };
}
