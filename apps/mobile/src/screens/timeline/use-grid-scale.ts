import { useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, space, TARGET_SIZE } from "../../ui/metrics";
import type { GridScale } from "./grid-layout";

/** The gap that a block leaves to its neighbours. */
export const BLOCK_GAP = 3;
const LANE_WIDTH = 124;
const GUTTER_WIDTH = 52;

/** The grid grows with the user's text size, as far as `Text` does. */
export const useTextScale = (): number => Math.min(2, Math.max(1, useWindowDimensions().fontScale));

/** Known before layout, so that the grid is drawn whole in its first frame. */
export function useGridRoom(): { gutterWidth: number; roomWidth: number; roomHeight: number } {
  const { width, height } = useWindowDimensions();
  const gutterWidth = space.md + (GUTTER_WIDTH - space.md) * useTextScale();
  const roomWidth = Math.min(width, COLUMN_WIDTH) - gutterWidth - space.sm;
  return { gutterWidth, roomWidth, roomHeight: height };
}

export function useGridScale(pointsPerMinute: number, laneWidth = LANE_WIDTH): GridScale {
  const { roomWidth } = useGridRoom();
  const textScale = useTextScale();
  return useMemo(
    () => ({
      roomWidth,
      laneWidth: laneWidth * textScale,
      widestBlock: roomWidth,
      shortestBlock: (TARGET_SIZE + BLOCK_GAP) * textScale,
      pointsPerMinute: pointsPerMinute * textScale,
    }),
    [roomWidth, textScale, pointsPerMinute, laneWidth],
  );
}
