import { randomUUID } from "node:crypto";
import { once } from "node:events";
import type { InputOf } from "@festival/shared/contract/endpoint";
import { SOCKET_PATH, type SocketMessage } from "@festival/shared/contract/events";
import { type FeedCard, type FeedFilter, getFeed } from "@festival/shared/contract/feed";
import {
  type AttendanceStatus,
  type ItemWrite,
  putAttendance,
  putScheduleItem,
} from "@festival/shared/contract/plans";
import { createPost, uploadPhoto } from "@festival/shared/contract/posts";
import sharp from "sharp";
import { WebSocket } from "ws";
import type { TestBackend, TestUser } from "./backend";

type HasId = { id: string };

export const picture = (width = 64, height = 48, background = "#F472B6") =>
  sharp({ create: { width, height, channels: 3, background } });

export const asUpload = (bytes: Uint8Array | string) => ({
  body: { file: new File([bytes as Uint8Array<ArrayBuffer>], "photo.jpg", { type: "image/jpeg" }) },
});

let pictures = 0;

/** Uploads a picture that no other call has, and gives its URL. */
export async function uploadPicture(user: TestUser): Promise<string> {
  const bytes = await picture(32 + ++pictures)
    .png()
    .toBuffer();
  return (await user.call(uploadPhoto, asUpload(bytes))).url;
}

export const photoParams = (url: string) => ({ params: { id: url.split("/").at(-1)! } });

/** The writes that make cards, each stamped later than the last. */
export function actionsOn(backend: TestBackend) {
  const stamp = (): string => {
    backend.clock.advance(1);
    return backend.clock.iso();
  };
  return {
    stamp,
    attend: (user: TestUser, festival: HasId, status: AttendanceStatus | null) =>
      user.call(putAttendance, {
        params: { id: festival.id },
        body: { status, updatedAt: stamp() },
      }),
    pick: (user: TestUser, set: HasId, fields: Partial<ItemWrite> = {}) =>
      user.call(putScheduleItem, {
        params: { id: randomUUID() },
        body: { setId: set.id, alertMinutes: 15, updatedAt: stamp(), ...fields },
      }),
    post: (
      user: TestUser,
      text: string,
      fields: Partial<InputOf<typeof createPost>["body"]> = {},
    ) => user.call(createPost, { body: { id: randomUUID(), text, createdAt: stamp(), ...fields } }),
  };
}

export const cardsOf = async (user: TestUser, filter: FeedFilter = {}): Promise<FeedCard[]> =>
  (await user.call(getFeed, { query: { ...filter, limit: 100 } })).items;

export interface TestSocket {
  /** All but `ready` and `heartbeat`. */
  events: SocketMessage[];
  socket: WebSocket;
  /** Resolves with the close code. */
  closed: Promise<number>;
}

/** Resolves once the server has accepted the token, or closed the socket. */
export async function openSocket({ url }: { url: string }, token: string): Promise<TestSocket> {
  const socket = new WebSocket(url.replace("http", "ws") + SOCKET_PATH);
  const events: SocketMessage[] = [];
  const closed = once(socket, "close").then(([code]) => code as number);
  socket.on("message", (data) => {
    const message = JSON.parse(String(data)) as SocketMessage;
    if (message.type !== "ready" && message.type !== "heartbeat") events.push(message);
  });
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "auth", token }));
  await Promise.race([once(socket, "message"), closed]);
  return { events, socket, closed };
}
