import type { SearchKind } from "@festival/shared/contract/search";
import { LIMITS } from "@festival/shared/limits";
import { isSearchable } from "@festival/shared/names/query";
import { useEffect, useMemo, useState } from "react";
import { isUnreachable } from "../../api/errors";
import { useIsReachable } from "../../api/use-api";
import type { Answer } from "./search-answer";
import { useOfflineSearch } from "./use-offline-search";
import { useServerSearch } from "./use-server-search";

const TYPING_PAUSE_MS = 70;
/** Offline, the server is tried only when typing stops. */
const OFFLINE_PAUSE_MS = 600;
/** After this long, what is on the device is shown while the server is still waited for. */
const PATIENCE_MS = 1500;

export interface Search {
  /** False under two characters, when nothing is looked for. */
  isActive: boolean;
  /** Null until there is something to show. */
  answer: Answer | null;
  /** Why the answer comes from the device, if it does. */
  fallback: "offline" | "slow" | "failed" | null;
  error: unknown;
  hasMore: boolean;
  /** The next page could not be had. */
  isMoreFailed: boolean;
  loadMore(): void;
  retry(): void;
}

/** The value, once it has stayed the same for a while. */
function useSettled<Value>(value: Value, delayMs: number): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}

/** Searches as `typed` changes: on the server, or on the device when the server does not answer. */
export function useSearch(typed: string, kind?: SearchKind): Search {
  const isActive = isSearchable(typed);
  const text = isActive ? typed.trim().slice(0, LIMITS.searchLength) : "";
  const isReachable = useIsReachable();
  const settled = useSettled(text, isReachable ? TYPING_PAUSE_MS : OFFLINE_PAUSE_MS);
  const served = useServerSearch(isActive ? settled : "", kind);
  const { isAnswered, error, isMoreFailed, loadMore, retry } = served;

  // Each answer that arrives, even one a few letters behind, starts the wait afresh.
  const isWaiting = isActive && !isAnswered && !error;
  const wait = isWaiting ? (served.answer ?? "first answer") : null;
  const isSlow = useSettled(wait, isWaiting ? PATIENCE_MS : 0) === wait && isWaiting;
  const wasUnreachable = isUnreachable(error);
  useEffect(() => {
    if (isReachable && wasUnreachable) retry();
  }, [isReachable, wasUnreachable, retry]);

  let fallback: Search["fallback"] = null;
  if (!isReachable) fallback = "offline";
  else if (error) fallback = "failed";
  else if (isSlow) fallback = "slow";
  const stored = useOfflineSearch(text, kind, fallback !== null);

  const hasMore = !fallback && served.hasMore;
  const answer = fallback ? stored : served.answer;
  const failure = fallback === "failed" ? error : null;
  // The same object until something in it changes, so that the rows are not redrawn.
  return useMemo(
    () => ({
      isActive,
      answer,
      fallback,
      error: failure,
      hasMore,
      isMoreFailed,
      loadMore: () => void (hasMore && loadMore()),
      retry,
    }),
    [isActive, answer, fallback, failure, hasMore, isMoreFailed, loadMore, retry],
  );
}
