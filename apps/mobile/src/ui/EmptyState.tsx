import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Button } from "./Button";
import { type Glyph, Icon } from "./Icon";
import { radius, space } from "./metrics";
import { Text } from "./Text";
import { useTheme } from "./use-theme";

interface EmptyStateProps {
  icon?: Glyph;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ icon, title, message, action, style }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.state, style]}>
      {icon && (
        <View style={[styles.disc, { backgroundColor: colors.accentWash }]}>
          <Icon icon={icon} size={28} tone="accent" />
        </View>
      )}
      <Text variant="heading" centered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button label={action.label} onPress={() => action.onPress()} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  disc: { padding: 18, borderRadius: radius.pill, marginBottom: space.sm },
  title: { maxWidth: "100%" },
  message: { maxWidth: 320 },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
