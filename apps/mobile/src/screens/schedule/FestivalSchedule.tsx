import type { Festival } from "@festival/shared/contract/catalog";
import { festivalDayOf } from "@festival/shared/rules/festival-time";
import { formatDate } from "@festival/shared/time/format";
import { router } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../api/use-now";
import type { Lineup } from "../../offline/downloads/lineup";
import { usePicks } from "../../offline/react/use-plans";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { Header } from "../../ui/Header";
import { IconButton } from "../../ui/IconButton";
import { Screen } from "../../ui/Screen";
import { DayChips } from "../timeline/DayChips";
import { festivalDays, openingDay, setsByDay } from "../timeline/days";
import { FriendPicksAge } from "../timeline/FriendPicksAge";
import { SetSheet } from "../timeline/SetSheet";
import { AwaitingSetTimes } from "./AwaitingSetTimes";
import { DayTimeline } from "./DayTimeline";
import { FestivalBanner } from "./FestivalBanner";
import { NoSetsYet } from "./NoSetsYet";

interface FestivalScheduleProps {
  festival: Festival;
  /** The timeline needs none; it only names the artists of a set. */
  lineup: Lineup | null;
  chosenDay: string | undefined;
  onChooseDay(day: string | undefined): void;
  onChooseFestival(): void;
}

export function FestivalSchedule(props: FestivalScheduleProps) {
  const { festival, lineup, chosenDay, onChooseDay, onChooseFestival } = props;
  const nowMs = useNow();
  const picks = usePicks(festival.id);
  const [openSetId, setOpenSetId] = useState<string>();
  const byDay = useMemo(
    () =>
      setsByDay(
        picks.map(({ set }) => set),
        festival,
      ),
    [picks, festival],
  );
  const isAwaitingTimes = festival.state !== "timetable" && picks.length === 0;
  const days = isAwaitingTimes ? [] : festivalDays(festival, byDay.keys());
  const today = festivalDayOf(nowMs, festival);
  const day = days.find((each) => each === chosenDay) ?? openingDay(days, [...byDay.keys()], today);
  const sets = day ? byDay.get(day) : undefined;

  // The tab stays open for days, and yesterday's choice must not hide today.
  const lastToday = useRef(today);
  useEffect(() => {
    if (lastToday.current !== today && chosenDay) onChooseDay(undefined);
    lastToday.current = today;
  }, [today]);

  const open = (screen: "lineup" | "compare") =>
    router.push(`/festival/${festival.id}/${screen}${day ? `?day=${day}` : ""}`);
  const actions = (
    <>
      {sets && (
        <IconButton
          icon={CalendarPlus}
          label="Lineup"
          tone="accent"
          onPress={() => open("lineup")}
        />
      )}
      <Button variant="text" label="Compare" onPress={() => open("compare")} />
    </>
  );

  return (
    <Screen header={<Header title="My Schedule" actions={!isAwaitingTimes && actions} />}>
      <DayChips days={days} day={day} onChange={onChooseDay}>
        <Chip
          label={festival.name}
          aria-label={`${festival.name}, choose another festival`}
          trailingIcon={ChevronDown}
          onPress={onChooseFestival}
          style={days.length > 0 && styles.festival}
        />
      </DayChips>
      <FestivalBanner festival={festival} hasPicks={picks.length > 0} nowMs={nowMs} />
      {sets ? (
        <DayTimeline
          key={day}
          festival={festival}
          picks={picks}
          sets={sets}
          isToday={day === today}
          nowMs={nowMs}
          onOpenSet={setOpenSetId}
        />
      ) : isAwaitingTimes ? (
        !festival.cancelled && <AwaitingSetTimes festival={festival} nowMs={nowMs} />
      ) : (
        <NoSetsYet
          message={
            day && picks.length > 0
              ? `You have picked nothing for ${formatDate(day, "EEEE")}.`
              : undefined
          }
          onOpenLineup={() => open("lineup")}
        />
      )}
      <FriendPicksAge festivalId={festival.id} />
      <SetSheet
        festival={festival}
        lineup={lineup}
        setId={openSetId}
        onClose={() => setOpenSetId(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  festival: { maxWidth: 170 },
});
