import { webcrypto } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import { perServer, type Services } from "../../services";

/** Who is calling. */
export interface Viewer {
  userId: string;
  sessionId: string;
  tokenExpiresAtMs: number;
}

const LIFETIME_SECONDS = 15 * 60;
// Revocation normally arrives at once over the bus; this bounds it if a message is lost.
const RECHECK_MS = 30_000;

const keyOf = perServer(({ secret }) =>
  webcrypto.subtle.importKey("raw", Buffer.from(secret), { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]),
);

const checkedOf = perServer(({ bus }) => {
  const viewers = new LRUCache<string, Viewer>({ max: 50_000, ttl: RECHECK_MS });
  const checked = { viewers, revocations: 0 };
  bus.subscribe((message) => {
    if (message.kind !== "sessions-ended" && message.kind !== "messages-missed") return;
    checked.revocations += 1;
    for (const [token, { userId }] of [...viewers]) {
      if (message.kind === "messages-missed" || message.userId === userId) viewers.delete(token);
    }
  });
  return checked;
});

export const issueAccessToken = async (
  services: Services,
  session: { id: string; userId: string },
): Promise<string> =>
  new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(session.userId)
    .setExpirationTime(Math.floor(services.clock.now() / 1000) + LIFETIME_SECONDS)
    .sign(await keyOf(services));

async function isSessionLive({ database }: Services, sessionId: string): Promise<boolean> {
  const rows = await database.query("select 1 from sessions where id = $1", [sessionId]);
  return rows.length > 0;
}

/** Undefined when the token is forged, expired or revoked. */
export async function viewerOfToken(
  services: Services,
  token: string,
): Promise<Viewer | undefined> {
  const nowMs = services.clock.now();
  const checked = checkedOf(services);
  const known = checked.viewers.get(token);
  if (known) return nowMs < known.tokenExpiresAtMs ? known : undefined;

  const revocationsBefore = checked.revocations;
  const verified = await jwtVerify<{ sid: string; sub: string; exp: number }>(
    token,
    await keyOf(services),
    { algorithms: ["HS256"], currentDate: new Date(nowMs) },
  ).catch(() => undefined);
  if (!verified || !(await isSessionLive(services, verified.payload.sid))) return undefined;

  const { sub, sid, exp } = verified.payload;
  const viewer = { userId: sub, sessionId: sid, tokenExpiresAtMs: exp * 1000 };
  if (checked.revocations === revocationsBefore) checked.viewers.set(token, viewer);
  return viewer;
}
