import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "../../ui/Touchable";
import { useTheme } from "../../ui/use-theme";
import { PhotoViewer } from "./PhotoViewer";
import { PostPhoto, type ShownPhoto } from "./PostPhoto";

/** For each number of photos, the columns, each with the positions of its photos. */
const LAYOUTS = [
  { columns: [[0]], aspectRatio: undefined },
  { columns: [[0], [1]], aspectRatio: 2.4 },
  { columns: [[0], [1, 2]], aspectRatio: 1.6 },
  {
    columns: [
      [0, 2],
      [1, 3],
    ],
    aspectRatio: 1.4,
  },
];

const TALLEST = 0.9;
const WIDEST = 2.2;

/** Its height is known before any photo loads, so the list never jumps. */
export function PhotoGrid({ photos }: { photos: readonly ShownPhoto[] }) {
  const { colors } = useTheme();
  const [viewed, setViewed] = useState<number | null>(null);
  const [first] = photos;
  const layout = LAYOUTS[photos.length - 1];
  if (!first || !layout) return null;
  const ownRatio = Math.min(WIDEST, Math.max(TALLEST, first.width / first.height));

  return (
    <View style={[styles.grid, { aspectRatio: layout.aspectRatio ?? ownRatio }]}>
      {layout.columns.map((positions) => (
        <View key={positions[0]} style={styles.column}>
          {positions.map((position) => (
            <Touchable
              key={position}
              aria-label={`Open photo ${position + 1} of ${photos.length}`}
              style={[styles.cell, { backgroundColor: colors.raised }]}
              onPress={() => setViewed(position)}
            >
              <PostPhoto photo={photos[position]!} size="thumbnail" />
            </Touchable>
          ))}
        </View>
      ))}
      {viewed !== null && (
        <PhotoViewer photos={photos} first={viewed} onClose={() => setViewed(null)} />
      )}
    </View>
  );
}

const GAP = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", gap: GAP, borderRadius: 10, overflow: "hidden" },
  column: { flex: 1, gap: GAP },
  cell: { flex: 1 },
});
