import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="Nothing here"
        message="The link may be old or incomplete."
        action={{ label: "Go to Discover", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
