import type { Festival, FestivalSet } from "@festival/shared/contract/catalog";
import { router } from "expo-router";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Lineup } from "../../offline/downloads/lineup";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { SearchField } from "../../ui/SearchField";
import { Tag } from "../../ui/Tag";
import { Span } from "../../ui/Text";
import { createLineupFinder } from "../lineup/find-in-lineup";
import { DayChips } from "../timeline/DayChips";
import { festivalDays, setsByDay } from "../timeline/days";
import { dayAndTimeText } from "../timeline/set-text";
import { RecordList } from "./RecordList";
import { SetEditSheet } from "./SetEditSheet";
import { StageSheet } from "./StageSheet";

export function SetList({ festival, lineup }: { festival: Festival; lineup: Lineup }) {
  const [editing, setEditing] = useState<FestivalSet | "set" | "stage">();
  const [chosenDay, setChosenDay] = useState<string>();
  const [typed, setTyped] = useState("");
  const byDay = useMemo(() => setsByDay(lineup.sets, festival), [lineup, festival]);
  const find = useMemo(() => createLineupFinder(lineup), [lineup]);
  const days = festivalDays(festival, byDay.keys());
  const day = days.find((each) => each === chosenDay) ?? days[0];
  const hasStages = lineup.stages.length > 0;
  const close = () => setEditing(undefined);

  const isFinding = typed.trim() !== "";
  const found = useMemo(() => {
    const sets = find(typed).flatMap(
      ({ set, stage }) => set ?? lineup.sets.filter(({ stageId }) => stageId === stage.id),
    );
    return [...new Set(sets)];
  }, [find, typed, lineup]);

  return (
    <>
      <View style={styles.field}>
        <SearchField label="Artist or stage" value={typed} onChangeText={setTyped} />
      </View>
      {!isFinding && <DayChips days={days} day={day} onChange={setChosenDay} />}
      <RecordList
        key={isFinding ? typed : day}
        rows={isFinding ? found : (byDay.get(day ?? "") ?? [])}
        renderRow={(set) => (
          <ListRow
            title={<Span struck={set.cancelled}>{set.billing}</Span>}
            subtitle={`${lineup.stageById.get(set.stageId)?.name} · ${dayAndTimeText(set, festival)}`}
            detail={set.cancelled && <Tag label="Cancelled" variant="danger" />}
            onPress={() => setEditing(set)}
          />
        )}
        empty={
          isFinding
            ? { title: "No set matches", message: "Try another spelling, or a stage." }
            : {
                title: "No sets",
                message: `Import a timetable, or add ${hasStages ? "sets" : "stages and sets"} one by one.`,
                action: {
                  label: "Import a timetable",
                  onPress: () =>
                    router.push(`/editor/import?kind=timetable&festival=${festival.id}`),
                },
              }
        }
        addLabel={hasStages ? "Add set" : "Add stage"}
        onAdd={() => setEditing(hasStages ? "set" : "stage")}
      />
      {editing === "stage" && (
        <StageSheet festivalId={festival.id} stageCount={0} onClosed={close} />
      )}
      {editing && editing !== "stage" && (
        <SetEditSheet
          festival={festival}
          stages={lineup.stages}
          set={editing === "set" ? undefined : editing}
          day={day}
          onClosed={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
