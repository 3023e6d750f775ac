import type { Person } from "@festival/shared/contract/people";
import { StyleSheet, View } from "react-native";
import { space } from "../../ui/metrics";
import { Text } from "../../ui/Text";
import { SampleTag } from "../catalog/FestivalTags";
import { countText } from "../catalog/festival-text";
import { PersonAvatar } from "../people/PersonAvatar";

interface IdentityProps {
  person: Person;
  festivalCount: number;
  /** Left out when it is hidden or not known. */
  friendCount: number | null | undefined;
  note?: string;
}

export function Identity({ person, festivalCount, friendCount, note }: IdentityProps) {
  return (
    <View style={styles.row}>
      <PersonAvatar person={person} size={72} />
      <View style={styles.words}>
        <Text variant="heading">{person.displayName}</Text>
        <View style={styles.handle}>
          <Text tone="quiet">@{person.handle}</Text>
          <SampleTag of={person} />
        </View>
        <Text variant="caption">
          {countText(festivalCount, "festival")}
          {typeof friendCount === "number" && ` · ${countText(friendCount, "friend")}`}
        </Text>
        {note ? (
          <Text variant="caption" tone="quiet">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.lg },
  words: { flex: 1, gap: 2 },
  handle: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
});
