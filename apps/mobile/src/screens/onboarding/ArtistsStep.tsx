import type { Artist } from "@festival/shared/contract/catalog";
import { listKnownArtists } from "@festival/shared/contract/discover";
import { StyleSheet, View } from "react-native";
import { useRead } from "../../api/use-read";
import { useFollowedArtists } from "../../offline/react/use-plans";
import { useAccount } from "../../session/use-account";
import { Button } from "../../ui/Button";
import { space } from "../../ui/metrics";
import { SkeletonRows } from "../../ui/Skeleton";
import { ArtistRow } from "../catalog/ArtistRow";
import { SampleTag } from "../catalog/FestivalTags";
import { FollowButton } from "../catalog/FollowButton";
import { SearchPicker } from "../search/SearchPicker";
import { Step, type StepProps } from "./Step";

const IDEAS = 30;

export function ArtistsStep(step: StepProps) {
  const { genres } = useAccount();
  const known = useRead(listKnownArtists, { query: { genres, limit: IDEAS } }, { keep: "never" });
  const ideas = known.data?.items ?? [];
  // An idea keeps its place when it is followed, so that the list does not move under a thumb.
  const followed = useFollowedArtists().filter(({ id }) => !ideas.some((idea) => idea.id === id));
  const followButton = (artist: Artist) => <FollowButton artist={artist} />;
  return (
    <Step
      {...step}
      title="Who would you travel for?"
      message="Follow artists, and you'll see the festivals that book them."
      action={<Button label="Continue" onPress={step.onNext} />}
    >
      <View style={styles.fullWidth}>
        <SearchPicker kind="artists" label="Search artists" trailing={followButton}>
          {[...followed, ...ideas].map((artist) => (
            <ArtistRow
              key={artist.id}
              artist={artist}
              detail={<SampleTag of={artist} />}
              onPress={undefined}
            />
          ))}
          {known.isLoading && <SkeletonRows />}
        </SearchPicker>
      </View>
    </Step>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
