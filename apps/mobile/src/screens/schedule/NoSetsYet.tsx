import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState } from "../../ui/EmptyState";

interface NoSetsYetProps {
  message?: string;
  onOpenLineup(): void;
}

export function NoSetsYet({
  message = "The sets that you pick appear here, with alerts that need no signal.",
  onOpenLineup,
}: NoSetsYetProps) {
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState
        icon={CalendarPlus}
        title="No sets yet — open the lineup"
        message={message}
        action={{ label: "Open the lineup", onPress: onOpenLineup }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
