import { ActivityIndicator, StyleSheet } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { radius, space, TARGET_SIZE } from "./metrics";
import { colorOfTone, Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { useTheme } from "./use-theme";

const LOOKS = {
  primary: { ground: "accent", tone: "onAccent" },
  secondary: { ground: "raised", tone: "plain" },
  danger: { ground: "dangerWash", tone: "danger" },
  /** Accent text alone, as in "See all". */
  text: { ground: undefined, tone: "accent" },
} as const;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  /** Shows progress and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  variant = "primary",
  icon,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const theme = useTheme();
  const { ground, tone } = LOOKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...rest}
      style={[
        styles.button,
        ground && [styles.filled, { backgroundColor: theme.colors[ground] }],
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colorOfTone(theme, tone)} />}
      {icon && !busy && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant={ground ? "rowTitle" : "label"} tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
  },
  filled: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
