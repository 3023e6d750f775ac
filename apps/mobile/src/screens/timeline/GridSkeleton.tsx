import { StyleSheet, View } from "react-native";
import { space } from "../../ui/metrics";
import { Skeleton } from "../../ui/Skeleton";

const BLOCK_HEIGHTS = [
  [90, 120, 150],
  [140, 70, 110],
  [60, 160, 100],
];

export function GridSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.columns}>
      {BLOCK_HEIGHTS.map((heights) => (
        <View key={heights[0]} style={styles.column}>
          <Skeleton width="60%" />
          {heights.map((height) => (
            <Skeleton key={height} height={height} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: space.sm, padding: space.lg },
  column: { flex: 1, gap: space.lg },
});
