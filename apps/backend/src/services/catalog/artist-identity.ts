import { and, asc, eq, or, sql } from "drizzle-orm";
import type { Db } from "../../db/database";
import { artists } from "../../db/schema/catalog";

export type ArtistRow = typeof artists.$inferSelect;

export interface ArtistIdentity {
  name: string;
  mbid?: string | null;
}

/** Ignores case and the style of apostrophe, but no letter: MØ is not Mo. */
export const artistKey = (name: string): string =>
  name.normalize("NFC").toLowerCase().replace(/[‘’]/g, "'");

/** Two artists are the same by `mbid`, else by name. Namesakes with different mbids stay apart. */
export class ArtistIndex<Entry extends ArtistIdentity> {
  private readonly byMbid = new Map<string, Entry>();
  private readonly byName = new Map<string, Entry[]>();

  add(entry: Entry, key = artistKey(entry.name)): void {
    if (entry.mbid) this.byMbid.set(entry.mbid, entry);
    const namesakes = this.byName.get(key);
    if (!namesakes) this.byName.set(key, [entry]);
    else if (!namesakes.includes(entry)) namesakes.push(entry);
  }

  find({ name, mbid }: ArtistIdentity): Entry | undefined {
    const namesakes = this.byName.get(artistKey(name));
    if (!mbid) return namesakes?.[0];
    return this.byMbid.get(mbid) ?? namesakes?.find((entry) => !entry.mbid);
  }
}

/** The stored artists that any of `wanted` could be. Samples and real artists never mix. */
export async function loadArtistIndex(
  db: Db,
  wanted: readonly ArtistIdentity[],
  isSample: boolean,
): Promise<ArtistIndex<ArtistRow>> {
  const index = new ArtistIndex<ArtistRow>();
  if (wanted.length === 0) return index;
  const keys = [...new Set(wanted.map(({ name }) => artistKey(name)))];
  const mbids = [...new Set(wanted.flatMap(({ mbid }) => mbid ?? []))];
  const rows = await db
    .select()
    .from(artists)
    .where(
      and(
        eq(artists.isSample, isSample),
        or(
          sql`${artists.nameKey} = any(${sql.param(keys)}::text[])`,
          sql`${artists.mbid} = any(${sql.param(mbids)}::text[])`,
          sql`${artists.importedKey} = any(${sql.param(keys)}::text[])`,
        ),
      ),
    )
    .orderBy(asc(artists.id));
  for (const row of rows) index.add(row, row.nameKey);
  for (const row of rows) if (row.importedKey) index.add(row, row.importedKey);
  return index;
}
