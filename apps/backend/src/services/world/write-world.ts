import { getTableName, sql } from "drizzle-orm";
import { rowsOf } from "../../db/database";
import { users } from "../../db/schema/accounts";
import { artists, bookings, festivals, series, sets, stages } from "../../db/schema/catalog";
import { artistFollows, attendance, scheduleItems } from "../../db/schema/plans";
import { friendLinks, friendships } from "../../db/schema/social";
import type { Work } from "../../services";
import { insertRows } from "../catalog/bulk";
import { changeCatalogIn } from "../catalog/change";
import { indexNames } from "../search/name-index";
import { addDemoCircle, type DemoCircle } from "./demo-circle";
import { type CatalogPlan, type GeneratedCatalog, generateCatalog } from "./generate-catalog";
import { addStrangers, Crowd } from "./generate-people";
import { seededRandom } from "./random";
import { festivalTowns } from "./towns";

export interface WorldSize {
  festivals: number;
  artists: number;
  people: number;
}

const TABLES = { series, festivals, artists, stages, sets };
/** Parents first. */
const NUMBERED_TABLES = ["series", "festivals", "artists", "stages", "sets"] as const;
/** More than this many timetables would add rows and time, and show nothing new. */
const MOST_TIMETABLES = 2500;
const TOWNS_PER_FESTIVAL = 0.6;

const sequenceOf = (table: (typeof NUMBERED_TABLES)[number]) =>
  sql`pg_get_serial_sequence(${getTableName(TABLES[table])}, 'id')`;

async function writeCatalog(
  work: Work,
  plan: Omit<CatalogPlan, "nextId">,
): Promise<GeneratedCatalog> {
  // The catalog is locked, so ids can be counted here and the sequences caught up afterwards.
  const nextIds = new Map<string, number>();
  for (const table of NUMBERED_TABLES) {
    const [next] = await rowsOf<{ id: string }>(
      work.db,
      sql`select nextval(${sequenceOf(table)}) as id`,
    );
    nextIds.set(table, Number(next!.id));
  }
  const catalog = generateCatalog({
    ...plan,
    nextId(table) {
      const id = nextIds.get(table)!;
      nextIds.set(table, id + 1);
      return String(id);
    },
  });
  for (const table of NUMBERED_TABLES) {
    await insertRows(work.db, TABLES[table], catalog[table]);
    await work.db.execute(sql`select setval(${sequenceOf(table)}, ${nextIds.get(table)}, false)`);
  }
  await insertRows(work.db, bookings, catalog.bookings);
  return catalog;
}

async function writeCrowd({ db }: Work, crowd: Crowd): Promise<void> {
  await insertRows(db, users, crowd.users);
  await insertRows(db, friendships, crowd.friendships);
  await insertRows(db, friendLinks, crowd.friendLinks);
  await insertRows(db, attendance, crowd.attendance);
  await insertRows(db, artistFollows, crowd.artistFollows);
  await insertRows(db, scheduleItems, crowd.scheduleItems);
}

/** Adds fictional festivals, artists and people, all flagged as samples. */
export const writeWorld = (work: Work, size: WorldSize, seed: number): Promise<DemoCircle> =>
  changeCatalogIn(work, "import", async (change) => {
    const { db, nowMs } = work;
    const random = seededRandom(seed);
    const realArtists = await db.select({ key: artists.nameKey }).from(artists);
    const catalog = await writeCatalog(work, {
      ...size,
      random,
      nowMs,
      timetableShare: Math.min(0.35, MOST_TIMETABLES / size.festivals),
      towns: festivalTowns().slice(0, Math.ceil(size.festivals * TOWNS_PER_FESTIVAL) + 100),
      takenArtistNames: new Set(realArtists.map(({ key }) => key)),
    });

    const handles = await db.select({ handle: users.handle }).from(users);
    const crowd = new Crowd(random, nowMs, new Set(handles.map(({ handle }) => handle)));
    const circle = addDemoCircle(crowd, catalog, random, nowMs);
    addStrangers(crowd, catalog, random, size.people - crowd.users.length);
    await writeCrowd(work, crowd);

    const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
    await indexNames(work, "people", idsOf(crowd.users));
    for (const kind of ["festivals", "artists"] as const) {
      for (const id of idsOf(catalog[kind])) change.namesToIndex[kind].add(id);
    }
    change.wroteElsewhere = true;
    return circle;
  });
