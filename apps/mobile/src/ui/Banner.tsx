import X from "lucide-react-native/icons/x";
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { Button } from "./Button";
import { type Glyph, Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { radius, space } from "./metrics";
import { Text } from "./Text";
import { useTheme } from "./use-theme";

const GROUNDS = { plain: "raised", accent: "accentWash", danger: "dangerWash" } as const;

const MESSAGE_WIDTH = 110;

interface BannerProps {
  message: string;
  tone?: keyof typeof GROUNDS;
  icon?: Glyph;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  /** A thin centred band from edge to edge, as for "Offline". */
  strip?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = "plain",
  icon,
  action,
  onDismiss,
  strip,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  // Large text sends the buttons under the message, rather than squeeze it to a word a line.
  const minWidth = MESSAGE_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      aria-live="polite"
      style={[
        styles.banner,
        strip ? styles.strip : styles.boxed,
        onDismiss && styles.dismissible,
        { backgroundColor: colors[GROUNDS[tone]] },
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text
        variant="caption"
        style={strip ? styles.stripMessage : [styles.boxedMessage, action && { minWidth }]}
      >
        {message}
      </Text>
      {(action || onDismiss) && (
        <View style={styles.buttons}>
          {action && (
            <Button variant="text" label={action.label} onPress={() => action.onPress()} />
          )}
          {onDismiss && <IconButton icon={X} label="Dismiss" size={16} onPress={onDismiss} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  strip: { justifyContent: "center" },
  boxed: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0, borderRadius: radius.control },
  buttons: { flexDirection: "row", alignItems: "center", gap: space.sm },
  dismissible: { paddingRight: 0 },
  stripMessage: { flexShrink: 1, paddingVertical: 7 },
  boxedMessage: { flex: 1, paddingVertical: space.md },
});
