import { afterAll, beforeAll, onTestFinished, vi } from "vitest";
import { openPostgres } from "../../../apps/backend/src/db/postgres";
import { startTestBackend } from "../../../apps/backend/src/testing/backend";
import { testClient } from "../../../apps/backend/src/testing/client";
import { createPostgresDatabase } from "../../../apps/backend/src/testing/database";
import { openSocket } from "../../../apps/backend/src/testing/social";

export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 25 });

export const emptyDatabase = () => createPostgresDatabase(process.env.TEST_DATABASE_URL);

/** A server in this process. PostgreSQL knows its connections by `name`. */
export const serverOn = async (databaseUrl: string, name: string, env = {}) =>
  startTestBackend({
    env,
    database: await openPostgres(`${databaseUrl}?application_name=${name}`, 5),
  });

/** Two servers on one new database, for a whole file. Usable inside its tests. */
export function serversForSuite(startBoth) {
  const [here, there] = [{}, {}];
  beforeAll(async () => {
    const started = await startBoth(await emptyDatabase());
    Object.assign(here, started[0]);
    Object.assign(there, started[1]);
  });
  afterAll(() => Promise.all([there.close(), here.close()]));
  return [here, there];
}

/** The same signed-in person, calling another server. */
export const through = (server, user) => ({ ...user, ...testClient(server.url, user.accessToken) });

export async function socketOn(server, user) {
  const opened = await openSocket(server, await user.accessToken());
  onTestFinished(() => opened.socket.close());
  return opened;
}
