import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

/** A browser keeps covered screens on the page, where the keyboard could still reach them. */
export function Coverable({ children }: { children: ReactNode }) {
  const isHidden = !useIsFocused() && Platform.OS === "web";
  return <View style={[styles.fill, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Unlike `display: none`, this keeps each list's size and scroll position.
  hidden: { visibility: "hidden" } as object,
});
