import { MINUTE_MS } from "@festival/shared/time/zone";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type DehydrateOptions,
  QueryCache,
  type QueryCacheNotifyEvent,
  QueryClient,
} from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { type KeyValueStorage, userKey } from "../lib/storage";
import { retryWaitMs } from "./backoff";
import { RefusedError, RetryLaterError } from "./errors";
import { serializeWithinBudget } from "./read-cache-budget";

/** Raise it when the shape of a cached answer changes; the old cache is then dropped. */
const FORMAT_VERSION = "1";
const FRESH_FOR_MS = 30_000;
const SAVE_EVERY_MS = 500;
/** Asked to wait for longer than this, a screen says so at once. */
const LONGEST_SILENT_WAIT_MS = 5000;

/** When storage is short, "always" outlasts "recent". "never" is not stored at all. */
export type Keep = "always" | "recent" | "never";

export const keepOptions = (keep: Keep = "recent") => ({
  meta: { keep },
  ...(keep === "never" && { gcTime: 5 * MINUTE_MS }),
});

export function createReadCache(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // What was deleted or hidden from this person must not live on in their cache.
        const isGone = error instanceof RefusedError && [403, 404].includes(error.status);
        if (isGone) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        // The phone's idea of "online" is unreliable, so calls are always tried.
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: FRESH_FOR_MS,
        gcTime: Number.POSITIVE_INFINITY,
        retry: (failures, error) =>
          failures < 1 &&
          error instanceof RetryLaterError &&
          error.reason === "busy" &&
          (error.retryAfterMs ?? 0) <= LONGEST_SILENT_WAIT_MS,
        retryDelay: retryWaitMs,
      },
      mutations: { networkMode: "always" },
    },
  });
}

const KEPT: DehydrateOptions = {
  shouldDehydrateMutation: () => false,
  shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.keep !== "never",
};

/** A save writes the whole cache, which typing a search or failing to refetch must not cost. */
function changesWhatIsKept(event: QueryCacheNotifyEvent): boolean {
  if (event.query.meta?.keep === "never") return false;
  if (event.type !== "updated") return event.type === "removed";
  return event.action.type === "success" || event.action.type === "setState";
}

/** Fills the cache from one person's storage and keeps it saved. Returns the way to stop. */
export async function persistReadCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  userId: string,
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: userKey(userId, "reads"),
    throttleTime: SAVE_EVERY_MS,
    serialize: serializeWithinBudget,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // A throttled save can come due after sign-out has erased the key.
      setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
  });
  const target = { queryClient, persister, buster: FORMAT_VERSION };

  // An unreadable cache is only a cold start.
  await persistQueryClientRestore({ ...target, maxAge: Number.POSITIVE_INFINITY }).catch(() => {});
  queryClient.invalidateQueries();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (changesWhatIsKept(event)) persistQueryClientSave({ ...target, dehydrateOptions: KEPT });
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
