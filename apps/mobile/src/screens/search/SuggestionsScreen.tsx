import { closeFestivalSuggestion, listFestivalSuggestions } from "@festival/shared/contract/search";
import { formatAge } from "@festival/shared/time/format";
import Inbox from "lucide-react-native/icons/inbox";
import { FlatList } from "react-native";
import { useNow } from "../../api/use-now";
import { usePagedRead } from "../../api/use-read";
import { useWrite } from "../../api/use-write";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { Header } from "../../ui/Header";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { SkeletonRows } from "../../ui/Skeleton";
import { joinFacts } from "../catalog/festival-text";

/** For editors: the festivals that people could not find. */
export function SuggestionsScreen() {
  const nowMs = useNow();
  const read = usePagedRead(
    listFestivalSuggestions,
    { query: {} },
    { keep: "never", staleTime: 0 },
  );
  const close = useWrite(closeFestivalSuggestion, { refreshes: [listFestivalSuggestions] });

  function empty() {
    if (read.isPending) return <SkeletonRows />;
    if (read.error) return <ErrorState error={read.error} onRetry={read.refetch} />;
    const message = "Festivals that people could not find in Search appear here.";
    return <EmptyState icon={Inbox} title="No suggestions" message={message} />;
  }

  return (
    <Screen header={<Header back title="Suggested festivals" />}>
      <FlatList
        data={read.items}
        onEndReached={read.loadMore}
        ListEmptyComponent={empty()}
        renderItem={({ item: { id, name, place, details, handle, createdAt } }) => (
          <ListRow
            title={joinFacts([name, place])}
            subtitle={joinFacts([details, `@${handle}`, formatAge(createdAt, nowMs)])}
            trailing={
              <Chip
                label="Done"
                aria-label={`Done with ${name}`}
                onPress={() => close.mutate({ params: { id } })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
