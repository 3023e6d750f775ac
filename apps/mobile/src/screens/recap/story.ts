import type { ArchivedFestival, ArchiveEntry } from "@festival/shared/contract/archive";
import { HUES } from "@festival/shared/hues";
import { recapFigures, tallyStages } from "@festival/shared/rules/recap";
import { lengthInMinutes } from "@festival/shared/rules/sets";
import { formatMinutes } from "@festival/shared/time/format";
import { companionsText, whenAndWhereText } from "../archive/entry-text";
import { countText, datesText, placeText } from "../catalog/festival-text";
import { genreHue } from "../catalog/genre-hue";

export interface StoryPage {
  key: string;
  hue: string;
  kicker: string;
  headline: string;
  detail: string;
  /** Artists, set like a poster's. */
  bill?: string[];
  /** A bar chart, each `share` from 0 to 1. */
  chart?: { label: string; value: string; share: number }[];
  /** A note and companions, and whether they may leave the owner's phone. */
  personal?: { note: string | null; companions: string | null; isShared: boolean };
}

export interface Story {
  title: string;
  /** "3 sets · 2 h 45 min of music" */
  summary: string;
  /** One bar for each set, as tall as the set was long, from 0 to 1. */
  bars: { setId: string; height: number }[];
  pages: StoryPage[];
}

const MOST_BILLED = 12;
const MOST_STAGES = 4;

/** The longest sets, as a poster would bill them. */
const billOf = (sets: readonly ArchiveEntry["set"][]): string[] => [
  ...new Set(
    [...sets].sort((a, b) => lengthInMinutes(b) - lengthInMinutes(a)).map((set) => set.billing),
  ),
];

/** Null when there is no recap to tell. */
export function storyOf(
  { festival, entries }: ArchivedFestival,
  name: string,
  nowMs: number,
): Story | null {
  const figures = recapFigures(festival, entries, nowMs);
  if (!figures) return null;
  const seen = figures.setIds.map((id) => entries.find(({ set }) => set.id === id)!);
  const sets = seen.map(({ set }) => set);
  const tallies = tallyStages(sets);
  const stageOf = (id: string) => seen.find((entry) => entry.stage.id === id)!.stage;
  const stage = stageOf(figures.topStageId);
  const bill = billOf(sets);
  const longestMinutes = Math.max(1, ...sets.map(lengthInMinutes));
  const setCount = countText(seen.length, "set");
  const time = formatMinutes(figures.totalMinutes);
  const summary = `${setCount} · ${time} of music`;
  return {
    title: `${festival.name} recap`,
    summary,
    bars: sets.map((set) => ({ setId: set.id, height: lengthInMinutes(set) / longestMinutes })),
    pages: [
      {
        key: "festival",
        hue: genreHue(festival),
        kicker: `${name} was at`,
        headline: festival.name,
        detail: `${datesText(festival, { long: true })}\n${placeText(festival)}\n${summary}`,
      },
      {
        key: "count",
        hue: HUES.pink,
        kicker: `${name} saw`,
        headline: setCount,
        bill: bill.slice(0, MOST_BILLED),
        detail: bill.length > MOST_BILLED ? `and ${bill.length - MOST_BILLED} more` : "",
      },
      {
        key: "time",
        hue: HUES.teal,
        kicker: "Hours of music",
        headline: time.replace(" h ", " h\n"),
        detail: `${countText(figures.totalMinutes, "minute")} on ${countText(tallies.length, "stage")}`,
      },
      {
        key: "stage",
        hue: stage.colorHex,
        kicker: "Top stage",
        headline: stage.name,
        detail: `${countText(tallies[0]!.setCount, "set")} · ${formatMinutes(tallies[0]!.minutes)}`,
        chart: tallies.slice(0, MOST_STAGES).map((tally) => ({
          label: stageOf(tally.stageId).name,
          value: String(tally.setCount),
          share: tally.setCount / tallies[0]!.setCount,
        })),
      },
      ...seen.map((entry, position) => ({
        key: entry.set.id,
        hue: entry.stage.colorHex,
        kicker: `Set ${position + 1} of ${seen.length}`,
        headline: entry.set.billing,
        detail: whenAndWhereText(entry, festival),
        personal: {
          note: entry.note,
          companions: companionsText(entry),
          isShared: entry.sharedWithFriends,
        },
      })),
    ],
  };
}

/** The page as others may see it. */
export const forOthers = (page: StoryPage): StoryPage =>
  page.personal?.isShared ? page : { ...page, personal: undefined };
