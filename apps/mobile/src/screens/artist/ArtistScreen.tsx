import type { Appearance } from "@festival/shared/contract/discover";
import { hueFor } from "@festival/shared/hues";
import { FlashList } from "@shopify/flash-list";
import { useLocalSearchParams } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { StyleSheet, View } from "react-native";
import { useIsFollowing } from "../../offline/react/use-plans";
import { Avatar } from "../../ui/Avatar";
import { Banner } from "../../ui/Banner";
import { ErrorState } from "../../ui/ErrorState";
import { Header } from "../../ui/Header";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { SkeletonRows } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { DetailFrame } from "../catalog/DetailFrame";
import { SampleTag } from "../catalog/FestivalTags";
import { FollowButton } from "../catalog/FollowButton";
import { countText } from "../catalog/festival-text";
import { GenreLinks } from "../catalog/GenreLinks";
import { PartHeading } from "../catalog/PartHeading";
import { AppearanceCard } from "./AppearanceCard";
import { MoreLikeThis } from "./MoreLikeThis";
import { useArtist } from "./use-artist";

export function ArtistScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { detail, isFromDownloads, error, retry } = useArtist(id);
  const isFollowing = useIsFollowing(id);
  if (!detail) {
    return (
      <Screen header={<Header back />}>
        {error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonRows />}
      </Screen>
    );
  }
  const { artist, coming, seen } = detail;
  const timesSeen = seen.reduce((sum, { sets }) => sum + sets.length, 0);

  const header = (
    <>
      <View style={styles.summary}>
        <View style={styles.identity}>
          <Avatar name={artist.name} size={72} />
          <View style={styles.words}>
            <SampleTag of={artist} />
            <Text variant="title">{artist.name}</Text>
            {timesSeen > 0 && (
              <Text>You saw them {timesSeen === 1 ? "once" : countText(timesSeen, "time")}</Text>
            )}
          </View>
        </View>
        <GenreLinks genres={artist.genres} />
        <FollowButton large artist={artist} />
        {isFromDownloads && (
          <Banner
            icon={CloudOff}
            message="No connection. Only your downloaded festivals are shown."
          />
        )}
      </View>
      <PartHeading
        title="Coming up"
        detail={coming.length > 1 ? countText(coming.length, "festival") : undefined}
      />
      {coming.length === 0 && (
        <Banner
          icon={CalendarClock}
          message={`No festival dates that we know of. ${isFollowing ? "Your feed" : "Follow, and your feed"} will tell you of new ones.`}
          style={styles.inset}
        />
      )}
    </>
  );

  const renderItem = ({ item, index }: { item: Appearance; index: number }) => (
    <>
      {index === coming.length && <PartHeading title="When you saw them" />}
      <AppearanceCard appearance={item} artistName={artist.name} seen={index >= coming.length} />
    </>
  );

  return (
    <DetailFrame title={artist.name} hue={hueFor(artist.name)}>
      {(onScroll) => (
        <FlashList
          data={[...coming, ...seen]}
          keyExtractor={({ festival }, index) => `${festival.id} ${index >= coming.length}`}
          renderItem={renderItem}
          onScroll={onScroll}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={header}
          ListFooterComponent={<MoreLikeThis artist={artist} hasDates={coming.length > 0} />}
          contentContainerStyle={styles.content}
        />
      )}
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xl },
  summary: { gap: space.sm, paddingTop: space.md, paddingHorizontal: space.lg },
  identity: { flexDirection: "row", alignItems: "center", gap: space.lg },
  words: { flex: 1, alignItems: "flex-start", gap: space.xs },
  inset: { marginHorizontal: space.lg, marginTop: space.xs },
});
