import { type CardKind, listFeedFestivals } from "@festival/shared/contract/feed";
import type { FestivalBrief } from "@festival/shared/contract/festival-brief";
import { useQueryClient } from "@tanstack/react-query";
import ListFilter from "lucide-react-native/icons/list-filter";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useRead } from "../../api/use-read";
import { festivalOf } from "../../offline/feed/cards";
import { storedCards } from "../../offline/feed/stored-feed";
import { ActionSheet } from "../../ui/ActionSheet";
import { Chip, ChipRow } from "../../ui/Chip";
import { IconButton } from "../../ui/IconButton";
import { datesAndPlaceText } from "../catalog/festival-text";

export const KINDS_BY_TOPIC = {
  All: undefined,
  Posts: ["post"],
  Plans: ["going", "schedule"],
  Recaps: ["recap", "history"],
  News: ["news"],
} satisfies Record<string, CardKind[] | undefined>;

export interface FeedChoice {
  topic: keyof typeof KINDS_BY_TOPIC;
  festival: FestivalBrief | null;
}

export const EVERYTHING: FeedChoice = { topic: "All", festival: null };

interface FeedFiltersProps {
  choice: FeedChoice;
  onChange(choice: FeedChoice): void;
}

export function FeedFilters({ choice, onChange }: FeedFiltersProps) {
  const { festival } = choice;
  return (
    // A new row starts at its left end, where the festival's chip is.
    <ChipRow key={festival?.id}>
      {festival && (
        <Chip
          accented
          label={festival.name}
          aria-label={`Remove filter: ${festival.name}`}
          trailingIcon={X}
          style={styles.festival}
          onPress={() => onChange({ ...choice, festival: null })}
        />
      )}
      {(Object.keys(KINDS_BY_TOPIC) as FeedChoice["topic"][]).map((topic) => (
        <Chip
          key={topic}
          label={topic}
          selected={topic === choice.topic}
          onPress={() => onChange({ ...choice, topic })}
        />
      ))}
    </ChipRow>
  );
}

export function FestivalFilterButton({ choice, onChange }: FeedFiltersProps) {
  const reads = useQueryClient();
  const [isOpen, setOpen] = useState(false);
  // The stored cards' festivals are there at once and offline; the server adds those further down.
  const stored = isOpen ? storedCards(reads).flatMap((card) => festivalOf(card) ?? []) : [];
  const listed = useRead(listFeedFestivals, {}, { enabled: isOpen }).data?.items ?? [];
  const festivals = new Map([...stored, ...listed].map((festival) => [festival.id, festival]));
  return (
    <>
      <IconButton
        icon={ListFilter}
        label="Filter by festival"
        tone={choice.festival ? "accent" : "plain"}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        open={isOpen}
        onClose={() => setOpen(false)}
        title="Filter by festival"
        actions={[null, ...festivals.values()].map((festival) => ({
          label: festival?.name ?? "All festivals",
          subtitle: festival ? datesAndPlaceText(festival, { long: true }) : undefined,
          selected: festival?.id === choice.festival?.id,
          onPress: () => onChange({ ...choice, festival }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ festival: { maxWidth: 180 } });
