import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useBadges } from "../../realtime/use-badges";
import { Header } from "../../ui/Header";
import { IconButton } from "../../ui/IconButton";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { ComposeButton } from "./ComposeButton";
import { EVERYTHING, FeedFilters, FestivalFilterButton } from "./FeedFilters";
import { FeedList } from "./FeedList";

export function FeedScreen() {
  const [choice, setChoice] = useState(EVERYTHING);
  const actions = (
    <View style={styles.actions}>
      <FestivalFilterButton choice={choice} onChange={setChoice} />
      <PeopleButtons />
    </View>
  );
  return (
    <Screen header={<Header title="Feed" actions={actions} />}>
      <FeedFilters choice={choice} onChange={setChoice} />
      <FeedList
        key={`${choice.topic} ${choice.festival?.id}`}
        choice={choice}
        onClearFilters={() => setChoice(EVERYTHING)}
      />
      <ComposeButton festivalId={choice.festival?.id} />
    </Screen>
  );
}

function PeopleButtons() {
  const { friendRequests, unreadNotices } = useBadges();
  return (
    <>
      <IconButton
        icon={Users}
        label={friendRequests ? `Friends, ${friendRequests} waiting` : "Friends"}
        badge={friendRequests}
        onPress={() => router.push(friendRequests ? "/friends?tab=requests" : "/friends")}
      />
      <IconButton
        icon={Bell}
        label={unreadNotices ? `Notices, ${unreadNotices} new` : "Notices"}
        badge={unreadNotices}
        onPress={() => router.push("/notices")}
      />
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: "row", marginRight: -space.sm } });
