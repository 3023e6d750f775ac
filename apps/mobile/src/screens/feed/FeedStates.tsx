import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ListFilter from "lucide-react-native/icons/list-filter";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { useObservable } from "../../lib/use-observable";
import { useOfflineStore } from "../../offline/react/use-offline-store";
import { useBadges } from "../../realtime/use-badges";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { Icon } from "../../ui/Icon";
import { radius, space } from "../../ui/metrics";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { useTheme } from "../../ui/use-theme";
import { countText } from "../catalog/festival-text";

const FIND_FRIENDS = {
  label: "Find friends",
  onPress: () => router.push("/friends?tab=suggestions"),
};

const SEE_REQUESTS = { label: "See requests", onPress: () => router.push("/friends?tab=requests") };

const FIND_FESTIVAL = { label: "Find a festival", onPress: () => router.navigate("/") };

const useHasFriends = (): boolean => useObservable(useOfflineStore().friends).length > 0;

export function EmptyFeed({ onClearFilters }: { onClearFilters?(): void }) {
  const hasFriends = useHasFriends();
  const { friendRequests } = useBadges();
  if (onClearFilters) {
    return (
      <EmptyState
        icon={ListFilter}
        title="Nothing like that yet"
        message="No cards in your feed match these filters."
        action={{ label: "Show everything", onPress: onClearFilters }}
      />
    );
  }
  if (friendRequests > 0) {
    return (
      <EmptyState
        icon={Users}
        title={`You have ${countText(friendRequests, "friend request")}`}
        message="Once you accept, you see each other's plans and posts."
        action={SEE_REQUESTS}
      />
    );
  }
  return (
    <EmptyState
      icon={Users}
      title={hasFriends ? "All quiet for now" : "Festivals are better together"}
      message={
        hasFriends
          ? "Your friends' plans and posts show up here. Pick a festival, and they'll see yours."
          : "Add friends to see where they're going, which sets they've picked and what they post."
      }
      action={hasFriends ? FIND_FESTIVAL : FIND_FRIENDS}
    />
  );
}

const BODY_HEIGHTS = [46, 132, 30];

export function LoadingCards({ count = BODY_HEIGHTS.length }: { count?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.stack}>
      {BODY_HEIGHTS.slice(0, count).map((height) => (
        <Card key={height} style={styles.stack}>
          <View style={styles.row}>
            <Skeleton width={36} height={36} style={styles.disc} />
            <View style={styles.lines}>
              <Skeleton width="70%" />
              <Skeleton width="25%" height={11} />
            </View>
          </View>
          <Skeleton height={height} />
        </Card>
      ))}
    </View>
  );
}

export function ReadLine() {
  const { colors } = useTheme();
  const rule = <View style={[styles.rule, { backgroundColor: colors.outline }]} />;
  return (
    <View style={[styles.row, styles.line]}>
      {rule}
      <Icon icon={Check} size={14} tone="accent" />
      <Text variant="caption" tone="quiet" style={styles.shrinking}>
        You had read up to here
      </Text>
      {rule}
    </View>
  );
}

export function FeedEnd({
  more,
  onRetry,
}: {
  more: "none" | "loading" | "failed";
  onRetry(): void;
}) {
  const hasFriends = useHasFriends();
  if (more === "loading") return <LoadingCards count={1} />;
  const isFailed = more === "failed";
  const farewell = hasFriends ? "That's everything." : "Add friends to see their plans here too.";
  return (
    <View style={styles.end}>
      <Text variant="caption" tone="quiet" centered>
        {isFailed ? "Older cards will load when you have signal." : farewell}
      </Text>
      {isFailed && <Button variant="text" label="Try again" onPress={onRetry} />}
      {!isFailed && !hasFriends && <Button variant="text" {...FIND_FRIENDS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  disc: { borderRadius: radius.pill },
  lines: { flex: 1, gap: space.sm },
  line: { paddingVertical: space.xs },
  rule: { flexGrow: 1, height: 1 },
  shrinking: { flexShrink: 1 },
  end: { alignItems: "center", paddingTop: space.md },
});
