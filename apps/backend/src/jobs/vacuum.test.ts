import { expect, onTestFinished, test } from "vitest";
import { openEmbedded } from "../db/embedded";
import { vacuumChangedTables } from "./vacuum";

test("a table is vacuumed when it has grown or changed, and left alone otherwise", async () => {
  const database = await openEmbedded({});
  onTestFinished(database.close);
  async function vacuumsAfter(statement: string) {
    await database.query(statement);
    await database.query("select pg_stat_force_next_flush()");
    await vacuumChangedTables(database);
    const [table] = await database.query<{ count: number }>(
      "select vacuum_count::int as count from pg_stat_user_tables where relname = 'numbers'",
    );
    return table!.count;
  }

  expect(await vacuumsAfter("create table numbers as select generate_series(1, 9000) n")).toBe(1);
  expect(await vacuumsAfter("update numbers set n = 0 where n = 1")).toBe(1);
  expect(await vacuumsAfter("delete from numbers where n % 2 = 0")).toBe(2);

  // As after a restart, only the size tells.
  await database.query("insert into numbers select generate_series(1, 9000)");
  await database.query("select pg_stat_force_next_flush()");
  expect(await vacuumsAfter("select pg_stat_reset()")).toBe(1);
});
