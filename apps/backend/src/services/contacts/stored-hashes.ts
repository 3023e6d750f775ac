import type { ContactStatus } from "@festival/shared/contract/contacts";
import { and, eq, sql } from "drizzle-orm";
import type { Db } from "../../db/database";
import { users } from "../../db/schema/accounts";
import { contactDigests, ownDigests } from "../../db/schema/contacts";
import { type Services, transact, type Work } from "../../services";
import { spend } from "../rate-limits";
import { makeFindable } from "./being-found";
import { digestOf } from "./digest";

const contactsOf = (userId: string) => eq(contactDigests.ownerId, userId);
const numberOf = (userId: string) =>
  and(eq(ownDigests.userId, userId), eq(ownDigests.kind, "phone"));

export async function readContactStatus(db: Db, userId: string): Promise<ContactStatus> {
  return {
    hashCount: await db.$count(contactDigests, contactsOf(userId)),
    hasOwnNumber: (await db.$count(ownDigests, numberOf(userId))) > 0,
  };
}

function change(
  services: Services,
  userId: string,
  task: (work: Work) => Promise<unknown>,
): Promise<ContactStatus> {
  return transact(services, async (work) => {
    // One change at a time for each person, or two uploads at once would add up past the limit.
    await work.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for("no key update");
    await task(work);
    return readContactStatus(work.db, userId);
  });
}

export async function storeContacts(
  services: Services,
  userId: string,
  hashes: string[],
): Promise<ContactStatus> {
  await spend(services, "contactUploads", userId);
  const digests = [...new Set(hashes)].map((hash) => digestOf(services.secret, hash));
  return change(services, userId, async ({ db }) => {
    await db.delete(contactDigests).where(contactsOf(userId));
    await db.execute(
      sql`insert into contact_digests (owner_id, digest)
          select ${userId}::uuid, unnest(${sql.param(digests)}::text[])`,
    );
  });
}

export async function storeOwnNumber(
  services: Services,
  userId: string,
  hash: string,
): Promise<ContactStatus> {
  await spend(services, "ownNumberChanges", userId);
  const digest = digestOf(services.secret, hash);
  return change(services, userId, (work) => makeFindable(work, { userId, kind: "phone", digest }));
}

export const eraseHashes = (services: Services, userId: string): Promise<ContactStatus> =>
  change(services, userId, async ({ db }) => {
    await db.delete(contactDigests).where(contactsOf(userId));
    await db.delete(ownDigests).where(numberOf(userId));
  });
