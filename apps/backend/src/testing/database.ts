import { createHash, randomUUID } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import { dirname, join } from "node:path";
import postgres from "postgres";
import type { Database } from "../db/database";
import { openEmbedded } from "../db/embedded";
import { openPostgres } from "../db/postgres";
import { MIGRATIONS_DIR } from "../paths";

// Creating and migrating PGlite takes seconds; loading a dump of one takes a fraction of that.
export async function migratedDump(): Promise<Blob> {
  const hash = createHash("sha256");
  for (const name of readdirSync(MIGRATIONS_DIR).filter((file) => file.endsWith(".sql"))) {
    hash.update(readFileSync(join(MIGRATIONS_DIR, name)));
  }
  hash.update(readFileSync(join(MIGRATIONS_DIR, "meta/_journal.json")));
  const file = join(MIGRATIONS_DIR, `../node_modules/.cache/${hash.digest("hex")}.tar`);
  if (!existsSync(file)) {
    const database = await openEmbedded({});
    const partial = `${file}.${randomUUID()}`;
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(partial, Buffer.from(await (await database.dump()).arrayBuffer()));
    renameSync(partial, file);
    await database.close();
  }
  return new Blob([readFileSync(file)]);
}

/** Makes an empty database on the PostgreSQL server at `serverUrl`, and returns its URL. */
export async function createPostgresDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const admin = postgres(serverUrl, { max: 1 });
  await admin`create database ${admin(name)}`;
  await admin.end();
  return new URL(name, serverUrl).href;
}

/** A new database: on the PostgreSQL at TEST_DATABASE_URL if that is set, else PGlite in memory. */
export async function openTestDatabase(): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl
    ? openPostgres(await createPostgresDatabase(serverUrl), 5)
    : openEmbedded({ from: await migratedDump() });
}
