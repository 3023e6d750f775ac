import type { Ref } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Makes it a toggle button. */
  selected?: boolean;
  ref?: Ref<View>;
}

/** The base of everything that can be tapped: it has a role and shows that it was pressed. */
export function Touchable({ style, selected, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // Phones read the first and browsers the second.
      {...(selected !== undefined && {
        accessibilityState: { selected },
        "aria-pressed": selected,
      })}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
