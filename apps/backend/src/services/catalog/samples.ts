import { eq, notExists } from "drizzle-orm";
import { artists, festivals, series } from "../../db/schema/catalog";
import type { CatalogChange } from "./change";

/** Deletes every sample festival and artist, with all that hangs on them. */
export async function removeSampleCatalog(
  change: CatalogChange,
): Promise<Record<"festivals" | "artists", number>> {
  const { db } = change.work;
  const removed = { festivals: 0, artists: 0 };
  for (const [kind, table] of [
    ["festivals", festivals],
    ["artists", artists],
  ] as const) {
    const rows = await db.delete(table).where(eq(table.isSample, true)).returning({ id: table.id });
    for (const { id } of rows) change.namesToIndex[kind].add(id);
    removed[kind] = rows.length;
  }
  await db
    .delete(series)
    .where(notExists(db.select().from(festivals).where(eq(festivals.seriesId, series.id))));
  change.wroteElsewhere = true;
  return removed;
}
