import { router } from "expo-router";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { StyleSheet } from "react-native";
import { ListRow } from "../../ui/ListRow";
import { radius, space } from "../../ui/metrics";
import { useTheme } from "../../ui/use-theme";
import { type DiscoverView, discoverHref } from "../discover/filters/route-params";

interface FilterIdeaCardProps {
  view: DiscoverView;
  labels: string[];
  onOpen(): void;
}

export function FilterIdeaCard({ view, labels, onOpen }: FilterIdeaCardProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      icon={SlidersHorizontal}
      tone="accent"
      title={labels.join(" · ")}
      subtitle="Open in Discover"
      chevron
      onPress={() => {
        onOpen();
        router.navigate(discoverHref(view));
      }}
      style={[styles.card, { backgroundColor: colors.accentWash }]}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginVertical: space.sm, borderRadius: radius.card },
});
