import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

type StoredQuery = PersistedClient["clientState"]["queries"][number];

/** Android's AsyncStorage cannot read back an entry much over 2 MB. */
const BUDGET_BYTES = 1_450_000;
const ONE_LIST_BYTES = 1_000_000;

const encoder = new TextEncoder();
const sizeOf = (value: unknown): number => encoder.encode(JSON.stringify(value)).length;

// Answers never change in place, so each is measured once, not on every save.
const measured = new WeakMap<object, number>();
function answerSize(answer: unknown): number {
  if (typeof answer !== "object" || answer === null) return sizeOf(answer);
  if (!measured.has(answer)) measured.set(answer, sizeOf(answer));
  return measured.get(answer)!;
}

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;

/** The whole answer, or a list's first pages, or nothing. */
function fit(data: unknown, roomBytes: number): { data: unknown; bytes: number } | undefined {
  if (!isPaged(data)) {
    const bytes = answerSize(data);
    return bytes <= roomBytes ? { data, bytes } : undefined;
  }
  let bytes = 0;
  let count = 0;
  for (const page of data.pages) {
    const pageBytes = answerSize(page) + sizeOf([data.pageParams[count]]);
    if (bytes + pageBytes > Math.min(roomBytes, ONE_LIST_BYTES)) break;
    bytes += pageBytes;
    count += 1;
  }
  if (count === 0) return undefined;
  const kept = { pages: data.pages.slice(0, count), pageParams: data.pageParams.slice(0, count) };
  return { data: kept, bytes };
}

const rankOf = (query: StoredQuery): number => (query.meta?.keep === "always" ? 0 : 1);

/** Keeps the reads that matter most, then the newest, each as its last good answer. */
export function serializeWithinBudget(client: PersistedClient): string {
  const byWorth = [...client.clientState.queries].sort(
    (a, b) => rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries: StoredQuery[] = [];
  let roomBytes = BUDGET_BYTES;
  for (const { promise: _, ...query } of byWorth) {
    const state: StoredQuery["state"] = {
      ...query.state,
      data: { pages: [], pageParams: [] },
      status: "success",
      fetchStatus: "idle",
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    };
    const frameBytes = sizeOf([{ ...query, state }]);
    const fitted = fit(query.state.data, roomBytes - frameBytes);
    if (!fitted) continue;
    roomBytes -= frameBytes + fitted.bytes;
    queries.push({ ...query, state: { ...state, data: fitted.data } });
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
