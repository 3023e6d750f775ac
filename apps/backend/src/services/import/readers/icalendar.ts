import type { ImportKind } from "@festival/shared/contract/imports";
import { addDays, isTimezone, momentInZone, toIso } from "@festival/shared/time/zone";
import ICAL from "ical.js";
import { memoize } from "../../collections";
import { type Reading, type SheetRow, unreadableFile } from "./sheet";

type Component = InstanceType<typeof ICAL.Component>;
type Time = InstanceType<typeof ICAL.Time>;

const TIMETABLE_HEADER = ["artist", "stage", "start", "end", "cancelled"];
const FESTIVAL_HEADER = [
  "name",
  "venue",
  "start",
  "end",
  "cancelled",
  "id",
  "coordinates",
  "website",
];
const STAGE_SEPARATORS = [" / ", " @ ", " | ", " – ", " - "];

const textOf = (event: Component, name: string): string =>
  String(event.getFirstPropertyValue(name) ?? "");

/** An instant where the calendar gives a zone; else the clock time, for the festival's zone. */
function momentOf(time: Time, zone: unknown, isKnownZone: (name: string) => boolean): string {
  if (time.isDate) return time.toString();
  // Without a VTIMEZONE block, the library takes a TZID for floating time.
  if (time.zone !== ICAL.Timezone.localTimezone) return toIso(time.toUnixTime() * 1000);
  if (typeof zone !== "string" || !isKnownZone(zone)) return time.toString();
  return toIso(momentInZone(time.toString().slice(0, 10), time.hour * 60 + time.minute, zone));
}

function cellsOf(event: Component, kind: ImportKind, isKnownZone: (name: string) => boolean) {
  const { startDate, endDate } = new ICAL.Event(event, { exceptions: [] });
  const hasEnd = event.hasProperty("dtend") || event.hasProperty("duration");
  const zoneOf = (name: string) => event.getFirstProperty(name)?.getParameter("tzid");
  const cells = (start: string, end: string) => [
    ...["summary", "location"].map((name) => textOf(event, name)),
    start,
    hasEnd ? end : "",
    textOf(event, "status").toUpperCase() === "CANCELLED" ? "yes" : "",
  ];
  if (kind === "timetable") {
    return cells(
      momentOf(startDate, zoneOf("dtstart"), isKnownZone),
      momentOf(endDate, zoneOf("dtend") ?? zoneOf("dtstart"), isKnownZone),
    );
  }
  const [first, last] = [startDate, endDate].map((time) => time.toString().slice(0, 10));
  // An all-day event ends on the day after its last.
  const end = endDate.isDate && last! > first! ? addDays(last!, -1) : last!;
  return [...cells(first!, end), ...["uid", "geo", "url"].map((name) => textOf(event, name))];
}

/** Where LOCATION is only the town, the stage is the tail of SUMMARY: "Slayer / Harder". */
function takeStagesFromSummaries(rows: SheetRow[]): void {
  if (new Set(rows.map(({ cells }) => cells[1])).size > 1) return;
  const separator = STAGE_SEPARATORS.find(
    (each) => rows.filter(({ cells }) => cells[0]!.includes(each)).length >= 0.8 * rows.length,
  );
  if (!separator) return;
  for (const { cells } of rows) {
    const at = cells[0]!.lastIndexOf(separator);
    if (at > 0) cells.splice(0, 2, cells[0]!.slice(0, at), cells[0]!.slice(at + separator.length));
  }
}

function parseCalendars(text: string): Component[] {
  try {
    // Spaces at a line's end belong to the value only where the next line continues it.
    const parsed = ICAL.parse(text.replace(/(?<![ \t])[ \t]+(?=\n(?![ \t])|$)/g, ""));
    const calendars: unknown[][] = typeof parsed[0] === "string" ? [parsed] : parsed;
    return calendars.map((calendar) => new ICAL.Component(calendar));
  } catch (error) {
    throw unreadableFile(`The calendar is damaged: ${(error as Error).message.slice(0, 200)}`);
  }
}

export function readCalendar(text: string, kind: ImportKind): Reading {
  if (kind === "artists") throw unreadableFile("Import a calendar as a timetable or as festivals.");
  const calendars = parseCalendars(text);
  const lines = text.split("\n").flatMap((line, at) => (/^BEGIN:VEVENT/i.test(line) ? at + 1 : []));
  const isKnownZone = memoize(isTimezone);
  const rows = calendars
    .flatMap((calendar) => calendar.getAllSubcomponents("vevent"))
    .map((event, at): SheetRow => {
      const line = lines[at] ?? 1;
      if (event.hasProperty("rrule")) {
        return { line, cells: [], problem: "A repeating event: list each time by itself" };
      }
      try {
        return { line, cells: cellsOf(event, kind, isKnownZone) };
      } catch {
        return { line, cells: [], problem: "The event's DTSTART or DTEND is missing or damaged" };
      }
    });
  if (kind === "timetable") takeStagesFromSummaries(rows.filter(({ problem }) => !problem));
  const header = kind === "timetable" ? TIMETABLE_HEADER : FESTIVAL_HEADER;
  return { format: "iCalendar", sheets: [{ header, rows }] };
}
