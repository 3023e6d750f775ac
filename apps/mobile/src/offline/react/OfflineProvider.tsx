import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { AppState } from "react-native";
import { reportError } from "../../device/crash-reports";
import { fileStore } from "../../device/file-store";
import { newId } from "../../device/new-id";
import { notifier } from "../../device/notifications";
import { useUserScope } from "../../session/use-account";
import { useSignOutTask } from "../../session/use-sign-out-task";
import { useSettings } from "../../settings/use-settings";
import { createOfflineStore } from "../store";
import { OfflineStoreContext } from "./use-offline-store";
import { useReadsFollowEdits } from "./use-reads-follow-edits";

/** Shows its children once the device's storage has been read, which takes a few milliseconds. */
export function OfflineProvider({ children }: { children: ReactNode }) {
  const { id: userId, api } = useUserScope();
  const settings = useSettings();
  const latestSettings = useRef(settings);
  latestSettings.current = settings;
  const [store] = useState(() =>
    createOfflineStore({
      userId,
      api,
      files: fileStore,
      scheduler: notifier,
      newId,
      defaultAlertMinutes: () => latestSettings.current.defaultAlertMinutes,
      onError: reportError,
    }),
  );
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    store
      .load()
      .catch(reportError)
      .then(() => setLoaded(true));
  }, [store]);

  useEffect(() => {
    if (!isLoaded) return;
    store.start();
    const foreground = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      store.alerts.reconcile();
      store.sync();
    });
    return () => {
      foreground.remove();
      store.stop();
    };
  }, [store, isLoaded]);

  useSignOutTask(
    useMemo(() => ({ unsentCount: store.lanes.unsentCount.get, erase: store.erase }), [store]),
  );
  useReadsFollowEdits(store);

  return isLoaded && <OfflineStoreContext value={store}>{children}</OfflineStoreContext>;
}
