import type { Festival } from "@festival/shared/contract/catalog";
import type { FestivalDetail } from "@festival/shared/contract/discover";
import { formatDate } from "@festival/shared/time/format";
import { router } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import MapPin from "lucide-react-native/icons/map-pin";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { useAccount } from "../../session/use-account";
import { Button } from "../../ui/Button";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { FestivalRow } from "../catalog/FestivalRow";
import { datesAndPlaceText, joinFacts, namesText, placeText } from "../catalog/festival-text";
import { PartHeading } from "../catalog/PartHeading";
import { mapLink } from "./map-link";
import { NearbyAlike } from "./NearbyAlike";

const EDITIONS_AT_FIRST = 4;

const openLink = (url: string) =>
  Linking.openURL(url).catch(() => showToast("That link didn't open."));

interface FestivalLinksProps {
  festival: Festival;
  /** Absent while it loads, and with no connection. */
  detail: FestivalDetail | undefined;
  nowMs: number;
}

/** Where to go from here: other editions, similar festivals, and who says so. */
export function FestivalLinks({ festival, detail, nowMs }: FestivalLinksProps) {
  const [showsAll, setShowsAll] = useState(false);
  const { editions = [], similar = [] } = detail ?? {};
  const { isEditor } = useAccount();
  const { website } = festival;
  const place = joinFacts([festival.venueName, placeText(festival)], ", ");
  const host = website?.match(/^https?:\/\/(?:www\.)?([^/?#]+)/i)?.[1];
  return (
    <View>
      {editions.length > 0 && <PartHeading title="Other editions" />}
      {(showsAll ? editions : editions.slice(0, EDITIONS_AT_FIRST)).map((edition) => (
        <FestivalRow
          key={edition.id}
          festival={edition}
          subtitle={datesAndPlaceText(edition, { long: true })}
        />
      ))}
      {!showsAll && editions.length > EDITIONS_AT_FIRST && (
        <Button
          variant="text"
          label={`Show all ${editions.length} editions`}
          onPress={() => setShowsAll(true)}
        />
      )}
      {similar.length > 0 && <PartHeading title="Similar festivals" />}
      {similar.map(({ festival: other, sharedArtists }) => (
        <FestivalRow
          key={other.id}
          festival={other}
          subtitle={`${datesAndPlaceText(other, { nowMs })}\nAlso has ${namesText(sharedArtists)}`}
        />
      ))}
      {detail && similar.length === 0 && <NearbyAlike festival={festival} />}
      <PartHeading title="About" />
      {website && host ? (
        <ListRow
          role="link"
          icon={ExternalLink}
          title="Official website"
          subtitle={host}
          onPress={() => openLink(website)}
        />
      ) : null}
      <ListRow
        role="link"
        icon={MapPin}
        title="Open in Maps"
        subtitle={place}
        onPress={() => openLink(mapLink(place, festival))}
      />
      {isEditor && (
        <ListRow
          icon={Pencil}
          title="Edit in the Catalog Editor"
          chevron
          onPress={() => router.push(`/editor/festival/${festival.id}`)}
        />
      )}
      <Text variant="caption" tone="quiet" style={styles.source}>
        {festival.isSample
          ? "This is a sample: the festival and its artists are made up."
          : `Source: ${festival.source}, ${formatDate(festival.sourcedAt.slice(0, 10), "d MMMM yyyy")}. Check with the festival before you book.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  source: { marginHorizontal: space.lg, marginTop: space.sm, marginBottom: space.xl },
});
