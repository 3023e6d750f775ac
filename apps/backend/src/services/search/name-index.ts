import { SEARCH_KINDS, type SearchKind } from "@festival/shared/contract/search";
import { type Named, spellOut } from "@festival/shared/names/spelling";
import { sql } from "drizzle-orm";
import { inBatches, rowsOf } from "../../db/database";
import type { Work } from "../../services";
import { keysOf, lexemesOf } from "./keys";
import { standingSql } from "./standing";

const NAMES_PER_STATEMENT = 5000;
const NOTE_WRITER = sql`insert into search_writers default values on conflict do nothing`;

/** What a key's row says of its owner. */
export interface Entry extends Named {
  seriesId?: string;
  endsAt?: string | null;
}

const SOURCES = {
  festivals: {
    table: "festivals",
    idType: "bigint",
    fields: `name, aliases, array_remove(array[city, venue_name], null) as places,
      to_char(start_date, 'YYYY') as year, series_id as "seriesId", ends_at as "endsAt"`,
  },
  artists: { table: "artists", idType: "bigint", fields: "name, aliases" },
  people: { table: "users", idType: "uuid", fields: "display_name as name, handle" },
} as const;

type Indexing = Pick<Work, "db" | "now">;

export async function unindexNames(
  { db }: Pick<Work, "db">,
  kind: SearchKind,
  ids: readonly string[],
): Promise<void> {
  // Shown thousands of ids, the planner would scan the whole table for each batch of an import.
  const wanted = sql`array(select unnest(${sql.param(ids)}::text[]))`;
  await db.execute(sql`delete from search_keys where id = any(${wanted}) and kind = ${kind}`);
}

/**
 * Makes these rows findable as they now are. Call it in the transaction that adds or changes a
 * name, alias, handle, city, venue or date. Ids that no longer exist are taken out.
 */
export async function indexNames(
  { db, now }: Indexing,
  kind: SearchKind,
  ids: readonly string[],
): Promise<void> {
  const { table, idType, fields } = SOURCES[kind];
  for (const batch of inBatches([...new Set(ids)], NAMES_PER_STATEMENT)) {
    const sources = await rowsOf<Entry & { id: string; standing: number }>(
      db,
      sql`select id, ${sql.raw(fields)}, ${standingSql(kind, now)} as standing
        from ${sql.raw(table)} source where id = any(${sql.param(batch)}::${sql.raw(idType)}[])
        order by id for no key update of source`,
    );
    const rows = sources.map(({ id, standing, aliases, ...others }) => {
      const entry: Entry = aliases?.length ? { ...others, aliases } : others;
      const spelled = spellOut(entry);
      const keys = keysOf(spelled);
      return {
        id,
        standing,
        words: lexemesOf(kind, spelled),
        entry: JSON.stringify(entry),
        keys: [...keys.keys()],
        depths: [...keys.values()],
      };
    });
    await unindexNames({ db }, kind, batch);
    await db.execute(sql`
      with noted as (${NOTE_WRITER})
      insert into search_keys (kind, id, key, depth, standing, words, entry)
      select ${kind}, id, key, depth, standing, array_to_tsvector(words), entry
      from json_to_recordset(${JSON.stringify(rows)}::text::json) as owner(
        id text, standing int, words text[], entry text, keys text[], depths smallint[]
      ), unnest(keys, depths) as keyed(key, depth)`);
  }
}

/**
 * Puts this transaction in place of all earlier writers. A guide that has missed one of them has
 * missed this one too, so it still learns that it is out of date.
 */
export async function compactWriters({ db }: Pick<Work, "db">): Promise<void> {
  // A restored backup can hold a row that an open transaction has taken for its own.
  await db.execute(
    sql`delete from search_writers where pg_visible_in_snapshot(writer, pg_current_snapshot())`,
  );
  await db.execute(NOTE_WRITER);
}

/**
 * Popularity moves and festivals end with no change to a name. Each `turn` takes the next slice of
 * the catalog, so that no one call is long or holds many locks.
 */
export async function refreshStandings({ db, now }: Indexing, turn: number): Promise<void> {
  for (const kind of SEARCH_KINDS.filter((other) => other !== "people")) {
    const table = sql.raw(SOURCES[kind].table);
    const [last] = await rowsOf<{ id: string | null }>(db, sql`select max(id) as id from ${table}`);
    const slices = Math.floor(Number(last!.id) / NAMES_PER_STATEMENT) + 1;
    const firstId = (turn % slices) * NAMES_PER_STATEMENT;
    await db.execute(sql`
      with fresh as materialized (
        select id::text collate "C" as id, ${standingSql(kind, now)} as standing
        from ${table} source where id >= ${firstId} and id < ${firstId + NAMES_PER_STATEMENT}
      )
      update search_keys set standing = fresh.standing from fresh
      where kind = ${kind} and search_keys.id = fresh.id and search_keys.standing <> fresh.standing`);
  }
}
