import { type SQL, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type { Database } from "./database";

const dialect = new PgDialect({ casing: "snake_case" });

/** A fragment that binds no values, as text. */
export const textOf = (fragment: SQL): string => dialect.sqlToQuery(fragment).sql;

/**
 * Turns SQL made of fragments into fixed text once, so that PostgreSQL keeps its plan. `types`
 * names each parameter and its SQL type. Like `Database.query`, never run it in a transaction.
 */
export function hotQuery<Name extends string>(
  types: Record<Name, string>,
  build: (params: Record<Name, SQL>) => SQL,
): <Row>(database: Database, values: Record<Name, unknown>) => Promise<Row[]> {
  const names = Object.keys(types) as Name[];
  const params = names.map((name, at) => [name, sql.raw(`$${at + 1}::${types[name]}`)]);
  const text = textOf(build(Object.fromEntries(params)));
  return (database, values) =>
    database.query(
      text,
      names.map((name) => values[name] ?? null),
    );
}

/** For instants inside JSON, which the drivers do not convert. */
export const isoText = (instant: SQL): SQL =>
  sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
