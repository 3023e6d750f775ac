import { Modal, StyleSheet, View } from "react-native";
import { useObservable } from "../lib/use-observable";
import { Button } from "./Button";
import { Card } from "./Card";
import { space } from "./metrics";
import { openQuestion } from "./question";
import { Text } from "./Text";
import { useTheme } from "./use-theme";

export function ConfirmHost() {
  const { colors } = useTheme();
  const question = useObservable(openQuestion);
  if (!question) return null;

  const answer = (yes: boolean) => {
    openQuestion.set(null);
    question.answer(yes);
  };
  return (
    <Modal transparent aria-label={question.title} onRequestClose={() => answer(false)}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card style={styles.dialog}>
          <Text variant="heading">{question.title}</Text>
          {question.message ? <Text tone="quiet">{question.message}</Text> : null}
          <View style={styles.buttons}>
            <Button
              label={question.cancelLabel}
              variant="secondary"
              onPress={() => answer(false)}
              style={styles.button}
            />
            <Button
              label={question.confirmLabel}
              variant={question.destructive ? "danger" : "primary"}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.xl },
  dialog: { width: "100%", maxWidth: 380, padding: space.xl, gap: space.sm },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.md },
  button: { flexGrow: 1 },
});
