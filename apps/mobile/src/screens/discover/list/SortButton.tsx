import type { FestivalSort } from "@festival/shared/contract/discover";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet, useWindowDimensions } from "react-native";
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

/** On a narrower phone, the name of the order would push the button under its heading. */
const ROOMY_WIDTH = 360;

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
  const count = countText(total, "festival");
  const order = sortLabel(view.sort ?? "soonest", view);
  const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH;
  return (
    <Touchable
      aria-label={`${count} · ${order}`}
      accessibilityHint="Changes the order"
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="caption" tone="quiet" style={styles.words}>
        {count}
        {isRoomy && (
          <>
            {" "}
            · <Span tone="plain">{order}</Span>
          </>
        )}
      </Text>
      <Icon icon={isRoomy ? ChevronDown : ArrowUpDown} size={14} />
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
