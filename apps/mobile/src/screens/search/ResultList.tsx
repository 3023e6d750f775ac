import type { SearchKind } from "@festival/shared/contract/search";
import { memo, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { FlatList, Platform, ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { space, TARGET_SIZE } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";
import { SearchedText } from "./Marked";
import { ArtistResult, FestivalResult, PersonResult } from "./ResultRows";
import { useSlots } from "./row-slots";
import type { Answer } from "./search-answer";
import { sectionOrder } from "./section-order";
import { useStoredCatalog } from "./use-stored-catalog";

export const KIND_LABELS = {
  festivals: "Festivals",
  artists: "Artists",
  people: "People",
} as const;

interface ResultListProps {
  answer: Answer;
  /** Without it, a section for each kind. */
  kind?: SearchKind;
  titles?: Partial<Record<SearchKind, string>>;
  header?: ReactElement;
  footer?: ReactElement | null;
  onOpen(words: string): void;
  onSeeAll?(kind: SearchKind): void;
  onEndReached?(): void;
}

export function GroupHeading({ title, action }: { title: string; action?: ReactNode }) {
  return <SectionHeading quiet title={title} trailing={action} style={styles.heading} />;
}

const KindHeading = memo(function KindHeading({
  kind,
  title,
  onSeeAll,
}: { kind: SearchKind; title: string } & Pick<ResultListProps, "onSeeAll">) {
  const seeAll = onSeeAll && (
    <Button
      variant="text"
      label="See all"
      aria-label={`See all ${kind}`}
      onPress={() => onSeeAll(kind)}
    />
  );
  return <GroupHeading title={title} action={seeAll} />;
});

export function ResultList({
  answer,
  kind,
  titles,
  header,
  footer,
  onOpen,
  onSeeAll,
  onEndReached,
}: ResultListProps) {
  const { text } = answer;
  const catalog = useStoredCatalog(answer.artists.some(({ next }) => next !== null));
  const list = useRef<FlatList<ReactElement>>(null);
  const sections = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  useEffect(() => {
    // Scrolling forces a layout, which is too dear to do for nothing on each keystroke.
    if (!isScrolled.current) return;
    list.current?.scrollToOffset({ offset: 0, animated: false });
    sections.current?.scrollTo({ y: 0, animated: false });
  }, [text, kind]);

  const rowsByKind = {
    festivals: useSlots(answer.festivals).map(({ key, found }) => (
      <FestivalResult key={`festival ${key}`} found={found} onOpen={onOpen} />
    )),
    artists: useSlots(answer.artists).map(({ key, found }) => (
      <ArtistResult key={`artist ${key}`} found={found} catalog={catalog} onOpen={onOpen} />
    )),
    // A row that passed to another person would show the last one's photo until theirs had loaded.
    people: answer.people.map((found) => (
      <PersonResult key={found.id} found={found} onOpen={onOpen} />
    )),
  };

  function section(each: SearchKind): ReactElement[] {
    if (rowsByKind[each].length === 0) return [];
    const title = titles?.[each] ?? KIND_LABELS[each];
    const heading = <KindHeading key={each} kind={each} title={title} onSeeAll={onSeeAll} />;
    return [heading, ...rowsByKind[each]];
  }

  const scrolling: ScrollViewProps = {
    testID: "search-results",
    role: "region",
    "aria-label": text ? `Results for ${text}` : "Suggestions",
    onScroll({ nativeEvent }) {
      isScrolled.current = nativeEvent.contentOffset.y > 0;
    },
    keyboardShouldPersistTaps: "handled",
    keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
    automaticallyAdjustKeyboardInsets: true,
    contentContainerStyle: styles.content,
  };
  return (
    <SearchedText value={text}>
      {kind ? (
        <FlatList
          ref={list}
          data={rowsByKind[kind]}
          keyExtractor={(row) => String(row.key)}
          renderItem={({ item }) => item}
          initialNumToRender={12}
          windowSize={3}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
          onEndReached={onEndReached}
          {...scrolling}
        />
      ) : (
        // Sections are short, and a list's measuring and second render would slow typing.
        <ScrollView ref={sections} scrollEventThrottle={16} {...scrolling}>
          {header}
          {sectionOrder(answer).flatMap(section)}
          {footer}
        </ScrollView>
      )}
    </SearchedText>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET_SIZE, paddingHorizontal: space.lg, marginBottom: -space.xs },
  content: { paddingBottom: space.xl },
});
