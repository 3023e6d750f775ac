import { Alert, Platform } from "react-native";
import { openQuestion, type Question } from "./question";

/** Asks a yes-or-no question in the system's dialog, or in ours on the web, which has none. */
export function confirm({ cancelLabel = "Cancel", ...question }: Question): Promise<boolean> {
  return new Promise((answer) => {
    if (Platform.OS === "web") {
      openQuestion.get()?.answer(false);
      openQuestion.set({ ...question, cancelLabel, answer });
      return;
    }
    Alert.alert(
      question.title,
      question.message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => answer(false) },
        {
          text: question.confirmLabel,
          style: question.destructive ? "destructive" : "default",
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}

/** Asked before a form with unsaved changes closes. */
export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: "Discard your changes?",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
