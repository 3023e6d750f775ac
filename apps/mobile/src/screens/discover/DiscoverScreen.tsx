import ListFilter from "lucide-react-native/icons/list-filter";
import { useMemo, useState } from "react";
import { useIsReachable } from "../../api/use-api";
import { useNow } from "../../api/use-now";
import { useAccount } from "../../session/use-account";
import { Chip } from "../../ui/Chip";
import { Header } from "../../ui/Header";
import { Screen } from "../../ui/Screen";
import { activeFilters } from "./filters/active-filters";
import { FilterBar } from "./filters/FilterBar";
import { FilterSheet } from "./filters/FilterSheet";
import { FestivalList } from "./list/FestivalList";
import { SortSheets } from "./list/SortSheets";
import { useFestivalList } from "./list/use-festival-list";
import { MyFestivals } from "./shelves/MyFestivals";
import { OfflineShelf } from "./shelves/OfflineShelf";
import { Shelves } from "./shelves/Shelves";
import { useDiscoverView } from "./use-discover-view";
import { useHomeCity } from "./use-home-city";

export function DiscoverScreen() {
  const nowMs = useNow();
  const isReachable = useIsReachable();
  const { view, viewKey, setView, isReady } = useDiscoverView();
  const [home, setHome] = useHomeCity();
  const [sheet, setSheet] = useState<"filters" | "sort">();
  const isByDistance = view.sort === "nearest";
  const { list, isRefreshing, refresh } = useFestivalList(
    view,
    home,
    isReady && !(isByDistance && !home),
  );
  const { genres } = useAccount();

  const { lat, lng } = (isByDistance && home) || view;
  const origin = useMemo(
    () => (lat === undefined || lng === undefined ? undefined : { lat, lng }),
    [lat, lng],
  );
  const filterCount = activeFilters(view, nowMs).length;
  const isHome = isReady && filterCount === 0 && !view.sort;
  const shared = { view, home, onChange: setView, onClose: () => setSheet(undefined) };
  const filtersButton = (
    <Chip
      icon={ListFilter}
      label={filterCount > 0 ? `Filters · ${filterCount}` : "Filters"}
      accented={filterCount > 0}
      onPress={() => setSheet("filters")}
    />
  );

  return (
    <Screen header={<Header title="Discover" actions={filtersButton} />}>
      <FilterBar view={view} home={home} nowMs={nowMs} onChange={setView} />
      <FestivalList
        key={viewKey}
        list={list}
        view={view}
        nowMs={nowMs}
        origin={origin}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
        onChange={setView}
        onSort={() => setSheet("sort")}
        header={
          <>
            {isHome && <MyFestivals nowMs={nowMs} />}
            {!isReachable && <OfflineShelf loadedAtMs={list.dataUpdatedAt} nowMs={nowMs} />}
            {isHome && <Shelves key={String(genres)} onChange={setView} />}
          </>
        }
      />
      <FilterSheet {...shared} open={sheet === "filters"} nowMs={nowMs} />
      <SortSheets {...shared} open={sheet === "sort"} onHome={setHome} />
    </Screen>
  );
}
