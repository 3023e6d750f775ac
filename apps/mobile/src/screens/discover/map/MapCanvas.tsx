// Android and the web. On Android, react-native-maps would need Google's hosted maps.
import { EARTH_RADIUS_KM, type LatLng } from "@festival/shared/geo";
import { geoCircle, geoMercator, geoPath } from "d3-geo";
import { memo, useRef, useState } from "react";
import { Platform, View } from "react-native";
import Svg, { Circle, G, Text as Label, Path } from "react-native-svg";
import { useGestureKit } from "../../../ui/use-gesture-kit";
import { useTheme } from "../../../ui/use-theme";
import type { City } from "./cities";
import { MAP_COLORS } from "./map-colors";
import { clampSpan, MAP_HEIGHT, type MapCanvasProps, settled } from "./map-view";
import { type Outline, outlinesNear } from "./outlines";

const DEGREES_PER_RADIAN = 180 / Math.PI;
const MOST_LABELS = 7;
const LABEL_ROOM = { x: 76, y: 22 };
const LABEL_FONT = Platform.select({ web: "system-ui, sans-serif" });

// Land is projected once, one unit to a degree. Panning and zooming then only move it.
const flat = geoMercator().scale(DEGREES_PER_RADIAN).translate([0, 0]);

const Land = memo(({ outline, turn }: { outline: Outline; turn: number }) => {
  const corners = outline.corners.map(
    ([lng, lat]) => `${(lng + turn * 360).toFixed(2)} ${flat([0, lat])![1].toFixed(2)}`,
  );
  return <Path d={`M${corners.join("L")}Z`} />;
});

const projectionOf = ({ lat, lng }: LatLng, span: number, width: number) =>
  geoMercator()
    .rotate([-lng, 0])
    .center([0, lat])
    .scale((MAP_HEIGHT / span) * DEGREES_PER_RADIAN)
    .translate([width / 2, MAP_HEIGHT / 2]);

function spacedLabels(
  cities: readonly City[],
  place: (city: LatLng) => [number, number],
  width: number,
) {
  const labels: { name: string; x: number; y: number }[] = [];
  for (const city of cities) {
    const [x, y] = place(city);
    const isInView =
      x > LABEL_ROOM.x / 2 && x < width - LABEL_ROOM.x && y > LABEL_ROOM.y && y < MAP_HEIGHT;
    const isClear = labels.every(
      (other) => Math.abs(other.x - x) > LABEL_ROOM.x || Math.abs(other.y - y) > LABEL_ROOM.y,
    );
    if (isInView && isClear && labels.push({ name: city.name, x, y }) === MOST_LABELS) break;
  }
  return labels;
}

export default function MapCanvas({
  width,
  radiusKm,
  points,
  cities,
  onChange,
  ...resting
}: MapCanvasProps) {
  const { colors, scheme } = useTheme();
  const [moving, setMoving] = useState<typeof resting>();
  const { centre, span } = moving ?? resting;
  // Gestures can report several times between two renders.
  const latest = useRef(resting);
  if (!moving) latest.current = resting;
  const kit = useGestureKit();
  if (!kit) return null;
  const { Gesture, GestureDetector } = kit;

  function move(byX: number, byY: number, zoom = 1) {
    const now = latest.current;
    const [lng, lat] = projectionOf(now.centre, now.span, width).invert!([
      width / 2 + byX,
      MAP_HEIGHT / 2 + byY,
    ])!;
    latest.current = { centre: settled({ lat, lng }), span: clampSpan(now.span / zoom) };
    setMoving(latest.current);
  }
  function rest() {
    onChange(latest.current.centre, latest.current.span);
    setMoving(undefined);
  }
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(4)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => move(-changeX, -changeY))
        .onEnd(rest),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => move(0, 0, scaleChange))
        .onEnd(rest),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onStart(({ x, y }) => {
        move(x - width / 2, y - MAP_HEIGHT / 2);
        rest();
      }),
  );

  const projection = projectionOf(centre, span, width);
  const place = ({ lat, lng }: LatLng) => projection([lng, lat])!;
  const circle = geoCircle()
    .center([centre.lng, centre.lat])
    .radius((radiusKm / EARTH_RADIUS_KM) * DEGREES_PER_RADIAN);
  const zoom = MAP_HEIGHT / span;
  const shift = [width / 2 - centre.lng * zoom, MAP_HEIGHT / 2 - flat([0, centre.lat])![1] * zoom];
  const { land, border } = MAP_COLORS[scheme];

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Svg width={width} height={MAP_HEIGHT}>
          <G
            transform={`translate(${shift}) scale(${zoom})`}
            fill={land}
            stroke={border}
            strokeWidth={0.8 / zoom}
            strokeLinejoin="round"
          >
            {outlinesNear(centre, Math.max(width, MAP_HEIGHT) / zoom / 2).map((each) => (
              <Land key={`${each.outline.id} ${each.turn}`} {...each} />
            ))}
          </G>
          <Path
            d={geoPath(projection)(circle()) ?? ""}
            fill={colors.accent}
            fillOpacity={0.16}
            stroke={colors.accentText}
            strokeWidth={1.5}
          />
          {points.map((point) => {
            const [x, y] = place(point);
            const size = Math.min(3.5, 1.8 + Math.log10(point.count));
            return (
              <Circle
                key={`${point.lat} ${point.lng}`}
                cx={x}
                cy={y}
                r={size}
                fill={colors.text}
                opacity={0.85}
              />
            );
          })}
          {spacedLabels(cities, place, width).map(({ name, x, y }) => (
            <Label
              key={`${x} ${y}`}
              x={x}
              y={y - 8}
              fontSize={10}
              fontFamily={LABEL_FONT}
              textAnchor="middle"
              fill={colors.quiet}
            >
              {name}
            </Label>
          ))}
          <Circle
            cx={width / 2}
            cy={MAP_HEIGHT / 2}
            r={5}
            fill={colors.accent}
            stroke={colors.onAccent}
            strokeWidth={1.5}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}
