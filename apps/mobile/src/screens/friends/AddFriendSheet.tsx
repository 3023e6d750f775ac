import { requestFriendship } from "@festival/shared/contract/friends";
import { getProfile } from "@festival/shared/contract/users";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { isNotFound, messageOf } from "../../api/errors";
import { useApi } from "../../api/use-api";
import { Button } from "../../ui/Button";
import { ErrorState } from "../../ui/ErrorState";
import { space } from "../../ui/metrics";
import { SearchField } from "../../ui/SearchField";
import { SectionHeading } from "../../ui/SectionHeading";
import { Sheet } from "../../ui/Sheet";
import { SkeletonRows } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/toast";
import { FriendButton } from "../people/FriendButton";
import { PersonRow } from "../people/PersonRow";
import { mutualText } from "../people/people-text";
import { useProfileLink } from "../people/use-profile-link";
import { useSearch } from "../search/use-search";
import { personReference } from "./person-reference";

export function AddFriendSheet({ open, onClose }: { open: boolean; onClose(): void }) {
  return (
    <Sheet tall flush open={open} onClose={onClose} title="Add a friend">
      <Finder onDone={onClose} />
    </Sheet>
  );
}

/** A name is searched for. A handle or a link names one person, who can be asked at once. */
function Finder({ onDone }: { onDone(): void }) {
  const [typed, setTyped] = useState("");
  const reference = personReference(typed);
  const request = useRequestByReference(onDone);
  const send = () => reference && request.mutate(reference);
  return (
    <>
      <View style={styles.inset}>
        <SearchField
          label="Name, @handle or profile link"
          autoFocus
          value={typed}
          invalid={request.isError}
          onChangeText={(text) => {
            setTyped(text);
            request.reset();
          }}
          // The key says Search, and "@sam" may be the start of another handle.
          onSubmitEditing={typed.trim().startsWith("@") ? undefined : send}
        />
        {request.error && (
          <Text variant="caption" tone="danger" role="alert">
            {isNotFound(request.error) ? "Nobody has that handle" : messageOf(request.error)}
          </Text>
        )}
        {reference && <Button label="Send request" busy={request.isPending} onPress={send} />}
        {typed.trim() === "" && <MyLink />}
      </View>
      {!reference && <Matches text={typed} onOpen={onDone} />}
      {reference?.startsWith("@") && !request.isError && (
        <Matches text={reference} onOpen={onDone} />
      )}
    </>
  );
}

function useRequestByReference(onSent: () => void) {
  const api = useApi();
  const reads = useQueryClient();
  return useMutation({
    async mutationFn(id: string): Promise<string> {
      const { id: addresseeId, displayName } = await api.call(getProfile, { params: { id } });
      const { status } = await api.call(requestFriendship, { body: { addresseeId } });
      return status === "accepted"
        ? `You and ${displayName} are now friends`
        : `Request sent to ${displayName}`;
    },
    onSuccess(outcome) {
      reads.invalidateQueries();
      onSent();
      showToast(outcome);
    },
  });
}

function Matches({ text, onOpen }: { text: string; onOpen(): void }) {
  const { isActive, answer, fallback, error, retry, hasMore, loadMore } = useSearch(text, "people");
  if (!isActive) return null;
  if (fallback === "failed") return <ErrorState error={error} onRetry={retry} />;
  if (!answer || fallback === "slow") return <SkeletonRows count={3} />;
  if (answer.people.length === 0) {
    return (
      <Text role="status" tone="quiet" centered style={styles.inset}>
        {fallback ? "Finding people needs signal." : `Nobody matches “${answer.text}”.`}
      </Text>
    );
  }
  return (
    <>
      {answer.people.map((person) => (
        <PersonRow
          key={person.id}
          person={person}
          note={person.mutualCount > 0 && mutualText(person.mutualCount)}
          trailing={
            <FriendButton
              person={person}
              relationship={person.relationship}
              friendshipId={person.friendshipId}
            />
          }
          onPress={() => {
            onOpen();
            router.push(`/person/${person.id}`);
          }}
        />
      ))}
      {hasMore && <Button variant="text" label="Show more" onPress={loadMore} />}
    </>
  );
}

function MyLink() {
  const { url, share } = useProfileLink();
  return (
    <>
      <SectionHeading quiet title="Or let them add you" style={styles.heading} />
      <Text selectable variant="caption">
        {url}
      </Text>
      <Button variant="secondary" icon={Share} label="Share my link" onPress={share} />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  heading: { marginTop: space.md },
});
