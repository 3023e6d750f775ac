import type { CardOf } from "@festival/shared/contract/feed";
import { router } from "expo-router";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Clock from "lucide-react-native/icons/clock";
import Megaphone from "lucide-react-native/icons/megaphone";
import Star from "lucide-react-native/icons/star";
import { StyleSheet, View } from "react-native";
import { useAttendance } from "../../../offline/react/use-plans";
import { Card } from "../../../ui/Card";
import { Chip } from "../../../ui/Chip";
import { Icon } from "../../../ui/Icon";
import { space } from "../../../ui/metrics";
import { Span, Text } from "../../../ui/Text";
import { useTheme } from "../../../ui/use-theme";
import { countText, namesText } from "../../catalog/festival-text";
import { genreHue } from "../../catalog/genre-hue";
import { Age, Byline } from "../../people/Byline";
import { cardStyles } from "../../people/card-styles";
import { IconFace } from "../../people/IconFace";
import { AttendChip, FestivalLine } from "./FestivalLine";

const LOOKS = {
  dates: { icon: CalendarCheck, headline: "Dates announced" },
  lineup: { icon: Megaphone, headline: "The lineup is out" },
  artists: { icon: Megaphone, headline: "New on the lineup" },
  timetable: { icon: Clock, headline: "Set times are out" },
  cancelled: { icon: CalendarX, headline: "Cancelled" },
} as const;

export function NewsCard({ card }: { card: CardOf<"news"> }) {
  const { topic, festival, artistCount, followedArtists, followedCount } = card;
  const { colors } = useTheme();
  const { icon, headline } = LOOKS[topic];
  const isAboutArtists = topic !== "dates" && topic !== "cancelled" && artistCount > 0;
  const followed = {
    names: followedArtists.slice(0, 3).map(({ name }) => name),
    count: followedCount,
  };

  return (
    <Card testID="news-card" style={cardStyles.card}>
      <Byline
        face={
          <IconFace icon={icon} hue={topic === "cancelled" ? colors.danger : genreHue(festival)} />
        }
        caption={
          <>
            {isAboutArtists && `${countText(artistCount, "artist")} · `}
            <Age of={card.at} />
          </>
        }
        onPress={() => router.push(`/festival/${festival.id}`)}
      >
        <Span bold>{headline}</Span>
      </Byline>
      <FestivalLine
        festival={festival}
        action={topic !== "cancelled" && <NextStep card={card} />}
      />
      {isAboutArtists && followedCount > 0 && (
        <View style={styles.followed}>
          <View style={styles.star}>
            <Icon icon={Star} size={14} tone="accent" />
          </View>
          <Text variant="caption" tone="accent" style={styles.names}>
            You follow {namesText(followed)}
          </Text>
        </View>
      )}
    </Card>
  );
}

/** Picking sets once there are times, and until then saying whether I will go. */
function NextStep({ card: { festival } }: { card: CardOf<"news"> }) {
  const status = useAttendance(festival.id);
  if (festival.state !== "timetable") {
    return <AttendChip festival={festival} status={status ? "going" : "interested"} />;
  }
  return (
    <Chip
      accented
      label="Pick sets"
      aria-label={`Pick sets: ${festival.name}`}
      onPress={() => router.push(`/festival/${festival.id}/lineup`)}
    />
  );
}

const styles = StyleSheet.create({
  followed: { flexDirection: "row", gap: 6, paddingTop: space.xs },
  star: { paddingTop: 2 },
  names: { flex: 1 },
});
