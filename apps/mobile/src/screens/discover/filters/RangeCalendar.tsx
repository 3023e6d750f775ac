import { formatDate } from "@festival/shared/time/format";
import { addDays } from "@festival/shared/time/zone";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../ui/Button";
import { IconButton } from "../../../ui/IconButton";
import { radius, space, TARGET_SIZE } from "../../../ui/metrics";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useTheme } from "../../../ui/use-theme";
import { addMonths } from "./months";

interface DateRange {
  from?: string;
  to?: string;
}

/** Six weeks from the Monday on or before the first, so that the height never changes. */
function daysAround(month: string): string[] {
  const first = `${month}-01`;
  const sinceMonday = Number(formatDate(first, "i")) - 1;
  return Array.from({ length: 42 }, (_, at) => addDays(first, at - sinceMonday));
}

/** The first tap chooses one day, and the second stretches it to a range. */
export function RangeCalendar({
  from,
  to,
  firstMonth,
  onChange,
}: DateRange & { firstMonth: string; onChange(range: DateRange): void }) {
  const { colors } = useTheme();
  const [month, setMonth] = useState(firstMonth);
  const days = daysAround(month);
  const loneDay = from === to ? from : undefined;

  function choose(day: string) {
    const [first, last] = [day, loneDay ?? day].sort();
    onChange({ from: first, to: last });
  }

  return (
    <View>
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="rowTitle" centered aria-live="polite" style={styles.fill}>
          {formatDate(`${month}-01`, "MMMM yyyy")}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text
            key={`name ${day}`}
            aria-hidden
            variant="micro"
            tone="quiet"
            centered
            style={styles.weekday}
          >
            {formatDate(day, "EEEEEE")}
          </Text>
        ))}
        {days.map((day) => {
          if (!day.startsWith(month)) return <View key={day} style={styles.day} />;
          const isEnd = day === from || day === to;
          const isInside = Boolean(from && to && from <= day && day <= to);
          return (
            <Touchable
              key={day}
              aria-label={formatDate(day, "EEEE d MMMM yyyy")}
              selected={isEnd || isInside}
              onPress={() => choose(day)}
              style={[
                styles.day,
                isInside && { backgroundColor: colors.accentWash },
                isEnd && { backgroundColor: colors.accent },
                day === from && styles.first,
                day === to && styles.last,
              ]}
            >
              <Text tone={isEnd ? "onAccent" : "plain"} bold={isEnd} maxFontSizeMultiplier={1.5}>
                {Number(day.slice(8))}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.bar}>
        <Text variant="caption" tone="quiet" style={styles.fill}>
          {loneDay ? "Now tap the last day." : "Tap the first day, then the last."}
        </Text>
        {from || to ? (
          <Button variant="text" label="Any dates" onPress={() => onChange({})} />
        ) : null}
      </View>
    </View>
  );
}

const SEVENTH = "14.28%";

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { minHeight: TARGET_SIZE, flexDirection: "row", alignItems: "center" },
  // Takes back some of the sheet's margins, so that a day is wide enough on a small phone.
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.md },
  weekday: { width: SEVENTH, marginBottom: space.xs },
  day: { width: SEVENTH, height: TARGET_SIZE, alignItems: "center", justifyContent: "center" },
  first: { borderTopLeftRadius: radius.control, borderBottomLeftRadius: radius.control },
  last: { borderTopRightRadius: radius.control, borderBottomRightRadius: radius.control },
});
