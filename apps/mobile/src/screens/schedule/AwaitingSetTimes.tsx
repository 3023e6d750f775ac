import type { Festival } from "@festival/shared/contract/catalog";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState } from "../../ui/EmptyState";
import { countdownText } from "../catalog/countdown-text";

/** For most of the year, a festival has no sets to pick. */
export function AwaitingSetTimes({ festival, nowMs }: { festival: Festival; nowMs: number }) {
  const { id, name, state } = festival;
  const countdown = countdownText(festival, nowMs);
  const lead = countdown ? `${name} starts ${countdown}. ` : "";
  const next =
    state === "lineup"
      ? {
          advice: "Follow its artists now, and they will be starred on the timetable.",
          label: "See who is playing",
          path: "/lineup",
        }
      : {
          advice: "You can pick sets as soon as there is a timetable.",
          label: "See the festival",
          path: "",
        };
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState
        icon={CalendarClock}
        title="Set times aren't out yet"
        message={lead + next.advice}
        action={{ label: next.label, onPress: () => router.push(`/festival/${id}${next.path}`) }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
