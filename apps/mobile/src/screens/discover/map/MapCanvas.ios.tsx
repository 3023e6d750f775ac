import { distanceKm, type LatLng } from "@festival/shared/geo";
import { useAssets } from "expo-asset";
import { Fragment, memo, useEffect, useRef } from "react";
import MapView, { Circle, LocalTile, Polygon, type Region } from "react-native-maps";
import { useTheme } from "../../../ui/use-theme";
import { MAP_COLORS } from "./map-colors";
import {
  clampSpan,
  MAP_HEIGHT,
  type MapCanvasProps,
  settled,
  shrinkAt,
  spanInKm,
} from "./map-view";
import { type Outline, outlinesNear } from "./outlines";

// One plain tile serves every position and zoom. It replaces Apple's map, and land is drawn on it.
const SEA_TILES = [
  require("./data/sea-dark.generated.png"),
  require("./data/sea-light.generated.png"),
];
const TILE_PIXELS = 256;
const DOT_POINTS = 2.5;

const toCoordinate = ({ lat, lng }: LatLng) => ({ latitude: lat, longitude: lng });

const Land = memo(({ outline, scheme }: { outline: Outline; scheme: keyof typeof MAP_COLORS }) => (
  <Polygon
    coordinates={outline.corners.map(([lng, lat]) => toCoordinate({ lat, lng }))}
    fillColor={MAP_COLORS[scheme].land}
    strokeColor={MAP_COLORS[scheme].border}
    strokeWidth={0.8}
  />
));

export default function MapCanvas({
  width,
  centre,
  radiusKm,
  span,
  points,
  onChange,
}: MapCanvasProps) {
  const { colors, scheme } = useTheme();
  const [tiles] = useAssets(SEA_TILES);
  const map = useRef<MapView>(null);
  const { lat, lng } = centre;
  const spanOf = ({ longitudeDelta }: Region) => (longitudeDelta * MAP_HEIGHT) / width;
  const metresPerPoint = (spanInKm(span, centre) * 1000) / MAP_HEIGHT;

  useEffect(
    () => map.current?.animateToRegion(regionOf({ lat, lng }, span, width), 200),
    [lat, lng, span, width],
  );

  function settle(region: Region) {
    const rested = settled({ lat: region.latitude, lng: region.longitude });
    // Apple's map also reports the moves that we ask for, a little rounded.
    const hasMoved = distanceKm(rested, centre) * 1000 > metresPerPoint * 3;
    const hasZoomed = Math.abs(spanOf(region) / span - 1) > 0.2;
    if (hasMoved || hasZoomed) onChange(hasMoved ? rested : centre, clampSpan(spanOf(region)));
  }

  const tile = tiles?.[scheme === "dark" ? 0 : 1]?.localUri;
  if (!tile) return null;
  const outlines = new Set(
    outlinesNear(centre, (span * width) / MAP_HEIGHT).map(({ outline }) => outline),
  );
  // Overlays stack in the order they were added, so the circles are made again when land is.
  const layer = [...outlines].map(({ id }) => id).join();
  const dot = (at: LatLng, size: number, color: string) => ({
    center: toCoordinate(at),
    radius: size * metresPerPoint,
    fillColor: color,
    strokeColor: color,
  });

  return (
    <MapView
      key={scheme}
      ref={map}
      style={{ width, height: MAP_HEIGHT }}
      initialRegion={regionOf(centre, span, width)}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent: { coordinate } }) =>
        onChange(settled({ lat: coordinate.latitude, lng: coordinate.longitude }), span)
      }
    >
      <LocalTile pathTemplate={decodeURI(tile).replace("file://", "")} tileSize={TILE_PIXELS} />
      {[...outlines].map((outline) => (
        <Land key={outline.id} outline={outline} scheme={scheme} />
      ))}
      <Fragment key={layer}>
        <Circle
          center={toCoordinate(centre)}
          radius={radiusKm * 1000}
          fillColor={`${colors.accent}29`}
          strokeColor={colors.accentText}
          strokeWidth={1.5}
        />
        {points.map((point) => (
          <Circle key={`${point.lat} ${point.lng}`} {...dot(point, DOT_POINTS, colors.text)} />
        ))}
        <Circle {...dot(centre, DOT_POINTS * 2, colors.accent)} />
      </Fragment>
    </MapView>
  );
}

const regionOf = (centre: LatLng, span: number, width: number): Region => ({
  ...toCoordinate(centre),
  latitudeDelta: Math.min(span * shrinkAt(centre), 170),
  longitudeDelta: Math.min((span * width) / MAP_HEIGHT, 350),
});
