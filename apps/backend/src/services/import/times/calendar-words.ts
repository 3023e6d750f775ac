import { foldName } from "@festival/shared/names/fold";

// Where two languages share an abbreviation, the earlier wins.
const LANGUAGES = ["en", "de", "fr", "es", "it", "nl", "pt", "sv", "da"];

function namesOf(
  part: "month" | "weekday",
  dates: [value: number, ms: number][],
  others: Record<string, number>,
): Map<string, number> {
  const names = new Map(Object.entries(others));
  for (const language of LANGUAGES) {
    for (const width of ["long", "short"]) {
      const format = new Intl.DateTimeFormat(language, { [part]: width, timeZone: "UTC" });
      for (const [value, ms] of dates) {
        const name = foldName(format.format(ms)).split(" ")[0]!;
        if (!names.has(name)) names.set(name, value);
      }
    }
  }
  return names;
}

let months: Map<string, number> | undefined;
let weekdays: Map<string, number> | undefined;

/** 1 to 12, for a folded word. */
export function monthNamed(word: string): number | undefined {
  months ??= namesOf(
    "month",
    Array.from({ length: 12 }, (_, at) => [at + 1, Date.UTC(2023, at)]),
    { sept: 9 },
  );
  return months.get(word);
}

/** 0 for Sunday, as in `getUTCDay`, for a folded word. */
export function weekdayNamed(word: string): number | undefined {
  weekdays ??= namesOf(
    "weekday",
    Array.from({ length: 7 }, (_, at) => [at, Date.UTC(2023, 0, 1 + at)]),
    { su: 0, tu: 2, tues: 2, we: 3, weds: 3, thur: 4, thurs: 4 },
  );
  return weekdays.get(word);
}
