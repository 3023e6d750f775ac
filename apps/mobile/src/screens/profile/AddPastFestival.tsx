import { getFestival } from "@festival/shared/contract/discover";
import type { FestivalBrief } from "@festival/shared/contract/festival-brief";
import type { FoundFestival } from "@festival/shared/contract/search";
import { seriesNameOf } from "@festival/shared/names/series-name";
import { hasEnded } from "@festival/shared/rules/festival-time";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../api/use-now";
import { useRead } from "../../api/use-read";
import { usePlanActions } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { space } from "../../ui/metrics";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { showToast } from "../../ui/toast";
import { FestivalRow } from "../catalog/FestivalRow";
import { placeText } from "../catalog/festival-text";
import { SearchPicker } from "../search/SearchPicker";
import { readPastYear } from "./past-year";

export function AddPastFestival({ open, onClose }: { open: boolean; onClose(): void }) {
  const [found, setFound] = useState<FoundFestival>();
  return (
    <Sheet
      tall
      flush
      title="Add past festival"
      open={open}
      onClose={onClose}
      onClosed={() => setFound(undefined)}
    >
      {found ? (
        <YearChoice found={found} onBack={() => setFound(undefined)} onAdded={onClose} />
      ) : (
        <SearchPicker autoFocus kind="festivals" label="Search festivals" onPick={setFound}>
          <Text tone="quiet" style={styles.inset}>
            Choose any edition. You give the year next, even one that the catalog lacks.
          </Text>
        </SearchPicker>
      )}
    </Sheet>
  );
}

interface YearChoiceProps {
  found: FoundFestival;
  onBack(): void;
  onAdded(): void;
}

function YearChoice({ found, onBack, onAdded }: YearChoiceProps) {
  const nowMs = useNow();
  const { setAttendance, setPastEdition } = usePlanActions();
  const { data, isLoading } = useRead(getFestival, { params: { id: found.id } });
  const [typed, setTyped] = useState(hasEnded(found, nowMs) ? found.startDate!.slice(0, 4) : "");
  const [problem, setProblem] = useState<string>();
  const name = seriesNameOf(found.name);

  async function add() {
    const editions: FestivalBrief[] = data ? [data.festival, ...data.editions] : [found];
    const answer = readPastYear(typed, editions, nowMs);
    if ("problem" in answer) return setProblem(answer.problem);
    const { year, edition } = answer;
    const isSaved = await (edition
      ? setAttendance(edition, "went")
      : setPastEdition({ seriesId: found.seriesId, year, name }, true));
    if (!isSaved) return;
    onAdded();
    showToast(`Added ${name} ${year}`);
  }

  return (
    <>
      <FestivalRow
        festival={found}
        title={name}
        subtitle={placeText(found)}
        onPress={undefined}
        trailing={<Button variant="text" label="Change" onPress={onBack} />}
      />
      <View style={styles.inset}>
        <TextField
          autoFocus
          label="Which year did you go?"
          keyboardType="number-pad"
          onSubmitEditing={() => isLoading || add()}
          maxLength={4}
          value={typed}
          error={problem}
          onChangeText={(text) => {
            setTyped(text);
            setProblem(undefined);
          }}
        />
        <Button label="Add to my history" busy={isLoading} onPress={add} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inset: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
});
