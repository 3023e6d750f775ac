import { sql } from "drizzle-orm";
import { customType, text } from "drizzle-orm/pg-core";

// Columns hold the contract's own types, so rows need no converting on their way out.

/** A sequential primary key, as a string. */
export const serialId = customType<{ data: string; notNull: true; default: true }>({
  dataType: () => "bigserial",
});

/** A reference to a `serialId`. */
export const idOf = customType<{ data: string }>({ dataType: () => "bigint" });

export const timestampToIso = (timestamp: string): string => new Date(timestamp).toISOString();

/** An ISO string in UTC. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: timestampToIso,
});

export const textList = () => text().array().notNull().default(sql`'{}'`);
