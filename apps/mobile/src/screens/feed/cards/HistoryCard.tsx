import type { CardOf } from "@festival/shared/contract/feed";
import { hueFor } from "@festival/shared/hues";
import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { StyleSheet, View } from "react-native";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { radius, space, TARGET_SIZE } from "../../../ui/metrics";
import { Span, Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useTheme } from "../../../ui/use-theme";
import { countText } from "../../catalog/festival-text";
import { cardStyles } from "../../people/card-styles";
import { FriendByline } from "./FriendByline";

export function HistoryCard({ card }: { card: CardOf<"history"> }) {
  const { person, festivals, festivalCount } = card;
  const { tint } = useTheme();
  return (
    <Card testID="history-card" style={cardStyles.card}>
      <FriendByline person={person} at={card.at}>
        {" added "}
        <Span bold>{countText(festivalCount, "past festival")}</Span>
      </FriendByline>
      <Touchable onPress={() => router.push(`/person/${person.id}`)} style={styles.stubs}>
        {festivals.map(({ name, year }) => {
          const { wash, text } = tint(hueFor(name));
          return (
            <View key={`${name} ${year}`} style={[styles.stub, { backgroundColor: wash }]}>
              <Icon icon={Ticket} size={14} color={text} />
              <Text variant="caption" color={text} bold numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <Text variant="caption" tone="quiet">
                {year}
              </Text>
            </View>
          );
        })}
        {festivalCount > festivals.length && (
          <Text variant="caption" tone="quiet">
            and {festivalCount - festivals.length} more
          </Text>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  stubs: {
    minHeight: TARGET_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: 6,
  },
  stub: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.tag,
  },
  name: { flexShrink: 1 },
});
