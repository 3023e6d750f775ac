import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { confirm } from "./confirm";
import type { Question } from "./question";

/** While `hasUnsaved`, the back button, the back gesture and Android's back all ask first. */
export function useAskBeforeLeaving(
  hasUnsaved: boolean,
  question: Question,
  onDiscard?: () => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (!(await confirm(question))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
