import { SOCKET_CLOSE, type SocketMessage } from "@festival/shared/contract/events";
import type { WebSocket } from "ws";
import type { Services } from "../services";
import type { Viewer } from "../services/accounts/access-tokens";

const MOST_SOCKETS_A_PERSON = 10;
/** A phone this far behind catches up faster by reconnecting and refetching. */
const MOST_UNSENT_BYTES = 64 * 1024;

const HEARTBEAT = JSON.stringify({ type: "heartbeat" } satisfies SocketMessage);

interface Connection {
  socket: WebSocket;
  viewer: Viewer;
  awaitingPong: boolean;
}

/** The signed-in sockets of one server. They share one timer, so each costs only this record. */
export class Connections {
  private readonly byUser = new Map<string, Connection[]>();

  constructor(private readonly services: Services) {}

  get isEmpty(): boolean {
    return this.byUser.size === 0;
  }

  has(userId: string): boolean {
    return this.byUser.has(userId);
  }

  /** Adds the socket, or gives it a newer token of the same person's. */
  admit(socket: WebSocket, viewer: Viewer): void {
    const others = this.of(viewer.userId);
    const known = others.find((each) => each.socket === socket);
    if (known) {
      known.viewer = viewer;
      return;
    }
    const connection = { socket, viewer, awaitingPong: false };
    this.byUser.set(viewer.userId, [...others, connection]);
    socket.on("close", () => this.remove(connection));
    socket.on("pong", () => {
      connection.awaitingPong = false;
    });
    if (others.length >= MOST_SOCKETS_A_PERSON) this.close(others[0]!, SOCKET_CLOSE.replaced);
  }

  send(userId: string, text: string): void {
    for (const connection of this.of(userId)) {
      const { socket, viewer } = connection;
      if (viewer.tokenExpiresAtMs <= this.services.clock.now()) {
        this.close(connection, SOCKET_CLOSE.unauthorized);
      } else if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
      else socket.send(text);
    }
  }

  /** Pings find dead phones. Apps cannot see pings, so they get a message as well. */
  beat(): void {
    for (const [userId, connections] of this.byUser) {
      for (const connection of connections) {
        if (connection.awaitingPong) connection.socket.terminate();
        else connection.socket.ping();
        connection.awaitingPong = true;
      }
      this.send(userId, HEARTBEAT);
    }
  }

  /** Closes the sockets, of one person or of all, whose session is gone. */
  async dropEndedSessions(userId?: string): Promise<void> {
    const checked = userId ? this.of(userId) : [...this.byUser.values()].flat();
    if (checked.length === 0) return;
    const rows = await this.services.database.query<{ id: string }>(
      "select asked as id from unnest($1::uuid[]) asked except select id from sessions where id = any($1)",
      [checked.map(({ viewer }) => viewer.sessionId)],
    );
    const ended = new Set(rows.map((row) => row.id));
    for (const connection of checked) {
      if (ended.has(connection.viewer.sessionId)) this.close(connection, SOCKET_CLOSE.unauthorized);
    }
  }

  private of(userId: string): readonly Connection[] {
    return this.byUser.get(userId) ?? [];
  }

  private close(connection: Connection, code: number): void {
    this.remove(connection);
    connection.socket.close(code);
  }

  private remove(connection: Connection): void {
    const { userId } = connection.viewer;
    const rest = this.of(userId).filter((each) => each !== connection);
    if (rest.length > 0) this.byUser.set(userId, rest);
    else this.byUser.delete(userId);
  }
}
