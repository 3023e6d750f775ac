import { createHash, randomBytes } from "node:crypto";
import type { SignedIn } from "@festival/shared/contract/accounts";
import { DAY_MS, toIso } from "@festival/shared/time/zone";
import { and, eq, gt, ne } from "drizzle-orm";
import { sessions } from "../../db/schema/accounts";
import { Refusal } from "../../errors";
import { type Services, transact, type Work } from "../../services";
import { issueAccessToken } from "./access-tokens";
import { readAccount } from "./profile";

/** Counted from the last use: people come back once a year. Also the longest a cookie may live. */
export const SESSION_LIFETIME_MS = 400 * DAY_MS;

export type Tokens = SignedIn & { refreshToken: string };

/** For random secrets, which need no slow hash. */
export const hashSecret = (secret: string): string =>
  createHash("sha256").update(secret).digest("hex");

const expiry = ({ clock }: Services): string => toIso(clock.now() + SESSION_LIFETIME_MS);

const tokensFor = async (
  services: Services,
  session: { id: string; userId: string },
  refreshToken: string,
): Promise<Tokens> => ({
  accessToken: await issueAccessToken(services, session),
  refreshToken,
  user: await readAccount(services, session.userId),
});

export async function startSession(services: Services, userId: string): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString("base64url");
  const [session] = await services.db
    .insert(sessions)
    .values({ userId, refreshTokenHash: hashSecret(refreshToken), expiresAt: expiry(services) })
    .returning();
  return tokensFor(services, session!, refreshToken);
}

/** The refresh token stays the same, so a refresh whose reply was lost can be repeated. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
  const [session] = await services.db
    .update(sessions)
    .set({ expiresAt: expiry(services) })
    .where(
      and(
        eq(sessions.refreshTokenHash, hashSecret(refreshToken)),
        gt(sessions.expiresAt, toIso(services.clock.now())),
      ),
    )
    .returning();
  if (!session) throw new Refusal("unauthorized", "Sign in again to continue");
  return tokensFor(services, session, refreshToken);
}

export const endSession = (services: Services, refreshToken: string): Promise<void> =>
  transact(services, async ({ db, publish }) => {
    const [ended] = await db
      .delete(sessions)
      .where(eq(sessions.refreshTokenHash, hashSecret(refreshToken)))
      .returning();
    if (ended) publish({ kind: "sessions-ended", userId: ended.userId });
  });

export async function endAllSessions(work: Work, userId: string, exceptId?: string): Promise<void> {
  await work.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), exceptId ? ne(sessions.id, exceptId) : undefined));
  work.publish({ kind: "sessions-ended", userId });
}
