import { type FestivalFilter, listFestivalPoints } from "@festival/shared/contract/discover";
import type { LatLng } from "@festival/shared/geo";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { lazy, Suspense, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useRead } from "../../../api/use-read";
import { IconButton } from "../../../ui/IconButton";
import { radius, space } from "../../../ui/metrics";
import { useTheme } from "../../../ui/use-theme";
import type { City } from "./cities";
import { MAP_COLORS } from "./map-colors";
import { clampSpan, MAP_HEIGHT, spanInKm, spanToFit } from "./map-view";

// It brings the outlines with it.
const MapCanvas = lazy(() => import("./MapCanvas"));

const CITIES_TO_TRY = 40;
const HALF_THE_WORLD_KM = 20_000;

interface RadiusMapProps {
  centre: LatLng;
  radiusKm: number;
  /** Which festivals to show as dots. */
  filter: FestivalFilter;
  citiesNear(centre: LatLng, radiusKm: number, most: number): City[];
  onMove(centre: LatLng): void;
}

/** Drag or tap to move the circle's centre. A new radius zooms to fit it. */
export function RadiusMap({ centre, radiusKm, filter, citiesNear, onMove }: RadiusMapProps) {
  const { colors, scheme } = useTheme();
  const [width, setWidth] = useState(0);
  const [zoomed, setZoomed] = useState<{ span: number; radiusKm: number }>();
  const span = zoomed?.radiusKm === radiusKm ? zoomed.span : spanToFit(radiusKm, centre);
  const zoomTo = (next: number) => setZoomed({ span: clampSpan(next), radiusKm });

  const { lat, lng } = centre;
  const toCorner = Math.hypot(width, MAP_HEIGHT) / MAP_HEIGHT / 2;
  const reachKm = Math.min(HALF_THE_WORLD_KM, Math.ceil(spanInKm(span, centre) * toCorner));
  const cities = useMemo(
    () => citiesNear({ lat, lng }, reachKm, CITIES_TO_TRY),
    [citiesNear, lat, lng, reachKm],
  );
  const points = useRead(
    listFestivalPoints,
    { query: { ...filter, lat, lng, radiusKm: reachKm } },
    { enabled: width > 0, keep: "never", keepPrevious: true },
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.frame,
        { backgroundColor: MAP_COLORS[scheme].sea, borderColor: colors.border },
      ]}
    >
      <View
        accessible
        role="img"
        aria-label="Map of festivals around the chosen point"
        style={StyleSheet.absoluteFill}
      >
        <Suspense>
          {width > 0 && (
            <MapCanvas
              {...{ width, centre, radiusKm, span, cities }}
              points={points.data?.items ?? []}
              onChange={(next, nextSpan) => {
                zoomTo(nextSpan);
                if (next.lat !== lat || next.lng !== lng) onMove(next);
              }}
            />
          )}
        </Suspense>
      </View>
      <View style={[styles.zoom, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <IconButton icon={Plus} size={18} label="Zoom in" onPress={() => zoomTo(span / 2)} />
        <IconButton icon={Minus} size={18} label="Zoom out" onPress={() => zoomTo(span * 2)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: MAP_HEIGHT, borderWidth: 1, borderRadius: radius.card, overflow: "hidden" },
  zoom: {
    position: "absolute",
    right: space.sm,
    bottom: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
