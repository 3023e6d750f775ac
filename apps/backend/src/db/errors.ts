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

/** A wrong user or password, no such database, or no right to it. */
export const isAccessRefused = (error: unknown): boolean =>
  /^(28...|3D000|42501)$/.test(String(driverError(error).code));

// SQLSTATE classes for connections, deadlocks, resources and shutdown; then the driver's own codes.
const TRANSIENT_CODE = /^(08...|40...|53...|57P0.|CONNECT(ION)?_\w+|QUEUE_TIMEOUT)$/;
// A container that has stopped also loses its name and its address.
const NETWORK_CODE = /^E(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH)$/;

export const isTransient = (error: unknown): boolean =>
  [TRANSIENT_CODE, NETWORK_CODE].some((codes) => codes.test(String(driverError(error).code)));
