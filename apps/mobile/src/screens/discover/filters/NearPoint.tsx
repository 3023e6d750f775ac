import type { LatLng } from "@festival/shared/geo";
import Slider from "@react-native-community/slider";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../ui/Button";
import { ErrorState } from "../../../ui/ErrorState";
import { radius, space, TARGET_SIZE } from "../../../ui/metrics";
import { Skeleton } from "../../../ui/Skeleton";
import { Text } from "../../../ui/Text";
import { useTheme } from "../../../ui/use-theme";
import { CityPicker } from "../map/CityPicker";
import { MAP_HEIGHT } from "../map/map-view";
import { RadiusMap } from "../map/RadiusMap";
import { useCities } from "../map/use-cities";
import { circleLabel } from "./active-filters";
import { circleAround, type FilterPartProps, filterOf, withGroup } from "./view-edits";

const RADII_KM = [10, 25, 50, 100, 150, 250, 400, 600, 1000, 1500, 2500];

export function NearPoint({ view, onChange }: FilterPartProps) {
  const { colors } = useTheme();
  const { data: cities, error, refetch } = useCities();
  const [isPickingCity, setPickingCity] = useState(false);
  const { lat, lng, radiusKm, place } = view;
  const moveTo = (centre: LatLng & { name?: string }, km = radiusKm) =>
    onChange(withGroup(view, "location", circleAround(centre, km)));

  useEffect(() => {
    if (cities && !radiusKm)
      moveTo(cities.cityOfTimezone(Intl.DateTimeFormat().resolvedOptions().timeZone));
  });

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!cities || lat === undefined || lng === undefined || !radiusKm) {
    return <Skeleton height={MAP_HEIGHT} style={styles.waiting} />;
  }
  return (
    <View style={styles.parts}>
      {isPickingCity ? (
        <CityPicker
          onPick={(city) => {
            moveTo(city);
            setPickingCity(false);
          }}
        />
      ) : (
        <RadiusMap
          centre={{ lat, lng }}
          radiusKm={radiusKm}
          filter={filterOf(withGroup(view, "location"))}
          citiesNear={cities.citiesNear}
          onMove={(centre) =>
            moveTo(cities.citiesNear(centre, Math.min(radiusKm / 8, 25), 1)[0] ?? centre)
          }
        />
      )}
      <View style={styles.line}>
        <Text aria-live="polite" style={styles.words}>
          {circleLabel(view)}
        </Text>
        <Button
          variant="text"
          label={isPickingCity ? "Show map" : "Pick a city"}
          onPress={() => setPickingCity(!isPickingCity)}
        />
      </View>
      <Slider
        aria-label="Radius"
        aria-valuenow={radiusKm}
        aria-valuemin={RADII_KM[0]}
        aria-valuemax={RADII_KM.at(-1)}
        aria-valuetext={`${radiusKm} km`}
        step={1}
        maximumValue={RADII_KM.length - 1}
        value={Math.max(
          0,
          RADII_KM.findLastIndex((km) => km <= radiusKm),
        )}
        onValueChange={(step) => moveTo({ lat, lng, name: place }, RADII_KM[step])}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { borderRadius: radius.card },
  parts: { gap: space.xs },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
  slider: { height: TARGET_SIZE, marginTop: -space.md },
});
