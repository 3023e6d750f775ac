import type { Artist, Festival } from "@festival/shared/contract/catalog";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { formatDate } from "@festival/shared/time/format";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../api/use-now";
import type { Lineup } from "../../offline/downloads/lineup";
import { useAttendance } from "../../offline/react/use-plans";
import { Banner } from "../../ui/Banner";
import { EmptyState } from "../../ui/EmptyState";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";
import { ArtistRow } from "../catalog/ArtistRow";
import { byName } from "../catalog/festival-text";
import { noLineupText } from "../catalog/no-lineup-text";

function rowsByDay({ bookings, artistById }: Lineup): (Artist | string)[] {
  const days = [...new Set(bookings.map(({ day }) => day))].sort();
  return days.flatMap((day) => [
    day ? formatDate(day, "EEEE d MMMM") : days.length > 1 ? "Day not announced" : "Artists",
    ...bookings
      .flatMap((booking) => (booking.day === day && artistById.get(booking.artistId)) || [])
      .sort(byName),
  ]);
}

/** The lineup of a festival that has no set times. */
export function AnnouncedLineup({ festival, lineup }: { festival: Festival; lineup: Lineup }) {
  const nowMs = useNow();
  const status = useAttendance(festival.id);
  const isOver = hasEnded(festival, nowMs);
  const rows = useMemo(() => rowsByDay(lineup), [lineup]);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={CalendarClock}
        title={isOver ? "No lineup on record" : "No lineup yet"}
        message={noLineupText(festival, status, nowMs)}
        action={{
          label: "See the festival",
          onPress: () => router.dismissTo(`/festival/${festival.id}`),
        }}
      />
    );
  }
  return (
    <FlashList
      data={rows}
      getItemType={(row) => typeof row}
      ListHeaderComponent={
        <Banner
          icon={CalendarClock}
          message={
            isOver
              ? "The catalog has no set times for this edition."
              : "Set times aren't out yet. Follow artists now, and they will be starred on the timetable."
          }
          style={styles.note}
        />
      }
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <SectionHeading quiet title={item} style={styles.heading} />
        ) : (
          <ArtistRow artist={item} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: space.lg },
  heading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
