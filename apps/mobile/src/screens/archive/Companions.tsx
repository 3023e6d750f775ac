import { MOST_COMPANIONS } from "@festival/shared/contract/plans";
import { foldName } from "@festival/shared/names/fold";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStoredFriends } from "../../offline/react/use-archive";
import { useFestivalFriends } from "../../offline/react/use-downloads";
import { Chip, ChipRow } from "../../ui/Chip";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";

const FRIENDS_SHOWN = 12;

interface CompanionsProps {
  festivalId: string;
  chosen: string[];
  onChange(ids: string[]): void;
}

/** Friends who were at the festival come first. */
export function Companions({ festivalId, chosen, onChange }: CompanionsProps) {
  const there = new Set(useFestivalFriends(festivalId).all.map(({ person }) => person.id));
  const friends = [...useStoredFriends()].sort(
    (a, b) => Number(there.has(b.id)) - Number(there.has(a.id)),
  );
  const [typed, setTyped] = useState("");
  const sought = foldName(typed);
  const offered = friends
    .filter(({ displayName }) => foldName(displayName).includes(sought))
    .slice(0, FRIENDS_SHOWN);
  const shown = friends.filter((friend) => chosen.includes(friend.id) || offered.includes(friend));
  if (friends.length === 0) return null;
  return (
    <>
      {friends.length > FRIENDS_SHOWN ? (
        <TextField
          label="Went with"
          placeholder="Find a friend"
          value={typed}
          onChangeText={setTyped}
          containerStyle={styles.margins}
        />
      ) : (
        <Text variant="label" tone="quiet" style={styles.margins}>
          Went with
        </Text>
      )}
      <ChipRow wrap style={styles.margins}>
        {shown.map(({ id, displayName }) => {
          const isChosen = chosen.includes(id);
          return (
            <Chip
              key={id}
              label={displayName}
              selected={isChosen}
              disabled={!isChosen && chosen.length >= MOST_COMPANIONS}
              onPress={() =>
                onChange(isChosen ? chosen.filter((each) => each !== id) : [...chosen, id])
              }
            />
          );
        })}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({ margins: { marginHorizontal: space.lg, marginTop: space.sm } });
