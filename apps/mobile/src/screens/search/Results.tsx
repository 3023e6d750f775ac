import type { SearchKind } from "@festival/shared/contract/search";
import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { space } from "../../ui/metrics";
import { SkeletonRows } from "../../ui/Skeleton";
import { FallbackNote } from "./FallbackNote";
import { FilterIdeaCard } from "./FilterIdeaCard";
import { ResultList } from "./ResultList";
import { quoted } from "./row-text";
import { countOf } from "./search-answer";
import { useFilterIdea } from "./use-filter-idea";
import type { Search } from "./use-search";

const ADVICE = {
  festivals: "Check the spelling, or tell us of a festival that is missing.",
  artists: "Check the spelling, or try one word of the name.",
  people: "Check the spelling, or try their @handle.",
  handle: "Check the handle, or search for their name instead.",
};

interface ResultsProps {
  search: Search;
  kind: SearchKind | undefined;
  onKind(kind: SearchKind | undefined): void;
  onOpen(words: string): void;
  onSuggest(): void;
}

export const Results = memo(function Results({
  search,
  kind,
  onKind,
  onOpen,
  onSuggest,
}: ResultsProps) {
  const { answer, fallback } = search;
  const coversFestivals = !kind || kind === "festivals";
  const idea = useFilterIdea(coversFestivals ? answer : null);
  if (!answer) return <SkeletonRows />;
  const { text } = answer;
  const count = kind ? answer[kind].length : countOf(answer);
  const canSuggest = coversFestivals && !fallback && !text.startsWith("@");

  function footer() {
    if (search.isMoreFailed) {
      const action = { label: "Try again", onPress: search.loadMore };
      return (
        <Banner icon={CloudOff} message="More didn't load." action={action} style={styles.note} />
      );
    }
    if (search.hasMore) return <SkeletonRows count={2} />;
    if (idea || count > 0) {
      const label = "Missing a festival? Suggest it";
      return canSuggest ? <Button variant="text" label={label} onPress={onSuggest} /> : null;
    }
    if (fallback === "slow") return <SkeletonRows />;
    if (fallback) {
      return (
        <EmptyState
          icon={CloudOff}
          title={kind === "people" ? "People search needs a connection" : "Nothing saved matches"}
          message="Results will appear here when the server answers."
          action={{ label: "Try again", onPress: search.retry }}
        />
      );
    }
    const widen = kind && { label: "Search everything", onPress: () => onKind(undefined) };
    return (
      <EmptyState
        icon={SearchX}
        title={`No ${kind ?? "results"} for ${quoted(text)}`}
        message={ADVICE[text.startsWith("@") ? "handle" : (kind ?? "festivals")]}
        action={canSuggest ? { label: "Suggest a festival", onPress: onSuggest } : widen}
      />
    );
  }

  const header = (
    <>
      <FallbackNote
        fallback={fallback}
        error={search.error}
        retry={search.retry}
        style={styles.note}
      />
      {idea && <FilterIdeaCard {...idea} hasPreview={count === 0} onOpen={() => onOpen(text)} />}
    </>
  );
  return (
    <ResultList
      answer={answer}
      kind={kind}
      header={header}
      footer={footer()}
      onOpen={onOpen}
      onSeeAll={onKind}
      onEndReached={search.isMoreFailed ? undefined : search.loadMore}
    />
  );
});

const styles = StyleSheet.create({
  note: { marginHorizontal: space.lg, marginVertical: space.xs },
});
