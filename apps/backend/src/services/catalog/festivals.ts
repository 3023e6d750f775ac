import { seriesNameOf } from "@festival/shared/names/series-name";
import { DEFAULT_DAY_START_HOUR, festivalSpan } from "@festival/shared/rules/festival-time";
import { sql } from "drizzle-orm";
import { festivalSources, festivals, series } from "../../db/schema/catalog";
import { invalidField } from "../../errors";
import { insertRows, isAmong, reserveIds, updateRows } from "./bulk";
import type { CatalogChange } from "./change";
import { applyPatches } from "./corrections";

export type FestivalRow = typeof festivals.$inferSelect;

type Derived =
  "id" | "editedFields" | "lineupVersion" | "updatedAt" | "state" | "startsAt" | "endsAt";
type FestivalFields = Omit<FestivalRow, Derived>;
type Required = "name" | "timezone" | "city" | "country" | "lat" | "lng" | "source";

/** Without a `seriesId`, it starts a series of its own. */
export type NewFestival = Partial<FestivalFields> & Pick<FestivalFields, Required>;
export type FestivalPatch = Partial<Omit<FestivalFields, "isSample">> & { id: string };

/** Phones that hold a download must hear of these at once: they move or silence alerts. */
const LINEUP_FIELDS: (keyof FestivalRow)[] = ["cancelled", "timezone", "dayStartHour"];

function checkDates({ startDate, endDate }: Pick<FestivalRow, "startDate" | "endDate">): void {
  if (!startDate !== !endDate) throw invalidField("endDate", "Give both dates, or neither");
  if (startDate && endDate! < startDate) throw invalidField("endDate", "Is before the start");
}

/** The row that `addFestivals` stores, but for its ids and span. */
export const draftFestival = (festival: NewFestival, now: string): FestivalRow => ({
  id: "",
  seriesId: festival.seriesId ?? "",
  name: festival.name,
  startDate: festival.startDate ?? null,
  endDate: festival.endDate ?? null,
  datesConfirmed: festival.datesConfirmed ?? true,
  usualMonth: festival.usualMonth ?? null,
  timezone: festival.timezone,
  dayStartHour: festival.dayStartHour ?? DEFAULT_DAY_START_HOUR,
  venueName: festival.venueName ?? null,
  city: festival.city,
  country: festival.country,
  lat: festival.lat,
  lng: festival.lng,
  genres: festival.genres ?? [],
  aliases: festival.aliases ?? [],
  website: festival.website ?? null,
  cancelled: festival.cancelled ?? false,
  isSample: festival.isSample ?? false,
  popularity: festival.popularity ?? 0,
  source: festival.source,
  sourcedAt: festival.sourcedAt ?? now,
  editedFields: [],
  lineupVersion: 0,
  updatedAt: now,
  state: festival.startDate ? "dates" : "undated",
  startsAt: null,
  endsAt: null,
});

/** Takes the names of first editions, and returns the ids in order. */
export async function addSeries(
  change: CatalogChange,
  names: readonly string[],
): Promise<string[]> {
  const ids = await reserveIds(change.work.db, series, names.length);
  const rows = names.map((name, at) => ({ id: ids[at]!, name: seriesNameOf(name) }));
  await insertRows(change.work.db, series, rows);
  return ids;
}

/** Returns the ids in order. */
export async function addFestivals(
  change: CatalogChange,
  added: readonly NewFestival[],
): Promise<string[]> {
  const { db, now } = change.work;
  const rows = added.map((festival) => draftFestival(festival, now));
  rows.forEach(checkDates);
  const firstEditions = rows.filter((row) => !row.seriesId);
  const seriesIds = await addSeries(
    change,
    firstEditions.map(({ name }) => name),
  );
  for (const [at, row] of firstEditions.entries()) row.seriesId = seriesIds[at]!;

  const ids = await reserveIds(db, festivals, rows.length);
  for (const [at, row] of rows.entries()) {
    Object.assign(row, festivalSpan(row, null), { id: ids[at] });
    change.festival(row.id).isNew = true;
    change.namesToIndex.festivals.add(row.id);
  }
  await insertRows(db, festivals, rows);
  return ids;
}

export async function updateFestivals(
  change: CatalogChange,
  patches: readonly FestivalPatch[],
): Promise<void> {
  if (patches.length === 0) return;
  const { db } = change.work;
  const ids = patches.map(({ id }) => id);
  const rows = await db.select().from(festivals).where(isAmong(festivals.id, ids));
  const updates = applyPatches("Festival", rows, patches, change.author);
  for (const { before, after, changed } of updates) {
    checkDates(after);
    const record = change.festival(after.id);
    const { cancelled, datesConfirmed } = before;
    record.before = { cancelled, datesConfirmed, ...record.before };
    record.lineupChanged ||= changed.some((field) => LINEUP_FIELDS.includes(field));
    change.namesToIndex.festivals.add(after.id);
  }
  await updateRows(
    db,
    festivals,
    updates.map(({ after }) => after),
  );
}

/** Remembers the ids under which sources know festivals, for their next import. */
export const addSourceIds = (
  change: CatalogChange,
  links: readonly (typeof festivalSources.$inferInsert)[],
): Promise<void> => insertRows(change.work.db, festivalSources, links, sql`on conflict do nothing`);
