import { useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback, useEffect, useMemo, useState } from "react";
import { z } from "zod";
import { useApi } from "../../api/use-api";
import {
  type DiscoverView,
  paramsFromView,
  type RouteParams,
  viewFromParams,
} from "./filters/route-params";
import { withoutPassedDates } from "./filters/view-edits";
import { useRemembered } from "./use-remembered";

const paramsSchema = z.record(z.string(), z.string());

/** The filters and sort in the route. Opened with none, Discover takes up the last ones used. */
export function useDiscoverView() {
  const api = useApi();
  const navigation = useNavigation();
  const inRoute = JSON.stringify(
    paramsFromView(viewFromParams(useLocalSearchParams() as RouteParams)),
  );
  const view = useMemo(() => viewFromParams(JSON.parse(inRoute)), [inRoute]);
  const setView = useCallback(
    (next: DiscoverView) => navigation.setParams(paramsFromView(next) as never),
    [navigation],
  );

  const [lastUsed, remember] = useRemembered("discover-filters", paramsSchema);
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    if (isReady || lastUsed === undefined) return;
    if (lastUsed && inRoute === "{}")
      setView(withoutPassedDates(viewFromParams(lastUsed), api.now()));
    setReady(true);
  }, [isReady, lastUsed, inRoute, setView, api]);
  useEffect(() => {
    if (isReady) remember(JSON.parse(inRoute));
  }, [isReady, inRoute, remember]);

  return { view, viewKey: inRoute, setView, isReady };
}
