import { tookPlace } from "@festival/shared/rules/attendance";
import { router } from "expo-router";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useNow } from "../../api/use-now";
import type { MyFestival } from "../../offline/plans/selectors";
import { useMyFestivals, usePlanActions } from "../../offline/react/use-plans";
import { useAccount } from "../../session/use-account";
import { Card } from "../../ui/Card";
import { Chip, ChipRow } from "../../ui/Chip";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { FestivalTile } from "../catalog/FestivalTile";
import { countText } from "../catalog/festival-text";

/** A recap tells friends that I was there, so picks made while only Interested wait for my word. */
export function DidYouGo({ style }: { style?: StyleProp<ViewStyle> }) {
  const nowMs = useNow();
  return useMyFestivals()
    .filter((each) => each.status === "interested" && each.pickCount > 0)
    .filter(({ festival }) => tookPlace(festival, nowMs))
    .map((each) => <Question key={each.festival.id} {...each} style={style} />);
}

function Question({ festival, pickCount, style }: MyFestival & { style?: StyleProp<ViewStyle> }) {
  const { id: myId } = useAccount();
  const { setAttendance } = usePlanActions();
  async function went() {
    if (await setAttendance(festival, "went")) router.push(`/person/${myId}/recap/${festival.id}`);
  }
  return (
    <Card testID="did-you-go" style={[styles.card, style]}>
      <View style={styles.top}>
        <FestivalTile festival={festival} />
        <View style={styles.words}>
          <Text variant="rowTitle">Did you go to {festival.name}?</Text>
          <Text variant="caption" tone="quiet">
            You picked {countText(pickCount, "set")}, so there is a recap to make.
          </Text>
        </View>
      </View>
      <ChipRow wrap>
        <Chip accented label="I went" onPress={went} />
        <Chip label="I didn't go" onPress={() => setAttendance(festival, null)} />
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.xs },
  top: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: 1 },
});
