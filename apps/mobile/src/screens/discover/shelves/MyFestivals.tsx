import { hasEnded, isOnNow } from "@festival/shared/rules/festival-time";
import { router } from "expo-router";
import { ScrollView, StyleSheet, View } from "react-native";
import { useMyFestivals } from "../../../offline/react/use-plans";
import { Card } from "../../../ui/Card";
import { space } from "../../../ui/metrics";
import { Text } from "../../../ui/Text";
import { countdownText } from "../../catalog/countdown-text";
import { FestivalTile } from "../../catalog/FestivalTile";
import { joinFacts, STATUS_LABELS } from "../../catalog/festival-text";

/** The coming festivals that I have marked, soonest first. One that is on leads to my schedule. */
export function MyFestivals({ nowMs }: { nowMs: number }) {
  const coming = useMyFestivals().filter(
    ({ festival, status }) => status && !hasEnded(festival, nowMs),
  );
  if (coming.length === 0) return null;
  return (
    <View role="group" aria-label="Your festivals">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {coming.map(({ festival, status, pickCount }) => {
          const { id, name, cancelled } = festival;
          const isUnderWay = !cancelled && isOnNow(festival, nowMs);
          const opensSchedule = isUnderWay && pickCount > 0;
          const when = isUnderWay ? "on now" : (countdownText(festival, nowMs) ?? "no dates yet");
          return (
            <Card
              key={id}
              onPress={() =>
                router.navigate(opensSchedule ? `/schedule?festival=${id}` : `/festival/${id}`)
              }
              style={styles.card}
            >
              <FestivalTile festival={festival} />
              <View style={styles.words}>
                <Text variant="rowTitle" numberOfLines={1}>
                  {name}
                </Text>
                <Text
                  variant="caption"
                  tone={cancelled ? "danger" : isUnderWay ? "accent" : "quiet"}
                >
                  {opensSchedule
                    ? "On now · see your sets"
                    : joinFacts([STATUS_LABELS[status!], cancelled ? "cancelled" : when])}
                </Text>
              </View>
            </Card>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    minWidth: "100%",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.sm,
    paddingRight: space.lg,
  },

  words: { maxWidth: 220 },
});
