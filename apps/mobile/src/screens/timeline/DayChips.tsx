import { formatDate, formatDay } from "@festival/shared/time/format";
import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "../../ui/Chip";
import { space } from "../../ui/metrics";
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
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
