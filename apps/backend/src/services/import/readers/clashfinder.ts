import type { ImportKind } from "@festival/shared/contract/imports";
import { isRecord, type Reading, type SheetRow, unreadableFile } from "./sheet";

const HEADER = ["artist", "stage", "start", "end", "mbid"];

const textOf = (value: unknown): string => (typeof value === "object" ? "" : String(value ?? ""));

function timetable(format: string, kind: ImportKind, rows: SheetRow[], zone: unknown): Reading {
  if (kind !== "timetable") throw unreadableFile("Import a Clashfinder file as a timetable.");
  return { format, sheets: [{ header: HEADER, rows }], timezone: textOf(zone) || undefined };
}

interface ClashfinderExport {
  timezone?: unknown;
  locations: { name?: unknown; events: unknown[] }[];
}

export const isClashfinderJson = (json: unknown): json is ClashfinderExport =>
  isRecord(json) &&
  Array.isArray(json.locations) &&
  json.locations.every((location) => isRecord(location) && Array.isArray(location.events));

/** `tzOffset` is ignored: it is one number, even for a festival that spans a clock change. */
export function readClashfinderJson(
  { locations, timezone }: ClashfinderExport,
  kind: ImportKind,
  lineOf: (value: object) => number,
): Reading {
  const rows = locations.flatMap((location) =>
    location.events.filter(isRecord).map((event) => ({
      line: lineOf(event),
      cells: [event.name, location.name, event.start, event.end, event.mbId].map(textOf),
    })),
  );
  return timetable("Clashfinder JSON", kind, rows, timezone);
}

const ACT_LINE = /^[ \t]*act[ \t]*=[ \t]*(\{.*)/i;

export const isClashfinderText = (text: string): boolean =>
  /^[ \t]*act[ \t]*=[ \t]*\{/im.test(text);

/** The text of Clashfinder's editor: `key = value` lines, with an act as one line of JSON. */
export function readClashfinderText(text: string, kind: ImportKind): Reading {
  const rows = text.split("\n").flatMap((content, at): SheetRow[] => {
    const json = ACT_LINE.exec(content)?.[1];
    if (!json) return [];
    try {
      const { act, stage, start, end, mbid } = JSON.parse(json);
      return [{ line: at + 1, cells: [act, stage, start, end, mbid].map(textOf) }];
    } catch {
      return [{ line: at + 1, cells: [], problem: "The act is not valid JSON" }];
    }
  });
  const timezone = /^[ \t]*timezone[ \t]*=[ \t]*(\S+)/im.exec(text)?.[1];
  return timetable("Clashfinder text", kind, rows, timezone);
}

/** Clashfinder's CSV keeps its settings, then its header, in `//` lines above the rows. */
export function separateClashfinderComments(text: string): { text: string; timezone?: string } {
  const timezone = /^"?\/\/ ?timezone"?[,;\t|] ?"?([\w/+-]+)/im.exec(text.slice(0, 5000))?.[1];
  // Once the header is bare, the settings above it are passed over like any title.
  return { text: text.replace(/^("?)\/\/ ?(?=start\b)/im, "$1"), timezone };
}
