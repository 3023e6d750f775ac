import { distanceKm } from "@festival/shared/geo";
import type { FestivalRow } from "../../catalog/festivals";
import { looseKey } from "../cells";
import type { KnownFestivals, Neighbour } from "./known-festivals";
import {
  areOtherEditions,
  daysApart,
  haveSameDates,
  isGenericName,
  nameKeys,
  SAME_FESTIVAL_KM,
  yearInName,
} from "./likeness";
import type { FileFestival } from "./read-festivals";

const SAME_SITE_KM = 3;
/** Dates further apart than these are another edition, not a postponement. */
const MOVED_WITH_ID_DAYS = 180;
const MOVED_WITHOUT_ID_DAYS = 60;
/** Wikidata's and MusicBrainz's ids mean the same in any file. */
const GLOBAL_ID = /^(?:q\d+|[0-9a-f]{8}-[0-9a-f-]{27})$/;

/**
 * Stands in for the id of a row that has none, so that the row still finds its festival after an
 * editor has corrected the name, the place or the dates.
 */
const fingerprintOf = ({ name, startDate, given }: FileFestival): string =>
  [
    "row",
    looseKey(name),
    startDate,
    looseKey(given.city ?? ""),
    given.country,
    given.lat?.toFixed(2),
    given.lng?.toFixed(2),
  ].join("|");

export const sourceIdOf = (row: FileFestival): string => row.sourceId ?? fingerprintOf(row);

const hasName = (festival: FestivalRow, name: string): boolean =>
  [festival.name, ...festival.aliases].some((each) => looseKey(each) === looseKey(name));

const isSamePlace = (row: FileFestival, { festival, km }: Neighbour): boolean =>
  km <= SAME_SITE_KM ||
  (km <= SAME_FESTIVAL_KM && looseKey(festival.city) === looseKey(row.place!.city));

/** Decides which stored festival each of a file's rows is. No two rows get the same one. */
export class FestivalMatcher {
  readonly matches = new Map<FileFestival, { festival: FestivalRow; byId: boolean }>();
  private readonly claims = new Map<FestivalRow, FileFestival>();

  constructor(
    private readonly known: KnownFestivals,
    private readonly source: string,
    private readonly today: string,
  ) {}

  /** Sure matches go first, so that a weaker one never takes a festival from its own row. */
  matchAll(rows: FileFestival[]): void {
    const same = (row: FileFestival) => (festival: FestivalRow) => haveSameDates(row, festival);
    const named = (row: FileFestival) =>
      this.candidates(row).filter((each) => hasName(each.festival, row.name));
    const festivalsOf = (found: Neighbour[]) => found.map(({ festival }) => festival);
    const rounds: [byId: boolean, find: (row: FileFestival) => FestivalRow[]][] = [
      [true, (row) => this.identified(row).filter(same(row))],
      [
        false,
        (row) => festivalsOf(named(row).filter((each) => isSamePlace(row, each))).filter(same(row)),
      ],
      [true, (row) => this.editionsUnderId(row)],
      [false, (row) => festivalsOf(this.candidates(row)).filter(same(row))],
      [false, (row) => this.editionsByName(row)],
    ];
    let open = rows;
    for (const [byId, find] of rounds) {
      open = open.filter((row) => {
        const festival = find(row).find((each) => !this.claims.has(each));
        if (festival) this.claim(row, festival, byId && row.sourceId !== undefined);
        return !festival;
      });
    }
  }

  claim(row: FileFestival, festival: FestivalRow, byId = false): void {
    this.matches.set(row, { festival, byId });
    this.claims.set(festival, row);
  }

  /** For an unmatched row, the earlier row that already stands for its festival, under an alias. */
  repeatOf(row: FileFestival): FileFestival | undefined {
    const twin = this.candidates(row).find(
      (each) =>
        isSamePlace(row, each) &&
        hasName(each.festival, row.name) &&
        haveSameDates(row, each.festival),
    );
    return twin && this.claims.get(twin.festival);
  }

  /** For an unmatched row, another edition of its festival. */
  siblingOf(row: FileFestival): FestivalRow | undefined {
    const isOther = (festival: FestivalRow) =>
      !haveSameDates(row, festival) || areOtherEditions(row, festival);
    return (
      this.identified(row)[0] ?? this.near(row).find(({ festival }) => isOther(festival))?.festival
    );
  }

