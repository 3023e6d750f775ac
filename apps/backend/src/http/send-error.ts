import { randomUUID } from "node:crypto";
import { type ErrorBody, STATUS_BY_ERROR_CODE } from "@festival/shared/contract/errors";
import type { Context } from "hono";
import type { Logger } from "pino";
import { isDiskFull, isMissingReference, isTransient, withoutQuery } from "../db/errors";
import { notFound, Refusal } from "../errors";

/** Spread out, so that phones turned away together do not all return together. */
export const busy = (): Refusal =>
  new Refusal("unavailable", "The server is busy. Try again in a moment.", {
    retryAfterSeconds: 1 + Math.floor(Math.random() * 5),
  });

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (isMissingReference(error)) return notFound("Something that this refers to was");
  return isTransient(error) ? busy() : undefined;
}

export function sendError(error: unknown, http: Context, log: Logger): Response {
  if (isDiskFull(error)) log.error("the database's disk is full");
  const refusal = asRefusal(error);
  if (!refusal) {
    const requestId = randomUUID();
    // The drivers' errors also carry the query's values, which are people's own text.
    const { stack } = withoutQuery(error) as Error;
    log.error({ requestId, stack }, "request failed");
    const message = `Something went wrong on the server (request ${requestId})`;
    return http.json({ code: "internal", message, requestId } satisfies ErrorBody, 500);
  }
  const { code, message, details } = refusal;
  if (details.retryAfterSeconds) http.header("retry-after", String(details.retryAfterSeconds));
  const body: ErrorBody = { code, message, field: details.field };
  return http.json(body, STATUS_BY_ERROR_CODE[code]);
}
