import type { FestivalBrief } from "@festival/shared/contract/festival-brief";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useApi } from "../../../api/use-api";
import { tick } from "../../../device/haptics";
import { useAttendance, usePlanActions } from "../../../offline/react/use-plans";
import { Chip } from "../../../ui/Chip";
import { space } from "../../../ui/metrics";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { showToast } from "../../../ui/toast";
import { FestivalTile } from "../../catalog/FestivalTile";
import { datesAndCityText } from "../../catalog/festival-text";

const LEAST_WIDTH = 160;

/** The festival that a card is about. Its `action` drops below it when there is no room beside. */
export function FestivalLine({
  festival,
  action,
}: {
  festival: FestivalBrief;
  action?: ReactNode;
}) {
  const nowMs = useApi().now();
  const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.line}>
      <Touchable
        style={[styles.festival, { flexBasis }]}
        onPress={() => router.push(`/festival/${festival.id}`)}
      >
        <FestivalTile festival={festival} />
        <View style={styles.words}>
          <Text variant="rowTitle" numberOfLines={2}>
            {festival.name}
          </Text>
          <Text variant="caption" tone="quiet">
            {datesAndCityText(festival, nowMs)}
          </Text>
        </View>
      </Touchable>
      {action}
    </View>
  );
}

const LABELS = {
  going: { offer: "I'm going", taken: "Going" },
  interested: { offer: "I'm interested", taken: "Interested" },
} as const;

/** One tap says that I am going, or interested. Another takes it back. */
export function AttendChip(props: { festival: FestivalBrief; status: keyof typeof LABELS }) {
  const { festival, status } = props;
  const { setAttendance } = usePlanActions();
  const isTaken = useAttendance(festival.id) === status;
  const label = LABELS[status][isTaken ? "taken" : "offer"];

  async function toggle() {
    tick();
    if (!(await setAttendance(festival, isTaken ? null : status)) || !isTaken) return;
    const action = { label: "Undo", onPress: () => setAttendance(festival, status) };
    showToast(`${festival.name} is off your list`, { action });
  }

  return (
    <Chip
      label={label}
      aria-label={`${label}: ${festival.name}`}
      icon={isTaken ? Check : undefined}
      accented={!isTaken}
      onPress={toggle}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: space.sm,
  },
  festival: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  words: { flex: 1, gap: 1 },
});
