import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet } from "react-native";
import { useObservable } from "../../lib/use-observable";
import { IconButton } from "../../ui/IconButton";
import { radius, space } from "../../ui/metrics";
import { currentToast } from "../../ui/toast";
import { useTheme } from "../../ui/use-theme";

const SIZE = 56;

/** What a list leaves free at its end, so that the button covers nothing. */
export const COMPOSE_BUTTON_CLEARANCE = SIZE + 2 * space.lg;

export function ComposeButton({ festivalId }: { festivalId?: string }) {
  const { colors } = useTheme();
  const isToastShown = useObservable(currentToast) !== null;
  return (
    <IconButton
      icon={Plus}
      label="New post"
      tone="onAccent"
      size={26}
      style={[styles.button, isToastShown && styles.aboveToast, { backgroundColor: colors.accent }]}
      onPress={() => router.push(festivalId ? `/compose?festival=${festivalId}` : "/compose")}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.pill,
    boxShadow: "0 4px 14px #00000059",
  },
  aboveToast: { bottom: 100 },
});
