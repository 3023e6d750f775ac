import type { Database } from "../db/database";

/** A digest of each table's rows, whatever their order. */
export async function fingerprintOf(database: Database): Promise<unknown> {
  const tables = await database.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const digests = tables.map(
    ({ name }) => `(select sum(hashtext(each::text)) from "${name}" each) as "${name}"`,
  );
  return (await database.query(`select ${digests.join()}`))[0];
}
