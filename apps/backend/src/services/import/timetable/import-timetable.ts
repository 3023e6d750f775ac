import { isTimezone, toIso } from "@festival/shared/time/zone";
import { asc, eq } from "drizzle-orm";
import { sets, stages } from "../../../db/schema/catalog";
import { artistsInBilling } from "../../catalog/billing";
import type { CatalogChange } from "../../catalog/change";
import { comparePatch } from "../../catalog/corrections";
import type { FestivalRow } from "../../catalog/festivals";
import { addSets, updateSets } from "../../catalog/sets";
import { addStages, updateStages } from "../../catalog/stages";
import { mbidIn, requiredText } from "../cells";
import { mapRows, type Row, type Table } from "../columns/map-rows";
import { countOf, FileProblem, type Findings, quote } from "../findings";
import { planLineups } from "../lineups";
import type { Importer, Plan } from "../request";
import { looksLikeTime } from "../times/parse-time";
import { SetTimeReader } from "../times/set-times";
import { findFestival } from "./find-festival";
import { matchSets } from "./match-sets";
import { matchStages } from "./match-stages";
import { planSets } from "./plan-sets";
import { type FileSet, readSets } from "./read-sets";
import { storedSlots } from "./stored-slots";

/** A list of artists, perhaps by day, with no time anywhere in it. */
const isLineup = (tables: Table[], rows: Row<"timetable">[]): boolean =>
  rows.every(({ values }) => !(values.start ?? values.time ?? values.end)) &&
  tables.every((table) => !table.rows.slice(0, 20).some(({ cells }) => cells.some(looksLikeTime)));

function checkColumns(rows: Row<"timetable">[]): void {
  if (!rows.some(({ values }) => values.stage)) {
    throw new FileProblem(
      "No column holds the stage. Choose one with --map stage=COLUMN, or name the only stage with --set stage=NAME.",
    );
  }
  if (!rows.some(({ values }) => values.start ?? values.time ?? looksLikeTime(values.day ?? ""))) {
    throw new FileProblem(
      "No column holds the start. Choose one with --map start=COLUMN, or --map time=COLUMN for a range.",
    );
  }
}

async function planLineup(
  change: CatalogChange,
  festival: FestivalRow,
  rows: Row<"timetable">[],
  times: SetTimeReader,
  findings: Findings,
): Promise<Plan> {
  findings.notes.push("The file has no times, so it is read as a lineup.");
  const billed = await findings.readEach(
    rows,
    ({ values }) => values.artist,
    ({ values }) => {
      const names = artistsInBilling(requiredText(values.artist, "artist"));
      const day = values.day && times.readDay(values.day);
      const mbid = names.length === 1 ? mbidIn(values.mbid) : undefined;
      return names.map((name) => ({ name, day, mbid }));
    },
  );
  const artists = billed.flat();
  const { news, save } = await planLineups(change, [{ festival, artists }]);
  for (const { name, day, isNew } of news[0]!) {
    findings.changes.push({ action: isNew ? "added" : "changed", name, detail: day ?? "" });
  }
  findings.unchanged += artists.length - news[0]!.length;
  return save;
}

async function planTimetable(
  change: CatalogChange,
  festival: FestivalRow,
  fileSets: FileSet[],
  replace: boolean,
  findings: Findings,
): Promise<Plan> {
  const { db } = change.work;
  const festivalId = festival.id;
  const storedStages = await db.select().from(stages).where(eq(stages.festivalId, festivalId));
  const storedSets = await db
    .select()
    .from(sets)
    .where(eq(sets.festivalId, festivalId))
    .orderBy(asc(sets.id));
  const slots = storedSlots(storedSets, festival);
  const { renamed, added: newStages } = matchStages(fileSets, storedStages, slots);
  const matches = matchSets(fileSets, slots, replace);
  const patches = planSets(matches, festival, storedStages, findings);
  for (const { stage, name } of renamed) {
    if (comparePatch(stage, { name }, "import").changed.length === 0) continue;
    findings.notes.push(`The stage ${quote(stage.name)} is now called ${quote(name)}.`);
  }
  if (newStages.length > 0) findings.notes.push(`${countOf(newStages.length, "new stage")}.`);

  return async () => {
    await updateStages(
      change,
      renamed.map(({ stage, name }) => ({ id: stage.id, name })),
    );
    const ids = await addStages(
      change,
      newStages.map(({ name }) => ({ festivalId, name })),
    );
    const newIds = new Map(newStages.map(({ key }, at) => [key, ids[at]!]));
    const idOf = (stage: string): string => newIds.get(stage) ?? stage;
    await updateSets(
      change,
      patches.map((patch) => ({ ...patch, stageId: patch.stageId && idOf(patch.stageId) })),
    );
    await addSets(
      change,
      matches.added.map(({ billing, stage, startMs, endMs, cancelled, mbid }) => ({
        festivalId,
        stageId: idOf(stage),
        billing,
        startsAt: toIso(startMs),
        endsAt: toIso(endMs),
        cancelled,
        mbid,
      })),
    );
  };
}

export const importTimetable: Importer = async ({ request, reading, tables, findings }) => {
  const rows = tables.flatMap((table) =>
    mapRows(table, { ...request, kind: "timetable" }, findings),
  );
  const hasTimes = !isLineup(tables, rows);
  if (hasTimes && rows.length > 0) checkColumns(rows);
  if (reading.timezone && !isTimezone(reading.timezone)) {
    throw new FileProblem(`The file's time zone, ${quote(reading.timezone)}, is not known.`);
  }

  // The festival's dates and zone are part of the reading, so it happens under the catalog's lock.
  return async (change) => {
    const festival = await findFestival(change.work.db, request.festival);
    const timezone = reading.timezone ?? festival.timezone;
    if (timezone !== festival.timezone) {
      findings.notes.push(
        `The file's times are in ${timezone}; the festival is in ${festival.timezone}.`,
      );
    }
    const times = new SetTimeReader(
      rows.map(({ values }) => values),
      { ...festival, timezone },
      request,
    );
    if (!hasTimes) {
      if (request.replace)
        throw new FileProblem("--replace needs a timetable, and this file has no times.");
      return planLineup(change, festival, rows, times, findings);
    }

    const fileSets = await readSets(rows, festival, times, findings);
    if (request.replace && findings.unreadable > 0) {
      throw new FileProblem(
        `--replace would cancel the sets of ${countOf(findings.unreadable, "unreadable row")}. Correct the file, or import it without --replace.`,
      );
    }
    const replace = Boolean(request.replace) && fileSets.length > 0;
    return planTimetable(change, festival, fileSets, replace, findings);
  };
};
