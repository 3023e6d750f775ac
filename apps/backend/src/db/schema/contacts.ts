import { index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { userRef } from "./accounts";

// Phone numbers are few enough to guess from a plain hash, so only keyed digests are stored.

/** The addresses and numbers in someone's contacts. */
export const contactDigests = pgTable(
  "contact_digests",
  { ownerId: userRef(), digest: text().notNull() },
  (row) => [primaryKey({ columns: [row.ownerId, row.digest] }), index().on(row.digest)],
);

/** What someone can be found by. */
export const ownDigests = pgTable(
  "own_digests",
  {
    userId: userRef(),
    kind: text().$type<"email" | "phone">().notNull(),
    digest: text().notNull(),
  },
  (row) => [primaryKey({ columns: [row.userId, row.kind] }), index().on(row.digest)],
);
