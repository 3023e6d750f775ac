import type { Account, updateMe } from "@festival/shared/contract/accounts";
import type { ParsedInputOf } from "@festival/shared/contract/endpoint";
import { isGenre } from "@festival/shared/genres";
import { eq } from "drizzle-orm";
import { users } from "../../db/schema/accounts";
import { invalidField } from "../../errors";
import { type Services, transact } from "../../services";
import { requireOwnPhotos } from "../media/photos";
import { indexNames } from "../search/name-index";
import { readAccount } from "./profile";

export async function updateProfile(
  services: Services,
  userId: string,
  changes: ParsedInputOf<typeof updateMe>["body"],
): Promise<Account> {
  if (changes.genres && !changes.genres.every(isGenre))
    throw invalidField("genres", "Not a known genre");
  if (Object.keys(changes).length > 0) {
    await transact(services, async (work) => {
      if (changes.avatarUrl !== undefined && changes.avatarUrl !== null) {
        await requireOwnPhotos(work, userId, [changes.avatarUrl], "avatarUrl");
      }
      const genres = changes.genres && [...new Set(changes.genres)];
      await work.db
        .update(users)
        .set({ ...changes, genres })
        .where(eq(users.id, userId));
      if (changes.displayName) await indexNames(work, "people", [userId]);
    });
  }
  return readAccount(services, userId);
}
