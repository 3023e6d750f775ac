import type { FestivalCounts } from "@festival/shared/contract/discover";
import SearchX from "lucide-react-native/icons/search-x";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../ui/Button";
import { EmptyState } from "../../../ui/EmptyState";
import { space } from "../../../ui/metrics";
import { numberText } from "../../catalog/festival-text";
import { waysOut } from "../filters/active-filters";
import type { DiscoverView } from "../filters/route-params";
import { hasFilters, withoutFilters } from "../filters/view-edits";
import { filteredMonths, undatedOffer } from "./list-rows";
import { UndatedRow } from "./UndatedRow";

const MOST_WAYS_OUT = 2;

interface NoMatchesProps {
  view: DiscoverView;
  counts: FestivalCounts;
  nowMs: number;
  onChange(view: DiscoverView): void;
}

export function NoMatches({ view, counts, nowMs, onChange }: NoMatchesProps) {
  // A way that leaves no filter is the main button over again.
  const ways = waysOut(view, counts, nowMs)
    .filter((way) => hasFilters(way.view))
    .slice(0, MOST_WAYS_OUT);
  const undated = undatedOffer(filteredMonths(view, nowMs), counts.usualMonths);
  return (
    <View>
      {hasFilters(view) ? (
        <EmptyState
          icon={SearchX}
          title="No festivals match"
          message={
            ways.length > 0 ? "Start again, or let one filter go." : "Try other filters, or none."
          }
          action={{ label: "Clear filters", onPress: () => onChange(withoutFilters(view)) }}
        />
      ) : (
        <EmptyState
          icon={SearchX}
          title="No coming festivals yet"
          message="They appear here as soon as they are added."
        />
      )}
      <View style={styles.ways}>
        {ways.map((way) => (
          <Button
            key={way.label}
            variant="secondary"
            label={`${way.label}: ${numberText(way.total)}`}
            onPress={() => onChange(way.view)}
          />
        ))}
      </View>
      {undated && <UndatedRow alone offer={undated} view={view} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.sm, marginHorizontal: space.lg, marginBottom: space.sm },
});
