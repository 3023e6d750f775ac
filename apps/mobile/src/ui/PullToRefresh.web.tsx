import { type TouchEvent, useRef, useState } from "react";
import { ActivityIndicator, type RefreshControlProps, StyleSheet, View } from "react-native";
import { useTheme } from "./use-theme";

const TRIGGER_HEIGHT = 52;
const RESISTANCE = 2;

/** react-native-web's RefreshControl draws nothing. The list arrives here as `children`. */
export function PullToRefresh({ refreshing, onRefresh, children }: RefreshControlProps) {
  const { colors } = useTheme();
  const startY = useRef<number>(null);
  // The finger can lift before its last move has rendered.
  const isFarEnough = useRef(false);
  const [pulled, setPulled] = useState(0);

  function begin({ currentTarget, target, touches }: TouchEvent) {
    // React also passes on touches from dialogs that a row has opened.
    const list = currentTarget.lastElementChild!;
    const isAtTop = list.contains(target as Node) && list.scrollTop <= 0;
    startY.current = isAtTop ? touches[0]!.clientY : null;
  }

  function move({ touches }: TouchEvent) {
    if (startY.current === null) return;
    const distance = (touches[0]!.clientY - startY.current) / RESISTANCE;
    isFarEnough.current = distance >= TRIGGER_HEIGHT;
    setPulled(Math.max(0, Math.min(distance, TRIGGER_HEIGHT)));
  }

  function end() {
    if (isFarEnough.current && !refreshing) onRefresh?.();
    isFarEnough.current = false;
    setPulled(0);
  }

  const height = refreshing ? TRIGGER_HEIGHT : pulled;
  return (
    <div
      style={COLUMN}
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={end}
    >
      <View style={[styles.gap, { height, opacity: height / TRIGGER_HEIGHT }]}>
        {height > 0 && <ActivityIndicator aria-label="Refreshing" color={colors.quiet} />}
      </View>
      {children}
    </div>
  );
}

const COLUMN = { display: "flex", flexDirection: "column", flex: 1, minHeight: 0 } as const;

const styles = StyleSheet.create({ gap: { justifyContent: "center", overflow: "hidden" } });
