import type { Endpoint } from "@festival/shared/contract/endpoint";
import { type UseMutationResult, useMutation, useQueryClient } from "@tanstack/react-query";
import { showToast } from "../ui/toast";
import type { CallInput, CallResult } from "./client";
import { messageOf } from "./errors";
import { readKey } from "./read-key";
import { useApi } from "./use-api";

interface WriteOptions<E extends Endpoint> {
  /** Reads that this write makes stale. */
  refreshes?: readonly Endpoint[];
  onSuccess?(result: CallResult<E>, input: CallInput<E>): unknown;
  /** Replaces the toast that shows a failure. */
  onError?(error: Error, input: CallInput<E>): unknown;
}

/** An online-only write: `mutate({params, body})`. Plans and posts go through their queues. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { refreshes = [], onSuccess, onError }: WriteOptions<E> = {},
): UseMutationResult<CallResult<E>, Error, CallInput<E>> {
  const api = useApi();
  const reads = useQueryClient();
  return useMutation({
    mutationFn: (input: CallInput<E>) =>
      api.call<Endpoint>(endpoint, input as never) as Promise<CallResult<E>>,
    onSuccess(result, input) {
      for (const stale of refreshes) reads.invalidateQueries({ queryKey: readKey(stale) });
      return onSuccess?.(result, input);
    },
    onError: onError ?? ((error) => showToast(messageOf(error), { tone: "danger" })),
  });
}
