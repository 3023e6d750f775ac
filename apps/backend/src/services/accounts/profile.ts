import type { Account } from "@festival/shared/contract/accounts";
import { eq, getTableColumns } from "drizzle-orm";
import type { Db } from "../../db/database";
import { users } from "../../db/schema/accounts";
import { Refusal } from "../../errors";
import type { Services } from "../../services";

const { passwordHash: _, ...accountColumns } = getTableColumns(users);

export async function readAccount(services: Services, userId: string): Promise<Account> {
  const [account] = await services.db
    .select(accountColumns)
    .from(users)
    .where(eq(users.id, userId));
  if (!account) throw new Refusal("unauthorized", "This account no longer exists");
  return account;
}

export async function isEditor(db: Db, userId: string): Promise<boolean> {
  const [user] = await db
    .select({ isEditor: users.isEditor })
    .from(users)
    .where(eq(users.id, userId));
  return user?.isEditor ?? false;
}
