// The event dump has one event a line, in the web service's JSON:
// https://musicbrainz.org/doc/Development/JSON_Data_Dumps
// Tags, genres, ratings and annotations are not CC0, so the schema below leaves them out.
import { findCountry } from "@festival/shared/countries";
import { LIMITS } from "@festival/shared/limits";
import { z } from "zod";
import { addTo } from "../../collections";
import type { ImportFile } from "./import-file";
import { type BilledArtist, type Reading, type SheetRow, tooLarge } from "./sheet";

const named = z.object({ id: z.string(), name: z.string() });
const area = z.object({
  name: z.string(),
  "iso-3166-1-codes": z.array(z.string()).nullish(),
  "iso-3166-2-codes": z.array(z.string()).nullish(),
});
const degrees = z.union([z.number(), z.string()]);
const relation = z.object({
  type: z.string(),
  direction: z.string().optional(),
  attributes: z.array(z.string()).default([]),
  artist: named.optional(),
  event: named.optional(),
  series: named.extend({ type: z.string().nullish() }).optional(),
  url: z.object({ resource: z.string() }).optional(),
  area: area.optional(),
  place: z
    .object({
      name: z.string(),
      address: z.string().nullish(),
      area: area.nullish(),
      coordinates: z.object({ latitude: degrees, longitude: degrees }).nullish(),
    })
    .optional(),
});
const eventSchema = named.extend({
  type: z.string().nullish(),
  cancelled: z.boolean().default(false),
  "life-span": z.object({ begin: z.string().nullish(), end: z.string().nullish() }).default({}),
  aliases: z.array(z.object({ name: z.string() })).default([]),
  relations: z.array(relation).default([]),
});
type Relation = z.infer<typeof relation>;

const PERFORMER_ROLES = new Set(["main performer", "support act", "supporting DJ", "orchestra"]);
const HEADER = ["id", "name", "start", "end", "cancelled", "aliases", "website"];
const PLACE_HEADER = ["venue", "city", "country", "lat", "lng"];

/** The little that is kept of an event while the rest of the dump goes by. */
interface KeptEvent {
  id: string;
  line: number;
  isFestival: boolean;
  cancelled: boolean;
  parentId?: string;
  seriesKey?: string;
  name: string;
  begin?: string;
  end?: string;
  aliases: string;
  website: string;
  /** In the order of PLACE_HEADER. */
  place?: string[];
  performers: BilledArtist[];
}

