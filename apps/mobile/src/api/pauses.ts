import { RetryLaterError } from "./errors";

const EVERY_CALL = "*";

/**
 * Keeps to `Retry-After`, whatever sets off the next try: a timer, an event or a tap. A busy server
 * (503) pauses every call, and a limit (429) only the signed-in call that met it.
 */
export function createPauses() {
  const pauses = new Map<string, { untilMs: number; message: string }>();
  return {
    note(call: string | undefined, status: number, failure: Error): void {
      const key = status === 503 ? EVERY_CALL : call;
      if (!key || !(failure instanceof RetryLaterError) || !failure.retryAfterMs) return;
      const untilMs = performance.now() + failure.retryAfterMs;
      pauses.set(key, { untilMs, message: failure.message });
    },
    /** Throws what the server would, without troubling it. */
    check(call: string | undefined): void {
      for (const [key, { untilMs, message }] of pauses) {
        const retryAfterMs = untilMs - performance.now();
        if (retryAfterMs <= 0) pauses.delete(key);
        else if (key === call || key === EVERY_CALL) {
          throw new RetryLaterError("busy", { message, retryAfterMs });
        }
      }
    },
  };
}
