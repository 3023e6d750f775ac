import { listBlocked } from "@festival/shared/contract/moderation";
import type { Person } from "@festival/shared/contract/people";
import Ban from "lucide-react-native/icons/ban";
import { usePagedRead } from "../../api/use-read";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { Header } from "../../ui/Header";
import { PagedList } from "../../ui/PagedList";
import { Screen } from "../../ui/Screen";
import { PersonRow } from "../people/PersonRow";
import { useFriendActions } from "../people/use-friend-actions";

export function BlockedScreen() {
  const read = usePagedRead(listBlocked, {}, { staleTime: 0 });
  return (
    <Screen header={<Header back title="Blocked people" />}>
      <PagedList
        read={read}
        row={(person) => <BlockedRow person={person} />}
        empty={
          <EmptyState
            icon={Ban}
            title="Nobody is blocked"
            message="Block someone from their profile, and you are hidden from each other."
          />
        }
      />
    </Screen>
  );
}

/** The block hides their profile and their photo. */
function BlockedRow({ person }: { person: Person }) {
  const { unblock } = useFriendActions(person);
  return (
    <PersonRow
      person={{ ...person, avatarUrl: null }}
      onPress={undefined}
      trailing={
        <Chip label="Unblock" aria-label={`Unblock ${person.displayName}`} onPress={unblock} />
      }
    />
  );
}
