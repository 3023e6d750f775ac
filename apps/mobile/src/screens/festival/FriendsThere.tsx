import type { Festival } from "@festival/shared/contract/catalog";
import type { AttendanceStatus } from "@festival/shared/contract/plans";
import { effectiveStatus, isAttending } from "@festival/shared/rules/attendance";
import { type Href, router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import type { FriendAtFestival } from "../../offline/downloads/friend-plans";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Icon } from "../../ui/Icon";
import { space } from "../../ui/metrics";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { countText, STATUS_LABELS } from "../catalog/festival-text";
import { FriendStack } from "../people/FriendStack";
import { PersonRow } from "../people/PersonRow";
import { isOrAre, peopleText } from "../people/people-text";

interface FriendsThereProps {
  festival: Festival;
  friends: readonly FriendAtFestival[];
  nowMs: number;
}

export function FriendsThere({ festival, friends, nowMs }: FriendsThereProps) {
  const [isOpen, setOpen] = useState(false);
  const destination = useRef<Href>(undefined);
  const going = friends.filter(({ status }) => isAttending(status));
  const interested = friends.filter(({ status }) => status === "interested");
  const listed = [...going, ...interested];
  if (listed.length === 0) return null;

  const statusOf = (status: AttendanceStatus | null) =>
    effectiveStatus(status ?? "going", festival, nowMs);
  const people = (going.length > 0 ? going : interested).map(({ person }) => person);
  const status = statusOf(listed[0]!.status);
  const verb = status === "went" ? "went" : `${isOrAre(people.length)} ${status}`;
  const others =
    going.length > 0 && interested.length > 0 ? ` · ${interested.length}\u00a0interested` : "";
  function leaveFor(href: Href) {
    destination.current = href;
    setOpen(false);
  }

  return (
    <>
      <Card onPress={() => setOpen(true)} style={styles.card}>
        <FriendStack people={people} />
        <Text variant="caption" style={styles.words}>
          {`${peopleText(people)} ${verb}${others}`}
        </Text>
        <Icon icon={ChevronRight} size={18} tone="quiet" />
      </Card>
      <Sheet
        flush
        open={isOpen}
        title={`Friends at ${festival.name}`}
        onClose={() => setOpen(false)}
        onClosed={() => {
          if (destination.current) router.push(destination.current);
          destination.current = undefined;
        }}
      >
        {listed.map(({ person, status, setIds }) => (
          <PersonRow
            key={person.id}
            person={person}
            subtitle={
              STATUS_LABELS[statusOf(status)] +
              (setIds.length > 0 ? ` · ${countText(setIds.length, "set")}` : "")
            }
            onPress={() => leaveFor(`/person/${person.id}`)}
            trailing={
              setIds.length > 0 && (
                <Chip
                  label="Compare"
                  aria-label={`Compare with ${person.displayName}`}
                  onPress={() => leaveFor(`/festival/${festival.id}/compare?with=${person.id}`)}
                />
              )
            }
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flex: 1 },
});
