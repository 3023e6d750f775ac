import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { radius, space, TARGET_SIZE } from "./metrics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useTheme } from "./use-theme";

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value | null;
  /** Also called for the selected option, so that a choice can be cleared. */
  onChange(value: NoInfer<Value>): void;
  /** "tab" when it switches what is shown below; "radio" when it sets a value. */
  role?: "radio" | "tab";
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = "radio",
  style,
}: SegmentedProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role={role === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.raised }, style]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...{ [role === "tab" ? "aria-selected" : "aria-checked"]: isChosen }}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && { backgroundColor: colors.selected }]}>
              <Text
                variant="label"
                tone={isChosen ? "plain" : "quiet"}
                centered
                style={!isChosen && styles.resting}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.control,
    paddingHorizontal: INSET,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TARGET_SIZE, paddingVertical: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.control - INSET,
  },
  resting: { fontWeight: "500" },
});
