import { listBlocked, unblockPerson } from "@festival/shared/contract/moderation";
import { FlashList } from "@shopify/flash-list";
import { useQueryClient } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import { usePagedRead } from "../../api/use-read";
import { useWrite } from "../../api/use-write";
import { Avatar } from "../../ui/Avatar";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { Header } from "../../ui/Header";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { SkeletonRows } from "../../ui/Skeleton";

export function BlockedScreen() {
  const reads = useQueryClient();
  const blocked = usePagedRead(listBlocked, {}, { staleTime: 0 });
  // A block hides a person from every list, so every list may change.
  const unblock = useWrite(unblockPerson, { onSuccess: () => reads.invalidateQueries() });

  function content() {
    if (!blocked.data) {
      return blocked.error ? (
        <ErrorState error={blocked.error} onRetry={blocked.refetch} />
      ) : (
        <SkeletonRows count={3} />
      );
    }
    if (blocked.items.length === 0) {
      const message = "Block someone from their profile, and you are hidden from each other.";
      return <EmptyState icon={Ban} title="Nobody is blocked" message={message} />;
    }
    return (
      <FlashList
        data={blocked.items}
        keyExtractor={({ id }) => id}
        onEndReached={blocked.loadMore}
        renderItem={({ item: { id, displayName, handle } }) => (
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={`@${handle}`}
            trailing={
              <Chip
                label="Unblock"
                aria-label={`Unblock ${displayName}`}
                onPress={() => unblock.mutate({ params: { id } })}
              />
            }
          />
        )}
      />
    );
  }

  return <Screen header={<Header back title="Blocked people" />}>{content()}</Screen>;
}
