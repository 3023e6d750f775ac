import { rm } from "node:fs/promises";
import type { Command } from "commander";
import { dataPath } from "../paths";
import type { Services } from "../services";
import { keepDemoSignIns } from "../services/world/demo-sign-ins";
import type { CliContext } from "./context";

const sampleWorld = () => import("../services/world/sample-world");

/** Adds the sample world, and returns its demo sign-ins as text. */
export async function addSamples(services: Services): Promise<string> {
  const { signIns } = await (await sampleWorld()).addSampleWorld(services);
  const lines = signIns.map(
    ({ role, email, password }) => `  ${role.padEnd(17)}${email.padEnd(25)}${password}\n`,
  );
  const text = `Demo sign-ins:\n${lines.join("")}`;
  if (services.database.kind === "embedded") await keepDemoSignIns(services.config, text);
  return text;
}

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
      const { removeSampleWorld } = await sampleWorld();
      const { festivals, artists, people } = await removeSampleWorld(await context.services());
      await rm(dataPath(context.config, "demoSignIns"), { force: true });
      context.stdout.write(
        `Removed ${festivals} festivals, ${artists} artists and ${people} people.\n`,
      );
    });
}
