// What an operator can do to an account. `who` is an e-mail address or a handle.
import { eq, or } from "drizzle-orm";
import { users } from "../../db/schema/accounts";
import { OperatorError } from "../../errors";
import type { Services } from "../../services";
import { issueResetCode } from "./passwords";

async function findUser({ db }: Services, who: string): Promise<typeof users.$inferSelect> {
  const typed = who.trim().toLowerCase();
  const [user] = await db
    .select()
    .from(users)
    .where(or(eq(users.email, typed), eq(users.handle, typed.replace(/^@/, ""))));
  if (!user) throw new OperatorError(`Nobody has the e-mail or handle "${who}".`);
  return user;
}

/** Returns the person's handle. */
export async function setEditor(
  services: Services,
  who: string,
  isEditor: boolean,
): Promise<string> {
  const { id, handle } = await findUser(services, who);
  await services.db.update(users).set({ isEditor }).where(eq(users.id, id));
  return handle;
}

export async function resetCodeFor(
  services: Services,
  who: string,
): Promise<{ email: string; code: string }> {
  const { id, email } = await findUser(services, who);
  return { email, code: await issueResetCode(services, id) };
}
