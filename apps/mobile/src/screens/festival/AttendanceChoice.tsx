import type { Festival } from "@festival/shared/contract/catalog";
import { ATTENDANCE_STATUSES } from "@festival/shared/contract/plans";
import { tookPlace } from "@festival/shared/rules/attendance";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { StyleSheet, View } from "react-native";
import { tick } from "../../device/haptics";
import { useAttendance, usePlanActions } from "../../offline/react/use-plans";
import { Icon } from "../../ui/Icon";
import { radius, space, TARGET_SIZE } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { useTheme } from "../../ui/use-theme";
import { STATUS_LABELS } from "../catalog/festival-text";
import { STATUS_ICONS } from "../catalog/status-icons";

/** Going, Interested or Went. Tapping the chosen one again takes it back. */
export function AttendanceChoice({ festival, nowMs }: { festival: Festival; nowMs: number }) {
  const { colors } = useTheme();
  const chosen = useAttendance(festival.id);
  const { setAttendance } = usePlanActions();
  return (
    <View role="radiogroup" aria-label="My plans" style={styles.choices}>
      {ATTENDANCE_STATUSES.map((status) => {
        const isChosen = status === chosen;
        const isPossible =
          status === "went" ? tookPlace(festival, nowMs) : !hasEnded(festival, nowMs);
        const tone = isChosen ? "accent" : "plain";
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isChosen}
            disabled={!isChosen && !isPossible}
            onPress={() => {
              tick();
              setAttendance(festival, isChosen ? null : status);
            }}
            style={[
              styles.choice,
              isChosen
                ? { borderColor: colors.accentText, backgroundColor: colors.accentWash }
                : { borderColor: colors.outline, backgroundColor: colors.card },
            ]}
          >
            <Icon icon={STATUS_ICONS[status]} size={16} tone={tone} />
            <Text variant="label" tone={tone}>
              {STATUS_LABELS[status]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  choice: {
    flexGrow: 1,
    minHeight: TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
