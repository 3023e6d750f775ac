import type { FestivalBrief } from "@festival/shared/contract/festival-brief";
import type { HistoryEntry, Profile } from "@festival/shared/contract/users";
import { hueFor } from "@festival/shared/hues";
import { seriesNameOf } from "@festival/shared/names/series-name";
import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useApi } from "../../api/use-api";
import { Chip } from "../../ui/Chip";
import { DateTile } from "../../ui/DateTile";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";
import { Text } from "../../ui/Text";
import { FestivalRow } from "../catalog/FestivalRow";
import { datesAndCityText, STATUS_LABELS } from "../catalog/festival-text";

interface UpcomingProps {
  plans: NonNullable<Profile["upcoming"]>;
  /** A friend's id, to offer Compare where they are going and there are set times. */
  compareWith?: string;
}

export function Upcoming({ plans, compareWith }: UpcomingProps) {
  return (["going", "interested"] as const).map((status) => {
    const festivals = plans.filter((plan) => plan.status === status).map((plan) => plan.festival);
    if (festivals.length === 0) return null;
    const canCompare = compareWith && status === "going";
    return (
      <View key={status}>
        <SectionHeading title={STATUS_LABELS[status]} />
        {festivals.map((festival) => (
          <Row
            key={festival.id}
            festival={festival}
            trailing={
              canCompare &&
              festival.state === "timetable" &&
              !festival.cancelled && (
                <Chip
                  label="Compare"
                  aria-label={`Compare at ${festival.name}`}
                  onPress={() =>
                    router.push(`/festival/${festival.id}/compare?with=${compareWith}`)
                  }
                />
              )
            }
          />
        ))}
      </View>
    );
  });
}

/** Beside a button there is room for neither the country nor a tag. */
function Row({ festival, trailing }: { festival: FestivalBrief; trailing: ReactNode }) {
  const subtitle = datesAndCityText(festival, useApi().now());
  return (
    <FestivalRow
      festival={festival}
      {...(trailing && !festival.cancelled ? { subtitle, detail: null } : null)}
      trailing={trailing}
      style={styles.row}
    />
  );
}

interface HistoryProps {
  personId: string;
  entries: readonly HistoryEntry[];
  empty: string;
  action?: ReactNode;
  onRemove?(entry: HistoryEntry): void;
}

export function History({ personId, entries, empty, action, onRemove }: HistoryProps) {
  function row(entry: HistoryEntry) {
    const { id, year, festival, hasRecap } = entry;
    // The row gives the year by itself.
    const name = seriesNameOf(entry.name);
    const trailing = hasRecap ? (
      <Chip
        label="Recap"
        aria-label={`Recap of ${name}`}
        onPress={() => router.push(`/person/${personId}/recap/${id}`)}
      />
    ) : (
      onRemove && (
        <IconButton
          icon={X}
          size={18}
          tone="quiet"
          label={`Remove ${name} ${year}`}
          onPress={() => onRemove(entry)}
        />
      )
    );
    if (festival) return <Row key={id} festival={festival} trailing={trailing} />;
    const tile = <DateTile month="Year" day={`’${String(year).slice(2)}`} hue={hueFor(name)} />;
    return (
      <ListRow
        key={id}
        leading={tile}
        title={name}
        subtitle={String(year)}
        trailing={trailing}
        style={styles.row}
      />
    );
  }

  return (
    <View>
      <SectionHeading title="History" trailing={action} />
      {entries.length > 0 ? entries.map(row) : <Text tone="quiet">{empty}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, gap: space.xs } });
