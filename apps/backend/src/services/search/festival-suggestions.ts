import type { Page } from "@festival/shared/contract/fields";
import type { FestivalSuggestion } from "@festival/shared/contract/search";
import { desc, eq, lt } from "drizzle-orm";
import type { Db } from "../../db/database";
import { users } from "../../db/schema/accounts";
import { festivalSuggestions } from "../../db/schema/search";

export async function saveSuggestion(
  db: Db,
  suggestion: Omit<typeof festivalSuggestions.$inferInsert, "id">,
): Promise<void> {
  await db
    .insert(festivalSuggestions)
    .values(suggestion)
    .onConflictDoUpdate({
      target: [festivalSuggestions.userId, festivalSuggestions.name],
      set: suggestion,
    });
}

export async function listSuggestions(
  db: Db,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<FestivalSuggestion>> {
  const { id, name, place, details, createdAt, userId } = festivalSuggestions;
  const rows = await db
    .select({ id, name, place, details, createdAt, handle: users.handle })
    .from(festivalSuggestions)
    .innerJoin(users, eq(users.id, userId))
    .where(cursor ? lt(id, cursor) : undefined)
    .orderBy(desc(id))
    .limit(limit + 1);
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1)!.id : null };
}

export async function removeSuggestion(db: Db, id: string): Promise<void> {
  await db.delete(festivalSuggestions).where(eq(festivalSuggestions.id, id));
}
