import { router } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { StyleSheet } from "react-native";
import { ListRow } from "../../ui/ListRow";
import { radius, space } from "../../ui/metrics";
import { SkeletonRows } from "../../ui/Skeleton";
import { useTheme } from "../../ui/use-theme";
import { FestivalRow } from "../catalog/FestivalRow";
import { joinFacts } from "../catalog/festival-text";
import { type DiscoverView, discoverHref } from "../discover/filters/route-params";
import { useFilterPreview } from "./use-filter-preview";

interface FilterIdeaCardProps {
  view: DiscoverView;
  labels: string[];
  /** Lists the first festivals that the filters find, for a text that names nothing. */
  hasPreview: boolean;
  onOpen(): void;
}

export function FilterIdeaCard({ view, labels, hasPreview, onOpen }: FilterIdeaCardProps) {
  const { colors } = useTheme();
  const { view: shownView, festivals, summary, isLoading } = useFilterPreview(view);
  const card = (
    <ListRow
      icon={SlidersHorizontal}
      tone="accent"
      title={labels.join(" · ")}
      subtitle={joinFacts([summary, "Open in Discover"])}
      chevron
      onPress={() => {
        onOpen();
        router.navigate(discoverHref(shownView));
      }}
      style={[styles.card, { backgroundColor: colors.accentWash }]}
    />
  );
  if (!hasPreview) return card;
  return (
    <>
      {card}
      {isLoading && <SkeletonRows count={3} />}
      {festivals.map((festival) => (
        <FestivalRow
          key={festival.id}
          festival={festival}
          onPress={() => {
            onOpen();
            router.push(`/festival/${festival.id}`);
          }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginVertical: space.sm, borderRadius: radius.card },
});
