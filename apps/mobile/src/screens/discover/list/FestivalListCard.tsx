import type { FestivalCard } from "@festival/shared/contract/discover";
import { distanceKm, type LatLng } from "@festival/shared/geo";
import { effectiveStatus } from "@festival/shared/rules/attendance";
import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useAttendance } from "../../../offline/react/use-plans";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { space } from "../../../ui/metrics";
import { Tag } from "../../../ui/Tag";
import { Text } from "../../../ui/Text";
import { StateTag } from "../../catalog/FestivalTags";
import { FestivalTile } from "../../catalog/FestivalTile";
import {
  countText,
  datesAndPlaceText,
  genresText,
  joinFacts,
  numberText,
  STATUS_LABELS,
} from "../../catalog/festival-text";
import { genreHue } from "../../catalog/genre-hue";
import { STATUS_ICONS } from "../../catalog/status-icons";
import { FriendStack } from "../../people/FriendStack";

interface FestivalListCardProps {
  festival: FestivalCard;
  nowMs: number;
  /** Adds the distance from here. */
  origin?: LatLng;
}

/** Most positions are a town's centre, so a shorter distance would be false precision. */
const NEARBY_KM = 5;

const distanceText = (km: number): string =>
  km < NEARBY_KM ? "Nearby" : `${numberText(Math.round(km))} km away`;

export const FestivalListCard = memo(({ festival, nowMs, origin }: FestivalListCardProps) => {
  const status = useAttendance(festival.id);
  const { friendsGoing, followedArtists } = festival;
  // The line of dates already says when there are none.
  const hasTag = festival.state !== "undated" || festival.cancelled;
  const distance = origin && distanceText(distanceKm(origin, festival));
  const facts = joinFacts([
    festival.isSample && "Sample",
    distance,
    genresText(festival.genres, distance ? 2 : 3),
  ]);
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
          <Text variant="rowTitle" numberOfLines={3} style={styles.title}>
            {festival.name}
          </Text>
          {hasTag && <StateTag festival={festival} nowMs={nowMs} />}
        </View>
        <Text variant="caption" tone="quiet">
          {datesAndPlaceText(festival, { nowMs })}
        </Text>
        {facts ? (
          <Text variant="caption" tone="quiet" numberOfLines={1}>
            {facts}
          </Text>
        ) : null}
        {(status || friendsGoing.count + followedArtists.count > 0) && (
          <View style={styles.ties}>
            {status && (
              <Tag label={STATUS_LABELS[status]} variant="accent" icon={STATUS_ICONS[status]} />
            )}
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
    alignItems: "flex-start",
    columnGap: space.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
  // The tag stays beside a long name, unless large text leaves the name too little room.
  title: { flexGrow: 1, flexBasis: "50%" },
  ties: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: 2,
  },
  tie: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: space.xs },
});
