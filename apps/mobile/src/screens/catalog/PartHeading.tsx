import { StyleSheet } from "react-native";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";
import { Text } from "../../ui/Text";

/** The heading of one part of a detail screen, whose rows bring their own margins. */
export const PartHeading = ({ title, detail }: { title: string; detail?: string }) => (
  <SectionHeading
    title={title}
    trailing={
      detail && (
        <Text variant="caption" tone="quiet">
          {detail}
        </Text>
      )
    }
    style={styles.heading}
  />
);

const styles = StyleSheet.create({
  heading: { marginHorizontal: space.lg, marginTop: space.xl, marginBottom: space.xs },
});
