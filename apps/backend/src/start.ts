import { existsSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { addSamples, storedDemoSignIns } from "./cli/sample";
import { type Config, readConfig } from "./config";
import { catalogRevision } from "./db/schema/catalog";
import { openServices } from "./open-services";
import { runServer } from "./server";
import type { Services } from "./services";
import { removeSampleWorld } from "./services/world/sample-world";
import { loadStarterDirectory } from "./services/world/starter-directory";

/** Only a database whose catalog has never changed is filled, so removed samples stay removed. */
async function fillIfEmpty(services: Services): Promise<void> {
  if (services.database.kind !== "embedded") return;
  const unfinished = join(services.config.dataDir, "filling");
  if (existsSync(unfinished)) await removeSampleWorld(services);
  else if ((await services.db.$count(catalogRevision)) > 0) return;

  console.error("Filling the new database with the starter directory and the sample world.");
  await writeFile(unfinished, "");
  await loadStarterDirectory(services);
  await addSamples(services);
  await rm(unfinished);
}

/** Serves for a person at a terminal, once `alongside` is done too. */
export async function start(
  alongside?: Promise<void>,
  defaults: Record<string, string> = {},
): Promise<Config> {
  const config = readConfig({ LOG_LEVEL: "warn", ...defaults, ...process.env });
  const services = await openServices(config);
  await Promise.all([fillIfEmpty(services), alongside]);
  const url = await runServer(services);
  console.log(`\nMusic Festival Schedule is at ${url}/app/\n\n${await storedDemoSignIns(config)}`);
  return config;
}
