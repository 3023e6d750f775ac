import { type SQL, sql } from "drizzle-orm";

/** A subquery of the ids of the people in someone's contacts who let themselves be found. */
export const contactMatchesOf = (userId: string): SQL => sql`(
  select own.user_id from contact_digests contact
  join own_digests own on own.digest = contact.digest
  join users found on found.id = own.user_id and found.discoverable
  where contact.owner_id = ${userId} and own.user_id <> ${userId})`;
