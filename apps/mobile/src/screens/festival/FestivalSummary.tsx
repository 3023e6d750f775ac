import type { Festival } from "@festival/shared/contract/catalog";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Glyph, Icon } from "../../ui/Icon";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { countdownText } from "../catalog/countdown-text";
import { SampleTag, StateTag } from "../catalog/FestivalTags";
import { datesText, joinFacts, placeText } from "../catalog/festival-text";
import { GenreLinks } from "../catalog/GenreLinks";
import { AttendanceChoice } from "./AttendanceChoice";
import { DownloadNote } from "./Download";
import { NextSteps } from "./NextSteps";

interface FestivalSummaryProps {
  festival: Festival;
  nowMs: number;
  /** What goes between my plans and the buttons, such as the friends there. */
  children: ReactNode;
}

/** What it is, when and where, and what I can do about it. */
export function FestivalSummary({ festival, nowMs, children }: FestivalSummaryProps) {
  const countdown = !festival.cancelled && countdownText(festival, nowMs);
  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <View style={styles.tags}>
          <StateTag festival={festival} nowMs={nowMs} />
          <SampleTag of={festival} />
        </View>
        <Text variant="title" style={styles.name}>
          {festival.name}
        </Text>
        <Fact
          icon={CalendarDays}
          text={joinFacts([datesText(festival, { long: true }), countdown])}
        />
        <Fact icon={MapPin} text={joinFacts([festival.venueName, placeText(festival)], ", ")} />
        <GenreLinks genres={festival.genres} />
      </View>
      <AttendanceChoice festival={festival} nowMs={nowMs} />
      {children}
      <NextSteps festival={festival} nowMs={nowMs} />
      <DownloadNote festivalId={festival.id} nowMs={nowMs} />
    </View>
  );
}

const Fact = ({ icon, text }: { icon: Glyph; text: string }) => (
  <View style={styles.fact}>
    <Icon icon={icon} size={16} tone="quiet" />
    <Text style={styles.factText}>{text}</Text>
  </View>
);

const styles = StyleSheet.create({
  summary: { gap: space.md, paddingHorizontal: space.lg },
  words: { gap: space.xs, paddingTop: space.lg },
  tags: { minHeight: 20, flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  name: { marginBottom: space.xs },
  fact: { flexDirection: "row", alignItems: "center", gap: space.sm },
  factText: { flex: 1 },
});
