import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { radius, space } from "./metrics";
import { Text } from "./Text";
import { useTheme } from "./use-theme";

const LOOKS = {
  quiet: { ground: "raised", tone: "quiet" },
  accent: { ground: "accentWash", tone: "accent" },
  solid: { ground: "accent", tone: "onAccent" },
  danger: { ground: "dangerWash", tone: "danger" },
} as const;

interface TagProps {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  style?: StyleProp<ViewStyle>;
}

/** A small fact beside a name, such as "Lineup out" or "Live". */
export function Tag({ label, variant = "quiet", icon, style }: TagProps) {
  const { colors } = useTheme();
  const { ground, tone } = LOOKS[variant];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }, style]}>
      {icon && <Icon icon={icon} size={12} tone={tone} />}
      <Text variant="micro" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
});
