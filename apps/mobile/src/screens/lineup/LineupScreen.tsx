import { useLocalSearchParams } from "expo-router";
import { useFestival } from "../../offline/react/use-downloads";
import { ErrorState } from "../../ui/ErrorState";
import { Header } from "../../ui/Header";
import { Screen } from "../../ui/Screen";
import { GridSkeleton } from "../timeline/GridSkeleton";
import { AnnouncedLineup } from "./AnnouncedLineup";
import { Timetable } from "./Timetable";

export function LineupScreen() {
  const { id, day, set } = useLocalSearchParams<{ id: string; day?: string; set?: string }>();
  const { festival, lineup, error, retry } = useFestival(id);

  if (festival && lineup && lineup.sets.length > 0) {
    return <Timetable key={`${id} ${day} ${set}`} {...{ festival, lineup }} link={{ day, set }} />;
  }
  return (
    <Screen header={<Header back title="Lineup" subtitle={festival?.name} />}>
      {festival && lineup ? (
        <AnnouncedLineup festival={festival} lineup={lineup} />
      ) : error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <GridSkeleton />
      )}
    </Screen>
  );
}
