import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import {
  checkBackupFile,
  readBackupFile,
} from "../../apps/backend/src/services/backup/backup-file";
import { loadTables } from "../../apps/backend/src/services/backup/tables";
import { startTestBackend, type TestBackend } from "../../apps/backend/src/testing/backend";
import { openTestDatabase } from "../../apps/backend/src/testing/database";
import { login, refresh } from "../../packages/shared/src/contract/accounts";
import { answerTo, folderFormatOf } from "./answers";

const FOLDER = fileURLToPath(new URL(".", import.meta.url));
const releases = readdirSync(FOLDER).filter((name) => /^\d/.test(name));

describe.each(releases)("what a server of release %s stored", (release) => {
  const backup = join(FOLDER, release, "backup.tar.gz");
  const { nowMs, folderFormat, people } = JSON.parse(
    readFileSync(join(FOLDER, release, "server.generated.json"), "utf8"),
  );
  let backend: TestBackend;

  // The rows go into that release's schema, and then through every later migration.
  beforeAll(async () => {
    const contents = await checkBackupFile(backup);
    const database = await openTestDatabase();
    const photos = new Map();
    const media = async (name, bytes) => void photos.set(name, bytes);
    await loadTables(database.db, contents, (rows) => readBackupFile(backup, { rows, media }));
    backend = await startTestBackend({ database, env: { SIGNING_SECRET: contents.secret } });
    backend.clock.now = () => nowMs;
    for (const [name, bytes] of photos) await backend.services.media.save(name, bytes);
  });
  afterAll(() => backend.close());

  it.each(people)(
    "reads the same to $email",
    async ({ email, password, refreshToken, answers }) => {
      await backend.nobody.call(login, { body: { email, password } });
      const { accessToken } = await backend.nobody.call(refresh, { body: { refreshToken } });
      for (const [path, answer] of Object.entries(answers)) {
        expect.soft(await answerTo(backend.url + path, accessToken), path).toMatchObject(answer);
      }
    },
  );

  it.skipIf(process.env.TEST_DATABASE_URL)("is in a folder that this PGlite can open", async () => {
    expect(
      await folderFormatOf(backend.services.database),
      "This PGlite cannot open existing data folders. Keep the old one, or convert them at start.",
    ).toEqual(folderFormat);
  });
});
