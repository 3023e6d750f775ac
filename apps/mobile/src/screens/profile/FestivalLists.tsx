import type { HistoryEntry, Profile } from "@festival/shared/contract/users";
import { hueFor } from "@festival/shared/hues";
import { seriesNameOf } from "@festival/shared/names/series-name";
import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../ui/Chip";
import { DateTile } from "../../ui/DateTile";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { FestivalRow } from "../catalog/FestivalRow";

export function Upcoming({ plans }: { plans: NonNullable<Profile["upcoming"]> }) {
  if (plans.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Coming up" />
      {plans.map(({ festival, status }) => (
        <FestivalRow
          key={festival.id}
          festival={festival}
          {...(status === "interested" &&
            !festival.cancelled && { trailing: <Tag label="Interested" /> })}
          style={styles.row}
        />
      ))}
    </View>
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
    const shared = { trailing, style: styles.row };
    if (festival) return <FestivalRow key={id} festival={festival} {...shared} />;
    const tile = <DateTile month="Year" day={`’${String(year).slice(2)}`} hue={hueFor(name)} />;
    return <ListRow key={id} leading={tile} title={name} subtitle={String(year)} {...shared} />;
  }

  return (
    <View>
      <SectionHeading title="History" trailing={action} />
      {entries.length > 0 ? entries.map(row) : <Text tone="quiet">{empty}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, gap: space.xs } });
