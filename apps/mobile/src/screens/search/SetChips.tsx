import type { FoundArtist } from "@festival/shared/contract/search";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { useApi } from "../../api/use-api";
import { tick } from "../../device/haptics";
import { useIsClashing, usePick, usePlanActions } from "../../offline/react/use-plans";
import { Chip, ChipRow } from "../../ui/Chip";
import { space } from "../../ui/metrics";
import { joinFacts } from "../catalog/festival-text";
import { showTimeText } from "./row-text";
import { comingShows, type StoredCatalog } from "./stored-catalog";

const MOST_SETS = 3;
/** Lines the chips up with the row's text. */
const INDENT = space.lg + 44 + space.md;

/** The artist's coming sets at downloaded festivals, each one tap from my schedule. */
export function SetChips({ artist, catalog }: { artist: FoundArtist; catalog: StoredCatalog }) {
  const shows = comingShows(catalog, artist.id, useApi().now()).filter(({ set }) => set);
  const chips = shows.slice(0, MOST_SETS).map((show, place) => {
    const { festival, set } = show;
    const when = joinFacts([
      festival.id !== artist.next?.festival.id && festival.name,
      showTimeText(show),
    ]);
    return (
      <SetChip
        // The row passes to another artist, chips and all.
        key={place}
        festivalId={festival.id}
        setId={set!.id}
        name={artist.name}
        when={when}
      />
    );
  });
  if (chips.length === 0) return null;
  return (
    <ChipRow wrap style={styles.chips}>
      {chips}
    </ChipRow>
  );
}

function SetChip({
  festivalId,
  setId,
  name,
  when,
}: Record<"festivalId" | "setId" | "name" | "when", string>) {
  const isPicked = usePick(setId) !== null;
  const isClashing = useIsClashing(festivalId, setId);
  const { togglePick } = usePlanActions();
  const label = `${isClashing ? "Clash" : isPicked ? "Added" : "Add"} ${when}`;
  return (
    <Chip
      label={label}
      aria-label={`${label}: ${name}`}
      icon={isClashing ? TriangleAlert : isPicked ? Check : Plus}
      selected={isPicked}
      onPress={() => {
        tick();
        togglePick(festivalId, setId);
      }}
    />
  );
}

const styles = StyleSheet.create({
  chips: { paddingLeft: INDENT, paddingRight: space.lg, marginTop: -space.sm },
});
