import { formatDateRange } from "@festival/shared/time/format";
import type { CatalogChange } from "../../catalog/change";
import { comparePatch } from "../../catalog/corrections";
import {
  addFestivals,
  addSeries,
  addSourceIds,
  draftFestival,
  type FestivalPatch,
  type FestivalRow,
  updateFestivals,
} from "../../catalog/festivals";
import { listIn, withAliases } from "../cells";
import { mapRows } from "../columns/map-rows";
import { countOf, type Findings, quote } from "../findings";
import { planLineups } from "../lineups";
import { requireMemoryFor } from "../memory";
import { popularityAt } from "../popularity";
import type { Importer, ImportRequest, Plan } from "../request";
import { KnownFestivals } from "./known-festivals";
import { FestivalMatcher, sourceIdOf } from "./match-festivals";
import { mergeFestival } from "./merge-festival";
import { type FileFestival, readFestivals } from "./read-festivals";

const FIELD_LABELS: Partial<Record<keyof FestivalRow, string>> = {
  startDate: "dates",
  endDate: "dates",
  datesConfirmed: "dates",
  usualMonth: "month",
  venueName: "venue",
  lat: "coordinates",
  lng: "coordinates",
};
const labelsOf = (fields: (keyof FestivalRow)[]): string[] => [
  ...new Set(fields.map((field) => FIELD_LABELS[field] ?? field)),
];

/** One file's festivals against the catalog. */
class FestivalImport {
  private readonly matcher: FestivalMatcher;
  private readonly added: FestivalRow[] = [];
  private readonly patches: FestivalPatch[] = [];
  /** For each added festival that is not a first edition, an edition of the same series. */
  private readonly siblings = new Map<FestivalRow, FestivalRow>();
  private readonly bySeriesKey = new Map<string, FestivalRow>();

  constructor(
    private readonly change: CatalogChange,
    private readonly known: KnownFestivals,
    private readonly request: ImportRequest & { source: string },
    private readonly findings: Findings,
  ) {
    this.matcher = new FestivalMatcher(known, request.source, change.work.now.slice(0, 10));
  }

  async plan(rows: FileFestival[]): Promise<Plan> {
    const { matcher, request } = this;
    const popularities = new Map(
      request.rankByOrder ? rows.map((row, at) => [row, popularityAt(at, rows.length)]) : [],
    );
    matcher.matchAll(rows);
    for (const [{ seriesKey }, { festival }] of matcher.matches) {
      if (seriesKey) this.bySeriesKey.set(seriesKey, festival);
    }
    for (const row of rows) if (!matcher.matches.has(row)) this.add(row, popularities.get(row));

    const matches = [...matcher.matches];
    const lineups = await planLineups(
      this.change,
      matches.map(([{ lineup }, { festival }]) => ({ festival, artists: lineup })),
    );
    for (const [at, [row, { festival, byId }]] of matches.entries()) {
      if (festival.id)
        this.update(row, festival, byId, popularities.get(row), lineups.news[at]!.length);
    }
    return async () => {
      await this.saveAdded();
      await updateFestivals(this.change, this.patches);
      await this.saveSourceIds();
      await lineups.save();
    };
  }

  private add(row: FileFestival, popularity: number | undefined): void {
    const { matcher, findings, request } = this;
    const { name, place, doubt, startDate, seriesKey, sourceId } = row;
    const first = matcher.repeatOf(row);
    if (first) findings.skipRepeat(row, name, first);
    else if (!place) findings.skip(row, `${quote(name)} ${doubt}`);
    if (first || !place) return;
    if (doubt) findings.warn(row, `${quote(name)} ${doubt}`);

    const lookalike = matcher.lookalikeOf(row);
    if (lookalike) {
      const { festival: other, km } = lookalike;
      const which = other.id ? `id ${other.id}` : "also in this file";
      findings.warn(
        row,
        `${quote(name)} is added, but may be ${quote(other.name)} in ${other.city} (${which}, ${Math.round(km)} km away)`,
      );
    }
    const endDate = row.endDate ?? startDate;
    const aliases = withAliases(name, [], row.aliases);
    const { source, datesConfirmed } = request;
    const festival = draftFestival(
      { source, datesConfirmed, popularity, ...row, ...place, endDate, aliases },
      this.change.work.now,
    );
    const sibling = this.bySeriesKey.get(seriesKey ?? "") ?? matcher.siblingOf(row);
    if (sibling) {
      this.siblings.set(festival, sibling);
      // Another year of the same festival is as well known, and plays the same music.
      festival.popularity ||= sibling.popularity;
      if (festival.genres.length === 0) festival.genres = sibling.genres;
    }
    if (seriesKey) this.bySeriesKey.set(seriesKey, festival);
    this.added.push(festival);
    this.known.add(festival);
    if (sourceId) this.known.link(source, sourceId, festival);
    matcher.claim(row, festival);
    const dates = startDate ? `, ${startDate} to ${endDate}` : "";
    findings.changes.push({
      action: "added",
      name,
      detail: `${place.city}, ${place.country}${dates}`,
    });
  }

