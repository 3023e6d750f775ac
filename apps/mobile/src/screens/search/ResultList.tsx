import { SEARCH_KINDS, type SearchKind } from "@festival/shared/contract/search";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { FlatList, Platform, StyleSheet } from "react-native";
import { Button } from "../../ui/Button";
import { space, TARGET_SIZE } from "../../ui/metrics";
import { SectionHeading } from "../../ui/SectionHeading";
import { ArtistResult, FestivalResult, PersonResult } from "./ResultRows";
import type { Answer } from "./search-answer";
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
  const isScrolled = useRef(false);
  useEffect(() => {
    // Scrolling forces a layout, which is too dear to do for nothing on each keystroke.
    if (isScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, kind]);

  const shared = { text, onOpen };
  const rowsByKind = {
    festivals: answer.festivals.map((found) => (
      <FestivalResult key={`festival ${found.id}`} found={found} {...shared} />
    )),
    artists: answer.artists.map((found) => (
      <ArtistResult key={`artist ${found.id}`} found={found} catalog={catalog} {...shared} />
    )),
    people: answer.people.map((found) => <PersonResult key={found.id} found={found} {...shared} />),
  };

  function section(each: SearchKind): ReactElement[] {
    if (rowsByKind[each].length === 0) return [];
    const seeAll = onSeeAll && (
      <Button
        variant="text"
        label="See all"
        aria-label={`See all ${each}`}
        onPress={() => onSeeAll(each)}
      />
    );
    const title = titles?.[each] ?? KIND_LABELS[each];
    return [<GroupHeading key={each} title={title} action={seeAll} />, ...rowsByKind[each]];
  }

  // An artist who is searched for by name comes before the festivals that only feature them.
  const isArtistFirst = answer.festivals[0]?.featuring;
  const order = isArtistFirst ? (["artists", "festivals", "people"] as const) : SEARCH_KINDS;
  return (
    <FlatList
      ref={list}
      testID="search-results"
      data={kind ? rowsByKind[kind] : []}
      keyExtractor={(row) => String(row.key)}
      renderItem={({ item }) => item}
      initialNumToRender={18}
      // Sections are short, and measuring each of their rows as a cell would slow typing.
      ListHeaderComponent={
        <>
          {header}
          {!kind && order.flatMap(section)}
        </>
      }
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onScroll={({ nativeEvent }) => {
        isScrolled.current = nativeEvent.contentOffset.y > 0;
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TARGET_SIZE, paddingHorizontal: space.lg, marginBottom: -space.xs },
  content: { paddingBottom: space.xl },
});
