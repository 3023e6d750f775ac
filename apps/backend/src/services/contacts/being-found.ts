import { createHash } from "node:crypto";
import { DAY_MS, toIso } from "@festival/shared/time/zone";
import { sql } from "drizzle-orm";
import { rowsOf } from "../../db/database";
import { ownDigests } from "../../db/schema/contacts";
import type { Work } from "../../services";
import { friendIdsOf, seesName } from "../friends/visibility";
import { addNotices } from "../notices/add-notice";
import { digestOf } from "./digest";

/** Sign-up asks for no number, so one that is added this soon still counts as joining. */
const NEWCOMER_FOR_MS = 7 * DAY_MS;

type OwnDigest = typeof ownDigests.$inferInsert;

async function tellContactOwners(work: Work, { userId, digest }: OwnDigest): Promise<void> {
  const owners = await rowsOf<{ id: string }>(
    work.db,
    sql`select owner_id as id from contact_digests
        join users joiner on joiner.id = ${userId} and joiner.discoverable
          and joiner.created_at > ${toIso(work.nowMs - NEWCOMER_FOR_MS)}
        where digest = ${digest} and owner_id <> joiner.id
          and owner_id not in ${friendIdsOf(userId)} and ${seesName(userId, sql`owner_id`)}`,
  );
  await addNotices(
    work,
    owners.map((owner) => ({ kind: "friend.joined", userId: owner.id, actorId: userId })),
  );
}

export async function makeFindable(work: Work, own: OwnDigest): Promise<void> {
  await work.db
    .insert(ownDigests)
    .values(own)
    .onConflictDoUpdate({
      target: [ownDigests.userId, ownDigests.kind],
      set: { digest: own.digest },
    });
  await tellContactOwners(work, own);
}

/** Makes a new account findable by its e-mail, and tells those who have that in their contacts. */
export function welcomeToContacts(
  work: Work,
  secret: string,
  { id, email }: { id: string; email: string },
): Promise<void> {
  const hash = createHash("sha256").update(email).digest("hex");
  return makeFindable(work, { userId: id, kind: "email", digest: digestOf(secret, hash) });
}
