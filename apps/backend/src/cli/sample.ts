import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Command } from "commander";
import type { Config } from "../config";
import type { Services } from "../services";
import { addSampleWorld, removeSampleWorld } from "../services/world/sample-world";
import type { CliContext } from "./context";

const signInsFile = ({ dataDir }: Config): string => join(dataDir, "demo-sign-ins.txt");

/** Adds the sample world, and returns its demo sign-ins as text. */
export async function addSamples(services: Services): Promise<string> {
  const { signIns } = await addSampleWorld(services);
  const lines = signIns.map(
    ({ role, email, password }) => `  ${role.padEnd(17)}${email.padEnd(25)}${password}\n`,
  );
  const text = `Demo sign-ins:\n${lines.join("")}`;
  // Kept so that every start can print them; only their hashes are in the database.
  if (services.database.kind === "embedded") {
    await writeFile(signInsFile(services.config), text, { mode: 0o600 });
  }
  return text;
}

export const storedDemoSignIns = (config: Config): Promise<string> =>
  readFile(signInsFile(config), "utf8").catch(() => "");

export function addSampleCommands(program: Command, context: CliContext): void {
  const sample = program.command("sample").description("Add or remove the fictional sample world");
  sample
    .command("add")
    .description("Add sample festivals, one of them on now, and demo accounts")
    .action(async () => void context.stdout.write(await addSamples(await context.services())));
  sample
    .command("remove")
    .description("Remove every sample festival, artist and person, and any plans made for them")
    .action(async () => {
      const { festivals, artists, people } = await removeSampleWorld(await context.services());
      await rm(signInsFile(context.config), { force: true });
      context.stdout.write(
        `Removed ${festivals} festivals, ${artists} artists and ${people} people.\n`,
      );
    });
}