export function isMusicBrainzDump(head: Buffer): boolean {
  const [firstLine = ""] = head.toString("utf8", 0, 65_536).trimStart().split("\n", 1);
  return /^\{\s*"/.test(firstLine) && /"(?:life-span|target-type)"/.test(firstLine);
}

function placeOf(relations: Relation[]): string[] | undefined {
  const places = relations.flatMap(({ type, place }) => (type === "held at" && place) || []);
  const place = places.find(({ coordinates }) => coordinates) ?? places[0];
  if (place?.coordinates) {
    const { latitude, longitude } = place.coordinates;
    return [place.name, "", "", String(latitude), String(longitude)];
  }
  // An area comes without its parents, and a name with no country could be any of several towns.
  const town = place?.area ?? relations.find(({ type }) => type === "held in")?.area;
  const country =
    town?.["iso-3166-2-codes"]?.[0]?.slice(0, 2) ??
    findCountry(place?.address?.split(",").at(-1) ?? "");
  return town && country ? [place?.name ?? "", town.name, country, "", ""] : undefined;
}

const fullDate = (date?: string | null): string | undefined =>
  date?.length === 10 ? date : undefined;

function keep(event: z.infer<typeof eventSchema>, line: number): KeptEvent {
  const { id, name, cancelled, relations } = event;
  const related = (wanted: string) => relations.filter(({ type }) => type === wanted);
  const [begin, end] = [event["life-span"].begin, event["life-span"].end].map(fullDate);
  const day = begin === (end ?? begin) ? begin : undefined;
  return {
    id,
    line,
    name,
    cancelled,
    begin,
    end,
    isFestival: event.type === "Festival",
    parentId: related("parts").find(({ direction }) => direction === "backward")?.event?.id,
    seriesKey: related("part of").find(({ series }) => series?.type === "Festival")?.series?.id,
    aliases: event.aliases.map((alias) => alias.name).join(";"),
    website: related("official homepage")[0]?.url?.resource ?? "",
    place: placeOf(relations),
    performers: relations.flatMap(({ type, artist, attributes }) =>
      artist && PERFORMER_ROLES.has(type) && !attributes.includes("cancelled")
        ? { name: artist.name, mbid: artist.id, day }
        : [],
    ),
  };
}

/** A festival with its days, stages and showcases, outermost first. */
function withParts(festival: KeptEvent, partsById: Map<string, KeptEvent[]>): KeptEvent[] {
  const events = new Set([festival]);
  for (const event of events) {
    for (const part of partsById.get(event.id) ?? []) {
      if (festival.cancelled || !part.cancelled) events.add(part);
    }
  }
  return [...events];
}

function editionRow(events: KeptEvent[]): SheetRow {
  const { id, line, name, cancelled, aliases, website, seriesKey, ...festival } = events[0]!;
  const dates = events.flatMap(({ begin, end }) => [begin ?? [], end ?? []].flat()).sort();
  const start = festival.begin ?? dates[0];
  const places = events.flatMap(({ place }) => (place ? [place] : []));
  const place = places.find((each) => each[3]) ?? places[0];
  if (!start) return { line, cells: [], problem: `"${name}" has no full date` };
  if (!place) return { line, cells: [], problem: `"${name}" has no place that can be located` };
  const end = festival.end ?? dates.at(-1)!;
  // The place of one part is a stage, not the festival's venue.
  const venue = festival.place?.[0] ?? "";
  return {
    line,
    cells: [id, name, start, end, String(cancelled), aliases, website, venue, ...place.slice(1)],
    extras: { seriesKey, lineup: events.flatMap(({ performers }) => performers) },
  };
}

/** The dump has no size limit, so a line must have one. Node's own reader keeps any length. */
async function* linesOf(file: ImportFile): AsyncGenerator<string> {
  let unfinished = "";
  let count = 0;
  for await (const chunk of file.open().setEncoding("utf8")) {
    const lines = (chunk as string).split("\n");
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    count += lines.length;
    yield* lines;
    if (unfinished.length > LIMITS.importBytes) {
      throw tooLarge(`Line ${count + 1} is over ${LIMITS.importBytes / 2 ** 20} MB.`);
    }
  }
  yield unfinished;
}

export async function readMusicBrainzDump(
  file: ImportFile,
  onProgress: (share: number) => void,
): Promise<Reading> {
  const rows: SheetRow[] = [];
  const festivals: KeptEvent[] = [];
  const partsById = new Map<string, KeptEvent[]>();
  let line = 0;
  let charactersRead = 0;
  for await (const text of linesOf(file)) {
    line++;
    charactersRead += text.length;
    if (line % 1000 === 0) onProgress(charactersRead / file.sizeBytes);
    // Most events are concerts, and need not even be parsed.
    if (!text.includes('"Festival"') && !text.includes('"parts"')) continue;
    try {
      const event = keep(eventSchema.parse(JSON.parse(text.trim())), line);
      if (event.isFestival) festivals.push(event);
      if (event.parentId) addTo(partsById, event.parentId, event);
    } catch {
      rows.push({ line, cells: [], problem: "Not a MusicBrainz event" });
    }
  }
  const festivalIds = new Set(festivals.map(({ id }) => id));
  for (const festival of festivals) {
    if (!festivalIds.has(festival.parentId!)) rows.push(editionRow(withParts(festival, partsById)));
  }
  const sheets = [{ header: [...HEADER, ...PLACE_HEADER], rows }];
  return { format: "MusicBrainz event dump", source: "MusicBrainz", sheets };
}
