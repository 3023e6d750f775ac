import type { ArchivedFestival, ArchiveEntry } from "@festival/shared/contract/archive";
import type { Festival } from "@festival/shared/contract/catalog";
import { router } from "expo-router";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import { Button } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { RowGroup } from "../../ui/RowGroup";
import { Tag } from "../../ui/Tag";
import { Span } from "../../ui/Text";
import { FestivalTile } from "../catalog/FestivalTile";
import { countText, datesText } from "../catalog/festival-text";
import type { ArchiveSelection } from "./ArchiveSheet";
import { companionsText, whenAndWhereText } from "./entry-text";

interface ArchivedFestivalCardProps extends ArchivedFestival {
  ownerId: string;
  isOpen: boolean;
  onToggle(): void;
  /** Absent in someone else's archive. */
  onEdit?(selection: ArchiveSelection): void;
}

export function ArchivedFestivalCard(props: ArchivedFestivalCardProps) {
  const { festival, entries, ownerId, isOpen, onToggle, onEdit } = props;
  const seenCount = entries.filter((each) => !each.set.cancelled && each.attended !== false).length;
  const canAddSets = onEdit && festival.state === "timetable";
  const hasActions = entries.length > 0 || canAddSets;
  return (
    <RowGroup>
      <ListRow
        leading={<FestivalTile festival={festival} />}
        title={festival.name}
        subtitle={`${datesText(festival, { long: true })} · ${countText(seenCount, onEdit ? "set" : "shared set")}`}
        {...(hasActions && {
          detail: <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="quiet" />,
          "aria-expanded": isOpen,
          onPress: onToggle,
        })}
      />
      {isOpen && hasActions && (
        <View style={styles.actions}>
          {seenCount > 0 && (
            <Button
              variant="text"
              label="Recap"
              onPress={() => router.push(`/person/${ownerId}/recap/${festival.id}`)}
            />
          )}
          {onEdit && entries.length > 1 && (
            <Button variant="text" label="Edit all" onPress={() => onEdit({ festival, entries })} />
          )}
          {canAddSets && (
            <Button
              variant="text"
              label="Add sets"
              onPress={() => router.push(`/festival/${festival.id}/lineup`)}
            />
          )}
        </View>
      )}
      {isOpen &&
        entries.map((entry) => (
          <EntryRow
            key={entry.set.id}
            entry={entry}
            festival={festival}
            onPress={onEdit && (() => onEdit({ festival, entries: [entry] }))}
          />
        ))}
    </RowGroup>
  );
}

interface EntryRowProps {
  entry: ArchiveEntry;
  festival: Festival;
  onPress?(): void;
}

function EntryRow({ entry, festival, onPress }: EntryRowProps) {
  const { set, note, attended, sharedWithFriends } = entry;
  const absence = set.cancelled ? "Cancelled" : attended === false && "Missed";
  const companions = companionsText(entry);
  return (
    <ListRow
      title={<Span style={set.cancelled && styles.struck}>{set.billing}</Span>}
      tone={absence ? "quiet" : undefined}
      subtitle={
        <>
          {whenAndWhereText(entry, festival)}
          {companions && `\n${companions}`}
          {note && <Span tone="plain">{`\n${note}`}</Span>}
        </>
      }
      detail={
        <>
          <View style={styles.tags}>
            {absence && <Tag label={absence} />}
            {onPress && sharedWithFriends && <Tag variant="accent" label="Shared" />}
          </View>
          {onPress && <Icon icon={Pencil} size={16} tone="quiet" />}
        </>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.xl,
    paddingHorizontal: space.lg,
  },
  tags: { gap: space.xs },
  struck: { textDecorationLine: "line-through" },
});
