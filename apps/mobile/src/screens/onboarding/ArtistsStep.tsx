import type { Artist } from "@festival/shared/contract/catalog";
import { listSearchIdeas } from "@festival/shared/contract/search";
import { StyleSheet, View } from "react-native";
import { useRead } from "../../api/use-read";
import { useFollowedArtists } from "../../offline/react/use-plans";
import { Avatar } from "../../ui/Avatar";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { SampleTag } from "../catalog/FestivalTags";
import { FollowButton } from "../catalog/FollowButton";
import { genresText } from "../catalog/festival-text";
import { SearchPicker } from "../search/SearchPicker";
import { Step, type StepProps } from "./Step";

export function ArtistsStep(step: StepProps) {
  const ideas = useRead(listSearchIdeas).data?.artists ?? [];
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
            <ListRow
              key={artist.id}
              leading={<Avatar name={artist.name} />}
              title={artist.name}
              subtitle={genresText(artist.genres, 2)}
              detail={<SampleTag of={artist} />}
              trailing={followButton(artist)}
            />
          ))}
        </SearchPicker>
      </View>
    </Step>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.lg } });
