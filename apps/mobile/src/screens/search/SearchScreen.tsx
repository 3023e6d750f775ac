import { SEARCH_KINDS, type SearchKind } from "@festival/shared/contract/search";
import { LIMITS } from "@festival/shared/limits";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { SearchField } from "../../ui/SearchField";
import { Segmented } from "../../ui/Segmented";
import { BeforeTyping } from "./BeforeTyping";
import { KIND_LABELS } from "./ResultList";
import { Results } from "./Results";
import { SuggestFestivalSheet } from "./SuggestFestivalSheet";
import { useRecentSearches } from "./use-recent-searches";
import { useSearch } from "./use-search";

const TABS = [
  { value: "all", label: "All" },
  ...SEARCH_KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind] })),
] as const;

export function SearchScreen() {
  const [typed, setTyped] = useState("");
  const [kind, setKind] = useState<SearchKind>();
  const [isSuggesting, setSuggesting] = useState(false);
  const search = useSearch(typed, kind);
  const recent = useRecentSearches();
  const suggest = useCallback(() => setSuggesting(true), []);

  const header = (
    <View style={styles.header}>
      <SearchField
        label="Search"
        placeholder="Festivals, artists and people"
        value={typed}
        maxLength={LIMITS.searchLength}
        onChangeText={setTyped}
        onSubmitEditing={() => search.isActive && recent.add(typed.trim())}
      />
      <Segmented
        role="tab"
        label="What to search"
        options={TABS}
        value={kind ?? "all"}
        onChange={(tab) => setKind(tab === "all" ? undefined : tab)}
      />
    </View>
  );
  return (
    <Screen header={header}>
      {search.isActive ? (
        <Results
          search={search}
          kind={kind}
          onKind={setKind}
          onOpen={recent.add}
          onSuggest={suggest}
        />
      ) : (
        <BeforeTyping kind={kind} recent={recent} onSearch={setTyped} />
      )}
      <SuggestFestivalSheet
        open={isSuggesting}
        name={typed.trim()}
        onClose={() => setSuggesting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
});
