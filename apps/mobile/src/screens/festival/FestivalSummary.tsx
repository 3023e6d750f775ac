import type { Festival } from "@festival/shared/contract/catalog";
import { ATTENDANCE_STATUSES } from "@festival/shared/contract/plans";
import { tookPlace } from "@festival/shared/rules/attendance";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { tick } from "../../device/haptics";
import { useAttendance, usePicks, usePlanActions } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { space } from "../../ui/metrics";
import { Segmented } from "../../ui/Segmented";
import { Text } from "../../ui/Text";
import { SampleTag, StateTag } from "../catalog/FestivalTags";
import { countText, datesText, placeText, STATUS_LABELS } from "../catalog/festival-text";
import { GenreLinks } from "../catalog/GenreLinks";
import { countdownText } from "./countdown-text";
import { DownloadNote } from "./Download";

/** What it is, when and where, and what I can do about it. `children` are the friends there. */
export function FestivalSummary({
  festival,
  nowMs,
  children,
}: {
  festival: Festival;
  nowMs: number;
  children: ReactNode;
}) {
  const { id } = festival;
  const status = useAttendance(id);
  const pickCount = usePicks(id).length;
  const { setAttendance } = usePlanActions();
  const isOver = hasEnded(festival, nowMs);
  const countdown = !festival.cancelled && countdownText(festival, nowMs);
  return (
    <View style={styles.summary}>
      <View style={styles.words}>
        <View style={styles.tags}>
          <StateTag festival={festival} nowMs={nowMs} />
          <SampleTag of={festival} />
        </View>
        <Text variant="title">{festival.name}</Text>
        <Text>{[datesText(festival, { long: true }), countdown].filter(Boolean).join(" · ")}</Text>
        <Text tone="quiet">
          {[festival.venueName, placeText(festival)].filter(Boolean).join(", ")}
        </Text>
        <GenreLinks genres={festival.genres} />
      </View>
      <Segmented
        label="My plans"
        value={status}
        options={ATTENDANCE_STATUSES.map((value) => ({
          value,
          label: STATUS_LABELS[value],
          // Whatever is chosen stays tappable, so that it can be undone.
          disabled: value !== status && (value === "went" ? !tookPlace(festival, nowMs) : isOver),
        }))}
        onChange={(chosen) => {
          tick();
          setAttendance(festival, chosen === status ? null : chosen);
        }}
      />
      {children}
      {festival.state === "timetable" && (
        <Button label="Open the lineup" onPress={() => router.push(`/festival/${id}/lineup`)} />
      )}
      {pickCount > 0 && (
        <Button
          variant="secondary"
          label={`My schedule · ${countText(pickCount, "set")}`}
          onPress={() => router.dismissTo(`/schedule?festival=${id}`)}
        />
      )}
      <DownloadNote festivalId={id} nowMs={nowMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, paddingHorizontal: space.lg },
  words: { gap: space.xs },
  tags: { minHeight: 20, flexDirection: "row", gap: space.xs },
});
