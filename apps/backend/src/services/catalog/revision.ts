import { sql } from "drizzle-orm";
import type { Db } from "../../db/database";

/** A server that falls further behind than this reads the whole catalog again. */
const KEPT_REVISIONS = 1000;

export const REVISION_SQL = "coalesce((select revision from catalog_revision), 0)";

/** `festivalIds` are all whose rows were added, changed or deleted. */
export async function raiseRevision(db: Db, festivalIds: readonly string[]): Promise<void> {
  await db.execute(sql`
    with raised as (
      insert into catalog_revision (revision) values (1)
      on conflict (id) do update set revision = catalog_revision.revision + 1 returning revision),
    forgotten as (
      delete from catalog_changes where revision <= (table raised) - ${KEPT_REVISIONS}::int)
    insert into catalog_changes select revision, ${sql.param(festivalIds)}::bigint[] from raised`);
}
