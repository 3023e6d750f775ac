import type { Festival, Stage } from "@festival/shared/contract/catalog";
import { isOnNow } from "@festival/shared/rules/festival-time";
import { formatAge, formatTime } from "@festival/shared/time/format";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Pin from "lucide-react-native/icons/pin";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useNow } from "../../../api/use-now";
import {
  useDownloadStatus,
  useDownloads,
  useFestival,
  useFestivalFriends,
} from "../../../offline/react/use-downloads";
import { usePick } from "../../../offline/react/use-plans";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { radius, space, TARGET_SIZE } from "../../../ui/metrics";
import { Tag } from "../../../ui/Tag";
import { Span, Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { useTheme } from "../../../ui/use-theme";
import { MOST_COMPARED } from "../../compare/shared-sets";
import { FriendStack } from "../../people/FriendStack";
import { peopleText } from "../../people/people-text";
import { type Gathering, whereabouts } from "./whereabouts";

const ROWS_AT_FIRST = 2;

/** Pinned for each downloaded festival that is on. It is worked out here, so it needs no signal. */
export function NowAndNext({ festivalId }: { festivalId?: string }) {
  const nowMs = useNow();
  return useDownloads()
    .map(({ festival }) => festival)
    .filter(
      (each) => isOnNow(each, nowMs) && !each.cancelled && (festivalId ?? each.id) === each.id,
    )
    .map((festival) => <Pinned key={festival.id} festival={festival} nowMs={nowMs} />);
}

function Pinned({ festival, nowMs }: { festival: Festival; nowMs: number }) {
  const { colors } = useTheme();
  const { lineup } = useFestival(festival.id);
  const friends = useFestivalFriends(festival.id);
  const { fetchedAtMs } = useDownloadStatus(festival.id);
  const [isExpanded, setExpanded] = useState(false);
  const plans = useMemo(
    () => lineup && whereabouts(friends.all, lineup.setById, festival, nowMs),
    [friends, lineup, festival, nowMs],
  );
  if (!lineup || !plans || plans.now.length + plans.next.length === 0) return null;

  const extraCount = [plans.now, plans.next].flatMap((rows) => rows.slice(ROWS_AT_FIRST)).length;
  // One more row takes no more room than the button that would show it.
  const canFold = extraCount > 1;
  const rowsOf = (gatherings: Gathering[], isLive: boolean) =>
    gatherings
      .slice(0, canFold && !isExpanded ? ROWS_AT_FIRST : undefined)
      .map((gathering) => (
        <GatheringRow
          key={gathering.set.id}
          {...gathering}
          stage={lineup.stageById.get(gathering.set.stageId)!}
          festival={festival}
          isLive={isLive}
        />
      ));

  return (
    <Card testID="now-and-next" style={[styles.card, { borderColor: colors.accentText }]}>
      <View style={styles.heading}>
        <Icon icon={Pin} size={16} tone="accent" />
        <Text role="heading" {...{ "aria-level": 2 }} variant="rowTitle" style={styles.fill}>
          Now and next at {festival.name}
        </Text>
      </View>
      <Text variant="caption" tone="quiet" style={styles.caveat}>
        Friends' plans, not locations{fetchedAtMs && ` · as of ${formatAge(fetchedAtMs, nowMs)}`}
      </Text>
      {rowsOf(plans.now, true)}
      {rowsOf(plans.next, false)}
      {canFold && (
        <Button
          variant="text"
          label={isExpanded ? "Show fewer" : `Show ${extraCount} more`}
          aria-expanded={isExpanded}
          style={styles.more}
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

interface GatheringRowProps extends Gathering {
  stage: Stage;
  festival: Festival;
  isLive: boolean;
}

function GatheringRow({ set, people, stage, festival, isLive }: GatheringRowProps) {
  const { fill, text } = useTheme().tint(stage.colorHex);
  const isMine = usePick(set.id) !== null;
  const ids = people.slice(0, MOST_COMPARED).map(({ id }) => id);
  return (
    <Touchable
      style={styles.row}
      onPress={() => router.push(`/festival/${festival.id}/compare?with=${ids.join()}`)}
    >
      <View style={styles.when}>
        {isLive ? (
          <Tag label="NOW" variant="solid" />
        ) : (
          <Text variant="label">{formatTime(set.startsAt, festival.timezone)}</Text>
        )}
      </View>
      <View style={[styles.stripe, { backgroundColor: fill }]} />
      <View style={styles.fill}>
        <View style={styles.heading}>
          <Text bold numberOfLines={2} style={styles.shrinking}>
            {set.billing}
          </Text>
          {isMine && <Icon icon={Check} size={14} tone="accent" label="You picked it too" />}
        </View>
        <Text variant="caption" tone="quiet">
          <Span style={{ color: text }}>{stage.name}</Span>
          {isLive && ` until ${formatTime(set.endsAt, festival.timezone)}`} · {peopleText(people)}
        </Text>
      </View>
      <FriendStack people={people} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md, paddingBottom: space.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
  caveat: { marginTop: 2, marginBottom: space.xs },
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  row: {
    minHeight: TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: 6,
  },
  when: { minWidth: 42, alignItems: "flex-start" },
  stripe: { width: 3, alignSelf: "stretch", borderRadius: radius.pill },
  more: { marginTop: -space.xs, marginBottom: -space.sm },
});
