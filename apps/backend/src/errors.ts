import type { ErrorCode } from "@festival/shared/contract/errors";

/** A request that is turned down. Its message is shown to the user, by the app or the CLI. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

/** Also the answer for something that exists but is hidden from the viewer. */
export const notFound = (what: string): Refusal => new Refusal("not_found", `${what} not found`);

export const invalidField = (field: string, message: string): Refusal =>
  new Refusal("invalid_input", `${field}: ${message}`, { field });

/** Something that the operator can put right. Printed without a stack trace. */
export class OperatorError extends Error {}
