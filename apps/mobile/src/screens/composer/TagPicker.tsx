import { progressOf } from "@festival/shared/rules/sets";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { View } from "react-native";
import { useNow } from "../../api/use-now";
import type { PostTags } from "../../offline/outbox/letters";
import { useFestival } from "../../offline/react/use-downloads";
import { useMyFestivals, usePicks } from "../../offline/react/use-plans";
import { Chip, ChipRow } from "../../ui/Chip";
import { SectionHeading } from "../../ui/SectionHeading";
import { Sheet } from "../../ui/Sheet";
import { SearchPicker } from "../search/SearchPicker";
import { nearestFestivals } from "./nearest-festivals";

const FESTIVALS_OFFERED = 3;
const STAGES_OFFERED = 8;

interface TagPickerProps {
  tags: PostTags;
  onChange(tags: PostTags): void;
}

export function TagPicker({ tags, onChange }: TagPickerProps) {
  const { festival: chosen } = tags;
  const [isSearching, setSearching] = useState(false);
  const nearest = nearestFestivals(useMyFestivals(), useNow()).slice(0, FESTIVALS_OFFERED);
  const offered =
    chosen && !nearest.some(({ id }) => id === chosen.id) ? [chosen, ...nearest] : nearest;
  const choose = (festival: PostTags["festival"]) =>
    onChange({ festival: festival && { id: festival.id, name: festival.name }, stage: null });

  return (
    <>
      <View>
        <SectionHeading quiet title="Festival" />
        <ChipRow wrap>
          {offered.map((festival) => (
            <Chip
              key={festival.id}
              label={festival.name}
              selected={festival.id === chosen?.id}
              onPress={() => choose(festival.id === chosen?.id ? null : festival)}
            />
          ))}
          <Chip
            icon={Search}
            label={offered.length > 0 ? "Another" : "Tag a festival"}
            onPress={() => setSearching(true)}
          />
        </ChipRow>
      </View>
      {chosen && <Stages festivalId={chosen.id} tags={tags} onChange={onChange} />}
      <Sheet
        tall
        flush
        open={isSearching}
        onClose={() => setSearching(false)}
        title="Tag a festival"
      >
        <SearchPicker
          kind="festivals"
          label="Search festivals"
          autoFocus
          onPick={(found) => {
            choose(found);
            setSearching(false);
          }}
        />
      </Sheet>
    </>
  );
}

/** The stage where my schedule puts me comes first. */
function Stages({ festivalId, tags, onChange }: TagPickerProps & { festivalId: string }) {
  const nowMs = useNow();
  const [isExpanded, setExpanded] = useState(false);
  const all = useFestival(festivalId).lineup?.stages ?? [];
  const live = usePicks(festivalId).find(
    ({ set }) => !set.cancelled && progressOf(set, nowMs) === "live",
  );
  const stages = live ? [live.stage, ...all.filter(({ id }) => id !== live.stage.id)] : all;
  if (stages.length === 0) return null;

  const shown = stages.filter(
    ({ id }, position) => isExpanded || position < STAGES_OFFERED || id === tags.stage?.id,
  );
  return (
    <View>
      <SectionHeading quiet title="Stage" />
      <ChipRow wrap>
        {shown.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === tags.stage?.id}
            onPress={() =>
              onChange({ ...tags, stage: id === tags.stage?.id ? null : { id, name } })
            }
          />
        ))}
        {shown.length < stages.length && (
          <Chip label={`${stages.length - shown.length} more`} onPress={() => setExpanded(true)} />
        )}
      </ChipRow>
    </View>
  );
}
