import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { addFestival } from "../testing/fixtures";
import { backendForSuite } from "../testing/suite";
import { rowsOf } from "./database";
import { sets } from "./schema/catalog";

const backend = backendForSuite();
const at = "2027-07-02T19:00:00.000Z";

it("gives the same types from raw SQL on either driver", async () => {
  const { db, database } = backend.services;
  const expected = [{ id: "7", ids: ["7"], at, day: "2027-07-02", doc: { a: 1 }, count: 1 }];
  expect(
    await rowsOf(
      db,
      sql`select id, array[id] as ids, at, ${"2027-07-02"}::date as day, ${'{"a":1}'}::jsonb as doc, 1 as count
          from unnest(${sql.param(["7"])}::bigint[], ${sql.param([at])}::timestamptz[]) given(id, at)`,
    ),
  ).toEqual(expected);
  const prepared = await database.query(
    `select id, array[id] as ids, at, $3::date as day, $4::jsonb as doc, 1 as count
     from unnest($1::bigint[], $2::timestamptz[]) given(id, at)`,
    [["7"], [at], "2027-07-02", '{"a":1}'],
  );
  expect([...prepared]).toEqual(expected);
});

it("reads ids and instants as the contract's strings", async () => {
  const festival = await addFestival(backend, {
    sets: [{ artist: "Oda Mint", startsAt: at, endsAt: "2027-07-02T20:00Z" }],
  });
  expect(await backend.services.db.select().from(sets)).toMatchObject([
    { id: "1", festivalId: "1", artistIds: ["1"], startsAt: at },
  ]);
  expect(festival).toMatchObject({ startDate: "2027-07-02", endsAt: "2027-07-04T22:00:00.000Z" });
});
