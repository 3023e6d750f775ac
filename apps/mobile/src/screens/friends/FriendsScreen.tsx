import { router, useLocalSearchParams } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useBadges } from "../../realtime/use-badges";
import { Header } from "../../ui/Header";
import { IconButton } from "../../ui/IconButton";
import { space } from "../../ui/metrics";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { AddFriendSheet } from "./AddFriendSheet";
import { FriendList, RequestList, SuggestionList } from "./FriendLists";

const LISTS = { friends: FriendList, requests: RequestList, suggestions: SuggestionList };

export function FriendsScreen() {
  const asked = useLocalSearchParams<{ tab?: string }>().tab;
  const tab = asked === "requests" || asked === "suggestions" ? asked : "friends";
  const { friendRequests } = useBadges();
  const [isAdding, setAdding] = useState(false);
  const addFriend = { label: "Add a friend", onPress: () => setAdding(true) };
  const List = LISTS[tab];

  return (
    <Screen
      header={
        <Header
          back
          title="Friends"
          actions={<IconButton icon={UserPlus} {...addFriend} style={styles.add} />}
        />
      }
    >
      <Segmented
        role="tab"
        label="Lists of people"
        value={tab}
        options={[
          { value: "friends", label: "Friends" },
          {
            value: "requests",
            label: friendRequests ? `Requests (${friendRequests})` : "Requests",
          },
          { value: "suggestions", label: "Suggestions" },
        ]}
        onChange={(chosen) => router.setParams({ tab: chosen })}
        style={styles.tabs}
      />
      <List addFriend={addFriend} />
      <AddFriendSheet open={isAdding} onClose={() => setAdding(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  add: { marginRight: -space.md },
  tabs: { marginHorizontal: space.lg, marginBottom: space.sm },
});
