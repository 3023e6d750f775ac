import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useRef, useState } from "react";
import { Chip, ChipRow } from "../../../ui/Chip";
import { Segmented } from "../../../ui/Segmented";
import { rangeLabel, usualMonthsLabel } from "./active-filters";
import { countIn, FilterSection, Option } from "./FilterParts";
import { monthAt, monthLabel, yearFrom } from "./months";
import { RangeCalendar } from "./RangeCalendar";
import type { DiscoverView } from "./route-params";
import { type FilterPartProps, toggled, withGroup } from "./view-edits";

const TIMES = [
  { value: "upcoming", label: "Coming" },
  { value: "past", label: "Past" },
] as const;

interface DateFilterProps extends FilterPartProps {
  nowMs: number;
  /** Scrolls the sheet to here, since the calendar opens below its edge. */
  onReveal(y: number): void;
}

export function DateFilter({ view, counts, onChange, nowMs, onReveal }: DateFilterProps) {
  const isOpening = useRef(false);
  const [showsCalendar, setShowsCalendar] = useState(false);
  const setDates = (dates: DiscoverView) => onChange(withGroup(view, "dates", dates));
  const thisMonth = monthAt(nowMs);
  const offered = new Set([
    ...yearFrom(thisMonth, view.when === "past" ? -1 : 1),
    ...(view.months ?? []),
  ]);
  const range = rangeLabel(view);
  return (
    <FilterSection
      title="Dates"
      onLayout={({ nativeEvent }) => {
        if (isOpening.current) onReveal(nativeEvent.layout.y);
        isOpening.current = false;
      }}
    >
      <Segmented<NonNullable<DiscoverView["when"]>>
        label="Coming or past festivals"
        options={TIMES}
        value={view.when ?? "upcoming"}
        onChange={(when) => {
          if (when !== (view.when ?? "upcoming"))
            onChange(withGroup(withGroup(view, "dates"), "when", { when }));
        }}
      />
      <ChipRow wrap>
        {[...offered].map((month) => (
          <Option
            key={month}
            label={monthLabel(month, nowMs, "MMM")}
            count={countIn(counts?.months, month)}
            selected={view.months?.includes(month) ?? false}
            onPress={() => setDates({ months: toggled(view.months, month) })}
          />
        ))}
        {view.usualMonths && (
          <Chip
            selected
            label={`Usually in ${usualMonthsLabel(view.usualMonths)}`}
            onPress={() => setDates({})}
          />
        )}
        <Chip
          icon={CalendarDays}
          label={range ?? "Choose dates"}
          accented={Boolean(range)}
          aria-expanded={showsCalendar}
          onPress={() => {
            isOpening.current = !showsCalendar;
            setShowsCalendar(!showsCalendar);
          }}
        />
      </ChipRow>
      {showsCalendar && (
        <RangeCalendar
          from={view.from}
          to={view.to}
          firstMonth={view.from?.slice(0, 7) ?? view.months?.[0] ?? thisMonth}
          onChange={setDates}
        />
      )}
    </FilterSection>
  );
}
