import { resolve } from "node:path";
import {
  IMPORT_FIELDS,
  type ImportKind,
  readingOptionsSchema,
} from "@festival/shared/contract/imports";
import { type Command, InvalidArgumentError, Option } from "commander";
import { OperatorError } from "../errors";
import { fileAt } from "../services/import/readers/import-file";
import type { ImportRequest } from "../services/import/request";
import type { CliContext } from "./context";
import { showProgress } from "./import-progress";
import { formatReport } from "./import-report";

type Options = Omit<ImportRequest, "kind" | "file"> & {
  unconfirmed?: boolean;
  json?: boolean;
  verbose?: boolean;
};

function addPair(text: string, pairs: Record<string, string> = {}): Record<string, string> {
  const at = text.indexOf("=");
  if (at < 1) throw new InvalidArgumentError("Write it as field=value.");
  return { ...pairs, [text.slice(0, at).trim()]: text.slice(at + 1).trim() };
}

function lineArgument(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  throw new InvalidArgumentError("Give a line number.");
}

function dateArgument(text: string): string {
  if (readingOptionsSchema.shape.weekOf.safeParse(text).success) return text;
  throw new InvalidArgumentError("Write it as YYYY-MM-DD.");
}

async function importFrom(
  path: string,
  kind: ImportKind,
  options: Options,
  context: CliContext,
): Promise<void> {
  const file = await fileAt(resolve(context.cwd, path));
  const [services, { runImport }] = await Promise.all([
    context.services(),
    import("../services/import/run-import"),
  ]);
  const progress = showProgress(context.stderr);
  const report = await runImport(services, {
    ...options,
    kind,
    file,
    datesConfirmed: !options.unconfirmed,
    onProgress: progress.update,
  }).finally(progress.stop);
  context.stdout.write(
    options.json
      ? `${JSON.stringify(report, null, 2)}\n`
      : formatReport(report, { ...options, kind, name: file.name }),
  );
  if (report.problem) throw new OperatorError(`${report.problem} Nothing was changed.`);
}

export function addImportCommands(program: Command, context: CliContext): void {
  const parent = program.command("import").description("Fill or update the catalog from a file");
  const choice = (flags: string, description: string, choices: string[]) =>
    new Option(flags, description).choices(choices);
  const dateOrder = () => choice("--date-order <order>", "how to read 01/02/2027", ["dmy", "mdy"]);
  const command = (kind: ImportKind, description: string): Command =>
    parent
      .command(kind)
      .description(description)
      .argument("<file>")
      .option(
        "--map <field=column>",
        "take a field from a column: a header, or a number from 1",
        addPair,
      )
      .option("--set <field=value>", "give a field a value in the rows that have none", addPair)
      .option("--dry-run", "report what would change, and change nothing")
      .option("--encoding <name>", "for text that is not UTF-8, such as windows-1252")
      .option("--header-line <line>", "the header's line, or 0 for none", lineArgument)
      .option("--verbose", "list every change")
      .option("--json", "print the report as JSON")
      .addHelpText("after", `\nFields: ${IMPORT_FIELDS[kind].join(", ")}`)
      .action((path: string, options: Options) => importFrom(path, kind, options, context));

  command("festivals", "From a table, a calendar or MusicBrainz's event dump")
    .option("--source <label>", "the source to record, in place of the file's name")
    .option("--unconfirmed", "mark the file's dates as unconfirmed")
    .addOption(dateOrder());
  command("artists", "From a table");
  command("timetable", "From a table, a calendar or a Clashfinder export")
    .requiredOption("--festival <name or id>", "the festival that it belongs to")
    .option("--replace", "the file is the whole timetable: cancel the sets that it lacks")
    .option("--week-of <date>", "the first of the seven days that weekdays refer to", dateArgument)
    .addOption(dateOrder())
    .addOption(choice("--clock <clock>", "how to read 7:30 with no am or pm", ["24", "pm"]))
    .addOption(
      choice("--small-hours <under>", "whether 01:00 under Friday is in its night or on its date", [
        "night",
        "date",
      ]),
    );
  parent
    .command("starter")
    .description("The starter directory of festivals and artists that comes with the program")
    .action(async () => {
      const { loadStarterDirectory } = await import("../services/world/starter-directory");
      await loadStarterDirectory(await context.services());
      context.stdout.write(
        "Imported the starter directory. It is model-compiled and unverified.\n",
      );
    });
}
