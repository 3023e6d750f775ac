import {
  artistSchema,
  bookingSchema,
  festivalSchema,
  setSchema,
  stageSchema,
} from "@festival/shared/contract/catalog";
import {
  attendanceSchema,
  followSchema,
  scheduleItemSchema,
} from "@festival/shared/contract/plans";
import { getTableColumns, type SQL, sql, type Table } from "drizzle-orm";
import type { ZodObject } from "zod";
import { isoText } from "../../db/hot-query";
import { artists, bookings, festivals, sets, stages } from "../../db/schema/catalog";
import { artistFollows, attendance, scheduleItems } from "../../db/schema/plans";

// Records built as JSON in the database, so that a whole answer is one round trip. Each reads
// from its table under the table's own name.

const AS_CONTRACT: Record<string, (column: SQL) => SQL> = {
  bigint: (column) => sql`${column}::text`,
  bigserial: (column) => sql`${column}::text`,
  "bigint[]": (column) => sql`${column}::text[]`,
  "timestamp with time zone": isoText,
};

function recordJson(table: Table, { shape }: ZodObject, derived: Record<string, SQL> = {}): SQL {
  const columns = getTableColumns(table);
  const pairs = Object.keys(shape).map((field) => {
    const column = columns[field]!;
    const value = derived[field] ?? AS_CONTRACT[column.getSQLType()]?.(sql`${column}`) ?? column;
    return sql`${sql.raw(`'${field}'`)}, ${value}`;
  });
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

export const FESTIVAL_JSON = recordJson(festivals, festivalSchema);
export const STAGE_JSON = recordJson(stages, stageSchema);
export const SET_JSON = recordJson(sets, setSchema, { artistId: sql`sets.artist_ids[1]::text` });
export const ARTIST_JSON = recordJson(artists, artistSchema);
export const BOOKING_JSON = recordJson(bookings, bookingSchema);
export const ITEM_JSON = recordJson(scheduleItems, scheduleItemSchema);
export const ATTENDANCE_JSON = recordJson(attendance, attendanceSchema);
export const FOLLOW_JSON = recordJson(artistFollows, followSchema);

/** A subquery that gives a JSON array. `source` is all that follows `from`. */
export const listOf = (record: SQL, source: SQL): SQL =>
  sql`to_json(array(select ${record} from ${source}))`;
