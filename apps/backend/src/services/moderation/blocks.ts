import type { Page } from "@festival/shared/contract/fields";
import type { Person } from "@festival/shared/contract/people";
import { and, eq, type SQL, sql } from "drizzle-orm";
import { type Db, rowsOf } from "../../db/database";
import { blocks } from "../../db/schema/social";
import { Refusal } from "../../errors";
import type { Work } from "../../services";
import { dissolve, lockPair } from "../friends/friendships";
import { personJson, requireVisiblePerson } from "../friends/visibility";
import { type PageQuery, pageByOffset } from "../paging";

const theBlock = (blockerId: string, blockedId: string): SQL | undefined =>
  and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));

export async function block(work: Work, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal("invalid_input", "You cannot block yourself");
  const friendship = await lockPair(work, blockerId, blockedId);
  if ((await work.db.$count(blocks, theBlock(blockerId, blockedId))) > 0) return;
  await requireVisiblePerson(work.db, blockerId, blockedId);
  await work.db.insert(blocks).values({ blockerId, blockedId, createdAt: work.now });
  if (friendship) await dissolve(work, friendship);
}

export async function unblock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await db.delete(blocks).where(theBlock(blockerId, blockedId));
}

export const blockedBy = (db: Db, userId: string, query: PageQuery): Promise<Page<Person>> =>
  pageByOffset(query, async (limit, offset) => {
    const rows = await rowsOf<{ person: Person }>(
      db,
      sql`select ${personJson("other", userId)} as person
          from blocks join users other on other.id = blocked_id where blocker_id = ${userId}
          order by blocks.created_at desc, other.id limit ${limit} offset ${offset}`,
    );
    return rows.map((row) => row.person);
  });
