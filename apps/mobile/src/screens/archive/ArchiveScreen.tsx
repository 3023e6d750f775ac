import { type ArchivedFestival, getArchive } from "@festival/shared/contract/archive";
import { router, useLocalSearchParams } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { isNotFound } from "../../api/errors";
import { usePagedRead } from "../../api/use-read";
import { useMyArchive, useStoredFriends } from "../../offline/react/use-archive";
import { useIsAwaitingPlans } from "../../offline/react/use-sync-status";
import { useAccount } from "../../session/use-account";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { Header } from "../../ui/Header";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { SkeletonRows } from "../../ui/Skeleton";
import { ArchivedFestivalCard } from "./ArchivedFestivalCard";
import { type ArchiveSelection, ArchiveSheet } from "./ArchiveSheet";
import { DidYouGo } from "./DidYouGo";

export function ArchiveScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMine = useAccount().id === id;
  const owner = useStoredFriends().find((friend) => friend.id === id);
  return (
    <Screen
      header={<Header back title="Archive" subtitle={owner && `Shared by ${owner.displayName}`} />}
    >
      {isMine ? <MyArchive ownerId={id} /> : <FriendsArchive ownerId={id} />}
    </Screen>
  );
}

function MyArchive({ ownerId }: { ownerId: string }) {
  const archive = useMyArchive();
  const isLoading = useIsAwaitingPlans();
  const [editing, setEditing] = useState<ArchiveSelection>();
  const empty = (
    <EmptyState
      icon={Archive}
      title="No past festivals yet"
      message="When a festival you went to ends, its sets are kept here."
      action={{ label: "Find a festival", onPress: () => router.navigate("/") }}
    />
  );
  return (
    <>
      <FestivalList
        ownerId={ownerId}
        festivals={archive}
        empty={isLoading ? <SkeletonRows /> : empty}
        onEdit={setEditing}
      />
      {editing && <ArchiveSheet {...editing} onClosed={() => setEditing(undefined)} />}
    </>
  );
}

function FriendsArchive({ ownerId }: { ownerId: string }) {
  const read = usePagedRead(getArchive, { params: { id: ownerId } }, { staleTime: 0 });
  // A stored archive must not outlast the friendship.
  if (!read.data || isNotFound(read.error)) {
    return read.error ? <ErrorState error={read.error} onRetry={read.refetch} /> : <SkeletonRows />;
  }
  const message = "Sets that they share with friends appear here.";
  return (
    <FestivalList
      ownerId={ownerId}
      festivals={read.items}
      empty={<EmptyState icon={Archive} title="Nothing shared yet" message={message} />}
      onEndReached={read.loadMore}
    />
  );
}

interface FestivalListProps {
  ownerId: string;
  festivals: ArchivedFestival[];
  empty: ReactElement;
  onEdit?(selection: ArchiveSelection): void;
  onEndReached?(): void;
}

function FestivalList({ ownerId, festivals, empty, onEdit, onEndReached }: FestivalListProps) {
  const { festival: linkedId } = useLocalSearchParams<{ festival?: string }>();
  const [chosenId, setChosenId] = useState<string | null | undefined>(linkedId);
  const latestId = festivals.find(({ entries }) => entries.length > 0)?.festival.id;
  const openId = chosenId === undefined ? latestId : chosenId;
  return (
    <FlatList
      data={festivals}
      extraData={openId}
      keyExtractor={({ festival }) => festival.id}
      renderItem={({ item }) => (
        <ArchivedFestivalCard
          {...item}
          ownerId={ownerId}
          isOpen={item.festival.id === openId}
          onToggle={() => setChosenId(item.festival.id === openId ? null : item.festival.id)}
          onEdit={onEdit}
        />
      )}
      ListHeaderComponent={onEdit && <DidYouGo style={styles.question} />}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xl },
  question: { marginTop: space.sm },
});
