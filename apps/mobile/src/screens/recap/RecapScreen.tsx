import { getRecap } from "@festival/shared/contract/archive";
import { router, useLocalSearchParams } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { isNotFound } from "../../api/errors";
import { useNow } from "../../api/use-now";
import { useRead } from "../../api/use-read";
import { useMyArchive } from "../../offline/react/use-archive";
import { useIsAwaitingPlans } from "../../offline/react/use-sync-status";
import { useAccount } from "../../session/use-account";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { Header } from "../../ui/Header";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { SkeletonRows } from "../../ui/Skeleton";
import { type Destination, ShareSheet } from "./ShareSheet";
import { StoryPager } from "./StoryPager";
import { storyOf } from "./story";

export function RecapScreen() {
  const params = useLocalSearchParams<{ id: string; festivalId: string }>();
  const { id, festivalId } = params;
  const me = useAccount();
  const isMine = me.id === id;
  const nowMs = useNow();
  const isAwaitingPlans = useIsAwaitingPlans();
  const mine = useMyArchive().find(({ festival }) => festival.id === festivalId);
  const theirs = useRead(
    getRecap,
    { params: { id, festivalId } },
    { enabled: !isMine, staleTime: 0 },
  );
  const [chosenPosition, setPosition] = useState(0);
  const [destination, setDestination] = useState<Destination>();

  // A stored recap must not outlast the friendship.
  const stillShared = isNotFound(theirs.error) ? undefined : theirs.data;
  const archived = isMine ? mine : stillShared;
  const name = theirs.data?.person.displayName ?? me.displayName;
  const story = archived && storyOf(archived, name, nowMs);
  const openArchive = () => router.push(`/person/${id}/archive?festival=${festivalId}`);

  if (!story) {
    return (
      <Screen header={<Header back title="Recap" />}>
        {theirs.error ? (
          <ErrorState error={theirs.error} onRetry={theirs.refetch} />
        ) : isMine && !isAwaitingPlans ? (
          <EmptyState
            icon={Sparkles}
            title="No recap yet"
            message="It appears once the festival has ended and you saw at least one set."
            action={{ label: "Open the archive", onPress: openArchive }}
          />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }

  const position = Math.min(chosenPosition, story.pages.length - 1);
  const edit = <Button variant="text" label="Edit" onPress={openArchive} />;
  const buttons = (
    <View style={styles.buttons}>
      <Button label="Share image" onPress={() => setDestination("image")} style={styles.button} />
      <Button
        variant="secondary"
        label="Post to feed"
        onPress={() => setDestination("feed")}
        style={styles.button}
      />
    </View>
  );
  return (
    <Screen
      header={<Header back title="Recap" actions={isMine && edit} />}
      footer={isMine && buttons}
    >
      <StoryPager story={story} position={position} onMove={setPosition} />
      <ShareSheet
        destination={destination}
        festival={archived.festival}
        story={story}
        page={story.pages[position]!}
        onClose={() => setDestination(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
