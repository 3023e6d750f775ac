import { StyleSheet, View } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { radius, space, TARGET_SIZE } from "./metrics";
import { Text, type Tone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { useTheme } from "./use-theme";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  size?: number;
  filled?: boolean;
  /** A count in the corner; nothing for 0. */
  badge?: number;
}

export function IconButton({
  icon,
  label,
  tone,
  size = 22,
  filled,
  badge,
  style,
  ...rest
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon icon={icon} size={size} tone={tone} filled={filled} />
      {badge ? (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.accent }]}>
          <Text variant="micro" tone="onAccent" centered maxFontSizeMultiplier={1.2}>
            {badge > 99 ? "99+" : badge}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  badge: {
    position: "absolute",
    top: 4,
    right: 2,
    minWidth: 16,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
});
