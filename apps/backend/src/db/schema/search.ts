import type { SearchKind } from "@festival/shared/contract/search";
import { sql } from "drizzle-orm";
import { customType, index, integer, pgTable, smallint, text, unique } from "drizzle-orm/pg-core";
import { instant, serialId } from "../columns";
import { userRef } from "./accounts";

/** Sorted byte by byte, so that a prefix is one range. */
const sortedText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

const wordSet = customType<{ data: string }>({ dataType: () => "tsvector" });

/** Lengths of prefix that have an index in order of standing, so that a LIMIT stops early. */
export const STEM_LENGTHS = [2, 4] as const;

const transactionId = customType<{ data: string }>({ dataType: () => "xid8" });
const THIS_TRANSACTION = sql`pg_current_xact_id()`;

/** One row for each word of each name: its folded letters from that word on. See docs/search.md. */
export const searchKeys = pgTable(
  "search_keys",
  {
    kind: sortedText().$type<SearchKind>().notNull(),
    id: sortedText().notNull(),
    key: sortedText().notNull(),
    /** 0 at the start of a name, 1 at a later word, 2 in a city or venue. */
    depth: smallint().notNull(),
    /** Lower ranks first. */
    standing: integer().notNull(),
    /** All of the owner's words, for finding them in any order. */
    words: wordSet().notNull(),
    /** JSON with what the ranking reads. */
    entry: text().notNull(),
    writer: transactionId().notNull().default(THIS_TRANSACTION),
  },
  (row) => [
    index("search_keys_by_key").on(row.kind, row.key, row.depth, row.standing, row.id),
    index("search_keys_by_owner").on(row.id, row.kind, row.key),
    ...STEM_LENGTHS.map((length) =>
      index(`search_keys_by_stem_${length}`).on(
        row.kind,
        sql.raw(`left(key, ${length})`),
        row.depth,
        row.standing,
        row.key,
      ),
    ),
    index("search_keys_by_writer").on(row.writer),
    index("search_keys_by_words")
      .using("gin", row.words)
      .with({ fastupdate: "off" })
      .where(sql`depth = 0`),
  ],
);

/** One row for each recent transaction that added keys, so that any server can tell what it has not read. */
export const searchWriters = pgTable("search_writers", {
  writer: transactionId().primaryKey().default(THIS_TRANSACTION),
});

export const festivalSuggestions = pgTable(
  "festival_suggestions",
  {
    id: serialId().primaryKey(),
    userId: userRef(),
    name: text().notNull(),
    place: text().notNull(),
    details: text().notNull(),
    createdAt: instant().notNull(),
  },
  (row) => [unique("festival_suggestions_once").on(row.userId, row.name)],
);
