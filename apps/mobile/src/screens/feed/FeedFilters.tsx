import { type CardKind, listFeedFestivals } from "@festival/shared/contract/feed";
import type { FestivalBrief } from "@festival/shared/contract/festival-brief";
import { useQueryClient } from "@tanstack/react-query";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useRead } from "../../api/use-read";
import { festivalOf } from "../../offline/feed/cards";
import { storedCards } from "../../offline/feed/stored-feed";
import { ActionSheet } from "../../ui/ActionSheet";
import { Chip, ChipRow } from "../../ui/Chip";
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
  const [isChoosing, setChoosing] = useState(false);
  const { festival } = choice;
  return (
    <>
      <ChipRow>
        {festival && (
          <Chip
            accented
            label={festival.name}
            aria-label={`Remove filter: ${festival.name}`}
            trailingIcon={X}
            style={{ maxWidth: 180 }}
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
        {!festival && (
          <Chip label="Festival" trailingIcon={ChevronDown} onPress={() => setChoosing(true)} />
        )}
      </ChipRow>
      <FestivalSheet
        open={isChoosing}
        onClose={() => setChoosing(false)}
        onChoose={(chosen) => onChange({ ...choice, festival: chosen })}
      />
    </>
  );
}

interface FestivalSheetProps {
  open: boolean;
  onClose(): void;
  onChoose(festival: FestivalBrief | null): void;
}

/** The stored cards' festivals are there at once and offline; the server adds those further down. */
function FestivalSheet({ onChoose, ...sheet }: FestivalSheetProps) {
  const reads = useQueryClient();
  const listed = useRead(listFeedFestivals, {}, { enabled: sheet.open }).data?.items ?? [];
  const stored = sheet.open ? storedCards(reads).flatMap((card) => festivalOf(card) ?? []) : [];
  const festivals = new Map([...stored, ...listed].map((festival) => [festival.id, festival]));
  return (
    <ActionSheet
      {...sheet}
      title="Filter by festival"
      actions={[
        { label: "All festivals", selected: true, onPress: () => onChoose(null) },
        ...[...festivals.values()].map((festival) => ({
          label: festival.name,
          subtitle: datesAndPlaceText(festival, { long: true }),
          onPress: () => onChoose(festival),
        })),
      ]}
    />
  );
}
