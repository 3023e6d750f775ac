import { existsSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { addSamples } from "./cli/sample";
import { readConfig } from "./config";
import { catalogRevision } from "./db/schema/catalog";
import { openServices } from "./open-services";
import { dataPath } from "./paths";
import { runServer } from "./server";
import type { Services } from "./services";
import { storedDemoSignIns } from "./services/world/demo-sign-ins";

/** Only a database whose catalog has never changed is filled, so removed samples stay removed. */
async function fillIfEmpty(services: Services): Promise<void> {
  if (services.database.kind !== "embedded") return;
  const unfinished = dataPath(services.config, "fillingMark");
  const wasInterrupted = existsSync(unfinished);
  if (!wasInterrupted && (await services.db.$count(catalogRevision)) > 0) return;

  console.error("Filling the new database with the starter directory and the sample world.");
  const { removeSampleWorld } = await import("./services/world/sample-world");
  const { loadStarterDirectory } = await import("./services/world/starter-directory");
  if (wasInterrupted) await removeSampleWorld(services);
  await writeFile(unfinished, "");
  await loadStarterDirectory(services);
  await addSamples(services);
  await rm(unfinished);
}

/** Serves for a person at a terminal, once `alongside` is done too. Returns its address. */
export async function start(
  alongside?: Promise<void>,
  defaults: Record<string, string> = {},
): Promise<URL> {
  const config = readConfig({ LOG_LEVEL: "warn", ...defaults, ...process.env });
  const services = await openServices(config);
  await Promise.all([fillIfEmpty(services), alongside]);
  const url = await runServer(services);
  console.log(`\nMusic Festival Schedule is at ${url}/app/\n\n${await storedDemoSignIns(config)}`);
  return new URL(url);
}
