import { formatTime } from "@festival/shared/time/format";
import { StyleSheet, View } from "react-native";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import { offsetOf, type TimeAxis } from "./axis";
import { useGridRoom, useTextScale } from "./use-grid-scale";

const LABEL_HEIGHT = 14;
const DOT_SIZE = 7;

interface TimeGutterProps {
  axis: TimeAxis;
  hours: readonly number[];
  nowMs: number | undefined;
}

export function TimeGutter({ axis, hours, nowMs }: TimeGutterProps) {
  const { colors } = useTheme();
  const { gutterWidth } = useGridRoom();
  const labelHeight = LABEL_HEIGHT * useTextScale();
  const topOf = (ms: number) => offsetOf(axis, ms) - labelHeight / 2;
  const isUnderNow = (ms: number) =>
    nowMs !== undefined && Math.abs(topOf(ms) - topOf(nowMs)) < labelHeight;
  return (
    <View style={{ width: gutterWidth }}>
      {hours
        .filter((ms) => !isUnderNow(ms))
        .map((ms) => (
          <Text
            key={ms}
            aria-hidden
            variant="micro"
            tone="quiet"
            style={[styles.label, styles.hour, { top: topOf(ms) }]}
          >
            {formatTime(ms, axis.timezone)}
          </Text>
        ))}
      {nowMs !== undefined && (
        <View
          style={[
            styles.dot,
            { top: offsetOf(axis, nowMs) - DOT_SIZE / 2, backgroundColor: colors.accent },
          ]}
        />
      )}
      {nowMs !== undefined && (
        <Text
          testID="now"
          variant="micro"
          tone="accent"
          style={[styles.label, { top: topOf(nowMs) }]}
        >
          {formatTime(nowMs, axis.timezone)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", left: space.md, fontVariant: ["tabular-nums"] },
  dot: {
    position: "absolute",
    right: 0,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE,
  },
  hour: { fontWeight: "400" },
});
