import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";
import { Icon } from "../../../ui/Icon";
import { radius, space, TARGET_SIZE } from "../../../ui/metrics";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useTheme } from "../../../ui/use-theme";
import { numberText } from "../../catalog/festival-text";
import { usualMonthsLabel } from "../filters/active-filters";
import type { DiscoverView } from "../filters/route-params";
import { withGroup } from "../filters/view-edits";
import type { UndatedOffer } from "./list-rows";

interface UndatedRowProps {
  offer: UndatedOffer;
  /** There are no dated ones above it. */
  alone?: boolean;
  view: DiscoverView;
  onChange(view: DiscoverView): void;
}

export function UndatedRow({ offer: { months, count }, alone, view, onChange }: UndatedRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={() => onChange(withGroup(view, "dates", { usualMonths: months.map(String) }))}
      style={[styles.row, { borderColor: colors.outline }]}
    >
      <Icon icon={CalendarClock} size={18} tone="quiet" />
      <Text variant="label" style={styles.words}>
        {numberText(count)} {alone ? "with no dates yet" : "more"} {count === 1 ? "is" : "are"}{" "}
        usually in {usualMonthsLabel(months)}
      </Text>
      <Icon icon={ChevronRight} size={18} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: radius.card,
  },
  words: { flex: 1, fontWeight: "500" },
});
