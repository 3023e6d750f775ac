import ExternalLink from "lucide-react-native/icons/external-link";
import { Linking } from "react-native";
import { Header } from "../../ui/Header";
import { Icon } from "../../ui/Icon";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";

const CREDITS = [
  {
    name: "GeoNames",
    use: "Cities, their coordinates and time zones, shortened for the app. CC BY 4.0.",
    url: "https://www.geonames.org/",
  },
  {
    name: "Natural Earth",
    use: "Map outlines. Public domain.",
    url: "https://www.naturalearthdata.com/",
  },
  {
    name: "MusicBrainz",
    use: "Artists, where this server has imported them. Core data is CC0; genre tags are CC BY-NC-SA 3.0.",
    url: "https://musicbrainz.org/doc/About/Data_License",
  },
  {
    name: "Clashfinder",
    use: "Set times made by its users, where this server has imported them.",
    url: "https://clashfinder.com/",
  },
  { name: "Lucide", use: "Icons. ISC licence.", url: "https://lucide.dev/" },
];

export function CreditsScreen() {
  return (
    <Screen scroll header={<Header back title="Data credits" />}>
      <RowGroup>
        {CREDITS.map(({ name, use, url }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            subtitle={use}
            detail={<Icon icon={ExternalLink} size={16} tone="quiet" />}
            onPress={() => Linking.openURL(url)}
          />
        ))}
      </RowGroup>
      <Text tone="quiet">
        The starter directory of festivals and artists is model-compiled and unverified, so check
        with a festival before you book. Anything marked Sample is fictional.
      </Text>
    </Screen>
  );
}
