import { useEffect, useId } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { observable } from "../lib/observable";
import { useObservable } from "../lib/use-observable";
import { Button } from "./Button";
import { COLUMN_WIDTH, radius, space } from "./metrics";
import { Text } from "./Text";
import { currentToast } from "./toast";
import { useTheme } from "./use-theme";

const BRIEF_MS = 4_000;
const LONG_MS = 8_000;
const ABOVE_TAB_BAR = 76;

// A sheet covers the root's host, so it brings its own; the newest one shows the toast,
// at the top, clear of the sheet's controls.
const hostIds = observable<string[]>([]);

export function ToastHost() {
  const id = useId();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const hosts = useObservable(hostIds);
  const isRoot = hosts[0] === id;
  const toast = useObservable(currentToast);

  useEffect(() => {
    hostIds.set([...hostIds.get(), id]);
    return () => hostIds.set(hostIds.get().filter((other) => other !== id));
  }, [id]);

  // The root keeps the time, so that opening a sheet does not start it again.
  useEffect(() => {
    if (!toast || !isRoot) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const needsTime = toast.action || toast.tone === "danger";
    const timer = setTimeout(() => currentToast.set(null), needsTime ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast, isRoot]);

  if (!toast || hosts.at(-1) !== id) return null;
  const isDanger = toast.tone === "danger";
  return (
    <View
      style={[styles.place, isRoot ? { bottom: bottom + ABOVE_TAB_BAR } : { top: top + space.xs }]}
    >
      <View
        role="alert"
        style={[
          styles.toast,
          !toast.action && styles.untouchable,
          {
            backgroundColor: colors.raised,
            borderColor: isDanger ? colors.danger : colors.outline,
          },
        ]}
      >
        <Text style={styles.message}>{toast.message}</Text>
        {toast.action && (
          <Button
            variant="text"
            label={toast.action.label}
            onPress={() => {
              currentToast.set(null);
              toast.action?.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: COLUMN_WIDTH - 2 * space.lg,
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    boxShadow: "0 6px 20px #00000040",
  },
  untouchable: { pointerEvents: "none" },
  message: { flex: 1, paddingVertical: space.md },
});
