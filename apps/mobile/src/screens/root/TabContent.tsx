import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { InTabContext } from "../../ui/in-tab";

export function TabContent({ children }: { children: ReactNode }) {
  // A browser keeps the other tabs on the page, where the keyboard could still reach them.
  const isHidden = !useIsFocused() && Platform.OS === "web";
  return (
    <InTabContext value>
      <View style={[styles.fill, isHidden && styles.hidden]}>{children}</View>
    </InTabContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Unlike `display: none`, this keeps each list's size and scroll position.
  hidden: { visibility: "hidden" } as object,
});
