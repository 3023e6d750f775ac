import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { Card } from "./Card";
import { radius, space } from "./metrics";
import { useTheme } from "./use-theme";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** A grey stand-in for one piece of content. */
export function Skeleton({ width = "100%", height = 14, style }: SkeletonProps) {
  const { colors } = useTheme();
  return <View style={[styles.block, { width, height, backgroundColor: colors.raised }, style]} />;
}

const TITLE_WIDTHS = ["62%", "45%", "74%", "53%", "68%", "40%", "58%", "71%"] as const;

/** A list that is loading, of up to eight rows. Brings its own side margins. */
export function SkeletonRows({ count = 6, cards }: { count?: number; cards?: boolean }) {
  const Row = cards ? Card : View;
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {TITLE_WIDTHS.slice(0, count).map((width) => (
        <Row key={width} style={styles.row}>
          <Skeleton width={46} height={46} style={cards ? styles.tile : styles.disc} />
          <View style={styles.lines}>
            <Skeleton width={width} />
            <Skeleton width="35%" height={11} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.tag },
  rows: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  tile: { borderRadius: 10 },
  disc: { borderRadius: radius.pill },
  lines: { flex: 1, gap: space.sm },
});
