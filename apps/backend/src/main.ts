import { runThroughServer } from "./cli/through-server";
import { type Config, readConfig } from "./config";
import { reportingOperatorErrors } from "./errors";
import { closeServices, openServices } from "./open-services";
import type { Services } from "./services";

async function serve(config: Config): Promise<void> {
  const { runServer } = await import("./server");
  console.log(`Serving at ${await runServer(await openServices(config))}`);
}

async function runCli(args: string[], config: Config): Promise<number> {
  const { stdout, stderr } = process;
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const context = { config, stdout, stderr, cwd: process.env.INIT_CWD ?? process.cwd() };
  const exitCode = config.databaseUrl ? undefined : await runThroughServer(args, context);
  if (exitCode !== undefined) return exitCode;

  const { runCommand } = await import("./cli/program");
  let opened: Services | undefined;
  try {
    return await runCommand(args, {
      ...context,
      services: async () => (opened ??= await openServices(config)),
    });
  } finally {
    if (opened) await closeServices(opened);
  }
}

await reportingOperatorErrors(async () => {
  const args = process.argv.slice(2);
  if (args.join() === "start") await (await import("./start")).start();
  else if (args.join() === "serve") await serve(readConfig(process.env));
  else process.exitCode = await runCli(args, readConfig(process.env));
});
