import type { FestivalCard } from "@festival/shared/contract/discover";
import { distanceKm, type LatLng } from "@festival/shared/geo";
import { effectiveStatus } from "@festival/shared/rules/attendance";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Star from "lucide-react-native/icons/star";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useAttendance } from "../../../offline/react/use-plans";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { space } from "../../../ui/metrics";
import { Tag } from "../../../ui/Tag";
import { Text } from "../../../ui/Text";
import { SampleTag, StateTag } from "../../catalog/FestivalTags";
import { FestivalTile } from "../../catalog/FestivalTile";
import {
  countText,
  datesAndPlaceText,
  genresText,
  numberText,
  placeText,
  STATUS_LABELS,
} from "../../catalog/festival-text";
import { genreHue } from "../../catalog/genre-hue";
import { FriendStack } from "../../people/FriendStack";

interface FestivalListCardProps {
  festival: FestivalCard;
  nowMs: number;
  /** Adds the distance from here. */
  origin?: LatLng;
}

export const FestivalListCard = memo(({ festival, nowMs, origin }: FestivalListCardProps) => {
  const status = useAttendance(festival.id);
  const { friendsGoing, followedArtists } = festival;
  const hasDateHint = festival.startDate || festival.usualMonth;
  const distance = origin && `${numberText(Math.round(distanceKm(origin, festival)))} km away`;
  const facts = [distance, genresText(festival.genres)].filter(Boolean).join(" · ");
  return (
    <Card
      testID="festival-card"
      stripe={genreHue(festival)}
      onPress={() => router.push(`/festival/${festival.id}`)}
      style={styles.card}
    >
      <FestivalTile festival={festival} />
      <View style={styles.words}>
        <View style={styles.top}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
            {festival.name}
          </Text>
          <View style={styles.tags}>
            {status && (
              <Tag
                label={STATUS_LABELS[status]}
                variant="accent"
                icon={status === "interested" ? undefined : Check}
              />
            )}
            <StateTag festival={festival} nowMs={nowMs} />
          </View>
        </View>
        <Text variant="caption" tone="quiet">
          {hasDateHint ? datesAndPlaceText(festival, { nowMs }) : placeText(festival)}
        </Text>
        <View style={styles.top}>
          <Text variant="caption" tone="quiet" numberOfLines={1} style={styles.facts}>
            {facts}
          </Text>
          <SampleTag of={festival} />
        </View>
        {friendsGoing.count + followedArtists.count > 0 && (
          <View style={styles.ties}>
            {friendsGoing.count > 0 && (
              <View style={styles.tie}>
                <FriendStack people={friendsGoing.people} size={22} />
                <Text variant="caption" style={styles.name}>
                  {countText(friendsGoing.count, "friend")}{" "}
                  {effectiveStatus("going", festival, nowMs)}
                </Text>
              </View>
            )}
            {followedArtists.count > 0 && (
              <View style={styles.tie}>
                <Icon icon={Star} size={13} tone="accent" />
                <Text variant="caption" tone="accent" style={styles.name}>
                  {countText(followedArtists.count, "artist")} you follow
                </Text>
              </View>
            )}
          </View>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
  },
  words: { flex: 1, gap: 2 },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
  facts: { flex: 1 },
  tags: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: space.xs },
  ties: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, rowGap: 2, marginTop: 2 },
  tie: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: space.xs },
});
