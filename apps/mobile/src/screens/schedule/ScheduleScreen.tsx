import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useNow } from "../../api/use-now";
import { useFestival } from "../../offline/react/use-downloads";
import { useMyFestivals } from "../../offline/react/use-plans";
import { useIsAwaitingPlans } from "../../offline/react/use-sync-status";
import { Header } from "../../ui/Header";
import { Screen } from "../../ui/Screen";
import { GridSkeleton } from "../timeline/GridSkeleton";
import { FestivalChooser } from "./FestivalChooser";
import { FestivalSchedule } from "./FestivalSchedule";
import { NoSetsYet } from "./NoSetsYet";
import { festivalsToSchedule } from "./opening-festival";

export function ScheduleScreen() {
  const params = useLocalSearchParams<{ festival?: string; day?: string }>();
  const nowMs = useNow();
  const mine = festivalsToSchedule(useMyFestivals(), nowMs);
  const isAwaitingPlans = useIsAwaitingPlans();
  const [isChoosing, setChoosing] = useState(false);

  const linked = useFestival(params.festival ?? mine[0]?.festival.id);
  const festival =
    mine.find((each) => each.festival.id === params.festival)?.festival ??
    (params.festival ? linked.festival : undefined) ??
    mine[0]?.festival;

  return (
    <>
      {festival ? (
        <FestivalSchedule
          key={festival.id}
          festival={festival}
          lineup={linked.festival?.id === festival.id ? linked.lineup : null}
          chosenDay={params.day}
          onChooseDay={(day) => router.setParams({ festival: festival.id, day })}
          onChooseFestival={() => setChoosing(true)}
        />
      ) : (
        <Screen header={<Header title="My Schedule" />}>
          {isAwaitingPlans ? (
            <GridSkeleton />
          ) : (
            <NoSetsYet onOpenLineup={() => setChoosing(true)} />
          )}
        </Screen>
      )}
      <FestivalChooser
        open={isChoosing}
        onClose={() => setChoosing(false)}
        mine={mine}
        chosenId={festival?.id}
        onChoose={(id) => router.setParams({ festival: id, day: undefined })}
      />
    </>
  );
}
