import type { PlannedSet } from "@festival/shared/contract/feed";
import type { FestivalClock } from "@festival/shared/rules/festival-time";
import { formatDate } from "@festival/shared/time/format";
import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../../ui/Icon";
import { radius, space } from "../../../ui/metrics";
import { Text } from "../../../ui/Text";
import { useTheme } from "../../../ui/use-theme";
import { countText } from "../../catalog/festival-text";
import { type TimelineDay, timelineDays } from "./mini-timeline";

const MOST_DAYS = 4;
const ROW_HEIGHT = 16;

/** A narrower block has no room for its icon. */
const LEAST_LENGTH_FOR_ICON = 0.04;

/** A drawing only: the sentence beside it says the same. */
export function MiniTimeline({ sets, clock }: { sets: PlannedSet[]; clock: FestivalClock }) {
  const { colors } = useTheme();
  const days = timelineDays(sets, clock);
  return (
    <View aria-hidden style={styles.days}>
      {days.slice(0, MOST_DAYS).map(({ day, blocks }) => (
        <View key={day} style={styles.day}>
          <Text variant="micro" tone="quiet" maxFontSizeMultiplier={1.1} style={styles.weekday}>
            {formatDate(day, "EEE")}
          </Text>
          <View style={[styles.track, { backgroundColor: colors.raised }]}>
            {blocks.map((block) => (
              <Block key={block.set.id} {...block} />
            ))}
          </View>
        </View>
      ))}
      {days.length > MOST_DAYS && (
        <Text variant="micro" tone="quiet">
          and {countText(days.length - MOST_DAYS, "more day")}
        </Text>
      )}
    </View>
  );
}

/** A set that I picked too has a tick, and one that clashes with mine is faint. */
function Block({ set, start, length }: TimelineDay["blocks"][number]) {
  const { fill, onFill } = useTheme().tint(set.colorHex);
  return (
    <View style={[styles.slot, { left: `${start * 100}%`, width: `${length * 100}%` }]}>
      <View style={[styles.block, { backgroundColor: fill }, set.fit === "clash" && styles.faint]}>
        {set.fit === "match" && length >= LEAST_LENGTH_FOR_ICON && (
          <Icon icon={Check} size={11} color={onFill} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  days: { gap: 6 },
  day: { flexDirection: "row", alignItems: "center", gap: space.xs },
  weekday: { width: 32 },
  track: { flex: 1, height: ROW_HEIGHT, borderRadius: radius.tag },
  slot: { position: "absolute", height: ROW_HEIGHT, minWidth: 5, paddingHorizontal: 0.5 },
  block: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 5,
  },
  faint: { opacity: 0.28 },
});
