import type { FestivalSort } from "@festival/shared/contract/discover";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { Icon } from "../../../ui/Icon";
import { space, TARGET_SIZE } from "../../../ui/metrics";
import { Span, Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { countText } from "../../catalog/festival-text";
import type { DiscoverView } from "../filters/route-params";

const LABELS = {
  soonest: "Soonest",
  nearest: "Nearest",
  friends: "Most friends",
  match: "Best match",
};

export const sortLabel = (sort: FestivalSort, { when }: DiscoverView): string =>
  sort === "soonest" && when ? (when === "past" ? "Latest" : "By date") : LABELS[sort];

export function SortButton({
  view,
  total,
  onPress,
}: {
  view: DiscoverView;
  total: number;
  onPress(): void;
}) {
  return (
    <Touchable accessibilityHint="Changes the order" onPress={onPress} style={styles.button}>
      <Text variant="caption" tone="quiet" style={styles.words}>
        {countText(total, "festival")} ·{" "}
        <Span tone="plain">{sortLabel(view.sort ?? "soonest", view)}</Span>
      </Text>
      <Icon icon={ChevronDown} size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  words: { flexShrink: 1 },
});
