import { use } from "react";
import { useObservable } from "../lib/use-observable";
import type { ApiClient } from "./client";
import { ApiContext } from "./context";

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error("useApi needs an ApiContext above it");
  return api;
}

/** Whether our server answers. Screens use it to say "Offline", never to hold back a call. */
export const useIsReachable = (): boolean => useObservable(useApi().reachable);
