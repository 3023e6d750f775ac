import { type FestivalCard, listFestivals } from "@festival/shared/contract/discover";
import { SECTION_SIZE } from "@festival/shared/contract/search";
import { useIsReachable } from "../../api/use-api";
import { useRead } from "../../api/use-read";
import { countText, numberText } from "../catalog/festival-text";
import { usualMonthsLabel } from "../discover/filters/active-filters";
import { monthOfYear } from "../discover/filters/months";
import type { DiscoverView } from "../discover/filters/route-params";
import { withGroup } from "../discover/filters/view-edits";

interface FilterPreview {
  /** The filters that find these festivals. */
  view: DiscoverView;
  festivals: FestivalCard[];
  summary: string | undefined;
  isLoading: boolean;
}

function useFirstFestivals(view: DiscoverView, enabled: boolean) {
  const query = { ...view, limit: SECTION_SIZE };
  return useRead(listFestivals, { query }, { enabled: useIsReachable() && enabled, keep: "never" });
}

/** What the filters find. If nothing has dates in a coming month yet, what is usually on in it. */
export function useFilterPreview(view: DiscoverView): FilterPreview {
  const dated = useFirstFestivals(view, true);
  const usualMonths = view.when ? [] : (view.months ?? []).map((month) => `${monthOfYear(month)}`);
  const usualView = withGroup(view, "dates", { usualMonths });
  const triesUsual = dated.data?.total === 0 && usualMonths.length > 0;
  const usual = useFirstFestivals(usualView, triesUsual);

  if (triesUsual && usual.data?.total) {
    const summary = `${numberText(usual.data.total)} usually in ${usualMonthsLabel(usualMonths)}`;
    return { view: usualView, festivals: usual.data.items, summary, isLoading: false };
  }
  const isLoading = dated.isLoading || usual.isLoading;
  const found = isLoading ? undefined : dated.data;
  const summary = found && (found.total > 0 ? countText(found.total, "festival") : "None listed");
  return { view, festivals: found?.items ?? [], summary, isLoading };
}
