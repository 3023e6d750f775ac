import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import type { Connection } from "../api/connection";
import { watchReachability } from "../api/watch-reachability";

// Left alone, NetInfo tests the connection against Google. Only our own server's answer counts.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Tells the connection and the read cache what the device knows. Returns the way to stop. */
export function followNetwork(connection: Connection): () => void {
  const { reachable } = connection;
  const watch = watchReachability(connection);
  const probeIfLost = () => !reachable.get() && watch.probe();

  onlineManager.setEventListener((setOnline) =>
    reachable.subscribe(() => setOnline(reachable.get())),
  );
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) reachable.set(false);
    else probeIfLost();
  });
  const foreground = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state === "active") probeIfLost();
  });

  return () => {
    watch.stop();
    stopNetInfo();
    foreground.remove();
  };
}
