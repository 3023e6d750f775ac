import type { Ref } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { COLUMN_WIDTH, space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import type { Story, StoryPage } from "./story";

const MOST_BARS = 24;
const RING_SIZES = [130, 230, 330];

const SIDE_MARGINS = 2 * (space.lg + space.xl);
const LETTER_WIDTH_EM = 0.68;

/** As large as lets the longest word fit on a line, and the whole on about three. */
function headlineSize(headline: string, windowWidth: number): number {
  const letters = Math.max(
    headline.length / 2.5,
    ...headline.split(/\s/).map((word) => word.length),
  );
  const fitting = (Math.min(windowWidth, COLUMN_WIDTH) - SIDE_MARGINS) / letters / LETTER_WIDTH_EM;
  return Math.round(Math.min(Math.max(fitting, 22), 64));
}

interface StoryCardProps {
  story: Story;
  page: StoryPage;
  ref?: Ref<View>;
}

/** Plain views only, so that it is captured alike on a phone and in a browser. */
export function StoryCard({ story, page, ref }: StoryCardProps) {
  const { fill, onFill: ink } = useTheme().tint(page.hue);
  const { note, companions } = page.personal ?? {};
  const fontSize = headlineSize(page.headline, useWindowDimensions().width);
  const position = story.bars.findIndex(({ setId }) => setId === page.key);
  const firstBar = position < 0 ? 0 : position - (position % MOST_BARS);
  return (
    <View ref={ref} collapsable={false} style={[styles.card, { backgroundColor: fill }]}>
      {RING_SIZES.map((size) => (
        <View
          key={size}
          style={[
            styles.ring,
            { borderColor: ink, width: size, height: size, top: -size / 2, right: -size / 2 },
          ]}
        />
      ))}
      <View style={styles.words}>
        <Text variant="label" color={ink} style={styles.kicker}>
          {page.kicker}
        </Text>
        <Text
          variant="heading"
          color={ink}
          maxFontSizeMultiplier={1.2}
          style={[styles.headline, { fontSize, lineHeight: fontSize * 1.12 }]}
        >
          {page.headline}
        </Text>
        {page.bill && <Bill names={page.bill} ink={ink} />}
        {page.detail ? (
          <Text variant="rowTitle" color={ink}>
            {page.detail}
          </Text>
        ) : null}
        {page.chart && page.chart.length > 1 && <Chart rows={page.chart} ink={ink} />}
        {note ? <Text color={ink} style={styles.note}>{`“${note}”`}</Text> : null}
        {companions ? <Text color={ink}>{companions}</Text> : null}
      </View>
      <View style={styles.bars}>
        {story.bars.slice(firstBar, firstBar + MOST_BARS).map(({ setId, height }) => (
          <View
            key={setId}
            style={[
              styles.bar,
              { backgroundColor: ink, height: `${Math.max(height, 0.15) * 100}%` },
              position >= 0 && setId !== page.key && styles.faint,
            ]}
          />
        ))}
      </View>
      <Text variant="caption" bold color={ink}>
        {story.title}
      </Text>
    </View>
  );
}

const HEADLINERS = 3;

function Bill({ names, ink }: { names: string[]; ink: string }) {
  return (
    <>
      <Text color={ink} maxFontSizeMultiplier={1.4} style={styles.headliners}>
        {names.slice(0, HEADLINERS).join("\n")}
      </Text>
      {names.length > HEADLINERS && (
        <Text variant="rowTitle" color={ink}>
          {names.slice(HEADLINERS).join(" · ")}
        </Text>
      )}
    </>
  );
}

function Chart({ rows, ink }: { rows: NonNullable<StoryPage["chart"]>; ink: string }) {
  return (
    <View style={styles.chart}>
      {rows.map(({ label, value, share }, position) => (
        <View key={label} style={styles.measure}>
          <Text variant="label" color={ink}>
            {label} · {value}
          </Text>
          <View
            style={[
              styles.length,
              { width: `${share * 100}%`, backgroundColor: ink },
              position > 0 && styles.faint,
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 400, padding: space.xl, gap: space.md, overflow: "hidden" },
  ring: { position: "absolute", borderWidth: 24, borderRadius: 999, opacity: 0.08 },
  words: { flexGrow: 1, justifyContent: "center", gap: space.sm },
  kicker: { textTransform: "uppercase", letterSpacing: 1.5 },
  headline: { fontWeight: "800", letterSpacing: -1 },
  note: { fontSize: 17, lineHeight: 24, fontStyle: "italic", marginTop: space.sm },
  headliners: { fontSize: 26, lineHeight: 31, fontWeight: "800", letterSpacing: -0.5 },
  chart: { gap: space.sm, marginTop: space.md },
  measure: { gap: 2 },
  length: { height: 10, borderRadius: 5 },
  bars: { height: 64, flexDirection: "row", alignItems: "flex-end", gap: space.xs },
  bar: { flex: 1, maxWidth: 28, borderRadius: 4 },
  faint: { opacity: 0.25 },
});
