import { sql } from "drizzle-orm";
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant, textList } from "../columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** Null for generated people, who cannot sign in. */
    passwordHash: text(),
    handle: text().notNull().unique(),
    displayName: text().notNull(),
    avatarUrl: text(),
    genres: textList(),
    isEditor: boolean().notNull().default(false),
    isSample: boolean().notNull().default(false),
    discoverable: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (user) => [check("users_handle_form", sql`${user.handle} ~ '^[a-z0-9_]{3,20}$'`)],
);

/** Every reference to a person uses this, so that deleting the account leaves nothing. */
export const userRef = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

/** One signed-in device. */
export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userRef(),
    refreshTokenHash: text().notNull().unique("sessions_refresh_token_hash_unique"),
    expiresAt: instant().notNull(),
  },
  (session) => [index().on(session.userId)],
);

export const passwordResets = pgTable("password_resets", {
  userId: userRef().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
