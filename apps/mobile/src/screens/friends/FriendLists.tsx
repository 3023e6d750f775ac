import {
  type FriendRequest,
  listFriendRequests,
  listFriends,
  listSuggestions,
} from "@festival/shared/contract/friends";
import { router } from "expo-router";
import BookUser from "lucide-react-native/icons/book-user";
import Inbox from "lucide-react-native/icons/inbox";
import Search from "lucide-react-native/icons/search";
import Share from "lucide-react-native/icons/share";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { usePagedRead } from "../../api/use-read";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { ListRow } from "../../ui/ListRow";
import { space } from "../../ui/metrics";
import { PagedList } from "../../ui/PagedList";
import { RowGroup } from "../../ui/RowGroup";
import { SectionHeading } from "../../ui/SectionHeading";
import { countText } from "../catalog/festival-text";
import { FriendButton } from "../people/FriendButton";
import { PersonMenu } from "../people/PersonMenu";
import { PersonRow } from "../people/PersonRow";
import { mutualText } from "../people/people-text";
import { useFriendActions } from "../people/use-friend-actions";
import { useProfileLink } from "../people/use-profile-link";

interface ListProps {
  addFriend: { label: string; onPress(): void };
}

export function FriendList({ addFriend }: ListProps) {
  const read = usePagedRead(listFriends);
  const total = read.data?.pages[0]?.total ?? 0;
  return (
    <PagedList
      read={read}
      header={
        total > 0 && (
          <SectionHeading quiet title={countText(total, "friend")} style={styles.heading} />
        )
      }
      row={(friend) => (
        <PersonRow
          person={friend}
          note={friend.muted && "Muted"}
          trailing={
            <PersonMenu
              person={friend}
              relationship="friend"
              friendshipId={friend.friendshipId}
              muted={friend.muted}
              style={styles.atEdge}
            />
          }
        />
      )}
      empty={
        <EmptyState
          icon={Users}
          title="No friends yet"
          message="Friends see each other's schedules, posts and recaps."
          action={addFriend}
        />
      }
    />
  );
}

export function RequestList({ addFriend }: ListProps) {
  const read = usePagedRead(listFriendRequests, {}, { staleTime: 0 });
  return (
    <PagedList
      read={read}
      row={(request, position) => (
        <>
          {request.direction !== read.items[position - 1]?.direction && (
            <SectionHeading
              quiet
              title={request.direction === "incoming" ? "Waiting for you" : "Sent"}
              style={styles.heading}
            />
          )}
          <RequestRow request={request} />
        </>
      )}
      empty={
        <EmptyState
          icon={Inbox}
          title="No requests"
          message="Requests that you send or receive wait here until they are answered."
          action={addFriend}
        />
      }
    />
  );
}

function RequestRow({
  request: { id, direction, person, mutualCount },
}: {
  request: FriendRequest;
}) {
  const { answer, withdraw } = useFriendActions(person);
  const name = person.displayName;
  return (
    <PersonRow
      person={person}
      note={mutualCount > 0 && mutualText(mutualCount)}
      trailing={
        direction === "outgoing" ? (
          <Chip
            label="Withdraw"
            aria-label={`Withdraw request: ${name}`}
            onPress={() => withdraw(id)}
          />
        ) : (
          <View style={[styles.answers, styles.atEdge]}>
            <Chip
              accented
              label="Accept"
              aria-label={`Accept request: ${name}`}
              onPress={() => answer(id, "accepted")}
            />
            <IconButton
              icon={X}
              label={`Decline request: ${name}`}
              tone="quiet"
              size={20}
              onPress={() => answer(id, "declined")}
            />
          </View>
        )
      }
    />
  );
}

export function SuggestionList({ addFriend }: ListProps) {
  const read = usePagedRead(listSuggestions);
  const link = useProfileLink();
  return (
    <PagedList
      read={read}
      header={
        <View style={styles.ways}>
          <RowGroup>
            <ListRow icon={Search} title="Search by name" chevron onPress={addFriend.onPress} />
            <ListRow
              icon={BookUser}
              title="Find friends from contacts"
              chevron
              onPress={() => router.push("/settings/contacts")}
            />
            <ListRow icon={Share} title="Invite with my link" onPress={link.share} />
          </RowGroup>
        </View>
      }
      row={(person) => (
        <PersonRow
          person={person}
          note={person.inContacts ? "In your contacts" : mutualText(person.mutualCount)}
          trailing={<FriendButton person={person} relationship="none" />}
        />
      )}
      empty={
        <EmptyState
          icon={UserPlus}
          title="No suggestions yet"
          message="People in your contacts and friends of your friends show up here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  ways: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  answers: { flexDirection: "row" },
  atEdge: { marginRight: -space.md },
});
