import { readFileSync } from "node:fs";
import { join } from "node:path";
import { listFestivals } from "@festival/shared/contract/discover";
import { parse } from "csv-parse/sync";
import { expect, it } from "vitest";
import { artists } from "../../db/schema/catalog";
import { STARTER_DIR } from "../../paths";
import { backendForSuite } from "../../testing/suite";
import { loadStarterDirectory } from "./starter-directory";

const backend = backendForSuite({ now: "2027-01-01T12:00:00Z" });
const rowsOf = (file) => parse(readFileSync(join(STARTER_DIR, file)), { columns: true });
const namesOf = (rows) => rows.map(({ name }) => name).sort();

it("loads every starter row as a record of its own, with its dates unconfirmed", async () => {
  await loadStarterDirectory(backend.services);
  const me = await backend.signUp("ana");
  const listed = [];
  let cursor: string | undefined;
  do {
    const page = await me.call(listFestivals, { query: { when: "all", limit: 100, cursor } });
    listed.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(
    listed
      .map(({ name, city, startDate, endDate }) => [name, city, startDate, endDate].join())
      .sort(),
  ).toEqual(
    rowsOf("festivals.csv")
      .map(({ name, city, start, end }) => [name, city, start, end].join())
      .sort(),
  );
  expect(new Set(listed.map(({ seriesId }) => seriesId)).size).toBe(listed.length);
  expect(listed.filter((each) => each.startDate && !each.datesConfirmed)).toHaveLength(45);
  expect(namesOf(await backend.services.db.select().from(artists))).toEqual(
    namesOf(rowsOf("artists.csv")),
  );
}, 60_000);
