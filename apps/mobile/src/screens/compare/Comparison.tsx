import type { Festival } from "@festival/shared/contract/catalog";
import { festivalDayOf } from "@festival/shared/rules/festival-time";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useNow } from "../../api/use-now";
import type { FriendAtFestival } from "../../offline/downloads/friend-plans";
import type { Lineup } from "../../offline/downloads/lineup";
import { usePicks } from "../../offline/react/use-plans";
import { useAccount } from "../../session/use-account";
import { Chip, ChipRow } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { showToast } from "../../ui/toast";
import { DayChips } from "../timeline/DayChips";
import { openingDay, setsByDay } from "../timeline/days";
import { SetSheet } from "../timeline/SetSheet";
import { PeopleGrid } from "./PeopleGrid";
import { columnOf, friendsToCompare, MOST_COMPARED } from "./shared-sets";

interface ComparisonProps {
  festival: Festival;
  lineup: Lineup;
  friends: readonly FriendAtFestival[];
  linkedIds: readonly string[];
  linkedDay: string | undefined;
}

export function Comparison({ festival, lineup, friends, linkedIds, linkedDay }: ComparisonProps) {
  const me = useAccount();
  const nowMs = useNow();
  const mySets = usePicks(festival.id).map(({ set }) => set);
  const mySetIds = new Set(mySets.map(({ id }) => id));
  const idsOf = (people: readonly FriendAtFestival[]) => people.map(({ person }) => person.id);
  // Chosen once, so that adding a set does not swap the columns.
  const [firstIds] = useState(() => idsOf(friendsToCompare(friends, linkedIds, mySetIds)));
  const [chosenIds, setChosenIds] = useState(firstIds);
  const [chosenDay, setChosenDay] = useState(linkedDay);
  const [openSetId, setOpenSetId] = useState<string>();

  const compared = friendsToCompare(friends, chosenIds, mySetIds);
  const comparedIds = idsOf(compared);
  const schedules = [{ person: me, setIds: mySetIds }, ...compared].map(({ person, setIds }) => ({
    id: person.id,
    byDay: setsByDay(columnOf(person.id, setIds, lineup.setById).sets, festival),
  }));
  const days = [...new Set(schedules.flatMap(({ byDay }) => [...byDay.keys()]))].sort();
  const today = festivalDayOf(nowMs, festival);
  const day = days.find((each) => each === chosenDay) ?? openingDay(days, days, today);

  function toggle(id: string) {
    if (!comparedIds.includes(id)) {
      if (compared.length < MOST_COMPARED) setChosenIds([...comparedIds, id]);
      else showToast(`Compare with up to ${MOST_COMPARED} friends at a time`);
    } else if (compared.length > 1) setChosenIds(comparedIds.filter((other) => other !== id));
    else showToast("Choose another friend first");
  }

  // Chips start in the columns' order, and then stay where they are.
  const place = ({ person }: FriendAtFestival) =>
    firstIds.includes(person.id) ? firstIds.indexOf(person.id) : firstIds.length;
  return (
    <>
      <ChipRow>
        {[...friends]
          .sort((a, b) => place(a) - place(b))
          .map(({ person }) => (
            <Chip
              key={person.id}
              label={person.displayName}
              icon={comparedIds.includes(person.id) ? Check : Plus}
              selected={comparedIds.includes(person.id)}
              onPress={() => toggle(person.id)}
              style={styles.friend}
            />
          ))}
      </ChipRow>
      <DayChips days={days} day={day} onChange={setChosenDay} />
      {day ? (
        <PeopleGrid
          key={day}
          festival={festival}
          lineup={lineup}
          people={[me, ...compared.map(({ person }) => person)]}
          columns={schedules.map(({ id, byDay }) => ({ id, sets: byDay.get(day) ?? [] }))}
          mySets={mySets}
          isToday={day === today}
          nowMs={nowMs}
          onOpenSet={setOpenSetId}
        />
      ) : (
        <EmptyState
          title="No sets to compare"
          message="None of you has picked a set here yet."
          action={{
            label: "Open the lineup",
            onPress: () => router.push(`/festival/${festival.id}/lineup`),
          }}
        />
      )}
      <SetSheet
        festival={festival}
        lineup={lineup}
        setId={openSetId}
        onClose={() => setOpenSetId(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({ friend: { maxWidth: 190 } });
