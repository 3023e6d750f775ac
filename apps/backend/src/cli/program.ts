import { Command, CommanderError } from "commander";
import { OperatorError, Refusal } from "../errors";
import { addAccountCommands } from "./accounts";
import type { CliContext } from "./context";
import { addImportCommands } from "./import";
import { addSampleCommands } from "./sample";

/** Runs one command line and returns its exit code. */
export async function runCommand(args: string[], context: CliContext): Promise<number> {
  const program = new Command("festival-schedule").exitOverride().configureOutput({
    writeOut: (text) => context.stdout.write(text),
    writeErr: (text) => context.stderr.write(text),
  });
  // Listed for the help text; `main` starts a server before it gets here.
  program.command("start").description("Serve, first filling an empty embedded database");
  program.command("serve").description("Serve whatever the database holds");
  addImportCommands(program, context);
  addSampleCommands(program, context);
  addAccountCommands(program, context);

  try {
    await program.parseAsync(args, { from: "user" });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof Refusal || error instanceof OperatorError)) throw error;
    context.stderr.write(`${error.message}\n`);
    return 1;
  }
}
