import type { Found, FoundArtist, FoundFestival } from "@festival/shared/contract/search";
import { LIMITS } from "@festival/shared/limits";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { SearchField } from "../../ui/SearchField";
import { SkeletonRows } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { FestivalRow } from "../catalog/FestivalRow";
import { SampleTag } from "../catalog/FestivalTags";
import { genresText } from "../catalog/festival-text";
import { FallbackNote } from "./FallbackNote";
import { Matched, SearchedText } from "./Marked";
import { FestivalSubtitle } from "./ResultRows";
import { quoted } from "./row-text";
import { useAfterPaint } from "./use-after-paint";
import { useSearch } from "./use-search";

interface SearchPickerProps<Kind extends "festivals" | "artists"> {
  kind: Kind;
  /** Names the field, such as "Search artists". */
  label: string;
  onPick?(found: Found<Kind>): void;
  /** A control of its own beside each row, such as a Follow button. */
  trailing?(found: Found<Kind>): ReactNode;
  /** Leaves out results that cannot be picked. */
  only?(found: Found<Kind>): boolean;
  autoFocus?: boolean;
  /** Shown until something is typed. */
  children?: ReactNode;
}

/** A search field over its results. It brings side margins, and leaves scrolling to its parent. */
export function SearchPicker<Kind extends "festivals" | "artists">({
  kind,
  label,
  onPick,
  trailing,
  only,
  autoFocus,
  children,
}: SearchPickerProps<Kind>) {
  const [typed, setTyped] = useState("");
  const search = useSearch(useAfterPaint(typed), kind);
  const { answer } = search;
  const results = ((answer?.[kind] ?? []) as Found<Kind>[]).filter((each) => only?.(each) ?? true);
  const isLoading =
    search.isActive && (!answer || (search.fallback === "slow" && results.length === 0));

  function row(found: Found<Kind>) {
    const shared = {
      title: <Matched label={found.name} />,
      onPress: onPick && (() => onPick(found)),
      trailing: trailing?.(found),
    };
    if (kind === "festivals") {
      const festival = found as FoundFestival;
      const subtitle = <FestivalSubtitle found={festival} />;
      return <FestivalRow key={found.id} festival={festival} subtitle={subtitle} {...shared} />;
    }
    return (
      <ListRow
        key={found.id}
        leading={<Avatar name={found.name} />}
        subtitle={genresText((found as FoundArtist).genres, 2)}
        detail={<SampleTag of={found} />}
        {...shared}
      />
    );
  }

  return (
    <View>
      <View style={styles.top}>
        <SearchField
          label={label}
          value={typed}
          onChangeText={setTyped}
          autoFocus={autoFocus}
          maxLength={LIMITS.searchLength}
        />
        {search.isActive && (
          <FallbackNote fallback={search.fallback} error={search.error} retry={search.retry} />
        )}
      </View>
      {!search.isActive && children}
      {isLoading && <SkeletonRows count={4} />}
      <SearchedText value={answer?.text ?? ""}>{results.map(row)}</SearchedText>
      {answer && !isLoading && results.length === 0 && !search.hasMore && (
        <Text role="status" tone="quiet" centered style={styles.nothing}>
          No {kind} match {quoted(answer.text)}.
        </Text>
      )}
      {search.hasMore && <Button variant="text" label="Show more" onPress={search.loadMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  nothing: { padding: space.xl },
});
