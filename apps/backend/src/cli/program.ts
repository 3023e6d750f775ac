// Commands load what they work with when they run, so that help and usage errors come at once.
import { Command, CommanderError } from "commander";
import { addAccountCommands } from "./accounts";
import { addBackupCommands } from "./backup";
import type { CliContext } from "./context";
import { explainFailure } from "./explain-failure";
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
    context.stderr.write(`${explainFailure(error)}\n`);
    return 1;
  }
}
