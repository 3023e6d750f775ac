import type { CardOf, PlannedSet } from "@festival/shared/contract/feed";
import { progressOf } from "@festival/shared/rules/sets";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../../api/use-now";
import { usePicks } from "../../../offline/react/use-plans";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Chip } from "../../../ui/Chip";
import { Icon } from "../../../ui/Icon";
import { space } from "../../../ui/metrics";
import { Span, Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { countText, datesText, joinFacts, namesText } from "../../catalog/festival-text";
import { cardStyles } from "../../people/card-styles";
import { useAddSets } from "../../sets/use-add-sets";
import { FriendByline } from "./FriendByline";
import { MiniTimeline } from "./MiniTimeline";
import { refitted, withoutOverlaps } from "./set-fits";

export function ScheduleCard({ card }: { card: CardOf<"schedule"> }) {
  const { person, festival, setCount } = card;
  const picks = usePicks(festival.id);
  const sets = useMemo(
    () =>
      refitted(
        card.sets,
        picks.map(({ set }) => set),
      ),
    [card.sets, picks],
  );
  // The server's counts also cover the sets that a very long schedule leaves off its card.
  const gained = (fit: PlannedSet["fit"]) => countOf(sets, fit) - countOf(card.sets, fit);
  const matchCount = card.matchCount + gained("match");
  const clashCount = card.clashCount + gained("clash");
  const compare = () => router.push(`/festival/${festival.id}/compare?with=${person.id}`);
  const nowMs = useNow();
  const free = sets.filter((set) => set.fit === "free" && progressOf(set, nowMs) !== "past");
  // Sets that clash, with mine or with each other, are a choice to make in Compare.
  const addable = withoutOverlaps(free);
  const leavesOut = clashCount > 0 || addable.length < free.length;
  const addSets = useAddSets(festival);
  const addToMine = () =>
    addSets(
      addable.map(({ id }) => id),
      leavesOut ? ", leaving out the clashes" : "",
    );

  return (
    <Card testID="schedule-card" style={[cardStyles.card, cardStyles.endsWithControls]}>
      <FriendByline
        person={person}
        at={card.at}
        festival={festival}
        detail={joinFacts([datesText(festival, { nowMs }), festival.city])}
        onPress={compare}
      >
        {` planned ${countText(setCount, "set")} at `}
        <Span bold>{festival.name}</Span>
      </FriendByline>
      <Touchable onPress={compare} style={styles.plan}>
        <MiniTimeline sets={sets} clock={festival} />
        <View style={styles.facts}>
          <Highlights sets={sets} addable={addable} hasPicks={picks.length > 0} />
          {picks.length > 0 && <Fit matchCount={matchCount} clashCount={clashCount} />}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <Button variant="text" label="Compare" onPress={compare} />
        {addable.length > 0 && (
          <Chip icon={Plus} label={`Add ${addable.length} to mine`} onPress={addToMine} />
        )}
      </View>
    </Card>
  );
}

const countOf = (sets: readonly PlannedSet[], fit: PlannedSet["fit"]): number =>
  sets.filter((set) => set.fit === fit).length;

interface HighlightsProps {
  sets: readonly PlannedSet[];
  addable: readonly PlannedSet[];
  hasPicks: boolean;
}

/** Names what "Add to mine" would add or, failing that, where we will meet. */
function Highlights({ sets, addable, hasPicks }: HighlightsProps) {
  const shared = sets.filter(({ fit }) => fit === "match");
  const choices: [string, readonly PlannedSet[]][] = [
    [hasPicks ? "Fits your plan: " : "", addable],
    ["Together at ", shared],
    ["", sets],
  ];
  const [lead, named] = choices.find(([, some]) => some.length > 0) ?? ["", sets];
  const names = named.slice(0, 2).map(({ billing }) => billing);
  return (
    <Text variant="caption" numberOfLines={2}>
      <Span tone="quiet">{lead}</Span>
      {namesText({ names, count: named.length })}
    </Text>
  );
}

function Fit({ matchCount, clashCount }: { matchCount: number; clashCount: number }) {
  return (
    <View style={styles.fit}>
      <View style={styles.fact}>
        {matchCount > 0 && <Icon icon={Check} size={14} tone="quiet" />}
        <Text variant="caption" tone="quiet">
          {matchCount || "None"} {matchCount === 1 ? "matches" : "match"} yours
        </Text>
      </View>
      {clashCount > 0 && (
        <View style={styles.fact}>
          <Icon icon={TriangleAlert} size={13} tone="danger" />
          <Text variant="caption" tone="quiet">
            {clashCount} clash
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { gap: space.sm, minHeight: 44 },
  facts: { gap: 2 },
  fit: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
  fact: { flexDirection: "row", alignItems: "center", gap: space.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
    marginTop: -space.sm,
  },
});
