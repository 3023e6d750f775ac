import { genresFromText } from "@festival/shared/genres";
import { distanceKm } from "@festival/shared/geo";
import { artistsInBilling } from "../../catalog/billing";
import { addTo, groupBy, memoize } from "../../collections";
import { cancelledFlag, LONGEST_NAME, listIn, looseKey, requiredText, union } from "../cells";
import type { Row } from "../columns/map-rows";
import { type Findings, type Position, quote } from "../findings";
import type { BilledArtist } from "../readers/sheet";
import type { ImportRequest } from "../request";
import { EditionDateReader, type EditionDates } from "../times/edition-dates";
import { parseDate } from "../times/parse-date";
import { nameKeys, SAME_FESTIVAL_KM } from "./likeness";
import { placeReader, type ReadPlace } from "./read-place";

export interface FileFestival extends Position, EditionDates, ReadPlace {
  sourceId?: string;
  seriesKey?: string;
  name: string;
  venueName?: string;
  website?: string;
  cancelled?: boolean;
  genres: string[];
  aliases: string[];
  lineup: BilledArtist[];
}

const LONGEST_ADDRESS = 500;

/** Only a web address is kept, since the app opens it. */
function websiteIn(text: string): string | undefined {
  const [first = ""] = text.split(/[ ;]/, 1);
  const address = /^https?:\/\//i.test(first) ? first : `https://${first}`;
  if (address.length > LONGEST_ADDRESS || !URL.canParse(address)) return undefined;
  const { hostname, username } = new URL(address);
  return /\.[a-z][a-z\d-]+$/.test(hostname) && !username
    ? address.replace(/^https?/i, (scheme) => scheme.toLowerCase())
    : undefined;
}

function monthIn(text: string): number | undefined {
  if (/^(?:0?[1-9]|1[0-2])$/.test(text)) return Number(text);
  return text.toLowerCase() === "mar" ? 3 : parseDate(text)?.[0]?.month;
}

/** A Wikidata export repeats a festival for each of its genres, so a repeat's values are kept. */
function withoutRepeats(festivals: FileFestival[], findings: Findings): FileFestival[] {
  const seen = new Map<string, FileFestival[]>();
  return festivals.filter((festival) => {
    const { name, startDate, place, sourceId } = festival;
    const edition = `${looseKey(name)}|${startDate}`;
    const inCity = `${edition}|in ${looseKey(place?.city ?? festival.given.city ?? "")}`;
    const withId = `${edition}|id ${sourceId}`;
    const first =
      (sourceId ? seen.get(withId)?.[0] : undefined) ??
      seen
        .get(inCity)
        ?.find(
          (other) => !place || !other.place || distanceKm(place, other.place) <= SAME_FESTIVAL_KM,
        );
    if (!first) {
      addTo(seen, inCity, festival);
      if (sourceId) addTo(seen, withId, festival);
      return true;
    }
    findings.skipRepeat(festival, name, first);
    first.genres = union(first.genres, festival.genres);
    first.aliases = union(first.aliases, festival.aliases);
    for (const artist of festival.lineup) first.lineup.push(artist);
    first.website ??= festival.website;
    first.venueName ??= festival.venueName;
    return false;
  });
}

/** An id that stands for different festivals in one file identifies none of them. */
function dropSharedIds(festivals: FileFestival[], findings: Findings): void {
  const identified = festivals.filter(({ sourceId }) => sourceId);
  for (const [id, sharing] of groupBy(identified, ({ sourceId }) => sourceId!)) {
    if (sharing.length === 1 || new Set(sharing.map(({ name }) => nameKeys(name)[0])).size === 1)
      continue;
    for (const festival of sharing) {
      findings.warn(
        festival,
        `${quote(festival.name)} shares the id ${quote(id)} with another festival, so it is matched by name`,
      );
      festival.sourceId = undefined;
    }
  }
}

export async function readFestivals(
  rows: Row<"festivals">[],
  { dateOrder }: ImportRequest,
  findings: Findings,
): Promise<FileFestival[]> {
  const dates = new EditionDateReader(
    rows.map(({ values }) => values),
    dateOrder,
  );
  const readPlace = placeReader();
  const genresIn = memoize(genresFromText);
  const usualMonthIn = memoize(monthIn);

  const read = await findings.readEach(
    rows,
    ({ values }) => values.name,
    ({ line, sheet, values, extras }): FileFestival => {
      const name = requiredText(values.name, "name");
      const { startDate, endDate, usualMonth } = dates.read(values);
      const festival = {
        line,
        sheet,
        name,
        startDate,
        endDate,
        ...readPlace(values),
        // Wikidata gives an item as its address.
        sourceId: values.id
          ?.replace(/^https?:.*\/(?=Q\d+$)/, "")
          .slice(0, LONGEST_NAME)
          .toLowerCase(),
        seriesKey: extras?.seriesKey,
        usualMonth: values.month ? usualMonthIn(values.month) : usualMonth,
        venueName: values.venue?.slice(0, LONGEST_NAME),
        website: values.website && websiteIn(values.website),
        cancelled: cancelledFlag(values.cancelled),
        genres: genresIn(values.genres ?? ""),
        aliases: listIn(values.aliases),
        lineup:
          extras?.lineup ??
          listIn(values.lineup)
            .flatMap(artistsInBilling)
            .map((artist) => ({ name: artist })),
      };
      const leaveOut = (text: string, what: string) =>
        findings.warn(
          festival,
          `${quote(name)} has ${quote(text)}, which is not ${what} and is left out`,
        );
      if (values.website && !festival.website) leaveOut(values.website, "a web address");
      if (values.month && !festival.usualMonth) leaveOut(values.month, "a month");
      return festival;
    },
  );
  const festivals = withoutRepeats(read, findings);
  dropSharedIds(festivals, findings);
  return festivals;
}
