import { RetryLaterError } from "./errors";

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

/** At least what the server asked for. A whole field gets its signal back at once, hence the jitter. */
export function retryWaitMs(earlierFailures: number, error: unknown): number {
  const ceilingMs = Math.min(FIRST_WAIT_MS * 2 ** earlierFailures, LONGEST_WAIT_MS);
  const askedMs = (error instanceof RetryLaterError && error.retryAfterMs) || 0;
  return askedMs + ceilingMs * (0.5 + Math.random() / 2);
}

export interface Backoff {
  /** Runs the task after a wait that doubles each time. Does nothing if it is already waiting. */
  retryLater(error?: unknown): void;
  /** Drops the pending retry; the next wait is still a longer one. */
  cancel(): void;
  reset(): void;
}

export function createBackoff(task: () => void): Backoff {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    retryLater(error) {
      if (timer !== undefined) return;
      const waitMs = retryWaitMs(failures++, error);
      timer = setTimeout(() => {
        timer = undefined;
        task();
      }, waitMs);
    },
    cancel,
    reset() {
      failures = 0;
      cancel();
    },
  };
}
