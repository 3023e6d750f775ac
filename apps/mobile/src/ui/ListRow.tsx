import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Glyph, Icon } from "./Icon";
import { space } from "./metrics";
import { Text, type Tone } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Omit<TouchableProps, "children"> {
  /** A string, or `Span`s. */
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: Glyph;
  leading?: ReactNode;
  /** Part of the row's tap target: a value, a tag or a tick. */
  detail?: ReactNode;
  /** Beside the row's tap target, so it can be a button of its own. */
  trailing?: ReactNode;
  chevron?: boolean;
  tone?: Tone;
}

/** Brings its own side margins. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  detail,
  trailing,
  chevron,
  tone,
  style,
  ...rest
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? "quiet"} />}
      {leading}
      <View style={styles.words}>
        <Text variant="rowTitle" tone={tone} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="quiet">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {typeof detail === "string" ? <Text tone="quiet">{detail}</Text> : detail}
      {chevron && <Icon icon={ChevronRight} size={18} tone="quiet" />}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {rest.onPress ? (
        <Touchable {...rest} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View testID={rest.testID} style={styles.main}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.lg },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: 1 },
  title: { fontWeight: "500" },
});