  private update(
    row: FileFestival,
    stored: FestivalRow,
    byId: boolean,
    popularity: number | undefined,
    lineupNews: number,
  ): void {
    const { findings, request } = this;
    const datesConfirmed = request.datesConfirmed ?? true;
    const patch = { ...mergeFestival(stored, row, { byId, datesConfirmed }), popularity };
    const { changed, overruled } = comparePatch(stored, patch, "import");
    if (overruled.length > 0) {
      findings.warn(
        row,
        `${quote(row.name)} differs from an editor's correction, which stands: ${labelsOf(overruled).join(", ")}`,
      );
    }
    const labels = labelsOf(changed);
    if (labels.length === 0 && lineupNews === 0) {
      findings.unchanged++;
      return;
    }
    // A festival's source is the one that it came from, or the last that gave it dates.
    const source = labels.includes("dates") ? request.source : stored.source;
    const sourcedAt = source === request.source ? this.change.work.now : undefined;
    this.patches.push({ ...patch, source, sourcedAt });

    const details = labels.map((label) =>
      label === "dates"
        ? `dates ${formatDateRange(patch.startDate!, patch.endDate!, { long: true })}`
        : label,
    );
    if (lineupNews > 0) details.push(`${countOf(lineupNews, "artist")} in the lineup`);
    const from = row.name === stored.name ? "" : `from ${quote(row.name)}: `;
    const action = changed.includes("cancelled") && patch.cancelled ? "cancelled" : "changed";
    findings.changes.push({ action, name: stored.name, detail: from + details.join(", ") });
  }

  private async saveAdded(): Promise<void> {
    const firstEditions = this.added.filter((festival) => !this.siblings.has(festival));
    const seriesIds = await addSeries(
      this.change,
      firstEditions.map(({ name }) => name),
    );
    for (const [at, festival] of firstEditions.entries()) festival.seriesId = seriesIds[at]!;
    for (const [festival, sibling] of this.siblings) festival.seriesId = sibling.seriesId;
    const ids = await addFestivals(this.change, this.added);
    for (const [at, festival] of this.added.entries()) festival.id = ids[at]!;
  }

  private saveSourceIds(): Promise<void> {
    const { source } = this.request;
    const added = new Set(this.added);
    const links = [...this.matcher.matches].flatMap(([row, { festival }]) => {
      const sourceId = sourceIdOf(row);
      const isLinked =
        !added.has(festival) &&
        this.known.withSourceId(sourceId).some((link) => link.festival === festival);
      return isLinked ? [] : { source, sourceId, festivalId: festival.id };
    });
    return addSourceIds(this.change, links);
  }
}

export const importFestivals: Importer = async ({ request, reading, tables, findings }) => {
  const rows = tables.flatMap((table) =>
    mapRows(table, { ...request, kind: "festivals" }, findings),
  );
  const booked = rows.reduce(
    (sum, { values, extras }) => sum + (extras?.lineup ?? listIn(values.lineup)).length,
    0,
  );
  requireMemoryFor("festivals", rows.length, booked);
  const festivals = await readFestivals(rows, request, findings);
  const source = request.source ?? reading.source ?? request.file.name;
  return async (change) => {
    const known = await KnownFestivals.load(change.work.db, festivals, festivals.map(sourceIdOf));
    return new FestivalImport(change, known, { ...request, source }, findings).plan(festivals);
  };
};
