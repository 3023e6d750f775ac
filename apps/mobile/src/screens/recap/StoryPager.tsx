import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "../../ui/IconButton";
import { radius, space } from "../../ui/metrics";
import { useTheme } from "../../ui/use-theme";
import { StoryCard } from "./StoryCard";
import type { Story } from "./story";
import { useSwipe } from "./use-swipe";

interface StoryPagerProps {
  story: Story;
  position: number;
  onMove(position: number): void;
}

/** A swipe or a tap on either side of the card turns it, as do the arrows. */
export function StoryPager({ story, position, onMove }: StoryPagerProps) {
  const { colors } = useTheme();
  const { pages } = story;
  const turn = (step: number) => onMove(Math.min(Math.max(position + step, 0), pages.length - 1));
  const swipe = useSwipe(turn);
  const side = (step: number) => ({ onPress: () => swipe.wasSwiped() || turn(step) });
  const back = { disabled: position === 0, onPress: () => turn(-1) };
  const next = { disabled: position === pages.length - 1, onPress: () => turn(1) };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View aria-live="polite" {...swipe.handlers} style={styles.frame}>
        <StoryCard story={story} page={pages[position]!} />
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.row]}>
          <Pressable {...side(-1)} tabIndex={-1} style={styles.backSide} />
          <Pressable {...side(1)} tabIndex={-1} style={styles.nextSide} />
        </View>
      </View>
      <View style={[styles.row, styles.controls]}>
        <IconButton icon={ChevronLeft} label="Previous card" {...back} />
        <View
          accessible
          role="img"
          aria-label={`Card ${position + 1} of ${pages.length}`}
          style={[styles.row, styles.progress, pages.length <= 40 && styles.segmented]}
        >
          {pages.map(({ key }, at) => (
            <View
              key={key}
              style={[
                styles.segment,
                { backgroundColor: at <= position ? colors.accentText : colors.outline },
              ]}
            />
          ))}
        </View>
        <IconButton icon={ChevronRight} label="Next card" {...next} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  frame: { flexGrow: 1, borderRadius: radius.sheet, overflow: "hidden" },
  row: { flexDirection: "row" },
  backSide: { flex: 1 },
  nextSide: { flex: 2 },
  controls: { alignItems: "center" },
  progress: { flex: 1 },
  segmented: { gap: 2 },
  segment: { flex: 1, height: 3, borderRadius: 2 },
});
