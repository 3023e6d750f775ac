import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";
import { MOTIF_SIZE, motifOf } from "./motif-paths";

/** A name's drawing, in its parent's top right corner, fading towards the words. */
export const Motif = memo(({ name, hue, size }: { name: string; hue: string; size: number }) => {
  const id = `motif${useId().replace(/\W/g, "")}`;
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={size} height={size} viewBox={`0 0 ${MOTIF_SIZE} ${MOTIF_SIZE}`}>
        <Defs>
          <RadialGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            cx={MOTIF_SIZE}
            cy={0}
            r={MOTIF_SIZE * 0.95}
          >
            <Stop offset="0" stopColor={hue} stopOpacity={0.4} />
            <Stop offset="1" stopColor={hue} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path
          d={motifOf(name)}
          fill="none"
          stroke={`url(#${id})`}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  corner: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
});
