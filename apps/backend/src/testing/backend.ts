import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { type Account, register } from "@festival/shared/contract/accounts";
import { type Moment, toIso, toMs } from "@festival/shared/time/zone";
import { decodeJwt } from "jose";
import { readConfig } from "../config";
import type { Database } from "../db/database";
import { runJobsOnce } from "../jobs/scheduler";
import { listen } from "../listener";
import { closeServices, openServices } from "../open-services";
import type { Services } from "../services";
import { issueAccessToken } from "../services/accounts/access-tokens";
import { type TestClient, testClient } from "./client";
import { openTestDatabase } from "./database";

/** Keeps running from wherever it is set. */
function movableClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    iso: () => toIso(Date.now() + offsetMs),
    set(moment: Moment) {
      offsetMs = toMs(moment) - Date.now();
    },
    advance(ms: number) {
      offsetMs += ms;
    },
  };
}

export interface TestUser extends TestClient, Account {
  password: string;
  refreshToken: string;
  /** Good at the test clock's present time. */
  accessToken(): Promise<string>;
}

export interface TestBackend {
  url: string;
  services: Services;
  clock: ReturnType<typeof movableClock>;
  nobody: TestClient;
  /** Without a handle, makes one up. */
  signUp(handle?: string, displayName?: string): Promise<TestUser>;
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

/** The real server on a free loopback port, with a new database and a temporary media folder. */
export async function startTestBackend({
  now,
  env,
  database,
}: {
  now?: Moment;
  env?: Record<string, string>;
  database?: Database;
} = {}): Promise<TestBackend> {
  const dataDir = mkdtempSync(join(tmpdir(), "festival-test-"));
  const clock = movableClock();
  if (now) clock.set(now);
  const config = readConfig({
    PORT: "0",
    DATA_DIR: dataDir,
    RATE_LIMITS: "off",
    LOG_LEVEL: "error",
    SIGNING_SECRET: "a secret that only the tests use.",
    ...env,
  });
  const services = await openServices(config, {
    clock,
    database: database ?? (await openTestDatabase()),
  });
  const listener = await listen(services);
  const nobody = testClient(listener.url);
  let people = 0;

  return {
    url: listener.url,
    services,
    clock,
    nobody,
    async signUp(
      handle = `person_${++people}`,
      displayName = handle[0]!.toUpperCase() + handle.slice(1),
    ) {
      const password = "correct horse";
      const body = { handle, displayName, password, email: `${handle}@example.com` };
      const signedIn = await nobody.call(register, { body });
      const { user } = signedIn;
      const session = { id: decodeJwt(signedIn.accessToken).sid as string, userId: user.id };
      const accessToken = () => issueAccessToken(services, session);
      return {
        ...user,
        ...testClient(listener.url, accessToken),
        password,
        accessToken,
        refreshToken: signedIn.refreshToken!,
      };
    },
    runJobs: () => runJobsOnce(services),
    async close() {
      await listener.close();
      await closeServices(services);
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
