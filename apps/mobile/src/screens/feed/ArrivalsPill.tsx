import { type FeedCard, MOST_NEW_CARDS } from "@festival/shared/contract/feed";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { StyleSheet, View } from "react-native";
import { peopleOf } from "../../offline/feed/cards";
import { Icon } from "../../ui/Icon";
import { radius, space, TARGET_SIZE } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useTheme } from "../../ui/use-theme";
import { FriendStack } from "../people/FriendStack";

/** Floats over the list, so that its coming moves nothing. */
export function ArrivalsPill({ cards, onPress }: { cards: FeedCard[]; onPress(): void }) {
  const { colors } = useTheme();
  const people = new Map(cards.flatMap(peopleOf).map((person) => [person.id, person]));
  const count = cards.length > MOST_NEW_CARDS ? `${MOST_NEW_CARDS}+` : cards.length;
  return (
    <View aria-live="polite" style={styles.place}>
      {cards.length > 0 && (
        <Touchable onPress={onPress} style={styles.target}>
          <View style={[styles.pill, { backgroundColor: colors.accent }]}>
            <Icon icon={ArrowUp} size={16} tone="onAccent" />
            <FriendStack people={[...people.values()]} size={22} ground={colors.onAccent} />
            <Text variant="label" tone="onAccent">
              {count} new {cards.length === 1 ? "update" : "updates"}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    top: space.xs,
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  target: { minHeight: TARGET_SIZE, justifyContent: "center" },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.pill,
    boxShadow: "0 4px 14px #00000059",
  },
});
