import { ChipRow } from "../../../ui/Chip";
import { FLAG_LABELS, STATE_CHOICES } from "./active-filters";
import { FilterSection, Option } from "./FilterParts";
import { type FilterPartProps, withGroup } from "./view-edits";

export function ShowOnlyFilter({ view, counts, onChange }: FilterPartProps) {
  const flag = (name: keyof typeof FLAG_LABELS, count?: number) => (
    <Option
      label={FLAG_LABELS[name]}
      count={count}
      selected={Boolean(view[name])}
      onPress={() => onChange(withGroup(view, name, { [name]: !view[name] }))}
    />
  );
  return (
    <FilterSection title="Show only">
      <ChipRow wrap>
        {flag("friendsGoing", counts?.friendsGoing)}
        {flag("followedArtists", counts?.followedArtists)}
        {STATE_CHOICES.map(({ label, states }) => {
          const isChosen = String(view.state) === String(states);
          return (
            <Option
              key={label}
              label={label}
              count={counts && states.reduce((sum, state) => sum + (counts.states[state] ?? 0), 0)}
              selected={isChosen}
              onPress={() => onChange(withGroup(view, "state", { state: isChosen ? [] : states }))}
            />
          );
        })}
        {counts?.samples || view.hideSamples ? flag("hideSamples") : null}
      </ChipRow>
    </FilterSection>
  );
}
