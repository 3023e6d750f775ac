const LABELS: Record<string, string> = {
  id: "Source id",
  lat: "Latitude",
  lng: "Longitude",
  timezone: "Time zone",
  aliases: "Other names",
  mbid: "MusicBrainz id",
  time: "Start and end in one",
  endDay: "End day",
};

export const labelOf = (field: string): string =>
  LABELS[field] ?? field[0]!.toUpperCase() + field.slice(1);

const OPTIONS: [flag: RegExp, control: string][] = [
  [/--date-order dmy or --date-order mdy/g, "More options › Date order"],
  [/--clock pm or --clock 24/g, "More options › Clock"],
  [/--small-hours date/g, "More options › Small hours"],
  [/--week-of /g, "More options › Week of: "],
  [/--header-line /g, "More options › Header line: "],
  [/--encoding /g, "More options › Encoding: "],
  [/--replace/g, "“Replace the timetable”"],
];

/** The importer's advice names command-line options. This names the screen's controls instead. */
export const withControlNames = (message: string): string =>
  OPTIONS.reduce((text, [flag, control]) => text.replace(flag, control), message)
    .replace(/--map (\w+)=COLUMN/g, (_, field) => `Columns › ${labelOf(field)}`)
    .replace(/--set (\w+)=[\w-]+/g, (_, field) => `a value in Columns › ${labelOf(field)}`)
    .replace(", by header or number", "");
