import { createContext, use } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../ui/use-theme";

/** How far down the grid the present moment is, if it is on it. */
export const NowOffsetContext = createContext<number | null>(null);

/** The block's border, and the gap above it. */
const INSET = 1.5;

interface ElapsedProps {
  top: number;
  height: number;
  wordsHeight: number;
  shade: string;
}

/**
 * Fades what is over of a block, and carries the now line across it. Where the line would meet the
 * words it is left out, since a name with a line through it means a cancelled set.
 */
export function Elapsed({ top, height, wordsHeight, shade }: ElapsedProps) {
  const { colors } = useTheme();
  const elapsed = (use(NowOffsetContext) ?? 0) - top;
  if (elapsed <= INSET || elapsed >= height) return null;
  return (
    <View
      testID="elapsed"
      style={[
        styles.shade,
        {
          height: elapsed - INSET,
          backgroundColor: shade,
          borderColor: colors.accent,
        },
        elapsed > wordsHeight && styles.lined,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shade: { position: "absolute", top: 0, left: 0, right: 0 },
  lined: { borderBottomWidth: 2 },
});
