import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../ui/Button";
import { Header } from "../../ui/Header";
import { radius, space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { useBackButton } from "../../ui/use-back-button";
import { useTheme } from "../../ui/use-theme";

export interface StepProps {
  position: number;
  count: number;
  onNext(): void;
  onBack?(): void;
}

interface StepLayoutProps extends StepProps {
  title: string;
  message: string;
  action: ReactNode;
  children?: ReactNode;
}

export function Step({
  position,
  count,
  onNext,
  onBack,
  title,
  message,
  action,
  children,
}: StepLayoutProps) {
  const { colors } = useTheme();
  useBackButton(onBack);
  const header = (
    <Header back={onBack} actions={<Button variant="text" label="Skip" onPress={onNext} />} />
  );
  return (
    <Screen scroll header={<View style={styles.header}>{header}</View>} footer={action}>
      <View
        accessible
        role="img"
        aria-label={`Step ${position + 1} of ${count}`}
        style={[styles.track, { backgroundColor: colors.raised }]}
      >
        <View
          style={[
            styles.track,
            { width: `${((position + 1) / count) * 100}%`, backgroundColor: colors.accent },
          ]}
        />
      </View>
      <View style={styles.words}>
        <Text variant="title">{title}</Text>
        <Text tone="quiet">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { height: 60, justifyContent: "flex-end" },
  track: { height: 4, borderRadius: radius.pill },
  words: { gap: space.xs, paddingTop: space.sm },
});
