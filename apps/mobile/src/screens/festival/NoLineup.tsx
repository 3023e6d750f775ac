import type { Festival } from "@festival/shared/contract/catalog";
import { hasEnded } from "@festival/shared/rules/festival-time";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { StyleSheet } from "react-native";
import { messageOf } from "../../api/errors";
import type { useFestival } from "../../offline/react/use-downloads";
import { useAttendance } from "../../offline/react/use-plans";
import { Banner } from "../../ui/Banner";
import { space } from "../../ui/metrics";
import { SkeletonRows } from "../../ui/Skeleton";
import { noLineupText } from "../catalog/no-lineup-text";

interface NoLineupProps {
  festival: Festival;
  copy: ReturnType<typeof useFestival>;
  nowMs: number;
}

/** In place of a lineup that is loading, out of reach or not announced. */
export function NoLineup({ festival, copy, nowMs }: NoLineupProps) {
  const status = useAttendance(festival.id);
  if (!copy.lineup && ["lineup", "timetable"].includes(festival.state)) {
    if (!copy.error) return <SkeletonRows count={4} />;
    const retry = { label: "Try again", onPress: copy.retry };
    return <Banner message={messageOf(copy.error)} action={retry} style={styles.note} />;
  }
  const lead = hasEnded(festival, nowMs) || festival.cancelled ? "" : "No lineup here yet. ";
  return (
    <Banner
      icon={CalendarClock}
      message={lead + noLineupText(festival, status, nowMs)}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({ note: { marginHorizontal: space.lg, marginTop: space.xs } });
