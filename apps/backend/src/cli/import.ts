import type { Command } from "commander";
import type { CliContext } from "./context";

export function addImportCommands(program: Command, _context: CliContext): void {
  program.command("import").description("Fill or update the catalog from a file");
}
