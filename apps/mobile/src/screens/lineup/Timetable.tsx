import type { Festival } from "@festival/shared/contract/catalog";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import type { Lineup } from "../../offline/downloads/lineup";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { Header } from "../../ui/Header";
import { IconButton } from "../../ui/IconButton";
import { Screen } from "../../ui/Screen";
import { DayChips } from "../timeline/DayChips";
import { FriendPicksAge } from "../timeline/FriendPicksAge";
import { SetSheet } from "../timeline/SetSheet";
import { LineupFinder } from "./LineupFinder";
import { PickSummary } from "./PickSummary";
import { StageGrid } from "./StageGrid";
import { type TimetableLink, useTimetableView } from "./use-timetable-view";

interface TimetableProps {
  festival: Festival;
  lineup: Lineup;
  link: TimetableLink;
}

export function Timetable({ festival, lineup, link }: TimetableProps) {
  const view = useTimetableView(festival, lineup, link);
  const [isFinding, setFinding] = useState(false);
  const [openSetId, setOpenSetId] = useState<string>();

  const actions = (
    <>
      {view.isOnToday && <Button variant="text" label="Now" onPress={view.showNow} />}
      <IconButton icon={Search} label="Find an artist or stage" onPress={() => setFinding(true)} />
    </>
  );
  return (
    <Screen header={<Header back title="Lineup" subtitle={festival.name} actions={actions} />}>
      {festival.cancelled && <Banner strip tone="danger" message="This festival is cancelled" />}
      <DayChips days={view.days} day={view.day} onChange={view.showDay} />
      <StageGrid
        key={view.day}
        festival={festival}
        lineup={lineup}
        sets={view.sets}
        focus={view.focus}
        onOpenSet={setOpenSetId}
        onStageInView={view.noteStageInView}
      />
      <FriendPicksAge festivalId={festival.id} />
      <PickSummary festivalId={festival.id} day={view.day} />
      <LineupFinder
        open={isFinding}
        onClose={() => setFinding(false)}
        festival={festival}
        lineup={lineup}
        onChooseSet={view.showSet}
        onChooseStage={view.showStage}
      />
      <SetSheet
        festival={festival}
        lineup={lineup}
        setId={openSetId}
        onClose={() => setOpenSetId(undefined)}
      />
    </Screen>
  );
}
