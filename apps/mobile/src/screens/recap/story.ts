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

const NAMES_LISTED = 4;

function namesText(seen: ArchiveEntry[]): string {
  const names = seen.slice(0, NAMES_LISTED).map(({ set }) => set.billing);
  const others = seen.length - names.length;
  return names.join(" · ") + (others > 0 ? ` and ${others} more` : "");
}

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
  const { stage } = seen.find((entry) => entry.stage.id === figures.topStageId)!;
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
      { key: "count", hue: HUES.pink, kicker: "Seen", headline: setCount, detail: namesText(seen) },
      {
        key: "time",
        hue: HUES.teal,
        kicker: "Hours of music",
        headline: time,
        detail: `${countText(figures.totalMinutes, "minute")} on ${countText(tallies.length, "stage")}`,
      },
      {
        key: "stage",
        hue: stage.colorHex,
        kicker: "Top stage",
        headline: stage.name,
        detail: `${countText(tallies[0]!.setCount, "set")} · ${formatMinutes(tallies[0]!.minutes)}`,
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
