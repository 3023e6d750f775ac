import type { Festival } from "@festival/shared/contract/catalog";
import { router, useLocalSearchParams } from "expo-router";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import FileUp from "lucide-react-native/icons/file-up";
import { useState } from "react";
import { StyleSheet } from "react-native";
import type { Lineup } from "../../offline/downloads/lineup";
import { useFestival } from "../../offline/react/use-downloads";
import { ActionSheet } from "../../ui/ActionSheet";
import { Button } from "../../ui/Button";
import { ErrorState } from "../../ui/ErrorState";
import { Header } from "../../ui/Header";
import { IconButton } from "../../ui/IconButton";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { SkeletonRows } from "../../ui/Skeleton";
import { datesText } from "../catalog/festival-text";
import { BookingList } from "./BookingList";
import { FestivalSheet } from "./FestivalSheet";
import { SetList } from "./SetList";
import { StageList } from "./StageList";

const LISTS = { Sets: SetList, Stages: StageList, Lineup: BookingList };
type Tab = keyof typeof LISTS;
const TABS = (Object.keys(LISTS) as Tab[]).map((value) => ({ value, label: value }));

export function FestivalEditorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { festival, lineup, error, retry } = useFestival(id);
  if (festival && lineup) return <FestivalEditor festival={festival} lineup={lineup} />;
  return (
    <Screen header={<Header back title="Edit festival" />}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonRows />}
    </Screen>
  );
}

function FestivalEditor({ festival, lineup }: { festival: Festival; lineup: Lineup }) {
  const [tab, setTab] = useState<Tab>("Sets");
  const [sheet, setSheet] = useState<"menu" | "details" | "edition">();
  const close = () => setSheet(undefined);
  const List = LISTS[tab];

  const actions = (
    <>
      <Button variant="text" label="Details" onPress={() => setSheet("details")} />
      <IconButton icon={Ellipsis} label="More" onPress={() => setSheet("menu")} />
    </>
  );
  const subtitle = datesText(festival, { long: true });
  return (
    <Screen header={<Header back title={festival.name} subtitle={subtitle} actions={actions} />}>
      <Segmented
        role="tab"
        label="What to edit"
        options={TABS}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <List festival={festival} lineup={lineup} />
      <ActionSheet
        open={sheet === "menu"}
        onClose={close}
        title={festival.name}
        actions={[
          {
            label: "Import set times",
            icon: FileUp,
            onPress: () => router.push(`/editor/import?kind=timetable&festival=${festival.id}`),
          },
          { label: "Add another edition", icon: CalendarPlus, onPress: () => setSheet("edition") },
          {
            label: "View as a visitor",
            icon: Eye,
            onPress: () => router.push(`/festival/${festival.id}`),
          },
        ]}
      />
      {sheet === "details" && <FestivalSheet festival={festival} onClosed={close} />}
      {sheet === "edition" && <FestivalSheet follows={festival} onClosed={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: space.lg, marginBottom: space.sm } });
