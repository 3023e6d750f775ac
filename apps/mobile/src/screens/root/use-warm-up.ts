import type { QueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { enableOfflineStart } from "../../device/offline-start";
import { preloadGestureKit } from "../../ui/use-gesture-kit";

const LOOK_EVERY_MS = 1_000;

/** Fetches the rest of the app once the first screen has its answers, so as not to slow it. */
export function useWarmUp(reads: QueryClient | undefined): void {
  useEffect(() => {
    const timer = setInterval(() => {
      if (reads?.isFetching()) return;
      clearInterval(timer);
      enableOfflineStart();
      preloadGestureKit();
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [reads]);
}
