import { existsSync } from "node:fs";
import { search } from "@festival/shared/contract/search";
import { describe, expect, test } from "vitest";
import {
  ALL_CLASSES,
  importRealCatalog,
  measureAccuracy,
  QUERIES_FILE,
  readLabelledQueries,
} from "../../testing/search-accuracy";
import { backendForSuite } from "../../testing/suite";

describe.skipIf(!existsSync(QUERIES_FILE))("on real names", () => {
  const backend = backendForSuite();

  test("the right name is in the first five for 98% of queries, and first for 94%", async () => {
    await importRealCatalog(backend.services);
    const me = await backend.signUp();
    const byClass = await measureAccuracy(
      readLabelledQueries(QUERIES_FILE),
      async ({ query: q, section }) => (await me.call(search, { query: { q } }))[section],
    );
    console.table(Object.fromEntries(byClass));
    const { queries, inFirstFive, first } = byClass.get(ALL_CLASSES)!;
    expect(inFirstFive / queries).toBeGreaterThanOrEqual(0.98);
    expect(first / queries).toBeGreaterThanOrEqual(0.94);
  }, 300_000);
});
