import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's back button while `onBack` is given, for steps that are not routes. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
