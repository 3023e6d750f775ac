import type { FilterGroup } from "@festival/shared/contract/discover";
import X from "lucide-react-native/icons/x";
import { Button } from "../../../ui/Button";
import { Chip, ChipRow } from "../../../ui/Chip";
import type { HomeCity } from "../use-home-city";
import { activeFilters, FLAG_LABELS, STATE_CHOICES } from "./active-filters";
import { monthAt, summerMonths } from "./months";
import type { DiscoverView } from "./route-params";
import { circleAround, isGroupSet, withGroup, withoutFilters } from "./view-edits";

interface FilterBarProps {
  view: DiscoverView;
  home: HomeCity | null | undefined;
  nowMs: number;
  onChange(view: DiscoverView): void;
}

type Shortcut = [label: string, group: FilterGroup, fields: DiscoverView];

function shortcutsFor(home: HomeCity | null | undefined, nowMs: number): Shortcut[] {
  const lineupOut = STATE_CHOICES[0]!;
  const nearHome: Shortcut[] = home ? [[`Near ${home.name}`, "location", circleAround(home)]] : [];
  return [
    ["This month", "dates", { months: [monthAt(nowMs)] }],
    ["Summer", "dates", { months: summerMonths(nowMs, home?.lat) }],
    ...nearHome,
    [FLAG_LABELS.friendsGoing, "friendsGoing", { friendsGoing: true }],
    [lineupOut.label, "state", { state: lineupOut.states }],
    [FLAG_LABELS.followedArtists, "followedArtists", { followedArtists: true }],
  ];
}

/** The filters that apply, each removable, and then one-tap ways to add another. */
export function FilterBar({ view, home, nowMs, onChange }: FilterBarProps) {
  const active = activeFilters(view, nowMs);
  const shortcuts = shortcutsFor(home, nowMs).filter(
    ([, group]) => !isGroupSet(view, group) && !(group === "dates" && view.when === "past"),
  );
  return (
    // The key brings the row back to its start, where a new filter's chip is.
    <ChipRow key={active.length}>
      {active.map(({ group, label, without }) => (
        <Chip
          key={`${group} ${label}`}
          accented
          label={label}
          aria-label={`Remove ${label}`}
          trailingIcon={X}
          onPress={() => onChange(without)}
        />
      ))}
      {active.length > 1 && (
        <Button variant="text" label="Clear all" onPress={() => onChange(withoutFilters(view))} />
      )}
      {shortcuts.map(([label, group, fields]) => (
        <Chip key={label} label={label} onPress={() => onChange(withGroup(view, group, fields))} />
      ))}
    </ChipRow>
  );
}
