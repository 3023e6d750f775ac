import { randomBytes } from "node:crypto";
import { readFileSync, statSync, writeFileSync } from "node:fs";
import pino from "pino";
import type { Config } from "./config";
import type { Database } from "./db/database";
import { OperatorError } from "./errors";
import { dataPath } from "./paths";
import { openEventBus } from "./realtime/event-bus";
import type { Clock, Services } from "./services";
import { folderMediaStore } from "./services/media/media-store";

async function openDatabase(config: Config): Promise<Database> {
  if (!config.databaseUrl) {
    const { openEmbedded } = await import("./db/embedded");
    return openEmbedded({ folder: dataPath(config, "database") });
  }
  if (!config.signingSecret) {
    throw new OperatorError(
      "Set SIGNING_SECRET (32 characters or more, the same on every server) with DATABASE_URL.",
    );
  }
  const { openPostgres } = await import("./db/postgres");
  return openPostgres(config.databaseUrl, config.databasePool);
}

function storedSecret(config: Config): string {
  const file = dataPath(config, "secret");
  // A crash or a full disk can leave it empty, and an empty key would sign nothing safely.
  if (!statSync(file, { throwIfNoEntry: false })?.size) {
    writeFileSync(file, randomBytes(32).toString("hex"), { mode: 0o600, flush: true });
  }
  return readFileSync(file, "utf8");
}

export async function openServices(
  config: Config,
  given: { database?: Database; clock?: Clock } = {},
): Promise<Services> {
  const log = pino({ level: config.logLevel }, pino.destination({ dest: 2, sync: false }));
  const database = given.database ?? (await openDatabase(config));
  return {
    config,
    database,
    db: database.db,
    clock: given.clock ?? Date,
    bus: await openEventBus(database, log),
    media: folderMediaStore(config.mediaDir),
    log,
    secret: config.signingSecret ?? storedSecret(config),
  };
}

export async function closeServices({ bus, database }: Services): Promise<void> {
  await bus.flush();
  await database.close();
}
