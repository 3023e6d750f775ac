import type { CardOf } from "@festival/shared/contract/feed";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Sparkles from "lucide-react-native/icons/sparkles";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../../session/use-account";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { radius, space } from "../../../ui/metrics";
import { Span, Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useTheme } from "../../../ui/use-theme";
import { genreHue } from "../../catalog/genre-hue";
import { Age, Byline } from "../../people/Byline";
import { cardStyles } from "../../people/card-styles";
import { IconFace } from "../../people/IconFace";
import { FriendByline } from "./FriendByline";

/** "45 min", "2.5 h", "19 h" */
function lengthText(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  return `${Number((minutes / 60).toFixed(minutes < 600 ? 1 : 0))} h`;
}

export function RecapCard({ card }: { card: CardOf<"recap"> }) {
  const { person, festival, setCount, totalMinutes, topStageName } = card;
  const { colors, tint } = useTheme();
  const isMine = useAccount().id === person.id;
  const hue = isMine ? colors.accent : genreHue(festival);
  const { wash, text } = tint(hue);
  const open = () => router.push(`/person/${person.id}/recap/${festival.id}`);

  return (
    <Card testID="recap-card" stripe={hue} style={cardStyles.card}>
      {isMine ? (
        <Byline
          face={<IconFace icon={Sparkles} hue={hue} />}
          caption={
            <>
              {festival.name} · <Age of={card.at} />
            </>
          }
          onPress={open}
        >
          <Span bold>Your recap is ready</Span>
        </Byline>
      ) : (
        <FriendByline person={person} at={card.at} festival={festival} onPress={open}>
          's recap of <Span bold>{festival.name}</Span>
        </FriendByline>
      )}
      <Touchable onPress={open} style={[styles.panel, { backgroundColor: wash }]}>
        <View style={styles.figures}>
          <Figure value={String(setCount)} label={setCount === 1 ? "set" : "sets"} color={text} />
          <Figure value={lengthText(totalMinutes)} label="of music" color={text} />
          {topStageName && <Figure value={topStageName} label="top stage" color={text} />}
        </View>
        {!isMine && <Icon icon={ChevronRight} size={18} color={text} />}
      </Touchable>
      {isMine && <Button label="See your recap" onPress={open} />}
    </Card>
  );
}

function Figure({ value, label, color }: { value: string; label: string; color: string }) {
  return (
    <View style={styles.figure}>
      <Text color={color} numberOfLines={1} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.md,
    borderRadius: radius.control,
  },
  figures: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.xl,
    rowGap: space.sm,
  },
  figure: { maxWidth: "100%" },
  value: { fontSize: 22, lineHeight: 28, fontWeight: "700", letterSpacing: -0.4 },
});
