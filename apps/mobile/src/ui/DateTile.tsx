import { StyleSheet, View } from "react-native";
import { Text } from "./Text";
import { useTheme } from "./use-theme";

interface DateTileProps {
  /** "Jul" */
  month: string;
  /** "9", or "?" when it is not known. */
  day: string;
  hue: string;
  size?: number;
}

/** Hidden from screen readers: the full dates belong in the text beside it. */
export function DateTile({ month, day, hue, size = 46 }: DateTileProps) {
  const { wash, text } = useTheme().tint(hue);
  return (
    <View
      aria-hidden
      style={[styles.tile, { minWidth: size, minHeight: size, backgroundColor: wash }]}
    >
      <Text variant="micro" color={text} maxFontSizeMultiplier={1.3} style={styles.month}>
        {month}
      </Text>
      <Text color={text} maxFontSizeMultiplier={1.3} style={styles.day}>
        {day}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: 10, alignItems: "center", justifyContent: "center", padding: 4 },
  month: { textTransform: "uppercase", fontWeight: "700" },
  day: { fontSize: 19, lineHeight: 22, fontWeight: "700" },
});
