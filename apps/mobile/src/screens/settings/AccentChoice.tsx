import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { ACCENTS, type Accent } from "../../ui/theme";
import { useTheme } from "../../ui/use-theme";

interface AccentChoiceProps {
  label: string;
  value: Accent;
  onChange(accent: Accent): void;
  /** Of the ring around the chosen picture. */
  cornerRadius: number;
  picture(accent: Accent): ReactNode;
}

/** One of the accents, each shown as a picture over its name. */
export function AccentChoice({ label, value, onChange, cornerRadius, picture }: AccentChoiceProps) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {(Object.keys(ACCENTS) as Accent[]).map((accent) => {
        const isChosen = accent === value;
        const borderColor = isChosen ? colors.text : "transparent";
        return (
          <Touchable
            key={accent}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${ACCENTS[accent].label} ${label.toLowerCase()}`}
            onPress={() => isChosen || onChange(accent)}
            style={styles.option}
          >
            <View style={[styles.ring, { borderColor, borderRadius: cornerRadius }]}>
              {picture(accent)}
            </View>
            <Text variant="caption" tone={isChosen ? "plain" : "quiet"} centered>
              {ACCENTS[accent].label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: space.sm },
  option: { flexGrow: 1, minWidth: "20%", alignItems: "center", gap: space.xs },
  ring: { borderWidth: 2, padding: 2 },
});
