import { getHealth } from "@festival/shared/contract/accounts";
import type { Connection } from "./connection";

const FIRST_PAUSE_MS = 1_000;
const LONGEST_PAUSE_MS = 30_000;
const PROBE_TIMEOUT_MS = 8_000;

export interface ReachabilityWatch {
  /** Asks at once, as when the network changes or the app returns to the front. */
  probe(): void;
  stop(): void;
}

/** While the server is out of reach, asks for its health with growing pauses until it answers. */
export function watchReachability({ reachable, send }: Connection): ReachabilityWatch {
  let pauseMs = FIRST_PAUSE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function plan(): void {
    clearTimeout(timer);
    if (reachable.get()) pauseMs = FIRST_PAUSE_MS;
    else if (!isStopped) timer = setTimeout(probe, pauseMs);
  }

  function probe(): void {
    clearTimeout(timer);
    pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
    send(getHealth, {}, { timeoutMs: PROBE_TIMEOUT_MS }).then(plan, plan);
  }

  const unsubscribe = reachable.subscribe(plan);
  plan();
  return {
    probe() {
      pauseMs = FIRST_PAUSE_MS / 2;
      probe();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
