// Every table and sequence, found in PostgreSQL's own catalog, so a new one needs nothing here.
import { sql } from "drizzle-orm";
import { type Db, rowsOf } from "../../db/database";
import { knownMigrations } from "../../db/migrations";
import { newerRelease, type Receiver } from "./backup-file";

/** A megabyte of table. */
const PAGES_A_PIECE = 128;

interface Table {
  name: string;
  pages: number;
  /** Quoted, without those that PostgreSQL computes. */
  columns: string;
}

const listTables = (db: Db): Promise<Table[]> =>
  rowsOf(
    db,
    sql`select relname::text as name,
          (pg_relation_size(oid) / current_setting('block_size')::int)::int as pages,
          (select string_agg(quote_ident(attname), ', ') from pg_attribute
           where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
          ) as columns
        from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' order by 1`,
  );

/** The number before each sequence's next. `pg_sequences` has none for one that was set and not used. */
async function sequencesOf(db: Db): Promise<Record<string, string>> {
  const names = await rowsOf<{ name: string }>(
    db,
    sql`select sequencename::text as name from pg_sequences where schemaname = 'public' order by 1`,
  );
  const sequences: Record<string, string> = {};
  for (const { name } of names) {
    const [taken] = await rowsOf<{ value: string }>(
      db,
      sql`select last_value - (not is_called)::int as value from ${sql.identifier(name)}`,
    );
    if (Number(taken!.value) > 0) sequences[name] = taken!.value;
  }
  return sequences;
}

/** Call it in a transaction. Returns where each sequence stands. */
export async function copyTables(db: Db, take: Receiver["rows"]): Promise<Record<string, string>> {
  for (const { name, pages } of await listTables(db)) {
    for (let page = 0; page < pages; page += PAGES_A_PIECE) {
      const [piece] = await rowsOf<{ json: string | null }>(
        db,
        sql`select json_agg(stored.*)::text as json from ${sql.identifier(name)} stored
            where ctid >= ${`(${page},0)`}::tid and ctid < ${`(${page + PAGES_A_PIECE},0)`}::tid`,
      );
      if (piece!.json) await take(name, piece!.json);
    }
  }
  return sequencesOf(db);
}

/** The statements that build the schema as it stood at a migration, and those that came later. */
export function migrationsAround(stamp: number): { upTo: string[]; after: string[] } {
  const all = knownMigrations();
  const count = all.findIndex((migration) => migration.folderMillis === stamp) + 1;
  if (count === 0) throw newerRelease();
  const statements = (some: typeof all): string[] => some.flatMap((migration) => migration.sql);
  return { upTo: statements(all.slice(0, count)), after: statements(all.slice(count)) };
}

const runAll = (db: Db, statements: string[]): Promise<void> =>
  db.transaction(async (tx) => {
    for (const statement of statements) await tx.execute(sql.raw(statement));
  });

/** Building an index from all its rows is far quicker than adding them one by one. */
async function withoutPlainIndexes(db: Db, load: () => Promise<void>): Promise<void> {
  const indexes = await rowsOf<{ name: string; definition: string }>(
    db,
    sql`select oid::regclass::text as name, pg_get_indexdef(oid) as definition
        from pg_class join pg_index on indexrelid = oid
        where relnamespace = 'public'::regnamespace and not indisunique`,
  );
  for (const { name } of indexes) await db.execute(sql.raw(`drop index ${name}`));
  await load();
  for (const { definition } of indexes) await db.execute(sql.raw(definition));
}

/** Wipes a new database, gives it the rows in the schema that they came from, and migrates them. */
export async function loadTables(
  db: Db,
  { migration, sequences }: { migration: number; sequences: Record<string, string> },
  fill: (take: Receiver["rows"]) => Promise<void>,
): Promise<void> {
  const { upTo, after } = migrationsAround(migration);
  await runAll(db, ["drop schema public cascade", "create schema public", ...upTo]);
  const tables = new Map((await listTables(db)).map((table) => [table.name, table]));
  // A migration may have added rows of its own, and the backup has those too.
  await runAll(db, [`truncate ${[...tables.keys()].map((name) => `"${name}"`).join(", ")}`]);

  const insert: Receiver["rows"] = (name, json) =>
    db.transaction(async (tx) => {
      if (!tables.has(name)) throw new Error(`the backup has rows of an unknown table, ${name}`);
      const table = sql.identifier(name);
      const columns = sql.raw(tables.get(name)!.columns);
      // Rows come in no order, so foreign keys and other triggers are switched off.
      await tx.execute(sql`set local session_replication_role = replica`);
      await tx.execute(sql`insert into ${table} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${table}, ${json}::text::json)`);
    });
  await withoutPlainIndexes(db, () => fill(insert));
  for (const [name, value] of Object.entries(sequences)) {
    await db.execute(sql`select setval(quote_ident(${name}), ${value}::bigint)`);
  }
  await runAll(db, after);
  await db.execute(sql`vacuum analyze`);
}