  /** For an unmatched row, a festival that it may yet be. */
  lookalikeOf(row: FileFestival): Neighbour | undefined {
    const sharesSite = this.known
      .withSameWebsite(row)
      .filter((each) => each.km <= SAME_FESTIVAL_KM && !this.claims.has(each.festival));
    const suspects = [...this.known.namesakes(row), ...sharesSite, ...this.known.farNamesakes(row)];
    return suspects.find((each) => {
      const { festival } = each;
      if (areOtherEditions(row, festival)) return false;
      // A file that lists both has said that they differ, unless they share a site and dates.
      if (this.claims.has(festival)) return isSamePlace(row, each) && haveSameDates(row, festival);
      if (isGenericName(row.name) && !isSamePlace(row, each)) return false;
      return row.startDate && festival.startDate
        ? daysApart(row, festival) <= MOVED_WITHOUT_ID_DAYS
        : !this.hasEnded(row) && !this.hasEnded(festival);
    });
  }

  /** An id such as "12" means something else in every file, so it needs more to agree. */
  private identified(row: FileFestival): FestivalRow[] {
    const { sourceId, name, place } = row;
    const links = this.known.withSourceId(sourceIdOf(row));
    return links
      .filter(({ source, festival }) => {
        if (!sourceId || GLOBAL_ID.test(sourceId)) return true;
        const isOwnId = source === this.source || !/^\d+$/.test(sourceId);
        const isNear = !place || distanceKm(place, festival) <= SAME_FESTIVAL_KM;
        if (isOwnId && isNear) return true;
        const isNamed = hasName(festival, name) || nameKeys(name)[0] === nameKeys(festival.name)[0];
        return isNamed && (isOwnId || isNear);
      })
      .map(({ festival }) => festival);
  }

  private editionsUnderId(row: FileFestival): FestivalRow[] {
    return this.identified(row)
      .filter((festival) => {
        if (
          !row.startDate ||
          !festival.startDate ||
          (festival.editedFields.includes("startDate") && !row.sourceId)
        )
          return true;
        return daysApart(row, festival) <= MOVED_WITH_ID_DAYS;
      })
      .sort(likeliestEditionFirst(row));
  }

  private editionsByName(row: FileFestival): FestivalRow[] {
    return this.candidates(row)
      .map(({ festival }) => festival)
      .filter((festival) => {
        // "Dates not announced" speaks of the next edition, which a past one is not.
        if (!festival.startDate) return !this.hasEnded(row);
        if (!row.startDate)
          return !this.hasEnded(festival) || !yearInName(festival) || hasName(festival, row.name);
        const mayMove = !festival.datesConfirmed || festival.source === this.source;
        return (
          mayMove && !this.hasEnded(festival) && daysApart(row, festival) <= MOVED_WITHOUT_ID_DAYS
        );
      })
      .sort(likeliestEditionFirst(row));
  }

  /** Namesakes close enough to be the same festival, in any year. */
  private near(row: FileFestival): Neighbour[] {
    return this.known.namesakes(row).filter((each) => {
      if (isSamePlace(row, each)) return true;
      // One source that names two towns means two festivals.
      const isOwn = each.festival.source === this.source || this.claims.has(each.festival);
      return each.km <= SAME_FESTIVAL_KM && !isOwn && !isGenericName(row.name);
    });
  }

  private candidates(row: FileFestival): Neighbour[] {
    return this.near(row).filter(({ festival }) => !areOtherEditions(row, festival));
  }

  private hasEnded({
    startDate,
    endDate,
  }: {
    startDate?: string | null;
    endDate?: string | null;
  }): boolean {
    return (endDate ?? startDate ?? this.today) < this.today;
  }
}

/** The nearest in time; for an undated row, the latest. */
const likeliestEditionFirst =
  (row: FileFestival) =>
  (a: FestivalRow, b: FestivalRow): number =>
    daysApart(row, a) - daysApart(row, b) || (b.startDate ?? "9").localeCompare(a.startDate ?? "9");
