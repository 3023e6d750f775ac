import { createContext, use } from "react";
import type { OfflineStore } from "../store";

export const OfflineStoreContext = createContext<OfflineStore | null>(null);

export function useOfflineStore(): OfflineStore {
  const store = use(OfflineStoreContext);
  if (!store) throw new Error("useOfflineStore needs an OfflineProvider above it");
  return store;
}
