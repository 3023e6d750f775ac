// Commands load what they work with when they run, so that help and usage errors come at once.
import { Command, CommanderError } from "commander";
import { isTransient, withoutQuery } from "../db/errors";
import { OperatorError, Refusal } from "../errors";
import { addAccountCommands } from "./accounts";
import { addBackupCommands } from "./backup";
import type { CliContext } from "./context";
import { addImportCommands } from "./import";
import { addSampleCommands } from "./sample";

/** Runs one command line and returns its exit code. `extend` adds what only a terminal offers. */
export async function runCommand(
  args: string[],
  context: CliContext,
  extend?: (program: Command) => void,
): Promise<number> {
  const program = new Command().exitOverride().configureOutput({
    writeOut: (text) => context.stdout.write(text),
    writeErr: (text) => context.stderr.write(text),
  });
  extend?.(program);
  addImportCommands(program, context);
  addBackupCommands(program, context);
  addSampleCommands(program, context);
  addAccountCommands(program, context);

  try {
    await program.parseAsync(args, { from: "user" });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (isTransient(error)) {
      const { message, code } = withoutQuery(error) as NodeJS.ErrnoException;
      const advice = "Check it, and DATABASE_URL if that is set, then run this again.";
      context.stderr.write(`The database is not available (${message || code}). ${advice}\n`);
      return 1;
    }
    if (!(error instanceof Refusal || error instanceof OperatorError)) throw error;
    context.stderr.write(`${error.message}\n`);
    return 1;
  }
}
