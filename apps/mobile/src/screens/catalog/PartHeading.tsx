import { StyleSheet } from "react-native";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";

/** The heading of one part of a detail screen, whose rows bring their own margins. */
export const PartHeading = ({ title }: { title: string }) => (
  <SectionHeading title={title} style={styles.heading} />
);

const styles = StyleSheet.create({
  heading: { marginHorizontal: space.lg, marginTop: space.xl, marginBottom: space.xs },
});
