import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <SectionHeading quiet title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, paddingBottom: space.sm } });
