import { DrizzleQueryError } from "drizzle-orm/errors";

interface DriverError {
  code?: string;
  constraint?: string;
  constraint_name?: string;
}

/** The driver's own error. Drizzle's wrapper quotes the parameters, which must stay out of logs. */
export const withoutQuery = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

const driverError = (error: unknown): DriverError => withoutQuery(error) ?? {};

export function violatedConstraint(error: unknown): string | undefined {
  const { constraint, constraint_name } = driverError(error);
  return constraint ?? constraint_name;
}

export const isMissingReference = (error: unknown): boolean => driverError(error).code === "23503";

export const isDiskFull = (error: unknown): boolean => driverError(error).code === "53100";

// SQLSTATE classes for connections, deadlocks, resources and shutdown; then the socket's own codes.
const TRANSIENT_CODE =
  /^(08...|40...|53...|57P0.|CONNECT(ION)?_\w+|QUEUE_TIMEOUT|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;

export const isTransient = (error: unknown): boolean =>
  TRANSIENT_CODE.test(String(driverError(error).code));
