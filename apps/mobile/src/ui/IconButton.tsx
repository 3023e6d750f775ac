import { StyleSheet } from "react-native";
import { CountBadge } from "./CountBadge";
import { type Glyph, Icon } from "./Icon";
import { TARGET_SIZE } from "./metrics";
import type { Tone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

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
  badge = 0,
  style,
  ...rest
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon icon={icon} size={size} tone={tone} filled={filled} />
      <CountBadge count={badge} style={styles.badge} />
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
  badge: { top: 4, right: 2 },
});
