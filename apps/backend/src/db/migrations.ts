import { sql } from "drizzle-orm";
import { type MigrationMeta, readMigrationFiles } from "drizzle-orm/migrator";
import { OperatorError } from "../errors";
import { MIGRATIONS_DIR } from "../paths";
import { type Db, rowsOf } from "./database";

export const knownMigrations = (): MigrationMeta[] =>
  readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

export async function lastMigrationOf(db: Db): Promise<number> {
  const [last] = await rowsOf<{ stamp: string }>(
    db,
    sql`select max(created_at) as stamp from drizzle.__drizzle_migrations`,
  );
  return Number(last!.stamp);
}

/** Drizzle's migrator finds nothing to do on a newer database, and says nothing. */
export async function refuseIfNewer(db: Db): Promise<void> {
  if ((await lastMigrationOf(db)) <= knownMigrations().at(-1)!.folderMillis) return;
  throw new OperatorError(
    "A newer release has migrated this database. Install that release, or restore a backup made before the upgrade.",
  );
}
