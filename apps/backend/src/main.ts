import { type Command, CommanderError } from "commander";
import { version } from "../../../package.json";
import type { CliContext } from "./cli/context";
import { runCommand } from "./cli/program";
import { runThroughServer } from "./cli/through-server";
import { readConfig } from "./config";
import type { Services } from "./services";

const { env, stdout, stderr } = process;
const args = process.argv.slice(2);
const isCheckoutScript = env.npm_package_name === "festival-schedule" && env.npm_command !== "exec";
const installedName = env.npm_command === "exec" ? "npx festival-schedule" : "festival-schedule";

const opener = () => import("./open-services");
let opened: Services | undefined;

const context: CliContext = {
  get config() {
    return readConfig(env);
  },
  services: async () => (opened ??= await (await opener()).openServices(context.config)),
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  cwd: (isCheckoutScript && env.INIT_CWD) || process.cwd(),
  stdout,
  stderr,
};

async function serve(): Promise<void> {
  const [{ runServer }, { openServices }] = await Promise.all([import("./server"), opener()]);
  console.log(`Serving at ${await runServer(await openServices(context.config))}`);
}

function addTerminalCommands(program: Command): void {
  // Usage lines begin as the person did.
  program.name(isCheckoutScript ? "npm run cli --" : installedName);
  const serving = [
    program
      .command("start")
      .description("Serve, first filling an empty embedded database")
      .action(async () => void (await (await import("./start")).start())),
    program.command("serve").description("Serve whatever the database holds").action(serve),
  ];
  program.version(version).hook("preAction", async (_, command) => {
    if (serving.includes(command) || context.config.databaseUrl) return;
    const exitCode = await runThroughServer(args, context);
    if (exitCode !== undefined) throw new CommanderError(exitCode, "ranInServer", "");
  });
}

try {
  process.exitCode = await runCommand(args, context, addTerminalCommands);
} finally {
  if (opened) await (await opener()).closeServices(opened);
}
// A server that could not start still holds its database open. Output is flushed first.
if (process.exitCode) stdout.write("", () => stderr.write("", () => process.exit()));
