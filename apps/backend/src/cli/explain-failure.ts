import { isAccessRefused, isTransient, withoutQuery } from "../db/errors";
import { OperatorError, Refusal } from "../errors";

/** What to tell an operator, in place of a stack trace. Throws again what only a developer can fix. */
export function explainFailure(error: unknown): string {
  if (error instanceof Refusal || error instanceof OperatorError) return error.message;
  const cause = withoutQuery(error) as NodeJS.ErrnoException;
  const { message, code, path } = cause;
  if (isTransient(cause)) {
    const advice = "Check it, and DATABASE_URL if that is set, then run this again.";
    return `The database is not available (${message || code}). ${advice}`;
  }
  if (isAccessRefused(cause)) {
    return `PostgreSQL refused: ${message}. DATABASE_URL must name a database and its owner.`;
  }
  if (path) return `Cannot use ${path} (${code}). Check the path, its permissions and free space.`;
  throw cause;
}

/** Runs a program's entry point. */
export async function explainingFailures(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(explainFailure(error));
    process.exit(1);
  }
}
