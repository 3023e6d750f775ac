import type { Festival } from "@festival/shared/contract/catalog";
import { listFestivals } from "@festival/shared/contract/discover";
import { type Href, router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Compass from "lucide-react-native/icons/compass";
import { StyleSheet } from "react-native";
import { useRead } from "../../api/use-read";
import type { MyFestival } from "../../offline/plans/selectors";
import { useDownloads } from "../../offline/react/use-downloads";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";
import { Sheet } from "../../ui/Sheet";
import { SkeletonRows } from "../../ui/Skeleton";
import { FestivalRow } from "../catalog/FestivalRow";

const SUGGESTIONS = 5;

interface FestivalChooserProps {
  open: boolean;
  onClose(): void;
  mine: readonly MyFestival[];
  chosenId: string | undefined;
  onChoose(festivalId: string): void;
}

/** My festivals, and other lineups to start a schedule from. */
export function FestivalChooser({ open, onClose, mine, chosenId, onChoose }: FestivalChooserProps) {
  const withSetTimes = useRead(
    listFestivals,
    { query: { state: ["timetable"], limit: SUGGESTIONS } },
    { enabled: open && mine.length === 0 },
  );
  const others = new Map<string, Festival>();
  for (const { festival } of useDownloads()) others.set(festival.id, festival);
  if (mine.length === 0)
    for (const each of withSetTimes.data?.items ?? []) others.set(each.id, each);
  for (const { festival } of mine) others.delete(festival.id);

  function leaveFor(href: Href) {
    onClose();
    router.navigate(href);
  }

  return (
    <Sheet open={open} onClose={onClose} title="Choose a festival" flush>
      {mine.map(({ festival }) => (
        <FestivalRow
          key={festival.id}
          festival={festival}
          selected={festival.id === chosenId}
          {...(festival.id === chosenId && { detail: <Icon icon={Check} tone="accent" /> })}
          onPress={() => {
            onClose();
            onChoose(festival.id);
          }}
        />
      ))}
      {others.size > 0 && <SectionHeading quiet title="Open a lineup" style={styles.heading} />}
      {[...others.values()].map((festival) => (
        <FestivalRow
          key={festival.id}
          festival={festival}
          onPress={() => leaveFor(`/festival/${festival.id}/lineup`)}
        />
      ))}
      {withSetTimes.isLoading && <SkeletonRows count={3} />}
      <ListRow icon={Compass} title="Find a festival" chevron onPress={() => leaveFor("/")} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
