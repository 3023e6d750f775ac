import { randomUUID } from "node:crypto";
import { onTestFinished } from "vitest";
import { WebSocket } from "ws";
import { createApiClient } from "../../../apps/mobile/src/api/client";
import { createConnection } from "../../../apps/mobile/src/api/connection";
import { createReadCache, persistReadCache } from "../../../apps/mobile/src/api/read-cache";
import { receiptsFor } from "../../../apps/mobile/src/offline/feed/receipts";
import { cardsOf, showNewest, shownKey } from "../../../apps/mobile/src/offline/feed/stored-feed";
import { createOutbox } from "../../../apps/mobile/src/offline/outbox/outbox";
import { createSeenPhotos } from "../../../apps/mobile/src/offline/photos/seen-photos";
import { createOfflineStore } from "../../../apps/mobile/src/offline/store";
import { createMemoryFiles } from "../../../apps/mobile/src/offline/testing/memory-files";
import { followEvents } from "../../../apps/mobile/src/realtime/follow-events";
import { followFriends } from "../../../apps/mobile/src/realtime/follow-friends";
import { createSocket } from "../../../apps/mobile/src/realtime/socket";
import { axiosAdapter, type Interference } from "../../../apps/mobile/src/testing/link";
import { phoneStorage } from "../../../apps/mobile/src/testing/phone-storage";
import { getFeed } from "../../../packages/shared/src/contract/feed";

export const NO_SIGNAL: Interference = () => Promise.reject(new Error("No signal"));
export const GOOD_SIGNAL: Interference = (_url, send) => send();

/** A photo as the picker gives it. */
export const picked = (bytes: Buffer) => ({
  uri: `data:image/jpeg;base64,${bytes.toString("base64")}`,
  width: 64,
  height: 48,
});

function photoFolder() {
  const photos = new Map();
  return {
    photos,
    async put(name, source) {
      const isUri = typeof source === "string";
      photos.set(name, isUri ? Buffer.from(source.split(",")[1], "base64") : Buffer.from(source));
    },
    uriOf: async (name) => (photos.has(name) ? picked(photos.get(name)).uri : null),
    uploadOf: async (name) => (photos.has(name) ? new File([photos.get(name)], name) : null),
    remove: async (name) => void photos.delete(name),
    list: async () => [...photos.keys()],
  };
}

const NO_ALERTS = {
  permission: async () => "denied",
  pending: async () => [],
  schedule: async () => {},
  cancel: async () => {},
};

/** The app's outbox, feed and socket on the real server. Its storage outlasts each `launch`. */
export function socialPhone(backend, user, files = createMemoryFiles()) {
  let credentials = { accessToken: null, refreshToken: user.refreshToken, user };
  let stops = [];

  const phone = {
    files,
    storage: phoneStorage(),
    waiting: photoFolder(),
    seen: photoFolder(),
    link: GOOD_SIGNAL,
    urls: [],
    sockets: [],
    quit() {
      for (const stop of stops.splice(0)) stop();
    },
    async launch() {
      phone.quit();
      const adapter = axiosAdapter((url, send) => {
        phone.urls.push(url);
        return phone.link(url, send);
      });
      const api = createApiClient({
        connection: createConnection({ baseUrl: backend.url, adapter }),
        credentials,
        onRenewed(renewed) {
          credentials = renewed;
        },
      });
      const reads = createReadCache();
      const stopPersisting = await persistReadCache(reads, phone.storage, user.id);
      const common = { userId: user.id, api, reads, newId: randomUUID };
      const store = createOfflineStore({
        ...common,
        files,
        scheduler: NO_ALERTS,
        defaultAlertMinutes: () => 15,
        onError: console.error,
      });
      const photos = createSeenPhotos(api, phone.seen);
      const receipts = receiptsFor(reads, photos);
      const outbox = createOutbox({ ...common, store, folder: phone.waiting, receipts });
      const socket = createSocket(api, (url) => {
        phone.sockets.push(new WebSocket(url));
        return phone.sockets.at(-1);
      });
      await Promise.all([store.load(), outbox.load()]);
      stops = [
        outbox.start(),
        followFriends({ me: user, reads, store, photos }),
        followEvents({ ...common, store, socket }),
        store.stop,
        stopPersisting,
        api.close,
      ];
      store.start();
      return {
        api,
        reads,
        store,
        photos,
        outbox,
        socket,
        connect: () => stops.unshift(socket.start()),
        openFeed: async () => showNewest(reads, {}, await api.call(getFeed)),
        cards: () => cardsOf(reads.getQueryData(shownKey({}))),
      };
    },
  };
  onTestFinished(phone.quit);
  return phone;
}
