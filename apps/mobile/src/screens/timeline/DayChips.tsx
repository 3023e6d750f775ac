import { formatDate, formatDay } from "@festival/shared/time/format";
import { type ReactNode, useRef } from "react";
import type { ScrollView } from "react-native";
import { Chip, ChipRow } from "../../ui/Chip";
import { useGridRoom } from "./use-grid-scale";

interface DayChipsProps {
  days: readonly string[];
  day: string | undefined;
  onChange(day: string): void;
  /** A chip before the days. */
  children?: ReactNode;
}

export function DayChips({ days, day, onChange, children }: DayChipsProps) {
  const row = useRef<ScrollView>(null);
  const { roomWidth } = useGridRoom();
  // "Fri 9" names two days of a festival that runs for over a month.
  const isAmbiguous = new Set(days.map((each) => each.slice(8))).size < days.length;
  return (
    <ChipRow ref={row}>
      {children}
      {days.map((each) => (
        <Chip
          key={each}
          label={isAmbiguous ? formatDate(each, "EEE d MMM") : formatDay(each)}
          selected={each === day}
          onPress={() => onChange(each)}
          onLayout={({ nativeEvent: { layout } }) => {
            const hidden = layout.x + layout.width - roomWidth;
            if (each === day && hidden > 0) row.current?.scrollTo({ x: hidden, animated: false });
          }}
        />
      ))}
    </ChipRow>
  );
}
