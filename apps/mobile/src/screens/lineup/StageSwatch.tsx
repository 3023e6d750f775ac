import type { Stage } from "@festival/shared/contract/catalog";
import { StyleSheet, View } from "react-native";
import { radius } from "../../ui/metrics";

/** A stage's colour, at the start of a row. */
export function StageSwatch({ stage }: { stage: Stage }) {
  return <View style={[styles.swatch, { backgroundColor: stage.colorHex }]} />;
}

const styles = StyleSheet.create({ swatch: { width: 6, height: 28, borderRadius: radius.pill } });
