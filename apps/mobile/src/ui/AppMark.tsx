import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { appMarkDrawing } from "./app-mark-drawing";
import type { Accent } from "./theme";
import { useTheme } from "./use-theme";

export function AppMark({ accent, size }: { accent: Accent; size: number }) {
  const { colors } = useTheme();
  const { ground, blocks } = appMarkDrawing(accent);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-1 -1 102 102">
        <Rect width={100} height={100} rx={23} fill={ground} stroke={colors.outline} />
        {blocks.map((block) => (
          <Rect key={`${block.x} ${block.y}`} {...block} />
        ))}
      </Svg>
    </View>
  );
}
