import type { ReactNode, Ref } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { radius, space, TARGET_SIZE } from "./metrics";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";
import { useTheme } from "./use-theme";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** A quieter word after the label, such as a count. */
  detail?: string;
  icon?: Glyph;
  trailingIcon?: Glyph;
  /** The selected look, for a chip that is an action and not a toggle. */
  accented?: boolean;
}

/** A pill. Without `onPress` it is only a label. */
export function Chip({ label, detail, icon, trailingIcon, accented, style, ...rest }: ChipProps) {
  const { colors } = useTheme();
  const isLit = accented || rest.selected;
  const tone = isLit ? "accent" : "plain";
  const pill = (
    <View
      style={[
        styles.pill,
        isLit
          ? { borderColor: colors.accentText, backgroundColor: colors.accentWash }
          : { borderColor: colors.outline },
      ]}
    >
      {icon && <Icon icon={icon} size={15} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" tone={isLit ? "accent" : "quiet"} style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {trailingIcon && <Icon icon={trailingIcon} size={15} tone={tone} />}
    </View>
  );
  if (!rest.onPress) return <View style={[styles.target, style]}>{pill}</View>;
  return (
    <Touchable {...rest} style={[styles.target, style]}>
      {pill}
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines. Otherwise it scrolls sideways and brings its own side margins. */
  wrap?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

export function ChipRow({ children, wrap, style, ref }: ChipRowProps) {
  if (wrap) return <View style={[styles.wrapped, style]}>{children}</View>;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    // Keeps rows apart once large text has outgrown the least height.
    paddingVertical: 3,
  },
  pill: {
    minHeight: 34,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1, fontWeight: "500" },
  detail: { marginLeft: -2 },
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrolled: { gap: space.sm, paddingHorizontal: space.lg },
});
