import type { LineupState } from "@festival/shared/contract/catalog";
import type { FestivalCounts, FilterGroup } from "@festival/shared/contract/discover";
import { countryName } from "@festival/shared/countries";
import { genreLabel } from "@festival/shared/genres";
import { formatDate, formatDateRange, monthName } from "@festival/shared/time/format";
import { namesText, numberText } from "../../catalog/festival-text";
import { monthLabel } from "./months";
import type { DiscoverView } from "./route-params";
import { GROUPS, toggled, withGroup } from "./view-edits";

export const STATE_CHOICES: { label: string; states: LineupState[] }[] = [
  { label: "Lineup out", states: ["lineup", "timetable"] },
  { label: "Set times", states: ["timetable"] },
  { label: "Dates not announced", states: ["undated"] },
];

export const FLAG_LABELS = {
  friendsGoing: "Friends going",
  followedArtists: "Artists I follow",
  hideSamples: "Hide samples",
} as const;

const WHEN_LABELS = {
  upcoming: "Coming festivals",
  past: "Past festivals",
  all: "Past and coming",
};

const listText = (names: string[]): string =>
  namesText({ names: names.length > 3 ? names.slice(0, 2) : names, count: names.length });

export const circleLabel = ({ radiusKm = 0, place }: DiscoverView): string =>
  `Within ${numberText(radiusKm)} km of ${place ?? "the chosen point"}`;

/** "July", "Jun, Jul and Aug" */
export const usualMonthsLabel = (months: readonly (string | number)[]): string =>
  listText(months.map((month) => monthName(Number(month), months.length > 1 ? "MMM" : "MMMM")));

export function rangeLabel({ from, to }: DiscoverView): string | undefined {
  if (from && to) return formatDateRange(from, to);
  if (from) return `From ${formatDate(from, "d MMM yyyy")}`;
  return to && `Until ${formatDate(to, "d MMM yyyy")}`;
}

function datesLabel(view: DiscoverView, nowMs: number): string {
  const { months = [], usualMonths } = view;
  const pattern = months.length > 1 ? "MMM" : "MMMM";
  return [
    listText([...months].sort().map((month) => monthLabel(month, nowMs, pattern))),
    rangeLabel(view),
    usualMonths && `Usually in ${usualMonthsLabel(usualMonths)}`,
  ]
    .filter(Boolean)
    .join(", ");
}

interface ActiveFilter {
  group: FilterGroup;
  label: string;
  /** The view with this one removed. */
  without: DiscoverView;
}

export function activeFilters(view: DiscoverView, nowMs: number): ActiveFilter[] {
  const found: ActiveFilter[] = [];
  const add = (group: FilterGroup, label: string | undefined | false, kept?: DiscoverView) => {
    if (label) found.push({ group, label, without: withGroup(view, group, kept) });
  };
  const { country, city, genres, state, when, lat, lng, radiusKm, place } = view;
  const location = { country, city, lat, lng, radiusKm, place };
  add("location", radiusKm !== undefined && circleLabel(view), { country, city });
  add("location", city, { ...location, city: undefined });
  for (const code of new Set(country)) {
    add("location", countryName(code), { ...location, country: toggled(country, code) });
  }
  for (const genre of new Set(genres))
    add("genres", genreLabel(genre), { genres: toggled(genres, genre) });
  add("dates", datesLabel(view, nowMs));
  add("when", when && WHEN_LABELS[when]);
  const choice = STATE_CHOICES.find(({ states }) => String(states) === String(state));
  add("state", state && (choice?.label ?? "Lineup state"));
  for (const flag of Object.keys(FLAG_LABELS) as (keyof typeof FLAG_LABELS)[]) {
    add(flag, view[flag] && FLAG_LABELS[flag]);
  }
  return found;
}

interface WayOut {
  label: string;
  total: number;
  view: DiscoverView;
}

/** The single changes that would give a result, those that give most first. */
export function waysOut(view: DiscoverView, counts: FestivalCounts, nowMs: number): WayOut[] {
  const active = activeFilters(view, nowMs);
  const removals = GROUPS.map((group) => {
    const labels = active.filter((each) => each.group === group).map(({ label }) => label);
    const label = group === "location" ? "Anywhere" : `Without ${listText(labels)}`;
    return { label, total: counts.without[group] ?? 0, view: withGroup(view, group) };
  }).sort((a, b) => b.total - a.total);
  const when = view.when === "past" ? "upcoming" : "past";
  const otherTime = {
    label: WHEN_LABELS[when],
    total: counts[when],
    view: withGroup(view, "when", { when }),
  };
  return [...removals, otherTime].filter(({ total }) => total > 0);
}
