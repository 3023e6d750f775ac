import { StyleSheet } from "react-native";
import { space } from "../../ui/metrics";

// Rows of controls are taller than they look, so cards that start or end with one pad it less.
export const cardStyles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.sm },
  endsWithControls: { paddingBottom: space.xs },
});
