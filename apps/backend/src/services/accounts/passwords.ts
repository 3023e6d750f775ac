import { randomInt } from "node:crypto";
import { DAY_MS, toIso } from "@festival/shared/time/zone";
import { hash, verify } from "@node-rs/argon2";
import { and, eq, gt, inArray } from "drizzle-orm";
import { passwordResets, users } from "../../db/schema/accounts";
import { Refusal } from "../../errors";
import { type Services, transact, type Work } from "../../services";
import { forgive, spend } from "../rate-limits";
import type { Viewer } from "./access-tokens";
import { endAllSessions, hashSecret } from "./sessions";

// Keyboards differ in how they compose accents. The library's default is argon2id.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize("NFKC"));

/** Takes as long when there is no hash, so that timing does not tell who has an account. */
async function matches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}

export async function userIdForLogin(
  services: Services,
  { email, password }: { email: string; password: string },
): Promise<string> {
  await spend(services, "passwordByAccount", email);
  const [user] = await services.db.select().from(users).where(eq(users.email, email));
  if (!(await matches(user?.passwordHash, password)) || !user) {
    throw new Refusal("unauthorized", "That e-mail and password do not match");
  }
  await forgive(services, "passwordByAccount", email);
  return user.id;
}

export async function confirmPassword(
  services: Services,
  userId: string,
  { password, field }: { password: string; field: string },
): Promise<void> {
  await spend(services, "passwordByAccount", userId);
  const [user] = await services.db.select().from(users).where(eq(users.id, userId));
  // Not a 401, which would sign the app out.
  if (!(await matches(user?.passwordHash, password))) {
    throw new Refusal("wrong_password", "That is not your password", { field });
  }
}

async function storePassword(work: Work, userId: string, passwordHash: string): Promise<void> {
  await work.db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await work.db.delete(passwordResets).where(eq(passwordResets.userId, userId));
}

export async function replacePassword(
  services: Services,
  { userId, sessionId }: Viewer,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  await confirmPassword(services, userId, { password: currentPassword, field: "currentPassword" });
  const passwordHash = await hashPassword(newPassword);
  await transact(services, async (work) => {
    await storePassword(work, userId, passwordHash);
    await endAllSessions(work, userId, sessionId);
  });
}

const UNMISTAKABLE_CHARACTERS = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

/** Three groups of four characters that are easy to read out and type. */
export function readableSecret(): string {
  const character = (): string =>
    UNMISTAKABLE_CHARACTERS[randomInt(UNMISTAKABLE_CHARACTERS.length)]!;
  return Array.from({ length: 3 }, () => Array.from({ length: 4 }, character).join("")).join("-");
}

const hashCode = (code: string): string => hashSecret(code.toUpperCase().replace(/[\s-]/g, ""));

/** Good for one use within a day. It replaces any earlier code. */
export async function issueResetCode({ db, clock }: Services, userId: string): Promise<string> {
  const code = readableSecret();
  const reset = { codeHash: hashCode(code), expiresAt: toIso(clock.now() + DAY_MS) };
  await db
    .insert(passwordResets)
    .values({ userId, ...reset })
    .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
  return code;
}

/** Returns the user's id. */
export async function redeemResetCode(
  services: Services,
  { email, code, password }: { email: string; code: string; password: string },
): Promise<string> {
  await spend(services, "passwordByAccount", `reset:${email}`);
  const passwordHash = await hashPassword(password);
  const userId = await transact(services, async (work) => {
    const owner = work.db.select({ id: users.id }).from(users).where(eq(users.email, email));
    const [reset] = await work.db
      .delete(passwordResets)
      .where(
        and(
          inArray(passwordResets.userId, owner),
          eq(passwordResets.codeHash, hashCode(code)),
          gt(passwordResets.expiresAt, work.now),
        ),
      )
      .returning();
    if (!reset)
      throw new Refusal("forbidden", "That code is wrong or has expired", { field: "code" });
    await storePassword(work, reset.userId, passwordHash);
    await endAllSessions(work, reset.userId);
    return reset.userId;
  });
  await forgive(services, "passwordByAccount", email);
  return userId;
}
