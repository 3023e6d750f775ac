import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { goBack } from "./go-back";
import { IconButton } from "./IconButton";
import { space } from "./metrics";
import { Text } from "./Text";

/** As in the system's own bars: any larger, and a title breaks mid-word beside its buttons. */
const BAR_TEXT_SCALE = 1.15;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** A back button and a small title, in place of a tab's large one. A function replaces going back. */
  back?: boolean | (() => void);
  actions?: ReactNode;
}

export function Header({ title, subtitle, back, actions }: HeaderProps) {
  return (
    <View style={[styles.bar, back ? styles.withBack : styles.large]}>
      {back && (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          size={26}
          onPress={() => (back === true ? goBack() : back())}
        />
      )}
      <View style={styles.words}>
        {title ? (
          <Text
            variant={back ? "heading" : "title"}
            {...{ "aria-level": 1 }}
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingRight: space.lg },
  large: { minHeight: 60, paddingLeft: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  withBack: { minHeight: 56, paddingLeft: space.xs, paddingVertical: space.xs },
  words: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", gap: space.xs },
});
