import AsyncStorage from "@react-native-async-storage/async-storage";
import { use, useEffect, useRef, useState } from "react";
import { AppState, Platform } from "react-native";
import { z } from "zod";
import { newId } from "../device/new-id";
import { notifier } from "../device/notifications";
import { storedValue } from "../lib/stored-value";
import { SeenPhotosContext } from "../offline/photos/use-photo";
import { useOfflineStore } from "../offline/react/use-offline-store";
import { useUserScope } from "../session/use-account";
import { useSignOutTask } from "../session/use-sign-out-task";
import { useSettings } from "../settings/use-settings";
import { followEvents } from "./follow-events";
import { followFriends } from "./follow-friends";
import { createLocalPushGateway } from "./local-push-gateway";
import { createSocket } from "./socket";
import { useNoticeToast } from "./use-notice-toast";

/** With no push service to issue a token, each installation makes up its own. */
async function deviceToken(): Promise<string> {
  const stored = storedValue(AsyncStorage, "device-token", z.string());
  const token = (await stored.load()) ?? `local:${newId()}`;
  await stored.save(token).catch(() => {});
  return token;
}

/** Keeps the socket open for the person who is signed in. Mount it inside `OutboxProvider`. */
export function Realtime() {
  const { id: userId, api, reads, profile } = useUserScope();
  const store = useOfflineStore();
  const photos = use(SeenPhotosContext)!;
  const showNotice = useNoticeToast();
  const settings = useSettings();
  const latestSettings = useRef(settings);
  latestSettings.current = settings;

  const [{ socket, gateway, signOutTask }] = useState(() => {
    const socket = createSocket(api);
    const gateway = createLocalPushGateway({
      userId,
      api,
      socket,
      notifier,
      storage: AsyncStorage,
      platform: Platform.OS === "ios" || Platform.OS === "android" ? Platform.OS : "web",
      toggles: () => latestSettings.current,
    });
    return { socket, gateway, signOutTask: { leave: gateway.unregister } };
  });
  useSignOutTask(signOutTask);

  useEffect(() => {
    const starting = deviceToken().then(gateway.register).then(socket.start);
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") socket.wake();
    });
    const stops = [
      followEvents({ socket, api, reads, store }),
      followFriends({ me: profile.get().account, reads, store, photos }),
      gateway.onReceive(({ title, href }, wasShown) => {
        if (!wasShown) showNotice(title, href);
      }),
    ];
    return () => {
      foreground.remove();
      for (const stop of stops) stop();
      starting.then((stop) => stop());
    };
  }, [socket, gateway, profile, api, reads, store, photos, showNotice]);

  return null;
}
