import type { ErrorBody } from "@festival/shared/contract/errors";

/** Our server understood the call and said no. Repeating it will not help. */
export class RefusedError extends Error {
  override readonly name = "RefusedError";
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, { code, message, field }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

const RETRY_MESSAGES = {
  unreachable: "Can't reach the server. Check your connection and try again.",
  busy: "The server can't do that right now. Try again in a moment.",
  "signed-out": "Sign in again to continue.",
} as const;

export type RetryReason = keyof typeof RETRY_MESSAGES;

/** The call may or may not have arrived. Keep the edit and send it again later. */
export class RetryLaterError extends Error {
  override readonly name = "RetryLaterError";
  readonly reason: RetryReason;
  /** How long the server asked us to wait, if it did. */
  readonly retryAfterMs: number | undefined;

  constructor(reason: RetryReason, details: { message?: string; retryAfterMs?: number } = {}) {
    super(details.message ?? RETRY_MESSAGES[reason]);
    this.reason = reason;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export const isUnreachable = (error: unknown): boolean =>
  error instanceof RetryLaterError && error.reason === "unreachable";

export const isNotFound = (error: unknown): boolean =>
  error instanceof RefusedError && error.status === 404;

export const isApiError = (error: unknown): error is RefusedError | RetryLaterError =>
  error instanceof RefusedError || error instanceof RetryLaterError;

/** What to tell the user about any failure. */
export const messageOf = (error: unknown): string =>
  isApiError(error) ? error.message : "Something went wrong. Try again.";
