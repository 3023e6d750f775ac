import type { FoundArtist, FoundPerson, NextShow } from "@festival/shared/contract/search";
import { matchName } from "@festival/shared/names/match";
import { parseQuery } from "@festival/shared/names/query";
import { spellOut } from "@festival/shared/names/spelling";
import { festivalDayOf } from "@festival/shared/rules/festival-time";
import { formatDate, formatTime } from "@festival/shared/time/format";
import { countText, genresText, joinFacts } from "../catalog/festival-text";

const DAY = "EEE d MMM";

/** "Sat 10 Jul, 22:00", the day alone, or nothing. A set after midnight is on the night before. */
export function showTimeText({ festival, day, set }: NextShow): string {
  if (!set) return day ? formatDate(day, DAY) : "";
  const night = formatDate(festivalDayOf(set.startsAt, festival), DAY);
  return `${night}, ${formatTime(set.startsAt, festival.timezone)}`;
}

export function artistText({ next, genres, festivalCount }: FoundArtist): string {
  if (!next) return genresText(genres, 2);
  const others = festivalCount > 1 && `+${countText(festivalCount - 1, "festival")}`;
  const when = showTimeText(next);
  const lines = next.set
    ? [joinFacts([next.festival.name, others]), joinFacts([when, next.set.stageName])]
    : [next.festival.name, joinFacts([when, others])];
  return joinFacts(lines, "\n");
}

const LONGEST_QUOTE = 20;

/** Cut short, so that a long query does not fill the message that quotes it. */
export function quoted(text: string): string {
  const characters = [...text];
  const isLong = characters.length > LONGEST_QUOTE;
  return `“${isLong ? `${characters.slice(0, LONGEST_QUOTE).join("").trimEnd()}…` : text}”`;
}

const STATES = { self: "You", friend: "Friend", incoming: "Wants to be friends" } as const;

export function personText({ relationship, mutualCount, alsoAt }: FoundPerson): string {
  const state = relationship === "none" || relationship === "requested" ? "" : STATES[relationship];
  const mutuals = mutualCount > 0 && countText(mutualCount, "mutual friend");
  return joinFacts([state, alsoAt ? `also at ${alsoAt}` : mutuals]);
}

/** The other label that explains a result whose own name does not match, such as an alias. */
export function labelThatMatched(
  text: string,
  name: string,
  others: readonly string[],
): string | undefined {
  const query = others.length > 0 ? parseQuery(text) : null;
  if (!query) return undefined;
  for (const withTypos of [false, true]) {
    const label = [name, ...others].find((each) =>
      matchName(query, spellOut({ name: each }), withTypos),
    );
    if (label) return label === name ? undefined : label;
  }
  return undefined;
}
