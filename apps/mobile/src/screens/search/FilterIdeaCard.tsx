import { listFestivals } from "@festival/shared/contract/discover";
import { SECTION_SIZE } from "@festival/shared/contract/search";
import { router } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { StyleSheet } from "react-native";
import { useIsReachable } from "../../api/use-api";
import { useRead } from "../../api/use-read";
import { ListRow } from "../../ui/ListRow";
import { radius, space } from "../../ui/metrics";
import { SkeletonRows } from "../../ui/Skeleton";
import { useTheme } from "../../ui/use-theme";
import { FestivalRow } from "../catalog/FestivalRow";
import { countText, joinFacts } from "../catalog/festival-text";
import { type DiscoverView, discoverHref } from "../discover/filters/route-params";

interface FilterIdeaCardProps {
  view: DiscoverView;
  labels: string[];
  /** Lists the first festivals that the filters find, for a text that names nothing. */
  hasPreview: boolean;
  onOpen(): void;
}

export function FilterIdeaCard({ view, labels, hasPreview, onOpen }: FilterIdeaCardProps) {
  const { colors } = useTheme();
  const isReachable = useIsReachable();
  const { data, isLoading } = useRead(
    listFestivals,
    { query: { ...view, limit: SECTION_SIZE } },
    { enabled: isReachable, keep: "never" },
  );
  const count = data && (data.total > 0 ? countText(data.total, "festival") : "None listed yet");
  const card = (
    <ListRow
      icon={SlidersHorizontal}
      tone="accent"
      title={labels.join(" · ")}
      subtitle={joinFacts([count, "Open in Discover"])}
      chevron
      onPress={() => {
        onOpen();
        router.navigate(discoverHref(view));
      }}
      style={[styles.card, { backgroundColor: colors.accentWash }]}
    />
  );
  if (!hasPreview) return card;
  return (
    <>
      {card}
      {isLoading && <SkeletonRows count={3} />}
      {data?.items.map((festival) => (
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
