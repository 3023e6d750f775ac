import { SEARCH_KINDS, type SearchKind } from "@festival/shared/contract/search";
import { LIMITS } from "@festival/shared/limits";
import { isSearchable } from "@festival/shared/names/query";
import { router, useLocalSearchParams, useNavigation } from "expo-router";
import type { BottomTabNavigationProp } from "expo-router/js-tabs";
import { memo, type RefObject, useCallback, useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, type TextInput, View } from "react-native";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { SearchField } from "../../ui/SearchField";
import { Segmented } from "../../ui/Segmented";
import { BeforeTyping } from "./BeforeTyping";
import { KIND_LABELS } from "./ResultList";
import { Results } from "./Results";
import { SuggestFestivalSheet } from "./SuggestFestivalSheet";
import { useAfterPaint } from "./use-after-paint";
import { type RecentSearches, useRecentSearches } from "./use-recent-searches";
import { useSearch } from "./use-search";

const TABS = [
  { value: "all", label: "All" },
  ...SEARCH_KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind] })),
] as const;

const PLACEHOLDERS: Record<SearchKind, string> = {
  festivals: "Festival, city or venue",
  artists: "Artist or band",
  people: "Name or @handle",
};

const showKind = (type: SearchKind | undefined): void => router.setParams({ type });

/** Tapping the Search tab while it is open starts typing. */
function useFocusOnTabPress(): RefObject<TextInput | null> {
  const field = useRef<TextInput>(null);
  const tabs = useNavigation<BottomTabNavigationProp<Record<string, undefined>>>();
  useEffect(
    () => tabs.addListener("tabPress", () => tabs.isFocused() && field.current?.focus()),
    [tabs],
  );
  return field;
}

/** A keystroke redraws only the field. The rest follows once the letter is on screen. */
export function SearchScreen() {
  const [typed, setTyped] = useState("");
  const { type } = useLocalSearchParams();
  const kind = SEARCH_KINDS.find((each) => each === type);
  const recent = useRecentSearches();
  const field = useFocusOnTabPress();

  const header = (
    <View style={styles.header}>
      <SearchField
        ref={field}
        label="Search"
        placeholder={kind ? PLACEHOLDERS[kind] : "Festivals, artists and people"}
        value={typed}
        maxLength={LIMITS.searchLength}
        onChangeText={setTyped}
        onSubmitEditing={() => isSearchable(typed) && recent.add(typed.trim())}
      />
      <KindTabs kind={kind} />
    </View>
  );
  return (
    <Screen header={header}>
      <TrailingBody text={typed} kind={kind} recent={recent} onText={setTyped} />
    </Screen>
  );
}

const KindTabs = memo(function KindTabs({ kind }: { kind: SearchKind | undefined }) {
  return (
    <Segmented
      role="tab"
      label="What to search"
      options={TABS}
      value={kind ?? "all"}
      onChange={(tab) => showKind(tab === "all" ? undefined : tab)}
    />
  );
});

interface SearchBodyProps {
  text: string;
  kind: SearchKind | undefined;
  recent: RecentSearches;
  onText(text: string): void;
}

/** Apart from the screen, so that catching up with the field does not redraw it. */
function TrailingBody({ text, ...rest }: SearchBodyProps) {
  return <SearchBody text={useAfterPaint(text)} {...rest} />;
}

const SearchBody = memo(function SearchBody({ text, kind, recent, onText }: SearchBodyProps) {
  const search = useSearch(text, kind);
  const [isSuggesting, setSuggesting] = useState(false);
  const suggest = useCallback(() => setSuggesting(true), []);
  const stopSuggesting = useCallback(() => setSuggesting(false), []);
  const remember = recent.add;
  const open = useCallback(
    (words: string) => {
      // The tab stays mounted, and its keyboard would follow onto the next screen.
      Keyboard.dismiss();
      remember(words);
    },
    [remember],
  );
  return (
    <>
      {search.isActive ? (
        <Results search={search} kind={kind} onKind={showKind} onOpen={open} onSuggest={suggest} />
      ) : (
        <BeforeTyping kind={kind} recent={recent} onSearch={onText} onOpen={open} />
      )}
      <SuggestFestivalSheet
        open={isSuggesting}
        name={isSuggesting ? text.trim() : ""}
        onClose={stopSuggesting}
      />
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
});
