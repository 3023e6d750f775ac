import { expect, it } from "vitest";
import { OperatorError } from "../errors";
import { createPostgresDatabase, migratedDump } from "../testing/database";
import { openEmbedded } from "./embedded";
import { openPostgres } from "./postgres";

it("refuses a database that a newer release has migrated", async () => {
  const serverUrl = process.env.TEST_DATABASE_URL;
  const url = serverUrl && (await createPostgresDatabase(serverUrl));
  const open = (from) => (url ? openPostgres(url, 2) : openEmbedded({ from }));

  const newer = await open(url || (await migratedDump()));
  await newer.query(
    `insert into drizzle.__drizzle_migrations (hash, created_at)
     select 'later', max(created_at) + 1 from drizzle.__drizzle_migrations`,
  );
  const dump = await newer.dump?.();
  await newer.close();

  const opening = open(dump);
  await expect(opening).rejects.toThrow(OperatorError);
  await expect(opening).rejects.toThrow("A newer release has migrated this database");
});
