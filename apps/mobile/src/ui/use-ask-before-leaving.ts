import { useIsFocused, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { confirm } from "./confirm";
import { goBack } from "./go-back";
import type { Question } from "./question";
import { useBrowserBack } from "./use-browser-back";

/** While `hasUnsaved`, the back button and gesture, Android's back and the browser's all ask first. */
export function useAskBeforeLeaving(
  hasUnsaved: boolean,
  question: Question,
  onDiscard?: () => void,
): void {
  const navigation = useNavigation();
  useBrowserBack(useIsFocused() && hasUnsaved, goBack);
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (!(await confirm(question))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
