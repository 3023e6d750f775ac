import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { space } from "./metrics";
import { Text } from "./Text";

interface SectionHeadingProps {
  title: string;
  /** The small grey heading of a form or a group of results. */
  quiet?: boolean;
  /** A count, or a text button such as "See all". */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, quiet, trailing, style }: SectionHeadingProps) {
  return (
    <View style={[styles.row, style]}>
      <Text
        role="heading"
        {...{ "aria-level": 2 }}
        variant={quiet ? "label" : "heading"}
        tone={quiet ? "quiet" : "plain"}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  title: { flex: 1 },
});
