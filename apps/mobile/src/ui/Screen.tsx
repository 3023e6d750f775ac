import { type ReactNode, use } from "react";
import {
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { InTabContext } from "./in-tab";
import { KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard";
import { space } from "./metrics";
import { useTheme } from "./use-theme";

const ROOM_ABOVE_KEYBOARD = 112;

interface ScreenProps extends Pick<ScrollViewProps, "refreshControl" | "testID"> {
  children?: ReactNode;
  /** Stays put while the content scrolls. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Scrolls, pads and spaces the children. Leave it off around a list. */
  scroll?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Clear of the home bar; the root layout keeps every screen clear of the status bar. */
export function Screen({
  children,
  header,
  footer,
  scroll,
  contentStyle,
  refreshControl,
  testID,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottom = use(InTabContext) ? 0 : insets.bottom;
  const ground = { backgroundColor: colors.page };
  return (
    <View testID={testID} style={[styles.fill, ground, { paddingBottom: bottom }]}>
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={ROOM_ABOVE_KEYBOARD}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[styles.scrolled, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }} style={[styles.footer, ground]}>
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrolled: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
  },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
