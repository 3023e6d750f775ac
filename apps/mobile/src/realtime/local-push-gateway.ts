import { catalogId } from "@festival/shared/contract/fields";
import {
  listNotices,
  type Notice,
  type NoticeKind,
  registerDevice,
  unregisterDevice,
} from "@festival/shared/contract/notices";
import type { ApiClient } from "../api/client";
import type { Notifier, ShownNotification } from "../device/notifier";
import { type KeyValueStorage, userKey } from "../lib/storage";
import { storedValue } from "../lib/stored-value";
import { coalescing } from "../offline/in-turn";
import type { Settings } from "../settings/settings";
import { noticeText, setChangesByFestival } from "./notice-text";
import type { PushGateway } from "./push-gateway";
import type { Socket } from "./socket";

type Toggles = Pick<Settings, "notifyFriendJoin" | "notifyFriendRequests">;

const TOGGLE_BY_KIND: Partial<Record<NoticeKind, keyof Toggles>> = {
  "friend.request": "notifyFriendRequests",
  "friend.accepted": "notifyFriendRequests",
  "friend.joined": "notifyFriendJoin",
};

/** After days away, more than this many become one notification. */
const MOST_AT_ONCE = 3;
const NOTICES_READ_AT_ONCE = 100;

interface GatewayOptions {
  userId: string;
  api: ApiClient;
  socket: Pick<Socket, "subscribe">;
  storage: KeyValueStorage;
  notifier: Pick<Notifier, "showNow">;
  platform: "ios" | "android" | "web";
  toggles(): Toggles;
}

/**
 * Turns socket events into local notifications. It announces the stored notices, and not the events
 * themselves, so what happened while the app was closed is told too, and nothing is told twice.
 */
export function createLocalPushGateway(options: GatewayOptions): PushGateway {
  const { userId, api, socket, storage, notifier, platform } = options;
  const lastAnnounced = storedValue(storage, userKey(userId, "last-notice"), catalogId);
  const handlers = new Set<Parameters<PushGateway["onReceive"]>[0]>();
  let registration: { pushToken: string; isRecorded: boolean; stop(): void } | undefined;

  function isWanted({ kind, read }: Notice): boolean {
    const toggle = TOGGLE_BY_KIND[kind];
    return !read && (!toggle || options.toggles()[toggle]);
  }

  function pushesFor(notices: Notice[]): ShownNotification[] {
    const pushOf = (notice: Notice) => ({
      id: `notice-${notice.id}`,
      ...noticeText(notice, userId),
    });
    // A set that has moved is never folded away, since missing that costs the set.
    const urgent = setChangesByFestival(notices).map(pushOf);
    const rest = notices.filter(({ kind }) => kind !== "sets.changed").map(pushOf);
    if (rest.length <= MOST_AT_ONCE) return [...rest, ...urgent];
    const latest = rest.at(-1)!;
    const title = `${rest.length} new notices`;
    return [{ id: latest.id, title, body: latest.title, href: "/notices" }, ...urgent];
  }

  // Also in memory, so that full storage neither silences notices nor repeats them.
  let unsavedLastId: string | undefined;

  const announce = coalescing(async () => {
    const query = {
      after: unsavedLastId ?? (await lastAnnounced.load()),
      limit: NOTICES_READ_AT_ONCE,
    };
    const { items } = await api.call(listNotices, { query });
    if (!items[0] || !registration) return;
    const lastId = items[0].id;
    unsavedLastId = await lastAnnounced.save(lastId).then(
      () => undefined,
      () => lastId,
    );
    for (const push of pushesFor(items.filter(isWanted).reverse())) {
      const wasShown = await notifier.showNow(push).catch(() => false);
      for (const handler of handlers) handler(push, wasShown);
    }
  });

  async function record(): Promise<void> {
    const current = registration;
    if (!current || current.isRecorded) return;
    await api.call(registerDevice, { body: { pushToken: current.pushToken, platform } });
    current.isRecorded = true;
  }

  return {
    register(pushToken) {
      registration?.stop();
      // Whatever fails here is tried again at the next connection.
      const stop = socket.subscribe(({ type }) => {
        if (type === "connected" || type === "notice.added") {
          Promise.allSettled([record(), announce()]);
        }
      });
      registration = { pushToken, isRecorded: false, stop };
    },
    async unregister() {
      if (!registration) return;
      const { pushToken, stop } = registration;
      registration = undefined;
      stop();
      await api.call(unregisterDevice, { body: { pushToken } });
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
