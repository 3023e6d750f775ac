import type { Festival } from "@festival/shared/contract/catalog";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useNow } from "../../../api/use-now";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { space, TARGET_SIZE } from "../../../ui/metrics";
import { SectionHeading } from "../../../ui/SectionHeading";
import { Text, type Tone } from "../../../ui/Text";
import { SampleTag, StateTag } from "../../catalog/FestivalTags";
import { datesText, joinFacts } from "../../catalog/festival-text";
import { genreHue } from "../../catalog/genre-hue";
import { HueWash } from "../../catalog/HueWash";
import { Motif } from "../../catalog/Motif";

const CARD_WIDTH = 236;
const MOTIF_POINTS = 140;

interface ShelfItem {
  festival: Festival;
  /** Why it is here. */
  note: string;
  mark?: ReactNode;
  tone?: Tone;
}

interface ShelfProps {
  title: string;
  items: readonly ShelfItem[];
  onSeeAll?(): void;
}

/** A row of festivals that scrolls sideways. With none, it is not there. */
export function Shelf({ title, items, onSeeAll }: ShelfProps) {
  const nowMs = useNow();
  const width = CARD_WIDTH * Math.min(1.25, Math.max(1, useWindowDimensions().fontScale));
  if (items.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.shelf}>
      <SectionHeading
        title={title}
        style={styles.heading}
        trailing={
          onSeeAll && (
            <Button
              variant="text"
              label="See all"
              aria-label={`See all: ${title}`}
              onPress={onSeeAll}
            />
          )
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + space.md}
        decelerationRate="fast"
        contentContainerStyle={styles.cards}
      >
        {items.map(({ festival, note, mark, tone }) => (
          <Card
            key={festival.id}
            onPress={() => router.push(`/festival/${festival.id}`)}
            style={[styles.card, { width }]}
          >
            <HueWash hue={genreHue(festival)} strength={0.3} />
            <Motif name={festival.name} hue={genreHue(festival)} size={MOTIF_POINTS} />
            <View style={styles.tags}>
              <StateTag festival={festival} nowMs={nowMs} />
              <SampleTag of={festival} />
            </View>
            <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
              {festival.name}
            </Text>
            <Text variant="caption" tone="quiet" numberOfLines={1}>
              {joinFacts([datesText(festival, { nowMs }), festival.city])}
            </Text>
            <View style={styles.note}>
              {mark}
              <Text variant="caption" tone={tone} numberOfLines={2} style={styles.words}>
                {note}
              </Text>
            </View>
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { marginBottom: space.sm },
  heading: { minHeight: TARGET_SIZE, marginHorizontal: space.lg },
  cards: { minWidth: "100%", gap: space.md, paddingHorizontal: space.lg },
  card: { flexGrow: 1 },
  tags: { minHeight: 20, flexDirection: "row", gap: space.xs },
  name: { marginTop: space.sm, fontSize: 17, lineHeight: 23 },
  note: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: 6 },
  words: { flex: 1 },
});
