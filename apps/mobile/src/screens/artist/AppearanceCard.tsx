import type { Appearance } from "@festival/shared/contract/discover";
import { festivalDayOf } from "@festival/shared/rules/festival-time";
import { formatDate, formatTimeRange } from "@festival/shared/time/format";
import { StyleSheet } from "react-native";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { FestivalRow } from "../catalog/FestivalRow";
import { joinFacts } from "../catalog/festival-text";
import { SetRow } from "../sets/SetRow";

interface AppearanceCardProps {
  appearance: Appearance;
  artistName: string;
  /** Its sets are history, and cannot be picked here. */
  seen?: boolean;
}

/** An artist at one festival. Times are the festival's. */
export function AppearanceCard({
  appearance: { festival, day, sets },
  artistName,
  seen,
}: AppearanceCardProps) {
  const dayText = (date: string) => formatDate(date, "EEE d MMM");
  return (
    <Card flush style={styles.card}>
      <FestivalRow festival={festival} />
      {sets.map((set) => {
        const billing = set.billing !== artistName && set.billing;
        const row = {
          title: formatTimeRange(set, festival.timezone),
          subtitle: joinFacts([
            dayText(festivalDayOf(set.startsAt, festival)),
            set.stageName,
            billing,
          ]),
        };
        return seen ? (
          <ListRow key={set.id} {...row} />
        ) : (
          <SetRow key={set.id} set={set} {...row} />
        );
      })}
      {sets.length === 0 && (
        <Text variant="caption" tone="quiet" style={styles.note}>
          {day ? `${dayText(day)} · no set time yet` : "On the lineup · no set time yet"}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginTop: space.sm, paddingVertical: space.xs },
  note: { marginHorizontal: space.lg, marginBottom: space.sm },
});
