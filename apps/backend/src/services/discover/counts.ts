import type { FestivalCounts, FilterGroup } from "@festival/shared/contract/discover";
import { listOf, type Rows } from "./index/rows";
import { matchesOf, type Passes, rowsAmong, rowsAt } from "./matching";
import type { Scene } from "./scene";

type Group = Exclude<FilterGroup, "when">;

/** An option is counted under the filters of every group but its own, so choices add up. */
export function countOptions(
  scene: Scene,
  passes: Passes,
  matches: { rows: Rows; listed: Int32Array },
): FestivalCounts {
  const { facets, real } = scene.index;
  const { when: _, ...groups } = passes;
  const widened = new Map(
    (Object.keys(groups) as Group[])
      .filter((group) => groups[group].length > 0)
      .map((group) => [group, matchesOf({ ...passes, [group]: [] })]),
  );
  const without = (group: Group): Rows => widened.get(group) ?? matches.rows;
  const listWithout = (group: Group) =>
    widened.has(group) ? listOf(without(group)) : matches.listed;
  const totalAt = (when: "upcoming" | "past") =>
    matchesOf({ ...passes, when: [rowsAt(scene, when)] }).size();
  const anyDates = listWithout("dates");

  return {
    genres: facets.genres.tally(listWithout("genres")),
    countries: facets.countries.tally(listWithout("location")),
    months: facets.months.tally(anyDates),
    usualMonths: facets.usualMonths.tally(anyDates),
    states: facets.states.tally(listWithout("state")),
    friendsGoing: matches.rows.intersection_size(rowsAmong(scene, scene.ties.friends)),
    followedArtists: matches.rows.intersection_size(rowsAmong(scene, scene.ties.followed)),
    samples: without("hideSamples").difference_size(real),
    upcoming: totalAt("upcoming"),
    past: totalAt("past"),
    without: Object.fromEntries([...widened].map(([group, rows]) => [group, rows.size()])),
  };
}
